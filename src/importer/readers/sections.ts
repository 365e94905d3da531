import type { ColumnMapping, CsvRow, SourceRow, SourceTable } from '../sourceFile';
import { canBeHeader, findHeaderRow, isKnownHeader } from './headerRows';

export interface Section {
  name: string;
  headers: string[];
  rows: CsvRow[];
}

const MARKER_PATTERN = /^#+[\p{L}\p{M} ]+$/u;

/** Returns the text of a row that has exactly one non-empty cell, as a title or a section marker has. */
function findOnlyCell({ cells }: CsvRow): string | undefined {
  if (cells[0] && cells[1]) return undefined;
  const filledCells = cells.filter(Boolean);
  return filledCells.length === 1 ? filledCells[0] : undefined;
}

/** Splits `rows` at each header. A single cell above a header is the name of its section. */
export function splitAtHeaders(rows: CsvRow[]): Section[] {
  const firstHeader = findHeaderRow(rows);
  const sections: Section[] = [];
  let title: string | undefined;

  for (const row of rows) {
    const section = sections.at(-1);
    const isHeader = section
      ? isKnownHeader(row) || (title !== undefined && canBeHeader(row))
      : row === firstHeader;
    if (isHeader) {
      if (title !== undefined) section?.rows.pop();
      sections.push({ name: title ?? '', headers: row.cells, rows: [] });
    } else {
      section?.rows.push(row);
    }
    title = findOnlyCell(row);
  }
  return sections;
}

function createMarkedSection(marker: string, rows: CsvRow[]): Section {
  const header = findHeaderRow(rows) ?? rows.slice(0, 1).find(canBeHeader);
  return {
    name: marker.replace(/^#+\s*/, ''),
    headers: header?.cells ?? [],
    rows: header ? rows.slice(rows.indexOf(header) + 1) : rows,
  };
}

/** Splits `rows` at markers such as `## Log`, and those before the first marker at their headers. Returns null without a marker. */
export function splitAtMarkers(rows: CsvRow[]): Section[] | null {
  const markers: { text: string; index: number }[] = [];
  rows.forEach((row, index) => {
    const text = findOnlyCell(row);
    if (text && MARKER_PATTERN.test(text)) markers.push({ text, index });
  });
  if (markers.length === 0) return null;
  return [
    ...splitAtHeaders(rows.slice(0, markers[0]?.index)),
    ...markers.map(({ text, index }, markerIndex) =>
      createMarkedSection(text, rows.slice(index + 1, markers[markerIndex + 1]?.index)),
    ),
  ];
}

/** Returns a table whose `columns` are known from its format, so that no question is asked about them. */
export function createTable(
  { name, headers }: Omit<Section, 'rows'>,
  rows: SourceRow[],
  columns: ColumnMapping,
): SourceTable {
  return {
    name,
    headers,
    rows,
    columns,
    ambiguousColumns: [],
    unknownColumnIndexes: [],
    alternativeIndexes: {},
  };
}

/** Returns a table whose rows are all listed as skipped. */
export function createSkippedTable(
  section: Section,
  skipReason = 'Its section doesn’t hold fuel, service or expenses.',
): SourceTable {
  return createTable(
    section,
    section.rows.map((row) => ({ ...row, skipReason })),
    {},
  );
}
