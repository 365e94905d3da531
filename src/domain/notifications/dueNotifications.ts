import { addDays, countDaysBetween, type CalendarDate } from '../common/calendarDate';
import type { DueStatus } from '../maintenance/dueStatus';
import type { Reminder } from '../maintenance/reminder';
import { describeDueDays, type NotificationContent } from './notificationContent';

const LEAD_DAYS = [7, 0];
const RENEWAL_LEAD_DAYS = [30, ...LEAD_DAYS];

const ESTIMATE_SOURCE = 'estimated from your recent driving';

function isRenewal({ repeatsFromDueDate, documentType, expenseCategory }: Reminder): boolean {
  return repeatsFromDueDate || documentType !== null || expenseCategory !== 'service';
}

/** Returns the text of a notification on `date`, assuming that nothing is logged until then. */
export function describeStatusOnDate(
  { reminder: { dueDate }, remainingDistance, estimatedDate }: DueStatus,
  date: CalendarDate,
): string {
  if (dueDate !== null && dueDate <= date) return describeDueDays(countDaysBetween(date, dueDate));
  if (remainingDistance !== null && remainingDistance < 0) return 'Overdue by the odometer.';
  if (estimatedDate !== null && estimatedDate < date)
    return `Probably overdue, ${ESTIMATE_SOURCE}. Check your odometer.`;
  return dueDate === null
    ? 'Check your odometer to see whether this is due.'
    : describeDueDays(countDaysBetween(date, dueDate));
}

function listDateNotifications({ reminder }: DueStatus): NotificationContent[] {
  const { id: reminderId, title, dueDate } = reminder;
  if (dueDate === null) return [];
  return (isRenewal(reminder) ? RENEWAL_LEAD_DAYS : LEAD_DAYS).map((leadDays) => ({
    kind: 'due',
    reminderId,
    date: addDays(dueDate, -leadDays),
    title,
    body: describeDueDays(leadDays),
  }));
}

function listEstimateNotifications({ reminder, estimatedDate }: DueStatus): NotificationContent[] {
  const { id: reminderId, title, dueDate } = reminder;
  if (estimatedDate === null || (dueDate !== null && dueDate <= estimatedDate)) return [];
  return LEAD_DAYS.map((leadDays) => ({
    kind: 'estimate',
    reminderId,
    date: addDays(estimatedDate, -leadDays),
    title,
    body:
      leadDays > 0
        ? `Due in about a week, ${ESTIMATE_SOURCE}.`
        : `Due about now, ${ESTIMATE_SOURCE}. Check your odometer.`,
  }));
}

/** Returns one open reminder's own notifications. One on its `snoozeDate` replaces all of them up to that day. */
export function listDueNotifications(status: DueStatus): NotificationContent[] {
  const { id: reminderId, title, snoozeDate } = status.reminder;
  const notifications = [...listDateNotifications(status), ...listEstimateNotifications(status)];
  if (snoozeDate === null) return notifications;
  return [
    { kind: 'snooze', reminderId, date: snoozeDate, title, body: describeStatusOnDate(status, snoozeDate) },
    ...notifications.filter(({ date }) => date > snoozeDate),
  ];
}
