import type { CellParsers } from '../cells/cellParsers';
import headerSynonyms from '../data/headerSynonyms.json';
import type { ColumnMapping, Field } from '../sourceFile';

/** The row that is being parsed. */
export interface RowContext {
  /** The row's cell for each field. A field that the table lacks has an empty string. */
  cells: Record<Field, string>;
  parsers: CellParsers;
  /** Each step of the parser appends a sentence for every value that it omits or changes. */
  warnings: string[];
}

/** Returns a function that gives the context of a row. Each call overwrites the `cells` of the previous one, for speed. */
export function createContextReader(
  columns: ColumnMapping,
  parsers: CellParsers,
): (rowCells: string[]) => RowContext {
  const fields = [...Object.keys(headerSynonyms), 'unitPriceCents'] as Field[];
  const cells = Object.fromEntries(fields.map((field) => [field, ''])) as RowContext['cells'];
  const mappedColumns = fields.flatMap((field) => {
    const columnIndex = columns[field];
    return columnIndex === undefined ? [] : { field, columnIndex };
  });
  return (rowCells) => {
    mappedColumns.forEach(({ field, columnIndex }) => {
      cells[field] = rowCells[columnIndex] ?? '';
    });
    return { cells, parsers, warnings: [] };
  };
}
