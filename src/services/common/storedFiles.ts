import { listReferencedPaths } from '../../db/backup/fileReferences';
import type { SqlReader } from '../../db/database';
import { isPhotoPath, STAGING_DIRECTORY } from '../../domain/backup/archivePaths';
import { PHOTO_DIRECTORY, SHARED_FILE_DIRECTORY, SOUND_DIRECTORY } from '../../domain/common/storedFiles';
import { createTimeSlicer } from '../../lib/taskMonitor';
import { PICKED_FILE_DIRECTORY } from '../../platform/documentPicker';
import type { FileStore } from '../../platform/fileStore';
import type { Services } from '../services';
import { readRetainedPaths, releaseRetainedFiles } from './retainedFiles';

const STORED_FILE_DIRECTORIES = [PHOTO_DIRECTORY, SOUND_DIRECTORY];

// The rest of the cache is kept, because a camera's pending photo and a form's draft must survive a launch.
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

async function listUnreferencedPaths(fileStore: FileStore, sql: SqlReader): Promise<string[]> {
  const storedPaths = await listStoredPaths(fileStore);
  const referencedPaths = new Set(await listReferencedPaths(sql));
  return storedPaths.filter((path) => !referencedPaths.has(path));
}

/** Returns the photos and PDFs of a lost database that the owner has neither added again nor deleted. */
export async function listRecoveredPaths(fileStore: FileStore, sql: SqlReader): Promise<string[]> {
  const retainedPaths = await readRetainedPaths(fileStore);
  if (retainedPaths.size === 0) return [];
  const unreferencedPaths = await listUnreferencedPaths(fileStore, sql);
  return unreferencedPaths.filter((path) => isPhotoPath(path) && retainedPaths.has(path));
}

/**
 * Deletes the files that no row references, except those of a lost database while it has recovered photos. No other
 * task may be between writing a file and its row.
 */
export async function deleteOrphanFiles(fileStore: FileStore, sql: SqlReader): Promise<void> {
  if ((await listRecoveredPaths(fileStore, sql)).length === 0) await releaseRetainedFiles(fileStore);
  const retainedPaths = await readRetainedPaths(fileStore);
  const yieldIfDue = createTimeSlicer();
  for (const path of await listUnreferencedPaths(fileStore, sql)) {
    if (!retainedPaths.has(path)) await fileStore.deleteFile(fileStore.getDocumentUri(path));
    await yieldIfDue();
  }
}

/** Deletes the files that earlier launches left behind. It logs a failure, which the next launch retries. */
export async function deleteLeftoverFiles({ database, fileStore, system }: Services): Promise<void> {
  for (const directory of TEMPORARY_DIRECTORIES) {
    await fileStore.deleteDirectory(fileStore.getCacheUri(directory)).catch(system.logError);
  }
  await database.read((sql) => deleteOrphanFiles(fileStore, sql)).catch(system.logError);
}
