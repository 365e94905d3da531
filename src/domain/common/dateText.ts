import monthNames from '../../data/monthNames.json';
import { addDays, type CalendarDate } from './calendarDate';
import { splitWords } from './words';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MAX_DATE_LENGTH = 60;
const MIN_YEAR = 1950;
/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^([2-5]\d{4})([.,]\d+)?$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const TIME_PATTERN = /T?\d{1,2}:\d{2}(:\d{2}([.,]\d+)?)?(\s*[ap]m)?\s*(Z|UTC|GMT)?([+-]\d{2}(:?\d{2})?)?/i;

function createDate(year: number, month: number, day: number): CalendarDate | null {
  const century = year < MIN_YEAR % 100 ? 2000 : 1900;
  const fullYear = year < 100 ? century + year : year;
  const instant = new Date(Date.UTC(fullYear, month - 1, day));
  const exists = instant.getUTCMonth() === month - 1 && instant.getUTCDate() === day;
  return exists && fullYear >= MIN_YEAR && fullYear <= 9999 ? instant.toISOString().slice(0, 10) : null;
}

/** Returns the month of the last month name in `text`; an earlier one can be a weekday, as Spanish `mar` is. */
function findNamedMonth(text: string): number | undefined {
  return splitWords(text.replace(/[\d\s./-]+/g, ' ').trim())
    .map((word) => monthNames.findIndex((names) => names.some((name) => word.startsWith(name))) + 1)
    .findLast((month) => month > 0);
}

/** Parses a date and ignores its time. `order` applies only where the text does not determine the order. */
export function parseDateText(input: string, order: DateOrder): CalendarDate | null {
  if (input.length > MAX_DATE_LENGTH) return null;
  const text = input.normalize('NFKC').replace(TIME_PATTERN, ' ').trim();
  const serial = SERIAL_PATTERN.exec(text)?.[1];
  if (serial) return addDays(SERIAL_EPOCH, Number(serial));

  const numbers = (COMPACT_PATTERN.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? []).map(Number);
  const [first = 0, second = 0, third = 0] = numbers;
  const namedMonth = findNamedMonth(text);
  if (namedMonth && numbers.length === 2) {
    return first >= MIN_YEAR ? createDate(first, namedMonth, second) : createDate(second, namedMonth, first);
  }
  if (numbers.length !== 3) return null;
  if (first >= MIN_YEAR || order === 'yearFirst') return createDate(first, second, third);
  return order === 'dayFirst' ? createDate(third, second, first) : createDate(third, first, second);
}

/** Returns whether `input` is a date in any order. A bare number does not count. */
export function isDateText(input: string): boolean {
  return !/^\d+([.,]\d+)?$/.test(input) && DATE_ORDERS.some((order) => parseDateText(input, order) !== null);
}
