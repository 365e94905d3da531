import { deleteAllRows } from '../../db/backup/snapshot';
import { initializeSettings } from '../../db/settings/settingsRepository';
import { getDefaultSettings } from '../../domain/settings/settings';
import { STORED_FILE_DIRECTORIES } from '../common/storedFiles';
import type { Services } from '../services';

/**
 * Returns the app to the state of a fresh install. It rejects only when nothing was deleted; `isComplete` is
 * false when the rows were deleted and a later step failed. Scheduled notifications follow the rows.
 */
export async function deleteAllData(services: Services): Promise<{ isComplete: boolean }> {
  const { database, fileStore, notificationScheduler, region, system } = services;
  await database.write(async (sql) => {
    await deleteAllRows(sql);
    await initializeSettings(sql, getDefaultSettings(region));
  });

  const results = await Promise.allSettled([
    database.purgeDeletedContent(),
    ...STORED_FILE_DIRECTORIES.map((directory) =>
      fileStore.deleteDirectory(fileStore.getDocumentUri(directory)),
    ),
    fileStore.clearCache(),
    notificationScheduler.dismissDeliveredNotifications(),
  ]);
  const failures = results.filter((result) => result.status === 'rejected');
  for (const failure of failures) system.logError(failure.reason);
  return { isComplete: failures.length === 0 };
}
