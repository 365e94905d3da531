import {
  documentDraftSchema,
  type DocumentDraft,
  type DocumentFields,
} from '../../domain/documents/documentForm';
import { PICKED_IMAGE_DIRECTORY, type ImageSource } from '../../platform/imagePicker';
import { isStorageFull } from '../attachments/photoFiles';
import type { Services } from '../services';
import { runWithDraft, takeDraft } from './documentDraftFile';

/** The subdirectory of the cache directory for the photo and the fields of an unsaved form. */
const DRAFT_DIRECTORY = 'documentDraft';
const DRAFT_FILE_PATH = `${DRAFT_DIRECTORY}/draft.json`;

export type PhotoFailure = 'permissionDenied' | 'storageFull' | 'pickerFailed' | 'unreadable';

/** Has neither property when the picker was cancelled. */
interface PhotoResult {
  photoUri?: string;
  failure?: PhotoFailure;
}

interface RecoveredForm {
  vehicleId: string;
  documentId?: string;
  recoveredFields: DocumentFields;
  photoFailure?: PhotoFailure;
}

function reportFailure(services: Services, error: unknown, defaultFailure: PhotoFailure): PhotoFailure {
  services.system.logError(error);
  return isStorageFull(services) ? 'storageFull' : defaultFailure;
}

/** Encodes the image into the draft directory, and deletes the original, which may contain a GPS position. */
async function encodePickedImage(services: Services, pickedUri: string): Promise<PhotoResult> {
  const { fileStore, generateId, photoEncoder, system } = services;
  try {
    const photoUri = fileStore.getCacheUri(`${DRAFT_DIRECTORY}/${generateId()}.jpg`);
    await fileStore.moveFile(await photoEncoder.encodeJpeg(pickedUri), photoUri);
    return { photoUri };
  } catch (error) {
    return { failure: reportFailure(services, error, 'unreadable') };
  } finally {
    await fileStore.deleteFile(pickedUri).catch(system.logError);
  }
}

/** Picks and encodes a photo. `recoverDocumentForm` returns `draft` if the app ends meanwhile. */
export async function pickDocumentPhoto(
  services: Services,
  source: ImageSource,
  draft: DocumentDraft,
): Promise<PhotoResult> {
  try {
    return await runWithDraft(services, DRAFT_FILE_PATH, draft, async () => {
      const result = await services.imagePicker.pickImage(source);
      if (result.status === 'picked') return encodePickedImage(services, result.uri);
      return result.status === 'cancelled' ? {} : { failure: result.status };
    });
  } catch (error) {
    return { failure: reportFailure(services, error, 'pickerFailed') };
  }
}

async function restoreForm(
  { fileStore }: Services,
  { vehicleId, documentId, fields }: DocumentDraft,
  photoResult: PhotoResult,
): Promise<RecoveredForm> {
  const photoUri = photoResult.photoUri ?? fields.photoUri;
  const hasPhoto = photoUri !== null && (await fileStore.findFileSize(photoUri)) !== null;
  return {
    vehicleId,
    documentId: documentId ?? undefined,
    recoveredFields: { ...fields, photoUri: hasPhoto ? photoUri : null },
    photoFailure: photoResult.failure,
  };
}

async function encodePendingImage(services: Services): Promise<PhotoResult> {
  try {
    const pendingImage = await services.imagePicker.takePendingImage();
    return pendingImage ? await encodePickedImage(services, pendingImage.uri) : {};
  } catch (error) {
    return { failure: reportFailure(services, error, 'pickerFailed') };
  }
}

/** Deletes a pending image, which was taken for a VIN scan, and the photo of a form that was open at exit. */
async function deleteUnclaimedImages({ fileStore, imagePicker }: Services): Promise<void> {
  await fileStore.deleteDirectory(fileStore.getCacheUri(DRAFT_DIRECTORY));
  const pendingImage = await imagePicker.takePendingImage();
  if (pendingImage) await fileStore.deleteFile(pendingImage.uri);
}

/**
 * Returns the form that was waiting for the picker when the app ended, with the photo taken meanwhile, and deletes
 * the other picked images. Call it at launch, before a picker can open.
 */
export async function recoverDocumentForm(services: Services): Promise<RecoveredForm | null> {
  const { fileStore, system } = services;
  try {
    const draft = await takeDraft(services, DRAFT_FILE_PATH, documentDraftSchema);
    if (draft) return await restoreForm(services, draft, await encodePendingImage(services));
    await deleteUnclaimedImages(services);
    return null;
  } finally {
    await fileStore.deleteDirectory(fileStore.getCacheUri(PICKED_IMAGE_DIRECTORY)).catch(system.logError);
  }
}
