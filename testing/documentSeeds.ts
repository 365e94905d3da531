import type { DocumentDetails } from '../src/domain/documents/documentForm';
import type { Vehicle } from '../src/domain/vehicles/vehicle';
import { createDraftAttachment, deleteDraftAttachments } from '../src/services/attachments/draftAttachments';
import { addDocument } from '../src/services/documents/documentService';
import type { Services } from '../src/services/services';

export const SEEDED_PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 1, 2, 3);

/** Returns a photo in the state in which a form holds it after a pick. */
export async function createDraftPhoto(services: Services, bytes: Uint8Array = SEEDED_PHOTO_BYTES) {
  const uri = services.fileStore.getCacheUri('seed.jpg');
  await services.fileStore.writeBytes(uri, bytes);
  return createDraftAttachment(services, uri);
}

/** Adds an insurance document that expires on 2027-06-01, with its photo and its reminder. */
export async function seedDocument(
  services: Services,
  vehicle: Vehicle,
  overrides: Partial<DocumentDetails> = {},
) {
  const attachments = overrides.attachments ?? [await createDraftPhoto(services)];
  const document = await addDocument(services, {
    vehicleId: vehicle.id,
    title: 'Policy',
    type: 'insurance',
    expiryDate: '2027-06-01',
    attachments,
    ...overrides,
  });
  await deleteDraftAttachments(services, attachments);
  return document;
}
