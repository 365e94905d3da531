import type { FileSharer } from '../../src/platform/fileSharer';
import type { FileStore } from '../../src/platform/fileStore';

export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: { uri: string; mimeType: string; bytes: Uint8Array }[] = [];

  constructor(private readonly fileStore: FileStore) {}

  async shareFile(uri: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ uri, mimeType, bytes: await this.fileStore.readBytes(uri) });
  }
}
