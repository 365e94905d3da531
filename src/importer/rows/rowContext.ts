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

const EMPTY_CELLS = Object.fromEntries(
  [...Object.keys(headerSynonyms), 'unitPriceCents'].map((field) => [field, '']),
) as RowContext['cells'];

export function createContextReader(
  columns: ColumnMapping,
  parsers: CellParsers,
): (rowCells: string[]) => RowContext {
  const mappedColumns = Object.entries(columns).flatMap(([field, columnIndex]) =>
    columnIndex === undefined ? [] : { field: field as Field, columnIndex },
  );
  return (rowCells) => {
    const cells = { ...EMPTY_CELLS };
    for (const { field, columnIndex } of mappedColumns) cells[field] = rowCells[columnIndex] ?? '';
    return { cells, parsers, warnings: [] };
  };
}
