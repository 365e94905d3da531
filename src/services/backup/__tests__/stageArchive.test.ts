import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import {
  buildArchive,
  buildArchiveEntries,
  changeRow,
  createServicesWithPhoto,
  FILES,
  readSnapshot,
  readStoredData,
  SNAPSHOT,
  stageBytes,
} from '../../../../testing/archives';
import { ArchiveError } from '../../../domain/backup/archiveError';
import { MAX_FILE_COUNT, MAX_FILE_SIZE, MAX_SNAPSHOT_SIZE } from '../../../domain/backup/archiveLimits';
import { ZipError } from '../../../lib/zip/zipError';

const ENTRIES = buildArchiveEntries();
const OTHER_BYTES = strToU8('other content');

function renameEntries(renamePath: (path: string) => string) {
  return Object.fromEntries(Object.entries(ENTRIES).map(([path, bytes]) => [renamePath(path), bytes]));
}

function omitProperty(object: object, omittedKey: string) {
  return Object.fromEntries(Object.entries(object).filter(([key]) => key !== omittedKey));
}

/** Overwrites a 16-bit field in the central directory header of records.json. */
function patchDirectoryHeader(fieldOffset: number, value: number) {
  const bytes = Buffer.from(buildArchive());
  bytes.writeUInt16LE(value, bytes.indexOf('504b0102', 0, 'hex') + fieldOffset);
  return new Uint8Array(bytes);
}

function declareFiles(fileCount: number, size: number) {
  const files = Array.from({ length: fileCount }, (_, index) => ({
    path: `photos/${index}.jpg`,
    size,
    crc32: 0,
  }));
  return buildArchive({ manifest: { files } });
}

function buildWithRow(...parameters: Parameters<typeof changeRow>) {
  return buildArchive({ records: changeRow(...parameters) });
}

it('describes the content of the archive', async () => {
  const archive = await stageBytes(new FakeDevice(), buildArchive());

  expect(archive).toMatchObject({
    exportedAt: '2026-12-24T12:00:00.000Z',
    vehicles: [{ nickname: 'Weekend' }],
    counts: { vehicleCount: 1, reminderCount: 1, serviceRecordCount: 1, expenseCount: 1, documentCount: 1 },
    missingPhotoCount: 0,
  });
});

it('counts the attachments that were exported without their file', async () => {
  expect(await stageBytes(new FakeDevice(), buildArchive({ files: {} }))).toMatchObject({
    missingPhotoCount: 1,
  });
});

it.each([
  ['a text file', 'notZip', OTHER_BYTES],
  ['an empty file', 'truncated', new Uint8Array()],
  ['the first half of an archive', 'truncated', buildArchive().slice(0, 900)],
  ['an archive without its last byte', 'truncated', buildArchive().slice(0, -1)],
  ['an archive without its first byte', 'corrupt', buildArchive().slice(1)],
  ['an empty ZIP', 'missingManifest', zipSync({})],
  ['another app’s ZIP', 'missingManifest', zipSync({ 'manifest.json': OTHER_BYTES })],
  ['two exports in one ZIP', 'multipleManifests', zipSync({ first: ENTRIES, second: ENTRIES })],
  ['an encrypted entry', 'encrypted', patchDirectoryHeader(8, 1)],
  ['an LZMA entry', 'unsupportedCompression', patchDirectoryHeader(10, 14)],
  ['a newer format', 'newerVersion', buildArchive({ manifest: { formatVersion: 2, files: 'changed' } })],
  ['a newer schema', 'newerVersion', buildArchive({ manifest: { schemaVersion: 999 } })],
  ['a manifest without a date', 'corrupt', buildArchive({ manifest: { exportedAt: null } })],
  ['an entry in a parent directory', 'unsafePath', zipSync({ ...ENTRIES, 'photos/../../a': OTHER_BYTES })],
  ['an entry in a Windows parent directory', 'unsafePath', zipSync({ ...ENTRIES, '..\\a': OTHER_BYTES })],
  ['an entry with an absolute path', 'unsafePath', zipSync({ ...ENTRIES, '/a': OTHER_BYTES })],
  [
    'a file for another directory',
    'unsafePath',
    buildArchive({ files: { 'SQLite/dashkeep.db': OTHER_BYTES } }),
  ],
  [
    'a document outside the photos',
    'unsafePath',
    buildWithRow('documents', { filePath: 'SQLite/dashkeep.db' }),
  ],
  ['a sound that names a directory', 'unsafePath', buildWithRow('soundSettings', { filePath: 'sounds/..' })],
  ['a file past the size limit', 'limitExceeded', declareFiles(1, MAX_FILE_SIZE + 1)],
  ['too many files', 'limitExceeded', declareFiles(MAX_FILE_COUNT + 1, 1)],
  ['a total past the size limit', 'limitExceeded', declareFiles(160, MAX_FILE_SIZE)],
  [
    'records past the size limit',
    'oversizedSnapshot',
    buildArchive({ manifest: { records: { size: MAX_SNAPSHOT_SIZE + 1, crc32: 0 } } }),
  ],
  ['an entry that claims 2 GB', 'limitExceeded', patchDirectoryHeader(26, 0x8000)],
  ['an entry that understates its size', 'corrupt', patchDirectoryHeader(24, 10)],
  ['a removed photo', 'missingEntry', zipSync(omitProperty(ENTRIES, 'photos/d1.jpg'))],
  [
    'a changed sound of the same size',
    'checksumMismatch',
    zipSync({ ...ENTRIES, 'sounds/s1.mp3': OTHER_BYTES }),
  ],
  ['a missing table', 'invalidSnapshot', buildArchive({ records: omitProperty(SNAPSHOT, 'expenses') })],
  ['an unknown table', 'invalidSnapshot', buildArchive({ records: { ...SNAPSHOT, trips: [] } })],
  ['a missing column', 'invalidSnapshot', buildWithRow('expenses', { note: undefined })],
  ['SQL in a column name', 'invalidSnapshot', buildWithRow('vinDecodes', { 'vin /* comment */': null })],
  ['an object as a value', 'invalidSnapshot', buildWithRow('expenses', { note: {} })],
  ['text in a number column', 'invalidSnapshot', buildWithRow('vehicles', { odometer: 'many' })],
  ['an unknown category', 'invalidSnapshot', buildWithRow('expenses', { category: 'snacks' })],
  ['an expense of no vehicle', 'invalidSnapshot', buildWithRow('expenses', { vehicleId: 'v2' })],
])('rejects %s as %s and changes nothing', async (_name, problem, bytes) => {
  const services = await createServicesWithPhoto();
  const initialData = await readStoredData(services);

  await expect(stageBytes(services, bytes)).rejects.toMatchObject({ problem });

  expect(await readStoredData(services)).toEqual(initialData);
});

