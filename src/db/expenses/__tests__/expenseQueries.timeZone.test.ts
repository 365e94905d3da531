import { createTestServices, seedExpense, seedVehicle } from '../../../../testing/seeds';
import { FIRST_PAGE } from '../../paging';
import { listExpenseEntries } from '../expenseQueries';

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
  return services.database.read((sql) => listExpenseEntries(sql, filter, { ...FIRST_PAGE, rowLimit }));
}

async function searchNotes(searchText) {
  return (await readPage({ searchText })).map(({ expense }) => expense.note);
}

it('counts an expense of 1 September in September', async () => {
  await seedExpenses([{ date: '2026-09-01' }]);

  expect((await readPage())[0].monthTotals).toMatchObject([{ month: '2026-09' }]);
});

it('totals a whole month when the page ends inside it', async () => {
  await seedExpenses([
    { date: '2026-09-01', amountHundredths: 100 },
    { date: '2026-09-30', amountHundredths: 250 },
  ]);

  expect((await readPage({}, 1))[0].monthTotals).toMatchObject([{ amountHundredths: 350 }]);
});

it('gives the last fill of a page its economy from fills beyond the page', async () => {
  await seedExpenses([
    { date: '2026-08-01', odometer: 1000, quantity: 40, isFullTank: true },
    { date: '2026-09-01', odometer: 1300, quantity: 10 },
    { date: '2026-10-01', odometer: 1600, quantity: 26, isFullTank: true },
  ]);

  expect((await readPage({}, 1))[0].tankInterval).toMatchObject({ distance: 600, quantity: 36 });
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
