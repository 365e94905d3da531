import type { Formatter } from '../domain/common/formatter';
import type { ImportPreview } from './importPreview';
import type { PlannedEntry } from './rows/importRow';

/** A remark for the owner about one line of the file. */
export interface RowNotice {
  lineNumber: number;
  /** It is a function because a file can have thousands of notices, of which only a page is shown. */
  formatReason: () => string;
}

/** The notices of each kind that the preview lists, in file order. */
type PreviewNotices = Record<
  'skipped' | 'mistypedReadings' | 'warnings' | 'unpricedFills' | 'unpricedServices',
  RowNotice[]
>;

export function listPreviewNotices(
  { plans, skippedRows }: ImportPreview,
  { formatDate, formatDistance }: Formatter,
): PreviewNotices {
  function listEntries(predicate: (entry: PlannedEntry) => boolean): PlannedEntry[] {
    return plans.flatMap(({ entries }) => entries.filter(predicate));
  }

  function describeUnpricedEntry({ lineNumber, jobs, date }: PlannedEntry): RowNotice {
    return {
      lineNumber,
      formatReason: () => `${jobs ? jobs.join(', ') || 'Service' : 'Fill-up'} on ${formatDate(date)}`,
    };
  }

  const unpricedEntries = listEntries(({ amountHundredths }) => amountHundredths === null);
  const notices: PreviewNotices = {
    skipped: skippedRows.map(({ lineNumber, reason }) => ({ lineNumber, formatReason: () => reason })),
    mistypedReadings: plans.flatMap(({ mistypedEntries, target }) =>
      mistypedEntries.map(({ lineNumber, odometer, date }) => ({
        lineNumber,
        formatReason: () =>
          `${formatDistance(odometer, target.odometerUnit)} on ${formatDate(date)} doesn’t fit the other readings.`,
      })),
    ),
    warnings: listEntries(({ warnings }) => warnings.length > 0).flatMap(({ lineNumber, warnings }) =>
      warnings.map((warning) => ({ lineNumber, formatReason: () => warning })),
    ),
    unpricedFills: unpricedEntries.filter(({ category }) => category === 'fuel').map(describeUnpricedEntry),
    unpricedServices: unpricedEntries.filter(({ jobs }) => jobs).map(describeUnpricedEntry),
  };
  for (const lines of Object.values(notices))
    lines.sort((first, second) => first.lineNumber - second.lineNumber);
  return notices;
}
