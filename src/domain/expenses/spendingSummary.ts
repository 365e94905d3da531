import {
  countMonthsBetween,
  getEarlierDate,
  listMonths,
  type CalendarDate,
  type CalendarMonth,
} from '../common/calendarDate';
import { sumCurrency, type CurrencyCode, type Money } from '../common/money';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from './expense';
import { getPeriodRange, type ReportPeriod } from './reportPeriod';

const MAX_MONTH_BUCKET_COUNT = 12;
const CHARTED_CATEGORY_COUNT = 3;

interface CategoryTotal extends Money {
  category: ExpenseCategory;
}

export interface MonthTotal extends CategoryTotal {
  month: CalendarMonth;
}

/** One color of the chart: a category, or the sum of the smaller categories. */
type SpendingGroup = ExpenseCategory | 'remainder';

interface SpendingBucket {
  /** `YYYY-MM`, or `YYYY` when the summary's `bucketSize` is `year`. */
  key: string;
  total: Money;
  /** In the order of the summary's `groups`, without the empty ones. */
  groupTotals: (Money & { group: SpendingGroup })[];
}

/** The spending of one period in one currency. */
export interface SpendingSummary {
  total: Money;
  /** The largest first. */
  categoryTotals: CategoryTotal[];
  /** The three largest categories, then the remainder. */
  groups: SpendingGroup[];
  bucketSize: 'month' | 'year';
  buckets: SpendingBucket[];
}

function sumCategories(totals: MonthTotal[], currency: CurrencyCode): CategoryTotal[] {
  return EXPENSE_CATEGORIES.map((category) => {
    const matchingTotals = totals.filter((total) => total.category === category);
    return { category, ...sumCurrency(matchingTotals, currency) };
  })
    .filter(({ amountHundredths }) => amountHundredths > 0)
    .sort((first, second) => second.amountHundredths - first.amountHundredths);
}

/** A remainder that consists of one category keeps that category's name. */
function listGroups(categoryTotals: CategoryTotal[]): SpendingGroup[] {
  const categories = categoryTotals.map(({ category }) => category);
  if (categories.length <= CHARTED_CATEGORY_COUNT + 1) return categories;
  return [...categories.slice(0, CHARTED_CATEGORY_COUNT), 'remainder'];
}

function sumGroups(
  totals: MonthTotal[],
  groups: SpendingGroup[],
  currency: CurrencyCode,
): SpendingBucket['groupTotals'] {
  return groups
    .map((group) => {
      const matchingTotals = totals.filter(({ category }) =>
        group === 'remainder' ? !groups.includes(category) : category === group,
      );
      return { group, ...sumCurrency(matchingTotals, currency) };
    })
    .filter(({ amountHundredths }) => amountHundredths > 0);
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

/** `monthTotals` are those of `period`, in any currency. */
export function summarizeSpending(
  monthTotals: MonthTotal[],
  currency: CurrencyCode,
  period: ReportPeriod,
  today: CalendarDate,
): SpendingSummary {
  const months = listPeriodMonths(period, monthTotals, today);
  const bucketSize = months.length > MAX_MONTH_BUCKET_COUNT ? 'year' : 'month';
  const bucketKeys = bucketSize === 'year' ? [...new Set(months.map((month) => month.slice(0, 4)))] : months;
  const categoryTotals = sumCategories(monthTotals, currency);
  const groups = listGroups(categoryTotals);

  return {
    total: sumCurrency(categoryTotals, currency),
    categoryTotals,
    groups,
    bucketSize,
    buckets: bucketKeys.map((key) => {
      const bucketTotals = monthTotals.filter(({ month }) => month.startsWith(key));
      return {
        key,
        total: sumCurrency(bucketTotals, currency),
        groupTotals: sumGroups(bucketTotals, groups, currency),
      };
    }),
  };
}

/** Divides `total` by the elapsed months of `period`, counted from the later of its start and `firstEntryDate`. */
export function getMonthlyAverage(
  total: Money,
  period: ReportPeriod,
  firstEntryDate: CalendarDate,
  today: CalendarDate,
): Money {
  const range = getPeriodRange(period, today);
  const startDate = firstEntryDate > range.startDate ? firstEntryDate : range.startDate;
  const monthCount = Math.max(1, countMonthsBetween(startDate, getEarlierDate(range.endDate, today)) + 1);
  return { amountHundredths: Math.round(total.amountHundredths / monthCount), currency: total.currency };
}

/** Returns the change in whole percent, or null when `previousTotals` has nothing in the currency of `total`. */
export function findPercentChange(total: Money, previousTotals: Money[]): number | null {
  const previousHundredths = sumCurrency(previousTotals, total.currency).amountHundredths;
  return previousHundredths > 0 ? Math.round((total.amountHundredths / previousHundredths - 1) * 100) : null;
}
