import { listMonths, toCalendarMonth, type CalendarDate, type CalendarMonth } from '../common/calendarDate';
import { sumCurrency, type CurrencyCode, type Money } from '../common/money';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from './expense';
import { getPeriodRange, type ReportPeriod } from './reportPeriod';

const MAX_MONTH_BUCKET_COUNT = 12;

interface CategoryTotal extends Money {
  category: ExpenseCategory;
}

export interface MonthTotal extends CategoryTotal {
  month: CalendarMonth;
}

interface SpendingBucket {
  /** `YYYY-MM`, or `YYYY` when the summary's `bucketSize` is `year`. */
  key: string;
  total: Money;
  categoryTotals: CategoryTotal[];
}

/** The spending of one period in one currency. */
export interface SpendingSummary {
  total: Money;
  /** Over the months from the first expense to today, within the period. */
  monthlyAverage: Money;
  /** The largest first. */
  categoryTotals: CategoryTotal[];
  bucketSize: 'month' | 'year';
  buckets: SpendingBucket[];
}

function sumCategories(totals: MonthTotal[], currency: CurrencyCode): CategoryTotal[] {
  return EXPENSE_CATEGORIES.map((category) => ({
    category,
    ...sumCurrency(
      totals.filter((total) => total.category === category),
      currency,
    ),
  })).filter(({ amountHundredths }) => amountHundredths > 0);
}

function listPeriodMonths(
  period: ReportPeriod,
  monthTotals: MonthTotal[],
  today: CalendarDate,
): CalendarMonth[] {
  if (period !== 'allTime') return listMonths(getPeriodRange(period, today));
  const dates = [today, ...monthTotals.map(({ month }) => `${month}-01`)].sort();
  return listMonths({ startDate: dates[0] ?? today, endDate: dates.at(-1) ?? today });
}

/** `monthTotals` are those of `period`, in chronological order and in any currency. */
export function summarizeSpending(
  monthTotals: MonthTotal[],
  currency: CurrencyCode,
  period: ReportPeriod,
  today: CalendarDate,
): SpendingSummary {
  const months = listPeriodMonths(period, monthTotals, today);
  const bucketSize = months.length > MAX_MONTH_BUCKET_COUNT ? 'year' : 'month';
  const bucketKeys = bucketSize === 'year' ? [...new Set(months.map((month) => month.slice(0, 4)))] : months;

  const total = sumCurrency(monthTotals, currency);
  const firstMonth = monthTotals[0]?.month ?? '';
  const trackedMonthCount = months.filter(
    (month) => month >= firstMonth && month <= toCalendarMonth(today),
  ).length;

  return {
    total,
    monthlyAverage: {
      amountHundredths: Math.round(total.amountHundredths / Math.max(1, trackedMonthCount)),
      currency,
    },
    categoryTotals: sumCategories(monthTotals, currency).sort(
      (first, second) => second.amountHundredths - first.amountHundredths,
    ),
    bucketSize,
    buckets: bucketKeys.map((key) => {
      const bucketTotals = monthTotals.filter(({ month }) => month.startsWith(key));
      return {
        key,
        total: sumCurrency(bucketTotals, currency),
        categoryTotals: sumCategories(bucketTotals, currency),
      };
    }),
  };
}
