import { addMonths, getNextRecurrence, type CalendarDate } from '../common/calendarDate';
import type { OdometerReading } from '../odometer/odometer';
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

/** Returns the reminder after `completion`. A limit with no repeat is dropped; with no repeat at all, it is done. */
export function rollReminderForward(reminder: Reminder, completion: OdometerReading): Reminder {
  const { dueDate, recurrenceStartDate } = getNextDates(reminder, completion.date);
  const dueOdometer = reminder.repeatDistance === null ? null : completion.odometer + reminder.repeatDistance;
  if (dueDate === null && dueOdometer === null) return { ...reminder, isDone: true };

  return {
    ...reminder,
    kind: getReminderKind({ dueDate, dueOdometer }),
    dueDate,
    dueOdometer,
    recurrenceStartDate,
  };
}
