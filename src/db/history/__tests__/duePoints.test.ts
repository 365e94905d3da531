import { seedDocument } from '../../../../testing/documentSeeds';
import {
  createTestServices,
  seedExpense,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';
import { editReminder } from '../../../services/maintenance/reminderService';
import { deleteServiceRecord, saveServiceRecord } from '../../../services/maintenance/serviceRecordService';
import { findReminder } from '../../maintenance/reminderRepository';

let services;
let vehicle;
let reminder;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services, { odometer: null });
});

function logJob(overrides) {
  return seedRecord(services, vehicle, { reminderId: reminder.id, ...overrides });
}

function readReminder() {
  return services.database.read((sql) => findReminder(sql, reminder.id));
}

describe('a reminder that repeats every 8,000 km', () => {
  beforeEach(async () => {
    reminder = await seedReminder(services, vehicle, { dueOdometer: 72_500, repeatDistance: 8000 });
  });

  it('follows a corrected reading', async () => {
    const record = await logJob({ odometer: 72_000 });

    await saveServiceRecord(services, { ...record, odometer: 71_000 });

    expect(await readReminder()).toMatchObject({ dueOdometer: 79_000 });
  });

  it('returns to its entered due point when its jobs are deleted, the oldest first', async () => {
    const records = [
      await logJob({ date: '2026-06-01', odometer: 66_000 }),
      await logJob({ odometer: 73_000 }),
    ];

    for (const { id } of records) await deleteServiceRecord(services, id);

    expect(await readReminder()).toEqual(reminder);
  });

  it('ignores earlier work below the start of its interval', async () => {
    await logJob({ date: '2025-06-01', odometer: 50_000 });

    expect(await readReminder()).toEqual(reminder);
  });

  it.each([
    ['2027-01-01', 80_000],
    ['2026-12-31', 72_500],
  ])('after a job without a reading, and a reading on %s, is due at %d', async (date, dueOdometer) => {
    await seedExpense(services, vehicle, { date, odometer: 72_000 });

    await logJob({ odometer: null });

    expect(await readReminder()).toMatchObject({ dueOdometer });
  });
});

describe('a yearly reminder', () => {
  beforeEach(async () => {
    reminder = await seedReminder(services, vehicle, { dueDate: '2027-02-01', repeatMonths: 12 });
  });

  it('ignores work dated before its interval', async () => {
    await logJob({ date: '2026-01-31' });

    expect(await readReminder()).toEqual(reminder);
  });

  it('keeps a typed due date when the earlier job is corrected', async () => {
    const record = await logJob({ date: '2026-12-01' });
    await editReminder(services, reminder.id, { ...reminder, dueDate: '2027-09-01' });

    await saveServiceRecord(services, { ...record, date: '2026-12-05' });

    expect(await readReminder()).toMatchObject({ dueDate: '2027-09-01' });
  });

  it('returns to a typed due date when the next job is deleted', async () => {
    await logJob({ date: '2026-12-01' });
    await editReminder(services, reminder.id, { ...reminder, dueDate: '2027-09-01' });

    await deleteServiceRecord(services, (await logJob({})).id);

    expect(await readReminder()).toMatchObject({ dueDate: '2027-09-01' });
  });

  it('still follows its job after its title is edited', async () => {
    const record = await logJob({ date: '2026-12-01' });
    await editReminder(services, reminder.id, { ...(await readReminder()), title: 'Oil' });

    await saveServiceRecord(services, { ...record, date: '2026-12-05' });

    expect(await readReminder()).toMatchObject({ dueDate: '2027-12-05' });
  });
});

it('moves a renewal once for two jobs before the same due date', async () => {
  reminder = await seedReminder(services, vehicle, {
    dueDate: '2027-01-31',
    repeatMonths: 12,
    repeatsFromDueDate: true,
  });

  await logJob({ date: '2027-01-02' });
  await logJob({ date: '2027-01-08' });

  expect(await readReminder()).toMatchObject({ dueDate: '2028-01-31' });
});

it('leaves the reminder of a document open after a job', async () => {
  reminder = { id: (await seedDocument(services, vehicle, { expiryDate: '2027-01-20' })).reminderId };

  await logJob({});

  expect(await readReminder()).toMatchObject({ dueDate: '2027-01-20', isDone: false });
});
