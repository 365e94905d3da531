import { VIN_LENGTH } from '../vin/vinFormat';
import {
  createMistypedVinPredicate,
  isSpacedVin,
  isUnspacedVin,
  MIN_MATCHING_LENGTH,
} from './vinRecognition';
import { listWords, listWordSequences, type TextRange } from './wordSequences';

export const VIN_PLACEHOLDER = '[VIN]';

const FULL_WIDTH_ALPHANUMERICS = /[０-９Ａ-Ｚａ-ｚ]+/g;
const LOOKALIKE_PATTERNS: Record<string, string> = { 0: '[0OQ]', 1: '[1IL]' };

/** Converts the full-width letters and digits of East Asian keyboards to ASCII. Every index stays the same. */
function convertFullWidthCharacters(text: string): string {
  return text.replace(FULL_WIDTH_ALPHANUMERICS, (characters) => characters.normalize('NFKC'));
}

/** Finds `vin` in any case, with any separators, inside a longer word, and with O or Q for 0 and I or L for 1. */
function findStoredVin(text: string, vin: string): TextRange[] {
  const pattern = [...vin]
    .map((character) => LOOKALIKE_PATTERNS[character] ?? character.replace(/\W/, '\\$&'))
    .join('[^a-z\\d]*');
  return [...text.matchAll(new RegExp(pattern, 'gi'))].map((match) => ({
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

function findUnspacedVins(text: string, storedVins: string[]): TextRange[] {
  const isMistypedVin = createMistypedVinPredicate(storedVins);
  return listWords(text)
    .filter(({ characters }) => characters.length >= MIN_MATCHING_LENGTH)
    .filter((word) => isUnspacedVin(word) || isMistypedVin(word));
}

function findSpacedVins(text: string, storedVins: string[]): TextRange[] {
  const isMistypedVin = createMistypedVinPredicate(storedVins);
  return listWordSequences(text, MIN_MATCHING_LENGTH, VIN_LENGTH + 1)
    .filter(({ characters }) => /\d/.test(characters))
    .filter((sequence) => isSpacedVin(sequence) || isMistypedVin(sequence));
}

/** Replaces the ranges that `findRanges` returns, in ascending order. Overlapping ranges share one placeholder. */
function redactRanges(text: string, findRanges: (asciiText: string) => TextRange[]): string {
  let redactedText = '';
  let offset = 0;
  for (const { startIndex, endIndex } of findRanges(convertFullWidthCharacters(text))) {
    if (startIndex >= offset) redactedText += text.slice(offset, startIndex) + VIN_PLACEHOLDER;
    offset = Math.max(offset, endIndex);
  }
  return redactedText + text.slice(offset);
}

/**
 * Replaces each of `storedVins`, and any other VIN, with `[VIN]`. The searches run from the most exact to the
 * least exact, so that a short word beside a complete VIN is not taken for a part of it.
 */
export function redactVins(text: string, storedVins: string[]): string {
  let redactedText = text;
  for (const vin of storedVins) {
    redactedText = redactRanges(redactedText, (asciiText) => findStoredVin(asciiText, vin));
  }
  redactedText = redactRanges(redactedText, (asciiText) => findUnspacedVins(asciiText, storedVins));
  return redactRanges(redactedText, (asciiText) => findSpacedVins(asciiText, storedVins));
}
