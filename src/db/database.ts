import { createTaskQueue } from '../lib/taskQueue';
import type { SqlConnection } from '../platform/sqlConnection';

export type SqlReader = Pick<SqlConnection, 'selectRows'>;
export type SqlWriter = Pick<SqlConnection, 'selectRows' | 'runStatement'>;

/**
 * Serializes all access to one connection, so that no query joins another caller's transaction.
 * A callback must use its `sql` argument: awaiting `read` or `write` inside it deadlocks.
 */
export interface Database {
  read: <Result>(query: (sql: SqlReader) => Promise<Result>) => Promise<Result>;
  /** Runs `operation` in one transaction, and notifies subscribers after the commit. */
  write: <Result>(operation: (sql: SqlWriter) => Promise<Result>) => Promise<Result>;
  /** Returns the number of writes committed since the database was opened. */
  getWriteCount: () => number;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToWrites: (listener: () => void) => () => void;
  /** Truncates the write-ahead log, which retains deleted content despite `secure_delete`. */
  purgeDeletedContent: () => Promise<void>;
  close: () => Promise<void>;
}

export async function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK then fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const enqueueTask = createTaskQueue();
  const listeners = new Set<() => void>();
  let writeCount = 0;

  return {
    read: (query) => enqueueTask(() => query(connection)),
    write: async (operation) => {
      const result = await enqueueTask(() => runTransaction(connection, () => operation(connection)));
      writeCount += 1;
      listeners.forEach((listener) => listener());
      return result;
    },
    getWriteCount: () => writeCount,
    subscribeToWrites: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    purgeDeletedContent: () => enqueueTask(() => connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)')),
    close: () => enqueueTask(connection.close),
  };
}
