import { openArchivedSnapshot, resetChatSharing } from '../../db/backup/archivedSnapshot';
import { listReferencedPaths } from '../../db/backup/fileReferences';
import { countEntities, type EntityCounts } from '../../db/backup/tables';
import type { Database, SqlReader, SqlWriter } from '../../db/database';
import { initializeSettings, updateSettings } from '../../db/settings/settingsRepository';
import { getVehiclePhotoPaths, listVehicles } from '../../db/vehicles/vehicleRepository';
import { sumSizes } from '../../domain/backup/archiveLimits';
import { assertStoredFilePath, isPhotoPath } from '../../domain/backup/archivePaths';
import { getSnapshotFraction } from '../../domain/backup/archiveProgress';
import type { Manifest } from '../../domain/backup/manifest';
import type { Timestamp } from '../../domain/common/calendarDate';
import { getDefaultSettings } from '../../domain/settings/settings';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import {
  createPhaseMonitor,
  createProgressReporter,
  reportCompletion,
  type TaskMonitor,
} from '../../lib/taskMonitor';
import type { Adapters } from '../../platform/adapters';
import { listStoredPaths } from '../common/storedFiles';
import { getToday } from '../services';
import { openArchiveReader, type ArchiveReader } from './archiveReader';
import { assertAvailableStorage } from './assertAvailableStorage';
import { deleteStagedFiles, getStagedUri, stageFiles } from './stagedFiles';

interface ArchiveSummary {
  exportedAt: Timestamp;
  vehicles: Vehicle[];
  counts: EntityCounts;
  /** The number of photos and PDFs in the archive. */
  photoCount: number;
  /** The number of attachments whose file is neither in the archive nor on this device. */
  missingPhotoCount: number;
}

/**
 * An archive that passed every check. Nothing outside the cache directory has changed yet. Pass it to `restoreArchive`
 * or to `discardStagedArchive`.
 */
export interface StagedArchive extends ArchiveSummary {
  /** An in-memory database with the archive's rows in the current schema. */
  database: Database;
  /** The files in the staging directory. It omits those that this device already stores unchanged. */
  stagedPaths: string[];
  /** The image source of each vehicle's photo, by vehicle id. Null for a missing file. */
  vehiclePhotos: Record<string, { uri: string } | null>;
}

export async function discardStagedArchive(
  adapters: Adapters,
  { database }: Pick<StagedArchive, 'database'>,
): Promise<void> {
  await deleteStagedFiles(adapters);
  await database.close().catch(adapters.system.logError);
}

async function stageRows(
  adapters: Adapters,
  archive: ArchiveReader,
  monitor: TaskMonitor,
): Promise<Database> {
  const { schemaVersion, records: snapshotDigest } = archive.manifest;
  const reportProgress = createProgressReporter(monitor, snapshotDigest.size);

  async function readText(handleChunk: (chunk: string) => Promise<void>): Promise<void> {
    for (const chunk of archive.readSnapshotChunks()) {
      await handleChunk(chunk);
      await reportProgress(chunk.length);
    }
  }

  return openArchivedSnapshot(
    await adapters.openInMemoryConnection(),
    { schemaVersion, readText },
    getToday(adapters),
  );
}

async function prepareSettings(sql: SqlWriter, { region }: Adapters, manifest: Manifest): Promise<void> {
  await resetChatSharing(sql);
  await initializeSettings(sql, getDefaultSettings(region));
  await updateSettings(sql, { hasCompletedOnboarding: true });
  if (!manifest.omitsPhotos) await updateSettings(sql, { lastExportAt: manifest.exportedAt });
}

async function summarizeArchive(
  sql: SqlReader,
  { fileStore }: Adapters,
  { exportedAt, files }: Manifest,
): Promise<ArchiveSummary> {
  const archivedPaths = files.map(({ path }) => path);
  const availablePaths = new Set([...archivedPaths, ...(await listStoredPaths(fileStore))]);
  const missingPaths = (await listReferencedPaths(sql)).filter((path) => !availablePaths.has(path));
  return {
    exportedAt,
    vehicles: await listVehicles(sql),
    counts: await countEntities(sql),
    photoCount: archivedPaths.filter(isPhotoPath).length,
    missingPhotoCount: missingPaths.filter(isPhotoPath).length,
  };
}

async function getVehiclePhotos(
  { fileStore }: Adapters,
  database: Database,
  stagedPaths: string[],
): Promise<StagedArchive['vehiclePhotos']> {
  const photoPaths = await database.read(getVehiclePhotoPaths);
  return Object.fromEntries(
    Object.entries(photoPaths).map(([vehicleId, path]) => {
      const uri = stagedPaths.includes(path) ? getStagedUri(fileStore, path) : fileStore.getDocumentUri(path);
      return [vehicleId, fileStore.findMediaSource(uri)];
    }),
  );
}

async function stageContent(
  adapters: Adapters,
  archive: ArchiveReader,
  monitor: TaskMonitor,
): Promise<StagedArchive> {
  const { manifest } = archive;
  assertAvailableStorage(adapters.fileStore, manifest.records.size + sumSizes(manifest.files));
  const snapshotFraction = getSnapshotFraction(manifest.records.size, manifest.files);
  const database = await stageRows(adapters, archive, createPhaseMonitor(monitor, 0, snapshotFraction));
  try {
    (await database.read(listReferencedPaths)).forEach(assertStoredFilePath);
    await database.write((sql) => prepareSettings(sql, adapters, manifest));
    const summary = await database.read((sql) => summarizeArchive(sql, adapters, manifest));
    const stagedPaths = await stageFiles(
      adapters.fileStore,
      archive,
      createPhaseMonitor(monitor, snapshotFraction, 1),
    );
    const vehiclePhotos = await getVehiclePhotos(adapters, database, stagedPaths);
    await reportCompletion(monitor);
    return { ...summary, database, stagedPaths, vehiclePhotos };
  } catch (error) {
    await discardStagedArchive(adapters, { database });
    throw error;
  }
}

async function stageArchive(adapters: Adapters, uri: string, monitor: TaskMonitor): Promise<StagedArchive> {
  const reader = adapters.fileStore.openReader(uri);
  try {
    return await stageContent(adapters, await openArchiveReader(reader), monitor);
  } finally {
    reader.close();
  }
}

/** Validates the archive that the user picks, and extracts its files. Resolves to null when none is picked. */
export async function pickAndStageArchive(
  adapters: Adapters,
  monitor: TaskMonitor,
): Promise<StagedArchive | null> {
  const { documentPicker, fileStore, system } = adapters;
  // Android's file providers report several MIME types for ZIP, so the content decides.
  const pickedFile = await documentPicker.pickFile('*/*');
  if (!pickedFile) return null;
  try {
    return await stageArchive(adapters, pickedFile.uri, monitor);
  } finally {
    await fileStore.deleteFile(pickedFile.uri).catch(system.logError);
  }
}
