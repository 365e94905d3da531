import { MAX_DATE, type CalendarDate } from '../../domain/common/calendarDate';
import {
  estimateDistanceForecast,
  FORECAST_READING_COUNT,
  type DistanceForecast,
} from '../../domain/odometer/distanceForecast';
import type { OdometerReading } from '../../domain/odometer/odometer';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows, selectValue } from '../rows';

/** A reading that belongs to no expense or maintenance record. */
export interface ManualReading extends OdometerReading {
  id: string;
  vehicleId: string;
  /** Whether this is an imported fill that has no price, and therefore no expense. */
  isMissedFill?: boolean;
}

// Bounds the scan for a vehicle that has many entries a day.
const MAX_FORECAST_ROW_COUNT = 120;

export function insertManualReadings(sql: SqlWriter, readings: ManualReading[]): Promise<void> {
  return insertRows(sql, 'odometerReadings', readings);
}

export function deleteManualReadingsAbove(
  sql: SqlWriter,
  vehicleId: string,
  odometer: number,
): Promise<void> {
  return sql.runStatement('DELETE FROM odometerReadings WHERE vehicleId = ? AND odometer > ?', [
    vehicleId,
    odometer,
  ]);
}

/** Sets the vehicle's current reading to `odometer` if that is higher. Null changes nothing. */
export function raiseOdometer(sql: SqlWriter, vehicleId: string, odometer: number | null): Promise<void> {
  return sql.runStatement('UPDATE vehicles SET odometer = ?2 WHERE id = ?1 AND odometer < ?2', [
    vehicleId,
    odometer,
  ]);
}

/** Must precede the entry's upsert. A reading that is already stored is ignored, so a later correction stays. */
export async function raiseOdometerForEntry(
  sql: SqlWriter,
  table: 'expenses' | 'maintenanceRecords',
  { id, vehicleId, odometer }: { id: string; vehicleId: string; odometer: number | null },
): Promise<void> {
  const isStored = await selectValue(
    sql,
    `SELECT 1 FROM ${table} WHERE id = ? AND vehicleId = ? AND odometer = ?`,
    [id, vehicleId, odometer],
  );
  if (!isStored) await raiseOdometer(sql, vehicleId, odometer);
}

export function findLastReadingDate(sql: SqlReader, vehicleId: string): Promise<CalendarDate | null> {
  return selectValue(sql, 'SELECT date FROM odometerHistory WHERE vehicleId = ? ORDER BY date DESC LIMIT 1', [
    vehicleId,
  ]);
}

/** Returns the highest reading up to `maxDate`, ignoring those above the vehicle's current one. */
export function findHighestReading(
  sql: SqlReader,
  vehicle: Vehicle,
  maxDate: CalendarDate = MAX_DATE,
): Promise<number | null> {
  return selectValue(
    sql,
    'SELECT max(odometer) FROM odometerHistory WHERE vehicleId = ? AND odometer <= ? AND date <= ?',
    [vehicle.id, vehicle.odometer, maxDate],
  );
}

export async function findDistanceForecast(
  sql: SqlReader,
  vehicle: Vehicle,
  today: CalendarDate,
): Promise<DistanceForecast | null> {
  const readings = await sql.selectRows<OdometerReading>(
    `SELECT date, max(odometer) AS odometer
     FROM (SELECT date, odometer FROM odometerHistory WHERE vehicleId = ? AND date <= ? ORDER BY date DESC LIMIT ?)
     GROUP BY date ORDER BY date DESC LIMIT ?`,
    [vehicle.id, today, MAX_FORECAST_ROW_COUNT, FORECAST_READING_COUNT],
  );
  return estimateDistanceForecast(vehicle, readings, today);
}

/** Multiplies every distance stored for the vehicle by `factor`, and rounds to whole units. */
export async function scaleDistances(sql: SqlWriter, vehicleId: string, factor: number): Promise<void> {
  const statements = [
    'UPDATE vehicles SET odometer = round(odometer * ?2) WHERE id = ?1',
    'UPDATE odometerReadings SET odometer = round(odometer * ?2) WHERE vehicleId = ?1',
    'UPDATE expenses SET odometer = round(odometer * ?2) WHERE vehicleId = ?1 AND odometer IS NOT NULL',
    'UPDATE maintenanceRecords SET odometer = round(odometer * ?2) WHERE vehicleId = ?1',
    `UPDATE reminders SET dueOdometer = round(dueOdometer * ?2),
       repeatDistance = max(1, round(repeatDistance * ?2))
     WHERE vehicleId = ?1`,
  ];
  for (const statement of statements) await sql.runStatement(statement, [vehicleId, factor]);
}
