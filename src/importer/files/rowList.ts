import { normalizeText } from '../../domain/common/words';
import { assertRowCount, ImportError, MAX_COLUMN_COUNT } from '../importError';
import type { CsvRow } from '../sourceFile';

/** The rows of a CSV file or of one sheet of a workbook. */
export interface Sheet {
  name?: string;
  rows: CsvRow[];
}

/** Matches the control characters other than tab and line feed. */
const CONTROL_PATTERN = /[^\t\n\x20-\uffff]/g;
const MAX_PENDING_TEXT_LENGTH = 1024 ** 2;

/** Limits the text of unfinished rows that a reader carries from one chunk to the next, since it is scanned each time. */
export function assertPendingTextLength({ length }: string): void {
  if (length > MAX_PENDING_TEXT_LENGTH)
    throw new ImportError('rowTooLong', `Consecutive rows have over ${MAX_PENDING_TEXT_LENGTH} characters`);
}

/** Composes accents, and removes control characters because SQLite would truncate a stored text at a NUL. */
export function cleanText(text: string): string {
  return normalizeText(text, 'NFC').replace(CONTROL_PATTERN, '');
}

/** Appends a row with trimmed cells to `rows`, unless it is blank. Throws `ImportError` past the row or column limit. */
export function addRow(rows: CsvRow[], lineNumber: number, rawCells: string[]): void {
  const cells = rawCells.map((cell) => cell.trim());
  const columnCount = cells.findLastIndex(Boolean) + 1;
  if (columnCount === 0) return;
  if (columnCount > MAX_COLUMN_COUNT)
    throw new ImportError(
      'rowTooLong',
      `Line ${lineNumber} has ${columnCount} columns; the limit is ${MAX_COLUMN_COUNT}`,
    );
  rows.push({
    lineNumber,
    cells: cells.length > MAX_COLUMN_COUNT ? cells.slice(0, MAX_COLUMN_COUNT) : cells,
  });
  assertRowCount(rows.length);
}
