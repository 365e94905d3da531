import { renameReferencedPath, replaceAllRows } from '../../db/backup/snapshot';
import { excludePhotosFromBackup } from '../attachments/photoFiles';
import { deleteOrphanFiles, listStoredPaths } from '../common/storedFiles';
import type { Services } from '../services';
import { discardStagedFiles, getStagedUri, type StagedArchive } from './stageArchive';

/**
 * Moves the staged files beside the existing ones, then replaces all rows in one transaction. It overwrites
 * and deletes no file, so an interruption at any step leaves either the old data or the new, plus orphans.
 */
export async function applyArchive(
  services: Services,
  { snapshot, stagedPaths }: StagedArchive,
): Promise<void> {
  const { database, fileStore, generateId } = services;
  const occupiedPaths = new Set(await listStoredPaths(fileStore));
  const moves = [...stagedPaths].map((path) => ({
    path,
    targetPath: occupiedPaths.has(path) ? path.replace('/', `/${generateId()}-`) : path,
  }));

  await excludePhotosFromBackup(services);
  for (const { path, targetPath } of moves) {
    await fileStore.moveFile(getStagedUri(services, path), fileStore.getDocumentUri(targetPath));
  }
  await database.write(async (sql) => {
    await replaceAllRows(sql, snapshot);
    for (const { path, targetPath } of moves) {
      if (targetPath !== path) await renameReferencedPath(sql, path, targetPath);
    }
  });
}

/** Replaces all data with the content of `archive`, or on failure nothing. */
export async function restoreArchive(services: Services, archive: StagedArchive): Promise<void> {
  try {
    await applyArchive(services, archive);
  } finally {
    await deleteOrphanFiles(services).catch(services.system.logError);
    await discardStagedFiles(services);
  }
}