it.each([
  ['without compression', zipSync(ENTRIES, { level: 0 })],
  ['inside a directory', zipSync({ 'Größe 2027': ENTRIES })],
  ['with ./ prefixes', zipSync(renameEntries((path) => `./${path}`))],
  ['with backslashes', zipSync(renameEntries((path) => `export\\${path.replace('/', '\\')}`))],
  [
    'with macOS metadata',
    zipSync({
      export: { ...ENTRIES, 'photos/.DS_Store': OTHER_BYTES },
      '__MACOSX/export/._dashkeep.json': OTHER_BYTES,
    }),
  ],
])('accepts an archive that was zipped again %s', async (_name, bytes) => {
  const device = new FakeDevice();

  await stageBytes(device, bytes);

  expect([...device.fileStore.files.values()]).toEqual(Object.values(FILES));
});

it('either names the problem or stages the original content when any byte is changed', async () => {
  const bytes = zipSync(ENTRIES, { mtime: '2026-12-24T12:00' });
  const expectedArchive = await stageBytes(new FakeDevice(), bytes);
  // The entries after the records have most of the headers.
  const indexArbitrary = fc.oneof(
    fc.nat(bytes.length - 1),
    fc.integer({ min: bytes.length - 600, max: bytes.length - 1 }),
  );

  await fc.assert(
    fc.asyncProperty(indexArbitrary, fc.integer({ min: 1, max: 255 }), async (index, mask) => {
      const device = new FakeDevice();

      const outcome = await stageBytes(device, bytes.with(index, bytes[index] ^ mask)).catch(
        (error) => error,
      );

      if (outcome instanceof ArchiveError || outcome instanceof ZipError) return;
      expect(await outcome.database.read(readSnapshot)).toEqual(
        await expectedArchive.database.read(readSnapshot),
      );
      await outcome.database.close();
      expect([...device.fileStore.files.values()]).toEqual(Object.values(FILES));
    }),
  );
});

it('refuses before extracting when the storage is full', async () => {
  const device = new FakeDevice();
  device.fileStore.setStorageFull(true);

  await expect(stageBytes(device, buildArchive())).rejects.toMatchObject({ problem: 'insufficientStorage' });
});

it('leaves no file when it is cancelled', async () => {
  const device = new FakeDevice();
  const controller = new AbortController();
  const monitor = {
    signal: controller.signal,
    onProgress: (fraction) => fraction === 1 && controller.abort(),
  };

  await expect(stageBytes(device, buildArchive(), monitor)).rejects.toThrow('Aborted');

  expect(device.fileStore.files.size).toBe(0);
});
