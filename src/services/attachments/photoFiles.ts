import { PHOTO_DIRECTORY } from '../../domain/common/storedFiles';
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
