import { upsertExpense } from '../../db/expenses/expenseRepository';
import { raiseOdometerForEntry } from '../../db/odometer/odometerRepository';
import { EMPTY_EXPENSE_DETAILS, type Expense } from '../../domain/expenses/expense';
import type { Services } from '../services';

type RequiredExpenseField = 'vehicleId' | 'date' | 'category' | 'amountHundredths' | 'currency';

/** Inserts the expense, or replaces the one with its `id`. A higher odometer also updates the vehicle. */
export function saveExpense(
  { clock, database, generateId }: Services,
  details: Pick<Expense, RequiredExpenseField> & Partial<Expense>,
): Promise<Expense> {
  const expense: Expense = {
    id: generateId(),
    createdAt: clock.getNow().toISOString(),
    ...EMPTY_EXPENSE_DETAILS,
    ...details,
  };
  return database.write(async (sql) => {
    await raiseOdometerForEntry(sql, 'expenses', expense);
    await upsertExpense(sql, expense);
    return expense;
  });
}
