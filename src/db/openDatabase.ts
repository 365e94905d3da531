import { MIN_DATE, type CalendarDate } from '../domain/common/calendarDate';
import type { SqlConnection } from '../platform/sqlConnection';
import { createDatabase, runTransaction, type Database } from './database';
import { MIGRATIONS } from './migrations/migrations';
import { refreshOdometer } from './odometer/refreshOdometer';
import { selectRow, selectValue } from './rows';
import { listVehicles } from './vehicles/vehicleRepository';

/** The database was written by a later release of the app. */
export class NewerDatabaseError extends Error {}

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = WAL;
`;

export async function assertForeignKeys(connection: SqlConnection): Promise<void> {
  const violation = await selectRow<{ table: string; parent: string }>(
    connection,
    'PRAGMA foreign_key_check',
  );
  if (violation)
    throw new Error(`A row of ${violation.table} references a missing row of ${violation.parent}`);
}

/** Runs the pending migrations and recomputes the derived values, all in one transaction. */
export async function applyMigrations(
  connection: SqlConnection,
  storedVersion: number,
  today: CalendarDate,
): Promise<void> {
  // With foreign keys on, DROP TABLE cascades to every row that references the table. Inside a transaction the
  // pragma has no effect.
  await connection.executeScript('PRAGMA foreign_keys = OFF');
  await runTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) await connection.executeScript(migration);
    for (const vehicle of await listVehicles(connection))
      await refreshOdometer(connection, vehicle, MIN_DATE, today);
    await assertForeignKeys(connection);
    await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

/** Configures and migrates `connection`. On failure it closes the connection and leaves the data unchanged. */
export async function prepareConnection(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<SqlConnection> {
  try {
    const storedVersion = (await selectValue<number>(connection, 'PRAGMA user_version')) ?? 0;
    if (storedVersion > MIGRATIONS.length) {
      throw new NewerDatabaseError(`user_version is ${storedVersion}, expected at most ${MIGRATIONS.length}`);
    }
    await connection.executeScript(CONNECTION_PRAGMAS);
    if (storedVersion < MIGRATIONS.length) await applyMigrations(connection, storedVersion, today);
    await connection.executeScript('PRAGMA foreign_keys = ON');
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function openDatabase(connection: SqlConnection, today: CalendarDate): Promise<Database> {
  return createDatabase(await prepareConnection(connection, today));
}
