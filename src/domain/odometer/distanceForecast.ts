import { addDays, countDaysBetween, type CalendarDate } from '../common/calendarDate';
import type { OdometerReading } from './odometer';

/** The number of most recent days with a reading that a forecast uses. */
export const FORECAST_READING_COUNT = 20;

const MAX_READING_AGE_DAYS = 400;
const MAX_FRESH_READING_AGE_DAYS = 7;
const MIN_INTERVAL_DAYS = 14;
const MAX_FORECAST_DAYS = 3650;

export interface DistanceForecast {
  /** In the vehicle's `odometerUnit`; always positive. */
  dailyDistance: number;
  /** The current odometer and the date on which it was read. */
  origin: OdometerReading;
}

/**
 * Estimates the daily distance as the median rate over all pairs of `readings` (Theil-Sen), which one long
 * trip cannot skew. `readings` must fit together, with no restart among them.
 * Returns null without two recent readings at least 14 days apart.
 */
export function estimateDistanceForecast(
  readings: OdometerReading[],
  today: CalendarDate,
): DistanceForecast | null {
  const samples = readings
    .map(({ date, odometer }) => ({ odometer, ageDays: countDaysBetween(date, today) }))
    .filter(({ ageDays }) => ageDays <= MAX_READING_AGE_DAYS);
  const rates = samples
    .flatMap((earlier) =>
      samples
        .filter((later) => earlier.ageDays - later.ageDays >= MIN_INTERVAL_DAYS)
        .map((later) => (later.odometer - earlier.odometer) / (earlier.ageDays - later.ageDays)),
    )
    .sort((first, second) => first - second);

  const dailyDistance = rates[Math.floor(rates.length / 2)];
  if (!dailyDistance) return null;
  const originAgeDays = Math.min(...samples.map(({ ageDays }) => ageDays));
  const odometer = Math.max(...samples.map((sample) => sample.odometer));
  return { dailyDistance, origin: { date: addDays(today, -originAgeDays), odometer } };
}

/** Returns the date on which the vehicle is expected to reach `odometer`, or null beyond ten years. */
export function estimateDateAtOdometer(forecast: DistanceForecast, odometer: number): CalendarDate | null {
  const dayCount = Math.round((odometer - forecast.origin.odometer) / forecast.dailyDistance);
  return dayCount > MAX_FORECAST_DAYS ? null : addDays(forecast.origin.date, dayCount);
}

/**
 * Returns the distance by which the vehicle has probably passed `odometer`, to two significant digits.
 * Returns null when it probably has not, or when the last reading is recent enough to be shown instead.
 */
export function estimateOverrun(
  { dailyDistance, origin }: DistanceForecast,
  odometer: number,
  today: CalendarDate,
): number | null {
  const ageDays = countDaysBetween(origin.date, today);
  const overrun = Math.round(origin.odometer + dailyDistance * ageDays - odometer);
  // An overrun of less than one day's distance is within the forecast's resolution.
  if (ageDays <= MAX_FRESH_READING_AGE_DAYS || overrun < dailyDistance) return null;
  return Number(overrun.toPrecision(2));
}
