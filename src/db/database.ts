import { createTaskQueue } from '../lib/taskQueue';
import type { SqlConnection } from '../platform/sqlConnection';
import { isDamageError } from './databaseDamage';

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
  /** Returns true once a read or a write has found the database file damaged, and until the file is replaced. */
  isDamaged: () => boolean;
  /** Calls `listener` when the result of `isDamaged` may have changed. Returns the function that unsubscribes. */
  subscribeToDamage: (listener: () => void) => () => void;
  /** Closes the connection for the duration of `replaceFiles`. Reads and writes wait until it is open again. */
  reopen: (replaceFiles: () => Promise<void>, openConnection: () => Promise<SqlConnection>) => Promise<void>;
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

function addListener(listeners: Set<() => void>, listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createDatabase(initialConnection: SqlConnection): Database {
  const enqueueTask = createTaskQueue();
  const writeListeners = new Set<() => void>();
  const damageListeners = new Set<() => void>();
  let connection = initialConnection;
  let writeCount = 0;
  let isDamaged = false;

  function publishWrite(): void {
    writeCount += 1;
    writeListeners.forEach((listener) => listener());
  }

  function setDamaged(value: boolean): void {
    isDamaged = value;
    damageListeners.forEach((listener) => listener());
  }

  function recordFailure(error: unknown): never {
    if (isDamageError(error)) setDamaged(true);
    throw error;
  }

  return {
    read: (query) => enqueueTask(() => query(connection)).catch(recordFailure),
    write: async (operation) => {
      const result = await enqueueTask(() => runTransaction(connection, () => operation(connection))).catch(
        recordFailure,
      );
      publishWrite();
      return result;
    },
    getWriteCount: () => writeCount,
    subscribeToWrites: (listener) => addListener(writeListeners, listener),
    purgeDeletedContent: () => enqueueTask(() => connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)')),
    isDamaged: () => isDamaged,
    subscribeToDamage: (listener) => addListener(damageListeners, listener),
    reopen: async (replaceFiles, openConnection) => {
      await enqueueTask(async () => {
        await connection.close();
        try {
          await replaceFiles();
        } finally {
          connection = await openConnection();
        }
      });
      setDamaged(false);
      publishWrite();
    },
    close: () => enqueueTask(() => connection.close()),
  };
}
