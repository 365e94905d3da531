import { PDFDocument } from '@cantoo/pdf-lib';
import { unzipSync } from 'fflate';
import { buildArchive, FILES, restoreBytes, seedPhoto, UNUSED_MONITOR } from '../../../../testing/archives';
import { createFileDatabaseDevice } from '../../../../testing/createFileDatabaseDevice';
import { seedVehicle } from '../../../../testing/seeds';
import { listRecoveredPaths, listStoredPaths } from '../../common/storedFiles';
import { startServices } from '../../startServices';
import { deleteAllData } from '../deleteAllData';
import { createRecoveredAttachment, deleteRecoveredPhotos, shareRecoveredPhotos } from '../recoveredPhotos';

const NEW_PHOTO = Uint8Array.of(1, 2, 3);
const PHOTO_PATHS = ['photos/d1.jpg', 'photos/new.jpg'];

/** `photos/d1.jpg` and the sound are in the export of `buildArchive`, and `photos/new.jpg` was added after it. */
async function createDeviceWithLostDatabase() {
  const device = createFileDatabaseDevice();
  const services = await startServices(device);
  await restoreBytes(services, buildArchive());
  await seedPhoto(services, await seedVehicle(services), 'photos/new.jpg', NEW_PHOTO);
  await services.database.close();
  await device.fileStore.deleteFile(device.databaseUri);
  return device;
}

async function launchAfterLoss() {
  return startServices(await createDeviceWithLostDatabase());
}

async function relaunchServices(services) {
  await services.database.close();
  return startServices(services);
}

function readRecoveredPaths({ database, fileStore }) {
  return database.read((sql) => listRecoveredPaths(fileStore, sql));
}

it('keeps the photos through later launches', async () => {
  const services = await relaunchServices(await relaunchServices(await launchAfterLoss()));

  expect(await readRecoveredPaths(services)).toEqual(PHOTO_PATHS);
});

it('keeps the photos when the database file was emptied', async () => {
  const device = await createDeviceWithLostDatabase();
  await device.fileStore.writeBytes(device.databaseUri, new Uint8Array());

  const services = await relaunchServices(await startServices(device));

  expect(await readRecoveredPaths(services)).toEqual(PHOTO_PATHS);
});

it('keeps the photos when the first launch after the loss fails', async () => {
  const device = await createDeviceWithLostDatabase();
  device.fileStore.setStorageFull(true);
  await expect(startServices(device)).rejects.toThrow('ENOSPC');
  device.fileStore.setStorageFull(false);

  const services = await relaunchServices(await startServices(device));

  expect(await readRecoveredPaths(services)).toEqual(PHOTO_PATHS);
});

it('still deletes an orphan that appeared after the loss', async () => {
  const services = await launchAfterLoss();
  await services.fileStore.writeBytes(services.fileStore.getDocumentUri('photos/orphan.jpg'), NEW_PHOTO);

  await relaunchServices(services);

  expect(await listStoredPaths(services.fileStore)).not.toContain('photos/orphan.jpg');
});

it('keeps the photo that a restored export does not list', async () => {
  const services = await launchAfterLoss();

  await restoreBytes(services, buildArchive());

  expect(await readRecoveredPaths(await relaunchServices(services))).toEqual(['photos/new.jpg']);
});

it('shares the photos unchanged in one ZIP file', async () => {
  const services = await launchAfterLoss();

  await shareRecoveredPhotos(services, UNUSED_MONITOR);

  expect(unzipSync(services.fileSharer.sharedFiles[0].bytes)).toEqual({
    'photos/d1.jpg': FILES['photos/d1.jpg'],
    'photos/new.jpg': NEW_PHOTO,
  });
});

it('deletes only the chosen photo', async () => {
  const services = await launchAfterLoss();

  await deleteRecoveredPhotos(services, ['photos/d1.jpg']);

  expect(await readRecoveredPaths(services)).toEqual(['photos/new.jpg']);
});

it('does not delete a photo that was added again', async () => {
  const services = await launchAfterLoss();
  await seedPhoto(services, await seedVehicle(services), 'photos/new.jpg', NEW_PHOTO);

  await deleteRecoveredPhotos(services, PHOTO_PATHS);

  expect(await listStoredPaths(services.fileStore)).toContain('photos/new.jpg');
});

it('leaves no file of the lost database once the owner has deleted its photos', async () => {
  const services = await launchAfterLoss();

  await deleteRecoveredPhotos(services, PHOTO_PATHS);
  await relaunchServices(services);

  expect([...services.fileStore.files.keys()]).toEqual([services.databaseUri]);
});

it('deletes the photos with all other data', async () => {
  const services = await launchAfterLoss();

  await deleteAllData(services);
  await services.database.close();

  expect([...services.fileStore.files.keys()]).toEqual([services.databaseUri]);
});

it('counts the pages of a recovered PDF', async () => {
  const device = createFileDatabaseDevice();
  const pdf = await PDFDocument.create();
  pdf.addPage();
  pdf.addPage();
  await device.fileStore.writeBytes(device.fileStore.getDocumentUri('photos/policy.pdf'), await pdf.save());

  expect(await createRecoveredAttachment(device, 'photos/policy.pdf')).toMatchObject({
    mediaType: 'pdf',
    pageCount: 2,
  });
});
