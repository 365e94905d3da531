import { compareByDate } from '../../domain/common/calendarDate';
import type { ImportRow, SkippedRow } from '../rows/importRow';

function isFuelFill({ category, energyType }: ImportRow): boolean {
  return category === 'fuel' && energyType !== 'adblue';
}

/**
 * Sorts by date. Only the file's order shows the sequence of one day's fills that have no odometer, so `rows` of a file
 * that lists the newest first are reversed before the stable sort.
 */
export function sortOldestFirst(rows: ImportRow[]): ImportRow[] {
  const isNewestFirst = (rows.find(isFuelFill)?.date ?? '') > (rows.findLast(isFuelFill)?.date ?? '');
  return (isNewestFirst ? rows.toReversed() : [...rows]).sort(compareByDate);
}

/**
 * Marks the fill after each of `skippedFills` as following a missed one. A skipped fill may have no date, so its
 * successor is the later of the two fills on the lines around it.
 */
export function markMissedFills(rows: ImportRow[], skippedFills: SkippedRow[]): ImportRow[] {
  if (skippedFills.length === 0) return rows;
  const lines = [...rows.filter(isFuelFill), ...skippedFills].sort(
    (first, second) => first.lineNumber - second.lineNumber,
  );
  const successors = new Set<ImportRow>();
  // The fuel of a skipped fill is unknown, so each fuel's sequence is interrupted.
  const previousFills = new Map<string, ImportRow>();
  let skippedLineNumber = 0;
  for (const line of lines) {
    if ('reason' in line) {
      skippedLineNumber = line.lineNumber;
      continue;
    }
    const fuelKey = line.energyType ?? (line.quantityUnit === 'kilowattHour' ? 'electricity' : 'petrol');
    const previousFill = previousFills.get(fuelKey);
    if (previousFill && previousFill.lineNumber < skippedLineNumber) {
      const order = compareByDate(previousFill, line) || (previousFill.odometer ?? 0) - (line.odometer ?? 0);
      successors.add(order > 0 ? previousFill : line);
    }
    previousFills.set(fuelKey, line);
  }
  return rows.map((row) => (successors.has(row) ? { ...row, hasMissedFill: true } : row));
}
