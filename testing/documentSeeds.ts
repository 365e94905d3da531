import type { DocumentDetails } from '../src/domain/documents/documentForm';
import type { Vehicle } from '../src/domain/vehicles/vehicle';
import { addDocument } from '../src/services/documents/documentService';
import type { Services } from '../src/services/services';

export const SEEDED_PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 1, 2, 3);

/** Adds an insurance document that expires on 2027-06-01, with its photo and its reminder. */
export async function seedDocument(
  services: Services,
  vehicle: Vehicle,
  overrides: Partial<DocumentDetails> = {},
) {
  const photoUri = services.fileStore.getCacheUri('seed.jpg');
  await services.fileStore.writeBytes(photoUri, SEEDED_PHOTO_BYTES);
  const document = await addDocument(services, vehicle.id, {
    title: 'Policy',
    type: 'insurance',
    expiryDate: '2027-06-01',
    photoUri,
    ...overrides,
  });
  await services.fileStore.deleteFile(photoUri);
  return document;
}
