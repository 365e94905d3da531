import { createPlanOffer, type LoggedJob, type PlanOffer } from '../../domain/plan/planOffer';
import type { SqlReader } from '../database';
import { listReminders } from '../maintenance/reminderRepository';
import { getVehicle } from '../vehicles/vehicleRepository';

/** Returns the latest job of each title, the earliest first. A mistyped reading is returned as null. */
function listLatestJobs(sql: SqlReader, vehicleId: string): Promise<LoggedJob[]> {
  // With max(), SQLite takes the other columns from the row that has the maximum.
  return sql.selectRows(
    `SELECT title, max(record.date) AS date, iif(mark IS 'mistyped', NULL, odometer) AS odometer
     FROM serviceRecords AS record
       JOIN serviceJobs ON serviceRecordId = record.id
       LEFT JOIN odometerMarks ON entryId = record.id
     WHERE record.vehicleId = ? GROUP BY title ORDER BY max(record.date)`,
    [vehicleId],
  );
}

export async function getPlanOffer(sql: SqlReader, vehicleId: string): Promise<PlanOffer> {
  return createPlanOffer(
    await getVehicle(sql, vehicleId),
    await listReminders(sql, vehicleId),
    await listLatestJobs(sql, vehicleId),
  );
}
