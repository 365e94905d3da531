import { strToU8 } from 'fflate';
import {
  buildArchive,
  createServicesWithPhoto,
  EXPORTED_AT,
  FILES,
  injectFault,
  readStoredData,
  restoreBytes,
  seedPhoto,
  SNAPSHOT,
  stageBytes,
  UNUSED_MONITOR,
} from '../../../../testing/archives';
import { expectRisingProgress } from '../../../../testing/expectRisingProgress';
import { createTestServices, readTable, seedVehicle } from '../../../../testing/seeds';
import { startServices } from '../../startServices';
import { restoreArchive } from '../restoreArchive';

/** The path of its photo is also the path of a different photo in the archive. */
async function createConflictingServices() {
  const services = await createTestServices();
  await seedPhoto(services, await seedVehicle(services), 'photos/d1.jpg', strToU8('other content'));
  return services;
}

describe('after a restore', () => {
  let services;

  beforeAll(async () => {
    services = await createServicesWithPhoto();
    await services.database.write((sql) =>
      sql.runStatement('INSERT INTO aiConsent (id, isGranted, sharesVehicleData) VALUES (1, 1, 1)'),
    );
    services.backupExclusion.excludedUris.clear();
    await restoreBytes(services, buildArchive());
  });

  it('has only the rows of the archive', async () => {
    const { vehicles, reminders, checklistItems } = SNAPSHOT;

    expect((await readStoredData(services)).rows).toMatchObject({
      vehicles,
      reminders,
      checklistItems,
      expenses: [{ id: SNAPSHOT.expenses[0].id }],
      documents: [{ id: SNAPSHOT.documents[0].id }],
    });
  });

  it('has only the files of the archive', async () => {
    expect((await readStoredData(services)).files).toEqual({
      [services.fileStore.getDocumentUri('photos/d1.jpg')]: FILES['photos/d1.jpg'],
      [services.fileStore.getDocumentUri('sounds/s1.mp3')]: FILES['sounds/s1.mp3'],
    });
  });

  it('has no AI consent, although the device and the archive both had it', async () => {
    expect(await readTable(services, 'aiConsent')).toEqual([]);
  });

  it('excludes the chat history from the context', async () => {
    expect(await readTable(services, 'chatMessages')).toMatchObject([{ isExcludedFromContext: 1 }]);
  });

  it('marks a pending message as failed', async () => {
    expect(await readTable(services, 'chatMessages')).toMatchObject([{ status: 'failed' }]);
  });

  it('counts the archive as the last export', async () => {
    expect(await readTable(services, 'settings')).toMatchObject([{ lastExportAt: EXPORTED_AT }]);
  });

  it('excludes the photos from the cloud backup', () => {
    expect([...services.backupExclusion.excludedUris]).toEqual([services.fileStore.getDocumentUri('photos')]);
  });
});

it('gives the same result when it is repeated', async () => {
  const services = await createTestServices();
  await restoreBytes(services, buildArchive());
  const expectedData = await readStoredData(services);

  await restoreBytes(services, buildArchive());

  expect(await readStoredData(services)).toEqual(expectedData);
});

it('uses the photo of the archive when a different photo has its path', async () => {
  const services = await createConflictingServices();

  await restoreBytes(services, buildArchive());

  const [{ filePath }] = await readTable(services, 'attachments');
  expect(await services.fileStore.readBytes(services.fileStore.getDocumentUri(filePath))).toEqual(
    FILES['photos/d1.jpg'],
  );
});

it('reports progress that rises to 1', async () => {
  const services = await createTestServices();
  const fractions = [];
  const monitor = { ...UNUSED_MONITOR, onProgress: (fraction) => fractions.push(fraction) };

  await restoreArchive(services, await stageBytes(services, buildArchive()), monitor);

  expectRisingProgress(fractions);
});

it.each([0.1, 0.2, 0.5, 1])(
  'keeps the old data when it is cancelled at fraction %d',
  async (abortFraction) => {
    const services = await createConflictingServices();
    const initialData = await readStoredData(services);
    const controller = new AbortController();
    const monitor = {
      signal: controller.signal,
      onProgress: (fraction) => fraction >= abortFraction && controller.abort(),
    };

    await expect(
      restoreArchive(services, await stageBytes(services, buildArchive()), monitor),
    ).rejects.toThrow('Aborted');

    expect(await readStoredData(services)).toEqual(initialData);
  },
);

it('uses default settings when the archive has none', async () => {
  const services = await createTestServices();

  await restoreBytes(services, buildArchive({ records: { ...SNAPSHOT, settings: [] } }));

  expect(await readTable(services, 'settings')).toMatchObject([
    { currency: 'USD', hasCompletedOnboarding: 1 },
  ]);
});

it.each([
  ['a failure', false],
  ['a crash', true],
])('leaves all the old data or all the new data after %s at any step', async (_name, isPermanent) => {
  const bytes = buildArchive();
  const reference = await createConflictingServices();
  await restoreBytes(reference, bytes);
  const newData = await readStoredData(reference);
  const statuses = new Set();

  for (let stepIndex = 0, wasTriggered = true; wasTriggered; stepIndex += 1) {
    const services = await createConflictingServices();
    const oldData = await readStoredData(services);
    const clearFault = injectFault(services, stepIndex, isPermanent);

    const [{ status }] = await Promise.allSettled([restoreBytes(services, bytes)]);
    ({ wasTriggered } = clearFault());
    await services.fileStore.clearCache();
    await startServices(services);

    expect(await readStoredData(services)).toEqual(status === 'fulfilled' ? newData : oldData);
    statuses.add(status);
  }
  expect([...statuses]).toEqual(['rejected', 'fulfilled']);
});
