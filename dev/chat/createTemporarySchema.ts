import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

// pg completes this URL from PGHOST, PGPORT, PGUSER and PGPASSWORD, or with localhost, 5432 and the OS user.
const DEFAULT_DATABASE_URL = `postgresql:///${process.env.PGDATABASE ?? 'postgres'}`;
const CONNECTION_TIMEOUT_MS = 5000;

export interface TemporarySchema {
  /** Its connections use only this schema. */
  databaseUrl: string;
  client: Client;
  dropSchema: () => Promise<void>;
}

/** Creates an empty schema for one test or benchmark, in the database of DATABASE_URL. */
export async function createTemporarySchema(): Promise<TemporarySchema> {
  const schemaName = `dashkeep_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${schemaName}`);

  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). Start a PostgreSQL ` +
        'server there, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  });
  await client.query(`CREATE SCHEMA ${schemaName}`);

  async function dropSchema(): Promise<void> {
    await client.query(`DROP SCHEMA ${schemaName} CASCADE`);
    await client.end();
  }

  return { databaseUrl: url.href, client, dropSchema };
}
