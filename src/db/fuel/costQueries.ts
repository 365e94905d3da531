import type { DateRange } from '../../domain/common/calendarDate';
import { findDrivenDistance, findFuelCostPerDistance } from '../../domain/fuel/costPerDistance';
import { isFill } from '../../domain/fuel/fill';
import { listPriceHistories, type PriceHistory } from '../../domain/fuel/unitPrice';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import { selectValue } from '../rows';
import { IS_FUEL_FILL, listWaypoints } from './waypointQueries';

/** In major units of the vehicle's currency. */
export interface FuelCosts {
  /** Of all fuels together. */
  costPerDistance: number | null;
  priceHistories: PriceHistory[];
}

export async function getFuelCosts(sql: SqlReader, vehicle: Vehicle, range: DateRange): Promise<FuelCosts> {
  const waypoints = await listWaypoints(sql, vehicle.id, range);
  return {
    costPerDistance: findFuelCostPerDistance(waypoints, vehicle.currency),
    priceHistories: listPriceHistories(waypoints.filter(isFill), vehicle.currency),
  };
}

/**
 * Returns what one kilometer or mile cost in `range`, in major units of the vehicle's currency: the fuel over the
 * distance whose fills are all known, plus the other costs over the whole distance. Returns null when the readings
 * span no distance, when nothing was spent, or when the cost of the fuel is unknown.
 */
export async function findCostPerDistance(
  sql: SqlReader,
  vehicle: Vehicle,
  range: DateRange,
): Promise<number | null> {
  const waypoints = await listWaypoints(sql, vehicle.id, range);
  const driven = findDrivenDistance(waypoints);
  const fuelCost = waypoints.some(isFill) ? findFuelCostPerDistance(waypoints, vehicle.currency) : 0;
  if (!driven || fuelCost === null) return null;

  const otherHundredths = await selectValue<number>(
    sql,
    `SELECT sum(amountHundredths) FROM expenses
     WHERE vehicleId = ? AND date > ? AND date <= ? AND currency = ? AND NOT (${IS_FUEL_FILL})`,
    [vehicle.id, driven.startDate, driven.endDate, vehicle.currency],
  );
  const cost = fuelCost + (otherHundredths ?? 0) / 100 / driven.distance;
  return cost > 0 ? cost : null;
}
