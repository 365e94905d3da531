import { Pool, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';
import { ApiError } from './apiError';
import { applyMigrations } from './applyMigrations';

const DATABASE_TIMEOUT_MS = 5000;

export interface Database {
  /** Rejects with the `database_unavailable` ApiError on any failure. */
  runQuery: <Row extends QueryResultRow>(text: string, values?: unknown[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

// pg attaches the client, with its connection settings, to an error, so the object itself is never logged.
function describeDatabaseError(error: unknown): string {
  const { code, message } = error as NodeJS.ErrnoException;
  return [code, message].filter(Boolean).join(' ');
}

/** Migrates before the first successful query, so that the server can start while PostgreSQL is down. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. A client in use also rejects its query.
  pool.on('error', (error) => logger.warn({ detail: describeDatabaseError(error) }, 'Idle connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));

  let migration: Promise<void> | null = null;

  function ensureMigrated(): Promise<void> {
    migration ??= applyMigrations(pool).catch((error: unknown) => {
      migration = null;
      throw error;
    });
    return migration;
  }

  async function runQuery<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]> {
    try {
      await ensureMigrated();
      return (await pool.query<Row>(text, values)).rows;
    } catch (error) {
      throw new ApiError('database_unavailable', 'The database is unavailable', {
        logDetail: describeDatabaseError(error),
      });
    }
  }

  return { runQuery, close: () => pool.end() };
}
