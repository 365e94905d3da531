import type { Timestamp } from '../../domain/common/calendarDate';
import type { SqlReader, SqlWriter } from '../database';

/** The other fields of a decode are derived on each read, so that newer tables improve old entries. */
interface RecentVin {
  vin: string;
  decodedAt: Timestamp;
}

const MAX_RECENT_VIN_COUNT = 10;
const NEWEST_ROWS = `FROM vinDecodes ORDER BY decodedAt DESC, rowid DESC LIMIT ${MAX_RECENT_VIN_COUNT}`;

export function listRecentVins(sql: SqlReader): Promise<RecentVin[]> {
  return sql.selectRows(`SELECT * ${NEWEST_ROWS}`);
}

/** Moves `vin` to the top of the list, and deletes the rows past the list's limit. */
export async function upsertRecentVin(sql: SqlWriter, { vin, decodedAt }: RecentVin): Promise<void> {
  await sql.runStatement('REPLACE INTO vinDecodes (vin, decodedAt) VALUES (?, ?)', [vin, decodedAt]);
  await sql.runStatement(`DELETE FROM vinDecodes WHERE vin NOT IN (SELECT vin ${NEWEST_ROWS})`);
}

export function deleteRecentVins(sql: SqlWriter): Promise<void> {
  return sql.runStatement('DELETE FROM vinDecodes');
}
