import { findUnits, isUnitWord } from '../../domain/common/unitNames';
import { splitWords } from '../../domain/common/words';
import {
  getCell,
  listColumnCells,
  type AmbiguousColumn,
  type ColumnMapping,
  type CsvRow,
  type Field,
  type SourceTable,
} from '../sourceFile';
import {
  classifyDistances,
  classifyUnitPrice,
  COLUMN_CLASSIFIERS,
  findUnitPriceField,
  hasDates,
  isMajority,
  type Table,
} from './columnValues';
import { findHeaderMeaning, isMoneyMeaning, mapNamedColumns } from './headerNames';

const MAX_SAMPLE_ROW_COUNT = 500;
const UNIT_SAMPLE_COUNT = 5;
const UNIT_FIELDS = ['quantityUnit', 'distanceUnit', 'currency'] as const;
const DATE_PART_FIELDS = ['day', 'month', 'year'] as const;
const ZERO_PATTERN = /^(0([.,]0*)?)?$/;

/** Maps columns by name. Of several columns with the same meaning, it prefers one that has values other than 0. */
function mapUsedColumns(headers: string[], rows: CsvRow[]): ColumnMapping {
  const usedHeaders = headers.map((header, columnIndex) =>
    rows.every(({ cells }) => ZERO_PATTERN.test(getCell(cells, columnIndex))) ? '' : header,
  );
  return { ...mapNamedColumns(headers), ...mapNamedColumns(usedHeaders) };
}

/** Returns the field of a column whose cells name one kind of unit, such as `Gallons` and `Liters`, whatever its header. */
function classifyUnitNames({ rows }: Table, columnIndex: number): Field[] {
  const cells = listColumnCells(rows, columnIndex).slice(0, UNIT_SAMPLE_COUNT);
  if (!isMajority(cells, (cell) => splitWords(cell).every(isUnitWord))) return [];
  const fields = UNIT_FIELDS.filter((field) =>
    isMajority(cells, (cell) => findUnits(cell)[field] !== undefined),
  );
  return fields.length === 1 ? fields : [];
}

/** Maps the date in `table.columns`, and returns the indexes of the other columns that could hold it. */
function mapDate(table: Table): number[] {
  const { columns, headers } = table;
  const dateIndexes = [...headers.keys()].filter((columnIndex) => hasDates(table, columnIndex));
  // Beside "Month" and "Year", a column named "Date" can hold the day of the month.
  columns.day ??= columns.date;
  const hasWholeDate = [columns.date, columns.day].some(
    (index) => index !== undefined && dateIndexes.includes(index),
  );
  if (!hasWholeDate && DATE_PART_FIELDS.every((field) => columns[field] !== undefined)) {
    delete columns.date;
    return [];
  }
  for (const field of DATE_PART_FIELDS) delete columns[field];
  if (columns.date !== undefined) return [];
  const [dateIndex, ...otherIndexes] = dateIndexes.filter((index) => !Object.values(columns).includes(index));
  columns.date = dateIndex;
  return otherIndexes;
}

/** Maps columns by header name, and by their values where a name is unknown or has several meanings. */
export function detectColumns(
  headers: string[],
  allRows: CsvRow[],
  knownColumns: ColumnMapping,
): Omit<SourceTable, 'name' | 'headers' | 'rows'> {
  const rows = allRows.slice(0, MAX_SAMPLE_ROW_COUNT);
  const columns = { ...mapUsedColumns(headers, rows), ...knownColumns };
  const sample = { headers, columns, rows };
  const meanings = headers.map(findHeaderMeaning);
  const columnIndexes = [...headers.keys()];
  const unknownColumnIndexes = columnIndexes.filter(
    (index) => !meanings[index] || meanings[index] === 'amount',
  );
  const ambiguousColumns: AmbiguousColumn[] = [];

  function mapColumn(columnIndex: number, fittingFields: Field[]): void {
    if (Object.values(columns).includes(columnIndex)) return;
    const fields = fittingFields.filter((field) => columns[field] === undefined);
    if (fields[0]) columns[fields[0]] = columnIndex;
    if (fields.length > 1) ambiguousColumns.push({ columnIndex, fields });
  }

  /** A second money column can be the real total, because the mapped one can be a running total or a subtotal. */
  function isOtherTotal(columnIndex: number): boolean {
    const meaning = meanings[columnIndex];
    const isMapped =
      headers[columnIndex] === getCell(headers, columns.total) || columnIndex === columns.quantity;
    if (columns.total === undefined || isMapped || !(isMoneyMeaning(meaning) || meaning === 'amount'))
      return false;
    return listColumnCells(rows, columnIndex).length > 0 && !findUnitPriceField(sample, columnIndex);
  }

  const otherDateIndexes = mapDate(sample);
  for (const columnIndex of unknownColumnIndexes)
    mapColumn(columnIndex, classifyUnitNames(sample, columnIndex));

  // A header such as "Total miles" names the odometer, yet some owners write the distance of each tank under it.
  const odometerIndex = columns.odometer;
  if (odometerIndex !== undefined && classifyDistances(sample, odometerIndex).join() === 'tripDistance') {
    delete columns.odometer;
    mapColumn(odometerIndex, ['tripDistance', 'odometer']);
  }

  for (const [name, classifyColumn] of Object.entries(COLUMN_CLASSIFIERS)) {
    meanings.forEach((meaning, columnIndex) => {
      if (meaning === name) mapColumn(columnIndex, classifyColumn(sample, columnIndex));
    });
  }

  const unitPriceIndex = columns.unitPrice;
  if (unitPriceIndex !== undefined) {
    delete columns.unitPrice;
    mapColumn(unitPriceIndex, classifyUnitPrice(sample, unitPriceIndex));
  }

  return {
    columns,
    ambiguousColumns,
    unknownColumnIndexes,
    alternativeIndexes: { date: otherDateIndexes, total: columnIndexes.filter(isOtherTotal) },
  };
}
