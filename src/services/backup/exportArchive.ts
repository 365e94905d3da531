import { strToU8 } from 'fflate';
import { listReferencedPaths } from '../../db/backup/fileReferences';
import { estimateSnapshotSize, writeSnapshot } from '../../db/backup/snapshot';
import type { SqlReader } from '../../db/database';
import { MIGRATIONS } from '../../db/migrations/migrations';
import { updateSettings } from '../../db/settings/settingsRepository';
import { assertArchiveLimits, sumSizes, type SizedFile } from '../../domain/backup/archiveLimits';
import {
  isPhotoPath,
  MANIFEST_PATH,
  selectPathsInScope,
  SNAPSHOT_PATH,
  type ArchiveScope,
} from '../../domain/backup/archivePaths';
import { getSnapshotFraction } from '../../domain/backup/archiveProgress';
import { FORMAT_VERSION, type Manifest } from '../../domain/backup/manifest';
import { toCalendarDate, type Timestamp } from '../../domain/common/calendarDate';
import {
  createPhaseMonitor,
  createProgressReporter,
  reportCompletion,
  type ReportProgress,
  type TaskMonitor,
} from '../../lib/taskMonitor';
import type { Digest } from '../../lib/zip/digest';
import type { ZipWriter } from '../../lib/zip/zipWriter';
import type { Services } from '../services';
import { addStoredFiles, measureFiles, writeZipFile, ZIP_MIME_TYPE, type ZipFile } from './sharedZipFile';

export interface ExportedArchive extends ZipFile {
  omitsPhotos: boolean;
  /** The number of attachments that should have been exported, but whose file is not on this device. */
  missingPhotoCount: number;
}

interface ExportPlan {
  exportedAt: Timestamp;
  omitsPhotos: boolean;
  missingPhotoCount: number;
  estimatedSnapshotSize: number;
  files: SizedFile[];
}

/** Measures the content, so that an export beyond a limit is refused before anything is written. */
async function planExport(
  { clock, database, fileStore }: Services,
  scope: ArchiveScope,
  monitor: TaskMonitor,
): Promise<ExportPlan> {
  const exportedAt = clock.getNow().toISOString();
  const paths = selectPathsInScope(await database.read(listReferencedPaths), scope);
  const files = await measureFiles(fileStore, paths, monitor);
  const estimatedSnapshotSize = await database.read(estimateSnapshotSize);
  assertArchiveLimits(estimatedSnapshotSize, files);
  const missingPhotoCount =
    paths.filter(isPhotoPath).length - files.filter(({ path }) => isPhotoPath(path)).length;
  return {
    exportedAt,
    omitsPhotos: scope === 'withoutPhotos',
    missingPhotoCount,
    estimatedSnapshotSize,
    files,
  };
}

async function addSnapshot(sql: SqlReader, zip: ZipWriter, reportProgress: ReportProgress): Promise<Digest> {
  const entry = zip.openEntry(SNAPSHOT_PATH);
  await writeSnapshot(sql, (text) => {
    const bytes = strToU8(text);
    entry.writeBytes(bytes);
    return reportProgress(bytes.length);
  });
  return entry.close();
}

async function addManifest(zip: ZipWriter, manifest: Manifest, monitor: TaskMonitor): Promise<void> {
  // With thousands of files, the manifest and the central directory after it each need a whole time slice.
  await reportCompletion(monitor);
  const entry = zip.openEntry(MANIFEST_PATH);
  entry.writeBytes(strToU8(JSON.stringify(manifest)));
  entry.close();
  await reportCompletion(monitor);
}

async function addArchiveEntries(
  { database, fileStore }: Services,
  zip: ZipWriter,
  { exportedAt, omitsPhotos, estimatedSnapshotSize, files }: ExportPlan,
  monitor: TaskMonitor,
): Promise<void> {
  const snapshotFraction = getSnapshotFraction(estimatedSnapshotSize, files);
  const reportProgress = createProgressReporter(
    createPhaseMonitor(monitor, 0, snapshotFraction),
    estimatedSnapshotSize,
  );
  const snapshotDigest = await database.read((sql) => addSnapshot(sql, zip, reportProgress));
  assertArchiveLimits(snapshotDigest.size, files);

  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    schemaVersion: MIGRATIONS.length,
    exportedAt,
    omitsPhotos,
    records: snapshotDigest,
    files: await addStoredFiles(fileStore, zip, files, createPhaseMonitor(monitor, snapshotFraction, 1)),
  };
  await addManifest(zip, manifest, monitor);
}

/**
 * Writes every row and the stored files in `scope` to one archive, and opens the share sheet. Only an export with the
 * photos sets `lastExportAt`, because the photos added after that time count as not exported.
 */
export async function exportArchive(
  services: Services,
  monitor: TaskMonitor,
  scope: ArchiveScope = 'everything',
): Promise<ExportedArchive> {
  const { database, fileSharer, fileStore, system } = services;
  const plan = await planExport(services, scope, monitor);
  const { exportedAt, omitsPhotos, missingPhotoCount } = plan;
  const zipFile = await writeZipFile(fileStore, {
    fileName: `dashkeep-${toCalendarDate(exportedAt)}${omitsPhotos ? '-without-photos' : ''}.zip`,
    contentSize: plan.estimatedSnapshotSize + sumSizes(plan.files),
    addEntries: (zip) => addArchiveEntries(services, zip, plan, monitor),
  });
  await fileSharer.shareFile(zipFile.uri, ZIP_MIME_TYPE);
  if (!omitsPhotos) {
    // The archive has been shared, so a database that rejects writes does not fail the export.
    await database.write((sql) => updateSettings(sql, { lastExportAt: exportedAt })).catch(system.logError);
  }
  return { ...zipFile, omitsPhotos, missingPhotoCount };
}
