// The files of a lost or damaged database have no rows, and the photos among them are in no backup. A list of their
// paths protects them from the deletion of orphans. It is a file, so that it outlasts a restore, which replaces all rows.
import { strFromU8, strToU8 } from 'fflate';
import type { FileStore } from '../../platform/fileStore';

const LIST_PATH = 'retainedFiles.json';

async function findListUri(fileStore: FileStore): Promise<string | null> {
  const uri = fileStore.getDocumentUri(LIST_PATH);
  return (await fileStore.findFileSize(uri)) === null ? null : uri;
}

/** Replaces the list with `paths`, which must therefore name every stored file. */
export async function retainFiles(fileStore: FileStore, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  // A full storage could otherwise leave a truncated list.
  const temporaryUri = fileStore.getCacheUri(LIST_PATH);
  await fileStore.writeBytes(temporaryUri, strToU8(JSON.stringify(paths)));
  await fileStore.moveFile(temporaryUri, fileStore.getDocumentUri(LIST_PATH));
}

export async function readRetainedPaths(fileStore: FileStore): Promise<Set<string>> {
  const uri = await findListUri(fileStore);
  return new Set(uri ? (JSON.parse(strFromU8(await fileStore.readBytes(uri))) as string[]) : []);
}

/** Deletes the list, which turns the retained files that no row references into orphans. */
export async function releaseRetainedFiles(fileStore: FileStore): Promise<void> {
  const uri = await findListUri(fileStore);
  if (uri) await fileStore.deleteFile(uri);
}
