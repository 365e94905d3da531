import {
  addMonths,
  countMonthsBetween,
  getEarlierDate,
  getMonthEnd,
  getMonthStart,
  getYear,
  MAX_DATE,
  MIN_DATE,
  type CalendarDate,
  type DateRange,
} from '../common/calendarDate';

export const REPORT_PERIODS = ['sixMonths', 'twelveMonths', 'thisYear', 'lastYear', 'allTime'] as const;
export type ReportPeriod = (typeof REPORT_PERIODS)[number];

/** Returns the last `monthCount` whole months, ending with the current one. */
export function getRecentMonthsRange(monthCount: number, today: CalendarDate): DateRange {
  return { startDate: addMonths(getMonthStart(today), 1 - monthCount), endDate: getMonthEnd(today) };
}

function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getPeriodRange(period: ReportPeriod, today: CalendarDate): DateRange {
  switch (period) {
    case 'sixMonths':
      return getRecentMonthsRange(6, today);
    case 'twelveMonths':
      return getRecentMonthsRange(12, today);
    case 'thisYear':
      return getYearRange(getYear(today));
    case 'lastYear':
      return getYearRange(getYear(today) - 1);
    case 'allTime':
      return { startDate: MIN_DATE, endDate: MAX_DATE };
  }
}

/**
 * Returns the elapsed part of `period`, moved back by the period's length, so that an unfinished month or year is
 * not compared with a whole one. Returns null for `allTime`.
 */
export function findPreviousRange(period: ReportPeriod, today: CalendarDate): DateRange | null {
  if (period === 'allTime') return null;
  const { startDate, endDate } = getPeriodRange(period, today);
  const monthCount = countMonthsBetween(startDate, endDate) + 1;
  const lastDate = getEarlierDate(endDate, today);
  const previousLastDate = addMonths(lastDate, -monthCount);
  return {
    startDate: addMonths(startDate, -monthCount),
    endDate: lastDate === getMonthEnd(lastDate) ? getMonthEnd(previousLastDate) : previousLastDate,
  };
}

export function getPeriodLabels(today: CalendarDate): Record<ReportPeriod, string> {
  return {
    sixMonths: '6 months',
    twelveMonths: '12 months',
    thisYear: String(getYear(today)),
    lastYear: String(getYear(today) - 1),
    allTime: 'All time',
  };
}
