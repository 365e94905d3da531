import type { Adapters } from '../../platform/adapters';
import type { FileStore } from '../../platform/fileStore';
import { DATABASE_DIRECTORY, DATABASE_FILE_NAME } from '../../platform/sqlConnection';

const MAIN_PATH = `${DATABASE_DIRECTORY}/${DATABASE_FILE_NAME}`;
const WAL_PATHS = [`${MAIN_PATH}-shm`, `${MAIN_PATH}-wal`];
const BACKUP_SUFFIX = '.backup';

/**
 * The main file is renamed last and its backup is deleted last. That backup therefore exists only while the files at
 * these paths belong to a new database that may be incomplete.
 */
export const DATABASE_PATHS = [...WAL_PATHS, MAIN_PATH];

async function hasFile(fileStore: FileStore, path: string): Promise<boolean> {
  return (await fileStore.findFileSize(fileStore.getDocumentUri(path))) !== null;
}

async function moveIfPresent(fileStore: FileStore, sourcePath: string, targetPath: string): Promise<void> {
  if (!(await hasFile(fileStore, sourcePath))) return;
  await fileStore.moveFile(fileStore.getDocumentUri(sourcePath), fileStore.getDocumentUri(targetPath));
}

/** Reverts a `replaceDatabaseFiles` call that did not finish, if there was one. No connection may be open. */
export async function rollBackDatabaseReplacement({ fileStore }: Adapters): Promise<void> {
  if (await hasFile(fileStore, MAIN_PATH + BACKUP_SUFFIX)) {
    for (const path of WAL_PATHS) await fileStore.deleteFile(fileStore.getDocumentUri(path));
  }
  for (const path of [MAIN_PATH, ...WAL_PATHS]) await moveIfPresent(fileStore, path + BACKUP_SUFFIX, path);
}

/** Renames the database's files, and deletes them once `createDatabase` resolves. No connection may be open. */
export async function replaceDatabaseFiles(
  adapters: Adapters,
  createDatabase: () => Promise<void>,
): Promise<void> {
  const { fileStore, system } = adapters;
  await rollBackDatabaseReplacement(adapters);
  try {
    for (const path of DATABASE_PATHS) await moveIfPresent(fileStore, path, path + BACKUP_SUFFIX);
    await createDatabase();
    for (const path of DATABASE_PATHS)
      await fileStore.deleteFile(fileStore.getDocumentUri(path + BACKUP_SUFFIX));
  } catch (error) {
    await rollBackDatabaseReplacement(adapters).catch(system.logError);
    throw error;
  }
}
