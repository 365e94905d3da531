import {
  createTestServices,
  readTable,
  seedExpense,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';
import { listReadings } from '../../../db/odometer/readingQueries';
import { MAX_DATE, MIN_DATE } from '../../../domain/common/calendarDate';
import { saveOdometerReading } from '../../odometer/odometerService';
import { convertAllVehicles, deleteVehicle } from '../vehicleService';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services, { odometer: 50_000 });
});

it('keeps the odometer when a back-dated expense has a lower reading', async () => {
  await seedExpense(services, vehicle, { date: '2026-01-08', odometer: 30_000 });

  expect(await readTable(services, 'vehicles')).toMatchObject([{ odometer: 50_000 }]);
});

it('keeps a corrected odometer when only the note of a higher entry is edited', async () => {
  const expense = await seedExpense(services, vehicle, { odometer: 51_000 });
  await saveOdometerReading(services, vehicle.id, 50_500, true);

  await seedExpense(services, vehicle, { ...expense, note: 'Edited' });

  expect(await readTable(services, 'vehicles')).toMatchObject([{ odometer: 50_500 }]);
});

it('keeps the odometer when the expense fails to be stored', async () => {
  services.sqlFaults.failWhen((statement) => statement.startsWith('INSERT INTO expenses'));

  await expect(seedExpense(services, vehicle, { odometer: 50_500 })).rejects.toThrow('Injected failure');

  expect(await readTable(services, 'vehicles')).toMatchObject([{ odometer: 50_000 }]);
});

it('keeps and marks a mistyped manual reading when it is corrected', async () => {
  await saveOdometerReading(services, vehicle.id, 505_000, true);

  await saveOdometerReading(services, vehicle.id, 50_500, true);

  expect(
    await services.database.read((sql) =>
      listReadings(sql, vehicle.id, { startDate: MIN_DATE, endDate: MAX_DATE }),
    ),
  ).toMatchObject([
    { odometer: 50_000, mark: null },
    { odometer: 50_500, mark: null },
    { odometer: 505_000, mark: 'mistyped' },
  ]);
});

it.each([
  ['vehicles', { odometer: expect.closeTo(31_069, 0), odometerUnit: 'mi' }],
  ['odometerReadings', { odometer: expect.closeTo(31_069, 0) }],
  ['expenses', { odometer: expect.closeTo(10_000, 0) }],
  ['serviceRecords', { odometer: expect.closeTo(10_000, 0) }],
  ['reminders', { dueOdometer: expect.closeTo(40_000, 0), repeatDistance: expect.closeTo(10_000, 0) }],
])('converts the distances in %s to miles', async (table, expected) => {
  await seedExpense(services, vehicle, { date: '2025-01-01', odometer: 16_093 });
  await seedRecord(services, vehicle, { date: '2025-01-01', odometer: 16_093 });
  await seedReminder(services, vehicle, {
    dueOdometer: 64_374,
    repeatDistance: 16_093,
  });

  await convertAllVehicles(services, 'mi');

  expect(await readTable(services, table)).toMatchObject([expected]);
});

it.each([42_000, 100_001, 9_999_999, 12_345.6])(
  'restores %d km exactly after a conversion to miles and back',
  async (odometer) => {
    await saveOdometerReading(services, vehicle.id, odometer, true);

    await convertAllVehicles(services, 'mi');
    await convertAllVehicles(services, 'km');

    expect(await readTable(services, 'vehicles')).toMatchObject([{ odometer }]);
  },
);

it.each(['reminders', 'serviceRecords', 'expenses', 'odometerReadings'])(
  'deletes only its own %s with a vehicle',
  async (table) => {
    const otherVehicle = await seedVehicle(services);
    for (const owner of [vehicle, otherVehicle]) {
      await seedReminder(services, owner);
      await seedRecord(services, owner);
      await seedExpense(services, owner);
    }

    await deleteVehicle(services, vehicle.id);

    expect(await readTable(services, table)).toMatchObject([{ vehicleId: otherVehicle.id }]);
  },
);
