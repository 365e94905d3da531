import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Pool } from 'pg';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

/** Applies the new files of the migrations directory in name order, in one transaction. */
export async function applyMigrations(pool: Pool): Promise<void> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((name) => name.endsWith('.sql')).sort();
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    // Serializes instances that start together.
    await client.query("SELECT pg_advisory_xact_lock(hashtext('dashkeep_migrations'))");
    await client.query('CREATE TABLE IF NOT EXISTS applied_migrations (file_name text PRIMARY KEY)');
    for (const fileName of fileNames) {
      const { rowCount } = await client.query(
        'INSERT INTO applied_migrations (file_name) VALUES ($1) ON CONFLICT DO NOTHING',
        [fileName],
      );
      if (rowCount === 0) continue;
      await client.query(await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
    }
    await client.query('COMMIT');
  } finally {
    // Destroying the connection rolls back an uncommitted transaction.
    client.release(true);
  }
}
