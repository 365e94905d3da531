import type { SqlValue } from '../../platform/sqlConnection';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows, selectValue } from '../rows';
import type { VehicleRowCounts } from '../vehicles/vehicleRepository';

/** The rows of every table, by table name. */
export type Snapshot = Record<string, Record<string, SqlValue>[]>;

export interface TableDefinition {
  tableName: string;
  columnNames: string[];
}

export interface EntityCounts extends VehicleRowCounts {
  vehicleCount: number;
}

/** Reads the tables from the schema, in creation order, so that a new table or column needs no change here. */
export async function listTables(sql: SqlReader): Promise<TableDefinition[]> {
  const columns = await sql.selectRows<{ tableName: string; columnName: string }>(
    `SELECT tables.name AS tableName, columns.name AS columnName
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*'
     ORDER BY tables.rowid, columns.cid`,
  );
  return [...new Set(columns.map(({ tableName }) => tableName))].map((tableName) => ({
    tableName,
    columnNames: columns
      .filter((column) => column.tableName === tableName)
      .map(({ columnName }) => columnName),
  }));
}

export async function readSnapshot(sql: SqlReader): Promise<Snapshot> {
  const snapshot: Snapshot = {};
  for (const { tableName, columnNames } of await listTables(sql)) {
    snapshot[tableName] = await sql.selectRows(
      `SELECT ${columnNames.join(', ')} FROM ${tableName} ORDER BY rowid`,
    );
  }
  return snapshot;
}

export async function deleteAllRows(sql: SqlWriter): Promise<void> {
  // A table is created after those that it references, so the reverse order leaves nothing to cascade.
  for (const { tableName } of (await listTables(sql)).reverse()) {
    await sql.runStatement(`DELETE FROM ${tableName}`);
  }
}

/** The property names of the rows become SQL identifiers, so `snapshot` must not be unvalidated input. */
export async function replaceAllRows(sql: SqlWriter, snapshot: Snapshot): Promise<void> {
  // Foreign keys are checked at the commit, which also resets this pragma.
  await sql.runStatement('PRAGMA defer_foreign_keys = ON');
  await deleteAllRows(sql);
  for (const { tableName } of await listTables(sql))
    await insertRows(sql, tableName, snapshot[tableName] ?? []);
}

async function listFileTableNames(sql: SqlReader): Promise<string[]> {
  const tables = await listTables(sql);
  return tables
    .filter(({ columnNames }) => columnNames.includes('filePath'))
    .map(({ tableName }) => tableName);
}

/** Returns the distinct values of every `filePath` column. */
export async function listReferencedPaths(sql: SqlReader): Promise<string[]> {
  const queries = (await listFileTableNames(sql)).map(
    (tableName) => `SELECT filePath FROM ${tableName} WHERE filePath IS NOT NULL`,
  );
  const rows = await sql.selectRows<{ filePath: string }>(queries.join(' UNION '));
  return rows.map(({ filePath }) => filePath);
}

export async function renameReferencedPath(sql: SqlWriter, oldPath: string, newPath: string): Promise<void> {
  for (const tableName of await listFileTableNames(sql)) {
    await sql.runStatement(`UPDATE ${tableName} SET filePath = ? WHERE filePath = ?`, [newPath, oldPath]);
  }
}

async function countRows(sql: SqlReader, tableName: string): Promise<number> {
  return (await selectValue<number>(sql, `SELECT count(*) FROM ${tableName}`)) ?? 0;
}

export async function countEntities(sql: SqlReader): Promise<EntityCounts> {
  return {
    vehicleCount: await countRows(sql, 'vehicles'),
    reminderCount: await countRows(sql, 'reminders'),
    serviceRecordCount: await countRows(sql, 'serviceRecords'),
    expenseCount: await countRows(sql, 'expenses'),
    documentCount: await countRows(sql, 'documents'),
  };
}
