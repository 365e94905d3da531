import { assertFileSize, ImportError } from './importError';
import { parseCsvRows } from './readers/csvRows';
import { readDrivvo } from './readers/drivvoReader';
import { readFuelio } from './readers/fuelioReader';
import { splitAtHeaders, splitAtMarkers } from './readers/sections';
import { readTables } from './readers/tableReader';
import type { CsvRow, SourceFile } from './sourceFile';

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('notUtf8', 'The file is not UTF-8 text');
  }
}

function readRows(rows: CsvRow[]): SourceFile {
  const markedSections = splitAtMarkers(rows);
  const appFile = readFuelio(markedSections) ?? readDrivvo(markedSections);
  if (appFile) return appFile;

  const sections = splitAtHeaders(rows);
  if (sections.length === 0 && rows.length > 0)
    throw new ImportError('noHeader', 'The file has no header row that names its columns');
  return readTables(sections);
}

/** Splits a CSV file into tables with mapped columns. Throws `ImportError` when it has nothing to import. */
export function readSourceFile(bytes: Uint8Array): SourceFile {
  assertFileSize(bytes.length);
  const file = readRows(parseCsvRows(decodeText(bytes)));
  const tables = file.tables.filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) throw new ImportError('noRows', 'The file has no data rows');
  return { ...file, tables };
}
