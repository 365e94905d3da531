export type ZipProblem =
  'notZip' | 'truncated' | 'corrupt' | 'encrypted' | 'unsupportedCompression' | 'limitExceeded';

/** A ZIP file that cannot be read. */
export class ZipError extends Error {
  constructor(
    readonly problem: ZipProblem,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
