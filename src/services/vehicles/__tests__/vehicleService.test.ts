import {
  createTestServices,
  readTable,
  seedExpense,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';
import { deleteVehicle } from '../deleteVehicle';
import { convertAllVehicles, saveOdometerReading } from '../vehicleService';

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
  await saveOdometerReading(services, vehicle.id, 50_500);

  await seedExpense(services, vehicle, { ...expense, note: 'Edited' });

  expect(await readTable(services, 'vehicles')).toMatchObject([{ odometer: 50_500 }]);
});

it('keeps the odometer when the expense fails to be stored', async () => {
  services.sqlFaults.failWhen((statement) => statement.startsWith('INSERT INTO expenses'));

  await expect(seedExpense(services, vehicle, { odometer: 50_500 })).rejects.toThrow('Injected failure');

  expect(await readTable(services, 'vehicles')).toMatchObject([{ odometer: 50_000 }]);
});

it('removes a mistyped manual reading from the history when it is corrected', async () => {
  await saveOdometerReading(services, vehicle.id, 505_000);

  await saveOdometerReading(services, vehicle.id, 50_500);

  expect(await readTable(services, 'odometerReadings')).toMatchObject([
    { odometer: 50_000 },
    { odometer: 50_500 },
  ]);
});

it.each([
  ['vehicles', { odometer: 31_069, odometerUnit: 'mi' }],
  ['odometerReadings', { odometer: 31_069 }],
  ['expenses', { odometer: 10_000 }],
  ['maintenanceRecords', { odometer: 10_000 }],
  ['reminders', { dueOdometer: 40_000, repeatDistance: 10_000 }],
])('converts the distances in %s to miles', async (table, expected) => {
  await seedExpense(services, vehicle, { odometer: 16_093 });
  await seedRecord(services, vehicle, { odometer: 16_093 });
  await seedReminder(services, vehicle, {
    dueOdometer: 64_374,
    repeatDistance: 16_093,
  });

  await convertAllVehicles(services, 'mi');

  expect(await readTable(services, table)).toMatchObject([expected]);
});

it.each(['reminders', 'maintenanceRecords', 'expenses', 'odometerReadings'])(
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
