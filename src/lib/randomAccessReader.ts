export interface RandomAccessReader {
  size: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes: (offset: number, length: number) => Uint8Array;
  close: () => void;
}
