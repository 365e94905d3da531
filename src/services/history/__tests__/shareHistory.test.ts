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
  for (const category of ['service', 'insurance', 'parking', 'toll', 'tax', 'other'] as const)
    await seedExpense(services, vehicle, { date: '2026-03-05', category, note: 'Parking; "east",\nlevel 2' });
  await seedRecord(services, vehicle, {
    date: '2026-03-06',
    odometer: 50_300,
    notes: 'Front',
    cost: { amountHundredths: 18_000, currency: 'EUR' },
  });
  await seedRecord(services, vehicle, { date: '2026-03-07', odometer: 500, title: '+ Recall' });
}

async function readEntries({ database }: TestServices) {
  const [{ entries }] = await database.read(listVehicleHistories);
  return entries.map((entry) => ({ ...entry, quantity: entry.quantity?.toFixed(4) }));
}

it('shares a UTF-8 file with a byte order mark and one row for a record and its cost', async () => {
  await seedRecord(services, vehicle, {
    odometer: 50_300,
    cost: { amountHundredths: 18_050, currency: 'EUR' },
  });

  expect(await shareLines()).toEqual([
    '\uFEFFDate,Vehicle,Category,Title,Amount,Currency,Odometer (mi),Volume (L),Energy (kWh),Fuel weight (kg),Full tank,Missed fill,Secondary fuel,Note',
    '2027-01-08,"Mum’s / Škoda",Service,"Brake pads",180.50,EUR,50300,,,,,,,',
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

it('adds nothing when it is imported on the same phone', async () => {
  await seedEveryKindOfEntry();
  const entries = await readEntries(services);

  await importLines(services, await shareLines());

  expect(await readEntries(services)).toEqual(entries);
  expect(await readTable(services, 'vehicles')).toHaveLength(1);
});

it('imports any note back unchanged', () => {
  const characters = fc.constantFrom(...'a1 "\'=+-@,;|\\#%\n\tж🚗');
  const notes = fc.array(characters, { maxLength: 12 }).map((parts) => parts.join('').trim() || null);
  fc.assert(
    fc.property(notes, (note) => {
      const entry = { ...buildExpense({ note }), title: null };
      const text = createHistoryCsv([entry, entry], {
        vehicle: buildVehicle(),
        volumeUnit: 'liter',
        region: services.region,
      });

      expect(previewLines([text]).rows).toMatchObject([{ note }, { note }]);
    }),
  );
});
