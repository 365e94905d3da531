import { addMonths, getNextRecurrence, type CalendarDate } from '../calendarDate';
import type { OdometerReading } from '../odometer';
import { getReminderKind, type Reminder } from './reminder';

function getNextDueDate(
  { dueDate, repeatMonths, repeatsFromDueDate }: Reminder,
  completionDate: CalendarDate,
): CalendarDate | null {
  if (repeatMonths === null) return null;
  if (!repeatsFromDueDate || dueDate === null) return addMonths(completionDate, repeatMonths);

  // A completion that is several intervals late skips the anniversaries that have passed.
  return getNextRecurrence(dueDate, repeatMonths, completionDate);
}

/** Returns the reminder after `completion`. A limit with no repeat is dropped; with no repeat at all, it is done. */
export function rollReminderForward(reminder: Reminder, completion: OdometerReading): Reminder {
  const dueDate = getNextDueDate(reminder, completion.date);
  const dueOdometer = reminder.repeatDistance === null ? null : completion.odometer + reminder.repeatDistance;
  if (dueDate === null && dueOdometer === null) return { ...reminder, isDone: true };

  return {
    ...reminder,
    kind: getReminderKind({ dueDate, dueOdometer }),
    dueDate,
    dueOdometer,
  };
}
