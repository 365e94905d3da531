export interface PhotoEncoder {
  /**
   * Writes the image's pixels, upright and without metadata, as a JPEG of limited size. Returns the URI of the
   * new file in the cache directory, which the caller moves or deletes.
   */
  encodeJpeg: (sourceUri: string) => Promise<string>;
}
