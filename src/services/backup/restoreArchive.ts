import { renameReferencedPath } from '../../db/backup/fileReferences';
import { copyAllRows } from '../../db/backup/tables';
import { createPhaseMonitor, createProgressReporter, type TaskMonitor } from '../../lib/taskMonitor';
import type { Adapters } from '../../platform/adapters';
import { excludePhotosFromBackup } from '../attachments/photoFiles';
import { deleteOrphanFiles, listStoredPaths } from '../common/storedFiles';
import { rewriteDatabase, type RecoveryServices } from './rewriteDatabase';
import { discardStagedArchive, type StagedArchive } from './stageArchive';
import { getStagedUri } from './stagedFiles';

const FILES_MOVED_FRACTION = 0.15;
const ROWS_DELETED_FRACTION = 0.3;

/** A file whose path is in `occupiedPaths` gets a new name, in the archive's rows too. */
async function moveStagedFiles(
  adapters: Adapters,
  { database, stagedPaths }: StagedArchive,
  occupiedPaths: Set<string>,
  monitor: TaskMonitor,
): Promise<void> {
  const { fileStore, generateId } = adapters;
  const reportProgress = createProgressReporter(monitor, stagedPaths.length);
  await excludePhotosFromBackup(adapters);
  for (const path of stagedPaths) {
    const targetPath = occupiedPaths.has(path) ? path.replace('/', `/${generateId()}-`) : path;
    if (targetPath !== path) await database.write((sql) => renameReferencedPath(sql, path, targetPath));
    await fileStore.moveFile(getStagedUri(fileStore, path), fileStore.getDocumentUri(targetPath));
    await reportProgress(1);
  }
}

/**
 * Replaces all data with the content of `archive`, or after a failure or an abort nothing. No file is overwritten or
 * deleted before the rows are committed, so a crash at any step leaves either the old data or the new, plus orphans.
 */
export async function restoreArchive(
  services: RecoveryServices,
  archive: StagedArchive,
  monitor: TaskMonitor,
): Promise<void> {
  const { database, fileStore, system } = services;
  try {
    const storedPaths = await listStoredPaths(fileStore);
    await moveStagedFiles(
      services,
      archive,
      new Set(storedPaths),
      createPhaseMonitor(monitor, 0, FILES_MOVED_FRACTION),
    );
    const copyMonitor = createPhaseMonitor(monitor, ROWS_DELETED_FRACTION, 1);
    await rewriteDatabase(services, {
      insertRows: (target) => archive.database.read((source) => copyAllRows(source, target, copyMonitor)),
      retainedPaths: storedPaths,
      deletionMonitor: createPhaseMonitor(monitor, FILES_MOVED_FRACTION, ROWS_DELETED_FRACTION),
    });
  } finally {
    await database?.read((sql) => deleteOrphanFiles(fileStore, sql)).catch(system.logError);
    await discardStagedArchive(services, archive);
  }
}
