import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Digest } from '../../domain/backup/manifest';
import { SHARED_FILE_DIRECTORY } from '../../domain/common/storedFiles';
import { createProgressReporter, type ReportProgress, type TaskMonitor } from '../../lib/taskMonitor';
import type { FileStore, SequentialWriter } from '../../platform/fileStore';
import { assertAvailableStorage } from './assertAvailableStorage';

export const ZIP_MIME_TYPE = 'application/zip';

const CHUNK_SIZE = 512 * 1024;

type AddEntry = (path: string, bytes: Uint8Array, method: 'store' | 'deflate') => Promise<Digest>;

interface ZipContent {
  fileName: string;
  /** The sum of the entries' uncompressed sizes. */
  contentSize: number;
  /** Must await each call of `addEntry`, which writes the entry to the file and retains none of its bytes. */
  addEntries: (addEntry: AddEntry) => Promise<void>;
}

export interface ZipFile {
  uri: string;
  fileName: string;
  size: number;
}

async function writeEntries(
  writer: SequentialWriter,
  addEntries: ZipContent['addEntries'],
  reportProgress: ReportProgress,
): Promise<number> {
  let writtenByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writer.writeBytes(chunk);
    writtenByteCount += chunk.length;
  });

  const addEntry: AddEntry = async (path, bytes, method) => {
    const entry = method === 'deflate' ? new ZipDeflate(path, { level: 1 }) : new ZipPassThrough(path);
    zip.add(entry);
    let offset = 0;
    do {
      const chunk = bytes.subarray(offset, offset + CHUNK_SIZE);
      offset += chunk.length;
      entry.push(chunk, offset === bytes.length);
      await reportProgress(chunk.length);
    } while (offset < bytes.length);
    return { size: entry.size, crc32: entry.crc >>> 0 };
  };

  try {
    await addEntries(addEntry);
    zip.end();
    return writtenByteCount;
  } finally {
    writer.close();
  }
}

/** Streams a ZIP file into the directory of shared files. On failure or abort it leaves no partial file. */
export async function writeZipFile(
  fileStore: FileStore,
  monitor: TaskMonitor,
  { fileName, contentSize, addEntries }: ZipContent,
): Promise<ZipFile> {
  const uri = fileStore.getCacheUri(`${SHARED_FILE_DIRECTORY}/${fileName}`);
  await fileStore.deleteFile(uri);
  assertAvailableStorage(fileStore, contentSize);
  try {
    const reportProgress = createProgressReporter(monitor, contentSize);
    return { uri, fileName, size: await writeEntries(fileStore.openWriter(uri), addEntries, reportProgress) };
  } catch (error) {
    await fileStore.deleteFile(uri);
    throw error;
  }
}
