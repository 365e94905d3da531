import { countDaysBetween, type CalendarDate } from '../../domain/common/calendarDate';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import { selectValue } from '../rows';
import { findDistanceForecast, findLastReadingDate } from './readingQueries';

const MAX_READING_AGE_DAYS = 30;

export interface OdometerSummary {
  lastReadingDate: CalendarDate | null;
  /** Null also when it is below 1, which would be displayed as 0. */
  dailyDistance: number | null;
  /** Whether a distance reminder depends on a reading that is missing or over 30 days old. */
  needsNewReading: boolean;
}

export async function getOdometerSummary(
  sql: SqlReader,
  vehicle: Vehicle,
  today: CalendarDate,
): Promise<OdometerSummary> {
  const lastReadingDate = await findLastReadingDate(sql, vehicle.id);
  const forecast = await findDistanceForecast(sql, vehicle, today);
  const distanceReminderCount = await selectValue<number>(
    sql,
    'SELECT count(*) FROM reminders WHERE vehicleId = ? AND dueOdometer IS NOT NULL AND NOT isDone',
    [vehicle.id],
  );
  const isStale = lastReadingDate === null || countDaysBetween(lastReadingDate, today) > MAX_READING_AGE_DAYS;
  return {
    lastReadingDate,
    dailyDistance: forecast && forecast.dailyDistance >= 1 ? forecast.dailyDistance : null,
    needsNewReading: isStale && distanceReminderCount !== 0,
  };
}
