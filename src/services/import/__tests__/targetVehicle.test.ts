import { importLines, previewInApp } from '../../../../testing/importFiles';
import {
  createTestServices,
  readTable,
  seedExpense,
  seedVehicle,
  type TestServices,
} from '../../../../testing/seeds';
import type { Vehicle } from '../../../domain/vehicles/vehicle';

const HEADER = 'Date,Vehicle,Odometer,Liters,kWh,Total';

let services: TestServices;
let daily: Vehicle;

beforeEach(async () => {
  services = await createTestServices();
  daily = await seedVehicle(services, { odometer: null, plate: 'AB 123' });
  await seedExpense(services, daily, { date: '2026-03-01', odometer: 41_900 });
});

describe.each([
  ['names another vehicle', '2026-03-10,Bolt,42300,30,,45'],
  ['has an earlier and higher reading', '2025-03-10,,232859,30,,45'],
  ['has a later and lower reading', '2026-06-10,,12000,30,,45'],
  ['continues at a reading that only a race car could reach', '2026-12-10,,232859,30,,45'],
  ['has the vehicle’s name but contradicts its readings', '2025-03-10,Daily,232859,30,,45'],
  ['has only charges, for a petrol car', '2026-03-10,,,,30,9'],
])('a file that %s', (_name, line) => {
  it('raises a question', async () => {
    const { questions } = await previewInApp(services, [HEADER, line]);

    expect(questions).toMatchObject([{ choices: [{ label: 'New vehicle' }, { label: 'Daily' }] }]);
  });

  it('goes to a new vehicle by default', async () => {
    await importLines(services, [HEADER, line]);

    expect(await readTable(services, 'vehicles')).toMatchObject([{ id: daily.id, odometer: 41_900 }, {}]);
  });
});

it.each([
  ['continues its readings', [HEADER, '2026-03-10,,42300,30,,45']],
  ['has older and lower readings', [HEADER, '2024-03-10,,12000,30,,45']],
  [
    'has one mistyped reading among fitting ones',
    [HEADER, '2026-03-10,,42300,30,,45', '2026-03-17,,4270,30,,45', '2026-03-24,,43100,30,,45'],
  ],
  ['has its name in other letters', [HEADER, '2026-03-10,DAILY,42300,30,,45']],
  [
    'has its plate',
    [
      '## Vehicle',
      'Name,DistUnit,Plate',
      'Civic,0,ab123',
      '## Log',
      'Data,Odo (km),Fuel (litres),Full,Price (optional)',
      '2026-03-10,42300,30,1,45',
    ],
  ],
])('chooses the vehicle without a question for a file that %s', async (_name, lines) => {
  expect(await previewInApp(services, lines)).toMatchObject({
    questions: [],
    plans: [{ target: { id: daily.id } }],
  });
});

it('adds the unknown vehicles of a file with several, without a question', async () => {
  expect(
    await previewInApp(services, ['Date,Vehicle,Total', '2026-03-01,Daily,10', '2026-03-01,Camper,20']),
  ).toMatchObject({
    questions: [],
    plans: [{ target: { id: daily.id } }, { target: { nickname: 'Camper' } }],
  });
});

it('follows the owner’s choice against the readings', async () => {
  await importLines(services, [HEADER, '2026-06-10,Bolt,12000,30,,45'], {
    vehicleIds: new Map([['Bolt', daily.id]]),
  });

  expect(await readTable(services, 'expenses')).toMatchObject([
    { vehicleId: daily.id },
    { vehicleId: daily.id },
  ]);
});

it('finds the vehicle that has the first rows of a file that has grown since', async () => {
  const lines = Array.from(
    { length: 9 },
    (_, index) => `2026-04-1${index},Civic,${43_000 + index * 400},30,,45`,
  );
  await importLines(services, [HEADER, ...lines.slice(0, 3)], { vehicleIds: new Map([['Civic', daily.id]]) });

  expect(await previewInApp(services, [HEADER, ...lines])).toMatchObject({
    questions: [],
    plans: [{ target: { id: daily.id }, duplicateCount: 3 }],
  });
});
