import { seedDocument, SEEDED_PHOTO_BYTES } from '../../../../testing/documentSeeds';
import { createTestServices, readTable, seedVehicle, type TestServices } from '../../../../testing/seeds';
import type { DocumentDetails } from '../../../domain/documents/documentForm';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { sharePhoto } from '../../attachments/photoFiles';
import { reconcileNotifications } from '../../notifications/reconcileNotifications';
import { deleteVehicle } from '../../vehicles/vehicleService';
import { deleteDocument, editDocument } from '../documentService';

const SEEDED_DETAILS: DocumentDetails = {
  title: 'Policy',
  type: 'insurance',
  expiryDate: '2027-06-01',
  photoUri: null,
};

let services: TestServices;
let vehicle: Vehicle;

beforeEach(async () => {
  services = await createTestServices();
  services.notificationScheduler.setPermission('granted');
  vehicle = await seedVehicle(services);
});

function markRemindersDone() {
  return services.database.write((sql) => sql.runStatement('UPDATE reminders SET isDone = 1'));
}

async function listNotificationTitles() {
  await reconcileNotifications(services);
  return (await services.notificationScheduler.listScheduledNotifications()).map(({ title }) => title);
}

describe('the photo', () => {
  it('is stored under a relative path in the photo directory', async () => {
    const { filePath } = await seedDocument(services, vehicle);

    expect(filePath).toMatch(/^photos\/[\da-f-]+\.jpg$/);
    expect([...services.fileStore.files]).toEqual([
      [services.fileStore.getDocumentUri(filePath), SEEDED_PHOTO_BYTES],
    ]);
  });

  it('is replaced under a new path, so that no image cache shows the old one', async () => {
    const { fileStore } = services;
    const document = await seedDocument(services, vehicle);
    const photoUri = fileStore.getCacheUri('new.jpg');
    await fileStore.writeBytes(photoUri, Uint8Array.of(9));

    await editDocument(services, document.id, { ...SEEDED_DETAILS, photoUri });

    const [{ filePath }] = await readTable(services, 'attachments');
    expect(fileStore.files.get(fileStore.getDocumentUri(filePath))).toEqual(Uint8Array.of(9));
    expect(fileStore.files.has(fileStore.getDocumentUri(document.filePath))).toBe(false);
  });

  it.each([
    ['Policy 2026/27', 'Policy-2026-27.jpg'],
    ['../../TÜV: Bericht?', 'TÜV-Bericht.jpg'],
    ['車検証', '車検証.jpg'],
    ['❤️', 'insurance.jpg'],
  ])('of "%s" is shared as %s', async (title, fileName) => {
    const document = await seedDocument(services, vehicle, { title });

    await sharePhoto(services, document);

    const uri = services.fileStore.getCacheUri(`shared/${document.filePath}/${fileName}`);
    expect(services.fileSharer.sharedFiles).toEqual([
      { uri, mimeType: 'image/jpeg', bytes: SEEDED_PHOTO_BYTES },
    ]);
  });
});

describe('the backup exclusion', () => {
  it('covers only the photo directory at launch', () => {
    expect([...services.backupExclusion.excludedUris]).toEqual([services.fileStore.getDocumentUri('photos')]);
  });

  it('is applied again when a photo is stored', async () => {
    services.backupExclusion.excludedUris.clear();

    await seedDocument(services, vehicle);

    expect([...services.backupExclusion.excludedUris]).toEqual([services.fileStore.getDocumentUri('photos')]);
  });

  it('prevents storing a photo when it fails', async () => {
    jest.spyOn(services.backupExclusion, 'excludeDirectory').mockRejectedValue(new Error('EPERM'));

    await expect(seedDocument(services, vehicle)).rejects.toThrow('EPERM');

    expect(await services.fileStore.listFileNames(services.fileStore.getDocumentUri('photos'))).toEqual([]);
  });
});

describe('the reminder', () => {
  it('is created from the title and the expiry date', async () => {
    const { reminderId } = await seedDocument(services, vehicle);

    expect(await readTable(services, 'reminders')).toMatchObject([
      { id: reminderId, vehicleId: vehicle.id, title: 'Policy', kind: 'date', dueDate: '2027-06-01' },
    ]);
  });

  it('is not created without an expiry date', async () => {
    await seedDocument(services, vehicle, { expiryDate: null });

    expect(await readTable(services, 'reminders')).toEqual([]);
  });

  it('is created when an expiry date is added later', async () => {
    const { id } = await seedDocument(services, vehicle, { expiryDate: null });

    await editDocument(services, id, SEEDED_DETAILS);

    const [{ reminderId }] = await readTable(services, 'documents');
    expect(await readTable(services, 'reminders')).toMatchObject([{ id: reminderId, dueDate: '2027-06-01' }]);
  });

  it('follows the title and the expiry date', async () => {
    const { id, reminderId } = await seedDocument(services, vehicle);

    await editDocument(services, id, { ...SEEDED_DETAILS, title: 'Green card', expiryDate: '2028-02-01' });

    expect(await readTable(services, 'reminders')).toMatchObject([
      { id: reminderId, title: 'Green card', dueDate: '2028-02-01' },
    ]);
  });

  it('is removed with the expiry date', async () => {
    const { id } = await seedDocument(services, vehicle);

    await editDocument(services, id, { ...SEEDED_DETAILS, expiryDate: null });

    expect(await readTable(services, 'reminders')).toEqual([]);
    expect(await readTable(services, 'documents')).toMatchObject([{ expiryDate: null, reminderId: null }]);
  });

  it('stays done when only the title changes', async () => {
    const { id } = await seedDocument(services, vehicle);
    await markRemindersDone();

    await editDocument(services, id, { ...SEEDED_DETAILS, title: 'Old policy' });

    expect(await readTable(services, 'reminders')).toMatchObject([{ title: 'Old policy', isDone: 1 }]);
  });

  it('is reopened by a new expiry date', async () => {
    const { id } = await seedDocument(services, vehicle);
    await markRemindersDone();

    await editDocument(services, id, { ...SEEDED_DETAILS, expiryDate: '2028-06-01' });

    expect(await readTable(services, 'reminders')).toMatchObject([{ dueDate: '2028-06-01', isDone: 0 }]);
  });
});

describe.each([
  ['deleteDocument', (document) => deleteDocument(services, document.id)],
  ['deleteVehicle', (document) => deleteVehicle(services, document.vehicleId)],
])('%s', (_functionName, runDeletion) => {
  it('removes the photo and its shared copy, and no other photo', async () => {
    const otherDocument = await seedDocument(services, await seedVehicle(services));
    const document = await seedDocument(services, vehicle);
    await sharePhoto(services, document);

    await runDeletion(document);

    expect([...services.fileStore.files.keys()]).toEqual([
      services.fileStore.getDocumentUri(otherDocument.filePath),
    ]);
  });

  it('removes the reminder and its notifications', async () => {
    const document = await seedDocument(services, vehicle);
    expect(await listNotificationTitles()).toEqual(['Policy · Daily', 'Policy · Daily']);

    await runDeletion(document);

    expect(await readTable(services, 'reminders')).toEqual([]);
    expect(await listNotificationTitles()).toEqual([]);
  });
});
