// A snapshot is the JSON text of an object that has an array of rows for each table.
import type { SqlReader } from '../database';
import { selectValue } from '../rows';
import { listTables, readPages } from './tables';

/** Returns the approximate size of the snapshot in bytes, without transferring any row to JavaScript. */
export async function estimateSnapshotSize(sql: SqlReader): Promise<number> {
  let size = 0;
  for (const { tableName, columnNames } of await listTables(sql)) {
    const rowJson = `json_object(${columnNames.map((name) => `'${name}', ${name}`).join(', ')})`;
    const rowsSize = await selectValue<number>(
      sql,
      `SELECT sum(octet_length(${rowJson}) + 1) FROM ${tableName}`,
    );
    size += `"${tableName}":[],`.length + (rowsSize ?? 0);
  }
  return size;
}

/** Passes the snapshot to `writeText` in pieces. SQLite's own JSON is not used, because it rounds to 15 digits. */
export async function writeSnapshot(
  sql: SqlReader,
  writeText: (text: string) => Promise<void>,
): Promise<void> {
  for (const [tableIndex, { tableName }] of (await listTables(sql)).entries()) {
    await writeText(`${tableIndex === 0 ? '{' : ','}"${tableName}":[`);
    await readPages(sql, tableName, (rows, pageIndex) =>
      writeText((pageIndex === 0 ? '' : ',') + rows.map((row) => JSON.stringify(row)).join()),
    );
    await writeText(']');
  }
  await writeText('}');
}
