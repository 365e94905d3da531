import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import {
  buildArchive,
  changeRow,
  readStoredData,
  restoreBytes,
  stageBytes,
} from '../../../../testing/archives';
import { createTestServices } from '../../../../testing/seeds';
import { MIGRATIONS } from '../../../db/migrations/migrations';

const RELEASED_VALUES = {
  'vehicles.color': ['amber', 'blue', 'red', 'green', 'silver', 'white', 'black'],
  'vehicles.fuelType': ['petrol', 'diesel', 'hybrid', 'electric', 'cng', 'other'],
  'documents.type': ['registration', 'insurance', 'license', 'inspection', 'other'],
  'dashboardWidgets.type': [
    'nextReminder',
    'monthExpenses',
    'odometer',
    'drivingMode',
    'checklist',
    'documents',
    'expenseChart',
    'fuelEconomy',
  ],
  'chatMessages.failureReason': [
    'offline',
    'timeout',
    'rateLimited',
    'dailyLimitReached',
    'refused',
    'serverError',
  ],
  'expenses.amountHundredths': [1, 100_000_000],
  'expenses.liters': [0.001, 500],
};

describe('an archive of release 1.0', () => {
  it.each(Object.entries(RELEASED_VALUES))('may have each released value of %s', async (column, values) => {
    const [tableName, columnName] = column.split('.');
    for (const value of values) {
      const records = changeRow(tableName, { [columnName]: value });

      expect(await stageBytes(new FakeDevice(), buildArchive({ records }))).toMatchObject({
        counts: { expenseCount: 1 },
      });
    }
  });

  it.each(['fuel', 'service', 'insurance', 'parking', 'toll', 'tax', 'other'])(
    'may have the category %s',
    async (category) => {
      const records = changeRow('expenses', { category, liters: null });

      expect(await stageBytes(new FakeDevice(), buildArchive({ records }))).toMatchObject({
        counts: { expenseCount: 1 },
      });
    },
  );
});

describe('an archive of the current schema', () => {
  let snapshot;

  beforeAll(async () => {
    const services = await createTestServices();
    await restoreBytes(services, buildArchive());
    await services.database.write((sql) =>
      sql.runStatement(
        `INSERT INTO recurringExpenses (id, vehicleId, category, amountHundredths, currency, intervalMonths, startDate, lastOccurrenceDate)
         SELECT 'rule', id, 'tax', 100, 'EUR', 1, '2027-01-01', '2027-01-01' FROM vehicles`,
      ),
    );
    snapshot = (await readStoredData(services)).rows;
  });

  it.each([
    ['attachments', { mediaType: 'video' }],
    ['chatMessages', { failureReason: 'unknown' }],
    ['dashboardWidgets', { type: 'weather' }],
    ['documents', { type: 'passport' }],
    ['expenses', { category: 'snacks', energyType: null, quantity: null }],
    ['expenses', { energyType: 'coal' }],
    ['expenses', { amountHundredths: 1e15 }],
    ['expenses', { quantity: 1e6 }],
    ['recurringExpenses', { category: 'snacks' }],
    ['recurringExpenses', { amountHundredths: 1e15 }],
    ['reminders', { documentType: 'passport' }],
    ['reminders', { expenseCategory: 'snacks' }],
    ['serviceRecords', { category: 'snacks' }],
    ['vehicles', { bodyType: 'boat' }],
    ['vehicles', { color: 'plaid' }],
    ['vehicles', { fuelType: 'coal' }],
  ])('is refused when a row of %s has %j', async (tableName, changes) => {
    const records = { ...snapshot, [tableName]: [{ ...snapshot[tableName][0], ...changes }] };
    const bytes = buildArchive({ records, manifest: { schemaVersion: MIGRATIONS.length } });

    await expect(stageBytes(new FakeDevice(), bytes)).rejects.toMatchObject({
      problem: 'invalidSnapshot',
      message: expect.stringContaining(`${tableName}.${Object.keys(changes)[0]} must not be`),
    });
  });
});
