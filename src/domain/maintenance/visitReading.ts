import { countDaysBetween, type CalendarDate } from '../common/calendarDate';
import { MAX_ODOMETER, type OdometerReading } from '../odometer/odometer';
import { MAX_JOB_READING_OFFSET_DAYS } from './replayJobs';

/** What the odometer history says about the date of a service record. */
export interface VisitReadings {
  /** The reading that a distance repeat counts from when the record has none of its own. */
  nearestOdometer: number | null;
  estimatedOdometer: number | null;
  /** The record's stored reading, if that is marked as mistyped on this date. */
  mistypedOdometer: number | null;
}

const ESTIMATE_PRECISION = 10;

/** Returns the reading that the record's jobs count from, for the `odometer` in its form. */
export function findJobOdometer(odometer: number | null, readings: VisitReadings): number | null {
  return odometer === null || odometer === readings.mistypedOdometer ? readings.nearestOdometer : odometer;
}

/** Returns whether a reading of `readingDate` may be stored unedited under `date`. */
export function canPrefillReading(readingDate: CalendarDate | null, date: CalendarDate): boolean {
  if (readingDate === null || date < readingDate) return false;
  return countDaysBetween(readingDate, date) <= MAX_JOB_READING_OFFSET_DAYS;
}

/** Interpolates between the readings around `date`. Without a `next` one, it continues at `dailyDistance`. */
export function estimateOdometerAt(
  date: CalendarDate,
  previous: OdometerReading,
  next: OdometerReading | null,
  dailyDistance: number | null,
): number | null {
  const rate = next
    ? (next.odometer - previous.odometer) / countDaysBetween(previous.date, next.date)
    : dailyDistance;
  if (rate === null) return null;
  const odometer = previous.odometer + rate * countDaysBetween(previous.date, date);
  const roundedOdometer = Math.round(odometer / ESTIMATE_PRECISION) * ESTIMATE_PRECISION;
  return Math.min(Math.max(roundedOdometer, previous.odometer), next?.odometer ?? MAX_ODOMETER);
}
