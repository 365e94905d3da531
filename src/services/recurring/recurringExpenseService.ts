import type { SqlWriter } from '../../db/database';
import { insertExpenses } from '../../db/expenses/expenseRepository';
import {
  deleteRecurringExpenseRow,
  insertRecurringExpense,
  listRecurringExpenses,
  updateRecurringExpense,
} from '../../db/recurring/recurringExpenseRepository';
import { EMPTY_EXPENSE_DETAILS, findCost, type Expense } from '../../domain/expenses/expense';
import { listDueDates, type RecurringExpense } from '../../domain/recurring/recurringExpense';
import type { RecurringExpenseChanges } from '../../domain/recurring/recurringExpenseForm';
import { findSchedule, type Repeat } from '../../domain/recurring/repeat';
import { getToday, type Services } from '../services';

/** An occurrence has no reading and is no fill, so it does not need `changeVehicleHistory`. */
async function insertDueOccurrences(
  sql: SqlWriter,
  services: Services,
  series: RecurringExpense,
): Promise<void> {
  const dates = listDueDates(series, getToday(services));
  const lastOccurrenceDate = dates.at(-1);
  if (!lastOccurrenceDate) return;

  const { id: recurringExpenseId, vehicleId, category, amountHundredths, currency, note } = series;
  const createdAt = services.clock.getNow().toISOString();
  const details = { recurringExpenseId, vehicleId, category, amountHundredths, currency, note, createdAt };
  await insertExpenses(
    sql,
    dates.map((date) => ({ ...EMPTY_EXPENSE_DETAILS, ...details, id: services.generateId(), date })),
  );
  await updateRecurringExpense(sql, recurringExpenseId, { lastOccurrenceDate });
}

/** Adds the occurrences of every series up to today. It does not write when none is due. */
export async function addDueOccurrences(services: Services): Promise<void> {
  const recurringExpenses = await services.database.read(listRecurringExpenses);
  if (recurringExpenses.every((series) => listDueDates(series, getToday(services)).length === 0)) return;
  await services.database.write(async (sql) => {
    // A concurrent call can add the same occurrences first, so the transaction reads the series again.
    for (const series of await listRecurringExpenses(sql)) await insertDueOccurrences(sql, services, series);
  });
}

/**
 * Makes the stored `expense` the first occurrence of a new series, and adds the occurrences up to today. It runs in
 * the transaction that saves `expense`, and does nothing when that does not repeat or already has a series.
 */
export async function startRecurringExpense(
  sql: SqlWriter,
  services: Services,
  expense: Expense,
  repeat: Repeat,
): Promise<void> {
  const { vehicleId, category, date, note } = expense;
  const schedule = findSchedule({ category, date, repeat });
  const cost = findCost(expense);
  if (!schedule || !cost || expense.recurringExpenseId) return;

  const series = { id: services.generateId(), vehicleId, category, note, ...cost, ...schedule };
  await insertRecurringExpense(sql, series, expense.id);
  await insertDueOccurrences(sql, services, series);
}

/** `changes` apply to later occurrences. Those already added stay as they are. */
export function editRecurringExpense(
  { database }: Services,
  id: string,
  changes: Partial<RecurringExpenseChanges>,
): Promise<void> {
  return database.write((sql) => updateRecurringExpense(sql, id, changes));
}

export function stopRecurringExpense(services: Services, id: string): Promise<void> {
  return editRecurringExpense(services, id, { endDate: getToday(services) });
}

/** The occurrences stay, as ordinary expenses. */
export function deleteRecurringExpense({ database }: Services, id: string): Promise<void> {
  return database.write((sql) => deleteRecurringExpenseRow(sql, id));
}
