import { isDateText } from '../domain/common/dateText';
import { createProgressReporter, type TaskMonitor } from '../lib/taskMonitor';
import { readCsvRows } from './files/csvRows';
import { assertSupportedSignature } from './files/otherFormats';
import type { Sheet } from './files/rowList';
import { isZipFile, readZipSheets } from './files/zipSheets';
import { assertFileSize, ImportError } from './importError';
import { readDrivvo } from './readers/drivvoReader';
import { readFuelio } from './readers/fuelioReader';
import { canBeHeader, MAX_TITLE_ROW_COUNT } from './readers/headerRows';
import { splitAtHeaders, splitAtMarkers } from './readers/sections';
import { readTables } from './readers/tableReader';
import { DATE_FIELDS, FILL_QUANTITY_FIELDS, hasAnyField, type Field, type SourceFile } from './sourceFile';

/** A sheet with dates and one of these fields is a log, as opposed to a summary or a list of reminders. */
const LOG_FIELDS: Field[] = ['total', 'odometer', ...FILL_QUANTITY_FIELDS];

async function readSheets(bytes: Uint8Array, monitor: TaskMonitor): Promise<Sheet[]> {
  if (isZipFile(bytes)) return readZipSheets(bytes, monitor);
  assertSupportedSignature(bytes);
  return [{ rows: await readCsvRows(bytes, createProgressReporter(monitor, bytes.length)) }];
}

function readSheet({ name, rows }: Sheet): SourceFile {
  const markedSections = splitAtMarkers(rows);
  const sections = markedSections ?? splitAtHeaders(rows);
  const file =
    readFuelio(sections) ??
    readDrivvo(sections) ??
    readTables(markedSections ? splitAtHeaders(rows) : sections);
  return { ...file, sheetName: name, tables: file.tables.filter((table) => table.rows.length > 0) };
}

function hasTableWith({ tables }: SourceFile, fields: Field[]): boolean {
  return tables.some(({ columns }) => hasAnyField(columns, fields));
}

/** An app's export is previewed even when all its rows are skipped, because the preview gives the reason for each. */
function canBePreviewed(file: SourceFile): boolean {
  return file.appName ? file.tables.length > 0 : hasTableWith(file, DATE_FIELDS);
}

/** Returns the reason why none of `sheets` has a table with dates. */
function createRefusal(sheets: Sheet[]): ImportError {
  const leadingRows = sheets.flatMap(({ rows }) => rows.slice(0, MAX_TITLE_ROW_COUNT));
  if (leadingRows.length < 2 && leadingRows.every(canBeHeader))
    return new ImportError('noRows', 'The file has no data rows');
  const hasDates = leadingRows.some(({ cells }) => cells.some(isDateText));
  return !hasDates && leadingRows.some(canBeHeader)
    ? new ImportError('noDates', 'The file has no dates')
    : new ImportError('noHeader', 'The file has no header row that names its columns');
}

/**
 * Splits a CSV file, a workbook or a ZIP file into tables with mapped columns. It returns one `SourceFile` for each sheet
 * that can be imported, and rejects with `ImportError` when there is none.
 */
export async function readSourceFiles(bytes: Uint8Array, monitor: TaskMonitor): Promise<SourceFile[]> {
  assertFileSize(bytes.length);
  const sheets = await readSheets(bytes, monitor);
  const files = sheets.map(readSheet).filter(canBePreviewed);
  if (files.length === 0) throw createRefusal(sheets);
  const logFiles = files.filter((file) => hasTableWith(file, LOG_FIELDS));
  return logFiles.length > 0 ? logFiles : files;
}
