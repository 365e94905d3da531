import { PHOTO_DIRECTORY, SOUND_DIRECTORY } from '../common/storedFiles';
import { ArchiveError } from './archiveError';

export const MANIFEST_PATH = 'dashkeep.json';
export const SNAPSHOT_PATH = 'records.json';

/** The subdirectory of the cache directory for verified files that await the user's confirmation. */
export const STAGING_DIRECTORY = 'restore';

const STORED_FILE_PATH = new RegExp(String.raw`^(${PHOTO_DIRECTORY}|${SOUND_DIRECTORY})/\w[^/\\]*$`);
const ABSOLUTE_PATH = /^(\/|[a-z]:)/i;

/** Throws unless `path` names a file directly in one of the directories of stored files. */
export function assertStoredFilePath(path: string): void {
  if (!STORED_FILE_PATH.test(path)) {
    throw new ArchiveError('unsafePath', `${path} does not match ${STORED_FILE_PATH.source}`);
  }
}

/** Returns true for the path of an attachment, which is a photo or a PDF. */
export function isPhotoPath(path: string): boolean {
  return path.startsWith(`${PHOTO_DIRECTORY}/`);
}

/** `withoutPhotos` is for photos that exceed an archive's limits or the phone's free storage. */
export type ArchiveScope = 'everything' | 'withoutPhotos';

export function selectPathsInScope(paths: string[], scope: ArchiveScope): string[] {
  return scope === 'everything' ? paths : paths.filter((path) => !isPhotoPath(path));
}

/** Returns the directory prefix of the manifest. It is not empty when an unzipped archive was zipped again. */
export function findRootPrefix(entryPaths: string[]): string {
  const unsafePath = entryPaths.find((path) => ABSOLUTE_PATH.test(path) || path.split('/').includes('..'));
  if (unsafePath) throw new ArchiveError('unsafePath', `The entry ${unsafePath} is outside the archive`);

  const manifestPaths = entryPaths.filter((path) => path.split('/').at(-1) === MANIFEST_PATH);
  if (!manifestPaths[0]) throw new ArchiveError('missingManifest', `No entry is named ${MANIFEST_PATH}`);
  if (manifestPaths.length > 1) {
    throw new ArchiveError('multipleManifests', `${manifestPaths.length} entries are named ${MANIFEST_PATH}`);
  }
  return manifestPaths[0].slice(0, -MANIFEST_PATH.length);
}
