import type { CalendarDate } from '../calendarDate';

export const REMINDER_KINDS = ['date', 'odometer', 'both'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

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
  /** The start of the current interval, from which progress is measured. */
  startDate: CalendarDate;
  startOdometer: number;
  notes: string | null;
  isDone: boolean;
}
