import { isDateCell } from '../cells/dateCells';
import { findHeaderMeaning } from '../columns/headerNames';
import type { CsvRecord } from '../sourceFile';
import { findOnlyCell } from './csvRecords';
import type { Section } from './sections';

const NUMERIC_PATTERN = /^[$€£]?\d[\d\s.,:/-]*$/;
const MAX_TITLE_RECORD_COUNT = 30;

function hasOnlyText({ cells }: CsvRecord): boolean {
  return (
    !cells.some((cell) => NUMERIC_PATTERN.test(cell)) &&
    !cells.some(isDateCell) &&
    cells.filter(Boolean).length > 1
  );
}

function isKnownHeader(record: CsvRecord): boolean {
  if (!hasOnlyText(record)) return false;
  const meanings = new Set(record.cells.map(findHeaderMeaning).filter(Boolean));
  return meanings.size > 1 && (meanings.has('date') || meanings.has('day'));
}

/** Returns the record above the first dated one, if it can be a header in an unknown language. */
function findUnknownHeader(records: CsvRecord[]): CsvRecord | undefined {
  const dataIndex = records.slice(0, MAX_TITLE_RECORD_COUNT).findIndex(({ cells }) => cells.some(isDateCell));
  const record = records[dataIndex - 1];
  return record && hasOnlyText(record) ? record : undefined;
}

/** Splits `records` at each header. A single cell above a header is the name of its section. */
export function splitHeadedSections(records: CsvRecord[]): Section[] {
  const firstHeader = records.find(isKnownHeader) ?? findUnknownHeader(records);
  const sections: Section[] = [];
  let title: string | undefined;

  for (const record of records) {
    const section = sections.at(-1);
    const isHeader = section
      ? isKnownHeader(record) || (title !== undefined && hasOnlyText(record))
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
