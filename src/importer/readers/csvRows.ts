import Papa from 'papaparse';
import { findHeaderMeaning } from '../columns/headerNames';
import type { CsvRow } from '../sourceFile';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 4000;
// These keep the search for a closing quote linear in the length of the file.
const MAX_REPAIRED_CELL_LENGTH = 2000;
const MAX_BACKSLASH_QUOTE_COUNT = 20;
/** The control characters other than tab and line feed. SQLite ends a text at NUL. */
const CONTROL_PATTERN = /[^\t\n\x20-\uffff]/g;

/** Returns the delimiter that gives one line the most known header names, or else the most cells. */
function detectDelimiter(text: string): string {
  const lines = text.trimStart().slice(0, DELIMITER_SAMPLE_LENGTH).split('\n');
  const candidates = DELIMITERS.map((delimiter) => {
    const cellsByLine = lines.map((line) => line.split(delimiter));
    return {
      delimiter,
      nameCount: Math.max(1, ...cellsByLine.map((cells) => cells.filter(findHeaderMeaning).length)),
      cellCount: cellsByLine.flat().length,
    };
  });
  candidates.sort(
    (first, second) => second.nameCount - first.nameCount || second.cellCount - first.cellCount,
  );
  return candidates[0]?.delimiter ?? ',';
}

/**
 * Rewrites the invalid quoting that exports contain, after which papaparse would merge cells or rows:
 * spaces before the opening quote, text after the closing quote, `\"`, and a quote that is never closed.
 */
function repairQuotes(text: string, delimiter: string): string {
  const cellEnd = `(?=[${delimiter}]|$)`;
  const validCell = `("[^"]*(?:""[^"]*)*") *${cellEnd}`;
  const backslashContent = `(?:[^"]*\\\\"){1,${MAX_BACKSLASH_QUOTE_COUNT}}[^"]*`;
  const singleLineContent = `.{0,${MAX_REPAIRED_CELL_LENGTH}}?`;
  const invalidCell = `"(${backslashContent}|${singleLineContent})(?<!\\\\)"([^"\\n${delimiter}]*)${cellEnd}`;
  return text.replace(
    new RegExp(`(^|[${delimiter}]) *(?:${validCell}|${invalidCell}|"+)`, 'gm'),
    (_match, cellStart: string, validText?: string, content?: string, suffix?: string) => {
      if (content === undefined) return cellStart + (validText ?? '');
      return `${cellStart}"${content.replace(/\\"|""?/g, '""')}${suffix}"`;
    },
  );
}

function countLineBreaks(cells: string[]): number {
  return cells.reduce((count, cell) => count + (cell.includes('\n') ? cell.split('\n').length - 1 : 0), 0);
}

/** Returns the rows that are not blank, with trimmed cells. */
export function parseCsvRows(fileText: string): CsvRow[] {
  const text = fileText.normalize('NFC').replace(/\r\n?/g, '\n').replace(CONTROL_PATTERN, '');
  const delimiter = detectDelimiter(text);
  const { data } = Papa.parse<string[]>(repairQuotes(text, delimiter), { delimiter, newline: '\n' });

  const rows: CsvRow[] = [];
  let lineNumber = 1;
  for (const rawCells of data) {
    const cells = rawCells.map((cell) => cell.trim());
    if (cells.some(Boolean)) rows.push({ lineNumber, cells });
    lineNumber += 1 + countLineBreaks(rawCells);
  }
  return rows;
}
