import type { ZipProblem } from '../../lib/zip/zipError';

export type ArchiveProblem =
  | ZipProblem
  | 'missingManifest'
  | 'multipleManifests'
  | 'newerVersion'
  | 'unsafePath'
  | 'missingEntry'
  | 'checksumMismatch'
  | 'invalidSnapshot'
  | 'oversizedSnapshot'
  | 'insufficientStorage';

/** A failure of an export or a restore whose cause can be explained to the user. */
export class ArchiveError extends Error {
  constructor(
    readonly problem: ArchiveProblem,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
