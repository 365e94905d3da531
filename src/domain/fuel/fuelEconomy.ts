import { compareByDate, type CalendarDate } from '../common/calendarDate';
import { convertDistance, convertVolume, ECONOMY_UNIT_LABELS, type EconomyUnit } from '../common/units';
import type { Expense } from '../expenses/expense';
import type { OdometerMark } from '../odometer/odometer';
import type { Vehicle } from '../vehicles/vehicle';
import type { StoredUnit } from './energyType';
import { getStoredUnit } from './fuelUnit';

export interface Fill extends Pick<Expense, 'id' | 'date' | 'odometer' | 'isFullTank' | 'hasMissedFill'> {
  /** In liters, kWh or kg, by the fill's energy type. */
  quantity: number | null;
  mark: OdometerMark | null;
}

/** A distance in the vehicle's unit, and the liters, kWh or kg used for it. */
export interface Consumption {
  distance: number;
  quantity: number;
}

/** The consumption between two full tanks, identified by the second one. */
export interface TankInterval extends Consumption {
  fillId: string;
  date: CalendarDate;
}

export interface Economy {
  value: number;
  unitLabel: string;
}

const UNIT_LABELS: Record<StoredUnit, Record<EconomyUnit, string>> = {
  liters: ECONOMY_UNIT_LABELS,
  kilowattHours: { litersPer100Km: 'kWh/100 km', kmPerLiter: 'km/kWh', usMpg: 'mi/kWh', ukMpg: 'mi/kWh' },
  kilograms: { litersPer100Km: 'kg/100 km', kmPerLiter: 'km/kg', usMpg: 'mi/kg', ukMpg: 'mi/kg' },
};

// Beyond even a plug-in hybrid (0.4 L/100 km): the first or the last odometer of the series was mistyped.
const MAX_DISTANCE_PER_QUANTITY = 250;

/** Sorts by date, then by odometer. A fill with no odometer keeps its entry position within its day. */
export function sortFills(fills: Fill[]): Fill[] {
  const sortedFills = [...fills].sort(compareByDate);
  const odometerIndexes = sortedFills.flatMap(({ odometer }, index) => (odometer === null ? [] : index));
  const fillsWithOdometer = sortedFills
    .filter(({ odometer }) => odometer !== null)
    .sort(
      (first, second) => compareByDate(first, second) || Number(first.odometer) - Number(second.odometer),
    );
  for (const [rank, fill] of fillsWithOdometer.entries()) sortedFills[odometerIndexes[rank] ?? rank] = fill;
  return sortedFills;
}

/** `fills` are in entry order. An interval with a missed fill or an unknown quantity is omitted. */
export function listTankIntervals(fills: Fill[]): TankInterval[] {
  const intervals: TankInterval[] = [];
  // Null while the current interval cannot be measured.
  let startOdometer: number | null = null;
  let quantity = 0;

  const sortedFills = sortFills(
    fills.map((fill) => (fill.mark === 'mistyped' ? { ...fill, odometer: null } : fill)),
  );
  for (const [index, fill] of sortedFills.entries()) {
    if (fill.hasMissedFill || fill.quantity === null || fill.mark === 'restart') startOdometer = null;
    quantity += fill.quantity ?? 0;
    // Of consecutive full fills at one odometer, as when a pump stops at a payment limit, the last fills the tank.
    const nextFill = sortedFills[index + 1];
    const isToppedUp = nextFill?.isFullTank && nextFill.odometer === fill.odometer;
    if (!fill.isFullTank || fill.odometer === null || isToppedUp) continue;

    if (startOdometer !== null && fill.odometer > startOdometer) {
      intervals.push({ fillId: fill.id, date: fill.date, distance: fill.odometer - startOdometer, quantity });
    }
    startOdometer = fill.odometer;
    quantity = 0;
  }
  return intervals.filter((interval) => interval.distance / interval.quantity <= MAX_DISTANCE_PER_QUANTITY);
}

export function sumConsumption(consumptions: Consumption[]): Consumption {
  return {
    distance: consumptions.reduce((sum, { distance }) => sum + distance, 0),
    quantity: consumptions.reduce((sum, { quantity }) => sum + quantity, 0),
  };
}

export function calculateEconomy(
  { distance, quantity }: Consumption,
  vehicle: Pick<Vehicle, 'fuelType' | 'odometerUnit'>,
  economyUnit: EconomyUnit,
): Economy {
  const storedUnit = getStoredUnit(vehicle);
  const isVolume = storedUnit === 'liters';
  const kilometers = convertDistance(distance, vehicle.odometerUnit, 'km');
  const miles = convertDistance(distance, vehicle.odometerUnit, 'mi');
  const values: Record<EconomyUnit, number> = {
    litersPer100Km: (quantity / kilometers) * 100,
    kmPerLiter: kilometers / quantity,
    usMpg: miles / (isVolume ? convertVolume(quantity, 'liter', 'usGallon') : quantity),
    ukMpg: miles / (isVolume ? convertVolume(quantity, 'liter', 'ukGallon') : quantity),
  };
  return { value: values[economyUnit], unitLabel: UNIT_LABELS[storedUnit][economyUnit] };
}
