import { z } from 'zod';
import type { Expense } from '../expenses/expense';
import {
  hasEnded,
  INTERVAL_MONTHS,
  RECURRING_CATEGORIES,
  REPEAT_INTERVALS,
  type Schedule,
} from './recurringExpense';

export const repeatSchema = z.object({
  interval: z.enum(['never', ...REPEAT_INTERVALS]),
  endDate: z.iso.date().nullable(),
});

/** The value of the expense form's `repeat` field. */
export type Repeat = z.infer<typeof repeatSchema>;

export const NO_REPEAT: Repeat = { interval: 'never', endDate: null };

type RepeatedExpense = Pick<Expense, 'category' | 'date'> & { repeat: Repeat };

/** Returns the schedule whose first occurrence is the given expense, or null when it does not repeat. */
export function findSchedule({ category, date, repeat }: RepeatedExpense): Schedule | null {
  if (repeat.interval === 'never' || !RECURRING_CATEGORIES.includes(category)) return null;
  return {
    startDate: date,
    intervalMonths: INTERVAL_MONTHS[repeat.interval],
    endDate: repeat.endDate,
    lastOccurrenceDate: date,
  };
}

/** A refinement for the expense form's schema. It rejects an `endDate` before the first repeat. */
export function checkRepeat(expense: RepeatedExpense, context: Pick<z.RefinementCtx, 'addIssue'>): void {
  const schedule = findSchedule(expense);
  if (!schedule || !hasEnded(schedule)) return;
  context.addIssue({
    code: 'custom',
    path: ['repeat', 'endDate'],
    message: 'This is before the first repeat. Choose a later date.',
  });
}
