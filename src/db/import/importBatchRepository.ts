import type { Timestamp } from '../../domain/common/calendarDate';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows, selectValue } from '../rows';

/** One import of one file. */
interface ImportBatch {
  id: string;
  fileName: string;
  importedAt: Timestamp;
}

export interface PastImport extends ImportBatch {
  /** The number of its entries that still exist. A service record and its cost count as one. */
  entryCount: number;
  vehicleIds: string[];
}

const ENTRY_TABLES = ['expenses', 'serviceRecords', 'odometerReadings'];
const IMPORTED_ENTRIES = `(
  SELECT importBatchId, vehicleId FROM expenses WHERE importBatchId IS NOT NULL AND serviceRecordId IS NULL
  UNION ALL SELECT importBatchId, vehicleId FROM serviceRecords WHERE importBatchId IS NOT NULL
  UNION ALL SELECT importBatchId, vehicleId FROM odometerReadings WHERE importBatchId IS NOT NULL
)`;

export function insertImportBatch(sql: SqlWriter, batch: ImportBatch): Promise<void> {
  return insertRows(sql, 'importBatches', [batch]);
}

/** Returns the imports that still have an entry, the latest first. */
export async function listPastImports(sql: SqlReader): Promise<PastImport[]> {
  const rows = await sql.selectRows<Omit<PastImport, 'vehicleIds'> & { vehicleIds: string }>(
    `SELECT importBatches.*, count(*) AS entryCount, json_group_array(DISTINCT vehicleId) AS vehicleIds
     FROM importBatches JOIN ${IMPORTED_ENTRIES} ON importBatchId = id
     GROUP BY id ORDER BY importedAt DESC, importBatches.rowid DESC`,
  );
  return rows.map((row) => ({ ...row, vehicleIds: JSON.parse(row.vehicleIds) as string[] }));
}

/** Returns each vehicle that has entries of the import or was created by it. */
export function listBatchVehicles(
  sql: SqlReader,
  batchId: string,
): Promise<{ id: string; importBatchId: string | null }[]> {
  return sql.selectRows(
    `SELECT id, importBatchId FROM vehicles
     WHERE importBatchId = ?1 OR id IN (SELECT vehicleId FROM ${IMPORTED_ENTRIES} WHERE importBatchId = ?1)`,
    [batchId],
  );
}

/** It must run inside `changeVehicleHistory`. */
export async function deleteBatchEntries(sql: SqlWriter, batchId: string, vehicleId: string): Promise<void> {
  for (const table of ENTRY_TABLES)
    await sql.runStatement(`DELETE FROM ${table} WHERE importBatchId = ? AND vehicleId = ?`, [
      batchId,
      vehicleId,
    ]);
}

export function deleteImportBatch(sql: SqlWriter, batchId: string): Promise<void> {
  return sql.runStatement('DELETE FROM importBatches WHERE id = ?', [batchId]);
}

/** Returns whether any row belongs to the vehicle. The tables come from the schema, so a new one is never overlooked. */
export async function isVehicleReferenced(sql: SqlReader, vehicleId: string): Promise<boolean> {
  const tables = await sql.selectRows<{ name: string }>(
    `SELECT name FROM sqlite_schema, pragma_foreign_key_list(name) WHERE type = 'table' AND "from" = 'vehicleId'`,
  );
  const conditions = tables.map(({ name }) => `EXISTS (SELECT 1 FROM ${name} WHERE vehicleId = ?1)`);
  return Boolean(await selectValue(sql, `SELECT ${conditions.join(' OR ')}`, [vehicleId]));
}
