import {
  addDays,
  addMonths,
  compareByDate,
  countDaysBetween,
  type CalendarDate,
} from '../common/calendarDate';
import { formatList } from '../common/text';
import type { DueStatus } from '../maintenance/dueStatus';
import { describeStatusOnDate } from './dueNotifications';
import type { NotificationContent } from './notificationContent';

const FIRST_DELAY_DAYS = 7;
const SECOND_DELAY_DAYS = 30;
// Follow-ups are scheduled ahead, because the app may not run again before they are due.
const SCHEDULED_FOLLOW_UP_COUNT = 12;
const MAX_DAYS_PER_MONTH = 31;
const MAX_NAMED_REMINDER_COUNT = 3;

/** By reminder id, the date of the first reading past the reminder's due odometer. */
export type PassingDates = Map<string, CalendarDate | null>;

/** Returns the next follow-up dates from `today` on: 7 and 30 days after `startDate`, then monthly. */
function listFollowUpDates(startDate: CalendarDate, today: CalendarDate): CalendarDate[] {
  const secondDate = addDays(startDate, SECOND_DELAY_DAYS);
  const dates = [addDays(startDate, FIRST_DELAY_DAYS)].filter((date) => date >= today);
  const minElapsedMonthCount = Math.max(
    0,
    Math.floor(countDaysBetween(secondDate, today) / MAX_DAYS_PER_MONTH),
  );
  for (let monthCount = minElapsedMonthCount; dates.length < SCHEDULED_FOLLOW_UP_COUNT; monthCount += 1) {
    const date = addMonths(secondDate, monthCount);
    if (date >= today) dates.push(date);
  }
  return dates;
}

/** Returns the earliest date on which one of the reminder's limits is, or is expected to be, reached. */
function findLimitDate(
  { reminder, estimatedDate }: DueStatus,
  passingDates: PassingDates,
): CalendarDate | undefined {
  const dates = [reminder.dueDate, estimatedDate, passingDates.get(reminder.id) ?? null];
  return dates.filter((date) => date !== null).sort()[0];
}

function formatTitles(statuses: DueStatus[]): string {
  const titles = statuses.slice(0, MAX_NAMED_REMINDER_COUNT).map(({ reminder }) => reminder.title);
  const omittedCount = statuses.length - titles.length;
  return omittedCount > 0 ? formatList([...titles, `${omittedCount} more`]) : titles.join(', ');
}

/**
 * Returns one series of notifications for the open reminders of one vehicle, counted from the earliest limit. Each names
 * the reminders that are overdue, and not snoozed, on its day.
 */
export function listFollowUps(
  statuses: DueStatus[],
  passingDates: PassingDates,
  today: CalendarDate,
): NotificationContent[] {
  const limits = statuses
    .flatMap((status) => {
      const date = findLimitDate(status, passingDates);
      return date ? { status, date } : [];
    })
    .sort(compareByDate);
  if (!limits[0]) return [];

  return listFollowUpDates(limits[0].date, today).flatMap((date) => {
    const overdueStatuses = limits
      .filter((limit) => limit.date < date)
      .map(({ status }) => status)
      .filter(({ reminder: { snoozeDate } }) => snoozeDate === null || snoozeDate < date);
    const [earliest] = overdueStatuses;
    if (!earliest) return [];
    const text =
      overdueStatuses.length === 1
        ? { title: earliest.reminder.title, body: describeStatusOnDate(earliest, date) }
        : {
            title: `${overdueStatuses.length} reminders need attention`,
            body: `${formatTitles(overdueStatuses)}.`,
          };
    return { kind: 'followUp', reminderId: earliest.reminder.id, date, ...text };
  });
}
