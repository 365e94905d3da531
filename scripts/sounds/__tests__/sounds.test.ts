import { readFileSync } from 'node:fs';
import path from 'node:path';
import { BUILTIN_SOUND_IDS, BUILTIN_SOUNDS, DEFAULT_SOUND_ID } from '../../../src/domain/sound/soundSettings';
import { SCORES } from '../scores';
import { measureLevel, renderScore, SAMPLE_RATE } from '../synthesis';
import { encodeWav } from '../wav';

const WAV_HEADER_SIZE = 44;
const WAV_SAMPLE_RATE_OFFSET = 24;

function readAsset(name: string) {
  return readFileSync(path.join(__dirname, `../../../assets/sounds/${name}.wav`));
}

function decodeWav(wav: Buffer) {
  const values = new Int16Array(Uint8Array.from(wav).buffer, WAV_HEADER_SIZE);
  return Float64Array.from(values, (value) => value / 32_767);
}

function measurePeakDbfs(samples: Float64Array) {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

/** Repeated differences form a steep high-pass filter, which passes a click but no partial of a note. */
function measureClickDbfs(samples: Float64Array) {
  let filtered = Float64Array.from([...samples, ...new Float64Array(100)]);
  for (let pass = 0; pass < 24; pass += 1) {
    filtered = filtered.map((sample, index, input) => (sample - (input[index - 1] ?? 0)) / 2);
  }
  return measurePeakDbfs(filtered);
}

describe.each(BUILTIN_SOUND_IDS)('%s', (soundId) => {
  const samples = decodeWav(readAsset(soundId));

  it('has the shared level', () => {
    expect(measureLevel(samples)).toBeCloseTo(-14, 1);
  });

  it('peaks at least 1 dB below full scale', () => {
    expect(measurePeakDbfs(samples)).toBeLessThan(-1);
  });

  it('has no click, including at both ends', () => {
    expect(measureClickDbfs(samples)).toBeLessThan(-65);
  });

  it('has the duration that the app displays', () => {
    expect(samples.length / SAMPLE_RATE).toBe(BUILTIN_SOUNDS[soundId].durationSeconds);
  });
});

it('detects the click of a truncated sound', () => {
  const truncatedSamples = renderScore(SCORES.cabinChime).subarray(0, SAMPLE_RATE);

  expect(measureClickDbfs(truncatedSamples)).toBeGreaterThan(-65);
});

it('lists every score, with the default sound first', () => {
  expect(BUILTIN_SOUND_IDS).toEqual(Object.keys(SCORES));
  expect(BUILTIN_SOUND_IDS[0]).toBe(DEFAULT_SOUND_ID);
});

it('has a lead-in of 1.5 s of silence', () => {
  const wav = readAsset('leadIn');
  const samples = decodeWav(wav);
  const durationSeconds = samples.length / wav.readUInt32LE(WAV_SAMPLE_RATE_OFFSET);

  expect([durationSeconds, measurePeakDbfs(samples)]).toEqual([1.5, -Infinity]);
});

it('throws instead of encoding a clipped sample', () => {
  expect(() => encodeWav(Float64Array.of(1.1))).toThrow(/out of range/);
});
