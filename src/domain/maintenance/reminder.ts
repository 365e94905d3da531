import type { CalendarDate } from '../common/calendarDate';

export type ReminderKind = 'date' | 'odometer' | 'both';

export interface Reminder {
  id: string;
  vehicleId: string;
  title: string;
  kind: ReminderKind;
  /** Null exactly when `kind` is `odometer`. */
  dueDate: CalendarDate | null;
  /** Null exactly when `kind` is `date`. */
  dueOdometer: number | null;
  repeatMonths: number | null;
  repeatDistance: number | null;
  /** Whether a repeat counts from the due date, as for a renewal, instead of the completion date. */
  repeatsFromDueDate: boolean;
  /** The due date that such repeats count from, so that a short month shifts no later one. Null before the first repeat. */
  recurrenceStartDate: CalendarDate | null;
  notes: string | null;
  isDone: boolean;
}

/** The properties that the owner enters. */
export type ReminderDetails = Omit<Reminder, 'id' | 'vehicleId' | 'recurrenceStartDate' | 'isDone'>;

export function getReminderKind({
  dueDate,
  dueOdometer,
}: Pick<Reminder, 'dueDate' | 'dueOdometer'>): ReminderKind {
  if (dueDate === null) return 'odometer';
  return dueOdometer === null ? 'date' : 'both';
}

export function createReminder(id: string, vehicleId: string, details: ReminderDetails): Reminder {
  return { ...details, id, vehicleId, recurrenceStartDate: null, isDone: false };
}

/** Applies `details`. A new due date or due odometer reopens a done reminder. */
export function editReminder(reminder: Reminder, details: ReminderDetails): Reminder {
  const hasSameLimits = details.dueDate === reminder.dueDate && details.dueOdometer === reminder.dueOdometer;
  const hasSameRecurrence =
    details.dueDate === reminder.dueDate && details.repeatMonths === reminder.repeatMonths;
  return {
    ...reminder,
    ...details,
    recurrenceStartDate: hasSameRecurrence ? reminder.recurrenceStartDate : null,
    isDone: reminder.isDone && hasSameLimits,
  };
}
