import {
  createTestServices,
  readTable,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';
import { deleteReminder } from '../reminderService';
import { deleteServiceRecord, saveServiceRecord } from '../serviceRecordService';

const COST = { amountHundredths: 12_000, currency: 'EUR' };

let services;
let vehicle;
let reminder;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services);
  reminder = await seedReminder(services, vehicle, { dueOdometer: 45_000, repeatDistance: 10_000 });
});

function logJob() {
  return seedRecord(services, vehicle, { reminderId: reminder.id, odometer: 44_900, cost: COST });
}

function readAffectedTables() {
  return Promise.all(
    ['vehicles', 'reminders', 'serviceRecords', 'expenses'].map((table) => readTable(services, table)),
  );
}

it('stores no expense for a record without a cost', async () => {
  await seedRecord(services, vehicle, { cost: null });

  expect(await readTable(services, 'expenses')).toEqual([]);
});

it('keeps one linked expense when the cost of a record changes', async () => {
  const record = await seedRecord(services, vehicle, { cost: COST });

  await saveServiceRecord(services, { ...record, cost: { ...COST, amountHundredths: 9900 } });

  expect(await readTable(services, 'expenses')).toMatchObject([
    { category: 'service', amountHundredths: 9900, serviceRecordId: record.id },
  ]);
});

it('deletes the linked expense when the cost is removed', async () => {
  const record = await seedRecord(services, vehicle, { cost: COST });

  await saveServiceRecord(services, { ...record, cost: null });

  expect(await readTable(services, 'expenses')).toEqual([]);
});

it('restores every row when a completion is undone', async () => {
  const expectedRows = await readAffectedTables();

  await deleteServiceRecord(services, (await logJob()).id);

  expect(await readAffectedTables()).toEqual(expectedRows);
});

it('changes nothing when the last statement of a completion fails', async () => {
  const expectedRows = await readAffectedTables();
  services.sqlFaults.failWhen((statement) => statement.startsWith('INSERT INTO reminders'));

  await expect(logJob()).rejects.toThrow('Injected failure');

  expect(await readAffectedTables()).toEqual(expectedRows);
});

it('keeps the service history when its reminder is deleted', async () => {
  await logJob();

  await deleteReminder(services, reminder.id);

  expect(await readTable(services, 'serviceJobs')).toMatchObject([{ reminderId: null }]);
});
