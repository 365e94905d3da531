import { isDateCell } from '../cells/dateCells';
import { findHeaderMeaning } from '../columns/headerNames';
import type { CsvRecord } from '../sourceFile';

const NUMERIC_PATTERN = /^[$€£]?\d[\d\s.,:/-]*$/;
const MAX_TITLE_RECORD_COUNT = 30;

/** Returns whether `record` has several cells of text, and no number or date. */
export function canBeHeader({ cells }: CsvRecord): boolean {
  return (
    !cells.some((cell) => NUMERIC_PATTERN.test(cell)) &&
    cells.filter(Boolean).length > 1 &&
    !cells.some(isDateCell)
  );
}

export function isKnownHeader(record: CsvRecord): boolean {
  if (!canBeHeader(record)) return false;
  const meanings = new Set(record.cells.map(findHeaderMeaning).filter(Boolean));
  return meanings.size > 1 && (meanings.has('date') || meanings.has('day'));
}

/** Finds the header below any title: by its names or, in an unknown language, as the record above the first date. */
export function findHeaderRecord(records: CsvRecord[]): CsvRecord | undefined {
  const leadingRecords = records.slice(0, MAX_TITLE_RECORD_COUNT);
  return (
    leadingRecords.find(isKnownHeader) ??
    leadingRecords.find((record, index) => canBeHeader(record) && records[index + 1]?.cells.some(isDateCell))
  );
}
