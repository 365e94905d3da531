import { convertDistance } from '../../domain/common/units';
import type { StoredEntry } from '../../domain/history/historyEntry';
import type { PlannedEntry } from '../rows/importRow';

type Entry = Pick<PlannedEntry, 'date' | 'category' | 'amountHundredths' | 'jobs' | 'note' | 'odometer'>;
type NewEntry = Entry & Pick<PlannedEntry, 'hasDefaultCategory'>;

/** A vehicle's stored entries by date and amount. */
export type EntryIndex = ReadonlyMap<string, StoredEntry[]>;

/** The difference between two readings that the rounding of a unit conversion can cause. */
const ODOMETER_TOLERANCE = 2;

// The key omits the currency and the category, because the owner can choose them differently in a second import.
function getEntryKey({ date, amountHundredths }: Entry): string {
  return `${date} ${amountHundredths ?? 0}`;
}

export function indexEntries(entries: StoredEntry[]): EntryIndex {
  const index = new Map<string, StoredEntry[]>();
  for (const entry of entries) {
    const key = getEntryKey(entry);
    const group = index.get(key);
    if (group) group.push(entry);
    else index.set(key, [entry]);
  }
  return index;
}

/** Returns whether both can be the same reading, in the same unit or in different units. */
function areOdometersCompatible(first: number | null, second: number | null): boolean {
  if (!first || !second) return true;
  const [lower, higher] = [Math.min(first, second), Math.max(first, second)];
  return [lower, convertDistance(lower, 'mi', 'km')].some(
    (value) => Math.abs(higher - value) <= ODOMETER_TOLERANCE,
  );
}

/** Returns the start of the entry's text, which is the same whether its row became a service record or an expense. */
function getDescription({ jobs, note }: Entry): string {
  return (jobs?.join(', ') || note || '').toLowerCase().split(' · ')[0] ?? '';
}

function hasSameCategory(entry: Entry, storedEntry: StoredEntry): boolean {
  if (entry.category !== storedEntry.category) return false;
  // Without an amount, only their jobs distinguish two service records of one day.
  return (
    Boolean(entry.amountHundredths) ||
    !entry.jobs?.length ||
    getDescription(entry) === getDescription(storedEntry)
  );
}

function isExactMatch(entry: NewEntry, storedEntry: StoredEntry): boolean {
  return entry.odometer === storedEntry.odometer && hasSameCategory(entry, storedEntry);
}

/** Also matches an entry that has another category because the owner chose or changed it. */
function isLooseMatch(entry: NewEntry, storedEntry: StoredEntry): boolean {
  if (!areOdometersCompatible(entry.odometer, storedEntry.odometer)) return false;
  if (hasSameCategory(entry, storedEntry)) return true;
  const description = getDescription(entry);
  if (description !== '' && description === getDescription(storedEntry)) return true;
  return storedEntry.isImported && (entry.hasDefaultCategory || storedEntry.category === 'other');
}

/** Returns the `entries` that are stored already. Each stored entry matches at most one of them. */
export function findDuplicates<Row extends NewEntry>(entries: Row[], index: EntryIndex): Set<Row> {
  const duplicates = new Set<Row>();
  if (index.size === 0) return duplicates;
  const unmatchedGroups = new Map<StoredEntry[], StoredEntry[]>();
  const groups = entries.map((entry) => index.get(getEntryKey(entry)));

  // Exact matches are paired first, so that a loose match cannot take the stored entry of an exact one.
  for (const isMatch of [isExactMatch, isLooseMatch]) {
    entries.forEach((entry, entryIndex) => {
      const group = groups[entryIndex];
      if (!group || duplicates.has(entry)) return;
      const candidates = unmatchedGroups.get(group) ?? [...group];
      unmatchedGroups.set(group, candidates);
      const matchIndex = candidates.findIndex((storedEntry) => isMatch(entry, storedEntry));
      if (matchIndex < 0) return;
      candidates.splice(matchIndex, 1);
      duplicates.add(entry);
    });
  }
  return duplicates;
}
