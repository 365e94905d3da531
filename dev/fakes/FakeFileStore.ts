import type { RandomAccessReader } from '../../src/lib/randomAccessReader';
import type { FileStore, SequentialWriter } from '../../src/platform/fileStore';

type FileOperation = 'read' | 'write' | 'move' | 'delete';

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
  private shouldFail: (operation: FileOperation, uri: string) => boolean = () => false;

  setStorageFull(isFull: boolean): void {
    this.isStorageFull = isFull;
  }

  /** Fails each operation for which `predicate` returns true. */
  failWhen(predicate: (operation: FileOperation, uri: string) => boolean): void {
    this.shouldFail = predicate;
  }

  clearFault(): void {
    this.failWhen(() => false);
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
    this.checkOperation('read', uri);
    return this.getContent(uri);
  }

  async writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
    this.checkOperation('write', uri);
    this.files.set(uri, bytes);
  }

  async copyFile(sourceUri: string, targetUri: string): Promise<void> {
    await this.writeBytes(targetUri, this.getContent(sourceUri));
  }

  async moveFile(sourceUri: string, targetUri: string): Promise<void> {
    this.checkOperation('move', sourceUri);
    this.files.set(targetUri, this.getContent(sourceUri));
    this.files.delete(sourceUri);
  }

  async deleteFile(uri: string): Promise<void> {
    this.checkOperation('delete', uri);
    this.files.delete(uri);
  }

  async deleteDirectory(directoryUri: string): Promise<void> {
    for (const { uri } of this.listDescendants(directoryUri)) await this.deleteFile(uri);
  }

  clearCache(): Promise<void> {
    return this.deleteDirectory(this.getCacheUri(''));
  }

  openReader(uri: string): RandomAccessReader {
    this.checkOperation('read', uri);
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
        this.checkOperation('write', uri);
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

  private checkOperation(operation: FileOperation, uri: string): void {
    if (this.shouldFail(operation, uri)) throw new Error(`Injected failure to ${operation} ${uri}`);
    if (operation === 'write' && this.isStorageFull) throw new Error(`ENOSPC: no space left to write ${uri}`);
  }

  private listDescendants(directoryUri: string): { uri: string; relativePath: string }[] {
    const prefix = directoryUri.endsWith('/') ? directoryUri : `${directoryUri}/`;
    return [...this.files.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => ({ uri, relativePath: uri.slice(prefix.length) }));
  }
}
