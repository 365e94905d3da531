import { exportBytes, restoreBytes } from '../../../../testing/archives';
import { buildExpense, buildVehicle } from '../../../../testing/builders';
import { createDraftPhoto, seedDocument, SEEDED_PHOTO_BYTES } from '../../../../testing/documentSeeds';
import { createTestServices, seedVehicle, type TestServices } from '../../../../testing/seeds';
import { listAttachments } from '../../../db/attachments/attachmentRepository';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { deleteDocument, editDocument } from '../../documents/documentService';
import { deleteExpense, saveExpense } from '../../expenses/expenseService';
import {
  createEmptyVisit,
  deleteServiceRecord,
  saveServiceRecord,
} from '../../maintenance/serviceRecordService';
import { deleteVehicle, editVehicle } from '../../vehicles/vehicleService';
import { getAttachmentUri, shareAttachment } from '../attachmentService';

let services: TestServices;
let vehicle: Vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services);
});

async function listStoredPaths() {
  const fileNames = await services.fileStore.listFileNames(services.fileStore.getDocumentUri('photos'));
  return fileNames.map((fileName) => `photos/${fileName}`);
}

function loadAttachments(owner) {
  return services.database.read((sql) => listAttachments(sql, owner));
}

function createPhoto(byte: number) {
  return createDraftPhoto(services, Uint8Array.of(byte));
}

/** Returns the `byte` of each of the owner's photos, in display order. */
async function readPhotos(owner) {
  const attachments = await loadAttachments(owner);
  return attachments.map(
    (attachment) => services.fileStore.files.get(getAttachmentUri(services.fileStore, attachment))?.[0],
  );
}

function buildToll(overrides = {}) {
  return buildExpense({ id: 'toll', vehicleId: vehicle.id, category: 'toll', ...overrides });
}

const OWNER_FACTORIES = {
  'an expense': async () => ({
    owner: { expenseId: 'toll' },
    saveOwner: (attachments) => saveExpense(services, buildToll(), attachments),
    deleteOwner: () => deleteExpense(services, 'toll'),
  }),
  'a service record': async () => {
    const visit = createEmptyVisit(services, vehicle.id, '2027-01-05');
    return {
      owner: { serviceRecordId: visit.id },
      saveOwner: (attachments) => saveServiceRecord(services, visit, attachments),
      deleteOwner: () => deleteServiceRecord(services, visit.id),
    };
  },
  'a document': async () => {
    const { id } = await seedDocument(services, vehicle);
    return {
      owner: { documentId: id },
      saveOwner: (attachments) => editDocument(services, id, attachments ? { attachments } : {}),
      deleteOwner: () => deleteDocument(services, id),
    };
  },
  'a vehicle': async () => ({
    owner: { vehicleId: vehicle.id },
    saveOwner: (attachments) =>
      editVehicle(services, vehicle.id, buildVehicle({ id: vehicle.id, odometer: null }), {
        convertsDistances: false,
        attachments,
      }),
    deleteOwner: () => deleteVehicle(services, vehicle.id),
  }),
};

describe.each(Object.entries(OWNER_FACTORIES))('the attachments of %s', (_description, createOwner) => {
  let owner, saveOwner, deleteOwner, drafts;

  beforeEach(async () => {
    ({ owner, saveOwner, deleteOwner } = await createOwner());
    drafts = [await createPhoto(1), await createPhoto(2)];
    await saveOwner(drafts);
  });

  it('are saved in the order of the form', async () => {
    const [first, second] = await loadAttachments(owner);

    await saveOwner([second, await createPhoto(3), first]);

    expect(await readPhotos(owner)).toEqual([2, 3, 1]);
  });

  it('stay when a save omits them', async () => {
    await saveOwner(undefined);

    expect(await readPhotos(owner)).toEqual([1, 2]);
  });

  it('lose their file when removed', async () => {
    const [, second] = await loadAttachments(owner);

    await saveOwner([second]);

    expect(await listStoredPaths()).toEqual([second.filePath]);
  });

  it('keep their files when a second save of the same form fails', async () => {
    services.sqlFaults.failWrites();

    await expect(saveOwner([drafts[0], await createPhoto(3)])).rejects.toThrow('Injected');

    expect(await listStoredPaths()).toEqual(drafts.map(({ filePath }) => filePath));
  });

  it('are restored from an export on another phone', async () => {
    const archiveBytes = await exportBytes(services);
    services = await createTestServices();

    await restoreBytes(services, archiveBytes);

    expect(await readPhotos(owner)).toEqual([1, 2]);
  });

  it('are deleted with their owner', async () => {
    await deleteOwner();

    expect(await listStoredPaths()).toEqual([]);
  });

  it('are deleted with the vehicle, unlike those of another vehicle', async () => {
    const { attachments } = await seedDocument(services, await seedVehicle(services));

    await deleteVehicle(services, vehicle.id);

    expect(await listStoredPaths()).toEqual([attachments[0].filePath]);
  });
});

describe('a Service expense', () => {
  it('gives its attachments to its record', async () => {
    const { serviceRecordId } = await saveExpense(services, buildToll({ category: 'service' }), [
      await createPhoto(1),
    ]);

    expect(await readPhotos({ serviceRecordId })).toEqual([1]);
  });

  it('keeps the attachments that it had in another category', async () => {
    await saveExpense(services, buildToll(), [await createPhoto(1)]);

    const { serviceRecordId } = await saveExpense(services, buildToll({ category: 'service' }));

    expect(await readPhotos({ serviceRecordId })).toEqual([1]);
  });
});

describe('the backup exclusion', () => {
  it('covers only the photo directory at launch', () => {
    expect([...services.backupExclusion.excludedUris]).toEqual([services.fileStore.getDocumentUri('photos')]);
  });

  it('is applied again when an attachment is stored', async () => {
    services.backupExclusion.excludedUris.clear();

    await seedDocument(services, vehicle);

    expect([...services.backupExclusion.excludedUris]).toEqual([services.fileStore.getDocumentUri('photos')]);
  });

  it('prevents storing an attachment when it fails', async () => {
    jest.spyOn(services.backupExclusion, 'excludeDirectory').mockRejectedValue(new Error('EPERM'));

    await expect(seedDocument(services, vehicle)).rejects.toThrow('EPERM');

    expect(await listStoredPaths()).toEqual([]);
  });
});

describe('a shared copy', () => {
  it.each([
    ['Policy 2026/27', 'Policy-2026-27.jpg'],
    ['../../TÜV: Bericht?', 'TÜV-Bericht.jpg'],
    ['車検証', '車検証.jpg'],
    ['❤️', 'document.jpg'],
  ])('of "%s" is named %s', async (title, fileName) => {
    const photo = await createDraftPhoto(services);

    await shareAttachment(services, photo, title);

    const uri = services.fileStore.getCacheUri(`shared/${photo.filePath}/${fileName}`);
    expect(services.fileSharer.sharedFiles).toEqual([
      { uri, mimeType: 'image/jpeg', bytes: SEEDED_PHOTO_BYTES },
    ]);
  });

  it('is deleted with its attachment', async () => {
    const { id, attachments } = await seedDocument(services, vehicle);
    await shareAttachment(services, attachments[0], 'Policy');

    await deleteDocument(services, id);

    expect(services.fileStore.files.size).toBe(0);
  });
});
