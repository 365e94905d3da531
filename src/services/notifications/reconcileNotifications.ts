import { listDueStatusesByVehicle } from '../../db/maintenance/reminderRepository';
import { listPassingDates } from '../../db/notifications/passingDatesQuery';
import { getSettings } from '../../db/settings/settingsRepository';
import { toCalendarDate } from '../../domain/common/calendarDate';
import {
  planNotifications,
  type NotificationPlan,
  type ReminderNotification,
} from '../../domain/notifications/notificationPlan';
import type { Services } from '../services';

interface ReconcileOptions {
  /** Also schedules the listed notifications again. Android lists alarms lost to a force-stop or a restore. */
  shouldRescheduleAll?: boolean;
}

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
}: Services): Promise<NotificationPlan> {
  const { areNotificationsEnabled } = await database.read(getSettings);
  if (!areNotificationsEnabled || (await notificationScheduler.getPermission()) !== 'granted') {
    return { upcoming: [], elapsedToday: [] };
  }
  const now = clock.getNow();
  const today = toCalendarDate(now);
  const dueStatuses = await database.read((sql) => listDueStatusesByVehicle(sql, today));
  const passingDates = await database.read((sql) => listPassingDates(sql, dueStatuses));
  return planNotifications(dueStatuses, passingDates, now);
}

/** Makes the scheduled notifications match the reminders. It is idempotent; calls must not overlap. */
export async function reconcileNotifications(
  services: Services,
  { shouldRescheduleAll = false }: ReconcileOptions = {},
): Promise<void> {
  const { notificationScheduler } = services;
  const { upcoming, elapsedToday } = await listExpectedNotifications(services);
  const scheduled = await notificationScheduler.listScheduledNotifications();
  // Delivery removes a notification from `scheduled`, so the alarm of one still listed is late or lost.
  const undelivered = elapsedToday.filter(({ id }) =>
    scheduled.some((notification) => notification.id === id),
  );

  for (const { id } of subtractNotifications(scheduled, upcoming)) {
    await notificationScheduler.cancelNotification(id);
  }
  for (const notification of undelivered) {
    await notificationScheduler.deliverNotification(notification);
  }
  for (const notification of shouldRescheduleAll ? upcoming : subtractNotifications(upcoming, scheduled)) {
    await notificationScheduler.scheduleNotification(notification);
  }
}
