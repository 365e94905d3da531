import { ArchiveError } from '../../domain/backup/archiveError';
import type { FileStore } from '../../platform/fileStore';

export function assertAvailableStorage(fileStore: FileStore, requiredByteCount: number): void {
  const availableByteCount = fileStore.getAvailableByteCount();
  if (availableByteCount < requiredByteCount) {
    throw new ArchiveError(
      'insufficientStorage',
      `${availableByteCount} bytes are available, expected at least ${requiredByteCount}`,
    );
  }
}
