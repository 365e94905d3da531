import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import {
  buildArchive,
  createServicesWithPhoto,
  exportBytes,
  readStoredData,
  restoreBytes,
  seedPhoto,
  SNAPSHOT,
  UNUSED_MONITOR,
} from '../../../../testing/archives';
import { expectRisingProgress } from '../../../../testing/expectRisingProgress';
import { createTestServices, readTable, seedExpense, seedVehicle } from '../../../../testing/seeds';
import { getSettings } from '../../../db/settings/settingsRepository';
import { MAX_FILE_SIZE, MAX_SNAPSHOT_SIZE } from '../../../domain/backup/archiveLimits';
import { listStoredPaths } from '../../common/storedFiles';
import { exportArchive } from '../exportArchive';

const ZIP_SIGNATURES = ['504b0304', '504b0708', '504b0102', '504b0506'].map((hex) => Buffer.from(hex, 'hex'));

const photoArbitrary = fc
  .array(fc.oneof(fc.uint8Array({ maxLength: 200 }), fc.constantFrom(...ZIP_SIGNATURES)))
  .map((chunks) => new Uint8Array(Buffer.concat(chunks)));

const expenseArbitrary = fc.record({
  amountHundredths: fc.integer({ min: 1, max: 100_000_000 }),
  quantity: fc.option(fc.double({ min: 0.001, max: 500, noNaN: true })),
  note: fc.option(fc.string({ unit: 'grapheme' })),
  isFullTank: fc.boolean(),
});

it('restores identical rows and file bytes on another device', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(expenseArbitrary), fc.array(photoArbitrary), async (expenses, photos) => {
      const source = await createTestServices();
      await restoreBytes(source, buildArchive());
      const vehicle = await seedVehicle(source);
      for (const expense of expenses) await seedExpense(source, vehicle, expense);
      for (const [index, bytes] of photos.entries())
        await seedPhoto(source, vehicle, `photos/${index}.jpg`, bytes);
      const target = await createServicesWithPhoto();

      await restoreBytes(target, await exportBytes(source));

      await source.fileStore.clearCache();
      expect(await readStoredData(target)).toEqual(await readStoredData(source));
    }),
    { numRuns: 20 },
  );
});

it('exports every table with every column', async () => {
  const services = await createTestServices();
  await restoreBytes(services, buildArchive());
  const tables = await services.database.read((sql) =>
    sql.selectRows<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'"),
  );
  const expectedSnapshot = Object.fromEntries(
    await Promise.all(tables.map(async ({ name }) => [name, await readTable(services, name)])),
  );

  const entries = unzipSync(await exportBytes(services));

  expect(JSON.parse(strFromU8(entries['records.json']))).toEqual(expectedSnapshot);
});

it('writes a photo that spans several chunks unchanged', async () => {
  const services = await createTestServices();
  const photo = new Uint8Array(Buffer.alloc(1_300_000, 'abcdefg'));
  await seedPhoto(services, await seedVehicle(services), 'photos/large.jpg', photo);

  const entries = unzipSync(await exportBytes(services));

  expect(Buffer.compare(entries['photos/large.jpg'], photo)).toBe(0);
});

it('shares a dated ZIP file from the cache directory', async () => {
  const services = await createServicesWithPhoto();

  await exportArchive(services, UNUSED_MONITOR);

  expect(services.fileSharer.sharedFiles).toMatchObject([
    { uri: services.fileStore.getCacheUri('shared/dashkeep-2027-01-08.zip'), mimeType: 'application/zip' },
  ]);
});

it('reports progress that rises to 1', async () => {
  const fractions: number[] = [];

  await exportArchive(await createServicesWithPhoto(), {
    ...UNUSED_MONITOR,
    onProgress: (fraction) => fractions.push(fraction),
  });

  expectRisingProgress(fractions);
});

it('exports a document whose photo is missing, and counts it', async () => {
  const services = await createServicesWithPhoto();
  services.fileStore.files.clear();

  expect(await exportArchive(services, UNUSED_MONITOR)).toMatchObject({ missingPhotoCount: 1 });
});

