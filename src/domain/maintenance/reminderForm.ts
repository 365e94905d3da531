import { z } from 'zod';
import type { CalendarDate } from '../common/calendarDate';
import { allowBlank, createDistanceSchema, createNameSchema, noteSchema } from '../common/fieldSchemas';
import type { Formatter } from '../common/formatter';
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
  notes: string;
}

const COMMON_FIELDS = {
  title: createNameSchema('Enter a title.'),
  repeatsFromDueDate: z.boolean(),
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

export const reminderSchema: z.ZodType<ReminderDetails, ReminderFields> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('date'), ...COMMON_FIELDS, ...DATE_FIELDS, ...HIDDEN_DISTANCE_FIELDS }),
  z.object({ kind: z.literal('odometer'), ...COMMON_FIELDS, ...HIDDEN_DATE_FIELDS, ...DISTANCE_FIELDS }),
  z.object({ kind: z.literal('both'), ...COMMON_FIELDS, ...DATE_FIELDS, ...DISTANCE_FIELDS }),
]);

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
    notes: reminder.notes ?? '',
  };
}
