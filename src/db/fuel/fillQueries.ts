import type { DateRange } from '../../domain/common/calendarDate';
import {
  createFuelReport,
  type FuelReport,
  type MissingFuelData,
  type PaidFill,
} from '../../domain/fuel/fuelReport';
import { getQuantityField } from '../../domain/fuel/fuelUnit';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import type { StoredRow } from '../rows';

/** Returns the fills of the vehicle's main fuel in `range`, preceded by those since the last full tank before it. */
export async function listFills(sql: SqlReader, vehicle: Vehicle, range: DateRange): Promise<PaidFill[]> {
  const quantityColumn = getQuantityField(vehicle);
  const isMainFuel = `vehicleId = ?1 AND category = 'fuel' AND NOT isSecondaryFuel
    AND ${quantityColumn} IS coalesce(liters, kilowattHours, kilograms)`;
  const rows = await sql.selectRows<StoredRow<PaidFill>>(
    `SELECT id, date, odometer, isFullTank, hasMissedFill, amountHundredths, currency, ${quantityColumn} AS quantity
     FROM expenses
     WHERE ${isMainFuel} AND date <= ?3 AND date >= coalesce(
       (SELECT max(date) FROM expenses WHERE ${isMainFuel} AND date < ?2 AND isFullTank AND odometer IS NOT NULL), ?2)
     ORDER BY date, rowid`,
    [vehicle.id, range.startDate, range.endDate],
  );
  const missedFillRows = await sql.selectRows<StoredRow<PaidFill>>(
    `SELECT id, date, odometer, 0 AS isFullTank, 1 AS hasMissedFill, 0 AS amountHundredths, ?2 AS currency,
       NULL AS quantity
     FROM odometerReadings WHERE vehicleId = ?1 AND isMissedFill AND date BETWEEN ?3 AND ?4`,
    [vehicle.id, vehicle.currency, rows[0]?.date ?? null, range.endDate],
  );
  return [...rows, ...missedFillRows].map((row) => ({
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
