import { TODAY } from '../../../../testing/builders';
import { importLines, previewLines } from '../../../../testing/importFiles';
import { createTestServices, readTable, seedVehicle, type TestServices } from '../../../../testing/seeds';
import { listFills } from '../../../db/fuel/fillQueries';
import { listTankIntervals } from '../../../domain/fuel/fuelEconomy';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { createSilentMonitor } from '../../../lib/taskMonitor';
import { convertAllVehicles } from '../../vehicles/vehicleService';
import { importPlans } from '../importService';
import { pickImportFile } from '../openImportFile';

const FUEL_HEADER = 'Date,Odometer,Liters,Total';
const MIXED_LINES = [
  'Date,Category,Description,Odometer,Liters,Total',
  '2026-03-01,Fuel,,50000,40,60',
  '2026-03-02,Fuel,,50400,30,',
  '2026-03-03,Service,Brake pads,50500,,180',
  '2026-03-04,Service,Recall,50600,,0',
  '2026-03-05,Toll,,,,5',
  '2026-03-05,Toll,,,,5',
];

let services: TestServices;
let vehicle: Vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services, { odometer: null });
});

function readAllTables() {
  return Promise.all(
    ['vehicles', 'expenses', 'serviceRecords', 'odometerReadings'].map((table) => readTable(services, table)),
  );
}

async function listIntervalDistances() {
  const fills = await services.database.read((sql) =>
    listFills(sql, vehicle, { startDate: '2026-01-01', endDate: TODAY }),
  );
  return listTankIntervals(fills).map(({ distance }) => distance);
}

it('stores a service row as a record with one linked expense', async () => {
  await importLines(services, [MIXED_LINES[0], MIXED_LINES[3]]);

  const [record] = await readTable(services, 'serviceRecords');
  expect(await readTable(services, 'expenses')).toMatchObject([
    { serviceRecordId: record.id, amountHundredths: 18_000 },
  ]);
});

it('stores a service row with no price as a record without cost', async () => {
  await importLines(services, [MIXED_LINES[0], MIXED_LINES[4]]);

  expect(await readTable(services, 'serviceJobs')).toMatchObject([{ title: 'Recall' }]);
  expect(await readTable(services, 'expenses')).toEqual([]);
});

it('converts to liters and to the unit of the vehicle', async () => {
  await importLines(services, ['Date,Odometer (mi),Fuel (US gal),Total', '2026-03-01,25000,10,35']);

  expect(await readTable(services, 'expenses')).toMatchObject([
    { odometer: 40_234, quantity: expect.closeTo(37.854) },
  ]);
});

it('stores trip distances without inventing an odometer', async () => {
  await importLines(services, ['Date,Trip (mi),Liters,Total', '2026-03-01,300,40,60']);

  expect(await readTable(services, 'expenses')).toMatchObject([
    { odometer: null, tripDistance: expect.closeTo(482.8, 1) },
  ]);
  expect(await readTable(services, 'vehicles')).toMatchObject([{ odometer: null }]);
});

describe('fuel economy', () => {
  it.each([
    ['has no price', '2026-03-03,50900,30,0', [400, 500, 400, 450]],
    ['has no price and no odometer', '2026-03-03,,30,', [400, 900, 450]],
    ['is skipped', '2026-03-33,50900,30,45', [400, 450]],
  ])('measures the intervals around a fill that %s', async (_name, line, expectedDistances) => {
    await importLines(services, [
      FUEL_HEADER,
      '2026-03-01,50000,30,45',
      '2026-03-02,50400,30,45',
      line,
      '2026-03-04,51300,30,45',
      '2026-03-05,51750,30,45',
    ]);

    expect(await listIntervalDistances()).toEqual(expectedDistances);
  });

  it('gives no figure to a tank during which a plug-in hybrid was charged', async () => {
    await importLines(services, [
      `${FUEL_HEADER},kWh`,
      '2026-03-01,50000,30,45,',
      '2026-03-02,50200,,0,9',
      '2026-03-03,50700,30,45,',
    ]);

    expect(await listIntervalDistances()).toEqual([]);
  });
});

