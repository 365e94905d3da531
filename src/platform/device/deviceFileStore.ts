import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { RandomAccessReader } from '../../lib/randomAccessReader';
import type { FileStore, SequentialWriter } from '../fileStore';

// expo-asset copies a bundled file to the cache once a launch, and does not notice a later deletion.
const ASSET_COPY_PREFIX = 'ExponentAsset-';

function prepareTargetFile(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function createEmptyFile(uri: string): File {
  const file = prepareTargetFile(uri);
  file.create({ overwrite: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// The system owns the directory itself. An entry that cannot be deleted does not stop the others.
async function clearCache(): Promise<void> {
  const entries = Paths.cache.list().filter(({ name }) => !name.startsWith(ASSET_COPY_PREFIX));
  await Promise.all(entries.map(async (entry) => entry.delete()));
}

function openReader(uri: string): RandomAccessReader {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    readBytes: (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

function openWriter(uri: string): SequentialWriter {
  const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
  return { writeBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
}

export const deviceFileStore: FileStore = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
  findMediaSource: (uri) => (new File(uri).exists ? { uri } : null),
  findFileSize: async (uri) => {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  listFileNames: async (directoryUri) => {
    const directory = new Directory(directoryUri);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },
  readBytes: async (uri) => new File(uri).bytes(),
  writeBytes: async (uri, bytes) => createEmptyFile(uri).write(bytes),
  copyFile: async (sourceUri, targetUri) =>
    new File(sourceUri).copy(prepareTargetFile(targetUri), { overwrite: true }),
  moveFile: async (sourceUri, targetUri) =>
    new File(sourceUri).move(prepareTargetFile(targetUri), { overwrite: true }),
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: async (directoryUri) => deleteIfPresent(new Directory(directoryUri)),
  clearCache,
  openReader,
  openWriter,
  getAvailableByteCount: () => Paths.availableDiskSpace,
};
