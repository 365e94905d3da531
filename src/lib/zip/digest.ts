// The checksum is most of the cost of exporting a photo. Without a JIT, that cost is proportional to the number of
// table lookups, so this CRC-32 makes one for every two bytes, where fflate makes one for every byte.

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

/** Tabulates `shiftRegister(value << bitOffset, 32)` for each 16-bit value. The function is linear under XOR. */
function createHalfWordTable(bitOffset: number): Int32Array {
  const table = new Int32Array(0x10000);
  for (let highestBit = 1; highestBit < table.length; highestBit *= 2) {
    const bitResult = shiftRegister(highestBit << bitOffset, 32);
    table.set(
      table.subarray(0, highestBit).map((result) => result ^ bitResult),
      highestBit,
    );
  }
  return table;
}

const LOW_HALF_TABLE = createHalfWordTable(0);
const HIGH_HALF_TABLE = createHalfWordTable(16);

/** Returns the digest of the content of `digest` followed by `bytes`. It requires a little-endian processor. */
export function extendDigest({ size, crc32 }: Digest, bytes: Uint8Array): Digest {
  const { buffer, byteOffset } = bytes.byteOffset % WORD_SIZE === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = Math.floor(bytes.length / WORD_SIZE);
  const words = new Int32Array(buffer, byteOffset, wordCount);

  let register = ~crc32;
  for (let index = 0; index < wordCount; index += 1) {
    register ^= words[index] ?? 0;
    register = (LOW_HALF_TABLE[register & 0xffff] ?? 0) ^ (HIGH_HALF_TABLE[register >>> 16] ?? 0);
  }
  for (const byte of bytes.subarray(wordCount * WORD_SIZE)) register = shiftRegister(register ^ byte, 8);
  return { size: size + bytes.length, crc32: ~register >>> 0 };
}

export function areDigestsEqual(first: Digest, second: Digest): boolean {
  return first.size === second.size && first.crc32 === second.crc32;
}
