import { strToU8, unzipSync } from 'fflate';
import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { buildArchive, injectFault, stageBytes, UNUSED_MONITOR } from '../../../../testing/archives';
import { readTable } from '../../../../testing/seeds';
import { listStoredPaths } from '../../common/storedFiles';
import { startServices } from '../../startServices';
import { restoreArchive } from '../restoreArchive';
import { shareRawFiles } from '../shareRawFiles';

const RAW_FILES = {
  'SQLite/dashkeep.db': strToU8('corrupt database'),
  'SQLite/dashkeep.db-wal': strToU8('old log'),
  'photos/old.jpg': strToU8('old photo'),
};

/** Like SQLite, it cannot open the corrupt file, and creates the database's files when they are absent. */
async function createCorruptDevice() {
  const device = new FakeDevice();
  const { fileStore } = device;
  for (const [path, bytes] of Object.entries(RAW_FILES))
    await fileStore.writeBytes(fileStore.getDocumentUri(path), bytes);

  async function openSqlConnection() {
    const uri = fileStore.getDocumentUri('SQLite/dashkeep.db');
    if (fileStore.files.get(uri) === RAW_FILES['SQLite/dashkeep.db'])
      throw new Error('file is not a database');
    fileStore.files.set(uri, strToU8('new database')).set(`${uri}-wal`, strToU8('new log'));
    return device.openSqlConnection();
  }

  return { ...device, openSqlConnection };
}

function readDocumentFiles({ fileStore }) {
  return Object.fromEntries(
    [...fileStore.files].map(([uri, bytes]) => [uri.replace(fileStore.getDocumentUri(''), ''), bytes]),
  );
}

it('shares the database files and the photos unchanged', async () => {
  const device = await createCorruptDevice();

  await shareRawFiles(device, UNUSED_MONITOR);

  expect(unzipSync(device.fileSharer.sharedFiles[0].bytes)).toEqual(RAW_FILES);
});

it('keeps no file of the old database after the replacement', async () => {
  const device = await createCorruptDevice();

  await restoreArchive(device, await stageBytes(device, buildArchive()), UNUSED_MONITOR);
  await startServices(device);

  for (const path of ['SQLite/dashkeep.db', 'SQLite/dashkeep.db-wal'])
    expect([...device.fileStore.files.values()]).not.toContain(RAW_FILES[path]);
});

it('returns the old files to their paths when the new database cannot be written', async () => {
  const device = await createCorruptDevice();
  const archive = await stageBytes(device, buildArchive());
  device.sqlFaults.failWrites();

  await expect(restoreArchive(device, archive, UNUSED_MONITOR)).rejects.toThrow('Injected failure');

  expect(readDocumentFiles(device)).toMatchObject(RAW_FILES);
});

it('launches with the old database or the complete new one after a crash at any step', async () => {
  const bytes = buildArchive();
  const statuses = new Set();

  for (let stepIndex = 0, wasTriggered = true; wasTriggered; stepIndex += 1) {
    const device = await createCorruptDevice();
    const archive = await stageBytes(device, bytes);
    const clearFault = injectFault(device, stepIndex, true);

    const [{ status }] = await Promise.allSettled([restoreArchive(device, archive, UNUSED_MONITOR)]);
    ({ wasTriggered } = clearFault());

    if (status === 'fulfilled') {
      expect(await readTable(await startServices(device), 'documents')).toHaveLength(1);
      expect(await listStoredPaths(device.fileStore)).toEqual([
        'photos/old.jpg',
        'photos/d1.jpg',
        'sounds/s1.mp3',
      ]);
    } else {
      await expect(startServices(device)).rejects.toThrow('file is not a database');
      expect(await listStoredPaths(device.fileStore)).toContain('photos/old.jpg');
    }
    statuses.add(status);
  }
  expect([...statuses]).toEqual(['rejected', 'fulfilled']);
});
