import { compareByDate } from '../../domain/common/calendarDate';
import { getMainEnergyType } from '../../domain/fuel/fuelType';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { ImportRow, PlannedEntry, SkippedRow } from '../rows/importRow';
import { compareEntries } from './entryOrder';
import { findMostFrequent } from './findMostFrequent';

/** Marks additives, and each fuel other than the most frequent one. Charges have a quantity field of their own. */
export function markSecondaryFuels(rows: ImportRow[]): ImportRow[] {
  const isTankFill = (row: ImportRow): boolean =>
    row.category === 'fuel' && row.quantityUnit !== 'kilowattHour';
  const fuelKinds = rows.filter(isTankFill).map(({ fuelKind }) => fuelKind);
  const mainKind = findMostFrequent(fuelKinds.filter((kind) => kind !== 'additive'));
  return rows.map((row) =>
    isTankFill(row) && row.fuelKind !== mainKind ? { ...row, isSecondaryFuel: true } : row,
  );
}

/** `entries` are in file order, which is all that orders the fills of one day that have no odometer. */
export function sortOldestFirst(entries: PlannedEntry[]): PlannedEntry[] {
  const fills = entries.filter(({ category }) => category === 'fuel');
  const isNewestFirst = (fills[0]?.date ?? '') > (fills.at(-1)?.date ?? '');
  return (isNewestFirst ? entries.toReversed() : [...entries]).sort(compareByDate);
}

/** A skipped fill may have no date, so its successor is the later of the fills on the lines around it. */
function listSkippedFillSuccessors(fills: PlannedEntry[], skippedRows: SkippedRow[]): PlannedEntry[] {
  const lines = [...fills, ...skippedRows.filter(({ isFill }) => isFill)].sort(
    (first, second) => first.lineNumber - second.lineNumber,
  );
  const successors: PlannedEntry[] = [];
  let previousFill: PlannedEntry | undefined;
  lines.forEach((line, index) => {
    if ('reason' in line) return;
    if (previousFill && previousFill !== lines[index - 1])
      successors.push(compareEntries(previousFill, line) > 0 ? previousFill : line);
    previousFill = line;
  });
  return successors;
}

/** Marks each fill of the main fuel that follows a skipped one. `entries` are oldest first. */
export function markMissedFills(
  entries: PlannedEntry[],
  skippedRows: SkippedRow[],
  vehicle: Pick<Vehicle, 'fuelType'>,
): PlannedEntry[] {
  const fills = entries.filter(({ energyType }) => energyType === getMainEnergyType(vehicle));
  const successors = new Set(listSkippedFillSuccessors(fills, skippedRows));
  return entries.map((entry) => (successors.has(entry) ? { ...entry, hasMissedFill: true } : entry));
}
