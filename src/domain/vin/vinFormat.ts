import { formatList } from '../common/text';

export const VIN_LENGTH = 17;
/** The characters that a VIN can contain, in the order that ISO 3780 uses for its country ranges. */
export const VIN_CHARACTERS = 'ABCDEFGHJKLMNPRSTUVWXYZ1234567890';

/** The check digit value of the character at the same index of `VIN_CHARACTERS`. */
const CHARACTER_VALUES = '123456781234579234567891234567890';
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const MAX_NAMED_CHARACTERS = 3;

export interface VinSections {
  /** Positions 1-3. */
  maker: string;
  /** Positions 4-8. */
  descriptor: string;
  checkDigit: string;
  yearCode: string;
  plant: string;
  /** Positions 12-17. */
  serial: string;
}

export function splitVin(vin: string): VinSections {
  return {
    maker: vin.slice(0, 3),
    descriptor: vin.slice(3, 8),
    checkDigit: vin.charAt(8),
    yearCode: vin.charAt(9),
    plant: vin.charAt(10),
    serial: vin.slice(11),
  };
}

/** Uppercases `input`, converts full-width characters, and removes spaces, dashes and invisible characters. */
export function normalizeVin(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s\u00AD\u200B-\u2015\u202A-\u202E\u2060-]/g, '')
    .toUpperCase();
}

function listInvalidCharacters(vin: string): string[] {
  return [...new Set(vin.match(/[^A-HJ-NPR-Z0-9]/gu))];
}

function describeInvalidCharacters(characters: string[], vin: string): string {
  // The position matters: O and 0 look alike in the field.
  const names = characters
    .slice(0, MAX_NAMED_CHARACTERS)
    .map((character) => `“${character}” at position ${vin.indexOf(character) + 1}`);
  if (characters.length > MAX_NAMED_CHARACTERS) names.push('others');
  const advice = characters.every((character) => 'IOQ'.includes(character))
    ? 'A VIN never has the letters I, O or Q. Try the digit 1 or 0.'
    : 'A VIN has only digits and the letters A to Z, without I, O or Q.';
  return `Invalid ${characters.length === 1 ? 'character' : 'characters'}: ${formatList(names)}. ${advice}`;
}

/** Returns the field error for the normalized `vin`, or null when it is valid. */
export function findVinError(vin: string): string | null {
  if (vin === '') return `Enter the VIN’s ${VIN_LENGTH} characters, or scan it.`;
  const invalidCharacters = listInvalidCharacters(vin);
  if (invalidCharacters.length > 0) return describeInvalidCharacters(invalidCharacters, vin);
  return vin.length === VIN_LENGTH ? null : `A VIN has ${VIN_LENGTH} characters. This one has ${vin.length}.`;
}

/** Whether more characters can make the normalized `vin` valid. */
export function isIncompleteVin(vin: string): boolean {
  return vin.length < VIN_LENGTH && listInvalidCharacters(vin).length === 0;
}

export function computeCheckDigit(vin: string): string {
  const sum = POSITION_WEIGHTS.reduce(
    (total, weight, index) =>
      total + weight * Number(CHARACTER_VALUES[VIN_CHARACTERS.indexOf(vin.charAt(index))]),
    0,
  );
  return sum % 11 === 10 ? 'X' : String(sum % 11);
}
