import { failPendingMessages } from '../db/chatMessageRepository';
import { openDatabase } from '../db/openDatabase';
import { initializeSettings } from '../db/settingsRepository';
import { getDefaultSettings } from '../domain/settings';
import type { Adapters } from '../platform/adapters';
import { rollBackDatabaseReplacement } from './databaseFiles';
import { excludePhotosFromBackup } from './documents/photoFiles';
import type { Services } from './services';
import { deleteLeftoverFiles } from './storedFiles';

/** Opens the database and runs the tasks that must precede the first screen. */
export async function startServices(adapters: Adapters): Promise<Services> {
  excludePhotosFromBackup(adapters).catch(adapters.system.logError);
  await rollBackDatabaseReplacement(adapters);
  const { database, isNewlyCreated } = await openDatabase(await adapters.openSqlConnection());
  try {
    await database.write(async (sql) => {
      await initializeSettings(sql, getDefaultSettings(adapters.region));
      await failPendingMessages(sql);
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  const services = { ...adapters, database };
  await deleteLeftoverFiles(services, isNewlyCreated);
  return services;
}
