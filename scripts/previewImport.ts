// Prints the default import preview of a CSV, .xlsx or ZIP file as JSON.
// Usage: npx tsx scripts/previewImport.ts FILE
import { readFileSync, statSync } from 'node:fs';
import { toCalendarDate } from '../src/domain/common/calendarDate';
import { createFormatter } from '../src/domain/common/formatter';
import type { Region } from '../src/domain/common/region';
import { getDefaultSettings } from '../src/domain/settings/settings';
import { assertFileSize } from '../src/importer/importError';
import { createPreviewer, type ImportPreview } from '../src/importer/importPreview';
import { summarizePreview } from '../src/importer/importSummary';
import { listPreviewNotices, type RowNotice } from '../src/importer/previewNotices';
import { readSourceFiles } from '../src/importer/readSourceFiles';
import { createSilentMonitor } from '../src/lib/taskMonitor';

const TODAY = toCalendarDate(new Date());
/** The preview is that of a fresh install in this region, which has metric units. */
const REGION: Region = {
  countryCode: 'IE',
  currency: 'EUR',
  decimalSeparator: '.',
  groupSeparator: ',',
  uses24HourClock: true,
};

async function previewFile(filePath: string | undefined): Promise<ImportPreview> {
  if (!filePath) throw new Error('Usage: npx tsx scripts/previewImport.ts FILE');
  assertFileSize(statSync(filePath).size);
  const context = { histories: [], settings: getDefaultSettings(REGION), today: TODAY };
  const monitor = createSilentMonitor();
  return createPreviewer(await readSourceFiles(readFileSync(filePath), monitor), context)({}, monitor);
}

function formatNotice({ lineNumber, formatReason }: RowNotice): object {
  return { lineNumber, reason: formatReason() };
}

function createReport(preview: ImportPreview): object {
  const { appName, questions, units } = preview;
  const { skipped, mistypedReadings, warnings } = listPreviewNotices(preview, createFormatter(REGION, TODAY));
  const unitNames = ['distanceUnit', 'quantityUnit', 'currency'] as const;
  return {
    format: appName ?? 'Spreadsheet',
    ...summarizePreview(preview),
    skippedRows: skipped.map(formatNotice),
    flaggedRows: [...mistypedReadings, ...warnings].map(formatNotice),
    openQuestions: questions.map(({ prompt, example, choices }) => ({
      prompt,
      example,
      choices: choices.map(({ label }) => label),
    })),
    unitsToConfirm: Object.fromEntries(
      unitNames.filter((name) => units[name].needsConfirmation).map((name) => [name, units[name].unit]),
    ),
  };
}

previewFile(process.argv[2]).then(
  (preview) => console.log(JSON.stringify(createReport(preview), null, 2)),
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  },
);
