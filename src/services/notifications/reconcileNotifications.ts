import { listDueStatusesByVehicle } from '../../db/maintenance/reminderRepository';
import { getSettings } from '../../db/settings/settingsRepository';
import { toCalendarDate } from '../../domain/common/calendarDate';
import { planNotifications, type ReminderNotification } from '../../domain/notifications/notificationPlan';
import type { Services } from '../services';

function getContentKey({ id, triggerTime, title, body }: ReminderNotification): string {
  return JSON.stringify([id, triggerTime, title, body]);
}

function subtractNotifications(
  notifications: ReminderNotification[],
  excluded: ReminderNotification[],
): ReminderNotification[] {
  const excludedKeys = new Set(excluded.map(getContentKey));
  return notifications.filter((notification) => !excludedKeys.has(getContentKey(notification)));
}

async function listExpectedNotifications({
  clock,
  database,
  notificationScheduler,
}: Services): Promise<ReminderNotification[]> {
  const { areNotificationsEnabled } = await database.read(getSettings);
  if (!areNotificationsEnabled || (await notificationScheduler.getPermission()) !== 'granted') return [];
  const now = clock.getNow();
  return planNotifications(
    await database.read((sql) => listDueStatusesByVehicle(sql, toCalendarDate(now))),
    now,
  );
}

/** Makes the scheduled notifications match the reminders. It is idempotent; calls must not overlap. */
export async function reconcileNotifications(services: Services): Promise<void> {
  const { notificationScheduler } = services;
  const expected = await listExpectedNotifications(services);
  const scheduled = await notificationScheduler.listScheduledNotifications();

  for (const { id } of subtractNotifications(scheduled, expected)) {
    await notificationScheduler.cancelNotification(id);
  }
  for (const notification of subtractNotifications(expected, scheduled)) {
    await notificationScheduler.scheduleNotification(notification);
  }
}
