import { SAMPLE_RATE } from './synthesis';

const HEADER_SIZE = 44;
const BYTES_PER_SAMPLE = 2;
// The lowest standard rate gives the smallest file.
const SILENCE_SAMPLE_RATE = 8000;
const MAX_SAMPLE_VALUE = 32_767;

/** Encodes mono 16-bit PCM. A sample outside -1 to 1 throws a RangeError instead of clipping. */
export function encodeWav(samples: Float64Array, sampleRate = SAMPLE_RATE): Buffer {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(HEADER_SIZE + dataSize);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size
  buffer.writeUInt16LE(1, 20); // PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(sampleRate, 24);
  buffer.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) =>
    buffer.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), HEADER_SIZE + index * BYTES_PER_SAMPLE),
  );
  return buffer;
}

export function encodeSilence(durationSeconds: number): Buffer {
  return encodeWav(new Float64Array(Math.round(durationSeconds * SILENCE_SAMPLE_RATE)), SILENCE_SAMPLE_RATE);
}
