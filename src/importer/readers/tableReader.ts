import { splitWords } from '../../domain/common/words';
import { findFuelTypeByLabel } from '../../domain/fuel/fuelLabels';
import { findNonSpendingReason } from '../cells/categoryCells';
import { memoizeByText } from '../cells/cellParsers';
import { toCode } from '../cells/codeCells';
import { detectColumns } from '../columns/detectColumns';
import { findColumnIndex, mapNamedColumns } from '../columns/headerNames';
import tableLayouts from '../data/tableLayouts.json';
import valueSynonyms from '../data/valueSynonyms.json';
import {
  DATE_FIELDS,
  FILL_QUANTITY_FIELDS,
  getCell,
  hasAnyField,
  type ColumnMapping,
  type Field,
  type SourceFile,
  type SourceTable,
} from '../sourceFile';
import { createSkippedTable, type Section } from './sections';

/** The rules for one app's table that the header synonyms cannot express. */
interface TableLayout {
  appName: string;
  /** A table has this layout when it has all of these headers. */
  headers: string[];
  /** The header of each field whose name has another meaning in other files. */
  fields?: Partial<Record<Field, string>>;
  /** The word that replaces each code in the cells of a field. */
  codes?: Partial<Record<Field, Record<string, string | undefined>>>;
}

const TABLE_LAYOUTS: TableLayout[] = tableLayouts;

function findLayout({ headers }: Section): TableLayout | undefined {
  return TABLE_LAYOUTS.find((layout) =>
    layout.headers.every((name) => findColumnIndex(headers, name) !== undefined),
  );
}

/** Returns a function that replaces the `codes` in a row's cells with their words. */
function createCellDecoder(
  columns: ColumnMapping,
  codes: TableLayout['codes'],
): (cells: string[]) => string[] {
  if (!codes) return (cells) => cells;
  const decoders = new Map(
    Object.entries(codes).map(([field, words]) => [
      columns[field as Field],
      memoizeByText((cell) => new Map(Object.entries(words)).get(toCode(cell))),
    ]),
  );
  return (cells) => cells.map((cell, columnIndex) => decoders.get(columnIndex)?.(cell) ?? cell);
}

/** Returns false for a section of income, valuations, trips or settings, whose numbers must not become expenses. */
function holdsSpending({ name, headers }: Section, columns: ColumnMapping, sectionIndex: number): boolean {
  if (hasAnyField(columns, FILL_QUANTITY_FIELDS) && hasAnyField(columns, DATE_FIELDS)) return true;
  const subject = splitWords(name).findLast((word) => !valueSynonyms.genericTitleWords.includes(word));
  if (findNonSpendingReason(subject ?? '')) return false;
  if (sectionIndex === 0 || hasAnyField(mapNamedColumns(headers), ['date'])) return true;
  return hasAnyField(columns, DATE_FIELDS) && hasAnyField(columns, ['total']);
}

function readSection(section: Section, sectionIndex: number): SourceTable {
  const { name, headers, rows } = section;
  const layout = findLayout(section);
  const knownColumns = Object.entries(layout?.fields ?? {}).map(
    ([field, header]) => [field, findColumnIndex(headers, header)] as const,
  );
  const detection = detectColumns(headers, rows, Object.fromEntries(knownColumns));
  if (!holdsSpending(section, detection.columns, sectionIndex)) return createSkippedTable(section);

  const decodeCells = createCellDecoder(detection.columns, layout?.codes);
  return {
    ...detection,
    name,
    headers,
    rows: rows.map(({ lineNumber, cells }) => ({
      lineNumber,
      cells: decodeCells(cells),
      // Surplus cells come from a delimiter inside an unquoted value, which moves later values into wrong columns.
      skipReason:
        cells.length > headers.length && cells.slice(headers.length).some(Boolean)
          ? 'It has more values than the header has columns.'
          : undefined,
    })),
  };
}

/** Reads tables of any origin by their header names. */
export function readTables(sections: Section[]): SourceFile {
  const tables = sections.map(readSection);
  const fuelLabel = getCell(tables[0]?.rows[0]?.cells ?? [], tables[0]?.columns.vehicleFuel);
  return {
    appName: sections.map(findLayout).find(Boolean)?.appName ?? null,
    tables,
    vehicleFields: { fuelType: findFuelTypeByLabel(fuelLabel) },
  };
}
