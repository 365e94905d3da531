import { computeCheckDigit, splitVin, VIN_LENGTH } from '../vin/vinFormat';
import { getMaker } from '../vin/vinMaker';
import type { WordSequence } from './wordSequences';

/** One typing error changes at most two adjacent characters of a VIN, which happens when they are swapped. */
export const MIN_MATCHING_LENGTH = VIN_LENGTH - 2;

// 17 characters without I, O or Q. The manufacturer code has a letter, and the serial number ends in four digits.
const VIN_FORMAT_PATTERN = /^(?!\d{3})[A-HJ-NPR-Z\d]{13}\d{4}$/;

/** Words that are common in a question about a car and rare as a part of a VIN. */
const PROSE_WORD_PATTERNS = {
  // It has a vowel, and lacks the `zzz` with which European manufacturers fill unused positions of a VIN.
  longWord: /^(?=.*[aeuyAEUY])(?!.*zzz)[A-Za-z][a-z]{3,}$/,
  shortWord: /^(and|at|but|car|had|has|km|[Mm]y|[Tt]he|was)$/,
  modelYear: /^(19[6-9]\d|20[0-3]\d)$/,
  faultCode: /^P0\d{3}$/i,
  oilGrade: /^\d\d?W[1-6]0$/i,
  driveType: /^4x[24]$/i,
};

// Letters between digits, or one or two digits between letters. A model name such as C220d has three digits there.
const CODE_WORD_PATTERN = /\d[a-z]+\d|[a-z]\d\d?[a-z]/i;

function isProseWord(word: string): boolean {
  return Object.values(PROSE_WORD_PATTERNS).some((pattern) => pattern.test(word));
}

/** Whether `words` contain a word that is typical of a VIN, or none that is typical of a sentence. */
function isWrittenLikeCode(words: string[]): boolean {
  const otherWords = words.filter((word) => !isProseWord(word));
  return otherWords.length === words.length || otherWords.some((word) => CODE_WORD_PATTERN.test(word));
}

function replaceLookalikeLetters(characters: string): string {
  return characters.replace(/[OQ]/g, '0').replace(/[IL]/g, '1');
}

/** Returns the length of the common prefix of `typed` and `expected` plus that of their common suffix. */
function countMatchingEndCharacters(typed: string, expected: string): number {
  let prefixLength = 0;
  while (prefixLength < typed.length && typed[prefixLength] === expected[prefixLength]) prefixLength += 1;
  let suffixLength = 0;
  while (suffixLength < typed.length && typed.at(-1 - suffixLength) === expected.at(-1 - suffixLength)) {
    suffixLength += 1;
  }
  return prefixLength + suffixLength;
}

/**
 * Returns a function that recognizes one of `storedVins` with a character missing, added or wrong, or with two
 * swapped. In each of these cases, the characters before the error and those after it still match.
 */
export function createMistypedVinPredicate(storedVins: string[]): (sequence: WordSequence) => boolean {
  const expectedVins = storedVins.map(replaceLookalikeLetters);
  return ({ characters }) => {
    const typed = replaceLookalikeLetters(characters);
    return expectedVins.some(
      (expected) => countMatchingEndCharacters(typed, expected) >= MIN_MATCHING_LENGTH,
    );
  };
}

/**
 * Whether a single word is at least as long as a VIN and mixes letters with digits. It does not require the
 * exact format, so that a VIN with a prefix or a typing error, such as `VIN1HGCM82633AOO4352`, is recognized.
 */
export function isUnspacedVin({ characters }: WordSequence): boolean {
  return characters.length >= VIN_LENGTH && /[A-Z]\d/.test(characters);
}

/**
 * Whether several words form a VIN. The format alone does not decide it, because `Lexus RX450h 150000` has that
 * format too. No single check does either, because many VINs have no check digit, so two of three must pass.
 */
export function isSpacedVin({ characters, words }: WordSequence): boolean {
  if (!VIN_FORMAT_PATTERN.test(characters)) return false;
  const hasKnownManufacturer = getMaker(characters).make !== null;
  const hasValidCheckDigit = splitVin(characters).checkDigit === computeCheckDigit(characters);
  const passedCount = [hasKnownManufacturer, hasValidCheckDigit, isWrittenLikeCode(words)].filter(
    Boolean,
  ).length;
  // A multiple of 1,000 is usually an odometer reading and rarely a serial number, so it needs all three checks.
  return passedCount >= (characters.endsWith('000') ? 3 : 2);
}
