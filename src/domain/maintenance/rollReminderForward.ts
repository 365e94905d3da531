import { addMonths, getNextRecurrence, type CalendarDate } from '../common/calendarDate';
import { getReminderKind, type Reminder } from './reminder';

function getNextDates(
  { dueDate, repeatMonths, repeatsFromDueDate, recurrenceStartDate }: Reminder,
  completionDate: CalendarDate,
): Pick<Reminder, 'dueDate' | 'recurrenceStartDate'> {
  if (repeatMonths === null) return { dueDate: null, recurrenceStartDate: null };
  if (!repeatsFromDueDate || dueDate === null)
    return { dueDate: addMonths(completionDate, repeatMonths), recurrenceStartDate: null };

  const startDate = recurrenceStartDate ?? dueDate;
  // A completion that is several intervals late skips the anniversaries that have passed.
  const afterDate = completionDate > dueDate ? completionDate : dueDate;
  return { dueDate: getNextRecurrence(startDate, repeatMonths, afterDate), recurrenceStartDate: startDate };
}

/** The date of a job, and its reading if one is known. */
export interface Completion {
  date: CalendarDate;
  odometer: number | null;
}

/**
 * Returns the reminder after `completion`. A limit with no repeat is dropped; with no repeat at all, it is done.
 * A reminder that repeats only by distance cannot move without `completion.odometer`.
 */
export function rollReminderForward(reminder: Reminder, completion: Completion): Reminder {
  const { repeatMonths, repeatDistance } = reminder;
  if (repeatMonths === null && repeatDistance === null) return { ...reminder, isDone: true };

  const { dueDate, recurrenceStartDate } = getNextDates(reminder, completion.date);
  const dueOdometer =
    repeatDistance === null || completion.odometer === null ? null : completion.odometer + repeatDistance;
  if (dueDate === null && dueOdometer === null) return reminder;

  return {
    ...reminder,
    kind: getReminderKind({ dueDate, dueOdometer }),
    dueDate,
    dueOdometer,
    recurrenceStartDate,
  };
}
