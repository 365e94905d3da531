import type { HistoryEntry, VehicleHistory } from '../../domain/history/historyEntry';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import { JOB_TITLES } from '../maintenance/serviceJobRepository';
import type { StoredRow } from '../rows';
import { listVehicles } from '../vehicles/vehicleRepository';

/** Returns all expenses, service records and odometer readings of the vehicle, oldest first. */
export async function listHistoryEntries(sql: SqlReader, vehicle: Vehicle): Promise<HistoryEntry[]> {
  const rows = await sql.selectRows<StoredRow<HistoryEntry>>(
    `SELECT date, category, title, amountHundredths, coalesce(currency, ?2) AS currency, odometer,
       energyType, quantity, isFullTank, hasMissedFill, note
     FROM (
       SELECT rowid AS position, date, category, NULL AS title, amountHundredths, currency, odometer,
         energyType, quantity, isFullTank, hasMissedFill, note
       FROM expenses WHERE vehicleId = ?1 AND serviceRecordId IS NULL
       UNION ALL
       SELECT record.rowid, record.date, record.category, ${JOB_TITLES}, amountHundredths, currency, record.odometer,
         NULL, NULL, 0, 0, notes
       FROM serviceRecords AS record LEFT JOIN expenses ON serviceRecordId = record.id
       WHERE record.vehicleId = ?1
       UNION ALL
       SELECT rowid, date, 'reading', NULL, NULL, NULL, odometer,
         NULL, NULL, 0, 0, NULL
       FROM odometerReadings WHERE vehicleId = ?1
     )
     ORDER BY date, position`,
    [vehicle.id, vehicle.currency],
  );
  return rows.map((row) => ({
    ...row,
    isFullTank: Boolean(row.isFullTank),
    hasMissedFill: Boolean(row.hasMissedFill),
  }));
}

export async function listVehicleHistories(sql: SqlReader): Promise<VehicleHistory[]> {
  const histories: VehicleHistory[] = [];
  for (const vehicle of await listVehicles(sql))
    histories.push({ vehicle, entries: await listHistoryEntries(sql, vehicle) });
  return histories;
}
