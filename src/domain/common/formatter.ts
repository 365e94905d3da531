import dayjs from 'dayjs';
import { countDaysBetween, getYear, type CalendarDate, type CalendarMonth } from './calendarDate';
import { getCurrencyFractionDigits, type Money } from './money';
import type { Region } from './region';
import type { DistanceUnit } from './units';

const MONTH_FIRST_COUNTRY_CODES = new Set(['US', 'CA', 'PH', 'PR', 'JP', 'KR', 'CN', 'TW', 'HU']);
const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const MONTH_FORMATS = { short: 'MMM', long: 'MMMM', shortWithYear: 'MMM YYYY', longWithYear: 'MMMM YYYY' };

/** Formats values for display, with the separators and the date order of one region. */
export interface Formatter {
  /** `1,234.50`, with exactly `fractionDigits` decimals. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** `1.5k`, for a chart's axis. */
  formatCompactNumber: (value: number) => string;
  /** `1234.5`, the initial text of a number field. No value gives an empty string. */
  formatNumberInput: (value: number | null | undefined, maxFractionDigits?: number) => string;
  /** `1,234.50` */
  formatAmount: (money: Money) => string;
  /** `1234.50`, the initial text of an amount field. */
  formatAmountInput: (money: Money) => string;
  /** `1,234.50 EUR` */
  formatMoney: (money: Money) => string;
  /** `44,600 km` */
  formatDistance: (distance: number, unit: DistanceUnit) => string;
  /** `44,600 km`, or `No reading yet`. */
  formatOdometer: (vehicle: { odometer: number | null; odometerUnit: DistanceUnit }) => string;
  /** `19 Jan`, followed by the year unless it is the current one. */
  formatDate: (date: CalendarDate) => string;
  /** `Today`, `Yesterday` or `Tomorrow`, otherwise as `formatDate`. */
  formatRelativeDate: (date: CalendarDate) => string;
  /** As `formatRelativeDate`, but never with a year: for rows below a heading that names it. */
  formatDay: (date: CalendarDate) => string;
  formatMonth: (month: CalendarMonth, style: keyof typeof MONTH_FORMATS) => string;
  /** `21:05` or `9:05 PM` */
  formatTime: (instant: Date) => string;
}

export function createFormatter(region: Region, today: CalendarDate): Formatter {
  const isMonthFirst = MONTH_FIRST_COUNTRY_CODES.has(region.countryCode);

  function formatNumber(value: number, fractionDigits = 0): string {
    const [integerPart = '', fraction] = value.toFixed(fractionDigits).split('.');
    const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, region.groupSeparator);
    return fraction ? `${groupedPart}${region.decimalSeparator}${fraction}` : groupedPart;
  }

  function formatNumberInput(value: number | null | undefined, maxFractionDigits = 1): string {
    if (value === null || value === undefined) return '';
    return String(Number(value.toFixed(maxFractionDigits))).replace('.', region.decimalSeparator);
  }

  function formatCompactNumber(value: number): string {
    if (value >= 1_000_000) return `${formatNumberInput(value / 1_000_000)}M`;
    return value >= 1000 ? `${formatNumberInput(value / 1000)}k` : formatNumberInput(value);
  }

  function formatAmount({ amountHundredths, currency }: Money): string {
    return formatNumber(amountHundredths / 100, getCurrencyFractionDigits(currency));
  }

  function formatDistance(distance: number, unit: DistanceUnit): string {
    return `${formatNumber(distance)} ${unit}`;
  }

  function formatDayAndMonth(date: CalendarDate): string {
    return dayjs(date).format(isMonthFirst ? 'MMM D' : 'D MMM');
  }

  function formatDate(date: CalendarDate): string {
    if (getYear(date) === getYear(today)) return formatDayAndMonth(date);
    return dayjs(date).format(isMonthFirst ? 'MMM D, YYYY' : 'D MMM YYYY');
  }

  return {
    formatNumber,
    formatCompactNumber,
    formatNumberInput,
    formatAmount,
    formatAmountInput: (money) => formatAmount(money).replaceAll(region.groupSeparator, ''),
    formatMoney: (money) => `${formatAmount(money)} ${money.currency}`,
    formatDistance,
    formatOdometer: ({ odometer, odometerUnit }) =>
      odometer === null ? 'No reading yet' : formatDistance(odometer, odometerUnit),
    formatDate,
    formatRelativeDate: (date) => RELATIVE_DAY_LABELS[countDaysBetween(today, date)] ?? formatDate(date),
    formatDay: (date) => RELATIVE_DAY_LABELS[countDaysBetween(today, date)] ?? formatDayAndMonth(date),
    formatMonth: (month, style) => dayjs(month).format(MONTH_FORMATS[style]),
    formatTime: (instant) => dayjs(instant).format(region.uses24HourClock ? 'H:mm' : 'h:mm A'),
  };
}
