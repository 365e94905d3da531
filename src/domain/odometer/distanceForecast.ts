import { addDays, countDaysBetween, type CalendarDate } from '../common/calendarDate';
import { convertDistance } from '../common/units';
import type { Vehicle } from '../vehicles/vehicle';
import { MAX_PLAUSIBLE_KM_PER_DAY, type OdometerReading } from './odometer';

/** The number of most recent days with a reading that a forecast uses. */
export const FORECAST_READING_COUNT = 20;

const MAX_READING_AGE_DAYS = 400;
const MIN_INTERVAL_DAYS = 14;
const MAX_FORECAST_DAYS = 3650;

export interface DistanceForecast {
  /** In the vehicle's `odometerUnit`; always positive. */
  dailyDistance: number;
  /** The current odometer and the date on which it was read. */
  origin: OdometerReading;
}

/**
 * Estimates the daily distance as the median rate over all pairs of `readings` (Theil-Sen), which one
 * mistyped reading cannot skew. Returns null without two recent readings at least 14 days apart.
 */
export function estimateDistanceForecast(
  vehicle: Pick<Vehicle, 'odometer' | 'odometerUnit'>,
  readings: OdometerReading[],
  today: CalendarDate,
): DistanceForecast | null {
  const samples = readings
    .map(({ date, odometer }) => ({ odometer, ageDays: countDaysBetween(date, today) }))
    .filter(({ odometer, ageDays }) => odometer <= vehicle.odometer && ageDays <= MAX_READING_AGE_DAYS);
  const maxRate = convertDistance(MAX_PLAUSIBLE_KM_PER_DAY, 'km', vehicle.odometerUnit);
  const rates = samples
    .flatMap((earlier) =>
      samples
        .filter((later) => earlier.ageDays - later.ageDays >= MIN_INTERVAL_DAYS)
        .map((later) => (later.odometer - earlier.odometer) / (earlier.ageDays - later.ageDays)),
    )
    .filter((rate) => rate >= 0 && rate <= maxRate)
    .sort((first, second) => first - second);

  const dailyDistance = rates[Math.floor(rates.length / 2)];
  if (!dailyDistance) return null;
  const originAgeDays = Math.min(...samples.map(({ ageDays }) => ageDays));
  return { dailyDistance, origin: { date: addDays(today, -originAgeDays), odometer: vehicle.odometer } };
}

/** Returns the date on which the vehicle is expected to reach `odometer`, or null beyond ten years. */
export function estimateDateAtOdometer(forecast: DistanceForecast, odometer: number): CalendarDate | null {
  const dayCount = Math.round((odometer - forecast.origin.odometer) / forecast.dailyDistance);
  return dayCount > MAX_FORECAST_DAYS ? null : addDays(forecast.origin.date, dayCount);
}
