import type { Expense } from '../../domain/expenses/expense';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows, selectRow, selectValue, upsertRow, type StoredRow } from '../rows';

export function toExpense(row: StoredRow<Expense>): Expense {
  return {
    ...row,
    isFullTank: Boolean(row.isFullTank),
    hasMissedFill: Boolean(row.hasMissedFill),
    isOdometerConfirmed: Boolean(row.isOdometerConfirmed),
  };
}

export function upsertExpense(sql: SqlWriter, expense: Expense): Promise<void> {
  return upsertRow(sql, 'expenses', expense);
}

export function insertExpenses(sql: SqlWriter, expenses: Expense[]): Promise<void> {
  return insertRows(sql, 'expenses', expenses);
}

export function deleteExpenseRow(sql: SqlWriter, expenseId: string): Promise<void> {
  return sql.runStatement('DELETE FROM expenses WHERE id = ?', [expenseId]);
}

export async function findRecordExpense(sql: SqlReader, recordId: string): Promise<Expense | null> {
  const row = await selectRow<StoredRow<Expense>>(sql, 'SELECT * FROM expenses WHERE serviceRecordId = ?', [
    recordId,
  ]);
  return row && toExpense(row);
}

export async function findExpense(sql: SqlReader, expenseId: string): Promise<Expense | null> {
  const row = await selectRow<StoredRow<Expense>>(sql, 'SELECT * FROM expenses WHERE id = ?', [expenseId]);
  return row && toExpense(row);
}

/** Returns whether the vehicle has a fill with a quantity, without which no period has a fuel figure. */
export async function hasMeasuredFill(sql: SqlReader, vehicleId: string): Promise<boolean> {
  return Boolean(
    await selectValue(
      sql,
      "SELECT EXISTS (SELECT 1 FROM expenses WHERE vehicleId = ? AND category = 'fuel' AND quantity IS NOT NULL)",
      [vehicleId],
    ),
  );
}
