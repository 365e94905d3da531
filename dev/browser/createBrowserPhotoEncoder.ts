import type { PhotoEncoder } from '../../src/platform/photoEncoder';
import type { BrowserFileStore } from './BrowserFileStore';

/** Runs `deviceEncoder`, which reads and writes object URLs in a browser, on the files of `fileStore`. */
export function createBrowserPhotoEncoder(
  deviceEncoder: PhotoEncoder,
  fileStore: BrowserFileStore,
): PhotoEncoder {
  return {
    encodeJpeg: async (sourceUri) => {
      const source = fileStore.findMediaSource(sourceUri);
      if (!source) throw new Error(`No file exists at ${sourceUri}`);
      return fileStore.cacheUrlContent(await deviceEncoder.encodeJpeg(source.uri));
    },
  };
}
