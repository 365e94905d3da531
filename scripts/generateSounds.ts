// Renders assets/sounds and src/data/builtinSounds.json. Usage: npm run generate:sounds
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { SCORES } from './sounds/scores';
import { renderScore } from './sounds/synthesis';
import { encodeSilence, encodeWav } from './sounds/wav';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const CATALOG_PATH = path.join(__dirname, '../src/data/builtinSounds.json');
const LEAD_IN_SECONDS = 1.5;
const WAVEFORM_BAR_COUNT = 16;

/** Returns the RMS amplitude of equal segments, as percentages of the largest. */
function measureWaveform(samples: Float64Array): number[] {
  const segmentLength = Math.floor(samples.length / WAVEFORM_BAR_COUNT);
  const amplitudes = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
    Math.hypot(...samples.subarray(index * segmentLength, (index + 1) * segmentLength)),
  );
  return amplitudes.map((amplitude) => Math.round((100 * amplitude) / Math.max(...amplitudes)));
}

const catalog: Record<string, object> = {};
for (const [soundId, score] of Object.entries(SCORES)) {
  const samples = renderScore(score);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${soundId}.wav`), encodeWav(samples));
  const { title, durationSeconds } = score;
  catalog[soundId] = { title, durationSeconds, waveform: measureWaveform(samples) };
}
writeFileSync(path.join(OUTPUT_DIRECTORY, 'leadIn.wav'), encodeSilence(LEAD_IN_SECONDS));
writeFileSync(CATALOG_PATH, JSON.stringify(catalog));
