import { del, entries, set } from 'idb-keyval';
import { FakeFileStore } from '../fakes/FakeFileStore';

/** A fake file store that persists in IndexedDB, and serves media through object URLs. */
export class BrowserFileStore extends FakeFileStore {
  private readonly objectUrls = new WeakMap<Uint8Array, string>();

  static async loadPersistedStore(): Promise<BrowserFileStore> {
    const fileStore = new BrowserFileStore();
    for (const [uri, bytes] of await entries<string, Uint8Array>()) fileStore.files.set(uri, bytes);
    return fileStore;
  }

  override findMediaSource(uri: string): { uri: string } | null {
    const bytes = this.files.get(uri);
    if (!bytes) return null;
    const objectUrl = this.objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    this.objectUrls.set(bytes, objectUrl);
    return { uri: objectUrl };
  }

  override async writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
    await super.writeBytes(uri, bytes);
    await set(uri, bytes);
  }

  override async moveFile(sourceUri: string, targetUri: string): Promise<void> {
    await super.moveFile(sourceUri, targetUri);
    await set(targetUri, this.files.get(targetUri));
    await del(sourceUri);
  }

  override async deleteFile(uri: string): Promise<void> {
    await super.deleteFile(uri);
    await del(uri);
  }

  /** Copies the content of a blob or data URL into the cache directory, and returns the copy's URI. */
  async cacheUrlContent(url: string): Promise<string> {
    const uri = this.getCacheUri(`picked/${Math.random().toString(36).slice(2)}`);
    this.files.set(uri, new Uint8Array(await (await fetch(url)).arrayBuffer()));
    return uri;
  }
}
