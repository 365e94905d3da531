import type { ColumnMapping, CsvRecord, SourceRecord, SourceTable } from '../sourceFile';
import { canBeHeader, findHeaderRecord, isKnownHeader } from './headerRecords';

export interface Section {
  name: string;
  headers: string[];
  records: CsvRecord[];
}

const MARKER_PATTERN = /^#+[\p{L}\p{M} ]+$/u;

/** Returns the text of a record that has exactly one non-empty cell, as a title or a section marker has. */
function findOnlyCell({ cells }: CsvRecord): string | undefined {
  const filledCells = cells.filter(Boolean);
  return filledCells.length === 1 ? filledCells[0] : undefined;
}

/** Splits `records` at each header. A single cell above a header is the name of its section. */
export function splitAtHeaders(records: CsvRecord[]): Section[] {
  const firstHeader = findHeaderRecord(records);
  const sections: Section[] = [];
  let title: string | undefined;

  for (const record of records) {
    const section = sections.at(-1);
    const isHeader = section
      ? isKnownHeader(record) || (title !== undefined && canBeHeader(record))
      : record === firstHeader;
    if (isHeader) {
      if (title !== undefined) section?.records.pop();
      sections.push({ name: title ?? '', headers: record.cells, records: [] });
    } else {
      section?.records.push(record);
    }
    title = findOnlyCell(record);
  }
  return sections;
}

function createMarkedSection(marker: string, records: CsvRecord[]): Section {
  const header = findHeaderRecord(records) ?? records.slice(0, 1).find(canBeHeader);
  return {
    name: marker.replace(/^#+\s*/, ''),
    headers: header?.cells ?? [],
    records: header ? records.slice(records.indexOf(header) + 1) : records,
  };
}

/** Splits `records` at markers such as `## Log`, and those before the first marker at their headers. */
export function splitAtMarkers(records: CsvRecord[]): Section[] {
  const markers = records.flatMap((record, index) => {
    const text = findOnlyCell(record);
    return text && MARKER_PATTERN.test(text) ? [{ text, index }] : [];
  });
  return [
    ...splitAtHeaders(records.slice(0, markers[0]?.index)),
    ...markers.map(({ text, index }, markerIndex) =>
      createMarkedSection(text, records.slice(index + 1, markers[markerIndex + 1]?.index)),
    ),
  ];
}

/** Returns a table whose `columns` are certain. */
export function createTable(
  { name, headers }: Omit<Section, 'records'>,
  records: SourceRecord[],
  columns: ColumnMapping,
): SourceTable {
  return {
    name,
    headers,
    records,
    columns,
    ambiguousColumns: [],
    unknownColumnIndexes: [],
    otherTotalIndexes: [],
  };
}

/** Returns a table whose records are all listed as skipped. */
export function createSkippedTable(
  section: Section,
  skipReason = 'Its section doesn’t hold fuel, service or expenses.',
): SourceTable {
  return createTable(
    section,
    section.records.map((record) => ({ ...record, skipReason })),
    {},
  );
}
