// Entries are not compressed. Photos already are, and without a JIT, DEFLATE would be most of the time of an export.
import { Zip, type ZipInputFile } from 'fflate';
import { EMPTY_DIGEST, extendDigest, type Digest } from './digest';

const STORE_METHOD = 0;

interface EntryWriter {
  /** Appends `bytes` to the entry, and retains none of them. */
  writeBytes: (bytes: Uint8Array) => void;
  close: () => Digest;
}

export interface ZipWriter {
  /** The previous entry must be closed first. */
  openEntry: (path: string) => EntryWriter;
  /** Writes the central directory, and returns the size of the ZIP file. */
  close: () => number;
}

// fflate's own `ZipPassThrough` entry would compute the checksum with its slower CRC-32.
function openEntry(zip: Zip, path: string): EntryWriter {
  const entry: ZipInputFile = { filename: path, compression: STORE_METHOD, size: 0, crc: 0 };
  zip.add(entry);
  let digest = EMPTY_DIGEST;
  return {
    writeBytes: (bytes) => {
      digest = extendDigest(digest, bytes);
      entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, false);
    },
    close: () => {
      entry.size = digest.size;
      entry.crc = digest.crc32;
      entry.ondata?.(null, new Uint8Array(), true);
      return digest;
    },
  };
}

/** Streams a ZIP file to `writeBytes`. */
export function createZipWriter(writeBytes: (bytes: Uint8Array) => void): ZipWriter {
  let writtenByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) writeBytes(chunk);
    writtenByteCount += chunk.length;
  });
  return {
    openEntry: (path) => openEntry(zip, path),
    close: () => {
      zip.end();
      return writtenByteCount;
    },
  };
}
