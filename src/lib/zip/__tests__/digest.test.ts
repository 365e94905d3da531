import fc from 'fast-check';
import { crc32 } from 'node:zlib';
import { EMPTY_DIGEST, extendDigest } from '../digest';

it('gives the CRC-32 of zlib for content that is split at any offset', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 500, size: 'max' }), fc.nat(500), (bytes, splitOffset) => {
      const chunks = [bytes.subarray(0, splitOffset), bytes.subarray(splitOffset)];

      expect(chunks.reduce(extendDigest, EMPTY_DIGEST)).toEqual({ size: bytes.length, crc32: crc32(bytes) });
    }),
  );
});
