import { strToU8 } from 'fflate';
import { listReferencedPaths, readSnapshot } from '../../db/backup/snapshot';
import { MIGRATIONS } from '../../db/migrations/migrations';
import { updateSettings } from '../../db/settings/settingsRepository';
import { assertArchiveLimits, sumSizes } from '../../domain/backup/archiveLimits';
import { countPhotoPaths, MANIFEST_PATH, SNAPSHOT_PATH } from '../../domain/backup/archivePaths';
import { FORMAT_VERSION, type Manifest } from '../../domain/backup/manifest';
import { toCalendarDate } from '../../domain/common/calendarDate';
import type { TaskMonitor } from '../../lib/taskMonitor';
import { measureFiles } from '../common/storedFiles';
import type { Services } from '../services';
import { writeZipFile, ZIP_MIME_TYPE, type ZipFile } from './zipWriter';

export interface ExportedArchive extends ZipFile {
  /** The number of documents that were exported without a photo, because it is not on this device. */
  missingPhotoCount: number;
}

async function writeArchive(
  { database, fileStore }: Services,
  now: Date,
  monitor: TaskMonitor,
): Promise<ExportedArchive> {
  const { snapshotBytes, paths } = await database.read(async (sql) => ({
    snapshotBytes: strToU8(JSON.stringify(await readSnapshot(sql))),
    paths: await listReferencedPaths(sql),
  }));
  const { files, missingPaths } = await measureFiles(fileStore, paths);
  assertArchiveLimits(snapshotBytes.length, files);

  const zipFile = await writeZipFile(fileStore, monitor, {
    fileName: `dashkeep-${toCalendarDate(now)}.zip`,
    contentSize: snapshotBytes.length + sumSizes(files),
    addEntries: async (addEntry) => {
      const manifest: Manifest = {
        formatVersion: FORMAT_VERSION,
        schemaVersion: MIGRATIONS.length,
        exportedAt: now.toISOString(),
        records: await addEntry(SNAPSHOT_PATH, snapshotBytes, 'deflate'),
        files: [],
      };
      for (const { path } of files) {
        const bytes = await fileStore.readBytes(fileStore.getDocumentUri(path));
        manifest.files.push({ path, ...(await addEntry(path, bytes, 'store')) });
      }
      await addEntry(MANIFEST_PATH, strToU8(JSON.stringify(manifest, null, 2)), 'deflate');
    },
  });
  return { ...zipFile, missingPhotoCount: countPhotoPaths(missingPaths) };
}

/** Writes every row and stored file to one archive, opens the share sheet, and sets `lastExportAt`. */
export async function exportArchive(services: Services, monitor: TaskMonitor): Promise<ExportedArchive> {
  const { clock, database, fileSharer, system } = services;
  const now = clock.getNow();
  const archive = await writeArchive(services, now, monitor);
  await fileSharer.shareFile(archive.uri, ZIP_MIME_TYPE);
  // The archive has been shared, so a database that rejects writes does not fail the export.
  await database
    .write((sql) => updateSettings(sql, { lastExportAt: now.toISOString() }))
    .catch(system.logError);
  return archive;
}
