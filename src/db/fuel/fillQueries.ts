import type { DateRange } from '../../domain/common/calendarDate';
import {
  createFuelReport,
  type FuelReport,
  type MissingFuelData,
  type PaidFill,
} from '../../domain/fuel/fuelReport';
import { getMainEnergyType } from '../../domain/fuel/fuelType';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import type { StoredRow } from '../rows';

/** Returns the fills of the vehicle's main fuel in `range`, preceded by those since the last full tank before it. */
export async function listFills(sql: SqlReader, vehicle: Vehicle, range: DateRange): Promise<PaidFill[]> {
  const isMainFuel = "vehicleId = ?1 AND category = 'fuel' AND energyType = ?4";
  const rows = await sql.selectRows<StoredRow<PaidFill>>(
    `SELECT id, date, odometer, isFullTank, hasMissedFill, amountHundredths, currency, quantity,
       (SELECT mark FROM odometerMarks WHERE entryId = id) AS mark
     FROM expenses
     WHERE ${isMainFuel} AND date <= ?3 AND date >= coalesce(
       (SELECT max(date) FROM expenses WHERE ${isMainFuel} AND date < ?2 AND isFullTank AND odometer IS NOT NULL), ?2)
     ORDER BY date, rowid`,
    [vehicle.id, range.startDate, range.endDate, getMainEnergyType(vehicle)],
  );
  return rows.map((row) => ({
    ...row,
    isFullTank: Boolean(row.isFullTank),
    hasMissedFill: Boolean(row.hasMissedFill),
  }));
}

export async function findFuelReport(
  sql: SqlReader,
  vehicle: Vehicle,
  range: DateRange,
): Promise<FuelReport | MissingFuelData> {
  return createFuelReport(await listFills(sql, vehicle, range), range, vehicle.currency);
}
