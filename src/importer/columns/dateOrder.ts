import dayjs from 'dayjs';
import { countDaysBetween, type CalendarDate } from '../../domain/common/calendarDate';
import { DATE_ORDERS, type DateOrder, type DatesByOrder } from '../../domain/common/dateText';
import type { ImportAnswers, Question } from '../importAnswers';

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

/** The number of dates that a file needs before the gaps between them can rule out an order. */
const MIN_GAP_SAMPLE_COUNT = 4;
/** An order is ruled out when its mean gap exceeds both this many days and `MAX_GAP_RATIO` times the smallest one. */
const MAX_MEAN_GAP_DAYS = 365;
const MAX_GAP_RATIO = 10;

export interface DateSample {
  cell: string;
  dates: DatesByOrder;
}

/** The orders that fit the dates of a file, the most probable first. There are none when no date depends on the order. */
export interface DateOrderEvidence {
  orders: DateOrder[];
  example: DateSample | undefined;
}

/** Returns null when `dates` do not depend on the order. */
export function createDateSample(cell: string, dates: DatesByOrder, today: CalendarDate): DateSample | null {
  // With the year first, `31/01/24` is a date in 2031. A history has no future dates, so that order does not fit it.
  const yearFirst = dates.yearFirst && dates.yearFirst <= today ? dates.yearFirst : null;
  const { monthFirst, dayFirst } = dates;
  const dependsOnOrder = monthFirst !== dayFirst || (yearFirst !== null && yearFirst !== dayFirst);
  return dependsOnOrder ? { cell, dates: { monthFirst, dayFirst, yearFirst } } : null;
}

/** Returns the mean number of days between consecutive `samples` when they are read in `order`. */
function calculateMeanGap(samples: DateSample[], order: DateOrder): number {
  const dates = samples.map((sample) => sample.dates[order]).filter((date) => date !== null);
  const gaps = dates.slice(1).map((date, index) => Math.abs(countDaysBetween(dates[index] ?? date, date)));
  return gaps.reduce((sum, gap) => sum + gap, 0) / Math.max(1, gaps.length);
}

/** Omits each order that reads the day as the year, which makes consecutive rows jump by years. */
function omitScatteredOrders(samples: DateSample[], orders: DateOrder[]): DateOrder[] {
  if (orders.length === 1 || !orders.includes('yearFirst') || samples.length < MIN_GAP_SAMPLE_COUNT)
    return orders;
  const gaps = orders.map((order) => calculateMeanGap(samples, order));
  const maxGap = Math.max(MAX_MEAN_GAP_DAYS, MAX_GAP_RATIO * Math.min(...gaps));
  return orders.filter((_, index) => (gaps[index] ?? 0) <= maxGap);
}

/** An order fits when it reads the most dates, or when it reads a date that the best order cannot. */
export function detectDateOrders(samples: DateSample[]): DateOrderEvidence {
  if (samples.length === 0) return { orders: [], example: undefined };
  const dateCounts = DATE_ORDERS.map((order) => samples.filter(({ dates }) => dates[order]).length);
  const bestOrders = omitScatteredOrders(
    samples,
    DATE_ORDERS.filter((_, index) => dateCounts[index] === Math.max(...dateCounts)),
  );
  const [bestOrder = 'dayFirst'] = bestOrders;
  const unreadSamples = samples.filter(({ dates }) => !dates[bestOrder]);
  const otherOrders = DATE_ORDERS.filter((order) => unreadSamples.some(({ dates }) => dates[order]));
  const orders = [...new Set([...bestOrders, ...otherOrders])];
  return {
    orders,
    example: samples.find(({ dates }) => orders.every((order) => dates[order])) ?? samples[0],
  };
}

export function listDateQuestions(
  { orders, example }: DateOrderEvidence,
  answers: ImportAnswers,
): Question[] {
  if (orders.length < 2 || answers.dateOrder) return [];
  const choices = orders.map((order) => ({
    label: DATE_ORDER_LABELS[order],
    caption: example?.dates[order] ? dayjs(example.dates[order]).format('D MMMM YYYY') : 'Skips this date',
    answers: { ...answers, dateOrder: order },
  }));
  return [{ prompt: 'How are the dates written?', example: example?.cell, choices }];
}
