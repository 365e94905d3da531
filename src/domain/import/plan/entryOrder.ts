import type { HistoryEntry } from '../../historyEntry';

type DatedEntry = Pick<HistoryEntry, 'date' | 'odometer'>;

export function compareEntryDates(first: DatedEntry, second: DatedEntry): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

/** Orders by date, then by odometer. */
export function compareEntries(first: DatedEntry, second: DatedEntry): number {
  return compareEntryDates(first, second) || (first.odometer ?? 0) - (second.odometer ?? 0);
}
