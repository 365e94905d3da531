import { seedRecurringExpense } from '../../../../testing/seedRecurringExpense';
import { createTestServices, readTable, seedVehicle } from '../../../../testing/seeds';
import { deleteExpense } from '../../expenses/expenseService';
import { archiveVehicle, unarchiveVehicle } from '../../vehicles/vehicleService';
import {
  addDueOccurrences,
  deleteRecurringExpense,
  editRecurringExpense,
  stopRecurringExpense,
} from '../recurringExpenseService';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services);
});

function addOccurrencesOn(date) {
  services.clock.setNow(`${date}T12:00`);
  return addDueOccurrences(services);
}

async function readColumn(column) {
  return (await readTable(services, 'expenses')).map((expense) => expense[column]);
}

it('adds the past occurrences of a back-dated series at once', async () => {
  await seedRecurringExpense(services, vehicle, { date: '2026-11-08' });

  expect(await readColumn('date')).toEqual(['2026-11-08', '2026-12-08', '2027-01-08']);
});

it('copies the cost and the note to an occurrence, but not the reading', async () => {
  const recurringExpenseId = await seedRecurringExpense(services, vehicle, {
    note: 'Lease',
    currency: 'CHF',
    odometer: 43_900,
  });

  await addOccurrencesOn('2027-02-05');

  expect(await readTable(services, 'expenses')).toMatchObject([
    { recurringExpenseId },
    { recurringExpenseId, amountHundredths: 30_000, currency: 'CHF', note: 'Lease', odometer: null },
  ]);
});

it.each(['fuel', 'service'])('starts no series for %s', async (category) => {
  await seedRecurringExpense(services, vehicle, { category });

  expect(await readTable(services, 'recurringExpenses')).toEqual([]);
});

it('adds each occurrence once for concurrent calls', async () => {
  await seedRecurringExpense(services, vehicle);

  await Promise.all([addOccurrencesOn('2027-03-20'), addOccurrencesOn('2027-03-20')]);

  expect(await readColumn('date')).toEqual(['2027-01-05', '2027-02-05', '2027-03-05']);
});

it('adds each occurrence once when the date moves back and forward again', async () => {
  await seedRecurringExpense(services, vehicle);

  for (const date of ['2027-02-05', '2027-02-04', '2027-02-05']) await addOccurrencesOn(date);

  expect(await readColumn('date')).toEqual(['2027-01-05', '2027-02-05']);
});

it('does not write when nothing is due', async () => {
  await seedRecurringExpense(services, vehicle);
  const writeCount = services.database.getWriteCount();

  await addOccurrencesOn('2027-02-04');

  expect(services.database.getWriteCount()).toBe(writeCount);
});

it('does not add a deleted occurrence again', async () => {
  await seedRecurringExpense(services, vehicle, { date: '2026-12-05' });
  for (const id of await readColumn('id')) await deleteExpense(services, id);

  await addOccurrencesOn('2027-02-05');

  expect(await readColumn('date')).toEqual(['2027-02-05']);
});

it('applies a new amount to later occurrences only', async () => {
  const id = await seedRecurringExpense(services, vehicle);
  await editRecurringExpense(services, id, { amountHundredths: 32_000 });

  await addOccurrencesOn('2027-02-05');

  expect(await readColumn('amountHundredths')).toEqual([30_000, 32_000]);
});

it.each([
  ['stopped', stopRecurringExpense],
  ['deleted', deleteRecurringExpense],
])('keeps only the earlier occurrences of a %s series', async (_state, endSeries) => {
  await endSeries(services, await seedRecurringExpense(services, vehicle));

  await addOccurrencesOn('2027-06-01');

  expect(await readColumn('date')).toEqual(['2027-01-05']);
});

it('keeps the series of an archived vehicle stopped after unarchiving', async () => {
  await seedRecurringExpense(services, vehicle);
  await archiveVehicle(services, vehicle.id);
  await unarchiveVehicle(services, vehicle.id);

  await addOccurrencesOn('2027-06-01');

  expect(await readColumn('date')).toEqual(['2027-01-05']);
});

it('continues a series when another vehicle is archived', async () => {
  await seedRecurringExpense(services, vehicle);
  await archiveVehicle(services, (await seedVehicle(services)).id);

  await addOccurrencesOn('2027-02-05');

  expect(await readColumn('date')).toEqual(['2027-01-05', '2027-02-05']);
});
