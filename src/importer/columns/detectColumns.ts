import {
  getCell,
  hasAnyField,
  listColumnCells,
  type AmbiguousColumn,
  type ColumnMapping,
  type CsvRow,
  type Field,
  type SourceTable,
} from '../sourceFile';
import { classifyUnitPrice, COLUMN_CLASSIFIERS, findUnitPriceField } from './columnValues';
import { findHeaderMeaning, isMoneyMeaning, mapNamedColumns } from './headerNames';

const MAX_SAMPLE_ROW_COUNT = 500;
const ZERO_PATTERN = /^0([.,]0*)?$/;

/** Of several columns with the same meaning, prefers one that has values. */
function mapUsedColumns(headers: string[], rows: CsvRow[]): ColumnMapping {
  const usedHeaders = headers.map((header, columnIndex) =>
    listColumnCells(rows, columnIndex).every((cell) => ZERO_PATTERN.test(cell)) ? '' : header,
  );
  return { ...mapNamedColumns(headers), ...mapNamedColumns(usedHeaders) };
}

/** Maps columns by header name, and by their values where a name has several meanings. */
export function detectColumns(
  headers: string[],
  allRows: CsvRow[],
  knownColumns: ColumnMapping,
): Omit<SourceTable, 'name' | 'headers' | 'rows'> {
  const rows = allRows.slice(0, MAX_SAMPLE_ROW_COUNT);
  const columns = { ...mapUsedColumns(headers, rows), ...knownColumns };
  if (!hasAnyField(columns, ['date', 'month'])) columns.date = columns.day;
  const sample = { headers, columns, rows };
  const meanings = headers.map(findHeaderMeaning);
  const ambiguousColumns: AmbiguousColumn[] = [];

  function mapColumn(columnIndex: number, fittingFields: Field[]): void {
    const fields = fittingFields.filter((field) => columns[field] === undefined);
    if (fields[0]) columns[fields[0]] = columnIndex;
    if (fields.length > 1) ambiguousColumns.push({ columnIndex, fields });
  }

  /** A second money column can be the real total, with a running total or a subtotal in the first. */
  function isOtherTotal(columnIndex: number): boolean {
    const meaning = meanings[columnIndex];
    const isMapped =
      headers[columnIndex] === getCell(headers, columns.total) || columnIndex === columns.quantity;
    if (columns.total === undefined || isMapped || !(isMoneyMeaning(meaning) || meaning === 'amount'))
      return false;
    return listColumnCells(rows, columnIndex).length > 0 && !findUnitPriceField(sample, columnIndex);
  }

  for (const [name, classifyColumn] of Object.entries(COLUMN_CLASSIFIERS)) {
    meanings.forEach((meaning, columnIndex) => {
      if (meaning === name && !Object.values(columns).includes(columnIndex))
        mapColumn(columnIndex, classifyColumn(sample, columnIndex));
    });
  }

  const unitPriceIndex = columns.unitPrice;
  if (unitPriceIndex !== undefined) {
    delete columns.unitPrice;
    mapColumn(unitPriceIndex, classifyUnitPrice(sample, unitPriceIndex));
  }

  const columnIndexes = [...headers.keys()];
  return {
    columns,
    ambiguousColumns,
    unknownColumnIndexes: columnIndexes.filter((index) => !meanings[index] || meanings[index] === 'amount'),
    otherTotalIndexes: columnIndexes.filter(isOtherTotal),
  };
}
