import { sumSizes } from '../../domain/backup/archiveLimits';
import { STAGING_DIRECTORY } from '../../domain/backup/archivePaths';
import type { ManifestFile } from '../../domain/backup/manifest';
import { createProgressReporter, type ReportProgress, type TaskMonitor } from '../../lib/taskMonitor';
import { areDigestsEqual, EMPTY_DIGEST, extendDigest } from '../../lib/zip/digest';
import type { Adapters } from '../../platform/adapters';
import type { FileStore } from '../../platform/fileStore';
import type { ArchiveReader } from './archiveReader';
import { readStoredFile } from './readStoredFile';

export function getStagedUri(fileStore: FileStore, path: string): string {
  return fileStore.getCacheUri(`${STAGING_DIRECTORY}/${path}`);
}

/** A failure is only logged, because the next launch empties the staging directory. */
export function deleteStagedFiles({ fileStore, system }: Adapters): Promise<void> {
  return fileStore.deleteDirectory(fileStore.getCacheUri(STAGING_DIRECTORY)).catch(system.logError);
}

async function isAlreadyStored(
  fileStore: FileStore,
  file: ManifestFile,
  reportProgress: ReportProgress,
): Promise<boolean> {
  if ((await fileStore.findFileSize(fileStore.getDocumentUri(file.path))) !== file.size) return false;
  let digest = EMPTY_DIGEST;
  await readStoredFile(fileStore, file.path, (chunk) => {
    digest = extendDigest(digest, chunk);
    return reportProgress(0);
  });
  return areDigestsEqual(digest, file);
}

/** Verifies every file of `archive`. It extracts those that this device lacks, and returns their paths. */
export async function stageFiles(
  fileStore: FileStore,
  archive: ArchiveReader,
  monitor: TaskMonitor,
): Promise<string[]> {
  const { files } = archive.manifest;
  const reportProgress = createProgressReporter(monitor, sumSizes(files));
  const stagedPaths = new Set<string>();
  for (const file of files) {
    const isStored = await isAlreadyStored(fileStore, file, reportProgress);
    const writer = isStored ? null : fileStore.openWriter(getStagedUri(fileStore, file.path));
    try {
      for (const chunk of archive.readFileChunks(file)) {
        writer?.writeBytes(chunk);
        await reportProgress(chunk.length);
      }
    } finally {
      writer?.close();
    }
    if (!isStored) stagedPaths.add(file.path);
  }
  return [...stagedPaths];
}
