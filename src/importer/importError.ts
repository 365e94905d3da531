export const MAX_FILE_MEGABYTES = 20;
/** The limit on the rows that are not blank, including titles and headers. */
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 100;

export type ImportErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'rowTooLong'
  | 'otherFormat'
  | 'dashkeepExport'
  | 'damaged'
  | 'notUtf8'
  | 'noHeader'
  | 'noDates'
  | 'noRows';

/** The refusal of a whole file. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    /** For `otherFormat`, the name of the format with its article, such as `a PDF`. */
    readonly formatName?: string,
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

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT)
    throw new ImportError('tooManyRows', `The file has more than ${MAX_ROW_COUNT} rows`);
}
