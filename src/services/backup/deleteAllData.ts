import { initializeSettings } from '../../db/settings/settingsRepository';
import { getDefaultSettings } from '../../domain/settings/settings';
import { createPhaseMonitor, createProgressReporter, type TaskMonitor } from '../../lib/taskMonitor';
import { releaseRetainedFiles } from '../common/retainedFiles';
import { listStoredPaths } from '../common/storedFiles';
import { rewriteDatabase, type RecoveryServices } from './rewriteDatabase';

const ROWS_DELETED_FRACTION = 0.5;

/**
 * Returns the app to the state of a fresh install, and cannot be aborted. It rejects only when nothing was deleted;
 * `isComplete` is false when the rows were deleted and a later step failed. Scheduled notifications follow the rows.
 */
export async function deleteAllData(
  services: RecoveryServices,
  onProgress: TaskMonitor['onProgress'] = () => undefined,
): Promise<{ isComplete: boolean }> {
  const { database, fileStore, notificationScheduler, region, system } = services;
  const monitor = { signal: new AbortController().signal, onProgress };
  const storedPaths = await listStoredPaths(fileStore);
  await rewriteDatabase(services, {
    insertRows: (sql) => initializeSettings(sql, getDefaultSettings(region)),
    retainedPaths: [],
    deletionMonitor: createPhaseMonitor(monitor, 0, ROWS_DELETED_FRACTION),
  });

  const steps = [
    () => releaseRetainedFiles(fileStore),
    async () => database?.purgeDeletedContent(),
    // Deleting a whole directory is one synchronous call, which would freeze the screen for thousands of photos.
    ...storedPaths.map((path) => () => fileStore.deleteFile(fileStore.getDocumentUri(path))),
    () => fileStore.clearCache(),
    () => notificationScheduler.dismissDeliveredNotifications(),
  ];
  const reportProgress = createProgressReporter(
    createPhaseMonitor(monitor, ROWS_DELETED_FRACTION, 1),
    steps.length,
  );
  let isComplete = true;
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      system.logError(error);
      isComplete = false;
    }
    await reportProgress(1);
  }
  return { isComplete };
}