describe('the odometer', () => {
  const MISTYPED_LINES = [
    FUEL_HEADER,
    '2026-03-01,50000,30,45',
    '2026-03-08,50400,30,45',
    '2026-03-15,508000,30,45',
  ];

  it('rises to the highest consistent reading', async () => {
    await importLines(services, MISTYPED_LINES);

    expect(await readTable(services, 'vehicles')).toMatchObject([{ odometer: 50_400 }]);
  });

  it('is stored and marked where it does not fit', async () => {
    await importLines(services, MISTYPED_LINES);

    const [, , { id, odometer }] = await readTable(services, 'expenses');
    expect(odometer).toBe(508_000);
    expect(await readTable(services, 'odometerMarks')).toMatchObject([{ entryId: id, mark: 'mistyped' }]);
  });
});

describe('a second import', () => {
  it.each([
    ['at once', async () => undefined],
    ['after the vehicle was converted to miles', () => convertAllVehicles(services, 'mi')],
    ['while another vehicle is active', () => seedVehicle(services, { nickname: 'Camper' })],
  ])('adds nothing %s', async (_name, changeApp) => {
    await importLines(services, MIXED_LINES);
    await changeApp();
    const tables = await readAllTables();

    await importLines(services, MIXED_LINES);

    expect(await readAllTables()).toEqual(tables);
  });

  it.each([
    ['as Tax, then with the default category', { defaultCategory: 'tax' }, {}],
    ['with the default category, then as Service', {}, { defaultCategory: 'service' }],
    ['with a corrected category, then without', { categories: new Map([['Gas station', 'wash']]) }, {}],
  ])('adds nothing when a file is imported %s', async (_name, firstAnswers, secondAnswers) => {
    const lines = [
      'Date,Description,Cost',
      '2026-03-01,Yearly,20.60',
      '2026-03-02,,40.45',
      '2026-03-03,Gas station,9',
    ];
    await importLines(services, lines, firstAnswers);

    await importLines(services, lines, secondAnswers);

    expect(await readTable(services, 'expenses')).toHaveLength(3);
  });

  it('adds parking with the date and amount of a stored toll', async () => {
    await importLines(services, ['Date,Category,Total', '2026-03-01,Toll,5']);

    await importLines(services, ['Date,Category,Total', '2026-03-01,Parking,5']);

    expect(await readTable(services, 'expenses')).toHaveLength(2);
  });

  it('adds a third toll with the date and amount of two stored ones', async () => {
    await importLines(services, MIXED_LINES);

    await importLines(services, [...MIXED_LINES, '2026-03-05,Toll,,,,5']);

    expect(
      (await readTable(services, 'expenses')).filter(({ category }) => category === 'toll'),
    ).toHaveLength(3);
  });

  it('adds a fill with the date and amount of a stored one, but another odometer', async () => {
    await importLines(services, [FUEL_HEADER, '2026-03-01,44100,12,20']);

    await importLines(services, [FUEL_HEADER, '2026-03-01,44400,12,20']);

    expect(await readTable(services, 'expenses')).toHaveLength(2);
  });
});

describe('the transaction', () => {
  async function importManyRows(monitor = {}) {
    const { plans } = await previewLines(['Date,Total', ...Array<string>(1000).fill('2026-03-01,5')]);
    await importPlans(services, 'history.csv', plans, { ...createSilentMonitor(), ...monitor });
  }

  it('changes nothing when its last statement fails', async () => {
    const tables = await readAllTables();
    services.sqlFaults.failWhen((statement) => statement.startsWith('UPDATE settings'));

    await expect(importManyRows()).rejects.toThrow('Injected failure');

    expect(await readAllTables()).toEqual(tables);
  });

  it('changes nothing when it is aborted', async () => {
    const tables = await readAllTables();
    const controller = new AbortController();

    await expect(
      importManyRows({ signal: controller.signal, onProgress: () => controller.abort() }),
    ).rejects.toThrow(/aborted/i);

    expect(await readAllTables()).toEqual(tables);
  });

  it('reports its progress', async () => {
    const onProgress = jest.fn();

    await importManyRows({ onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.5);
  });
});

it('refuses a file over 20 MB without reading it, and deletes the copy', async () => {
  services.documentPicker.nextFile = { name: 'large.csv', bytes: new Uint8Array(20 * 1024 ** 2 + 1) };
  const readBytes = jest.spyOn(services.fileStore, 'readBytes');

  await expect(pickImportFile(services)).rejects.toMatchObject({ code: 'tooLarge' });

  expect(readBytes).not.toHaveBeenCalled();
  expect(services.fileStore.files.size).toBe(0);
});
