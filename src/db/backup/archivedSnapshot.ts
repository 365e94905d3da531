import { ArchiveError } from '../../domain/backup/archiveError';
import { createSnapshotParser, type RowBatch } from '../../domain/backup/snapshotParser';
import type { CalendarDate } from '../../domain/common/calendarDate';
import type { SqlConnection } from '../../platform/sqlConnection';
import { excludeMessagesFromContext, failPendingMessages } from '../chat/chatMessageRepository';
import { createDatabase, type Database, type SqlWriter } from '../database';
import { MIGRATIONS } from '../migrations/migrations';
import { applyMigrations, assertForeignKeys } from '../openDatabase';
import { insertRows } from '../rows';
import { assertDomainValues } from './assertDomainValues';
import { listTables, type Row, type TableDefinition } from './tables';

interface ArchivedSnapshot {
  schemaVersion: number;
  /** Passes consecutive chunks of the text to `handleChunk`, and rejects if their checksum is wrong. */
  readText: (handleChunk: (chunk: string) => Promise<void>) => Promise<void>;
}

function hasExactColumns(row: Record<string, unknown>, columnNames: string[]): row is Row {
  return (
    Object.keys(row).length === columnNames.length &&
    columnNames.every((name) => {
      const value = row[name];
      return value === null || typeof value === 'string' || typeof value === 'number';
    })
  );
}

/** The names in `batch` become SQL identifiers, so they must be exactly those in `tables`. */
async function insertBatch(
  sql: SqlWriter,
  tables: TableDefinition[],
  { tableName, rows }: RowBatch,
): Promise<void> {
  const columnNames = tables.find((table) => table.tableName === tableName)?.columnNames;
  if (!columnNames) throw new Error(`The schema has no table ${tableName}`);
  if (!rows.every((row) => hasExactColumns(row, columnNames))) {
    throw new Error(`A row of ${tableName} does not have exactly the columns ${columnNames.join(', ')}`);
  }
  await insertRows(sql, tableName, rows);
}

function createInvalidSnapshotError(cause: unknown): ArchiveError {
  return new ArchiveError('invalidSnapshot', `The snapshot is invalid. ${String(cause)}`, { cause });
}

async function loadSnapshot(
  connection: SqlConnection,
  { schemaVersion, readText }: ArchivedSnapshot,
  today: CalendarDate,
): Promise<void> {
  // The tables can come in any order, so the foreign keys are checked after the last row.
  await connection.executeScript('PRAGMA foreign_keys = OFF');
  for (const migration of MIGRATIONS.slice(0, schemaVersion)) await connection.executeScript(migration);
  const tables = await listTables(connection);
  const missingTableNames = new Set(tables.map(({ tableName }) => tableName));
  const parser = createSnapshotParser();

  async function insertChunk(chunk: string): Promise<void> {
    for (const batch of parser.parseChunk(chunk)) {
      await insertBatch(connection, tables, batch);
      missingTableNames.delete(batch.tableName);
    }
  }

  // After an invalid row the remaining text is still read, so that a damaged file is reported by its checksum.
  const insertErrors: unknown[] = [];
  await readText(async (chunk) => {
    if (insertErrors.length === 0) await insertChunk(chunk).catch((error) => insertErrors.push(error));
  });
  if (insertErrors.length > 0) throw createInvalidSnapshotError(insertErrors[0]);

  try {
    parser.assertComplete();
    if (missingTableNames.size > 0) throw new Error(`Missing tables: ${[...missingTableNames].join(', ')}`);
    await assertForeignKeys(connection);
    if (schemaVersion < MIGRATIONS.length) await applyMigrations(connection, schemaVersion, today);
    await assertDomainValues(connection);
  } catch (error) {
    throw createInvalidSnapshotError(error);
  }
}

/**
 * Rebuilds the database that `snapshot` was exported from on the empty `connection`, migrates it as an app update
 * would, and validates its values. On failure it closes the connection.
 */
export async function openArchivedSnapshot(
  connection: SqlConnection,
  snapshot: ArchivedSnapshot,
  today: CalendarDate,
): Promise<Database> {
  try {
    await loadSnapshot(connection, snapshot, today);
    return createDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Removes AI consent, and keeps every existing message out of later requests. */
export async function resetChatSharing(sql: SqlWriter): Promise<void> {
  await sql.runStatement('DELETE FROM aiConsent');
  await failPendingMessages(sql);
  await excludeMessagesFromContext(sql);
}
