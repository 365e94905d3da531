import { openDatabase } from '../../db/openDatabase';
import { sumSizes } from '../../domain/backup/archiveLimits';
import { toCalendarDate } from '../../domain/common/calendarDate';
import type { TaskMonitor } from '../../lib/taskMonitor';
import type { Adapters } from '../../platform/adapters';
import { listStoredPaths, measureFiles } from '../common/storedFiles';
import { getToday } from '../services';
import { DATABASE_PATHS, replaceDatabaseFiles } from './databaseFiles';
import { applyArchive } from './restoreArchive';
import { discardStagedFiles, type StagedArchive } from './stageArchive';
import { writeZipFile, ZIP_MIME_TYPE } from './zipWriter';

async function createDatabaseFromArchive(adapters: Adapters, archive: StagedArchive): Promise<void> {
  const { database } = await openDatabase(await adapters.openSqlConnection(), getToday(adapters));
  try {
    await applyArchive({ ...adapters, database }, archive);
  } finally {
    await database.close();
  }
}

/**
 * Replaces a database that cannot be opened with the content of `archive`, or on failure keeps its files.
 * The next launch deletes the photos that only the old database referenced.
 */
export async function replaceUnreadableDatabase(adapters: Adapters, archive: StagedArchive): Promise<void> {
  try {
    await replaceDatabaseFiles(adapters, () => createDatabaseFromArchive(adapters, archive));
  } finally {
    await discardStagedFiles(adapters);
  }
}

/** Shares the database's files, the photos and the custom sound as one ZIP, without opening the database. */
export async function shareRawFiles(
  { clock, fileSharer, fileStore }: Adapters,
  monitor: TaskMonitor,
): Promise<void> {
  const { files } = await measureFiles(fileStore, [...DATABASE_PATHS, ...(await listStoredPaths(fileStore))]);
  const zipFile = await writeZipFile(fileStore, monitor, {
    fileName: `dashkeep-raw-files-${toCalendarDate(clock.getNow())}.zip`,
    contentSize: sumSizes(files),
    addEntries: async (addEntry) => {
      for (const { path } of files) {
        await addEntry(path, await fileStore.readBytes(fileStore.getDocumentUri(path)), 'store');
      }
    },
  });
  await fileSharer.shareFile(zipFile.uri, ZIP_MIME_TYPE);
}
