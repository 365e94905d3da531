import { buildRecord } from '../../../../testing/builders';
import {
  createTestServices,
  readTable,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';
import { createJobReminder } from '../../../domain/maintenance/jobPreview';
import { deleteReminder, reopenReminder } from '../reminderService';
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

it('counts from the corrected reading of a record', async () => {
  const record = await seedRecord(services, vehicle, {
    reminderId: reminder.id,
    odometer: 54_000,
    isOdometerConfirmed: true,
  });

  await saveServiceRecord(services, { ...record, odometer: 45_000, isOdometerConfirmed: false });

  expect(await readTable(services, 'reminders')).toMatchObject([{ dueOdometer: 55_000 }]);
});

it('reopens a reminder by removing only its job from a visit', async () => {
  const { id: reminderId } = await seedReminder(services, vehicle, { title: 'Recall' });
  await seedRecord(services, vehicle, {
    jobs: [
      { title: 'Recall', reminderId },
      { title: 'Wax', reminderId: null },
    ],
  });

  await reopenReminder(services, reminderId);

  expect(await readTable(services, 'serviceJobs')).toMatchObject([{ title: 'Wax' }]);
  expect((await readTable(services, 'reminders'))[1]).toMatchObject({ isDone: 0 });
});

describe('a reminder from "Remind me next time"', () => {
  let record;

  beforeEach(async () => {
    record = buildRecord({ vehicleId: vehicle.id, reminderId: 'next', date: '2026-02-06', odometer: 6540 });
    const identity = { id: 'next', vehicleId: vehicle.id, title: 'Brake pads' };
    const newReminder = createJobReminder(identity, { repeatMonths: 6, repeatDistance: 5000 }, record);
    await saveServiceRecord(services, record, [], [newReminder]);
  });

  it('counts from its job', async () => {
    expect((await readTable(services, 'reminders'))[1]).toMatchObject({
      dueDate: '2026-08-06',
      dueOdometer: 11_540,
    });
  });

  it('follows its job to an earlier date', async () => {
    await saveServiceRecord(services, { ...record, date: '2025-02-06', odometer: 6000 });

    expect((await readTable(services, 'reminders'))[1]).toMatchObject({
      dueDate: '2025-08-06',
      dueOdometer: 11_000,
    });
  });
});

describe('a record without jobs', () => {
  let record;

  beforeEach(async () => {
    record = await seedRecord(services, vehicle, {
      jobs: [],
      cost: COST,
      odometer: 44_500,
      workshop: 'Shell',
      notes: 'A9',
    });
  });

  it.each(['fuel', 'wash'])('keeps its reading and texts as a %s expense', async (category) => {
    await saveServiceRecord(services, { ...record, category });

    expect(await readTable(services, 'expenses')).toMatchObject([
      { ...COST, category, odometer: 44_500, note: 'Shell · A9', serviceRecordId: null },
    ]);
  });

  it('passes its attachments to the expense', async () => {
    const attachment = {
      id: 'photo',
      filePath: 'photo.jpg',
      mediaType: 'photo',
      pageCount: 1,
      createdAt: record.createdAt,
      isDraft: false,
    };
    await saveServiceRecord(services, record, [attachment]);

    await saveServiceRecord(services, { ...record, category: 'wash' });

    const [expense] = await readTable(services, 'expenses');
    expect(await readTable(services, 'attachments')).toMatchObject([{ expenseId: expense.id }]);
  });

  it('takes its reading along to another vehicle', async () => {
    const { id: vehicleId } = await seedVehicle(services, { nickname: 'Van' });

    await saveServiceRecord(services, { ...record, vehicleId });

    expect(await readTable(services, 'vehicles')).toMatchObject([{ odometer: 44_000 }, { odometer: 44_500 }]);
  });
});
