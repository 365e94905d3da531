import type { Instrument, Note, Score } from './synthesis';

const ELECTRIC_PIANO: Instrument = {
  attackSeconds: 0.008,
  partials: [
    { ratio: 1, gain: 1, decaySeconds: 0.6 },
    { ratio: 1.003, gain: 0.25, decaySeconds: 0.7 },
    { ratio: 2, gain: 0.3, decaySeconds: 0.35 },
    { ratio: 3, gain: 0.1, decaySeconds: 0.2 },
    { ratio: 7, gain: 0.03, decaySeconds: 0.05 },
  ],
};

// A marimba bar is tuned so that its overtones are near 4 and 10 times the fundamental.
const MARIMBA: Instrument = {
  attackSeconds: 0.005,
  partials: [
    { ratio: 1, gain: 1, decaySeconds: 0.22 },
    { ratio: 3.99, gain: 0.35, decaySeconds: 0.05 },
    { ratio: 9.9, gain: 0.06, decaySeconds: 0.015 },
  ],
};

const CHIME: Instrument = {
  attackSeconds: 0.008,
  partials: [
    { ratio: 1, gain: 1, decaySeconds: 0.55 },
    { ratio: 2, gain: 0.14, decaySeconds: 0.3 },
    { ratio: 3.01, gain: 0.06, decaySeconds: 0.16 },
    { ratio: 4.16, gain: 0.03, decaySeconds: 0.08 },
  ],
};

const HARP: Instrument = {
  attackSeconds: 0.006,
  partials: [1, 2, 3, 4, 5, 6].map((ratio) => ({ ratio, gain: ratio ** -1.7, decaySeconds: 0.55 / ratio })),
};

// Each harmonic has a detuned copy, which produces a slow chorus.
const SYNTH_PAD: Instrument = {
  attackSeconds: 0.9,
  partials: [1, 2, 3, 4, 5, 6].flatMap((ratio) => [
    { ratio, gain: ratio ** -1.3, decaySeconds: 1 },
    { ratio: ratio * 1.004, gain: 0.4 * ratio ** -1.3, decaySeconds: 1 },
  ]),
};

/** Returns one note for each of `pitches`, `stepSeconds` apart. A step of 0 gives a chord. */
function createPhrase(
  instrument: Instrument,
  pitches: number[],
  { startSeconds = 0, stepSeconds = 0, gain = 1, glideSemitones = 0 },
): Note[] {
  return pitches.map((pitch, index) => ({
    instrument,
    pitch,
    startSeconds: startSeconds + index * stepSeconds,
    gain,
    glideSemitones,
  }));
}

/** The built-in sounds by id, in display order. */
export const SCORES: Record<string, Score> = {
  welcome: {
    title: 'Welcome',
    durationSeconds: 1.8,
    notes: [
      ...createPhrase(ELECTRIC_PIANO, [69, 74, 76], { stepSeconds: 0.14, gain: 0.8 }),
      ...createPhrase(ELECTRIC_PIANO, [62, 78, 81], { startSeconds: 0.46, stepSeconds: 0.02, gain: 0.7 }),
    ],
  },
  ignition: {
    title: 'Ignition',
    durationSeconds: 2.4,
    notes: [
      ...createPhrase(SYNTH_PAD, [52, 59, 64], { glideSemitones: 19 }),
      ...createPhrase(CHIME, [76, 83], { startSeconds: 0.95, stepSeconds: 0.16, gain: 0.7 }),
    ],
  },
  marimba: {
    title: 'Marimba',
    durationSeconds: 1.5,
    notes: [
      ...createPhrase(MARIMBA, [67, 72, 76, 74], { stepSeconds: 0.13 }),
      ...createPhrase(MARIMBA, [60, 76, 79], { startSeconds: 0.65, stepSeconds: 0.015, gain: 0.7 }),
    ],
  },
  cabinChime: {
    title: 'Cabin chime',
    durationSeconds: 2,
    notes: createPhrase(CHIME, [75, 72], { stepSeconds: 0.55 }),
  },
  harp: {
    title: 'Harp',
    durationSeconds: 1.9,
    notes: [
      ...createPhrase(HARP, [53, 60, 65, 67, 69, 72, 77, 79], { stepSeconds: 0.07, gain: 0.7 }),
      ...createPhrase(HARP, [81], { startSeconds: 0.66 }),
    ],
  },
  sunrise: {
    title: 'Sunrise',
    durationSeconds: 2.6,
    notes: [
      ...createPhrase(SYNTH_PAD, [55, 62, 66, 71], { stepSeconds: 0.08 }),
      ...createPhrase(ELECTRIC_PIANO, [74, 81, 83], { startSeconds: 0.7, stepSeconds: 0.3, gain: 0.6 }),
    ],
  },
};
