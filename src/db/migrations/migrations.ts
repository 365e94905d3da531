import { CHAT_TABLES } from './initial/chatTables';
import { CHECKLIST_TABLES } from './initial/checklistTables';
import { DOCUMENT_TABLES } from './initial/documentTables';
import { EXPENSE_TABLES } from './initial/expenseTables';
import { MAINTENANCE_TABLES } from './initial/maintenanceTables';
import { ODOMETER_TABLES } from './initial/odometerTables';
import { SETTINGS_TABLES } from './initial/settingsTables';
import { SOUND_TABLES } from './initial/soundTables';
import { VEHICLE_TABLES } from './initial/vehicleTables';
import { VIN_TABLES } from './initial/vinTables';
import { SCHEMA_2_MIGRATION } from './schema2/schema2Migration';

const INITIAL_MIGRATION = [
  VEHICLE_TABLES,
  SETTINGS_TABLES,
  MAINTENANCE_TABLES,
  EXPENSE_TABLES,
  ODOMETER_TABLES,
  DOCUMENT_TABLES,
  CHECKLIST_TABLES,
  SOUND_TABLES,
  CHAT_TABLES,
  VIN_TABLES,
].join('');

/** SQL scripts in order; `user_version` counts the applied ones. A released script never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_MIGRATION, SCHEMA_2_MIGRATION];
