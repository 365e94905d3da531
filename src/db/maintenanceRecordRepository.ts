import type { MaintenanceRecord } from '../domain/maintenanceRecord';
import type { SqlWriter } from './database';
import { insertRows } from './rows';

export function insertMaintenanceRecords(sql: SqlWriter, records: MaintenanceRecord[]): Promise<void> {
  return insertRows(sql, 'maintenanceRecords', records);
}
