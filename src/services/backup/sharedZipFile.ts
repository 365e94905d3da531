import { sumSizes, type SizedFile } from '../../domain/backup/archiveLimits';
import type { ManifestFile } from '../../domain/backup/manifest';
import { SHARED_FILE_DIRECTORY } from '../../domain/common/storedFiles';
import { createPhaseMonitor, createProgressReporter, type TaskMonitor } from '../../lib/taskMonitor';
import { createZipWriter, type ZipWriter } from '../../lib/zip/zipWriter';
import type { FileStore } from '../../platform/fileStore';
import { assertAvailableStorage } from './assertAvailableStorage';
import { readStoredFile } from './readStoredFile';

export const ZIP_MIME_TYPE = 'application/zip';

interface ZipContent {
  fileName: string;
  /** The sum of the entries' uncompressed sizes. */
  contentSize: number;
  addEntries: (zip: ZipWriter) => Promise<unknown>;
}

export interface ZipFile {
  uri: string;
  fileName: string;
  size: number;
}

/** Returns the sizes of those `paths` that exist in the document directory. The progress stays at 0. */
export async function measureFiles(
  fileStore: FileStore,
  paths: string[],
  monitor: TaskMonitor,
): Promise<SizedFile[]> {
  const reportProgress = createProgressReporter(createPhaseMonitor(monitor, 0, 0), paths.length);
  const files = [];
  for (const path of paths) {
    const size = await fileStore.findFileSize(fileStore.getDocumentUri(path));
    if (size !== null) files.push({ path, size });
    await reportProgress(1);
  }
  return files;
}

/** Adds `files` of the document directory without compression, and returns their digests. */
export async function addStoredFiles(
  fileStore: FileStore,
  zip: ZipWriter,
  files: SizedFile[],
  monitor: TaskMonitor,
): Promise<ManifestFile[]> {
  const reportProgress = createProgressReporter(monitor, sumSizes(files));
  const addedFiles = [];
  for (const { path } of files) {
    const entry = zip.openEntry(path);
    await readStoredFile(fileStore, path, (chunk) => {
      entry.writeBytes(chunk);
      return reportProgress(chunk.length);
    });
    addedFiles.push({ path, ...entry.close() });
  }
  return addedFiles;
}

async function writeEntries(
  fileStore: FileStore,
  uri: string,
  addEntries: ZipContent['addEntries'],
): Promise<number> {
  const writer = fileStore.openWriter(uri);
  try {
    const zip = createZipWriter(writer.writeBytes);
    await addEntries(zip);
    return zip.close();
  } finally {
    writer.close();
  }
}

/** Streams a ZIP file into the directory of shared files. On failure or abort it leaves no partial file. */
export async function writeZipFile(
  fileStore: FileStore,
  { fileName, contentSize, addEntries }: ZipContent,
): Promise<ZipFile> {
  const uri = fileStore.getCacheUri(`${SHARED_FILE_DIRECTORY}/${fileName}`);
  await fileStore.deleteFile(uri);
  assertAvailableStorage(fileStore, contentSize);
  try {
    return { uri, fileName, size: await writeEntries(fileStore, uri, addEntries) };
  } catch (error) {
    await fileStore.deleteFile(uri);
    throw error;
  }
}

/** Writes a ZIP file with those `paths` that exist in the document directory. */
export async function zipStoredFiles(
  fileStore: FileStore,
  fileName: string,
  paths: string[],
  monitor: TaskMonitor,
): Promise<ZipFile> {
  const files = await measureFiles(fileStore, paths, monitor);
  return writeZipFile(fileStore, {
    fileName,
    contentSize: sumSizes(files),
    addEntries: (zip) => addStoredFiles(fileStore, zip, files, monitor),
  });
}
