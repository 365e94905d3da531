import {
  countDaysBetween,
  getNextRecurrence,
  getYear,
  toCalendarMonth,
  type CalendarDate,
} from '../common/calendarDate';
import type { Formatter } from '../common/formatter';
import { getDateDueState, type DueState } from '../maintenance/dueStatus';

const SUGGESTED_RENEWAL_MONTHS = 12;

const NEAR_EXPIRY_LABELS: Record<number, string> = {
  [-1]: 'Expired yesterday',
  0: 'Expires today',
  1: 'Expires tomorrow',
};

export interface ExpiryDescription {
  label: string;
  /** Null when there is no expiry date. */
  state: DueState | null;
}

/** Returns `20 Jan` in the current year, otherwise `Sep 2028`. */
function formatShortDate(date: CalendarDate, today: CalendarDate, formatter: Formatter): string {
  return getYear(date) === getYear(today)
    ? formatter.formatDate(date)
    : formatter.formatMonth(toCalendarMonth(date), 'shortWithYear');
}

/** Describes one document's expiry. A document is still valid on its expiry date. */
export function describeExpiry(
  expiryDate: CalendarDate | null,
  today: CalendarDate,
  formatter: Formatter,
): ExpiryDescription {
  if (expiryDate === null) return { label: 'No expiry', state: null };
  const remainingDays = countDaysBetween(today, expiryDate);
  const state = getDateDueState(remainingDays);
  const dateText = formatShortDate(expiryDate, today, formatter);
  const labels = {
    overdue: `Expired ${dateText}`,
    dueSoon: `Expires in ${remainingDays} days`,
    upcoming: `Valid to ${dateText}`,
  };
  return { label: NEAR_EXPIRY_LABELS[remainingDays] ?? labels[state], state };
}

/** Counts the expired documents, else those that expire soon, else describes the next expiry. */
export function summarizeExpiries(
  expiryDates: (CalendarDate | null)[],
  today: CalendarDate,
  formatter: Formatter,
): string {
  const sortedDates = expiryDates.filter((date) => date !== null).sort();
  const states = sortedDates.map((date) => getDateDueState(countDaysBetween(today, date)));
  const [mostUrgentState] = states;
  const count = states.filter((state) => state === mostUrgentState).length;

  if (mostUrgentState === 'overdue') return `${count} expired`;
  if (mostUrgentState === 'dueSoon') return `${count} ${count === 1 ? 'expires' : 'expire'} soon`;
  return describeExpiry(sortedDates[0] ?? null, today, formatter).label;
}

/** Returns the first anniversary of `expiryDate` that is after `today`. */
export function suggestRenewalDate(expiryDate: CalendarDate, today: CalendarDate): CalendarDate {
  return getNextRecurrence(expiryDate, SUGGESTED_RENEWAL_MONTHS, today);
}
