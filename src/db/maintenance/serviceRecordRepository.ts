import type { MaintenanceRecord, RecordWithCost } from '../../domain/maintenance/serviceRecord';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows, selectRow, upsertRow } from '../rows';
import { createSearchPattern } from '../searchPattern';

interface RecordWithCostRow extends MaintenanceRecord {
  amountHundredths: number | null;
  currency: string | null;
}

const SELECT_RECORDS_WITH_COST = `
  SELECT record.*, expense.amountHundredths, expense.currency
  FROM maintenanceRecords AS record LEFT JOIN expenses AS expense ON expense.maintenanceRecordId = record.id`;

function toRecordWithCost({ amountHundredths, currency, ...record }: RecordWithCostRow): RecordWithCost {
  return { ...record, cost: amountHundredths && currency ? { amountHundredths, currency } : null };
}

export function insertMaintenanceRecords(sql: SqlWriter, records: MaintenanceRecord[]): Promise<void> {
  return insertRows(sql, 'maintenanceRecords', records);
}

export function upsertMaintenanceRecord(sql: SqlWriter, record: MaintenanceRecord): Promise<void> {
  return upsertRow(sql, 'maintenanceRecords', record);
}

/** The deletion cascades to the record's cost expense. */
export function deleteMaintenanceRecord(sql: SqlWriter, recordId: string): Promise<void> {
  return sql.runStatement('DELETE FROM maintenanceRecords WHERE id = ?', [recordId]);
}

export async function findRecordWithCost(sql: SqlReader, recordId: string): Promise<RecordWithCost | null> {
  const row = await selectRow<RecordWithCostRow>(sql, `${SELECT_RECORDS_WITH_COST} WHERE record.id = ?`, [
    recordId,
  ]);
  return row && toRecordWithCost(row);
}

/** Returns the newest records whose title or notes contain `searchText`. */
export async function listRecordsWithCost(
  sql: SqlReader,
  { vehicleId, searchText }: { vehicleId: string; searchText: string },
  rowLimit: number,
): Promise<RecordWithCost[]> {
  const rows = await sql.selectRows<RecordWithCostRow>(
    `${SELECT_RECORDS_WITH_COST}
     WHERE record.vehicleId = ?1 AND (record.title GLOB ?2 OR record.notes GLOB ?2)
     ORDER BY record.date DESC, record.odometer DESC LIMIT ?3`,
    [vehicleId, createSearchPattern(searchText), rowLimit],
  );
  return rows.map(toRecordWithCost);
}
