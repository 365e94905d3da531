import { deleteAllRows } from '../../db/backup/tables';
import { runTransaction, type Database, type SqlWriter } from '../../db/database';
import { assertIntegrity, isDamageError } from '../../db/databaseDamage';
import { prepareConnection } from '../../db/openDatabase';
import type { TaskMonitor } from '../../lib/taskMonitor';
import type { Adapters } from '../../platform/adapters';
import type { SqlConnection } from '../../platform/sqlConnection';
import { retainFiles } from '../common/retainedFiles';
import { getToday } from '../services';
import { replaceDatabaseFiles } from './databaseFiles';

/** `database` is absent when it could not be opened. */
export interface RecoveryServices extends Adapters {
  database?: Database;
}

interface Rewrite {
  /** Fills the empty tables. It is called a second time if the first call finds the file damaged. */
  insertRows: (sql: SqlWriter) => Promise<void>;
  /** The files to keep for the owner if the database file is replaced, since their rows can no longer be exported. */
  retainedPaths: string[];
  /** Receives the progress of deleting the old rows. */
  deletionMonitor: TaskMonitor;
}

async function openConnection(adapters: Adapters): Promise<SqlConnection> {
  return prepareConnection(await adapters.openSqlConnection(), getToday(adapters));
}

async function replaceWithNewFile(adapters: Adapters, { insertRows, retainedPaths }: Rewrite): Promise<void> {
  await replaceDatabaseFiles(adapters, async () => {
    const connection = await openConnection(adapters);
    try {
      await runTransaction(connection, () => insertRows(connection));
    } finally {
      await connection.close();
    }
    await retainFiles(adapters.fileStore, retainedPaths);
  });
}

/**
 * Replaces all rows, or on failure none. SQLite cannot delete the rows of a damaged file, so a database that is
 * damaged or could not be opened is replaced with a new file.
 */
export async function rewriteDatabase(services: RecoveryServices, rewrite: Rewrite): Promise<void> {
  const { database, system } = services;
  if (!database) return replaceWithNewFile(services, rewrite);
  try {
    await database.write(async (sql) => {
      await deleteAllRows(sql, rewrite.deletionMonitor);
      // The deletion does not read the whole list of free pages. With empty tables this check is fast.
      await assertIntegrity(sql);
      await rewrite.insertRows(sql);
    });
  } catch (error) {
    if (!isDamageError(error)) throw error;
    system.logError(error);
    await database.reopen(
      () => replaceWithNewFile(services, rewrite),
      () => openConnection(services),
    );
  }
}
