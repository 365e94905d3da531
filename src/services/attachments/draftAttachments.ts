import { strFromU8 } from 'fflate';
import { MEDIA_FORMATS, type Attachment } from '../../domain/attachments/attachment';
import { MAX_FILE_SIZE } from '../../domain/backup/archiveLimits';
import { PHOTO_DIRECTORY } from '../../domain/common/storedFiles';
import type { Adapters } from '../../platform/adapters';
import type { PickedFile } from '../../platform/documentPicker';
import type { ImageSource } from '../../platform/imagePicker';
import { runWithDraft, type FormDraft } from '../common/formDraft';
import { getAttachmentUri } from './attachmentService';
import { inspectPdf } from './inspectPdf';
import { isStorageFull } from './photoFiles';
import { rotatePdf } from './rotatePdf';

const PDF_SIGNATURE = '%PDF-';

export type AttachmentSource = ImageSource | 'files';

export type PickFailure =
  | 'permissionDenied'
  | 'storageFull'
  | 'pickerFailed'
  | 'unreadablePhoto'
  | 'oversizedPdf'
  | 'damagedPdf'
  | 'lockedPdf';

/** Has neither property when the picker was cancelled. */
export interface PickResult {
  attachment?: Attachment;
  failure?: PickFailure;
}

/** Moves the file at `sourceUri` into the draft directory. */
export async function createDraftAttachment(
  { clock, fileStore, generateId }: Adapters,
  sourceUri: string,
  mediaType: Attachment['mediaType'] = 'photo',
  pageCount = 1,
): Promise<Attachment> {
  const id = generateId();
  const filePath = `${PHOTO_DIRECTORY}/${id}.${MEDIA_FORMATS[mediaType].extension}`;
  const createdAt = clock.getNow().toISOString();
  const attachment = { id, filePath, mediaType, pageCount, createdAt, isDraft: true };
  await fileStore.moveFile(sourceUri, getAttachmentUri(fileStore, attachment));
  return attachment;
}

/** Returns a new draft with the content of the draft `attachment`, for a form that continues another form's input. */
export async function copyDraftAttachment(
  { fileStore, generateId }: Adapters,
  attachment: Attachment,
): Promise<Attachment> {
  const id = generateId();
  const copy = { ...attachment, id, filePath: attachment.filePath.replace(attachment.id, id) };
  await fileStore.copyFile(getAttachmentUri(fileStore, attachment), getAttachmentUri(fileStore, copy));
  return copy;
}

/** Ignores stored attachments. A failure is only logged, because the next launch empties the draft directory. */
export async function deleteDraftAttachments(
  { fileStore, system }: Adapters,
  attachments: Attachment[],
): Promise<void> {
  for (const attachment of attachments.filter(({ isDraft }) => isDraft)) {
    await fileStore.deleteFile(getAttachmentUri(fileStore, attachment)).catch(system.logError);
  }
}

/** Returns a draft of `attachment` that is rotated 90° clockwise. The file of `attachment` is not changed. */
export async function createRotatedDraft(adapters: Adapters, attachment: Attachment): Promise<Attachment> {
  const { fileStore, photoEncoder, generateId } = adapters;
  const uri = getAttachmentUri(fileStore, attachment);
  if (attachment.mediaType === 'photo')
    return createDraftAttachment(adapters, await photoEncoder.rotateJpeg(uri));

  const bytes = await rotatePdf(await fileStore.readBytes(uri));
  if (bytes.length > MAX_FILE_SIZE)
    throw new RangeError(`Rotated PDF must be at most ${MAX_FILE_SIZE} bytes, received ${bytes.length}`);
  const rotatedUri = fileStore.getCacheUri(`${generateId()}.pdf`);
  await fileStore.writeBytes(rotatedUri, bytes);
  return createDraftAttachment(adapters, rotatedUri, 'pdf', attachment.pageCount);
}

function reportFailure(adapters: Adapters, error: unknown, defaultFailure: PickFailure): PickResult {
  adapters.system.logError(error);
  return { failure: isStorageFull(adapters) ? 'storageFull' : defaultFailure };
}

/** Encodes the image, and deletes the picker's copy, which may contain a GPS position. */
async function preparePhoto(adapters: Adapters, pickedUri: string): Promise<PickResult> {
  const { fileStore, photoEncoder, system } = adapters;
  try {
    return { attachment: await createDraftAttachment(adapters, await photoEncoder.encodeJpeg(pickedUri)) };
  } catch (error) {
    return reportFailure(adapters, error, 'unreadablePhoto');
  } finally {
    await fileStore.deleteFile(pickedUri).catch(system.logError);
  }
}

async function preparePdf(adapters: Adapters, pickedUri: string): Promise<PickResult> {
  const { fileStore, system } = adapters;
  try {
    // One file over the archive's limit would make every export fail.
    if (((await fileStore.findFileSize(pickedUri)) ?? 0) > MAX_FILE_SIZE) return { failure: 'oversizedPdf' };
    const inspection = await inspectPdf(await fileStore.readBytes(pickedUri));
    if ('failure' in inspection) return inspection;
    return { attachment: await createDraftAttachment(adapters, pickedUri, 'pdf', inspection.pageCount) };
  } finally {
    await fileStore.deleteFile(pickedUri).catch(system.logError);
  }
}

/** A download can lack the extension, and a damaged PDF the signature. */
function isPdfFile({ fileStore }: Adapters, { name, uri }: PickedFile): boolean {
  if (/\.pdf$/i.test(name)) return true;
  const reader = fileStore.openReader(uri);
  try {
    return (
      strFromU8(reader.readBytes(0, Math.min(reader.size, PDF_SIGNATURE.length)), true) === PDF_SIGNATURE
    );
  } finally {
    reader.close();
  }
}

async function pickFile(adapters: Adapters): Promise<PickResult> {
  const file = await adapters.documentPicker.pickFile([MEDIA_FORMATS.pdf.mimeType, 'image/*']);
  if (!file) return {};
  return isPdfFile(adapters, file) ? preparePdf(adapters, file.uri) : preparePhoto(adapters, file.uri);
}

async function pickPhoto(adapters: Adapters, source: ImageSource): Promise<PickResult> {
  const result = await adapters.imagePicker.pickImage(source);
  if (result.status === 'picked') return preparePhoto(adapters, result.uri);
  return result.status === 'cancelled' ? {} : { failure: result.status };
}

/** Picks a photo or a PDF as a draft attachment. `recoverForm` returns `formDraft` if the app ends meanwhile. */
export async function pickAttachment(
  adapters: Adapters,
  source: AttachmentSource,
  formDraft: FormDraft,
): Promise<PickResult> {
  try {
    return await runWithDraft(adapters, formDraft, () =>
      source === 'files' ? pickFile(adapters) : pickPhoto(adapters, source),
    );
  } catch (error) {
    return reportFailure(adapters, error, 'pickerFailed');
  }
}

/** Completes the pick during which Android ended the app. */
export async function takePendingPhoto(adapters: Adapters): Promise<PickResult> {
  try {
    const pendingImage = await adapters.imagePicker.takePendingImage();
    return pendingImage ? await preparePhoto(adapters, pendingImage.uri) : {};
  } catch (error) {
    return reportFailure(adapters, error, 'pickerFailed');
  }
}
