// The checksum is most of the cost of exporting a photo. Without a JIT, that cost follows the number of loop steps and
// array reads, so this CRC-32 handles four bytes in each step, where fflate handles one. Its three tables of 8 KB fit
// in a processor's first-level cache.

/** The size and the CRC-32 of uncompressed content. */
export interface Digest {
  size: number;
  crc32: number;
}

export const EMPTY_DIGEST: Digest = { size: 0, crc32: 0 };

const POLYNOMIAL = 0xedb88320;
const WORD_SIZE = 4;

/** Returns the CRC register after `bitCount` zero bits of input. */
function shiftRegister(register: number, bitCount: number): number {
  let result = register;
  for (let index = 0; index < bitCount; index += 1) result = (result >>> 1) ^ (result & 1 ? POLYNOMIAL : 0);
  return result;
}

/** Tabulates `shiftRegister(word, 32)` for the 11 bits of a word at `bitOffset`. The parts combine by XOR. */
function createTable(bitOffset: number): Int32Array {
  return new Int32Array(0x800).map((_, bits) => shiftRegister(bits << bitOffset, 32));
}

const TABLES = { low: createTable(0), middle: createTable(11), high: createTable(22) };

/** Returns the digest of the content of `digest` followed by `bytes`. It requires a little-endian processor. */
export function extendDigest({ size, crc32 }: Digest, bytes: Uint8Array): Digest {
  const { buffer, byteOffset } = bytes.byteOffset % WORD_SIZE === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = Math.floor(bytes.length / WORD_SIZE);
  const words = new Int32Array(buffer, byteOffset, wordCount);

  const { low, middle, high } = TABLES;
  let register = ~crc32;
  for (let index = 0; index < wordCount; index += 1) {
    register ^= words[index] ?? 0;
    register =
      (low[register & 0x7ff] ?? 0) ^ (middle[(register >>> 11) & 0x7ff] ?? 0) ^ (high[register >>> 22] ?? 0);
  }
  for (const byte of bytes.subarray(wordCount * WORD_SIZE)) register = shiftRegister(register ^ byte, 8);
  return { size: size + bytes.length, crc32: ~register >>> 0 };
}

export function areDigestsEqual(first: Digest, second: Digest): boolean {
  return first.size === second.size && first.crc32 === second.crc32;
}
