import monthNames from '../../data/monthNames.json';
import { addDays, type CalendarDate } from './calendarDate';
import { normalizeText, splitWords } from './words';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that one text means in each order. It is null in an order in which the text is no valid date. */
export type DatesByOrder = Record<DateOrder, CalendarDate | null>;

const MAX_DATE_LENGTH = 60;
const MIN_YEAR = 1950;
/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^([2-5]\d{4})([.,]\d+)?$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
/** Three numbers and an optional time, as most files write a date. Such text needs no search for a month name. */
const NUMERIC_PATTERN = /^(\d{1,4})[-./](\d\d?)[-./](\d{1,4})(?: \d\d?:\d\d(?::\d\d)?)?$/;
const TIME_PATTERN = /T?\d{1,2}:\d{2}(:\d{2}([.,]\d+)?)?(\s*[ap]m)?\s*(Z|UTC|GMT)?([+-]\d{2}(:?\d{2})?)?/i;

function createDate(year: number, month: number, day: number): CalendarDate | null {
  const century = year < MIN_YEAR % 100 ? 2000 : 1900;
  const fullYear = year < 100 ? century + year : year;
  if (fullYear < MIN_YEAR || fullYear > 9999 || month < 1 || month > 12 || day < 1) return null;
  if (day > 28 && new Date(Date.UTC(fullYear, month - 1, day)).getUTCDate() !== day) return null;
  return `${fullYear}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

function repeatInEachOrder(date: CalendarDate | null): DatesByOrder {
  return { monthFirst: date, dayFirst: date, yearFirst: date };
}

function createDates(first: number, second: number, third: number): DatesByOrder {
  const yearFirst = createDate(first, second, third);
  if (first >= MIN_YEAR) return repeatInEachOrder(yearFirst);
  return {
    monthFirst: createDate(third, first, second),
    dayFirst: createDate(third, second, first),
    yearFirst,
  };
}

/** Returns the month of the last month name in `text`; an earlier one can be a weekday, as Spanish `mar` is. */
function findNamedMonth(text: string): number | undefined {
  return splitWords(text.replace(/[\d\s./-]+/g, ' ').trim())
    .map((word) => monthNames.findIndex((names) => names.some((name) => word.startsWith(name))) + 1)
    .findLast((month) => month > 0);
}

/** Parses a date in every order, and ignores its time. Text that determines its order gives one date in all orders. */
export function parseDatesByOrder(input: string): DatesByOrder {
  const parts = NUMERIC_PATTERN.exec(input);
  if (parts) return createDates(Number(parts[1]), Number(parts[2]), Number(parts[3]));
  if (input.length > MAX_DATE_LENGTH) return repeatInEachOrder(null);

  const text = normalizeText(input, 'NFKC').replace(TIME_PATTERN, ' ').trim();
  const serial = SERIAL_PATTERN.exec(text)?.[1];
  if (serial) return repeatInEachOrder(addDays(SERIAL_EPOCH, Number(serial)));

  const numbers = (COMPACT_PATTERN.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? []).map(Number);
  const [first = 0, second = 0, third = 0] = numbers;
  if (numbers.length === 3) return createDates(first, second, third);
  const namedMonth = numbers.length === 2 ? findNamedMonth(text) : undefined;
  if (!namedMonth) return repeatInEachOrder(null);
  return repeatInEachOrder(
    first >= MIN_YEAR ? createDate(first, namedMonth, second) : createDate(second, namedMonth, first),
  );
}

/** Parses a date and ignores its time. `order` applies only where the text does not determine the order. */
export function parseDateText(input: string, order: DateOrder): CalendarDate | null {
  return parseDatesByOrder(input)[order];
}

/** Returns whether `input` is a date in any order. A bare number does not count. */
export function isDateText(input: string): boolean {
  return !/^\d+([.,]\d+)?$/.test(input) && Object.values(parseDatesByOrder(input)).some(Boolean);
}
