import { computeCheckDigit, normalizeVin, splitVin, VIN_LENGTH } from '../vin/vinFormat';

const VIN_PLACEHOLDER = '[VIN]';

const FULL_WIDTH_ALPHANUMERICS = /[０-９Ａ-Ｚａ-ｚ]+/g;
const TOKEN_PATTERN = /[a-z\d]+/gi;
const LOOKALIKE_PATTERNS: Record<string, string> = { 0: '[0OQ]', 1: '[1IL]' };

// Its group captures whole tokens with 17 letters and digits in total, unless a distance unit follows them.
const CANDIDATE_PATTERN = /\b(?=((?:[a-z\d]\W*){16}[a-z\d])\b(?!\s*(?:km|mi|miles)\b))\w+/gi;
// A letter in the manufacturer code, and a serial number that ends in four digits.
const VIN_STRUCTURE_PATTERN = /^(?!\d{3})[A-HJ-NPR-Z\d]{13}\d{4}$/;

// Prose such as `was changed at 45000` has that structure too. These tokens identify it.
const PROSE_PATTERNS = [
  // A word has a vowel, and no `zzz`, which is the filler of European VINs.
  /\b(?=\w*[aeuy])(?!\w*zzz)([A-Za-z][a-z]{3,}|and|at|but|car|ha[ds]|[Mm]y|[Tt]he|was)\b/,
  // A model year, an OBD-II fault code or an oil grade.
  /\b(19[6-9]\d|20[0-3]\d|P0\d{3}|\d\d?W-?[1-6]0)\b/i,
];
// Within one token, only a code alternates between letters and digits twice. It outweighs PROSE_PATTERNS.
const CODE_TOKEN_PATTERN = /\b(?!\d\d?W[1-6]0\b|4x4\b)\w*([a-z]\d+[a-z]|\d[a-z]+\d)/i;

/** Matches `vin` in any case, with any separators, and with a look-alike letter in place of 0 or 1. */
function createStoredVinPattern(vin: string): RegExp {
  const characterPatterns = [...vin].map(
    (character) => LOOKALIKE_PATTERNS[character] ?? character.replace(/\W/, '\\$&'),
  );
  return new RegExp(characterPatterns.join('[^a-z\\d]*'), 'gi');
}

/** Also true with a typing error or a prefix, as in `VIN1HGCM82633AOO4352`. */
function isUnspacedVin(token: string): boolean {
  return token.length >= VIN_LENGTH && /[a-z]\d/i.test(token);
}

function isSpacedVin(candidate: string): boolean {
  const vin = normalizeVin(candidate);
  if (!VIN_STRUCTURE_PATTERN.test(vin)) return false;
  if (CODE_TOKEN_PATTERN.test(candidate) || splitVin(vin).checkDigit === computeCheckDigit(vin)) return true;
  return !PROSE_PATTERNS.some((pattern) => pattern.test(candidate));
}

function redactSpacedVins(text: string): string {
  let redactedText = '';
  let offset = 0;
  for (const { 1: candidate = '', index } of text.matchAll(CANDIDATE_PATTERN)) {
    if (!isSpacedVin(candidate)) continue;
    // Overlapping candidates share one placeholder.
    if (index >= offset) redactedText += text.slice(offset, index) + VIN_PLACEHOLDER;
    offset = index + candidate.length;
  }
  return redactedText + text.slice(offset);
}

/** Replaces each of `storedVins`, and any other text with the structure of a VIN, with `[VIN]`. */
export function redactVins(text: string, storedVins: string[]): string {
  let redactedText = text.replace(FULL_WIDTH_ALPHANUMERICS, (characters) => characters.normalize('NFKC'));
  for (const vin of storedVins) {
    redactedText = redactedText.replace(createStoredVinPattern(vin), VIN_PLACEHOLDER);
  }
  return redactSpacedVins(
    redactedText.replace(TOKEN_PATTERN, (token) => (isUnspacedVin(token) ? VIN_PLACEHOLDER : token)),
  );
}
