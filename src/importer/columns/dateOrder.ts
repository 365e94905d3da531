import dayjs from 'dayjs';
import type { CalendarDate } from '../../domain/common/calendarDate';
import { DATE_ORDERS, parseDateText, type DateOrder } from '../../domain/common/dateText';
import type { ImportAnswers, Question } from '../importAnswers';
import { listFieldCells, type SourceTable } from '../sourceFile';

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

interface DateOrderDetection {
  /** Null when every date of the file reads the same in each order. */
  dateOrder: DateOrder | null;
  questions: Question[];
}

/** Chooses the order from all dates of the file. It asks when several orders fit, or when the dates disagree. */
export function detectDateOrder(
  tables: SourceTable[],
  answers: ImportAnswers,
  today: CalendarDate,
): DateOrderDetection {
  const samples = [...new Set(listFieldCells(tables, 'date'))]
    .filter((cell) => !/^\d{4}/.test(cell))
    .map((cell) => {
      const [monthFirst, dayFirst, yearFirst] = DATE_ORDERS.map((order) => parseDateText(cell, order));
      // 31/01/24 is a valid date with the year first, but not one of a history.
      return {
        cell,
        dates: { monthFirst, dayFirst, yearFirst: yearFirst && yearFirst <= today ? yearFirst : null },
      };
    })
    .filter(
      ({ dates }) =>
        dates.monthFirst !== dates.dayFirst || (dates.yearFirst && dates.yearFirst !== dates.dayFirst),
    );
  if (samples.length === 0) return { dateOrder: null, questions: [] };
  if (answers.dateOrder) return { dateOrder: answers.dateOrder, questions: [] };

  const countDates = (order: DateOrder): number => samples.filter(({ dates }) => dates[order]).length;
  const dateOrder = DATE_ORDERS.reduce((best, order) =>
    countDates(order) > countDates(best) ? order : best,
  );
  const candidates = DATE_ORDERS.filter(
    (order) =>
      countDates(order) === countDates(dateOrder) ||
      samples.some(({ dates }) => dates[order] && !dates[dateOrder]),
  );
  if (candidates.length === 1) return { dateOrder, questions: [] };

  const example = samples.find(({ dates }) => candidates.every((order) => dates[order])) ?? samples[0];
  const choices = candidates.map((order) => ({
    label: DATE_ORDER_LABELS[order],
    caption: example?.dates[order] ? dayjs(example.dates[order]).format('D MMMM YYYY') : 'Skips this date',
    answers: { ...answers, dateOrder: order },
  }));
  return {
    dateOrder,
    questions: [{ prompt: 'How are the dates written?', example: example?.cell, choices }],
  };
}
