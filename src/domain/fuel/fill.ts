import { compareByDate } from '../common/calendarDate';
import type { Expense } from '../expenses/expense';
import { ENERGY_TYPES, type EnergyType } from './energyType';

/** A reading or a fill, as a point between which distances are measured. */
export interface Waypoint extends Pick<Expense, 'id' | 'date' | 'createdAt'> {
  /** Null also for a mistyped reading. */
  odometer: number | null;
  /** The number of odometer restarts up to this point. Only readings with the same count can be subtracted. */
  restartCount: number;
}

type FillField =
  'quantity' | 'tripDistance' | 'isFullTank' | 'hasMissedFill' | 'amountHundredths' | 'currency';

/** A purchase of fuel or a charge. Additives are not included. */
export interface Fill extends Waypoint, Pick<Expense, FillField> {
  energyType: EnergyType;
}

export function isFill(waypoint: Waypoint): waypoint is Fill {
  return 'energyType' in waypoint;
}

/** Returns the energy types that occur in `fills`, in the order of their table. */
export function listFuels(fills: Fill[]): EnergyType[] {
  const fuels = new Set(fills.map(({ energyType }) => energyType));
  return ENERGY_TYPES.filter((energyType) => fuels.has(energyType));
}

/** Sorts by date, then by odometer. A waypoint with no odometer keeps its index within its day. */
export function sortWaypoints<Point extends Waypoint>(waypoints: Point[]): Point[] {
  const sortedPoints = [...waypoints].sort(compareByDate);
  const pointsWithOdometer = sortedPoints
    .filter(({ odometer }) => odometer !== null)
    .sort(
      (first, second) =>
        compareByDate(first, second) ||
        first.restartCount - second.restartCount ||
        Number(first.odometer) - Number(second.odometer),
    )
    .values();
  return sortedPoints.map((point) =>
    point.odometer === null ? point : (pointsWithOdometer.next().value ?? point),
  );
}
