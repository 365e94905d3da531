import type { CalendarDate } from '../../domain/common/calendarDate';
import type { RecurringExpense } from '../../domain/recurring/recurringExpense';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows, selectRow, updateRow } from '../rows';

/** Without `vehicleId`, returns the series of all vehicles. Those of an archived vehicle are never returned. */
export function listRecurringExpenses(sql: SqlReader, vehicleId?: string): Promise<RecurringExpense[]> {
  return sql.selectRows(
    `SELECT series.* FROM recurringExpenses AS series JOIN vehicles ON vehicles.id = vehicleId
     WHERE vehicleId = coalesce(?, vehicleId) AND archivedAt IS NULL ORDER BY series.rowid`,
    [vehicleId ?? null],
  );
}

export function findRecurringExpense(sql: SqlReader, id: string): Promise<RecurringExpense | null> {
  return selectRow(sql, 'SELECT * FROM recurringExpenses WHERE id = ?', [id]);
}

/** Inserts `series`, and links the stored expense `firstExpenseId` to it. */
export async function insertRecurringExpense(
  sql: SqlWriter,
  series: RecurringExpense,
  firstExpenseId: string,
): Promise<void> {
  await insertRows(sql, 'recurringExpenses', [series]);
  await updateRow(sql, 'expenses', firstExpenseId, { recurringExpenseId: series.id });
}

export function updateRecurringExpense(
  sql: SqlWriter,
  id: string,
  changes: Partial<RecurringExpense>,
): Promise<void> {
  return updateRow(sql, 'recurringExpenses', id, changes);
}

/** Ends each series of the vehicle on `endDate`, unless it ends earlier. */
export function stopRecurringExpenses(
  sql: SqlWriter,
  vehicleId: string,
  endDate: CalendarDate,
): Promise<void> {
  return sql.runStatement(
    'UPDATE recurringExpenses SET endDate = min(coalesce(endDate, ?1), ?1) WHERE vehicleId = ?2',
    [endDate, vehicleId],
  );
}

export function deleteRecurringExpenseRow(sql: SqlWriter, id: string): Promise<void> {
  return sql.runStatement('DELETE FROM recurringExpenses WHERE id = ?', [id]);
}
