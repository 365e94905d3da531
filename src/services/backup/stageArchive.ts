import { openArchivedSnapshot, resetChatSharing } from '../../db/backup/archivedSnapshot';
import {
  countEntities,
  listReferencedPaths,
  readSnapshot,
  type EntityCounts,
  type Snapshot,
} from '../../db/backup/snapshot';
import { initializeSettings, updateSettings } from '../../db/settings/settingsRepository';
import { listVehicles } from '../../db/vehicles/vehicleRepository';
import { sumSizes } from '../../domain/backup/archiveLimits';
import { assertStoredFilePath, countPhotoPaths, STAGING_DIRECTORY } from '../../domain/backup/archivePaths';
import type { ManifestFile } from '../../domain/backup/manifest';
import type { Timestamp } from '../../domain/common/calendarDate';
import { getDefaultSettings } from '../../domain/settings/settings';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { createProgressReporter, type TaskMonitor } from '../../lib/taskMonitor';
import type { Adapters } from '../../platform/adapters';
import { getToday } from '../services';
import { createArchiveReader, matchesDigest, type ArchiveReader } from './archiveReader';
import { assertAvailableStorage } from './assertAvailableStorage';

interface ValidatedSnapshot {
  /** In the current schema. */
  snapshot: Snapshot;
  vehicles: Vehicle[];
  counts: EntityCounts;
  /** The number of documents that were exported without a photo. */
  missingPhotoCount: number;
}

/** An archive that passed every check. Nothing outside the cache directory has changed yet. */
export interface StagedArchive extends ValidatedSnapshot {
  exportedAt: Timestamp;
  /** The files in the staging directory. It omits those that this device already stores unchanged. */
  stagedPaths: Set<string>;
}

export function getStagedUri({ fileStore }: Adapters, path: string): string {
  return fileStore.getCacheUri(`${STAGING_DIRECTORY}/${path}`);
}

/** It logs a failure, which the next launch retries. */
export function discardStagedFiles({ fileStore, system }: Adapters): Promise<void> {
  return fileStore.deleteDirectory(fileStore.getCacheUri(STAGING_DIRECTORY)).catch(system.logError);
}

/** Restores the snapshot into an in-memory database, so that it is validated before the stored one changes. */
async function validateSnapshot(
  adapters: Adapters,
  { manifest, readSnapshotJson }: ArchiveReader,
): Promise<ValidatedSnapshot> {
  const snapshotJson = readSnapshotJson();
  const database = await openArchivedSnapshot(
    await adapters.openInMemoryConnection(),
    snapshotJson,
    manifest.schemaVersion,
    getToday(adapters),
  );
  const archivedPaths = new Set(manifest.files.map(({ path }) => path));
  try {
    return await database.write(async (sql) => {
      const referencedPaths = await listReferencedPaths(sql);
      referencedPaths.forEach(assertStoredFilePath);
      await resetChatSharing(sql);
      await initializeSettings(sql, getDefaultSettings(adapters.region));
      await updateSettings(sql, { hasCompletedOnboarding: true, lastExportAt: manifest.exportedAt });
      return {
        snapshot: await readSnapshot(sql),
        vehicles: await listVehicles(sql),
        counts: await countEntities(sql),
        missingPhotoCount: countPhotoPaths(referencedPaths.filter((path) => !archivedPaths.has(path))),
      };
    });
  } finally {
    await database.close();
  }
}

async function isAlreadyStored({ fileStore }: Adapters, file: ManifestFile): Promise<boolean> {
  const uri = fileStore.getDocumentUri(file.path);
  return (
    (await fileStore.findFileSize(uri)) === file.size && matchesDigest(await fileStore.readBytes(uri), file)
  );
}

async function stageContent(
  adapters: Adapters,
  archive: ArchiveReader,
  monitor: TaskMonitor,
): Promise<StagedArchive> {
  const { exportedAt, records: snapshotDigest, files } = archive.manifest;
  const contentSize = snapshotDigest.size + sumSizes(files);
  assertAvailableStorage(adapters.fileStore, contentSize);
  const reportProgress = createProgressReporter(monitor, contentSize);

  const validatedSnapshot = await validateSnapshot(adapters, archive);
  await reportProgress(snapshotDigest.size);

  const stagedPaths = new Set<string>();
  for (const file of files) {
    const bytes = archive.readFile(file);
    if (!(await isAlreadyStored(adapters, file))) {
      await adapters.fileStore.writeBytes(getStagedUri(adapters, file.path), bytes);
      stagedPaths.add(file.path);
    }
    await reportProgress(file.size);
  }
  return { ...validatedSnapshot, exportedAt, stagedPaths };
}

async function stageArchive(adapters: Adapters, uri: string, monitor: TaskMonitor): Promise<StagedArchive> {
  const reader = adapters.fileStore.openReader(uri);
  try {
    return await stageContent(adapters, createArchiveReader(reader), monitor);
  } catch (error) {
    await discardStagedFiles(adapters);
    throw error;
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
