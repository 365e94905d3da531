import type { RandomAccessReader } from '../lib/randomAccessReader';

export interface SequentialWriter {
  writeBytes: (bytes: Uint8Array) => void;
  close: () => void;
}

/** The app's sandbox. Each function that creates a file also creates its parent directories. */
export interface FileStore {
  /** Resolves a path in the document directory. An app update changes the result, so never store it. */
  getDocumentUri: (relativePath: string) => string;
  /** Resolves a path in the cache directory, which no backup includes. */
  getCacheUri: (relativePath: string) => string;
  /** Returns the source for an image view or an audio player, or null when the file is missing. */
  findMediaSource: (uri: string) => { uri: string } | null;
  /** Returns the size in bytes, or null when the file is missing. */
  findFileSize: (uri: string) => Promise<number | null>;
  /** Returns the names of the files directly in the directory; none when it is missing. */
  listFileNames: (directoryUri: string) => Promise<string[]>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  writeBytes: (uri: string, bytes: Uint8Array) => Promise<void>;
  /** Replaces the target if it exists. */
  copyFile: (sourceUri: string, targetUri: string) => Promise<void>;
  /** Replaces the target if it exists. */
  moveFile: (sourceUri: string, targetUri: string) => Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile: (uri: string) => Promise<void>;
  /** Deletes recursively, and does nothing when the directory is missing. */
  deleteDirectory: (directoryUri: string) => Promise<void>;
  /** Deletes everything in the cache directory, except the copies of the app's own fonts and sounds. */
  clearCache: () => Promise<void>;
  openReader: (uri: string) => RandomAccessReader;
  openWriter: (uri: string) => SequentialWriter;
  getAvailableByteCount: () => number;
}
