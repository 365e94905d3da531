export const SAMPLE_RATE = 24_000;

const MAX_PARTIAL_FREQUENCY = 9000;
const FADE_OUT_SECONDS = 0.5;
const GLIDE_SECONDS = 0.22;
const LEVEL_WINDOW_SECONDS = 0.4;
const TARGET_LEVEL_DBFS = -14;

// The reverb is a bank of comb filters, whose delays have no short common period.
const COMB_DELAYS_SECONDS = [0.0297, 0.0371, 0.0411, 0.0437];
const REVERB_TIME_SECONDS = 1.2;
const REVERB_GAIN = 0.05;

export interface Instrument {
  attackSeconds: number;
  /** `ratio` multiplies the note's frequency; `decaySeconds` is the time constant of the amplitude. */
  partials: { ratio: number; gain: number; decaySeconds: number }[];
}

export interface Note {
  instrument: Instrument;
  /** A MIDI note number: 60 is middle C. */
  pitch: number;
  startSeconds: number;
  gain: number;
  /** The note starts this far below `pitch` and rises to it. */
  glideSemitones?: number;
}

export interface Score {
  title: string;
  durationSeconds: number;
  notes: Note[];
}

function toSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

function toFrequency(pitch: number): number {
  return 440 * 2 ** ((pitch - 69) / 12);
}

/** Rises from 0 to 1 as `fraction` does, with zero slope at both ends, so that it adds no click. */
function getRampGain(fraction: number): number {
  return fraction >= 1 ? 1 : (1 - Math.cos(Math.PI * fraction)) / 2;
}

function mixNote(samples: Float64Array, note: Note): void {
  const { instrument, pitch, startSeconds, glideSemitones = 0 } = note;
  const startIndex = toSampleCount(startSeconds);

  for (const { ratio, gain, decaySeconds } of instrument.partials) {
    if (toFrequency(pitch) * ratio > MAX_PARTIAL_FREQUENCY) continue;
    let phase = 0;
    for (let index = startIndex; index < samples.length; index += 1) {
      const seconds = (index - startIndex) / SAMPLE_RATE;
      const envelope = getRampGain(seconds / instrument.attackSeconds) * Math.exp(-seconds / decaySeconds);
      const frequency = ratio * toFrequency(pitch - glideSemitones * Math.exp(-seconds / GLIDE_SECONDS));
      samples[index] = (samples[index] ?? 0) + note.gain * gain * envelope * Math.sin(phase);
      phase += (2 * Math.PI * frequency) / SAMPLE_RATE;
    }
  }
}

function applyCombFilter(samples: Float64Array, delaySeconds: number): Float64Array {
  const delay = toSampleCount(delaySeconds);
  const feedback = 10 ** ((-3 * delaySeconds) / REVERB_TIME_SECONDS);
  const output = new Float64Array(samples.length);
  for (let index = delay; index < samples.length; index += 1) {
    output[index] = (samples[index - delay] ?? 0) + feedback * (output[index - delay] ?? 0);
  }
  return output;
}

function applyReverb(samples: Float64Array): Float64Array {
  const echoes = COMB_DELAYS_SECONDS.map((delaySeconds) => applyCombFilter(samples, delaySeconds));
  return samples.map((sample, index) =>
    echoes.reduce((sum, echo) => sum + REVERB_GAIN * (echo[index] ?? 0), sample),
  );
}

function applyFadeOut(samples: Float64Array): Float64Array {
  const fadeLength = toSampleCount(FADE_OUT_SECONDS);
  return samples.map((sample, index) => sample * getRampGain((samples.length - 1 - index) / fadeLength));
}

/** Returns the RMS level of the loudest 400 ms, in dBFS. */
export function measureLevel(samples: Float64Array): number {
  const windowLength = toSampleCount(LEVEL_WINDOW_SECONDS);
  let energy = 0;
  let maxEnergy = 0;
  samples.forEach((sample, index) => {
    energy += sample ** 2 - (samples[index - windowLength] ?? 0) ** 2;
    maxEnergy = Math.max(maxEnergy, energy);
  });
  return 10 * Math.log10(maxEnergy / windowLength);
}

/** Returns mono samples at the level that all sounds share. */
export function renderScore({ durationSeconds, notes }: Score): Float64Array {
  const drySamples = new Float64Array(toSampleCount(durationSeconds));
  for (const note of notes) mixNote(drySamples, note);
  const samples = applyFadeOut(applyReverb(drySamples));
  const gain = 10 ** ((TARGET_LEVEL_DBFS - measureLevel(samples)) / 20);
  return samples.map((sample) => sample * gain);
}
