import { failPendingMessages } from '../db/chat/chatMessageRepository';
import { openDatabase } from '../db/openDatabase';
import { hasSettings, initializeSettings } from '../db/settings/settingsRepository';
import { getDefaultSettings } from '../domain/settings/settings';
import type { Adapters } from '../platform/adapters';
import { excludePhotosFromBackup } from './attachments/photoFiles';
import { rollBackDatabaseReplacement } from './backup/databaseFiles';
import { retainFiles } from './common/retainedFiles';
import { deleteLeftoverFiles, listStoredPaths } from './common/storedFiles';
import { getToday, type Services } from './services';

/** Opens the database and runs the tasks that must precede the first screen. */
export async function startServices(adapters: Adapters): Promise<Services> {
  excludePhotosFromBackup(adapters).catch(adapters.system.logError);
  await rollBackDatabaseReplacement(adapters);
  const database = await openDatabase(await adapters.openSqlConnection(), getToday(adapters));
  try {
    await database.write(async (sql) => {
      if (!(await hasSettings(sql))) {
        // Any stored file belongs to a database that was lost. The files are listed before the settings are
        // committed, so that the launch after an interrupted one lists them again.
        await retainFiles(adapters.fileStore, await listStoredPaths(adapters.fileStore));
        await initializeSettings(sql, getDefaultSettings(adapters.region));
      }
      await failPendingMessages(sql);
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  const services = { ...adapters, database };
  await deleteLeftoverFiles(services);
  return services;
}
