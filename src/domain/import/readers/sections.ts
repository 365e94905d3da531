import type { ColumnMapping, CsvRecord, SourceRecord, SourceTable } from '../sourceFile';
import { findOnlyCell } from './csvRecords';

export interface Section {
  name: string;
  headers: string[];
  records: CsvRecord[];
}

/** Splits `records` at markers such as `## Log`. Records before the first marker are omitted. */
export function splitMarkedSections(records: CsvRecord[]): Section[] {
  const sections: Section[] = [];
  for (const record of records) {
    const marker = findOnlyCell(record);
    const section = sections.at(-1);
    if (marker?.startsWith('#'))
      sections.push({ name: marker.replace(/^#+\s*/, ''), headers: [], records: [] });
    else if (section?.headers.length === 0) section.headers = record.cells;
    else section?.records.push(record);
  }
  return sections;
}

/** Returns a table whose `columns` are certain. */
export function createTable(
  { name, headers }: Omit<Section, 'records'>,
  records: SourceRecord[],
  columns: ColumnMapping,
): SourceTable {
  return { name, headers, records, columns, ambiguousColumns: [], unknownColumnIndexes: [] };
}

/** Returns a table whose records are all listed as skipped. */
export function createSkippedTable(section: Section): SourceTable {
  const skipReason = `The section “${section.name}” isn’t one of fuel, service or expenses.`;
  return createTable(
    section,
    section.records.map((record) => ({ ...record, skipReason })),
    {},
  );
}
