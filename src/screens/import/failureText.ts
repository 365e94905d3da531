import type { Formatter } from '../../domain/common/formatter';
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  type ImportErrorCode,
} from '../../importer/importError';
import type { ReadFailure } from './useImportFlow';

interface FailureText {
  title: string;
  message: string;
}

const SPLIT_ADVICE = 'Split it into smaller files and import them one by one.';

/** Returns why the file was refused, and what the owner can do about it. */
export function describeFailure(failure: ReadFailure, { formatNumber }: Formatter): FailureText {
  if (failure === 'unreadable')
    return { title: 'Couldn’t open this file', message: 'Save a copy on this phone and try again.' };
  const texts: Record<ImportErrorCode, FailureText> = {
    tooLarge: { title: `This file holds over ${MAX_FILE_MEGABYTES} MB`, message: SPLIT_ADVICE },
    tooManyRows: { title: `This file has over ${formatNumber(MAX_ROW_COUNT)} rows`, message: SPLIT_ADVICE },
    rowTooLong: {
      title: 'This file’s rows are too long',
      message: `Remove the columns you don’t need. A file can have ${MAX_COLUMN_COUNT}.`,
    },
    otherFormat: {
      title: `This is ${failure.formatName}`,
      message: 'Export or save your history as a CSV file or an Excel workbook (.xlsx).',
    },
    dashkeepExport: {
      title: 'This is a Dashkeep export',
      message: 'Use “Restore from an export” in Settings instead.',
    },
    damaged: {
      title: 'This file is damaged or has a password',
      message: 'Export it again, or save it as “CSV UTF-8”.',
    },
    notUtf8: {
      title: 'This file isn’t UTF-8 text',
      message: 'Open it in a spreadsheet and save it as “CSV UTF-8”.',
    },
    noHeader: {
      title: 'This file has no header row',
      message: 'Add a first row that names the columns, such as Date, Odometer, Liters and Total.',
    },
    noDates: {
      title: 'This file has no dates',
      message: 'Add a column named Date, with the date of each row.',
    },
    noRows: { title: 'This file has no rows', message: 'Export it again, or choose another file.' },
  };
  return texts[failure.code];
}
