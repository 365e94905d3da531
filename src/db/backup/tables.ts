import { createProgressReporter, type TaskMonitor } from '../../lib/taskMonitor';
import type { SqlValue } from '../../platform/sqlConnection';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows, selectValue } from '../rows';
import type { VehicleRowCounts } from '../vehicles/vehicleRepository';

export type Row = Record<string, SqlValue>;

export interface TableDefinition {
  tableName: string;
  columnNames: string[];
}

export interface EntityCounts extends VehicleRowCounts {
  vehicleCount: number;
}

const PAGE_ROW_COUNT = 200;

const TABLES_QUERY = `
  SELECT name AS tableName,
    (SELECT group_concat(name ORDER BY cid) FROM pragma_table_info(tables.name)) AS columnList,
    (SELECT group_concat("table") FROM pragma_foreign_key_list(tables.name)) AS parentList
  FROM sqlite_schema AS tables WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY rowid`;

/**
 * Reads the tables from the schema, so that a new table or column needs no change here. Each table follows those that
 * it references: inserting in this order and deleting in the reverse order spares SQLite the search for child rows,
 * which is a full scan for a foreign key without an index.
 */
export async function listTables(sql: SqlReader): Promise<TableDefinition[]> {
  const rows = await sql.selectRows<{ tableName: string; columnList: string; parentList: string | null }>(
    TABLES_QUERY,
  );
  const unvisitedRows = new Map(rows.map((row) => [row.tableName, row]));
  const tables: TableDefinition[] = [];

  function visitTable(tableName: string): void {
    const row = unvisitedRows.get(tableName);
    if (!row) return;
    unvisitedRows.delete(tableName);
    row.parentList?.split(',').forEach(visitTable);
    tables.push({ tableName, columnNames: row.columnList.split(',') });
  }

  for (const { tableName } of rows) visitTable(tableName);
  return tables;
}

/** Passes the rows of a table to `handlePage` in insertion order, and holds only one page of them in memory. */
export async function readPages(
  sql: SqlReader,
  tableName: string,
  handlePage: (rows: Row[], pageIndex: number) => Promise<void>,
): Promise<void> {
  const pageClauses = `FROM ${tableName} WHERE rowid >= ? ORDER BY rowid`;
  let firstRowId = await selectValue<number>(sql, `SELECT min(rowid) FROM ${tableName}`);
  for (let pageIndex = 0; firstRowId !== null; pageIndex += 1) {
    await handlePage(
      await sql.selectRows(`SELECT * ${pageClauses} LIMIT ${PAGE_ROW_COUNT}`, [firstRowId]),
      pageIndex,
    );
    firstRowId = await selectValue<number>(
      sql,
      `SELECT rowid ${pageClauses} LIMIT 1 OFFSET ${PAGE_ROW_COUNT}`,
      [firstRowId],
    );
  }
}

async function countRows(sql: SqlReader, tableName: string): Promise<number> {
  return (await selectValue<number>(sql, `SELECT count(*) FROM ${tableName}`)) ?? 0;
}

export async function deleteAllRows(sql: SqlWriter, monitor: TaskMonitor): Promise<void> {
  const tables = await listTables(sql);
  const reportProgress = createProgressReporter(monitor, tables.length);
  for (const { tableName } of tables.reverse()) {
    await sql.runStatement(`DELETE FROM ${tableName}`);
    await reportProgress(1);
  }
}

/** `target` must have the same schema as `source`, and no rows. */
export async function copyAllRows(source: SqlReader, target: SqlWriter, monitor: TaskMonitor): Promise<void> {
  const tables = await listTables(source);
  let totalRowCount = 0;
  for (const { tableName } of tables) totalRowCount += await countRows(source, tableName);

  const reportProgress = createProgressReporter(monitor, totalRowCount);
  for (const { tableName } of tables) {
    await readPages(source, tableName, async (rows) => {
      await insertRows(target, tableName, rows);
      await reportProgress(rows.length);
    });
  }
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
