import { deleteReminderRow, findReminder, upsertReminder } from '../../db/maintenance/reminderRepository';
import { clearReplacedDuePoints } from '../../db/maintenance/serviceJobRepository';
import { updateRow } from '../../db/rows';
import {
  applyReminderDetails,
  createReminder,
  hasSameSchedule,
  type ReminderDetails,
} from '../../domain/maintenance/reminder';
import { getToday, type Services } from '../services';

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

/** Makes a done reminder due again. */
export function reopenReminder({ database }: Services, reminderId: string): Promise<void> {
  return database.write(async (sql) => {
    await clearReplacedDuePoints(sql, reminderId);
    await updateRow(sql, 'reminders', reminderId, { isDone: false });
  });
}

/** The reminder's jobs stay in the service history. */
export function deleteReminder({ database }: Services, reminderId: string): Promise<void> {
  return database.write((sql) => deleteReminderRow(sql, reminderId));
}
