import { toFakeJpeg } from '../../../../dev/fakes/FakePhotoEncoder';
import { seedDocument } from '../../../../testing/documentSeeds';
import { createTestServices, seedVehicle, type TestServices } from '../../../../testing/seeds';
import type { DocumentDraft } from '../../../domain/documents/documentForm';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { pickDocumentPhoto, recoverDocumentForm } from '../documentDraft';

const IMAGE_BYTES = Uint8Array.of(7, 7, 7);

let services: TestServices;
let vehicle: Vehicle;
let draft: DocumentDraft;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services);
  draft = {
    vehicleId: vehicle.id,
    documentId: null,
    fields: { photoUri: null, type: 'inspection', title: 'TÜV', expiryDate: '2028-01-01' },
  };
});

/** Starts a pick that never returns, as when Android ends the app while the picker is open. */
function interruptPick(interruptedDraft: DocumentDraft) {
  return new Promise<void>((resolve) => {
    jest.spyOn(services.imagePicker, 'pickImage').mockImplementationOnce(() => {
      resolve();
      return new Promise(() => undefined);
    });
    pickDocumentPhoto(services, 'camera', interruptedDraft);
  });
}

describe('pickDocumentPhoto', () => {
  it('keeps the encoded photo and deletes the original', async () => {
    services.imagePicker.nextImageBytes = IMAGE_BYTES;

    const { photoUri } = await pickDocumentPhoto(services, 'library', draft);

    expect([...services.fileStore.files]).toEqual([[photoUri, toFakeJpeg(IMAGE_BYTES)]]);
  });

  it.each([
    ['a cancelled picker', undefined, () => (services.imagePicker.nextImageBytes = null)],
    ['a denied permission', 'permissionDenied', () => (services.imagePicker.isCameraAllowed = false)],
    ['full storage', 'storageFull', () => services.fileStore.setStorageFull(true)],
    [
      'a picker error',
      'pickerFailed',
      () => jest.spyOn(services.imagePicker, 'pickImage').mockRejectedValue(new Error()),
    ],
    [
      'an encoder error',
      'unreadable',
      () => jest.spyOn(services.photoEncoder, 'encodeJpeg').mockRejectedValue(new Error()),
    ],
  ])('reports %s and leaves no file', async (_description, failure, arrange) => {
    arrange();

    expect(await pickDocumentPhoto(services, 'camera', draft)).toEqual({ failure });
    expect(services.fileStore.files.size).toBe(0);
  });
});

describe('recoverDocumentForm', () => {
  it('returns the fields with the photo that was taken meanwhile', async () => {
    await interruptPick(draft);
    services.imagePicker.pendingImageBytes = IMAGE_BYTES;

    const form = await recoverDocumentForm(services);

    expect(form).toEqual({
      vehicleId: vehicle.id,
      recoveredFields: { ...draft.fields, photoUri: expect.any(String) },
    });
    expect([...services.fileStore.files]).toEqual([[form.recoveredFields.photoUri, toFakeJpeg(IMAGE_BYTES)]]);
  });

  it('returns the document whose photo was being replaced', async () => {
    const document = await seedDocument(services, vehicle);
    await interruptPick({ ...draft, documentId: document.id });

    expect(await recoverDocumentForm(services)).toMatchObject({ documentId: document.id });
  });

  it('keeps the earlier photo when the camera was cancelled', async () => {
    const { photoUri } = await pickDocumentPhoto(services, 'library', draft);
    await interruptPick({ ...draft, fields: { ...draft.fields, photoUri } });

    expect(await recoverDocumentForm(services)).toMatchObject({ recoveredFields: { photoUri } });
  });

  it('omits an earlier photo that is no longer in the cache', async () => {
    await interruptPick({ ...draft, fields: { ...draft.fields, photoUri: 'file:///purged.jpg' } });

    expect(await recoverDocumentForm(services)).toMatchObject({ recoveredFields: { photoUri: null } });
  });

  it('keeps the fields when the pending image cannot be encoded', async () => {
    await interruptPick(draft);
    services.imagePicker.pendingImageBytes = IMAGE_BYTES;
    services.fileStore.setStorageFull(true);

    expect(await recoverDocumentForm(services)).toMatchObject({
      recoveredFields: draft.fields,
      photoFailure: 'storageFull',
    });
  });

  it('keeps the fields when the picker fails to return the pending image', async () => {
    await interruptPick(draft);
    jest.spyOn(services.imagePicker, 'takePendingImage').mockRejectedValue(new Error());

    expect(await recoverDocumentForm(services)).toMatchObject({
      recoveredFields: draft.fields,
      photoFailure: 'pickerFailed',
    });
  });

  it('returns a form only once', async () => {
    await interruptPick(draft);
    await recoverDocumentForm(services);

    expect(await recoverDocumentForm(services)).toBeNull();
  });

  it('deletes a pending image that was not taken for a document, and its original', async () => {
    services.imagePicker.pendingImageBytes = IMAGE_BYTES;
    await services.fileStore.writeBytes(services.fileStore.getCacheUri('ImagePicker/1.jpg'), IMAGE_BYTES);

    expect(await recoverDocumentForm(services)).toBeNull();
    expect(services.fileStore.files.size).toBe(0);
  });

  it('deletes the photo of a form that was open when the app ended', async () => {
    await pickDocumentPhoto(services, 'library', draft);

    expect(await recoverDocumentForm(services)).toBeNull();
    expect(services.fileStore.files.size).toBe(0);
  });

  it('does not read a truncated draft a second time', async () => {
    await services.fileStore.writeBytes(
      services.fileStore.getCacheUri('documentDraft/draft.json'),
      new Uint8Array(),
    );
    await expect(recoverDocumentForm(services)).rejects.toThrow('JSON');

    expect(await recoverDocumentForm(services)).toBeNull();
  });
});
