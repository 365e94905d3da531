import { z } from 'zod';
import type { CalendarDate } from '../common/calendarDate';
import { createAmountSchema, createDependentSchema, noteSchema } from '../common/fieldSchemas';
import type { Region } from '../common/region';
import {
  getNextDate,
  INTERVAL_MONTHS,
  RECURRING_CATEGORIES,
  REPEAT_INTERVALS,
  type RecurringExpense,
  type RepeatInterval,
  type Schedule,
} from './recurringExpense';

interface ScheduleFields {
  interval: RepeatInterval;
  nextDate: CalendarDate;
  endDate: CalendarDate | null;
}

export type RecurringExpenseFields = ScheduleFields &
  Pick<RecurringExpense, 'category' | 'currency'> &
  Record<'amount' | 'note', string>;

export type RecurringExpenseChanges = Omit<RecurringExpense, 'id' | 'vehicleId' | 'lastOccurrenceDate'>;

/** A changed interval or next date restarts the schedule from `nextDate`. Otherwise it keeps its day of the month. */
export function getScheduleChanges(
  schedule: Schedule,
  { interval, nextDate, endDate }: ScheduleFields,
): Omit<Schedule, 'lastOccurrenceDate'> {
  const intervalMonths = INTERVAL_MONTHS[interval];
  const isUnchanged = intervalMonths === schedule.intervalMonths && nextDate === getNextDate(schedule);
  return { startDate: isUnchanged ? schedule.startDate : nextDate, intervalMonths, endDate };
}

export function createRecurringExpenseSchema(
  region: Region,
  storedSchedule: Schedule,
): z.ZodType<RecurringExpenseChanges, RecurringExpenseFields> {
  return createDependentSchema((fields: RecurringExpenseFields) =>
    z
      .object({
        category: z.enum(RECURRING_CATEGORIES),
        amount: createAmountSchema(region, fields.currency),
        currency: z.string(),
        note: noteSchema,
        interval: z.enum(REPEAT_INTERVALS),
        nextDate: z.iso
          .date()
          .refine(
            (date) => date > storedSchedule.lastOccurrenceDate,
            'Choose a date after the last payment.',
          ),
        endDate: z.iso.date().nullable(),
      })
      .transform(({ category, amount, currency, note, ...scheduleFields }) => ({
        category,
        amountHundredths: amount,
        currency,
        note,
        ...getScheduleChanges(storedSchedule, scheduleFields),
      })),
  );
}
