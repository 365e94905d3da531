import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { buildArchive, restoreBytes } from '../../../../testing/archives';
import { createTestServices } from '../../../../testing/seeds';
import { startServices } from '../../startServices';
import { listStoredPaths } from '../storedFiles';

const BYTES = Uint8Array.of(1);

function addOrphan({ fileStore }: FakeDevice, path = 'photos/orphan.jpg') {
  return fileStore.writeBytes(fileStore.getDocumentUri(path), BYTES);
}

describe('at launch', () => {
  it('deletes only the photos and sounds that no row references', async () => {
    const services = await createTestServices();
    await restoreBytes(services, buildArchive());
    await addOrphan(services);
    await addOrphan(services, 'sounds/orphan.mp3');

    await startServices(services);

    expect(await listStoredPaths(services.fileStore)).toEqual(['photos/d1.jpg', 'sounds/s1.mp3']);
  });

  it('keeps every photo when the database was just created', async () => {
    const device = new FakeDevice();
    await addOrphan(device);

    await startServices(device);

    expect(await listStoredPaths(device.fileStore)).toEqual(['photos/orphan.jpg']);
  });

  it('keeps every photo when the database fails to open', async () => {
    const services = await createTestServices();
    await addOrphan(services);
    services.sqlFaults.failOpening();

    await expect(startServices(services)).rejects.toThrow('Injected failure');

    expect(await listStoredPaths(services.fileStore)).toEqual(['photos/orphan.jpg']);
  });

  it('keeps every photo when the references cannot be read', async () => {
    const services = await createTestServices();
    await addOrphan(services);
    services.sqlFaults.failWhen((statement) => statement.startsWith('SELECT filePath'));

    await startServices(services);

    expect(await listStoredPaths(services.fileStore)).toEqual(['photos/orphan.jpg']);
  });

  it('logs a file that cannot be deleted, and starts', async () => {
    const services = await createTestServices();
    await addOrphan(services);
    services.fileStore.failWhen((operation) => operation === 'delete');

    await startServices(services);

    expect(services.system.loggedErrors).toHaveLength(1);
  });

  it.each([
    ['deletes', 'shared/dashkeep-2027-01-01.zip'],
    ['deletes', 'restore/photos/1.jpg'],
    ['deletes', 'DocumentPicker/1.zip'],
    ['keeps', 'ImagePicker/1.jpg'],
    ['keeps', 'formDraft/draft.json'],
  ])('%s the cached file %s', async (expectedAction, path) => {
    const device = new FakeDevice();
    await device.fileStore.writeBytes(device.fileStore.getCacheUri(path), BYTES);

    await startServices(device);

    expect(device.fileStore.files.size).toBe(expectedAction === 'keeps' ? 1 : 0);
  });
});
