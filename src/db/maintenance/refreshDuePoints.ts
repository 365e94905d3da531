import { isSameDuePoint, type DuePoint, type Reminder } from '../../domain/maintenance/reminder';
import {
  MAX_JOB_READING_OFFSET_DAYS,
  replayJobs,
  type ReminderJob,
} from '../../domain/maintenance/replayJobs';
import type { SqlReader, SqlWriter } from '../database';
import { findNearestOdometer } from '../odometer/readingQueries';
import { listReminders, upsertReminder } from './reminderRepository';
import { listReminderJobs, updateReplacedDuePoint } from './serviceJobRepository';

/** Returns, by reminder id, the due point that the owner entered for each reminder that follows a job. */
export async function listEnteredDuePoints(
  sql: SqlReader,
  vehicleId: string,
): Promise<Map<string, DuePoint>> {
  const duePoints = new Map<string, DuePoint>();
  for (const { reminderId, replacedDuePoint } of await listReminderJobs(sql, vehicleId)) {
    if (replacedDuePoint && !duePoints.has(reminderId)) duePoints.set(reminderId, replacedDuePoint);
  }
  return duePoints;
}

/** Gives a job without a reading the nearest one from the vehicle's history, if that is close enough in time. */
async function addNearestOdometer(sql: SqlReader, vehicleId: string, job: ReminderJob): Promise<ReminderJob> {
  if (job.odometer !== null || job.replacedDuePoint === null) return job;
  return {
    ...job,
    odometer: await findNearestOdometer(sql, vehicleId, job.date, MAX_JOB_READING_OFFSET_DAYS),
  };
}

/** Returns the jobs of `reminder` among `vehicleJobs`, with the readings that a distance repeat counts from. */
export async function prepareReplayJobs(
  sql: SqlReader,
  vehicleId: string,
  reminder: Reminder,
  vehicleJobs: ReminderJob[],
): Promise<ReminderJob[]> {
  const jobs = vehicleJobs.filter(({ reminderId }) => reminderId === reminder.id);
  if (reminder.repeatDistance === null) return jobs;
  return Promise.all(jobs.map((job) => addNearestOdometer(sql, vehicleId, job)));
}

async function refreshReminder(
  sql: SqlWriter,
  storedReminder: Reminder,
  enteredDuePoint: DuePoint,
  jobs: ReminderJob[],
): Promise<void> {
  const { reminder, replacedDuePoints } = replayJobs(storedReminder, enteredDuePoint, jobs);
  if (!isSameDuePoint(reminder, storedReminder) || reminder.isDone !== storedReminder.isDone) {
    await upsertReminder(sql, { ...reminder, snoozeDate: null });
  }
  for (const job of jobs) {
    const duePoint = replacedDuePoints.get(job.serviceRecordId);
    if (duePoint && !isSameDuePoint(duePoint, job.replacedDuePoint))
      await updateReplacedDuePoint(sql, job, duePoint);
  }
}

/** Recomputes the vehicle's due points from its jobs. `enteredDuePoints` are from before the jobs changed. */
export async function refreshDuePoints(
  sql: SqlWriter,
  vehicleId: string,
  enteredDuePoints: Map<string, DuePoint>,
): Promise<void> {
  const vehicleJobs = await listReminderJobs(sql, vehicleId);
  for (const reminder of await listReminders(sql, vehicleId)) {
    const jobs = await prepareReplayJobs(sql, vehicleId, reminder, vehicleJobs);
    const enteredDuePoint = enteredDuePoints.get(reminder.id);
    if (!enteredDuePoint && jobs.every(({ replacedDuePoint }) => replacedDuePoint === null)) continue;
    await refreshReminder(sql, reminder, enteredDuePoint ?? reminder, jobs);
  }
}
