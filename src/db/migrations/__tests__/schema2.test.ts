import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { openInMemoryConnection } from '../../../../dev/fakes/openInMemoryConnection';
import { readSnapshot, SNAPSHOT } from '../../../../testing/archives';
import { TODAY } from '../../../../testing/builders';
import { readTable } from '../../../../testing/seeds';
import { deleteServiceRecord } from '../../../services/maintenance/serviceRecordService';
import { startServices } from '../../../services/startServices';
import { openDatabase } from '../../openDatabase';
import { insertRows, selectValue } from '../../rows';
import { MIGRATIONS } from '../migrations';

const VEHICLE = { ...SNAPSHOT.vehicles[0], fuelType: 'petrol', odometer: 44_000, odometerUnit: 'km' };
const FILL = {
  ...SNAPSHOT.expenses[0],
  date: '2026-06-01',
  category: 'fuel',
  odometer: null,
  liters: null,
  note: null,
  maintenanceRecordId: null,
};
const REMINDER = {
  ...SNAPSHOT.reminders[0],
  title: 'Oil',
  kind: 'date',
  dueOdometer: null,
  repeatMonths: null,
  repeatDistance: null,
  repeatsFromDueDate: 0,
  recurrenceStartDate: null,
  isDone: 0,
};
const RECORD = {
  ...SNAPSHOT.maintenanceRecords[0],
  reminderId: REMINDER.id,
  date: '2026-06-01',
  odometer: 44_000,
};

async function createSchema1Connection(snapshot) {
  const connection = await openInMemoryConnection();
  await connection.executeScript(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
  for (const [table, rows] of Object.entries({ vehicles: [VEHICLE], ...snapshot }))
    await insertRows(connection, table, rows);
  return connection;
}

async function upgradeSnapshot(snapshot) {
  return startServices({ ...new FakeDevice(), openSqlConnection: () => createSchema1Connection(snapshot) });
}

function buildReadings(...entries) {
  return entries.map(([date, odometer], index) => ({
    id: `o${index}`,
    vehicleId: VEHICLE.id,
    date,
    odometer,
  }));
}

describe('a failed upgrade', () => {
  async function expectUnchangedAfterFailure(connection, overrides, expectedMessage) {
    const expectedSnapshot = await readSnapshot(connection);

    await expect(openDatabase({ ...connection, close: jest.fn(), ...overrides }, TODAY)).rejects.toThrow(
      expectedMessage,
    );

    expect(await readSnapshot(connection)).toEqual(expectedSnapshot);
    expect(await selectValue(connection, 'PRAGMA user_version')).toBe(1);
  }

  it('changes nothing when the commit fails', async () => {
    const connection = await createSchema1Connection(SNAPSHOT);
    const executeScript = (script) =>
      script === 'COMMIT' ? Promise.reject(new Error('disk full')) : connection.executeScript(script);

    await expectUnchangedAfterFailure(connection, { executeScript }, 'disk full');
  });

  it('changes nothing when a row would reference a missing row', async () => {
    const connection = await createSchema1Connection({ reminders: [{ ...REMINDER, vehicleId: 'missing' }] });

    await expectUnchangedAfterFailure(
      connection,
      {},
      'A row of reminders references a missing row of vehicles',
    );
  });
});

it('enforces foreign keys after the upgrade', async () => {
  const { database } = await upgradeSnapshot({});

  expect(await database.read((sql) => selectValue(sql, 'PRAGMA foreign_keys'))).toBe(1);
});

it.each([
  ['hybrid', { liters: 30 }, 'petrol'],
  ['hybrid', { kilowattHours: 30 }, 'electricity'],
  ['petrol', { kilograms: 30 }, 'cng'],
  ['diesel', { liters: 30, isSecondaryFuel: 1 }, 'adblue'],
  ['other', { liters: 30, isSecondaryFuel: 1 }, 'secondFuel'],
  ['cng', { liters: 30 }, 'secondFuel'],
])('gives the fill of a %s vehicle with %j the energy type %s', async (fuelType, fill, energyType) => {
  const services = await upgradeSnapshot({
    vehicles: [{ ...VEHICLE, fuelType }],
    expenses: [{ ...FILL, ...fill }],
  });

  expect(await readTable(services, 'expenses')).toMatchObject([{ energyType, quantity: 30 }]);
});

it('moves the note and the reading of a Service expense to its new record', async () => {
  const services = await upgradeSnapshot({
    expenses: [{ ...FILL, category: 'service', odometer: 44_000, note: 'Battery' }],
  });

  expect(await readTable(services, 'serviceRecords')).toMatchObject([{ odometer: 44_000, notes: 'Battery' }]);
});

// prettier-ignore
it.each([
  ['whose entry was deleted', 44_600, [['2026-05-01', 44_000]]],
  ['that was lowered', 4410, [['2026-04-01', 43_000], ['2026-05-01', 44_000], ['2026-05-02', 4410]]],
  ['after a confirmed jump', 90_000, [['2026-05-01', 44_000], ['2026-05-02', 90_000]]],
  ['of a replaced odometer', 300, [['2026-03-01', 42_000], ['2026-04-01', 43_000], ['2026-05-01', 10], ['2026-05-09', 300]]],
])('keeps a current reading %s', async (_, odometer, entries) => {
  const services = await upgradeSnapshot({ vehicles: [{ ...VEHICLE, odometer }], odometerReadings: buildReadings(...entries) });

  expect(await readTable(services, 'vehicles')).toMatchObject([{ odometer }]);
});

describe('deleting a record of schema 1', () => {
  it.each([
    ['reopens a done reminder', { dueDate: '2026-06-10', isDone: 1 }, '2026-06-10'],
    [
      'makes a repeating reminder due on the date of the record',
      { dueDate: '2027-06-01', repeatMonths: 12 },
      '2026-06-01',
    ],
    [
      'moves a renewal back by one interval',
      { dueDate: '2026-06-30', repeatMonths: 1, repeatsFromDueDate: 1, recurrenceStartDate: '2026-01-31' },
      '2026-05-31',
    ],
    ['keeps a due date that was edited after it', { dueDate: '2027-03-01', repeatMonths: 12 }, '2027-03-01'],
  ])('%s', async (_, reminder, dueDate) => {
    const services = await upgradeSnapshot({
      reminders: [{ ...REMINDER, ...reminder }],
      maintenanceRecords: [RECORD],
    });

    await deleteServiceRecord(services, RECORD.id);

    expect(await readTable(services, 'reminders')).toMatchObject([{ dueDate, isDone: 0 }]);
  });
});

it('counts the cost of a completed Insurance reminder under Insurance', async () => {
  const services = await upgradeSnapshot({
    reminders: [{ ...REMINDER, title: 'Insurance' }],
    maintenanceRecords: [RECORD],
    expenses: [{ ...FILL, category: 'service', maintenanceRecordId: RECORD.id }],
  });

  expect(await readTable(services, 'expenses')).toMatchObject([
    { category: 'insurance', serviceRecordId: RECORD.id },
  ]);
});
