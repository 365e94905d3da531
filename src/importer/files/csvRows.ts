import Papa from 'papaparse';
import type { ReportProgress } from '../../lib/taskMonitor';
import { findHeaderMeaning } from '../columns/headerNames';
import { ImportError } from '../importError';
import { MAX_TITLE_ROW_COUNT } from '../readers/headerRows';
import type { CsvRow } from '../sourceFile';
import { addRow, assertPendingTextLength, cleanText } from './rowList';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 4000;
const CHUNK_BYTE_COUNT = 48 * 1024;
/** A row is accepted only when this many lines after its start were decoded, since a quoted cell can span lines. */
const LOOKAHEAD_LINE_COUNT = 60;
// These two limits bound the search for a closing quote, which would otherwise be quadratic in the length of the text.
const MAX_REPAIRED_CELL_LENGTH = 2000;
const MAX_BACKSLASH_QUOTE_COUNT = 20;

/** Returns the delimiter that gives one line the most known header names, or else the most cells. */
function detectDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, DELIMITER_SAMPLE_LENGTH);
  const lines = sample.split('\n').filter(Boolean).slice(0, MAX_TITLE_ROW_COUNT);
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).map((delimiter) => {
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
  if (!text.includes('"')) return text;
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

function countLines(cells: string[]): number {
  const text = cells.join('');
  return text.includes('\n') ? text.split('\n').length : 1;
}

function decodeChunk(decoder: TextDecoder, chunk: Uint8Array, isLastChunk: boolean): string {
  try {
    return decoder.decode(chunk, { stream: !isLastChunk });
  } catch {
    throw new ImportError('notUtf8', 'The file is not UTF-8 text');
  }
}

/** Returns the rows that are not blank. It reads `bytes` in chunks, so it stops early in a file with too many rows. */
export async function readCsvRows(bytes: Uint8Array, reportBytes: ReportProgress): Promise<CsvRow[]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const rows: CsvRow[] = [];
  let delimiter: string | undefined;
  // The decoded text that is not yet parsed, and the number of its first line.
  let pendingText = '';
  let firstLineNumber = 1;

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const isLastChunk = offset + CHUNK_BYTE_COUNT >= bytes.length;
    pendingText += decodeChunk(decoder, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT), isLastChunk);
    assertPendingTextLength(pendingText);

    // A final CR stays in its line, because the next chunk can start with the LF of the same line break.
    const lines = pendingText.replace(/\r\n|\r(?!$)/g, '\n').split('\n');
    const text = cleanText(lines.join('\n'));
    delimiter ??= detectDelimiter(text);
    const endLineIndex = isLastChunk ? lines.length : lines.length - LOOKAHEAD_LINE_COUNT;
    let lineIndex = 0;
    for (const cells of Papa.parse<string[]>(repairQuotes(text, delimiter), { delimiter, newline: '\n' })
      .data) {
      if (lineIndex >= endLineIndex) break;
      addRow(rows, firstLineNumber + lineIndex, cells);
      lineIndex += countLines(cells);
    }
    pendingText = lines.slice(lineIndex).join('\n');
    firstLineNumber += lineIndex;
    if (!isLastChunk) await reportBytes(CHUNK_BYTE_COUNT);
  }
  return rows;
}
