export type ArchiveProblem =
  | 'notZip'
  | 'truncated'
  | 'corrupt'
  | 'encrypted'
  | 'unsupportedCompression'
  | 'missingManifest'
  | 'multipleManifests'
  | 'newerVersion'
  | 'unsafePath'
  | 'limitExceeded'
  | 'missingEntry'
  | 'checksumMismatch'
  | 'invalidRecords'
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
