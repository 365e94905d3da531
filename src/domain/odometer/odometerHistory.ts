import type { ExpenseCategory } from '../expenses/expense';
import type { EnergyType } from '../fuel/energyType';
import { sortReadings } from './fitReadings';
import type { HistoryReading } from './odometer';

/** `category` and `energyType` are those of the reading's expense, and null for any other source. */
export interface SourcedReading extends HistoryReading {
  category: ExpenseCategory | null;
  energyType: EnergyType | null;
}

export interface ListedReading extends SourcedReading {
  /** The distance since the previous fitting reading. Null without one, and for a reading with a mark. */
  distance: number | null;
}

/** Returns `readings` with their distances, the latest first. */
export function addDistances(readings: SourcedReading[]): ListedReading[] {
  let previousOdometer: number | null = null;
  return sortReadings(readings)
    .map((reading) => {
      const odometer = Math.round(reading.odometer);
      const distance =
        reading.mark === null && previousOdometer !== null ? odometer - previousOdometer : null;
      if (reading.mark !== 'mistyped') previousOdometer = odometer;
      return { ...reading, distance };
    })
    .reverse();
}

/** Sorts `fittingReadings`, the earliest first, and starts a new segment at each restart. */
export function splitAtRestarts(fittingReadings: HistoryReading[]): HistoryReading[][] {
  const segments: HistoryReading[][] = [];
  for (const reading of sortReadings(fittingReadings)) {
    const segment = segments.at(-1);
    if (segment && reading.mark !== 'restart') segment.push(reading);
    else segments.push([reading]);
  }
  return segments;
}
