import fc from 'fast-check';
import { buildExpense, buildVehicle } from '../../../../testing/builders';
import { importLines, previewLines } from '../../../../testing/importFiles';
import {
  createTestServices,
  readTable,
  seedExpense,
  seedRecord,
  seedVehicle,
  type TestServices,
} from '../../../../testing/seeds';
import { listVehicleHistories } from '../../../db/history/historyQuery';
import type { VolumeUnit } from '../../../domain/common/units';
import { createHistoryCsv } from '../../../domain/history/historyCsv';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { shareHistory } from '../shareHistory';

let services: TestServices;
let vehicle: Vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services, { nickname: 'Mum’s / Škoda', odometer: null, odometerUnit: 'mi' });
});

async function shareLines(volumeUnit: VolumeUnit = 'liter') {
  await shareHistory(services, vehicle, volumeUnit);
  return Buffer.from(services.fileSharer.sharedFiles[0].bytes).toString().split('\r\n');
}

async function seedEveryKindOfEntry() {
  await seedExpense(services, vehicle, {
    date: '2026-03-01',
    odometer: 50_000.5,
    quantity: 11.308,
    isFullTank: true,
    note: '=1+1',
  });
  await seedExpense(services, vehicle, {
    date: '2026-03-02',
    energyType: 'electricity',
    quantity: 9.5,
    hasMissedFill: true,
  });
  await seedExpense(services, vehicle, { date: '2026-03-02', energyType: 'cng', quantity: 14.25 });
  await seedExpense(services, vehicle, {
    date: '2026-03-03',
    quantity: 10,
    energyType: 'secondFuel',
    currency: 'JPY',
    amountHundredths: 123_400,
  });
  await seedExpense(services, vehicle, { date: '2026-03-04', note: 'Oil top-up' });
  for (const category of ['service', 'insurance', 'parking', 'toll', 'tax', 'loan', 'wash', 'other'] as const)
    await seedExpense(services, vehicle, { date: '2026-03-05', category, note: 'Parking; "east",\nlevel 2' });
  await seedRecord(services, vehicle, {
    date: '2026-03-06',
    odometer: 50_300,
    notes: 'Front',
    cost: { amountHundredths: 18_000, currency: 'EUR' },
  });
  await seedRecord(services, vehicle, { date: '2026-03-07', odometer: 500, title: '+ Recall' });
  await seedRecord(services, vehicle, {
    date: '2026-03-08',
    odometer: 50_400,
    workshop: '=Smith, Sons',
    jobs: ['Oil, 5W-30', 'Wipers; rear'].map((title) => ({ title, reminderId: null })),
  });
  await seedRecord(services, vehicle, {
    date: '2026-03-09',
    odometer: null,
    category: 'insurance',
    title: 'Yearly policy',
    cost: { amountHundredths: 42_000, currency: 'EUR' },
  });
  await seedExpense(services, vehicle, {
    date: '2026-03-10',
    amountHundredths: 0,
    quantity: 28,
    tripDistance: 312.5,
  });
  await seedExpense(services, vehicle, {
    date: '2026-03-11',
    amountHundredths: null,
    energyType: 'lpg',
    quantity: 30,
  });
  await seedExpense(services, vehicle, {
    date: '2026-03-12',
    energyType: 'other',
    odometer: 12,
    isOdometerConfirmed: true,
  });
}

async function readEntries({ database }: TestServices) {
  const [{ entries }] = await database.read(listVehicleHistories);
  return entries.map((entry) => ({
    ...entry,
    id: null,
    createdAt: null,
    isImported: null,
    quantity: entry.quantity?.toFixed(4),
  }));
}

it('shares a UTF-8 file with a byte order mark and one row for a record and its cost', async () => {
  await seedRecord(services, vehicle, {
    odometer: 50_300,
    cost: { amountHundredths: 18_050, currency: 'EUR' },
  });

  expect(await shareLines()).toEqual([
    '\uFEFFDate,Vehicle,Category,Title,Amount,Currency,Odometer (mi),Volume (L),Energy (kWh),Fuel weight (kg),Full tank,Missed fill,Fuel type,Note,Workshop,Trip distance (mi),Odometer confirmed,Vehicle fuel',
    '2027-01-08,"Mum’s / Škoda",Service,"Brake pads",180.50,EUR,50300,,,,,,,,,,,Gasoline',
    '',
  ]);
});

