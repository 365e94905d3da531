import { compareByDate } from '../../calendarDate';
import type { HistoryEntry } from '../../historyEntry';

type DatedEntry = Pick<HistoryEntry, 'date' | 'odometer'>;

/** Orders by date, then by odometer. */
export function compareEntries(first: DatedEntry, second: DatedEntry): number {
  return compareByDate(first, second) || (first.odometer ?? 0) - (second.odometer ?? 0);
}
