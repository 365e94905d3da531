import { findUnits, isCurrencyWord, isUnitWord } from '../../domain/common/unitNames';
import { indexSynonyms, separateWords, splitWords, toKey } from '../../domain/common/words';
import ambiguousHeaders from '../data/ambiguousHeaders.json';
import headerSynonyms from '../data/headerSynonyms.json';
import type { ColumnMapping } from '../sourceFile';

/** A name that has several meanings, between which the column's values decide. */
export type AmbiguousName = keyof typeof ambiguousHeaders;
type HeaderMeaning = keyof typeof headerSynonyms | AmbiguousName;

const MAX_HEADER_LENGTH = 80;
const MEANINGS_BY_KEY = indexSynonyms<HeaderMeaning>({ ...headerSynonyms, ...ambiguousHeaders });
const SYNONYM_KEYS = [...MEANINGS_BY_KEY.keys()];
const RATE_PATTERN = /\/|\b(?:per|pro|por|par)\b/i;

export function isMoneyMeaning(meaning: HeaderMeaning | undefined): boolean {
  return meaning === 'total' || meaning === 'cost' || meaning === 'price';
}

function isAmbiguousName(meaning: HeaderMeaning): meaning is AmbiguousName {
  return meaning in ambiguousHeaders;
}

/** Returns the meaning of a header that includes a unit, such as `Odo (km)`, `Price/Gal` or `Liters`. */
function findMeaningWithUnit(header: string): HeaderMeaning | undefined {
  const text = separateWords(header);
  const { distanceUnit, quantityUnit } = findUnits(text);
  const hasCurrency = splitWords(text).some(isCurrencyWord);
  if (RATE_PATTERN.test(text) && (distanceUnit || text.includes('100'))) return 'ignored';
  if (RATE_PATTERN.test(text) && quantityUnit) return 'unitPrice';

  const nameWords = splitWords(text.replace(/\(.*?\)|\[.*?]/g, ' ')).filter((word) => !isUnitWord(word));
  const meaning = MEANINGS_BY_KEY.get(nameWords.join(''));
  if (quantityUnit && isMoneyMeaning(meaning)) return 'unitPrice';
  if (nameWords.length > 0 && meaning !== 'amount' && meaning !== 'fuel') return meaning;

  if (hasCurrency) return quantityUnit ? 'unitPrice' : 'total';
  if (quantityUnit && distanceUnit) return 'ignored';
  if (quantityUnit) return quantityUnit === 'kilowattHour' ? 'energy' : 'quantity';
  return distanceUnit ? 'mileage' : meaning;
}

export function findHeaderMeaning(header: string): HeaderMeaning | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  return MEANINGS_BY_KEY.get(toKey(header)) ?? findMeaningWithUnit(header);
}

/** Returns the position of `header` among the synonyms, ignoring its units. A bare unit ranks last. */
function getSynonymRank(header: string): number {
  const nameKey = splitWords(header)
    .filter((word) => !isUnitWord(word))
    .join('');
  const ranks = [toKey(header), nameKey].map((key) => SYNONYM_KEYS.indexOf(key));
  return ranks.find((rank) => rank >= 0) ?? SYNONYM_KEYS.length;
}

/** Maps the headers that have one meaning. The earlier synonym wins, then the earlier column. */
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
