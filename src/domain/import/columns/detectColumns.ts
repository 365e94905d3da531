import {
  hasAnyField,
  type AmbiguousColumn,
  type ColumnMapping,
  type CsvRecord,
  type Field,
  type SourceTable,
} from '../sourceFile';
import { classifyUnitPrice, COLUMN_CLASSIFIERS } from './columnValues';
import { findHeaderMeaning, mapNamedColumns } from './headerNames';

const MAX_SAMPLE_RECORD_COUNT = 500;

/** Maps columns by header name, and by their values where a name has several meanings. */
export function detectColumns(
  headers: string[],
  records: CsvRecord[],
  knownColumns: ColumnMapping,
): Pick<SourceTable, 'columns' | 'ambiguousColumns' | 'unknownColumnIndexes'> {
  const columns = { ...mapNamedColumns(headers), ...knownColumns };
  if (!hasAnyField(columns, ['date', 'month'])) columns.date = columns.day;
  const sample = { headers, columns, records: records.slice(0, MAX_SAMPLE_RECORD_COUNT) };
  const meanings = headers.map(findHeaderMeaning);
  const ambiguousColumns: AmbiguousColumn[] = [];

  function mapColumn(columnIndex: number, fittingFields: Field[]): void {
    const fields = fittingFields.filter((field) => columns[field] === undefined);
    if (fields[0]) columns[fields[0]] = columnIndex;
    if (fields.length > 1) ambiguousColumns.push({ columnIndex, fields });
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

  const unknownColumnIndexes = meanings.flatMap((meaning, columnIndex) => (meaning ? [] : [columnIndex]));
  return { columns, ambiguousColumns, unknownColumnIndexes };
}
