import type { FileStore, RandomAccessReader, SequentialWriter } from '../../src/platform/fileStore';

const AVAILABLE_BYTE_COUNT = 64 * 1024 ** 3;

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** An in-memory sandbox. */
export class FakeFileStore implements FileStore {
  /** File contents by URI. */
  readonly files = new Map<string, Uint8Array>();
  private readonly sandboxUri = 'file:///sandbox';
  private isStorageFull = false;

  setStorageFull(isFull: boolean): void {
    this.isStorageFull = isFull;
  }

  getDocumentUri(relativePath: string): string {
    return `${this.sandboxUri}/document/${relativePath}`;
  }

  getCacheUri(relativePath: string): string {
    return `${this.sandboxUri}/cache/${relativePath}`;
  }

  findMediaSource(uri: string): { uri: string } | null {
    return this.files.has(uri) ? { uri } : null;
  }

  async findFileSize(uri: string): Promise<number | null> {
    return this.files.get(uri)?.length ?? null;
  }

  async listFileNames(directoryUri: string): Promise<string[]> {
    return this.listDescendants(directoryUri)
      .map(({ relativePath }) => relativePath)
      .filter((relativePath) => !relativePath.includes('/'));
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    return this.getContent(uri);
  }

  async writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
    this.assertStorageAvailable(uri);
    this.files.set(uri, bytes);
  }

  async copyFile(sourceUri: string, targetUri: string): Promise<void> {
    await this.writeBytes(targetUri, this.getContent(sourceUri));
  }

  async moveFile(sourceUri: string, targetUri: string): Promise<void> {
    this.files.set(targetUri, this.getContent(sourceUri));
    this.files.delete(sourceUri);
  }

  async deleteFile(uri: string): Promise<void> {
    this.files.delete(uri);
  }

  async deleteDirectory(directoryUri: string): Promise<void> {
    for (const { uri } of this.listDescendants(directoryUri)) await this.deleteFile(uri);
  }

  openReader(uri: string): RandomAccessReader {
    const bytes = this.getContent(uri);
    return {
      size: bytes.length,
      readBytes: (offset, length) => bytes.slice(offset, offset + length),
      close: () => undefined,
    };
  }

  openWriter(uri: string): SequentialWriter {
    const chunks: Uint8Array[] = [];
    return {
      writeBytes: (bytes) => {
        this.assertStorageAvailable(uri);
        chunks.push(bytes.slice());
      },
      close: () => this.files.set(uri, concatenateChunks(chunks)),
    };
  }

  getAvailableByteCount(): number {
    return this.isStorageFull ? 0 : AVAILABLE_BYTE_COUNT;
  }

  private getContent(uri: string): Uint8Array {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`ENOENT: no file exists at ${uri}`);
    return bytes;
  }

  private assertStorageAvailable(uri: string): void {
    if (this.isStorageFull) throw new Error(`ENOSPC: no space left to write ${uri}`);
  }

  private listDescendants(directoryUri: string): { uri: string; relativePath: string }[] {
    const prefix = directoryUri.endsWith('/') ? directoryUri : `${directoryUri}/`;
    return [...this.files.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => ({ uri, relativePath: uri.slice(prefix.length) }));
  }
}
