import { createTestServices, seedExpense, seedVehicle } from '../../../../testing/seeds';
import { findDistanceSpending, getExpensePage } from '../expenseQueries';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services);
});

async function seedExpenses(expenses) {
  for (const expense of expenses) await seedExpense(services, vehicle, expense);
}

function readPage(filter = {}, rowLimit = 50) {
  return services.database.read((sql) => getExpensePage(sql, filter, rowLimit));
}

async function searchNotes(searchText) {
  return (await readPage({ searchText })).entries.map(({ expense }) => expense.note);
}

it('counts an expense of 1 September in September', async () => {
  await seedExpenses([{ date: '2026-09-01' }]);

  expect((await readPage()).monthTotals).toMatchObject([{ month: '2026-09' }]);
});

it('totals a whole month when the page ends inside it', async () => {
  await seedExpenses([
    { date: '2026-09-01', amountHundredths: 100 },
    { date: '2026-09-30', amountHundredths: 250 },
  ]);

  expect((await readPage({}, 1)).monthTotals).toMatchObject([{ amountHundredths: 350 }]);
});

it('gives the last fill of a page its economy from fills beyond the page', async () => {
  await seedExpenses([
    { date: '2026-08-01', odometer: 1000, quantity: 40, isFullTank: true },
    { date: '2026-09-01', odometer: 1300, quantity: 10 },
    { date: '2026-10-01', odometer: 1600, quantity: 26, isFullTank: true },
  ]);

  expect((await readPage({}, 1)).entries[0].tankInterval).toMatchObject({ distance: 600, quantity: 36 });
});

it.each([
  { quantity: 10, energyType: 'secondFuel' },
  { energyType: 'electricity', quantity: 10 },
  { energyType: 'cng', quantity: 10 },
])('excludes %j from the economy of the main fuel', async (otherFuel) => {
  await seedExpenses([
    { odometer: 1000, quantity: 40, isFullTank: true },
    otherFuel,
    { odometer: 1500, quantity: 30, isFullTank: true },
  ]);

  expect((await readPage()).entries[0].tankInterval.quantity).toBe(30);
});

it('finds a note in any letter case, including non-ASCII letters', async () => {
  await seedExpenses([{ note: 'Ölwechsel' }, { note: 'Parking' }]);

  expect(await searchNotes('öLW')).toEqual(['Ölwechsel']);
});

it('finds words that have other words between them', async () => {
  await seedExpenses([{ note: 'Oil and filter' }, { note: 'Oil' }]);

  expect(await searchNotes('oil  filter')).toEqual(['Oil and filter']);
});

it.each(['%', '_', '*', '?', '[', ']', '[a-z]', '^', "'", '\\'])(
  'searches for %s literally',
  async (text) => {
    await seedExpenses([{ note: `x${text}y` }, { note: 'plain' }]);

    expect(await searchNotes(text)).toEqual([`x${text}y`]);
  },
);

it('relates a distance only to the expenses between its readings', async () => {
  await seedExpenses([
    { date: '2026-08-01', category: 'insurance', amountHundredths: 50_000 },
    { date: '2026-09-01', odometer: 1000, amountHundredths: 7000 },
    { date: '2026-09-15', odometer: 1500, amountHundredths: 6000 },
  ]);

  const spending = await services.database.read((sql) =>
    findDistanceSpending(sql, vehicle, { startDate: '2026-01-01', endDate: '2026-12-31' }),
  );

  expect(spending).toEqual({ distance: 500, totals: [{ amountHundredths: 6000, currency: 'EUR' }] });
});
