import { createTestServices, seedExpense, seedRecord, seedVehicle } from '../../../../testing/seeds';
import { addDays } from '../../../domain/common/calendarDate';
import { listTankIntervals } from '../../../domain/fuel/fuelEconomy';
import { saveOdometerReading } from '../../../services/odometer/odometerService';
import { listVehicleTotals } from '../../expenses/expenseQueries';
import { findCostPerDistance } from '../costQueries';
import { findFuelReport, getLastEnergyType, listFills } from '../fillQueries';

const YEAR = { startDate: '2026-01-01', endDate: '2026-12-31' };
const FULL_TANK = { amountHundredths: 6000, quantity: 30, isFullTank: true };
const CHARGE = { energyType: 'electricity', isFullTank: false };

let services;
let vehicle;

/** Saves one entry a week from 1 January 2026: a service record, a manual reading or by default an expense. */
async function seedWeeklyEntries(entries, fuelType = 'petrol') {
  services = await createTestServices();
  vehicle = await seedVehicle(services, { odometer: null, fuelType });
  for (const [index, { isRecord, isManual, ...entry }] of entries.entries()) {
    const date = addDays(YEAR.startDate, index * 7);
    if (isRecord) await seedRecord(services, vehicle, { date, ...entry });
    else if (isManual)
      await saveOdometerReading(services, vehicle.id, entry.odometer, entry.isOdometerConfirmed, date);
    else await seedExpense(services, vehicle, { date, ...(!entry.category && FULL_TANK), ...entry });
  }
}

function readQuery(query, range = YEAR) {
  return services.database.read((sql) => query(sql, vehicle, range));
}

async function listIntervalDistances(range) {
  return listTankIntervals(await readQuery(listFills, range)).map(({ distance }) => distance);
}

describe('the cost per distance', () => {
  it.each([
    ['a missed fill', { hasMissedFill: true }],
    ['an unpriced fill', { amountHundredths: null }],
    ['a fill in another currency', { currency: 'CHF' }],
  ])('excludes the distance of %s', async (_description, overrides) => {
    await seedWeeklyEntries([
      { odometer: 2000 },
      { odometer: 2400 },
      { odometer: 6000, ...overrides },
      { odometer: 6400 },
    ]);

    expect(await readQuery(findCostPerDistance)).toBeCloseTo(0.15, 6);
  });

  it('ignores a first reading with a digit missing', async () => {
    await seedWeeklyEntries(
      [8100, 81_600, 82_200, 82_800].map((odometer) => ({ odometer, amountHundredths: 4500 })),
    );

    expect(await readQuery(findCostPerDistance)).toBeCloseTo(0.075, 6);
  });

  it('ignores a distance that no tank lasts, also when its readings fit', async () => {
    await seedWeeklyEntries([
      { odometer: 5000 },
      { odometer: 50_400, date: '2026-03-01' },
      { odometer: 50_800, date: '2026-05-01' },
    ]);

    expect(await readQuery(findCostPerDistance)).toBeCloseTo(0.15, 6);
  });

  it('counts the distance of a free fill', async () => {
    await seedWeeklyEntries([
      { odometer: 2000 },
      { odometer: 2400 },
      { odometer: 3000, amountHundredths: 0 },
    ]);

    expect(await readQuery(findCostPerDistance)).toBeCloseTo(0.06, 6);
  });

  it.each([{ category: 'insurance' }, { energyType: 'adblue' }])(
    'spreads %j over the whole distance',
    async (cost) => {
      await seedWeeklyEntries([
        { odometer: 2000 },
        { odometer: 2400 },
        { ...cost, amountHundredths: 20_000 },
        { odometer: 6000, hasMissedFill: true },
      ]);

      expect(await readQuery(findCostPerDistance)).toBeCloseTo(0.15 + 0.05, 6);
    },
  );

  it('excludes the costs before the first reading', async () => {
    await seedWeeklyEntries([{ category: 'insurance' }, { odometer: 2000 }, { odometer: 2400 }]);

    expect(await readQuery(findCostPerDistance)).toBeCloseTo(0.15, 6);
  });

  it('combines two fuels', async () => {
    await seedWeeklyEntries([
      { odometer: 10_000 },
      { ...CHARGE, odometer: 10_400, quantity: 120, amountHundredths: 3600 },
      { odometer: 11_000, amountHundredths: 5100 },
    ]);

    expect(await readQuery(findCostPerDistance)).toBeCloseTo(0.087, 6);
  });

  it('uses the nearest other readings for fills without an odometer', async () => {
    await seedWeeklyEntries([
      { isRecord: true, odometer: 500 },
      { isRecord: true, odometer: 2000 },
      {},
      {},
      { isRecord: true, odometer: 2800 },
      { isRecord: true, odometer: 4000 },
    ]);

    expect(await readQuery(findCostPerDistance)).toBeCloseTo(0.15, 6);
  });

  it('uses trip distances, also around a service record with a reading', async () => {
    await seedWeeklyEntries([
      { tripDistance: 400 },
      { isRecord: true, odometer: 70_000, cost: { amountHundredths: 8000, currency: 'EUR' } },
      { tripDistance: 400 },
      { tripDistance: 400 },
    ]);

    expect(await readQuery(findCostPerDistance)).toBeCloseTo(0.15 + 0.1, 6);
  });

  it('is unknown when no fill of one fuel has a price', async () => {
    await seedWeeklyEntries([{ odometer: 2000 }, { ...CHARGE, amountHundredths: null }, { odometer: 2400 }]);

    expect(await readQuery(findCostPerDistance)).toBeNull();
  });
});

