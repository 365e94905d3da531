import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows, selectRow, selectValue, updateRow } from '../rows';

export interface VehicleRowCounts {
  reminderCount: number;
  serviceRecordCount: number;
  expenseCount: number;
  documentCount: number;
}

/** Includes archived vehicles. */
export function listVehicles(sql: SqlReader): Promise<Vehicle[]> {
  return sql.selectRows('SELECT * FROM vehicles ORDER BY createdAt, rowid');
}

/** Returns the file path of each vehicle's photo, by vehicle id. */
export async function getVehiclePhotoPaths(sql: SqlReader): Promise<Record<string, string>> {
  const rows = await sql.selectRows<{ vehicleId: string; filePath: string }>(
    'SELECT vehicleId, filePath FROM attachments WHERE vehicleId IN (SELECT id FROM vehicles)',
  );
  return Object.fromEntries(rows.map(({ vehicleId, filePath }) => [vehicleId, filePath]));
}

export function findVehicle(sql: SqlReader, vehicleId: string): Promise<Vehicle | null> {
  return selectRow(sql, 'SELECT * FROM vehicles WHERE id = ?', [vehicleId]);
}

export async function getVehicle(sql: SqlReader, vehicleId: string): Promise<Vehicle> {
  const vehicle = await findVehicle(sql, vehicleId);
  if (!vehicle) throw new Error(`No vehicle has id ${vehicleId}`);
  return vehicle;
}

export function insertVehicle(sql: SqlWriter, vehicle: Vehicle): Promise<void> {
  return insertRows(sql, 'vehicles', [vehicle]);
}

export function updateVehicle(sql: SqlWriter, vehicleId: string, changes: Partial<Vehicle>): Promise<void> {
  return updateRow(sql, 'vehicles', vehicleId, changes);
}

export function deleteVehicleRow(sql: SqlWriter, vehicleId: string): Promise<void> {
  return sql.runStatement('DELETE FROM vehicles WHERE id = ?', [vehicleId]);
}

/** Counts the rows that the deletion of the vehicle cascades to. */
export async function countVehicleRows(sql: SqlReader, vehicleId: string): Promise<VehicleRowCounts> {
  async function countRows(table: string): Promise<number> {
    return (
      (await selectValue<number>(sql, `SELECT count(*) FROM ${table} WHERE vehicleId = ?`, [vehicleId])) ?? 0
    );
  }

  return {
    reminderCount: await countRows('reminders'),
    serviceRecordCount: await countRows('serviceRecords'),
    expenseCount: await countRows('expenses'),
    documentCount: await countRows('documents'),
  };
}
