import { ArchiveError } from './archiveError';

export const MAX_FILE_COUNT = 20_000;
export const MAX_FILE_SIZE = 25_000_000;
export const MAX_SNAPSHOT_SIZE = 100_000_000;
export const MAX_TOTAL_SIZE = 4_000_000_000;

export interface SizedFile {
  path: string;
  size: number;
}

function assertWithinLimit(quantityName: string, value: number, limit: number): void {
  if (value > limit) {
    throw new ArchiveError('limitExceeded', `${quantityName} is ${value}, expected at most ${limit}`);
  }
}

export function sumSizes(files: SizedFile[]): number {
  return files.reduce((sum, { size }) => sum + size, 0);
}

/** Export and restore apply the same limits, so that the app never writes an archive that it would refuse. */
export function assertArchiveLimits(snapshotSize: number, files: SizedFile[]): void {
  if (snapshotSize > MAX_SNAPSHOT_SIZE) {
    throw new ArchiveError(
      'oversizedSnapshot',
      `snapshotSize is ${snapshotSize}, expected at most ${MAX_SNAPSHOT_SIZE}`,
    );
  }
  assertWithinLimit('The file count', files.length, MAX_FILE_COUNT);
  for (const { path, size } of files) assertWithinLimit(`The size of ${path}`, size, MAX_FILE_SIZE);
  assertWithinLimit('The total size', snapshotSize + sumSizes(files), MAX_TOTAL_SIZE);
}