describe.each([
  ['a service record', { isRecord: true }],
  ['a manual reading', { isManual: true }],
  ['a parking fee', { category: 'parking', currency: 'CHF' }],
])('an odometer restart at %s', (_description, entry) => {
  beforeEach(() =>
    seedWeeklyEntries([
      { odometer: 600 },
      { odometer: 1000 },
      ...[1400, 1440, 1480].map((odometer) => ({ isRecord: true, odometer })),
      { ...entry, odometer: 1100, isOdometerConfirmed: true },
      { isRecord: true, odometer: 1200 },
      { isRecord: true, odometer: 1300 },
      { odometer: 1500 },
      { odometer: 1900 },
    ]),
  );

  it('is spanned by no tank interval', async () => {
    expect(await listIntervalDistances()).toEqual([400, 400]);
  });

  it('is spanned by no cost per distance', async () => {
    expect(await readQuery(findCostPerDistance)).toBeCloseTo(0.15, 6);
  });
});

it('starts an interval before a mistyped reading that precedes the period', async () => {
  await seedWeeklyEntries([50_000, 50_400, 5080, 51_200].map((odometer) => ({ odometer })));

  expect(await listIntervalDistances({ ...YEAR, startDate: '2026-01-20' })).toEqual([800]);
});

describe('a free charge', () => {
  beforeEach(() =>
    seedWeeklyEntries(
      [{ odometer: 5000 }, { odometer: 5200, quantity: 28, amountHundredths: 0 }],
      'electric',
    ),
  );

  it('counts in the economy', async () => {
    expect((await readQuery(findFuelReport)).totals).toMatchObject([{ distance: 200, quantity: 28 }]);
  });

  it('counts in no total', async () => {
    const totals = await services.database.read((sql) => listVehicleTotals(sql, vehicle.id));

    expect(totals).toEqual([{ amountHundredths: 6000, currency: 'EUR' }]);
  });
});

it('measures diesel across a purchase of AdBlue', async () => {
  await seedWeeklyEntries(
    [{ odometer: 1000 }, { energyType: 'adblue', odometer: 1200 }, { odometer: 1500 }],
    'diesel',
  );

  expect((await readQuery(findFuelReport)).totals).toEqual([
    { energyType: 'diesel', distance: 500, quantity: 30 },
  ]);
});

it.each([
  ['pluginHybrid', 'electricity', 'electricity'],
  ['diesel', 'adblue', 'diesel'],
  ['electric', 'petrol', 'electricity'],
])('starts a new fill of a %s after %s with %s', async (fuelType, energyType, expected) => {
  await seedWeeklyEntries([{}, { energyType }], fuelType);

  expect(await readQuery(getLastEnergyType)).toBe(expected);
});
