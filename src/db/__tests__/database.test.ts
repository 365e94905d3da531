import { openInMemoryConnection } from '../../../dev/fakes/openInMemoryConnection';
import { buildExpense, buildVehicle } from '../../../testing/builders';
import { createTestServices, readTable, seedExpense, seedVehicle } from '../../../testing/seeds';
import { insertExpenses } from '../expenses/expenseRepository';
import { NewerDatabaseError, openDatabase } from '../openDatabase';
import { insertVehicle } from '../vehicles/vehicleRepository';

async function openConnectionWith(script) {
  const connection = { ...(await openInMemoryConnection()), close: async () => undefined };
  await connection.executeScript(script);
  return connection;
}

it('leaves a database from a later release untouched', async () => {
  const connection = await openConnectionWith('CREATE TABLE future (id); PRAGMA user_version = 99');

  await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);

  expect(
    await connection.selectRows('SELECT name, user_version FROM sqlite_schema, pragma_user_version'),
  ).toEqual([{ name: 'future', user_version: 99 }]);
});

it('rolls back a migration that fails partway', async () => {
  const connection = await openConnectionWith('CREATE TABLE documents (id)');

  await expect(openDatabase(connection)).rejects.toThrow('already exists');

  expect(
    await connection.selectRows('SELECT name, user_version FROM sqlite_schema, pragma_user_version'),
  ).toEqual([{ name: 'documents', user_version: 0 }]);
});

it('keeps a concurrent write when another one rolls back', async () => {
  const services = await createTestServices();

  await Promise.allSettled([
    services.database.write(async (sql) => {
      await insertVehicle(sql, buildVehicle({ id: 'rolled-back' }));
      throw new Error('Injected failure');
    }),
    services.database.write((sql) => insertVehicle(sql, buildVehicle({ id: 'committed' }))),
  ]);

  expect(await readTable(services, 'vehicles')).toMatchObject([{ id: 'committed' }]);
});

it('does not notify subscribers of a failed write', async () => {
  const services = await createTestServices();
  const listener = jest.fn();
  services.database.subscribeToWrites(listener);
  services.sqlFaults.failWrites();

  await expect(seedVehicle(services)).rejects.toThrow('Injected failure');

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  { category: 'toll', amountHundredths: 0 },
  { category: 'toll', amountHundredths: null },
  { category: 'toll', quantity: 10 },
  { amountHundredths: -1 },
  { quantity: 0 },
  { date: '2027-02-30' },
  { date: '08/01/2027' },
])('rejects an expense with %j', async (overrides) => {
  const services = await createTestServices();

  await expect(seedExpense(services, await seedVehicle(services), overrides)).rejects.toThrow(
    'constraint failed',
  );
});

it('inserts more rows than one statement can hold', async () => {
  const services = await createTestServices();
  const vehicle = await seedVehicle(services);
  const expenses = Array.from({ length: 3000 }, (_, index) =>
    buildExpense({ id: String(index), vehicleId: vehicle.id }),
  );

  await services.database.write((sql) => insertExpenses(sql, expenses));

  expect(await readTable(services, 'expenses')).toHaveLength(3000);
});
