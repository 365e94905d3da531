import { decodeVin, type VinDecode } from './decodeVin';
import { listTextWindows, type TextWindow } from './textWindows';
import { requiresCheckDigit } from './vinOrigin';

export interface VinCandidate {
  decode: VinDecode;
  /** The indexes at which `decode.vin` differs from the recognized text. */
  repairedIndexes: number[];
  /** Whether the check digit matches in a VIN that is expected to have one. */
  isCheckDigitVerified: boolean;
}

interface ScoredCandidate extends VinCandidate {
  score: number;
}

/** Valid characters that text recognition mistakes for each other. */
const CONFUSED_PAIRS = ['L1', 'S5', 'B8', 'Z2', 'G6', 'D0'];

// A candidate's score is the sum of the entries that apply to it. `confusionRepair` outweighs
// `verifiedCheckDigit`, because one in 11 wrong repairs satisfies the check digit by chance.
const SCORES = {
  knownMake: 6,
  knownModel: 3,
  verifiedCheckDigit: 3,
  missingRequiredCheckDigit: -4,
  zzzFiller: 5,
  letterAtPosition12: -1,
  letterAtPosition13: -5,
  precedingLabel: 4,
  wholeWord: 4,
  edgeInsideWord: -5,
  split: -1,
  illegalLetter: -1,
  confusionRepair: -4,
};

/** ISO 3779 requires the last four characters of a VIN to be digits. */
const FINAL_DIGITS = /\d{4}$/;

const MIN_SCORE = 3;
const MAX_SCORE_GAP = 5;
const MAX_CANDIDATE_COUNT = 3;

function replaceIllegalLetters(text: string): string {
  return text.replace(/[OQ]/g, '0').replace(/I/g, '1');
}

/** Returns every copy of `text` in which one character is replaced by its partner in `CONFUSED_PAIRS`. */
function listRepairs(text: string): string[] {
  return [...text].flatMap((character, index) => {
    const pair = CONFUSED_PAIRS.find((characters) => characters.includes(character));
    return pair ? [text.slice(0, index) + pair.replace(character, '') + text.slice(index + 1)] : [];
  });
}

function scoreDecode(
  { vin, manufacturer, model, checkDigitOk }: VinDecode,
  isCheckDigitVerified: boolean,
): number {
  return (
    (manufacturer ? SCORES.knownMake : 0) +
    (model ? SCORES.knownModel : 0) +
    (isCheckDigitVerified ? SCORES.verifiedCheckDigit : 0) +
    (requiresCheckDigit(vin) && !checkDigitOk ? SCORES.missingRequiredCheckDigit : 0) +
    (/\D/.test(vin.charAt(11)) ? SCORES.letterAtPosition12 : 0) +
    (/\D/.test(vin.charAt(12)) ? SCORES.letterAtPosition13 : 0) +
    (vin.startsWith('ZZZ', 3) ? SCORES.zzzFiller : 0)
  );
}

function scoreLayout({ text, followsLabel, hasEdgeInsideWord, splitCount }: TextWindow): number {
  return (
    (followsLabel ? SCORES.precedingLabel : 0) +
    (hasEdgeInsideWord ? SCORES.edgeInsideWord : 0) +
    (!hasEdgeInsideWord && splitCount === 0 ? SCORES.wholeWord : 0) +
    splitCount * SCORES.split +
    text.replace(/[^IOQ]/g, '').length * SCORES.illegalLetter
  );
}

/** Returns whether `text` is already a plausible VIN of a maker that needs no check digit. */
function isVinWithoutCheckDigit(text: string, currentYear: number): boolean {
  if (!FINAL_DIGITS.test(text)) return false;
  const decode = decodeVin(text, currentYear);
  return decode.valid && decode.manufacturer !== null && !decode.isCheckDigitExpected;
}

function listWindowCandidates(textWindow: TextWindow, currentYear: number): ScoredCandidate[] {
  const legalText = replaceIllegalLetters(textWindow.text);
  const layoutScore = scoreLayout(textWindow);
  // A repair can make a VIN from another market resemble a North American one, and then satisfy the
  // check digit by chance.
  const ignoresCheckDigit = isVinWithoutCheckDigit(legalText, currentYear);
  const vins = [legalText, ...listRepairs(legalText)].filter((vin) => FINAL_DIGITS.test(vin));
  return vins.flatMap((vin) => {
    const decode = decodeVin(vin, currentYear);
    if (!decode.valid) return [];
    const repairedIndexes = [...vin].flatMap((character, index) =>
      character === textWindow.text[index] ? [] : [index],
    );
    const isCheckDigitVerified = decode.checkDigitOk && decode.isCheckDigitExpected && !ignoresCheckDigit;
    const score =
      layoutScore +
      scoreDecode(decode, isCheckDigitVerified) +
      (vin === legalText ? 0 : SCORES.confusionRepair);
    return [{ decode, repairedIndexes, isCheckDigitVerified, score }];
  });
}

/** Returns the plausible VINs in `recognizedText`, the likeliest first. */
export function findVinCandidates(recognizedText: string, currentYear: number): VinCandidate[] {
  const candidates = listTextWindows(recognizedText)
    .flatMap((textWindow) => listWindowCandidates(textWindow, currentYear))
    .sort((first, second) => second.score - first.score);
  const minScore = Math.max(MIN_SCORE, (candidates[0]?.score ?? 0) - MAX_SCORE_GAP);

  const candidatesByVin = new Map<string, VinCandidate>();
  for (const { score, ...candidate } of candidates) {
    if (score < minScore || candidatesByVin.size === MAX_CANDIDATE_COUNT) break;
    if (!candidatesByVin.has(candidate.decode.vin)) candidatesByVin.set(candidate.decode.vin, candidate);
  }
  return [...candidatesByVin.values()];
}
