import { listVehicleHistories } from '../src/db/history/historyQuery';
import { getSettings } from '../src/db/settings/settingsRepository';
import { getDefaultSettings } from '../src/domain/settings/settings';
import type { ImportAnswers } from '../src/importer/importAnswers';
import { createImportPreview } from '../src/importer/importPreview';
import { readSourceFile } from '../src/importer/readSourceFile';
import { importPlans } from '../src/services/import/importService';
import { TODAY } from './builders';
import type { TestServices } from './seeds';

const METRIC_SETTINGS = getDefaultSettings({
  countryCode: 'IE',
  currency: 'EUR',
  decimalSeparator: '.',
  groupSeparator: ',',
  uses24HourClock: true,
});

export function encodeLines(lines: string[]) {
  return new TextEncoder().encode(lines.join('\n'));
}

/** Returns the preview on a fresh install with metric units. */
export function previewLines(lines: string[], answers: ImportAnswers = {}) {
  return createImportPreview(readSourceFile(encodeLines(lines)), answers, {
    histories: [],
    settings: METRIC_SETTINGS,
    today: TODAY,
  });
}

/** Returns the preview after its questions are answered with `choiceLabels`, in order. */
export function previewWithChoices(lines: string[], choiceLabels: string[]) {
  return choiceLabels.reduce((preview, choiceLabel) => {
    const choice = preview.questions[0]?.choices.find(({ label }) => label === choiceLabel);
    if (!choice) throw new Error(`The first question has no choice labelled ${choiceLabel}`);
    return previewLines(lines, choice.answers);
  }, previewLines(lines));
}

export async function importLines(services: TestServices, lines: string[], answers: ImportAnswers = {}) {
  const context = await services.database.read(async (sql) => ({
    histories: await listVehicleHistories(sql),
    settings: await getSettings(sql),
    today: TODAY,
  }));
  await importPlans(
    services,
    createImportPreview(readSourceFile(encodeLines(lines)), answers, context).plans,
  );
}
