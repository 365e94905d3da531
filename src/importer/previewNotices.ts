import type { Formatter } from '../domain/common/formatter';
import type { ImportPreview } from './importPreview';
import type { RowNotice } from './rows/importRow';

/** The lines of each kind that the preview lists, in file order. */
type PreviewNotices = Record<
  'skipped' | 'suspectOdometers' | 'warnings' | 'unpricedFills' | 'unpricedServices',
  RowNotice[]
>;

function sortNotices(notices: RowNotice[]): RowNotice[] {
  return notices
    .map(({ lineNumber, reason }) => ({ lineNumber, reason }))
    .sort((first, second) => first.lineNumber - second.lineNumber);
}

export function listPreviewNotices(
  { plans, skippedRows }: ImportPreview,
  { formatDate, formatDistance }: Formatter,
): PreviewNotices {
  const entries = plans.flatMap((plan) => plan.entries);

  function listUnpricedEntries(category: 'fuel' | 'service'): RowNotice[] {
    return entries
      .filter((entry) => entry.category === category && entry.amountHundredths === null)
      .map(({ lineNumber, title, date }) => ({
        lineNumber,
        reason: `${title ?? 'Fill-up'} on ${formatDate(date)}`,
      }));
  }

  const suspectOdometers = plans.flatMap(({ suspectReadings, target }) =>
    suspectReadings.map(({ lineNumber, odometer, date }) => ({
      lineNumber,
      reason: `${formatDistance(odometer, target.odometerUnit)} on ${formatDate(date)} doesn’t fit the other readings.`,
    })),
  );
  return {
    skipped: sortNotices(skippedRows),
    suspectOdometers: sortNotices(suspectOdometers),
    warnings: sortNotices(
      entries.flatMap(({ lineNumber, warnings }) => warnings.map((reason) => ({ lineNumber, reason }))),
    ),
    unpricedFills: sortNotices(listUnpricedEntries('fuel')),
    unpricedServices: sortNotices(listUnpricedEntries('service')),
  };
}
