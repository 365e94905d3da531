import { readChunks } from '../../lib/randomAccessReader';
import type { FileStore } from '../../platform/fileStore';

/** Passes the content of the file at `path` in the document directory to `handleChunk`, one chunk at a time. */
export async function readStoredFile(
  fileStore: FileStore,
  path: string,
  handleChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const reader = fileStore.openReader(fileStore.getDocumentUri(path));
  try {
    for (const chunk of readChunks(reader, 0, reader.size)) await handleChunk(chunk);
  } finally {
    reader.close();
  }
}
