import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findTruncationRejection } from '../soundImport';

const WAV_BYTES = readFileSync(join(__dirname, '../../../../assets/sounds/harp.wav'));

it.each([200, 50_000])('rejects the first %i bytes of a WAV file', (byteCount) => {
  expect(findTruncationRejection(WAV_BYTES.subarray(0, byteCount))).toEqual({ cause: 'unplayable' });
});

it('accepts a whole WAV file', () => {
  expect(findTruncationRejection(WAV_BYTES)).toBeNull();
});

it('accepts a streamed WAV file, whose header has a placeholder size', () => {
  expect(findTruncationRejection(Uint8Array.from(WAV_BYTES).fill(0xff, 4, 8))).toBeNull();
});
