import type { SqlReader } from './database';
import { selectValue } from './rows';

// The texts of SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite passes on SQLite's text, but not always its result code.
const DAMAGE_MESSAGE = /database disk image is malformed|malformed database schema|file is not a database/;

class FailedIntegrityCheckError extends Error {}

/** Returns true if `error` was caused by a damaged database file, which neither a retry nor free storage repairs. */
export function isDamageError(error: unknown): boolean {
  return error instanceof FailedIntegrityCheckError || DAMAGE_MESSAGE.test(String(error));
}

/** Reads every page that is in use, so it is too slow for a launch. */
export async function assertIntegrity(sql: SqlReader): Promise<void> {
  const result = await selectValue<string>(sql, 'PRAGMA quick_check(1)');
  if (result !== 'ok') throw new FailedIntegrityCheckError(`quick_check returned "${result}", expected "ok"`);
}
