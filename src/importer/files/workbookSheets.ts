// read-excel-file parses a workbook in one synchronous step, and inflates a large entry in a Worker, which Hermes lacks.
// It is therefore given a series of small uncompressed workbooks, each with a few rows and the strings that they use.
import { strToU8, zipSync } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';
import type { ReportProgress } from '../../lib/taskMonitor';
import { assertRowCount } from '../importError';
import { addRow, assertPendingTextLength, cleanText, type Sheet } from './rowList';

export const WORKBOOK_PATH = 'xl/workbook.xml';
/** Matches the entries that hold the sheets, their names, their strings and their number formats. */
export const WORKBOOK_PART_PATTERN =
  /^xl\/(_rels\/workbook\.xml\.rels|(workbook|styles|sharedStrings|worksheets\/[^/]+)\.xml)$/i;

const SHEET_PATH_PATTERN = /^xl\/worksheets\//i;
const STRINGS_PATH_PATTERN = /^xl\/sharedStrings/i;
/** Captures the start of a cell that refers to a shared string, and the index of that string. */
const STRING_REFERENCE_PATTERN = /( t=["']s["'][^>/]*>\s*<(?:\w+:)?v(?: [^>]*)?>\s*)(\d+)/g;
const ROW_START_PATTERN = /^<([\w:]+)[^>]*>/;
const ROW_NUMBER_PATTERN = /\sr=["'](\d+)/;
const VALUE_END_PATTERN = /<\/(?:\w+:)?(?:v|is)>/;
const DECODE_BYTE_COUNT = 128 * 1024;
const BATCH_XML_LENGTH = 32 * 1024;

interface RowBatch {
  xml: string;
  /** The number that each row of `xml` has in its sheet. */
  lineNumbers: number[];
}

/** Returns the XML text of each `tagName` element of a UTF-8 document. */
async function listElements(
  bytes: Uint8Array,
  tagName: string,
  reportBytes: ReportProgress,
): Promise<string[]> {
  const name = `(?:\\w+:)?${tagName}`;
  const pattern = new RegExp(`<${name}(?:\\s[^>]*?)?(?:/>|>[^]*?</${name}>)`, 'g');
  const decoder = new TextDecoder();
  const elements: string[] = [];
  let pendingText = '';
  for (let offset = 0; offset < bytes.length; offset += DECODE_BYTE_COUNT) {
    if (offset > 0) await reportBytes(0);
    pendingText += decoder.decode(bytes.subarray(offset, offset + DECODE_BYTE_COUNT), { stream: true });
    let endIndex = 0;
    for (const match of pendingText.matchAll(pattern)) {
      elements.push(match[0]);
      endIndex = match.index + match[0].length;
    }
    // Only an unfinished element, or else an unfinished tag, is carried over to the next chunk.
    const remainder = pendingText.slice(endIndex);
    const startIndex = remainder.search(`<${name}[\\s>]`);
    pendingText = remainder.slice(startIndex >= 0 ? startIndex : remainder.lastIndexOf('<'));
    assertPendingTextLength(pendingText);
  }
  return elements;
}

/** The library fills the gap before a row with empty rows, so the rows of each batch are renumbered from 1. */
function* generateBatches(rowElements: string[]): Generator<RowBatch> {
  let batch: RowBatch = { xml: '', lineNumbers: [] };
  for (const [index, rowElement] of rowElements.entries()) {
    const [startTag = '', tagName] = ROW_START_PATTERN.exec(rowElement) ?? [];
    batch.lineNumbers.push(Number(ROW_NUMBER_PATTERN.exec(startTag)?.[1] ?? index + 1));
    batch.xml += `<${tagName} r="${batch.lineNumbers.length}">${rowElement.slice(startTag.length)}`;
    if (batch.xml.length < BATCH_XML_LENGTH) continue;
    yield batch;
    batch = { xml: '', lineNumbers: [] };
  }
  yield batch;
}

function formatCell(value: Row[number]): string {
  if (value instanceof Date) {
    // A cell with only a time is dated on the spreadsheet's day 0, which is at most in 1904.
    return value.getUTCFullYear() > 1904
      ? value.toISOString().slice(0, 10)
      : value.toISOString().slice(11, 16);
  }
  if (typeof value !== 'number') return value === null ? '' : cleanText(String(value));
  // A fourth decimal keeps 11.204 from being ambiguous, as the text `11.204` is.
  return String(Number(value.toPrecision(12))).replace(/\.\d{3}$/, '$&0');
}

function createSheetXml(rowsXml: string): Uint8Array {
  return strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
}

/** Returns the sheets in the order of their tabs. `contents` has the entries that match `WORKBOOK_PART_PATTERN`. */
export async function readWorkbookSheets(
  contents: Map<string, Uint8Array>,
  reportBytes: ReportProgress,
): Promise<Sheet[]> {
  const emptyWorkbook = Object.fromEntries(contents);
  const rowElementsByPath = new Map<string, string[]>();
  let rowCount = 0;
  for (const [path, content] of contents) {
    if (!SHEET_PATH_PATTERN.test(path)) continue;
    const rowElements = (await listElements(content, 'row', reportBytes)).filter((xml) =>
      VALUE_END_PATTERN.test(xml),
    );
    rowCount += rowElements.length;
    assertRowCount(rowCount);
    rowElementsByPath.set(path, rowElements);
    emptyWorkbook[path] = createSheetXml('');
  }
  const stringsPath =
    [...contents.keys()].find((path) => STRINGS_PATH_PATTERN.test(path)) ?? 'xl/sharedStrings.xml';
  const stringElements = await listElements(contents.get(stringsPath) ?? new Uint8Array(), 'si', reportBytes);

  function createBatchWorkbook(sheetPath: string, rowsXml: string): Uint8Array {
    const newIndexes = new Map<string, number>();
    const renumberedXml = rowsXml.replace(
      STRING_REFERENCE_PATTERN,
      (_match, cellStart: string, index: string) => {
        if (!newIndexes.has(index)) newIndexes.set(index, newIndexes.size);
        return `${cellStart}${newIndexes.get(index)}`;
      },
    );
    const usedStrings = [...newIndexes.keys()].map((index) => stringElements[Number(index)] ?? '<si/>');
    const strings = strToU8(`<sst>${usedStrings.join('')}</sst>`);
    return zipSync(
      { ...emptyWorkbook, [sheetPath]: createSheetXml(renumberedXml), [stringsPath]: strings },
      { level: 0 },
    );
  }

  const sheets: Sheet[] = [];
  for (const [path, rowElements] of rowElementsByPath) {
    for (const { xml, lineNumbers } of generateBatches(rowElements)) {
      const batchSheets = await readXlsxFile(createBatchWorkbook(path, xml));
      batchSheets.forEach(({ sheet: name, data }, sheetIndex) => {
        const { rows } = (sheets[sheetIndex] ??= { name, rows: [] });
        data.forEach((values, rowIndex) => addRow(rows, lineNumbers[rowIndex] ?? 0, values.map(formatCell)));
      });
      await reportBytes(xml.length);
    }
  }
  return sheets;
}
