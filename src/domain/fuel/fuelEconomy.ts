import type { CalendarDate } from '../common/calendarDate';
import { convertDistance, convertVolume, ECONOMY_UNIT_LABELS, type EconomyUnit } from '../common/units';
import type { Vehicle } from '../vehicles/vehicle';
import { ENERGY_DEFINITIONS, type EnergyType, type StoredUnit } from './energyType';
import { listFuels, sortWaypoints, type Fill } from './fill';
import { findExactTotal, listSegmentFills, listSegments, splitSegments, type Segment } from './segments';

/** A distance in the vehicle's unit, and the liters, kWh or kg of `energyType` that were used for it. */
export interface Consumption {
  energyType: EnergyType;
  distance: number;
  quantity: number;
}

/** The consumption of a period that ends on `date`. */
export interface DatedConsumption extends Consumption {
  date: CalendarDate;
}

/** The consumption between two full tanks, identified by the second one. */
export interface TankInterval extends DatedConsumption {
  fillId: string;
}

/** The segments from one full tank to `endFill`, the next full tank of the same fuel. */
export interface TankSpan {
  endFill: Fill;
  segments: Segment[];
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

// Even a plug-in hybrid uses more than 0.4 L/100 km, so a higher ratio means a mistyped quantity.
const MAX_DISTANCE_PER_QUANTITY = 250;

export function listTankSpans(allSegments: Segment[]): TankSpan[] {
  return listFuels(listSegmentFills(allSegments)).flatMap((energyType) => {
    function findFullFill(segment?: Segment): Fill | undefined {
      return segment?.endFills.findLast((fill) => fill.isFullTank && fill.energyType === energyType);
    }

    // The first group ends with the first full tank, so its starting level is unknown.
    return splitSegments(allSegments, (segment) => findFullFill(segment) !== undefined)
      .slice(1)
      .flatMap((segments) => {
        const endFill = findFullFill(segments.at(-1));
        return endFill ? { endFill, segments } : [];
      });
  });
}

/** Returns null for a span with a missed fill, an unknown quantity, an odometer restart or a fill of another fuel. */
export function findTankInterval({ endFill, segments }: TankSpan): TankInterval | null {
  const { id: fillId, date, energyType } = endFill;
  if (listSegmentFills(segments).some((fill) => fill.energyType !== energyType)) return null;
  const total = findExactTotal(segments, energyType, ({ quantity }) => quantity);
  if (!total || total.distance / total.value > MAX_DISTANCE_PER_QUANTITY) return null;
  return { fillId, date, energyType, distance: total.distance, quantity: total.value };
}

/** Returns the intervals that have a figure of their own. `fills` are in entry order. */
export function listTankIntervals(fills: Fill[]): TankInterval[] {
  return listTankSpans(listSegments(sortWaypoints(fills))).flatMap((span) => findTankInterval(span) ?? []);
}

export function sumConsumption(consumptions: Consumption[]): Omit<Consumption, 'energyType'> {
  return {
    distance: consumptions.reduce((sum, { distance }) => sum + distance, 0),
    quantity: consumptions.reduce((sum, { quantity }) => sum + quantity, 0),
  };
}

export function calculateEconomy(
  { energyType, distance, quantity }: Consumption,
  vehicle: Pick<Vehicle, 'odometerUnit'>,
  economyUnit: EconomyUnit,
): Economy {
  const { storedUnit } = ENERGY_DEFINITIONS[energyType];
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
