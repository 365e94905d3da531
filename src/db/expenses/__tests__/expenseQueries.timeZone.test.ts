import { createTestServices, seedExpense, seedRecord, seedVehicle } from '../../../../testing/seeds';
import { FIRST_PAGE } from '../../paging';
import { insertRows } from '../../rows';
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

it('gives the cost of a service record the jobs, reading and workshop of the record', async () => {
  const cost = { amountHundredths: 9000, currency: 'EUR' };
  await seedRecord(services, vehicle, { title: 'Brakes', odometer: 44_000, workshop: 'Kwik Fit', cost });

  expect(await readPage()).toMatchObject([{ description: 'Brakes', odometer: 44_000, workshop: 'Kwik Fit' }]);
});

it.each([0, null])('lists a fill with the amount %s, and counts it in no total', async (amountHundredths) => {
  await seedExpenses([{ amountHundredths, quantity: 28 }]);

  expect(await readPage()).toMatchObject([{ expense: { amountHundredths }, monthTotals: [] }]);
});

it.each(['parking', 'service'])('counts the attachments of a %s expense', async (category) => {
  const { id: expenseId, serviceRecordId, createdAt } = await seedExpense(services, vehicle, { category });
  const owner = serviceRecordId ? { serviceRecordId } : { expenseId };
  const attachment = {
    id: 'a1',
    position: 0,
    filePath: 'photos/a1.jpg',
    mediaType: 'photo',
    pageCount: 1,
    createdAt,
  };
  await services.database.write((sql) => insertRows(sql, 'attachments', [{ ...attachment, ...owner }]));

  expect(await readPage()).toMatchObject([{ attachmentCount: 1 }]);
});
