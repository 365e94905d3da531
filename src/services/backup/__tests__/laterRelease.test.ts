import { buildArchive, exportBytes, restoreBytes, SNAPSHOT } from '../../../../testing/archives';
import { createTestServices, readTable } from '../../../../testing/seeds';

jest.mock('../../../db/migrations/migrations', () => ({
  MIGRATIONS: [
    ...jest.requireActual('../../../db/migrations/migrations').MIGRATIONS,
    `ALTER TABLE expenses RENAME COLUMN note TO comment;
     CREATE TABLE stations (name TEXT PRIMARY KEY) STRICT;
     INSERT INTO stations SELECT DISTINCT comment FROM expenses;`,
  ],
}));

it('restores all 81 fills of an archive from an earlier schema', async () => {
  const services = await createTestServices();
  const expenses = Array.from({ length: 81 }, (_, index) => ({ ...SNAPSHOT.expenses[0], id: `e${index}` }));

  await restoreBytes(services, buildArchive({ records: { ...SNAPSHOT, expenses } }));

  expect(await readTable(services, 'expenses')).toMatchObject(
    expenses.map(({ id, note }) => ({ id, comment: note })),
  );
});

it('exports and restores a table that a migration added', async () => {
  const source = await createTestServices();
  await restoreBytes(source, buildArchive());
  const target = await createTestServices();

  await restoreBytes(target, await exportBytes(source));

  expect(await readTable(target, 'stations')).toEqual([{ name: 'Autobahn ⛽' }]);
});
