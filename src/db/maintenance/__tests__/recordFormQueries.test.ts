import fc from 'fast-check';
import { buildRecord, TODAY } from '../../../../testing/builders';
import {
  createTestServices,
  seedExpense,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';
import { addDays } from '../../../domain/common/calendarDate';
import { previewJob } from '../../../domain/maintenance/jobPreview';
import { saveServiceRecord } from '../../../services/maintenance/serviceRecordService';
import { findRecordFormData, getVisitReadings, listWorkshops } from '../recordFormQueries';
import { findReminder } from '../reminderRepository';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services, { odometer: null });
});

it('previews the due point that is saved, for a new, back-dated or edited job', async () => {
  const schedules = fc.constantFrom(
    { dueDate: '2027-02-01' },
    { dueDate: '2027-02-01', repeatMonths: 12 },
    { dueDate: '2027-01-31', repeatMonths: 6, repeatsFromDueDate: true },
    { dueOdometer: 45_000, repeatDistance: 10_000 },
    { dueDate: '2027-02-01', dueOdometer: 45_000, repeatMonths: 12, repeatDistance: 10_000 },
  );
  const completions = fc
    .nat(700)
    .map((ageDays) => ({ date: addDays(TODAY, -ageDays), odometer: 44_000 - ageDays * 30 }));

  await fc.assert(
    fc.asyncProperty(
      schedules,
      fc.array(completions, { maxLength: 3 }),
      completions,
      fc.nat(3),
      async (schedule, storedCompletions, completion, editedIndex) => {
        vehicle = await seedVehicle(services, { odometer: null });
        const { id: reminderId, vehicleId } = await seedReminder(services, vehicle, schedule);
        const records = [];
        for (const stored of storedCompletions)
          records.push(await seedRecord(services, vehicle, { ...stored, reminderId }));
        const record =
          records[editedIndex] ?? buildRecord({ id: services.generateId(), vehicleId, reminderId });
        const { choices } = await services.database.read((sql) =>
          findRecordFormData(sql, { vehicleId, reminderId }, TODAY),
        );

        const preview = previewJob(choices[0].status.reminder, choices[0].jobs, {
          ...completion,
          serviceRecordId: record.id,
        });
        await saveServiceRecord(services, { ...record, ...completion });

        const { dueDate, dueOdometer, isDone } = await services.database.read((sql) =>
          findReminder(sql, reminderId),
        );
        expect(preview).toMatchObject({ dueDate, dueOdometer, isDone });
      },
    ),
  );
});

describe('with 40,000 on 1 September and 43,000 on 10 December', () => {
  let record;

  beforeEach(async () => {
    await seedExpense(services, vehicle, { date: '2026-09-01', odometer: 40_000 });
    record = await seedRecord(services, vehicle, { date: '2026-12-10', odometer: 43_000 });
  });

  function readReadings(date, recordId = 'new') {
    return services.database.read((sql) => getVisitReadings(sql, vehicle, recordId, date));
  }

  it.each([
    ['2026-08-01', null],
    ['2026-10-01', 40_900],
    ['2027-01-08', 43_870],
  ])('the estimate for %s is %p', async (date, estimatedOdometer) => {
    expect(await readReadings(date)).toMatchObject({ estimatedOdometer });
  });

  it.each([
    ['2026-12-17', 43_000],
    ['2026-12-18', null],
  ])('a job on %s without a reading counts from %p', async (date, nearestOdometer) => {
    expect(await readReadings(date)).toMatchObject({ nearestOdometer });
  });

  it('an edited record does not count from the reading that it replaces', async () => {
    expect(await readReadings('2026-12-10', record.id)).toMatchObject({ nearestOdometer: null });
  });
});

it('lists each workshop once, the latest first', async () => {
  await seedRecord(services, vehicle, { date: '2026-01-01', workshop: 'northside' });
  await seedRecord(services, vehicle, { date: '2026-02-01', workshop: 'City Honda' });
  await seedRecord(services, vehicle, { date: '2026-03-01', workshop: 'Northside' });

  expect(await services.database.read(listWorkshops)).toEqual(['Northside', 'City Honda']);
});
