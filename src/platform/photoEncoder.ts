/** Each function returns the URI of a new file in the cache directory, which the caller moves or deletes. */
export interface PhotoEncoder {
  /** Writes the image's pixels, upright and without metadata, as a JPEG of limited size. */
  encodeJpeg: (sourceUri: string) => Promise<string>;
  /** Writes a copy of a JPEG from `encodeJpeg`, rotated 90° clockwise. The source file is not changed. */
  rotateJpeg: (jpegUri: string) => Promise<string>;
}
