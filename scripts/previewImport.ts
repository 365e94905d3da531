// Prints the default import preview of a CSV file as JSON. Usage: npx tsx scripts/previewImport.ts FILE
import { readFileSync, statSync } from 'node:fs';
import { toCalendarDate } from '../src/domain/common/calendarDate';
import { createFormatter } from '../src/domain/common/formatter';
import type { Region } from '../src/domain/common/region';
import { getDefaultSettings } from '../src/domain/settings/settings';
import { assertFileSize } from '../src/importer/importError';
import { createImportPreview, type ImportPreview } from '../src/importer/importPreview';
import { summarizeRows } from '../src/importer/importSummary';
import { listPreviewNotices } from '../src/importer/previewNotices';
import { readSourceFile } from '../src/importer/readSourceFile';

const TODAY = toCalendarDate(new Date());
/** The preview is that of a fresh install in this region, which has metric units. */
const REGION: Region = {
  countryCode: 'IE',
  currency: 'EUR',
  decimalSeparator: '.',
  groupSeparator: ',',
  uses24HourClock: true,
};

function previewFile(filePath: string): ImportPreview {
  assertFileSize(statSync(filePath).size);
  const context = { histories: [], settings: getDefaultSettings(REGION), today: TODAY };
  return createImportPreview(readSourceFile(readFileSync(filePath)), {}, context);
}

function createReport(preview: ImportPreview): object {
  const { appName, rows, questions, units } = preview;
  const { skipped, suspectOdometers, warnings } = listPreviewNotices(preview, createFormatter(REGION, TODAY));
  const unitNames = ['distanceUnit', 'quantityUnit', 'currency'] as const;
  return {
    format: appName ?? 'Spreadsheet',
    ...summarizeRows(rows),
    skippedRows: skipped,
    flaggedRows: [...suspectOdometers, ...warnings],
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

const [filePath] = process.argv.slice(2);
try {
  if (!filePath) throw new Error('Usage: npx tsx scripts/previewImport.ts FILE');
  console.log(JSON.stringify(createReport(previewFile(filePath)), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
