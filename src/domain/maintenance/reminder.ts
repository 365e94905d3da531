import type { CalendarDate } from '../common/calendarDate';
import type { DocumentType } from '../documents/document';
import type { ExpenseCategory } from '../expenses/expense';

export type ReminderKind = 'date' | 'odometer' | 'both';

export interface Reminder {
  id: string;
  /** Null for the reminder of a document that belongs to all vehicles. */
  vehicleId: string | null;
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
  /** The category that the cost of completing this reminder counts under. */
  expenseCategory: ExpenseCategory;
  /** For a renewal, the type of the document that it renews. */
  documentType: DocumentType | null;
  /** The day on which the owner last entered the due point. Null when the reminder was created from a job. */
  dueEntryDate: CalendarDate | null;
  /** The day to which "Remind me later" moved the next notification. */
  snoozeDate: CalendarDate | null;
}

export type DuePoint = Pick<Reminder, 'dueDate' | 'dueOdometer'>;

const SCHEDULE_PROPERTIES = [
  'dueDate',
  'dueOdometer',
  'repeatMonths',
  'repeatDistance',
  'repeatsFromDueDate',
] as const;

/** The properties that the owner enters. */
export type ReminderDetails = Pick<
  Reminder,
  'title' | 'kind' | 'notes' | (typeof SCHEDULE_PROPERTIES)[number]
> &
  Partial<Pick<Reminder, 'expenseCategory' | 'documentType'>>;

export function isSameDuePoint(first: DuePoint, second: DuePoint | null): boolean {
  return first.dueDate === second?.dueDate && first.dueOdometer === second.dueOdometer;
}

export function findPendingSnoozeDate({ snoozeDate }: Reminder, today: CalendarDate): CalendarDate | null {
  return snoozeDate !== null && snoozeDate > today ? snoozeDate : null;
}

export function getReminderKind({ dueDate, dueOdometer }: DuePoint): ReminderKind {
  if (dueDate === null) return 'odometer';
  return dueOdometer === null ? 'date' : 'both';
}

export function createReminder(
  id: string,
  vehicleId: string | null,
  details: ReminderDetails,
  dueEntryDate: CalendarDate | null,
): Reminder {
  return {
    expenseCategory: 'service',
    documentType: null,
    ...details,
    id,
    vehicleId,
    recurrenceStartDate: null,
    isDone: false,
    dueEntryDate,
    snoozeDate: null,
  };
}

/** A form shows distances with one decimal, so a converted distance that it saves unedited counts as the same. */
function roundAsDisplayed<Value>(value: Value): Value | string {
  return typeof value === 'number' ? value.toFixed(1) : value;
}

/** Returns whether `details` change neither the due point nor the repeat of `reminder`. */
export function hasSameSchedule(reminder: Reminder, details: ReminderDetails): boolean {
  return SCHEDULE_PROPERTIES.every(
    (name) => roundAsDisplayed(reminder[name]) === roundAsDisplayed(details[name]),
  );
}

/** Applies `details`. A changed schedule counts as entered `today`, and reopens a done reminder. */
export function applyReminderDetails(
  reminder: Reminder,
  details: ReminderDetails,
  today: CalendarDate,
): Reminder {
  if (hasSameSchedule(reminder, details)) return { ...reminder, ...details };
  const hasSameRecurrence =
    details.dueDate === reminder.dueDate && details.repeatMonths === reminder.repeatMonths;
  return {
    ...reminder,
    ...details,
    recurrenceStartDate: hasSameRecurrence ? reminder.recurrenceStartDate : null,
    isDone: false,
    dueEntryDate: today,
    snoozeDate: null,
  };
}
