import initSqlJs from 'sql.js';
import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { buildArchive, readStoredData, restoreBytes, SNAPSHOT } from '../../../../testing/archives';
import { expectRisingProgress } from '../../../../testing/expectRisingProgress';
import { createTestServices } from '../../../../testing/seeds';
import { startServices } from '../../startServices';
import { deleteAllData } from '../deleteAllData';

async function createFilledServices(records = SNAPSHOT) {
  const services = await createTestServices();
  await restoreBytes(services, buildArchive({ records }));
  await services.database.write((sql) =>
    sql.runStatement('INSERT INTO aiConsent (id, isGranted, sharesVehicleData) VALUES (1, 1, 1)'),
  );
  await services.fileStore.writeBytes(services.fileStore.getCacheUri('ImagePicker/1.jpg'), Uint8Array.of(1));
  return services;
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('leaves the rows and files of a fresh install', async () => {
  const services = await createFilledServices();

  await deleteAllData(services);

  expect(await readStoredData(services)).toEqual(await readStoredData(await startServices(new FakeDevice())));
});

it('leaves no deleted text in the database file', async () => {
  const execSpy = jest.spyOn((await initSqlJs()).Database.prototype, 'exec');
  const expenses = Array.from({ length: 500 }, (_, index) => ({
    ...SNAPSHOT.expenses[0],
    id: `secret-${index}`,
    note: 'secret '.repeat(index * 2),
  }));
  const services = await createFilledServices({ ...SNAPSHOT, expenses });
  const [appDatabase] = execSpy.mock.contexts;

  await deleteAllData(services);

  const fileText = Buffer.from(appDatabase.export()).toString();
  expect(fileText).toContain('CREATE TABLE settings');
  expect(fileText.match(/secret|Weekend|1HGCM|Insurance card|brakes squeal/g)).toBeNull();
});

it('truncates the write-ahead log after the commit', async () => {
  const services = await createFilledServices();
  const statementSpy = jest.fn(() => false);
  services.sqlFaults.failWhen(statementSpy);

  await deleteAllData(services);

  expect(statementSpy).toHaveBeenLastCalledWith(expect.stringContaining('wal_checkpoint(TRUNCATE)'));
});

it('reports progress that rises to 1', async () => {
  const fractions = [];

  await deleteAllData(await createFilledServices(), (fraction) => fractions.push(fraction));

  expectRisingProgress(fractions);
});

it('deletes no file when the rows cannot be deleted', async () => {
  const services = await createFilledServices();
  const initialData = await readStoredData(services);
  services.sqlFaults.failWrites();

  await expect(deleteAllData(services)).rejects.toThrow('Injected failure');

  expect(await readStoredData(services)).toEqual(initialData);
});

it('deletes the other files and reports it when one cannot be deleted', async () => {
  const services = await createFilledServices();
  const photoUri = services.fileStore.getDocumentUri('photos/d1.jpg');
  services.fileStore.failWhen((_operation, uri) => uri === photoUri);

  expect(await deleteAllData(services)).toEqual({ isComplete: false });

  expect([...services.fileStore.files.keys()]).toEqual([photoUri]);
});
