import type { SqlConnection } from '../platform/sqlConnection';
import { createDatabase, runTransaction, type Database } from './database';
import { MIGRATIONS } from './migrations/migrations';
import { selectValue } from './rows';

/** The database was written by a later release of the app. */
export class NewerDatabaseError extends Error {}

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = WAL;
`;

export interface OpenedDatabase {
  database: Database;
  isNewlyCreated: boolean;
}

async function applyMigrations(connection: SqlConnection, storedVersion: number): Promise<void> {
  if (storedVersion === MIGRATIONS.length) return;
  await runTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) await connection.executeScript(migration);
    await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

/** Configures and migrates `connection`. On failure it closes the connection and leaves the data unchanged. */
export async function openDatabase(connection: SqlConnection): Promise<OpenedDatabase> {
  try {
    const storedVersion = (await selectValue<number>(connection, 'PRAGMA user_version')) ?? 0;
    if (storedVersion > MIGRATIONS.length) {
      throw new NewerDatabaseError(`user_version is ${storedVersion}, expected at most ${MIGRATIONS.length}`);
    }
    await connection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection, storedVersion);
    return { database: createDatabase(connection), isNewlyCreated: storedVersion === 0 };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
