import { getDefaultSettings } from '../src/domain/settings/settings';
import type { ImportAnswers } from '../src/importer/importAnswers';
import { createPreviewer } from '../src/importer/importPreview';
import { readSourceFiles } from '../src/importer/readSourceFiles';
import { createSilentMonitor } from '../src/lib/taskMonitor';
import { importPlans } from '../src/services/import/importService';
import { openImportFile } from '../src/services/import/openImportFile';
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

/** Returns a function that previews `bytes` on a fresh install with metric units. */
async function openBytes(bytes: Uint8Array) {
  const monitor = createSilentMonitor();
  const context = { histories: [], settings: METRIC_SETTINGS, today: TODAY };
  const createPreview = createPreviewer(await readSourceFiles(bytes, monitor), context);
  return (answers: ImportAnswers) => createPreview(answers, monitor);
}

export async function previewBytes(bytes: Uint8Array, answers: ImportAnswers = {}) {
  return (await openBytes(bytes))(answers);
}

export function previewLines(lines: string[], answers: ImportAnswers = {}) {
  return previewBytes(encodeLines(lines), answers);
}

/** Returns the preview after its questions are answered with `choiceLabels`, in order. */
export async function previewWithChoices(lines: string[], choiceLabels: string[]) {
  const createPreview = await openBytes(encodeLines(lines));
  let preview = await createPreview({});
  for (const choiceLabel of choiceLabels) {
    const choice = preview.questions[0]?.choices.find(({ label }) => label === choiceLabel);
    if (!choice) throw new Error(`The first question has no choice labelled ${choiceLabel}`);
    preview = await createPreview(choice.answers);
  }
  return preview;
}

/** Returns the preview against the vehicles and entries that `services` has stored. */
export async function previewInApp(services: TestServices, lines: string[], answers: ImportAnswers = {}) {
  const monitor = createSilentMonitor();
  return (await openImportFile(services, encodeLines(lines), monitor))(answers, monitor);
}

/** Resolves to the id of the import. */
export async function importLines(services: TestServices, lines: string[], answers: ImportAnswers = {}) {
  const { plans } = await previewInApp(services, lines, answers);
  return importPlans(services, 'history.csv', plans, createSilentMonitor());
}
