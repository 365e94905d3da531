import { getEarlierDate, getNextRecurrence, MAX_DATE, type CalendarDate } from '../common/calendarDate';
import { sumByCurrency, type CurrencyCode, type Money } from '../common/money';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../expenses/expense';

export const REPEAT_INTERVALS = ['monthly', 'quarterly', 'yearly'] as const;
export type RepeatInterval = (typeof REPEAT_INTERVALS)[number];

export const INTERVAL_MONTHS: Record<RepeatInterval, number> = { monthly: 1, quarterly: 3, yearly: 12 };

export const REPEAT_INTERVAL_LABELS: Record<RepeatInterval, string> = {
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
};

/** A generated fill would interrupt the economy, and a generated service record would claim work that nobody did. */
export const RECURRING_CATEGORIES: ExpenseCategory[] = EXPENSE_CATEGORIES.filter(
  (category) => category !== 'fuel' && category !== 'service',
);

export interface Schedule {
  /** Every occurrence is computed from this date, so a short month does not move the later ones. */
  startDate: CalendarDate;
  intervalMonths: number;
  /** The last date that can have an occurrence. */
  endDate: CalendarDate | null;
  /** Occurrences up to this date were added, and are not added again after their deletion. */
  lastOccurrenceDate: CalendarDate;
}

/** A series. Each of its occurrences is stored as an ordinary expense. */
export interface RecurringExpense extends Schedule, Money {
  id: string;
  vehicleId: string;
  category: ExpenseCategory;
  note: string | null;
}

export function getRepeatInterval({ intervalMonths }: Schedule): RepeatInterval {
  return REPEAT_INTERVALS.find((interval) => INTERVAL_MONTHS[interval] === intervalMonths) ?? 'monthly';
}

/** Returns the first occurrence after `afterDate`, regardless of `endDate`. */
export function getNextDate(schedule: Schedule, afterDate = schedule.lastOccurrenceDate): CalendarDate {
  const { startDate, intervalMonths } = schedule;
  return startDate > afterDate ? startDate : getNextRecurrence(startDate, intervalMonths, afterDate);
}

export function hasEnded(schedule: Schedule): boolean {
  return getNextDate(schedule) > (schedule.endDate ?? MAX_DATE);
}

/** Returns the occurrences up to `today` that were not added yet, the earliest first. */
export function listDueDates(schedule: Schedule, today: CalendarDate): CalendarDate[] {
  const lastDate = getEarlierDate(today, schedule.endDate ?? today);
  const dates: CalendarDate[] = [];
  for (let date = getNextDate(schedule); date <= lastDate; date = getNextDate(schedule, date))
    dates.push(date);
  return dates;
}

/** Returns what `recurringExpenses` cost in 12 months, with one total for each currency. */
export function sumYearlyCosts(
  recurringExpenses: RecurringExpense[],
  primaryCurrency: CurrencyCode,
): Money[] {
  const yearlyCosts = recurringExpenses.map(({ amountHundredths, currency, intervalMonths }) => ({
    amountHundredths: (amountHundredths * INTERVAL_MONTHS.yearly) / intervalMonths,
    currency,
  }));
  return sumByCurrency(yearlyCosts, primaryCurrency);
}
