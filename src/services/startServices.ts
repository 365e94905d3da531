import { openDatabase } from '../db/openDatabase';
import { initializeSettings } from '../db/settingsRepository';
import { getDefaultSettings } from '../domain/settings';
import type { Adapters } from '../platform/adapters';
import type { Services } from './services';

/** Opens the database and runs the tasks that must precede the first screen. */
export async function startServices(adapters: Adapters): Promise<Services> {
  const { database } = await openDatabase(await adapters.openSqlConnection());
  try {
    await database.write(async (sql) => {
      await initializeSettings(sql, getDefaultSettings(adapters.region));
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  return { ...adapters, database };
}
