import { toFakeJpeg } from '../../../../dev/fakes/FakePhotoEncoder';
import { createDraftPhoto } from '../../../../testing/documentSeeds';
import { createTestServices, type TestServices } from '../../../../testing/seeds';
import { getAttachmentUri } from '../../attachments/attachmentService';
import { runWithDraft, type FormDraft } from '../formDraft';
import { recoverForm } from '../recoverForm';

const IMAGE_BYTES = Uint8Array.of(7, 7, 7);
const DRAFT: FormDraft = {
  routeName: 'DocumentForm',
  routeParams: { vehicleId: 'v1', documentId: 'd1' },
  fields: { title: 'TÜV', attachments: [] },
  purpose: 'addAttachment',
};

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

/** Starts a pick that never returns, as when Android ends the app while the picker is open. */
function interruptPick(overrides: Partial<FormDraft> = {}) {
  return new Promise<void>((resolve) => {
    runWithDraft(services, { ...DRAFT, ...overrides }, () => new Promise(() => resolve()));
  });
}

it('returns the route and the fields of the interrupted form', async () => {
  await interruptPick();

  expect(await recoverForm(services)).toEqual(DRAFT);
});

it('returns a form only once', async () => {
  await interruptPick();
  await recoverForm(services);

  expect(await recoverForm(services)).toBeNull();
});

it('omits an earlier photo that is no longer in the cache', async () => {
  const attachments = [await createDraftPhoto(services)];
  await services.fileStore.clearCache();
  await interruptPick({ fields: { attachments } });

  expect(await recoverForm(services)).toMatchObject({ fields: { attachments: [] } });
});

it('keeps the fields when the picker fails to return the pending image', async () => {
  await interruptPick();
  jest.spyOn(services.imagePicker, 'takePendingImage').mockRejectedValue(new Error());

  expect(await recoverForm(services)).toEqual({ ...DRAFT, failure: 'pickerFailed' });
});

it('deletes the photos of a form that was open without a picker when the app ended', async () => {
  await createDraftPhoto(services);

  await recoverForm(services);

  expect(services.fileStore.files.size).toBe(0);
});

it('does not read a truncated draft a second time', async () => {
  await services.fileStore.writeBytes(
    services.fileStore.getCacheUri('formDraft/draft.json'),
    new Uint8Array(),
  );
  await expect(recoverForm(services)).rejects.toThrow('JSON');

  expect(await recoverForm(services)).toBeNull();
});

describe('a photo that was taken after the app ended', () => {
  beforeEach(() => {
    services.imagePicker.pendingImageBytes = IMAGE_BYTES;
  });

  it('is encoded, and its original is deleted', async () => {
    await services.fileStore.writeBytes(services.fileStore.getCacheUri('ImagePicker/1.jpg'), IMAGE_BYTES);
    await interruptPick();

    const { attachment } = await recoverForm(services);

    expect([...services.fileStore.files]).toEqual([
      [getAttachmentUri(services.fileStore, attachment), toFakeJpeg(IMAGE_BYTES)],
    ]);
  });

  it('follows the earlier attachments', async () => {
    const earlierPhoto = await createDraftPhoto(services);
    await interruptPick({ fields: { attachments: [earlierPhoto] } });

    const { attachment, fields } = await recoverForm(services);

    expect(fields.attachments).toEqual([earlierPhoto, attachment]);
  });

  it('replaces the photo of a vehicle', async () => {
    await interruptPick({
      purpose: 'replacePhoto',
      fields: { attachments: [await createDraftPhoto(services)] },
    });

    const { attachment, fields } = await recoverForm(services);

    expect(fields.attachments).toEqual([attachment]);
  });

  it('leaves the fields intact when it cannot be encoded', async () => {
    await interruptPick();
    services.fileStore.setStorageFull(true);

    expect(await recoverForm(services)).toEqual({ ...DRAFT, failure: 'storageFull' });
  });

  it('is deleted when it was taken for a VIN scan', async () => {
    await interruptPick({ purpose: 'scanVin' });

    expect(await recoverForm(services)).toEqual({ ...DRAFT, purpose: 'scanVin' });
    expect(services.fileStore.files.size).toBe(0);
  });

  it('is deleted when no form was waiting for it', async () => {
    expect(await recoverForm(services)).toBeNull();
    expect(services.fileStore.files.size).toBe(0);
  });
});
