import { buildExpense, TODAY } from '../../../testing/builders';
import { createTestServices, seedExpense, seedVehicle } from '../../../testing/seeds';
import { addDays } from '../../domain/common/calendarDate';
import { listExpenseEntries } from '../expenses/expenseQueries';
import { insertExpenses } from '../expenses/expenseRepository';
import { createPagedReader, PAGE_SIZE } from '../paging';

const EXPENSES_PER_DAY = 3;

/** Stores `expenseCount` expenses, one a day of them a full tank, and returns a reader that counts every row of every query. */
async function createList(expenseCount) {
  const services = await createTestServices();
  const vehicle = await seedVehicle(services);
  const expenses = Array.from({ length: expenseCount }, (_, index) =>
    buildExpense({
      id: `expense-${index}`,
      vehicleId: vehicle.id,
      date: addDays(TODAY, Math.floor((index - expenseCount) / EXPENSES_PER_DAY)),
      ...(index % EXPENSES_PER_DAY === 0
        ? { odometer: index * 100, quantity: 20, isFullTank: true }
        : { category: 'parking' }),
    }),
  );
  await services.database.write((sql) => insertExpenses(sql, expenses));

  const readRows = createPagedReader(
    (sql, page) => listExpenseEntries(sql, { vehicleId: vehicle.id }, page),
    services.database,
  );
  let readRowCount = 0;
  async function selectRows(query, parameters) {
    const rows = await services.database.read((sql) => sql.selectRows(query, parameters));
    readRowCount += rows.length;
    return rows;
  }

  return {
    expectedIds: expenses.map(({ id }) => id).reverse(),
    addExpense: () => seedExpense(services, vehicle, { date: TODAY }),
    readIds: async (rowCount) => (await readRows({ selectRows }, rowCount)).map(({ id }) => id),
    getReadRowCount: () => readRowCount,
  };
}

async function scrollToEnd({ readIds }) {
  for (let rowCount = PAGE_SIZE; ; rowCount += PAGE_SIZE) {
    const ids = await readIds(rowCount);
    if (ids.length < rowCount) return ids;
  }
}

it('returns each row once when pages end inside a day', async () => {
  const list = await createList(180);

  expect(await scrollToEnd(list)).toEqual(list.expectedIds);
});

it.each([300, 1500])(
  'reads fewer than 2 rows for each of %d expenses while scrolling',
  async (expenseCount) => {
    const list = await createList(expenseCount);

    await scrollToEnd(list);

    expect(list.getReadRowCount()).toBeLessThan(2 * expenseCount);
  },
);

it('reloads the earlier pages after a write', async () => {
  const list = await createList(180);
  await list.readIds(100);

  const { id } = await list.addExpense();

  expect(await list.readIds(100)).toEqual([id, ...list.expectedIds.slice(0, 99)]);
});
