import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import {
  buildArchive,
  createServicesWithPhoto,
  exportBytes,
  readStoredData,
  restoreBytes,
  seedPhoto,
  UNUSED_MONITOR,
} from '../../../../testing/archives';
import { createTestServices, readTable, seedExpense, seedVehicle } from '../../../../testing/seeds';
import { getSettings } from '../../../db/settings/settingsRepository';
import { MAX_FILE_SIZE } from '../../../domain/backup/archiveLimits';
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

  expect(fractions).toEqual([...fractions].sort());
  expect(fractions[0]).toBeLessThan(1);
  expect(fractions.at(-1)).toBe(1);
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
