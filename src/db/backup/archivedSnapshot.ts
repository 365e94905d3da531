import { z } from 'zod';
import { ArchiveError } from '../../domain/backup/archiveError';
import type { CalendarDate } from '../../domain/common/calendarDate';
import type { SqlConnection } from '../../platform/sqlConnection';
import { excludeMessagesFromContext, failPendingMessages } from '../chat/chatMessageRepository';
import { runTransaction, type Database, type SqlWriter } from '../database';
import { MIGRATIONS } from '../migrations/migrations';
import { openDatabase } from '../openDatabase';
import { listTables, replaceAllRows, type Snapshot, type TableDefinition } from './snapshot';

const sqlValueSchema = z.union([z.string(), z.number(), z.null()]);

/** Accepts exactly the names in `tables`. The tables' own constraints check the values. */
function createSnapshotSchema(tables: TableDefinition[]): z.ZodType<Snapshot> {
  const tableSchemas = tables.map(({ tableName, columnNames }) => {
    const rowSchema = z.strictObject(Object.fromEntries(columnNames.map((name) => [name, sqlValueSchema])));
    return [tableName, z.array(rowSchema)] as const;
  });
  return z.strictObject(Object.fromEntries(tableSchemas));
}

/**
 * Rebuilds the database that `snapshotJson` was exported from on the empty `connection`, and migrates it as an
 * app update would. On failure it closes the connection.
 */
export async function openArchivedSnapshot(
  connection: SqlConnection,
  snapshotJson: unknown,
  schemaVersion: number,
  today: CalendarDate,
): Promise<Database> {
  const migrations = MIGRATIONS.slice(0, schemaVersion);
  try {
    for (const migration of migrations) await connection.executeScript(migration);
    await connection.executeScript(`PRAGMA user_version = ${migrations.length}; PRAGMA foreign_keys = ON`);
    const snapshot = createSnapshotSchema(await listTables(connection)).parse(snapshotJson);
    await runTransaction(connection, () => replaceAllRows(connection, snapshot));
  } catch (cause) {
    await connection.close();
    throw new ArchiveError('invalidSnapshot', `The snapshot violates schema version ${schemaVersion}`, {
      cause,
    });
  }
  return (await openDatabase(connection, today)).database;
}

/** Removes AI consent, and keeps every existing message out of later requests. */
export async function resetChatSharing(sql: SqlWriter): Promise<void> {
  await sql.runStatement('DELETE FROM aiConsent');
  await failPendingMessages(sql);
  await excludeMessagesFromContext(sql);
}