it('names the file after the vehicle, without path separators', async () => {
  await seedExpense(services, vehicle);

  await shareHistory(services, vehicle, 'liter');

  expect(services.fileSharer.sharedFiles[0].uri).toBe(
    services.fileStore.getCacheUri('shared/Mum-s-Škoda-history-2027-01-08.csv'),
  );
});

it('uses semicolons and decimal commas in a region with a decimal comma', async () => {
  services.region = { ...services.region, decimalSeparator: ',' };
  await seedExpense(services, vehicle, { quantity: 36.2 });

  expect((await shareLines())[1]).toContain(';40,00;EUR;;36,2;');
});

it.each(['=SUM(A1)', '+1', '-1', '@A1'])('keeps the note %s as text in a spreadsheet', async (note) => {
  await seedExpense(services, vehicle, { note });

  expect((await shareLines())[1]).toContain(`,"'${note}"`);
});

it.each([
  ['liter', '.'],
  ['usGallon', '.'],
  ['ukGallon', ','],
] as const)(
  'imports back to the same history with the unit %s and the separator "%s"',
  async (volumeUnit, decimalSeparator) => {
    services.region = { ...services.region, decimalSeparator };
    await seedEveryKindOfEntry();
    const otherPhone = await createTestServices();

    await importLines(otherPhone, await shareLines(volumeUnit));

    expect(await readEntries(otherPhone)).toEqual(await readEntries(services));
  },
);

it('imports a diesel back as a diesel, with its manual readings', async () => {
  vehicle = await seedVehicle(services, { nickname: 'Van', fuelType: 'diesel', odometer: 91_000 });
  await seedExpense(services, vehicle, { date: '2026-03-01', category: 'toll' });
  const otherPhone = await createTestServices();

  await importLines(otherPhone, await shareLines());

  expect(await readTable(otherPhone, 'vehicles')).toMatchObject([{ fuelType: 'diesel', odometer: 91_000 }]);
  expect(await readTable(otherPhone, 'odometerReadings')).toMatchObject([{ odometer: 91_000 }]);
});

it('imports a file of release 1.0, whose secondary fuel in a diesel is AdBlue', async () => {
  const otherPhone = await createTestServices();
  await seedVehicle(otherPhone, { nickname: 'Van', fuelType: 'diesel', odometer: null });

  await importLines(otherPhone, [
    '\uFEFFDate,Vehicle,Category,Title,Amount,Currency,Odometer (km),Volume (L),Energy (kWh),Fuel weight (kg),Full tank,Missed fill,Secondary fuel,Note',
    '2026-03-01,"Van",Fuel,,60.00,EUR,50000,40.125,,,Yes,No,No,',
    '2026-03-02,"Van",Fuel,,9.90,EUR,,10,,,No,No,Yes,',
    '2026-03-03,"Van",Service,"Oil, filter",180.50,EUR,50300,,,,,,,"Front"',
    '2026-03-04,"Van",Other,,4.00,EUR,,,,,,,,"Parking"',
  ]);

  expect(await readEntries(otherPhone)).toMatchObject([
    { energyType: 'diesel', quantity: '40.1250', isFullTank: true },
    { energyType: 'adblue', amountHundredths: 990 },
    { jobs: ['Oil, filter'], amountHundredths: 18_050, note: 'Front' },
    { category: 'other', note: 'Parking' },
  ]);
});

it('shares every entry of a history that is read in several pages', async () => {
  const lines = Array.from({ length: 2500 }, (_, index) => `2026-03-0${1 + (index % 3)},${index + 1}`);
  await importLines(services, ['Date,Total', ...lines]);

  expect((await shareLines()).filter((line) => line.startsWith('2026'))).toHaveLength(2500);
});

it('adds nothing when it is imported on the same phone', async () => {
  await seedEveryKindOfEntry();
  const entries = await readEntries(services);

  await importLines(services, await shareLines());

  expect(await readEntries(services)).toEqual(entries);
  expect(await readTable(services, 'vehicles')).toHaveLength(1);
});

it('imports any note back unchanged', async () => {
  const characters = fc.constantFrom(...'a1 "\'=+-@,;|\\#%\n\tж🚗');
  const notes = fc.array(characters, { maxLength: 12 }).map((parts) => parts.join('').trim() || null);
  await fc.assert(
    fc.asyncProperty(notes, async (note) => {
      const entry = { ...buildExpense({ note }), jobs: null, workshop: null };
      const text = createHistoryCsv([entry, entry], {
        vehicle: buildVehicle(),
        volumeUnit: 'liter',
        region: services.region,
      });

      expect((await previewLines([text])).rows).toMatchObject([{ note }, { note }]);
    }),
  );
});
