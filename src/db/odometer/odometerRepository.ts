import type { ManualReading } from '../../domain/odometer/odometer';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows, selectRow, type StoredRow } from '../rows';

export function insertManualReadings(sql: SqlWriter, readings: ManualReading[]): Promise<void> {
  return insertRows(sql, 'odometerReadings', readings);
}

export async function findManualReading(sql: SqlReader, readingId: string): Promise<ManualReading | null> {
  const row = await selectRow<StoredRow<ManualReading>>(sql, 'SELECT * FROM odometerReadings WHERE id = ?', [
    readingId,
  ]);
  return row && { ...row, isOdometerConfirmed: Boolean(row.isOdometerConfirmed) };
}

export function deleteManualReadingRow(sql: SqlWriter, readingId: string): Promise<void> {
  return sql.runStatement('DELETE FROM odometerReadings WHERE id = ?', [readingId]);
}

const DISTANCE_COLUMNS = [
  { table: 'vehicles', columns: ['odometer'], condition: 'id = ?1' },
  { table: 'odometerReadings', columns: ['odometer'], condition: 'vehicleId = ?1' },
  { table: 'expenses', columns: ['odometer', 'tripDistance'], condition: 'vehicleId = ?1' },
  { table: 'serviceRecords', columns: ['odometer'], condition: 'vehicleId = ?1' },
  { table: 'reminders', columns: ['dueOdometer', 'repeatDistance'], condition: 'vehicleId = ?1' },
  {
    table: 'serviceJobs',
    columns: ['replacedDueOdometer'],
    condition: 'serviceRecordId IN (SELECT id FROM serviceRecords WHERE vehicleId = ?1)',
  },
];

/** Multiplies every distance stored for the vehicle by `factor`. */
export async function scaleDistances(sql: SqlWriter, vehicleId: string, factor: number): Promise<void> {
  for (const { table, columns, condition } of DISTANCE_COLUMNS) {
    // Only the floating-point error is rounded off, so that the inverse `factor` restores the typed value exactly.
    const assignments = columns.map((column) => {
      const product = `${column} * ?2`;
      return `${column} = iif(abs(${product} - round(${product}, 1)) < 1e-6, round(${product}, 1), ${product})`;
    });
    await sql.runStatement(`UPDATE ${table} SET ${assignments.join(', ')} WHERE ${condition}`, [
      vehicleId,
      factor,
    ]);
  }
}
