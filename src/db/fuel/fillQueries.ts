import { MAX_DATE, MIN_DATE, type CalendarDate, type DateRange } from '../../domain/common/calendarDate';
import type { CurrencyCode } from '../../domain/common/money';
import type { Expense } from '../../domain/expenses/expense';
import type { EnergyType } from '../../domain/fuel/energyType';
import type { Fill } from '../../domain/fuel/fill';
import { listTankIntervals, type Consumption } from '../../domain/fuel/fuelEconomy';
import {
  createFuelReport,
  getRecentRange,
  type FuelReport,
  type MissingFuelData,
} from '../../domain/fuel/fuelReport';
import { getMainEnergyType, listVehicleFuels } from '../../domain/fuel/fuelType';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import { createPlaceholders, selectValue } from '../rows';
import { listFillsInRange } from './waypointQueries';

const FROM_FILLS = "FROM expenses WHERE vehicleId = ?1 AND category = 'fuel'";
const LATEST_ROW = 'ORDER BY date DESC, rowid DESC LIMIT 1';

/** Returns the date of the earliest full tank that starts an interval which ends in `range`. */
function findIntervalStartDate(
  sql: SqlReader,
  vehicleId: string,
  range: DateRange,
): Promise<CalendarDate | null> {
  return selectValue(
    sql,
    `SELECT min(coalesce((
       SELECT date ${FROM_FILLS} AND date < ?2 AND isFullTank AND energyType = fuel.energyType
         AND coalesce(odometer, tripDistance) IS NOT NULL
         AND NOT EXISTS (SELECT 1 FROM odometerMarks WHERE entryId = id AND mark = 'mistyped')
       ${LATEST_ROW}), ?4))
     FROM (SELECT DISTINCT energyType ${FROM_FILLS} AND date BETWEEN ?2 AND ?3 AND isFullTank) AS fuel`,
    [vehicleId, range.startDate, range.endDate, MIN_DATE],
  );
}

/** Returns the fills in `range`, preceded by those since the last full tank before it. */
export async function listFills(
  sql: SqlReader,
  vehicle: Pick<Vehicle, 'id'>,
  range: DateRange,
): Promise<Fill[]> {
  const startDate = range.startDate > MIN_DATE ? await findIntervalStartDate(sql, vehicle.id, range) : null;
  return listFillsInRange(sql, vehicle.id, startDate ? { ...range, startDate } : range);
}

export async function findFuelReport(
  sql: SqlReader,
  vehicle: Vehicle,
  range: DateRange,
): Promise<FuelReport | MissingFuelData> {
  return createFuelReport(await listFills(sql, vehicle, range), range);
}

/** Returns the report of the whole history, for use when `emptyRange` has none. */
export async function findAllTimeReport(
  sql: SqlReader,
  vehicle: Vehicle,
  emptyRange: DateRange,
): Promise<FuelReport | null> {
  const hasOtherFills = await selectValue(
    sql,
    `SELECT 1 ${FROM_FILLS} AND date NOT BETWEEN ?2 AND ?3 AND quantity IS NOT NULL LIMIT 1`,
    [vehicle.id, emptyRange.startDate, emptyRange.endDate],
  );
  if (!hasOtherFills) return null;
  const report = await findFuelReport(sql, vehicle, { startDate: MIN_DATE, endDate: MAX_DATE });
  return typeof report === 'object' ? report : null;
}

/** Returns the fuel that a new fill starts with: that of the vehicle's latest fill, but never an additive. */
export async function getLastEnergyType(sql: SqlReader, vehicle: Vehicle): Promise<EnergyType> {
  const fuels = listVehicleFuels(vehicle);
  const lastFuel = await selectValue<EnergyType>(
    sql,
    `SELECT energyType ${FROM_FILLS} AND energyType IN (${createPlaceholders(fuels.length)}) ${LATEST_ROW}`,
    [vehicle.id, ...fuels],
  );
  return lastFuel ?? getMainEnergyType(vehicle);
}

/** Returns the latest price of a liter, kWh or kg of `energyType`, in major units of `currency`. */
export function findLastUnitPrice(
  sql: SqlReader,
  vehicleId: string,
  energyType: EnergyType,
  currency: CurrencyCode,
): Promise<number | null> {
  return selectValue(
    sql,
    `SELECT amountHundredths / 100.0 / quantity ${FROM_FILLS}
       AND energyType = ?2 AND currency = ?3 AND amountHundredths > 0 AND quantity IS NOT NULL ${LATEST_ROW}`,
    [vehicleId, energyType, currency],
  );
}

/** Returns the figure of the tank that `expense` completes. For everyday charges and two fuels it is the recent average. */
export async function findFillEconomy(
  sql: SqlReader,
  vehicle: Vehicle,
  { id, date, quantity }: Expense,
): Promise<{ totals: Consumption[]; isAverage: boolean } | null> {
  if (quantity === null) return null;
  const range = getRecentRange(date);
  const fills = await listFills(sql, vehicle, range);
  if (!fills.some((fill) => fill.id === id)) return null;
  const interval = listTankIntervals(fills).find(({ fillId }) => fillId === id);
  if (interval) return { totals: [interval], isAverage: false };
  const report = createFuelReport(fills, range);
  return typeof report === 'object' && !report.bestInterval
    ? { totals: report.totals, isAverage: true }
    : null;
}
