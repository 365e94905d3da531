import type { RandomAccessReader } from '../../lib/randomAccessReader';
import { createProgressReporter, type ReportProgress, type TaskMonitor } from '../../lib/taskMonitor';
import { listZipEntries, readZipEntryChunks, type ZipEntry } from '../../lib/zip/zipReader';
import { assertFileSize, assertRowCount, ImportError } from '../importError';
import { readCsvRows } from './csvRows';
import { assertSupportedZipPaths, createFormatError } from './otherFormats';
import type { Sheet } from './rowList';
import { readWorkbookSheets, WORKBOOK_PART_PATTERN, WORKBOOK_PATH } from './workbookSheets';

/** It excludes hidden files, such as the `._name.csv` that macOS adds for each entry. */
const CSV_PATH_PATTERN = /(^|\/)[^./][^/]*\.[ct]sv$/i;

export function isZipFile(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

async function extractEntry(
  reader: RandomAccessReader,
  entry: ZipEntry,
  reportBytes: ReportProgress,
): Promise<Uint8Array> {
  const content = new Uint8Array(entry.size);
  let contentLength = 0;
  for (const chunk of readZipEntryChunks(reader, entry, Infinity)) {
    if (contentLength > 0) await reportBytes(chunk.length);
    content.set(chunk, contentLength);
    contentLength += chunk.length;
  }
  return content;
}

async function readEntries(reader: RandomAccessReader, monitor: TaskMonitor): Promise<Sheet[]> {
  const allEntries = listZipEntries(reader);
  const paths = allEntries.map(({ path }) => path);
  assertSupportedZipPaths(paths);
  const isWorkbook = paths.includes(WORKBOOK_PATH);
  const entries = allEntries.filter(({ path }) =>
    (isWorkbook ? WORKBOOK_PART_PATTERN : CSV_PATH_PATTERN).test(path),
  );
  if (entries.length === 0) throw createFormatError('a ZIP with no CSV file in it');
  const contentSize = entries.reduce((sum, { size }) => sum + size, 0);
  assertFileSize(contentSize);

  // Each byte is reported twice: when it is extracted and when it is parsed.
  const reportBytes = createProgressReporter(monitor, 2 * contentSize);
  const contents = new Map<string, Uint8Array>();
  for (const entry of entries) contents.set(entry.path, await extractEntry(reader, entry, reportBytes));
  if (isWorkbook) return readWorkbookSheets(contents, reportBytes);

  const sheets: Sheet[] = [];
  for (const [name, content] of contents) {
    sheets.push({ name, rows: await readCsvRows(content, reportBytes) });
    assertRowCount(sheets.reduce((count, { rows }) => count + rows.length, 0));
  }
  return sheets;
}

/** Returns the sheets of an .xlsx workbook, or the CSV files of any other ZIP file, such as Fuelio's backup. */
export async function readZipSheets(bytes: Uint8Array, monitor: TaskMonitor): Promise<Sheet[]> {
  const reader: RandomAccessReader = {
    size: bytes.length,
    readBytes: (offset, length) => bytes.subarray(offset, offset + length),
    close: () => undefined,
  };
  try {
    return await readEntries(reader, monitor);
  } catch (error) {
    if (error instanceof ImportError || monitor.signal.aborted) throw error;
    throw new ImportError('damaged', `The workbook or ZIP file is damaged or encrypted: ${String(error)}`);
  }
}
