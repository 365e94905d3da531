import unitNames from '../../data/unitNames.json';
import { CURRENCIES, type CurrencyCode } from './money';
import type { DistanceUnit, VolumeUnit } from './units';
import { indexSynonyms, separateWords, splitWords } from './words';

export type QuantityUnit = VolumeUnit | 'kilowattHour' | 'kilogram';

/** The units that a header or a cell names. */
export interface StatedUnits {
  distanceUnit?: DistanceUnit;
  /** `gallon` is either the US or the UK gallon. */
  quantityUnit?: QuantityUnit | 'gallon';
  currency?: CurrencyCode;
}

const DISTANCE_UNITS_BY_KEY = indexSynonyms(unitNames.distance);
const QUANTITY_UNITS_BY_KEY = indexSynonyms(unitNames.quantity);
const CURRENCIES_BY_KEY = new Map<string, CurrencyCode>([
  ...Object.keys(CURRENCIES).map((code) => [code.toLowerCase(), code] as const),
  ...indexSynonyms(unitNames.currency),
]);

/** Returns the first unit of each kind in `text`. */
export function findUnits(text: string): StatedUnits {
  const words = splitWords(separateWords(text.replace(/[\d.,]+/g, ' ').trim()));
  const units: StatedUnits = {};
  words.forEach((word, index) => {
    const wordPair = word + (words[index + 1] ?? '');
    units.distanceUnit ??= DISTANCE_UNITS_BY_KEY.get(word);
    units.quantityUnit ??= QUANTITY_UNITS_BY_KEY.get(wordPair) ?? QUANTITY_UNITS_BY_KEY.get(word);
    units.currency ??= CURRENCIES_BY_KEY.get(word);
  });
  return units;
}

export function isCurrencyWord(word: string): boolean {
  return CURRENCIES_BY_KEY.has(word) || unitNames.ambiguousCurrency.includes(word);
}

export function isUnitWord(word: string): boolean {
  return (
    isCurrencyWord(word) ||
    DISTANCE_UNITS_BY_KEY.has(word) ||
    QUANTITY_UNITS_BY_KEY.has(word) ||
    unitNames.qualifiers.includes(word)
  );
}
