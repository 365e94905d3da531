import {
  addDays,
  MAX_DATE,
  MIN_DATE,
  type CalendarDate,
  type DateRange,
} from '../../domain/common/calendarDate';
import {
  estimateDistanceForecast,
  FORECAST_READING_COUNT,
  type DistanceForecast,
} from '../../domain/odometer/distanceForecast';
import { findContradictedReading, fitReadings } from '../../domain/odometer/fitReadings';
import type { EntryReading, HistoryReading } from '../../domain/odometer/odometer';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import { selectValue, type StoredRow } from '../rows';

// Bounds the scan for a vehicle that has many entries a day.
const MAX_FORECAST_ROW_COUNT = 120;

// Whether a reading fits depends on its neighbors. One changed reading cannot outweigh this many on each side.
const NEIGHBOR_COUNT = 50;

export const READING_COLUMNS = 'id, source, date, odometer, isOdometerConfirmed, createdAt, mark';
const FROM_FITTING_READINGS = "FROM odometerHistory WHERE vehicleId = ? AND mark IS NOT 'mistyped'";

export function toReading(row: StoredRow<HistoryReading>): HistoryReading {
  return { ...row, isOdometerConfirmed: Boolean(row.isOdometerConfirmed) };
}

/** Returns every reading in `range`, the mistyped ones too, the earliest first. */
export async function listReadings(
  sql: SqlReader,
  vehicleId: string,
  { startDate, endDate }: DateRange,
): Promise<HistoryReading[]> {
  const rows = await sql.selectRows<StoredRow<HistoryReading>>(
    `SELECT ${READING_COLUMNS} FROM odometerHistory
     WHERE vehicleId = ? AND date BETWEEN ? AND ? ORDER BY date, odometer`,
    [vehicleId, startDate, endDate],
  );
  return rows.map(toReading);
}

/** Returns the dates around `date` whose readings decide whether a reading on `date` fits. */
export async function getNeighborRange(
  sql: SqlReader,
  vehicleId: string,
  date: CalendarDate,
): Promise<DateRange> {
  function findBoundary(clauses: string): Promise<CalendarDate | null> {
    return selectValue(sql, `SELECT date ${FROM_FITTING_READINGS} AND ${clauses} LIMIT 1 OFFSET ?`, [
      vehicleId,
      date,
      NEIGHBOR_COUNT,
    ]);
  }

  return {
    startDate: (await findBoundary('date < ? ORDER BY date DESC')) ?? MIN_DATE,
    endDate: (await findBoundary('date > ? ORDER BY date')) ?? MAX_DATE,
  };
}

/** Returns the stored reading that `candidate` contradicts. The stored reading with the same `id` is ignored. */
export async function findReadingConflict(
  sql: SqlReader,
  vehicle: Vehicle,
  candidate: EntryReading,
  today: CalendarDate,
): Promise<EntryReading | null> {
  const readings = await listReadings(
    sql,
    vehicle.id,
    await getNeighborRange(sql, vehicle.id, candidate.date),
  );
  return findContradictedReading(
    candidate,
    readings.filter(({ id }) => id !== candidate.id),
    vehicle.odometerUnit,
    today,
  );
}

/** Returns the date of the vehicle's current reading. */
export function findLastReadingDate(sql: SqlReader, vehicleId: string): Promise<CalendarDate | null> {
  return selectValue(sql, `SELECT date ${FROM_FITTING_READINGS} ORDER BY date DESC LIMIT 1`, [vehicleId]);
}

export function findLastRestartDate(sql: SqlReader, vehicleId: string): Promise<CalendarDate | null> {
  return selectValue(sql, "SELECT max(date) FROM odometerMarks WHERE vehicleId = ? AND mark = 'restart'", [
    vehicleId,
  ]);
}

/** Returns the fitting reading that is closest to `date`, if it is at most `maxDayCount` days from it. */
export function findNearestOdometer(
  sql: SqlReader,
  vehicleId: string,
  date: CalendarDate,
  maxDayCount: number,
  excludedEntryId: string | null = null,
): Promise<number | null> {
  return selectValue(
    sql,
    `SELECT odometer ${FROM_FITTING_READINGS} AND date BETWEEN ? AND ? AND id IS NOT ?
     ORDER BY abs(julianday(date) - julianday(?)), date, odometer DESC LIMIT 1`,
    [vehicleId, addDays(date, -maxDayCount), addDays(date, maxDayCount), excludedEntryId, date],
  );
}

/** Returns the date since which the vehicle's readings have been above `odometer`, or null when the last one is not. */
export async function findPassingDate(
  sql: SqlReader,
  vehicleId: string,
  odometer: number,
): Promise<CalendarDate | null> {
  const lastDateBelow = await selectValue<CalendarDate>(
    sql,
    `SELECT date ${FROM_FITTING_READINGS} AND odometer <= ? ORDER BY date DESC LIMIT 1`,
    [vehicleId, odometer],
  );
  return selectValue(
    sql,
    `SELECT date ${FROM_FITTING_READINGS} AND date >= ? AND odometer > ? ORDER BY date LIMIT 1`,
    [vehicleId, lastDateBelow ?? MIN_DATE, odometer],
  );
}

/** Returns at most `rowLimit` fitting readings of at most `dateLimit` different dates, the latest date first. */
export async function listLatestFittingReadings(
  sql: SqlReader,
  vehicleId: string,
  rowLimit: number,
  dateLimit = rowLimit,
): Promise<HistoryReading[]> {
  const rows = await sql.selectRows<StoredRow<HistoryReading>>(
    `WITH latest AS (SELECT ${READING_COLUMNS} ${FROM_FITTING_READINGS} ORDER BY date DESC LIMIT ?)
     SELECT * FROM latest WHERE date IN (SELECT DISTINCT date FROM latest ORDER BY date DESC LIMIT ?)
     ORDER BY date DESC`,
    [vehicleId, rowLimit, dateLimit],
  );
  return rows.map(toReading);
}

/** Uses the latest fitting readings since the odometer's last restart. */
export async function findDistanceForecast(
  sql: SqlReader,
  vehicle: Vehicle,
  today: CalendarDate,
): Promise<DistanceForecast | null> {
  const readings = await listLatestFittingReadings(
    sql,
    vehicle.id,
    MAX_FORECAST_ROW_COUNT,
    FORECAST_READING_COUNT,
  );
  const { fittingReadings, marks } = fitReadings(readings, vehicle.odometerUnit, today);
  const restartIndex = fittingReadings.findLastIndex(({ id }) => marks.has(id));
  const lastReadingsByDate = new Map(
    fittingReadings.slice(Math.max(0, restartIndex)).map((reading) => [reading.date, reading]),
  );
  return estimateDistanceForecast([...lastReadingsByDate.values()].slice(-FORECAST_READING_COUNT), today);
}
