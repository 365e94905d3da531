import { z } from 'zod';
import type { CalendarDate } from '../common/calendarDate';
import { allowBlank, createDistanceSchema, createNameSchema, noteSchema } from '../common/fieldSchemas';
import type { Formatter } from '../common/formatter';
import { DOCUMENT_TYPES, type DocumentType } from '../documents/document';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../expenses/expense';
import type { ReminderDetails, ReminderKind } from './reminder';

const MAX_REPEAT_MONTHS = 240;
const REPEAT_MONTHS_MESSAGE = `Enter a whole number of months, from 1 to ${MAX_REPEAT_MONTHS}.`;

export interface ReminderFields {
  title: string;
  kind: ReminderKind;
  dueDate: CalendarDate | null;
  dueOdometer: string;
  repeatMonths: string;
  repeatDistance: string;
  repeatsFromDueDate: boolean;
  expenseCategory: ExpenseCategory;
  /** Has no control; a renewal preset sets it. */
  documentType: DocumentType | null;
  notes: string;
}

const COMMON_FIELDS = {
  title: createNameSchema('Enter a title.'),
  repeatsFromDueDate: z.boolean(),
  expenseCategory: z.enum(EXPENSE_CATEGORIES),
  documentType: z.enum(DOCUMENT_TYPES).nullable(),
  notes: noteSchema,
};

const DATE_FIELDS = {
  dueDate: z.string().nullable().pipe(z.iso.date('Choose a due date.')),
  repeatMonths: allowBlank(
    z
      .string()
      .normalize('NFKC')
      .transform(Number)
      .pipe(
        z
          .int(REPEAT_MONTHS_MESSAGE)
          .min(1, REPEAT_MONTHS_MESSAGE)
          .max(MAX_REPEAT_MONTHS, REPEAT_MONTHS_MESSAGE),
      ),
  ),
};

const DISTANCE_FIELDS = {
  dueOdometer: createDistanceSchema('Enter the due odometer.'),
  repeatDistance: allowBlank(
    createDistanceSchema('Enter a distance.').refine((distance) => distance > 0, 'Enter a distance above 0.'),
  ),
};

export const REPEAT_FIELDS = {
  repeatMonths: DATE_FIELDS.repeatMonths,
  repeatDistance: DISTANCE_FIELDS.repeatDistance,
};

// The form keeps the values of hidden fields, so that switching the type back restores them.
const HIDDEN_DATE_FIELDS = {
  dueDate: z
    .string()
    .nullable()
    .transform(() => null),
  repeatMonths: z.string().transform(() => null),
};
const HIDDEN_DISTANCE_FIELDS = {
  dueOdometer: z.string().transform(() => null),
  repeatDistance: z.string().transform(() => null),
};

/** Returns whether `reminder` repeats by distance, but gets a due odometer only from its next job with a reading. */
export function hasPendingDistanceRepeat(reminder: ReminderDetails | undefined): boolean {
  return reminder?.kind === 'date' && reminder.repeatDistance !== null;
}

/** `storedReminder` is the reminder that the form edits. */
export function createReminderSchema(
  storedReminder?: ReminderDetails,
): z.ZodType<ReminderDetails, ReminderFields> {
  const { repeatDistance } = hasPendingDistanceRepeat(storedReminder)
    ? DISTANCE_FIELDS
    : HIDDEN_DISTANCE_FIELDS;
  return z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('date'),
      ...COMMON_FIELDS,
      ...DATE_FIELDS,
      ...HIDDEN_DISTANCE_FIELDS,
      repeatDistance,
    }),
    z.object({ kind: z.literal('odometer'), ...COMMON_FIELDS, ...HIDDEN_DATE_FIELDS, ...DISTANCE_FIELDS }),
    z.object({ kind: z.literal('both'), ...COMMON_FIELDS, ...DATE_FIELDS, ...DISTANCE_FIELDS }),
  ]);
}

export function toReminderFields(
  reminder: Partial<ReminderDetails>,
  { formatNumberInput }: Formatter,
): ReminderFields {
  return {
    title: reminder.title ?? '',
    kind: reminder.kind ?? 'date',
    dueDate: reminder.dueDate ?? null,
    dueOdometer: formatNumberInput(reminder.dueOdometer),
    repeatMonths: formatNumberInput(reminder.repeatMonths),
    repeatDistance: formatNumberInput(reminder.repeatDistance),
    repeatsFromDueDate: reminder.repeatsFromDueDate ?? false,
    expenseCategory: reminder.expenseCategory ?? 'service',
    documentType: reminder.documentType ?? null,
    notes: reminder.notes ?? '',
  };
}
