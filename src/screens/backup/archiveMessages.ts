import type { EntityCounts } from '../../db/backup/tables';
import { ArchiveError, type ArchiveProblem } from '../../domain/backup/archiveError';
import {
  MAX_FILE_COUNT,
  MAX_FILE_SIZE,
  MAX_SNAPSHOT_SIZE,
  MAX_TOTAL_SIZE,
} from '../../domain/backup/archiveLimits';
import { formatCount, formatList } from '../../domain/common/text';
import { getFailureMessage } from '../../hooks/failureMessage';
import { ZipError } from '../../lib/zip/zipError';

/** Returns `12 KB`, `340 MB` or, for a whole number of gigabytes, `4 GB`. */
export function formatFileSize(byteCount: number): string {
  if (byteCount < 1e6) return `${Math.ceil(byteCount / 1e3)} KB`;
  return byteCount % 1e9 === 0 ? `${byteCount / 1e9} GB` : `${Math.round(byteCount / 1e6)} MB`;
}

const PROBLEM_MESSAGES: Record<ArchiveProblem, string> = {
  notZip: 'This isn’t a ZIP file. Choose the file that “Export all data” made.',
  truncated: 'This file is incomplete. Its download or copy may have stopped early.',
  corrupt: 'This ZIP file is damaged. Try another copy of it.',
  encrypted: 'This ZIP file has a password. Unzip it, then zip it again without one.',
  unsupportedCompression:
    'This ZIP file uses an unusual compression method. Unzip it, then zip it again with the standard one.',
  missingManifest: 'This ZIP file isn’t a Dashkeep export.',
  multipleManifests: 'This ZIP file holds more than one export. Zip only the one that you want.',
  newerVersion: 'A newer version of Dashkeep made this export. Update the app, then try again.',
  unsafePath: 'This ZIP file points to a location outside the export’s own folders.',
  limitExceeded:
    `This is more than an export can hold: ${formatFileSize(MAX_TOTAL_SIZE)} in all, ` +
    `and ${MAX_FILE_COUNT} photos or PDFs of up to ${formatFileSize(MAX_FILE_SIZE)} each.`,
  oversizedSnapshot: `These records exceed the ${formatFileSize(MAX_SNAPSHOT_SIZE)} that an export can hold.`,
  missingEntry: 'A file was removed from this export after it was made. Try another copy of it.',
  checksumMismatch: 'A file in this export was damaged or edited after it was made. Try another copy of it.',
  invalidSnapshot: 'Some records in this export aren’t valid. Try another export.',
  insufficientStorage: 'Your phone doesn’t have enough free storage. Free some up, then try again.',
};

const UNKNOWN_PROBLEM_MESSAGE = 'Check that your phone has free storage, then try again.';

export function getArchiveFailureMessage(error: unknown): string {
  return error instanceof ArchiveError || error instanceof ZipError
    ? PROBLEM_MESSAGES[error.problem]
    : getFailureMessage(error, UNKNOWN_PROBLEM_MESSAGE);
}

/** Returns `['2 vehicles', '1 reminder']`, without the nouns whose count is 0. */
export function describeCounts(countsByNoun: Record<string, number>): string[] {
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
}

/** Names everything that "Delete all data" deletes. `counts` is null when the database cannot be read. */
export function describeAllData(counts: EntityCounts | null): string {
  if (!counts) return 'all your records, photos and settings';
  const countTexts = describeCounts({
    vehicle: counts.vehicleCount,
    reminder: counts.reminderCount,
    'service record': counts.serviceRecordCount,
    expense: counts.expenseCount,
    document: counts.documentCount,
  });
  return formatList([...countTexts, 'your photos', 'checklist', 'sound', 'chat history', 'settings']);
}
