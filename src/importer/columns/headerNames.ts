import { findUnits, isCurrencyWord, isUnitWord } from '../../domain/common/unitNames';
import { indexSynonyms, separateWords, splitWords, toKey } from '../../domain/common/words';
import ambiguousHeaders from '../data/ambiguousHeaders.json';
import headerSynonyms from '../data/headerSynonyms.json';
import valueSynonyms from '../data/valueSynonyms.json';
import type { ColumnMapping } from '../sourceFile';

/** A name that has several meanings, between which the column's values decide. */
export type AmbiguousName = keyof typeof ambiguousHeaders;
type HeaderMeaning = keyof typeof headerSynonyms | AmbiguousName;

const MAX_HEADER_LENGTH = 80;
const MEANINGS_BY_KEY = indexSynonyms<HeaderMeaning>({ ...headerSynonyms, ...ambiguousHeaders });
const SYNONYM_KEYS = [...MEANINGS_BY_KEY.keys()];
const DISTANCE_MEANINGS: HeaderMeaning[] = ['odometer', 'tripDistance', 'mileage'];
const QUANTITY_MEANINGS: HeaderMeaning[] = ['quantity', 'energy', 'count'];
const RATE_PATTERN = /\/|\b(?:per|pro|por|par)\b/i;

export function isMoneyMeaning(meaning: HeaderMeaning | undefined): boolean {
  return meaning === 'total' || meaning === 'cost' || meaning === 'price';
}

function isAmbiguousName(meaning: HeaderMeaning): meaning is AmbiguousName {
  return meaning in ambiguousHeaders;
}

function isTimeWord(word: string): boolean {
  return valueSynonyms.timeWords.includes(word);
}

/**
 * Returns the meaning of a header of the form `numerator / denominator`. Only money for a unit of fuel is a unit price.
 * Any other rate, such as `l / day` or `miles / gallon`, is computed from other columns and is ignored.
 */
function findRateMeaning(numerator: string, denominator: string): HeaderMeaning | undefined {
  const numeratorMeaning = MEANINGS_BY_KEY.get(toKey(numerator));
  const numeratorUnits = findUnits(numerator);
  const { distanceUnit, quantityUnit } = findUnits(denominator);
  if (denominator.includes('100') || splitWords(denominator).some(isTimeWord)) return 'ignored';
  // In `Odometer / km` and `Volume / L`, the slash only introduces the column's unit.
  if (distanceUnit) return DISTANCE_MEANINGS.find((meaning) => meaning === numeratorMeaning) ?? 'ignored';
  if (!quantityUnit) return undefined;
  if (numeratorUnits.distanceUnit || numeratorUnits.quantityUnit) return 'ignored';
  return QUANTITY_MEANINGS.find((meaning) => meaning === numeratorMeaning) ?? 'unitPrice';
}

/** Returns the meaning of a header that includes a unit, such as `Odo (km)`, `Price/Gal` or `Liters`. */
function findMeaningWithUnit(header: string): HeaderMeaning | undefined {
  const text = separateWords(header);
  const [numerator = '', denominator] = text.split(RATE_PATTERN);
  const rateMeaning = denominator === undefined ? undefined : findRateMeaning(numerator, denominator);
  const { distanceUnit, quantityUnit } = findUnits(text);
  const hasCurrency = splitWords(text).some(isCurrencyWord);
  const nameWords = splitWords(text.replace(/\(.*?\)|\[.*?]/g, ' ')).filter((word) => !isUnitWord(word));
  const meaning = MEANINGS_BY_KEY.get(nameWords.join(''));
  // `Total kWh` is a quantity, whereas `Price (L)` is the price of one unit.
  const isTotalQuantity = quantityUnit !== undefined && nameWords.join('') === 'total';
  // The slashes of `Date (day/month/year)` do not form a rate.
  if (rateMeaning && meaning !== 'date') return rateMeaning;
  if (!meaning && (text.includes('%') || splitWords(text).some(isTimeWord))) return 'ignored';
  if (quantityUnit && isMoneyMeaning(meaning) && !isTotalQuantity) return 'unitPrice';
  if (nameWords.length > 0 && !isTotalQuantity && meaning !== 'amount' && meaning !== 'fuel') return meaning;

  if (hasCurrency) return quantityUnit ? 'unitPrice' : 'total';
  if (quantityUnit && distanceUnit) return 'ignored';
  if (quantityUnit) return quantityUnit === 'kilowattHour' ? 'energy' : 'quantity';
  return distanceUnit ? 'mileage' : meaning;
}

export function findHeaderMeaning(header: string): HeaderMeaning | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  return MEANINGS_BY_KEY.get(toKey(header)) ?? findMeaningWithUnit(header);
}

/** Returns the index of `header` in `SYNONYM_KEYS`, ignoring its units. A header that is only a unit ranks last. */
function getSynonymRank(header: string): number {
  const nameKey = splitWords(header)
    .filter((word) => !isUnitWord(word))
    .join('');
  const ranks = [toKey(header), nameKey].map((key) => SYNONYM_KEYS.indexOf(key));
  return ranks.find((rank) => rank >= 0) ?? SYNONYM_KEYS.length;
}

/** Maps the headers that have one meaning. Of several for one field, it takes the best ranked, then the leftmost. */
export function mapNamedColumns(headers: string[]): ColumnMapping {
  const columns: ColumnMapping = {};
  const rankedHeaders = headers
    .map((header, columnIndex) => ({ header, columnIndex, rank: getSynonymRank(header) }))
    .sort((first, second) => first.rank - second.rank);
  for (const { header, columnIndex } of rankedHeaders) {
    const meaning = findHeaderMeaning(header);
    if (meaning && meaning !== 'ignored' && !isAmbiguousName(meaning)) columns[meaning] ??= columnIndex;
  }
  return columns;
}

/** Returns the index of the first header that equals `name`, ignoring case and punctuation. */
export function findColumnIndex(headers: string[], name: string): number | undefined {
  const columnIndex = headers.map(toKey).indexOf(toKey(name));
  return columnIndex < 0 ? undefined : columnIndex;
}
