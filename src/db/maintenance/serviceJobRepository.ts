import type { CalendarDate } from '../../domain/common/calendarDate';
import type { DuePoint } from '../../domain/maintenance/reminder';
import type { ReminderJob } from '../../domain/maintenance/replayJobs';
import type { ServiceJob, ServiceVisit } from '../../domain/maintenance/serviceRecord';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows, selectRow } from '../rows';

interface JobRow extends ServiceJob {
  serviceRecordId: string;
  position: number;
  replacedDueDate: CalendarDate | null;
  replacedDueOdometer: number | null;
}

/** An SQL expression for the joined job titles of the service record that is aliased `record`. */
export const JOB_TITLES =
  "(SELECT group_concat(title, ', ' ORDER BY position) FROM serviceJobs WHERE serviceRecordId = record.id)";

/** Returns the vehicle's jobs that complete a reminder, the earliest first. A mistyped reading is returned as null. */
export async function listReminderJobs(sql: SqlReader, vehicleId: string): Promise<ReminderJob[]> {
  const rows = await sql.selectRows<Omit<ReminderJob, 'replacedDuePoint'> & DuePoint>(
    `SELECT serviceRecordId, reminderId, record.date, iif(mark IS 'mistyped', NULL, odometer) AS odometer,
       replacedDueDate AS dueDate, replacedDueOdometer AS dueOdometer
     FROM reminders JOIN serviceJobs ON reminderId = reminders.id
       JOIN serviceRecords AS record ON record.id = serviceRecordId LEFT JOIN odometerMarks ON entryId = record.id
     WHERE reminders.vehicleId = ? ORDER BY record.date, record.odometer, record.createdAt`,
    [vehicleId],
  );
  return rows.map(({ dueDate, dueOdometer, ...job }) => ({
    ...job,
    replacedDuePoint: dueDate === null && dueOdometer === null ? null : { dueDate, dueOdometer },
  }));
}

/** Returns the due point that a job of the record replaces, or null when the reminder is not to follow the job. */
async function findReplacedDuePoint(
  sql: SqlReader,
  serviceRecordId: string,
  reminderId: string,
): Promise<DuePoint | null> {
  const storedDuePoint = await selectRow<DuePoint>(
    sql,
    `SELECT replacedDueDate AS dueDate, replacedDueOdometer AS dueOdometer FROM serviceJobs
     WHERE serviceRecordId = ? AND reminderId = ?`,
    [serviceRecordId, reminderId],
  );
  if (storedDuePoint) return storedDuePoint;
  // A document's reminder follows the document's expiry date, never a job.
  return selectRow(
    sql,
    `SELECT dueDate, dueOdometer FROM reminders
     WHERE id = ?1 AND NOT EXISTS (SELECT 1 FROM documents WHERE reminderId = ?1)`,
    [reminderId],
  );
}

/** Replaces the jobs of each of `visits`. It must run inside `changeVehicleHistory`, which moves the reminders. */
export async function replaceJobs(
  sql: SqlWriter,
  visits: Pick<ServiceVisit, 'id' | 'jobs'>[],
): Promise<void> {
  const rows: JobRow[] = [];
  for (const { id: serviceRecordId, jobs } of visits) {
    for (const [position, { title, reminderId }] of jobs.entries()) {
      const duePoint =
        reminderId === null ? null : await findReplacedDuePoint(sql, serviceRecordId, reminderId);
      rows.push({
        serviceRecordId,
        position,
        title,
        reminderId,
        replacedDueDate: duePoint?.dueDate ?? null,
        replacedDueOdometer: duePoint?.dueOdometer ?? null,
      });
    }
  }
  await sql.runStatement(
    'DELETE FROM serviceJobs WHERE serviceRecordId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(visits.map(({ id }) => id))],
  );
  await insertRows(sql, 'serviceJobs', rows);
}

export function updateReplacedDuePoint(
  sql: SqlWriter,
  job: ReminderJob,
  { dueDate, dueOdometer }: DuePoint,
): Promise<void> {
  return sql.runStatement(
    'UPDATE serviceJobs SET replacedDueDate = ?, replacedDueOdometer = ? WHERE reminderId = ? AND serviceRecordId = ?',
    [dueDate, dueOdometer, job.reminderId, job.serviceRecordId],
  );
}

/** Makes the reminder's stored due point independent of its existing jobs, which stay in its history. */
export function clearReplacedDuePoints(sql: SqlWriter, reminderId: string): Promise<void> {
  return sql.runStatement(
    'UPDATE serviceJobs SET replacedDueDate = NULL, replacedDueOdometer = NULL WHERE reminderId = ?',
    [reminderId],
  );
}
