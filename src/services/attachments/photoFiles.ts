import { listFileNameWords, PHOTO_DIRECTORY, SHARED_FILE_DIRECTORY } from '../../domain/common/storedFiles';
import type { VehicleDocument } from '../../domain/documents/document';
import type { Adapters } from '../../platform/adapters';

// Adding a photo needs room for the camera's original, the picker's copy and the encoded file.
const MIN_AVAILABLE_BYTE_COUNT = 20 * 1024 * 1024;

/** Tells whether a lack of space explains a failure; the native errors have no common code for it. */
export function isStorageFull({ fileStore }: Adapters): boolean {
  return fileStore.getAvailableByteCount() < MIN_AVAILABLE_BYTE_COUNT;
}

/** Must precede each write to the photo directory, which may have been deleted since the last call. */
export function excludePhotosFromBackup({ backupExclusion, fileStore }: Adapters): Promise<void> {
  return backupExclusion.excludeDirectory(fileStore.getDocumentUri(PHOTO_DIRECTORY));
}

function getSharedCopyDirectory(filePath: string): string {
  return `${SHARED_FILE_DIRECTORY}/${filePath}`;
}

/** Deletes a photo that no row references, and its shared copies. The next launch removes what a failure leaves. */
export async function deletePhoto({ fileStore, system }: Adapters, filePath: string): Promise<void> {
  await Promise.all([
    fileStore.deleteFile(fileStore.getDocumentUri(filePath)),
    fileStore.deleteDirectory(fileStore.getCacheUri(getSharedCopyDirectory(filePath))),
  ]).catch(system.logError);
}

/** Copies `sourceUri` into the photo directory and calls `writeRow`. On failure only the source remains. */
export async function storePhoto<Result>(
  adapters: Adapters,
  sourceUri: string,
  writeRow: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const { fileStore, generateId } = adapters;
  const filePath = `${PHOTO_DIRECTORY}/${generateId()}.jpg`;
  await excludePhotosFromBackup(adapters);
  try {
    await fileStore.copyFile(sourceUri, fileStore.getDocumentUri(filePath));
    return await writeRow(filePath);
  } catch (error) {
    await deletePhoto(adapters, filePath);
    throw error;
  }
}

/** Opens the share sheet for a copy of the photo that is named after the document. */
export async function sharePhoto(
  { fileSharer, fileStore }: Adapters,
  { title, type, filePath }: VehicleDocument,
): Promise<void> {
  const baseName = listFileNameWords(title).join('-') || type;
  const copyUri = fileStore.getCacheUri(`${getSharedCopyDirectory(filePath)}/${baseName}.jpg`);
  await fileStore.copyFile(fileStore.getDocumentUri(filePath), copyUri);
  await fileSharer.shareFile(copyUri, 'image/jpeg');
}
