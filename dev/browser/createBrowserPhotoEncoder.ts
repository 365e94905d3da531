import type { PhotoEncoder } from '../../src/platform/photoEncoder';
import type { BrowserFileStore } from './BrowserFileStore';

/**
 * Runs `deviceEncoder`, which reads and writes object URLs in a browser, on the files of `fileStore`.
 * Photos keep their size, because expo-image ignores `maxWidth` and `maxHeight` in a browser.
 */
export function createBrowserPhotoEncoder(
  deviceEncoder: PhotoEncoder,
  fileStore: BrowserFileStore,
): PhotoEncoder {
  function getObjectUrl(uri: string): string {
    const source = fileStore.findMediaSource(uri);
    if (!source) throw new Error(`No file exists at ${uri}`);
    return source.uri;
  }

  return {
    encodeJpeg: async (uri) => fileStore.cacheUrlContent(await deviceEncoder.encodeJpeg(getObjectUrl(uri))),
    rotateJpeg: async (uri) => fileStore.cacheUrlContent(await deviceEncoder.rotateJpeg(getObjectUrl(uri))),
  };
}
