import { CHAT_CHANGES } from './chatTables';
import { DOCUMENT_CHANGES } from './documentTables';
import { DRIVING_CHANGES } from './drivingTables';
import { EXPENSE_CHANGES } from './expenseTables';
import { IMPORT_CHANGES } from './importTables';
import { MAINTENANCE_CHANGES } from './maintenanceTables';
import { ODOMETER_CHANGES } from './odometerTables';
import { VEHICLE_CHANGES } from './vehicleTables';

/**
 * Each part reads the tables as the parts before it left them. A changed table is created under a new name, filled in
 * rowid order, which is the order of entry, and renamed. SQLite renames no table while a view refers to a dropped one.
 */
export const SCHEMA_2_MIGRATION = [
  'DROP VIEW odometerHistory;',
  VEHICLE_CHANGES,
  MAINTENANCE_CHANGES,
  EXPENSE_CHANGES,
  ODOMETER_CHANGES,
  IMPORT_CHANGES,
  DOCUMENT_CHANGES,
  DRIVING_CHANGES,
  CHAT_CHANGES,
].join('');
