import type { Expense } from '../src/domain/expenses/expense';
import type { Repeat } from '../src/domain/recurring/repeat';
import type { Vehicle } from '../src/domain/vehicles/vehicle';
import { saveExpense } from '../src/services/expenses/expenseService';
import type { Services } from '../src/services/services';
import { buildExpense } from './builders';
import { readTable } from './seeds';

const MONTHLY: Repeat = { interval: 'monthly', endDate: null };

/** Stores a monthly lease of 300 that starts on 5 January 2027, and returns the id of its series. */
export async function seedRecurringExpense(
  services: Services,
  vehicle: Vehicle,
  overrides: Partial<Expense> = {},
) {
  const expense = buildExpense({
    id: services.generateId(),
    vehicleId: vehicle.id,
    date: '2027-01-05',
    category: 'loan',
    amountHundredths: 30_000,
    ...overrides,
  });
  await saveExpense(services, expense, [], MONTHLY);
  return (await readTable(services, 'recurringExpenses')).at(-1)?.id;
}
