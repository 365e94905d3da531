import { listReferencedPaths } from '../../db/backup/snapshot';
import { STAGING_DIRECTORY } from '../../domain/backup/archivePaths';
import { PHOTO_DIRECTORY, SHARED_FILE_DIRECTORY, SOUND_DIRECTORY } from '../../domain/common/storedFiles';
import { PICKED_FILE_DIRECTORY } from '../../platform/documentPicker';
import type { FileStore } from '../../platform/fileStore';
import type { Services } from '../services';

export const STORED_FILE_DIRECTORIES = [PHOTO_DIRECTORY, SOUND_DIRECTORY];

// Not the whole cache: a camera's pending photo and a document's draft must survive a launch.
const TEMPORARY_DIRECTORIES = [SHARED_FILE_DIRECTORY, STAGING_DIRECTORY, PICKED_FILE_DIRECTORY];

/** Returns the path of every photo and sound file, relative to the document directory. */
export async function listStoredPaths(fileStore: FileStore): Promise<string[]> {
  const pathsByDirectory = await Promise.all(
    STORED_FILE_DIRECTORIES.map(async (directory) => {
      const fileNames = await fileStore.listFileNames(fileStore.getDocumentUri(directory));
      return fileNames.map((fileName) => `${directory}/${fileName}`);
    }),
  );
  return pathsByDirectory.flat();
}

/** Returns the sizes of the `paths` that exist in the document directory, and the paths that do not. */
export async function measureFiles(
  fileStore: FileStore,
  paths: string[],
): Promise<{ files: { path: string; size: number }[]; missingPaths: string[] }> {
  const files = [];
  const missingPaths = [];
  for (const path of paths) {
    const size = await fileStore.findFileSize(fileStore.getDocumentUri(path));
    if (size === null) missingPaths.push(path);
    else files.push({ path, size });
  }
  return { files, missingPaths };
}

/** Deletes the files that no row references. No other task may be between writing a file and its row. */
export async function deleteOrphanFiles({ database, fileStore }: Services): Promise<void> {
  const storedPaths = await listStoredPaths(fileStore);
  const referencedPaths = new Set(await database.read(listReferencedPaths));
  for (const path of storedPaths) {
    if (!referencedPaths.has(path)) await fileStore.deleteFile(fileStore.getDocumentUri(path));
  }
}

/** Deletes the files that earlier launches left behind. It logs a failure, which the next launch retries. */
export async function deleteLeftoverFiles(services: Services, isDatabaseNew: boolean): Promise<void> {
  const { fileStore, system } = services;
  for (const directory of TEMPORARY_DIRECTORIES) {
    await fileStore.deleteDirectory(fileStore.getCacheUri(directory)).catch(system.logError);
  }
  // A new database may stand in for a lost one, whose photos would all count as orphans.
  if (!isDatabaseNew) await deleteOrphanFiles(services).catch(system.logError);
}
