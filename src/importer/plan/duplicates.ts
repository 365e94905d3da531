import { convertDistance } from '../../domain/common/units';
import type { HistoryEntry } from '../../domain/history/historyEntry';

type Entry = Pick<HistoryEntry, 'date' | 'category' | 'amountHundredths' | 'title' | 'odometer'>;

/** Allows for the rounding of a unit conversion. */
const ODOMETER_TOLERANCE = 2;

// The currency is not part of the key: a file imported again with another currency has the same rows.
function getEntryKey({ date, category, amountHundredths, title }: Entry): string {
  return `${date} ${category} ${amountHundredths ?? title}`;
}

/** Returns whether both can be the same reading, in the same unit or in different units. */
function areOdometersCompatible(first: number | null, second: number | null): boolean {
  if (!first || !second) return true;
  const [lower, higher] = [Math.min(first, second), Math.max(first, second)];
  return [lower, convertDistance(lower, 'mi', 'km')].some(
    (value) => Math.abs(higher - value) <= ODOMETER_TOLERANCE,
  );
}

/** Returns the `entries` that are stored already. Each stored entry matches at most one of them. */
export function findDuplicates<NewEntry extends Entry>(
  entries: NewEntry[],
  storedEntries: Entry[],
): Set<NewEntry> {
  const storedOdometersByKey = new Map<string, (number | null)[]>();
  for (const entry of storedEntries) {
    const odometers = storedOdometersByKey.get(getEntryKey(entry)) ?? [];
    odometers.push(entry.odometer);
    storedOdometersByKey.set(getEntryKey(entry), odometers);
  }

  const duplicates = new Set<NewEntry>();
  // Equal odometers are paired first, so that an entry without one cannot take the match of another.
  for (const isMatch of [Object.is, areOdometersCompatible]) {
    for (const entry of entries) {
      if (duplicates.has(entry)) continue;
      const odometers = storedOdometersByKey.get(getEntryKey(entry)) ?? [];
      const matchIndex = odometers.findIndex((odometer) => isMatch(odometer, entry.odometer));
      if (matchIndex < 0) continue;
      odometers.splice(matchIndex, 1);
      duplicates.add(entry);
    }
  }
  return duplicates;
}
