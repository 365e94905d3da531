import { isDateCell } from '../cells/dateCells';
import { findHeaderMeaning } from '../columns/headerNames';
import type { CsvRow } from '../sourceFile';

const NUMERIC_PATTERN = /^[$€£]?\d[\d\s.,:/-]*$/;
export const MAX_TITLE_ROW_COUNT = 30;

/** Returns whether `row` has several cells of text, and no number or date. */
export function canBeHeader({ cells }: CsvRow): boolean {
  return (
    !cells.some((cell) => NUMERIC_PATTERN.test(cell) || isDateCell(cell)) && cells.filter(Boolean).length > 1
  );
}

export function isKnownHeader(row: CsvRow): boolean {
  if (!canBeHeader(row)) return false;
  const meanings = new Set(row.cells.map(findHeaderMeaning).filter(Boolean));
  return meanings.size > 1 && (meanings.has('date') || meanings.has('day'));
}

/** Returns the first row with known column names. Without one, it returns the row of text above the first date. */
export function findHeaderRow(rows: CsvRow[]): CsvRow | undefined {
  const leadingRows = rows.slice(0, MAX_TITLE_ROW_COUNT);
  return (
    leadingRows.find(isKnownHeader) ??
    leadingRows.find((row, index) => canBeHeader(row) && rows[index + 1]?.cells.some(isDateCell))
  );
}
