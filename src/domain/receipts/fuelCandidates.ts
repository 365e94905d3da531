import vocabulary from '../../data/receiptVocabulary.json';
import type { CurrencyCode } from '../common/money';
import { createKeywordMatcher } from '../common/words';
import { MAX_FILL_QUANTITY } from '../expenses/expense';
import { findReceiptUnit, type ReceiptNumber, type ReceiptUnit } from './receiptNumbers';
import type { ReceiptRow } from './receiptRow';
import { hasWholeAmounts, listAmounts } from './receiptTotal';

/** A number that can be the fuel's quantity or unit price. `score` is the evidence for that role. */
export interface FuelCandidate extends ReceiptNumber {
  score: number;
}

export interface FuelCandidates {
  quantities: FuelCandidate[];
  prices: FuelCandidate[];
  amounts: ReceiptNumber[];
}

/** `format` is weak evidence, which only tells the two factors of a product apart. */
export const ROLE_SCORES = { unit: 6, label: 4, format: 1 };

// These bound the search for quantity × price = amount, which tries each combination.
const MAX_CANDIDATE_COUNT = 30;
const MAX_AMOUNT_COUNT = 100;

const findFuelLabel = createKeywordMatcher(vocabulary.fuelLabels);

/** Returns the role that the words of a row give its numbers: `Price/Gal` or `Gallons`. */
function findRowRole(text: string, unit: ReceiptUnit | null): 'quantity' | 'unitPrice' | undefined {
  const label = findFuelLabel(text);
  if (label || !unit) return label;
  return text.includes('/') ? 'unitPrice' : 'quantity';
}

/** Returns whether the `header` of a table puts the quantity before the price, or null when it lacks either. */
export function isQuantityFirst(header: string): boolean | null {
  const roles = header.split(/\s/).map((word) => findRowRole(word, findReceiptUnit(word)));
  if (!roles.includes('quantity') || !roles.includes('unitPrice')) return null;
  return roles.indexOf('quantity') < roles.indexOf('unitPrice');
}

function listRowQuantities({ text, numbers }: ReceiptRow, currency: CurrencyCode): FuelCandidate[] {
  const rowUnit = findReceiptUnit(text);
  const hasLabel = findRowRole(text, rowUnit) === 'quantity' && !numbers.some(({ unit }) => unit);
  return numbers.flatMap((number) => {
    const { value, fractionDigitCount, unit, priceUnit, hasCurrency } = number;
    if (value > MAX_FILL_QUANTITY || priceUnit) return [];
    // A pump meters two or three decimals; `2 L` is more often a bottle.
    if (unit) return { ...number, score: fractionDigitCount >= 2 ? ROLE_SCORES.unit : ROLE_SCORES.label };
    if (fractionDigitCount === 0 || hasCurrency) return [];
    if (hasLabel) return { ...number, unit: rowUnit, score: ROLE_SCORES.label };
    if (fractionDigitCount === 1) return [];
    const exceedsAnyPrice = value >= 10 && vocabulary.singleDigitPriceCurrencies.includes(currency);
    return { ...number, score: exceedsAnyPrice ? ROLE_SCORES.format : 0 };
  });
}

function listRowPrices({ text, numbers }: ReceiptRow, currency: CurrencyCode): FuelCandidate[] {
  const rowUnit = findReceiptUnit(text);
  const hasLabel = findRowRole(text, rowUnit) === 'unitPrice' && !numbers.some(({ priceUnit }) => priceUnit);
  return numbers.flatMap((number) => {
    const { fractionDigitCount, priceUnit, hasCurrency } = number;
    if (fractionDigitCount === 0 && !hasWholeAmounts(currency) && (number.isGrouped || !priceUnit)) return [];
    if (priceUnit) return { ...number, score: ROLE_SCORES.unit };
    if (hasLabel) return { ...number, priceUnit: rowUnit, score: ROLE_SCORES.label };
    return {
      ...number,
      score: hasCurrency ? ROLE_SCORES.format : 0,
    };
  });
}

/** Adds the reading in cents of a price such as `142.9p`. */
function listPriceReadings(price: FuelCandidate): FuelCandidate[] {
  const canBeCents =
    price.value >= 10 && (price.fractionDigitCount === 1 || price.score >= ROLE_SCORES.label);
  return canBeCents ? [price, { ...price, value: Number((price.value / 100).toFixed(6)) }] : [price];
}

function selectStrongest(candidates: FuelCandidate[]): FuelCandidate[] {
  return candidates.sort((first, second) => second.score - first.score).slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the printed amounts, and `total` before each discount, which a receipt may leave unprinted. */
function listFuelAmounts(rows: ReceiptRow[], currency: CurrencyCode, total: number | null): ReceiptNumber[] {
  return rows
    .flatMap((row) => {
      const amounts = listAmounts(row, currency);
      if (row.amountLabel !== 'discount') return amounts;
      return total === null
        ? []
        : amounts.map((discount) => ({ ...discount, value: total + discount.value }));
    })
    .slice(0, MAX_AMOUNT_COUNT);
}

export function listFuelCandidates(
  rows: ReceiptRow[],
  currency: CurrencyCode,
  total: number | null,
): FuelCandidates {
  // Engine oil is also sold by the liter, and a discount is also given by the gallon.
  const itemRows = rows.filter(
    ({ numbers, category, amountLabel }) =>
      numbers.length > 0 && category !== 'service' && amountLabel !== 'discount',
  );
  return {
    quantities: selectStrongest(itemRows.flatMap((row) => listRowQuantities(row, currency))),
    prices: selectStrongest(
      itemRows.flatMap((row) => listRowPrices(row, currency)).flatMap(listPriceReadings),
    ),
    amounts: listFuelAmounts(rows, currency, total),
  };
}
