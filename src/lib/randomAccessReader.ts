export interface RandomAccessReader {
  size: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes: (offset: number, length: number) => Uint8Array;
  close: () => void;
}

const CHUNK_SIZE = 128 * 1024;

/** Yields the `length` bytes at `offset` in chunks, each of which can be processed within one time slice. */
export function* readChunks(
  reader: RandomAccessReader,
  offset: number,
  length: number,
): Generator<Uint8Array> {
  for (let readByteCount = 0; readByteCount < length; readByteCount += CHUNK_SIZE) {
    yield reader.readBytes(offset + readByteCount, Math.min(CHUNK_SIZE, length - readByteCount));
  }
}