it('leaves no file and no export date when it is cancelled', async () => {
  const services = await createServicesWithPhoto();
  const initialData = await readStoredData(services);
  const controller = new AbortController();

  const result = exportArchive(services, { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toThrow('Aborted');
  expect(await readStoredData(services)).toEqual(initialData);
});

it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  'shares nothing and leaves no file when write %i fails',
  async (failingWrite) => {
    const services = await createServicesWithPhoto();
    const initialData = await readStoredData(services);
    let writeCount = 0;
    services.fileStore.failWhen((operation) => operation === 'write' && ++writeCount === failingWrite);

    await expect(exportArchive(services, UNUSED_MONITOR)).rejects.toThrow('Injected failure');

    expect(services.fileSharer.sharedFiles).toEqual([]);
    expect(await readStoredData(services)).toEqual(initialData);
  },
);

it('succeeds when the database rejects writes', async () => {
  const services = await createServicesWithPhoto();
  services.sqlFaults.failWrites();

  await exportArchive(services, UNUSED_MONITOR);

  expect(services.fileSharer.sharedFiles).toHaveLength(1);
  expect(await services.database.read(getSettings)).toMatchObject({ lastExportAt: null });
});

it('restores a table that spans several pages in its order', async () => {
  const source = await createTestServices();
  const expenses = Array.from({ length: 1001 }, (_, index) => ({ ...SNAPSHOT.expenses[0], id: `e${index}` }));
  await restoreBytes(source, buildArchive({ records: { ...SNAPSHOT, expenses } }));
  const target = await createTestServices();

  await restoreBytes(target, await exportBytes(source));

  expect(await readTable(target, 'expenses')).toMatchObject(expenses.map(({ id, note }) => ({ id, note })));
});

it('refuses records past the size limit before it writes anything', async () => {
  const services = await createTestServices();
  const vehicle = await seedVehicle(services);
  for (let index = 0; index < 10; index += 1) await seedExpense(services, vehicle);
  // JSON escapes each of these control characters as six bytes.
  const note = '\u0001'.repeat(MAX_SNAPSHOT_SIZE / 10 / 6 + 1);
  await services.database.write((sql) => sql.runStatement('UPDATE expenses SET note = ?', [note]));
  services.fileStore.failWhen((operation) => operation === 'write');

  await expect(exportArchive(services, UNUSED_MONITOR)).rejects.toMatchObject({
    problem: 'oversizedSnapshot',
  });
});

describe('with over 4 GB of photos', () => {
  async function createOversizedServices() {
    const services = await createTestServices();
    const vehicle = await seedVehicle(services);
    for (let index = 0; index < 161; index += 1)
      await seedPhoto(services, vehicle, `photos/${index}.jpg`, Uint8Array.of(1));
    const { files } = services.fileStore;
    services.fileStore.findFileSize = async (uri) => (files.has(uri) ? MAX_FILE_SIZE : null);
    return services;
  }

  async function exportWithoutPhotos(services) {
    await exportArchive(services, UNUSED_MONITOR, 'withoutPhotos');
    return services.fileSharer.sharedFiles[0].bytes;
  }

  it('refuses to export everything', async () => {
    await expect(exportArchive(await createOversizedServices(), UNUSED_MONITOR)).rejects.toMatchObject({
      problem: 'limitExceeded',
    });
  });

  it('exports every row without the photos', async () => {
    const source = await createOversizedServices();
    const target = await createTestServices();

    await restoreBytes(target, await exportWithoutPhotos(source));

    expect(await readStoredData(target)).toEqual({ rows: (await readStoredData(source)).rows, files: {} });
  });

  it('does not count an export without photos as the last export', async () => {
    const services = await createOversizedServices();

    await exportWithoutPhotos(services);

    expect(await services.database.read(getSettings)).toMatchObject({ lastExportAt: null });
  });

  it('keeps the photos when that export is restored on the same phone', async () => {
    const services = await createOversizedServices();

    await restoreBytes(services, await exportWithoutPhotos(services));

    expect(await listStoredPaths(services.fileStore)).toHaveLength(161);
  });
});

it('refuses to write an archive that a restore would refuse', async () => {
  const services = await createTestServices();
  await seedPhoto(
    services,
    await seedVehicle(services),
    'photos/large.jpg',
    new Uint8Array(MAX_FILE_SIZE + 1),
  );

  await expect(exportArchive(services, UNUSED_MONITOR)).rejects.toMatchObject({ problem: 'limitExceeded' });
});
