import { PDFDocument } from '@cantoo/pdf-lib';
import { toFakeJpeg } from '../../../../dev/fakes/FakePhotoEncoder';
import { createPdf } from '../../../../testing/pdfFiles';
import { createTestServices, type TestServices } from '../../../../testing/seeds';
import { MAX_FILE_SIZE } from '../../../domain/backup/archiveLimits';
import type { FormDraft } from '../../common/formDraft';
import { getAttachmentUri } from '../attachmentService';
import { createRotatedDraft, pickAttachment } from '../draftAttachments';

const IMAGE_BYTES = Uint8Array.of(7, 7, 7);
const DRAFT: FormDraft = { routeName: 'DocumentForm', routeParams: {}, fields: {}, purpose: 'addAttachment' };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function pickFile(bytes: Uint8Array, name = 'policy.pdf') {
  services.documentPicker.nextFile = { name, bytes };
  return pickAttachment(services, 'files', DRAFT);
}

function padBytes(bytes: Uint8Array, length: number) {
  const paddedBytes = new Uint8Array(length);
  paddedBytes.set(bytes);
  return paddedBytes;
}

describe('a photo', () => {
  it('is encoded, and its original is deleted', async () => {
    services.imagePicker.nextImageBytes = IMAGE_BYTES;

    const { attachment } = await pickAttachment(services, 'library', DRAFT);

    expect([...services.fileStore.files]).toEqual([
      [getAttachmentUri(services.fileStore, attachment), toFakeJpeg(IMAGE_BYTES)],
    ]);
  });

  it('is also encoded when it comes from Files', async () => {
    await pickFile(IMAGE_BYTES, 'scan.png');

    expect([...services.fileStore.files.values()]).toEqual([toFakeJpeg(IMAGE_BYTES)]);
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
      'unreadablePhoto',
      () => jest.spyOn(services.photoEncoder, 'encodeJpeg').mockRejectedValue(new Error()),
    ],
  ])('leaves no file after %s', async (_description, failure, arrange) => {
    arrange();

    expect(await pickAttachment(services, 'camera', DRAFT)).toEqual({ failure });
    expect(services.fileStore.files.size).toBe(0);
  });
});

describe('a PDF', () => {
  it('is kept unchanged', async () => {
    const bytes = await createPdf(1);

    const { attachment } = await pickFile(bytes);

    expect([...services.fileStore.files]).toEqual([
      [getAttachmentUri(services.fileStore, attachment), bytes],
    ]);
  });

  it.each(['policy.pdf', 'POLICY.PDF', 'download'])('named %s has its pages counted', async (name) => {
    expect(await pickFile(await createPdf(3), name)).toMatchObject({
      attachment: { mediaType: 'pdf', pageCount: 3 },
    });
  });

  it('is accepted when only its editing needs a password', async () => {
    expect(await pickFile(await createPdf(2, { ownerPassword: 'insurer' }))).toMatchObject({
      attachment: { pageCount: 2 },
    });
  });

  it('is accepted when a server padded it with zeros', async () => {
    expect(await pickFile(padBytes(await createPdf(2), 65_536))).toMatchObject({
      attachment: { pageCount: 2 },
    });
  });

  it.each([
    ['needs a password', 'lockedPdf', () => createPdf(1, { userPassword: '1985', ownerPassword: 'insurer' })],
    ['is empty', 'damagedPdf', async () => new Uint8Array()],
    ['is a web page', 'damagedPdf', async () => new TextEncoder().encode('<html>Sign in</html>')],
    ['is truncated', 'damagedPdf', async () => (await createPdf(3)).slice(0, -40)],
    ['has no page tree', 'damagedPdf', async () => new TextEncoder().encode('%PDF-1.7\n%%EOF')],
    ['exceeds the limit', 'oversizedPdf', async () => padBytes(await createPdf(1), MAX_FILE_SIZE + 1)],
  ])('that %s is refused as %s and deleted', async (_description, failure, createBytes) => {
    expect(await pickFile(await createBytes())).toEqual({ failure });
    expect(services.fileStore.files.size).toBe(0);
  });

  it('is not read when it exceeds the limit', async () => {
    const readSpy = jest.spyOn(services.fileStore, 'readBytes');

    await pickFile(new Uint8Array(MAX_FILE_SIZE + 1));

    expect(readSpy).not.toHaveBeenCalled();
  });
});

it('rotates every page of a PDF', async () => {
  const { attachment } = await pickFile(await createPdf(2));

  const draft = await createRotatedDraft(services, await createRotatedDraft(services, attachment));

  const { fileStore } = services;
  const pdf = await PDFDocument.load(await fileStore.readBytes(getAttachmentUri(fileStore, draft)));
  expect(pdf.getPages().map((page) => page.getRotation().angle)).toEqual([180, 180]);
});

it('refuses to rotate a PDF with restricted permissions', async () => {
  const { attachment } = await pickFile(await createPdf(2, { ownerPassword: 'insurer' }));

  await expect(createRotatedDraft(services, attachment)).rejects.toThrow('encrypted');
});
