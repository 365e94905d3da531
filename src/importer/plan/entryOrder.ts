import { compareByDate } from '../../domain/common/calendarDate';
import type { HistoryEntry } from '../../domain/history/historyEntry';

type DatedEntry = Pick<HistoryEntry, 'date' | 'odometer'>;

/** Orders by date, then by odometer. */
export function compareEntries(first: DatedEntry, second: DatedEntry): number {
  return compareByDate(first, second) || (first.odometer ?? 0) - (second.odometer ?? 0);
}
