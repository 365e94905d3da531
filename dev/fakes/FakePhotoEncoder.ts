import type { FileStore } from '../../src/platform/fileStore';
import type { PhotoEncoder } from '../../src/platform/photoEncoder';

const JPEG_START_MARKER = [0xff, 0xd8];

/** Returns the bytes that `FakePhotoEncoder` writes for `sourceBytes`. */
export function toFakeJpeg(sourceBytes: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(JPEG_START_MARKER.length + sourceBytes.length);
  bytes.set(JPEG_START_MARKER);
  bytes.set(sourceBytes, JPEG_START_MARKER.length);
  return bytes;
}

/** Returns the bytes that `FakePhotoEncoder` writes for one rotation: `jpegBytes`, then the angle. */
function toFakeRotatedJpeg(jpegBytes: Uint8Array): Uint8Array {
  return Uint8Array.from([...jpegBytes, 90]);
}

export class FakePhotoEncoder implements PhotoEncoder {
  private outputCount = 0;

  constructor(private readonly fileStore: FileStore) {}

  async encodeJpeg(sourceUri: string): Promise<string> {
    return this.writeOutput(toFakeJpeg(await this.fileStore.readBytes(sourceUri)));
  }

  async rotateJpeg(jpegUri: string): Promise<string> {
    return this.writeOutput(toFakeRotatedJpeg(await this.fileStore.readBytes(jpegUri)));
  }

  private async writeOutput(bytes: Uint8Array): Promise<string> {
    this.outputCount += 1;
    const uri = this.fileStore.getCacheUri(`encoded/${this.outputCount}.jpg`);
    await this.fileStore.writeBytes(uri, bytes);
    return uri;
  }
}
