import { deleteReminderRow, findReminder, upsertReminder } from '../../db/maintenance/reminderRepository';
import { clearReplacedDuePoints } from '../../db/maintenance/serviceJobRepository';
import { findCompletingVisit } from '../../db/maintenance/serviceRecordRepository';
import { updateRow } from '../../db/rows';
import type { CalendarDate } from '../../domain/common/calendarDate';
import {
  applyReminderDetails,
  createReminder,
  hasSameSchedule,
  type ReminderDetails,
} from '../../domain/maintenance/reminder';
import { getToday, type Services } from '../services';
import { deleteServiceRecord, saveServiceRecord } from './serviceRecordService';

/** Adds all of the reminders or, on failure, none. */
export function addReminders(
  services: Services,
  vehicleId: string,
  reminders: ReminderDetails[],
): Promise<void> {
  return services.database.write(async (sql) => {
    for (const details of reminders) {
      await upsertReminder(
        sql,
        createReminder(services.generateId(), vehicleId, details, getToday(services)),
      );
    }
  });
}

/** A changed due point or repeat holds until the next job, whatever happens to the earlier jobs. */
export function editReminder(
  services: Services,
  reminderId: string,
  details: ReminderDetails,
): Promise<void> {
  return services.database.write(async (sql) => {
    const reminder = await findReminder(sql, reminderId);
    if (!reminder) throw new Error(`No reminder has id ${reminderId}`);
    if (!hasSameSchedule(reminder, details)) await clearReplacedDuePoints(sql, reminderId);
    await upsertReminder(sql, applyReminderDetails(reminder, details, getToday(services)));
  });
}

/** Makes a done reminder due again by removing the job that completed it. A record with no other job is deleted. */
export async function reopenReminder(services: Services, reminderId: string): Promise<void> {
  const { database } = services;
  const visit = await database.read((sql) => findCompletingVisit(sql, reminderId));
  if (!visit) return database.write((sql) => updateRow(sql, 'reminders', reminderId, { isDone: false }));
  const jobs = visit.jobs.filter((job) => job.reminderId !== reminderId);
  if (jobs.length === 0) await deleteServiceRecord(services, visit.id);
  else await saveServiceRecord(services, { ...visit, jobs });
}

/** Moves the next notification to `snoozeDate`, or with null back to its usual day. The due point does not change. */
export function snoozeReminder(
  { database }: Services,
  reminderId: string,
  snoozeDate: CalendarDate | null,
): Promise<void> {
  return database.write((sql) => updateRow(sql, 'reminders', reminderId, { snoozeDate }));
}

/** The reminder's jobs stay in the service history. */
export function deleteReminder({ database }: Services, reminderId: string): Promise<void> {
  return database.write((sql) => deleteReminderRow(sql, reminderId));
}
