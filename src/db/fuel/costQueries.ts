import type { DateRange } from '../../domain/common/calendarDate';
import { findDrivenDistance, findFuelCostPerDistance } from '../../domain/fuel/costPerDistance';
import { isFill } from '../../domain/fuel/fill';
import { createFuelReport, type FuelReport, type MissingFuelData } from '../../domain/fuel/fuelReport';
import { listPriceHistories, type PriceHistory } from '../../domain/fuel/unitPrice';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import { selectValue } from '../rows';
import { findAllTimeReport, listFills } from './fillQueries';
import { IS_FUEL_FILL, listFillsInRange, listWaypoints } from './waypointQueries';

/** In major units of the vehicle's currency. */
export interface FuelCosts {
  /** Of all fuels together. */
  costPerDistance: number | null;
  priceHistories: PriceHistory[];
}

interface FuelOverview {
  report: FuelReport | MissingFuelData;
  /** Whether the period has no report although the whole history has one. */
  hasAllTimeReport: boolean;
  costs: FuelCosts;
}

export async function getFuelOverview(
  sql: SqlReader,
  vehicle: Vehicle,
  range: DateRange,
): Promise<FuelOverview> {
  const fills = await listFills(sql, vehicle, range);
  const waypoints = await listWaypoints(sql, vehicle.id, range, fills);
  const report = createFuelReport(fills, range);
  return {
    report,
    hasAllTimeReport: typeof report === 'string' && (await findAllTimeReport(sql, vehicle, range)) !== null,
    costs: {
      costPerDistance: findFuelCostPerDistance(waypoints, vehicle.currency),
      priceHistories: listPriceHistories(waypoints.filter(isFill), vehicle.currency),
    },
  };
}

/** Sums the other categories and the additives after `startDate`, in hundredths of the vehicle's currency. */
async function sumOtherCosts(
  sql: SqlReader,
  vehicle: Vehicle,
  { startDate, endDate }: DateRange,
): Promise<number> {
  const selectSum = 'SELECT total(amountHundredths) FROM expenses WHERE vehicleId = ?1 AND currency = ?2';
  // The unary plus keeps the planner off the date indexes, so that it uses the covering index of the month totals.
  const sum = await selectValue<number>(
    sql,
    `SELECT (${selectSum} AND category != 'fuel' AND +date > ?3 AND +date <= ?4
               AND substr(date, 1, 7) BETWEEN substr(?3, 1, 7) AND substr(?4, 1, 7))
          + (${selectSum} AND category = 'fuel' AND date > ?3 AND date <= ?4 AND NOT (${IS_FUEL_FILL}))`,
    [vehicle.id, vehicle.currency, startDate, endDate],
  );
  return sum ?? 0;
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
  const fills = await listFillsInRange(sql, vehicle.id, range);
  const waypoints = await listWaypoints(sql, vehicle.id, range, fills);
  const driven = findDrivenDistance(waypoints);
  const fuelCost = waypoints.some(isFill) ? findFuelCostPerDistance(waypoints, vehicle.currency) : 0;
  if (!driven || fuelCost === null) return null;

  const cost = fuelCost + (await sumOtherCosts(sql, vehicle, driven)) / 100 / driven.distance;
  return cost > 0 ? cost : null;
}
