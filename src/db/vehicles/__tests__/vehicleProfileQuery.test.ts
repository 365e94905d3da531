import { createTestServices, seedExpense, seedVehicle } from '../../../../testing/seeds';
import { getVehicleProfile, listCostTrend } from '../vehicleProfileQuery';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services, { odometer: null });
  const fill = {
    category: 'fuel',
    energyType: 'petrol',
    quantity: 30,
    amountHundredths: 6000,
    isFullTank: true,
  } as const;
  await seedExpense(services, vehicle, { ...fill, date: '2026-11-01', odometer: 1000 });
  await seedExpense(services, vehicle, { ...fill, date: '2026-11-20', odometer: 1400 });
  await seedExpense(services, vehicle, { ...fill, date: '2026-12-10', odometer: 1900 });
  await seedExpense(services, vehicle, { ...fill, date: '2027-01-05', odometer: 2500 });
});

async function getFigures(today, overrides = {}) {
  const profile = await services.database.read((sql) =>
    getVehicleProfile(sql, { ...vehicle, ...overrides }, today),
  );
  return profile.figures;
}

it('uses the last fitting reading of each month as the odometer trend', async () => {
  await seedExpense(services, vehicle, { category: 'parking', date: '2026-12-20', odometer: 210_000 });

  expect((await getFigures('2027-01-08')).odometerTrend).toEqual([1400, 1900, 2500]);
});

it('has one cost for every two months, the earliest first', async () => {
  expect(await services.database.read((sql) => listCostTrend(sql, vehicle, '2027-01-08'))).toEqual([
    0.15, 0.1,
  ]);
});

it('has no figures for an unarchived vehicle whose entries are older than 12 months', async () => {
  expect(await getFigures('2030-01-08')).toMatchObject({
    fuelReport: null,
    costPerDistance: null,
  });
});

it('keeps the figures of an archived vehicle years later', async () => {
  expect(await getFigures('2030-01-08', { archivedAt: '2027-01-08T12:00:00.000Z' })).toMatchObject({
    endDate: '2027-01-05',
    costPerDistance: 0.12,
  });
});
