import dayjs from 'dayjs';

/** A date as `YYYY-MM-DD`. It has no time zone, and string order is chronological order. */
export type CalendarDate = string;

/** A month as `YYYY-MM`. */
export type CalendarMonth = string;

/** An instant in ISO 8601 UTC, as `Date.prototype.toISOString` returns it. */
export type Timestamp = string;

/** The dates from `startDate` to `endDate`, both included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const MIN_DATE = '0001-01-01';
export const MAX_DATE = '9999-12-31';

const DATE_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | Timestamp): CalendarDate {
  return dayjs(instant).format(DATE_FORMAT);
}

/** Returns the instant of `hour` on `date` in the device's time zone. */
export function toLocalInstant(date: CalendarDate, hour: number): Date {
  return new Date(getYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8)), hour);
}

export function toCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${toCalendarMonth(date)}-01`;
}

/** `Date` parses a `CalendarDate` as UTC, so printing it as UTC keeps the device's time zone out of date arithmetic. */
function toUtcDate(time: number): CalendarDate {
  return new Date(time).toISOString().slice(0, 10);
}

/** Returns the last day of the month that is `monthOffset` months after that of `date`. */
export function getMonthEnd(date: CalendarDate, monthOffset = 0): CalendarDate {
  const instant = new Date(date);
  // Day 0 of a month is the last day of the previous one.
  return toUtcDate(instant.setUTCMonth(instant.getUTCMonth() + monthOffset + 1, 0));
}

/** Returns every month that overlaps `range`, in chronological order. */
export function listMonths({ startDate, endDate }: DateRange): CalendarMonth[] {
  const months: CalendarMonth[] = [];
  for (let date = getMonthStart(startDate); date <= endDate; date = addMonths(date, 1)) {
    months.push(toCalendarMonth(date));
  }
  return months;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Clamps the result to the last day of a shorter month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const monthEnd = getMonthEnd(date, monthCount);
  return getEarlierDate(`${toCalendarMonth(monthEnd)}-${date.slice(8)}`, monthEnd);
}

/** Returns the first date later than `afterDate` that is one or more intervals after `date`. */
export function getNextRecurrence(
  date: CalendarDate,
  intervalMonths: number,
  afterDate: CalendarDate,
): CalendarDate {
  let monthCount =
    Math.max(1, Math.floor(countMonthsBetween(date, afterDate) / intervalMonths)) * intervalMonths;
  while (addMonths(date, monthCount) <= afterDate) monthCount += intervalMonths;
  return addMonths(date, monthCount);
}

/** Returns the difference between the two calendar months, regardless of the days. */
export function countMonthsBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  const monthDifference = Number(endDate.slice(5, 7)) - Number(startDate.slice(5, 7));
  return (getYear(endDate) - getYear(startDate)) * 12 + monthDifference;
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  // Both dates parse as UTC midnight, so daylight saving time cannot affect the difference.
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Sorts the earliest first. */
export function compareByDate(first: { date: CalendarDate }, second: { date: CalendarDate }): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate = first): CalendarDate {
  return first < second ? first : second;
}
