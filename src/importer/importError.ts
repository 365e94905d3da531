export const MAX_FILE_MEGABYTES = 20;

export type ImportErrorCode = 'tooLarge' | 'notUtf8' | 'noHeader' | 'noRows';

/** The refusal of a whole file. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 ** 2)
    throw new ImportError(
      'tooLarge',
      `The file has ${byteCount} bytes; the limit is ${MAX_FILE_MEGABYTES} MB`,
    );
}
