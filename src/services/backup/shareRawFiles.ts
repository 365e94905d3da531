import { selectPathsInScope, type ArchiveScope } from '../../domain/backup/archivePaths';
import type { TaskMonitor } from '../../lib/taskMonitor';
import { listStoredPaths } from '../common/storedFiles';
import { getToday } from '../services';
import { DATABASE_PATHS } from './databaseFiles';
import type { RecoveryServices } from './rewriteDatabase';
import { ZIP_MIME_TYPE, zipStoredFiles, type ZipFile } from './sharedZipFile';

/** Shares the database's files and the stored files in `scope` as one ZIP. It runs no SQL, so damage cannot fail it. */
export async function shareRawFiles(
  services: RecoveryServices,
  monitor: TaskMonitor,
  scope: ArchiveScope = 'everything',
): Promise<void> {
  const { database, fileSharer, fileStore } = services;
  const paths = [...DATABASE_PATHS, ...selectPathsInScope(await listStoredPaths(fileStore), scope)];

  function zipFiles(): Promise<ZipFile> {
    return zipStoredFiles(fileStore, `dashkeep-raw-files-${getToday(services)}.zip`, paths, monitor);
  }

  // `read` keeps writes waiting, so that the database's files do not change during the copy.
  const { uri } = await (database ? database.read(zipFiles) : zipFiles());
  await fileSharer.shareFile(uri, ZIP_MIME_TYPE);
}
