import { sumSizes, type SizedFile } from './archiveLimits';

// A byte of the snapshot is converted from or to a row, which takes about this many times as long as copying a byte.
const SNAPSHOT_BYTE_WEIGHT = 5;

/** Returns the fraction of the progress of writing or checking an archive that belongs to its snapshot. */
export function getSnapshotFraction(snapshotSize: number, files: SizedFile[]): number {
  const snapshotWeight = Math.max(snapshotSize, 1) * SNAPSHOT_BYTE_WEIGHT;
  return snapshotWeight / (snapshotWeight + sumSizes(files));
}
