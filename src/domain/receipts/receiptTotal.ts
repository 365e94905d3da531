import vocabulary from '../../data/receiptVocabulary.json';
import { getCurrencyFractionDigits, toHundredths, type CurrencyCode } from '../common/money';
import { getUniqueValue, listBest } from './candidates';
import type { ReceiptNumber } from './receiptNumbers';
import type { AmountLabel, ReceiptRow } from './receiptRow';

/** Longer numbers are identifiers. */
const MAX_PRINTED_AMOUNT = 99_999_999;

/** The evidence that a row's amount is the total. A label that rules it out scores 0. */
const LABEL_SCORES: Record<AmountLabel, number> = {
  grandTotal: 8,
  inclusiveTotal: 5,
  total: 5,
  payment: 3,
  cash: 1,
  deposit: 0,
  discount: 0,
  tax: 0,
  other: 0,
};
const SCORES = { unlabelledRow: 1, unlabelledMoneyRow: 2, largestAmount: 1, sumOfPrintedAmounts: 3 };
const MIN_TOTAL_SCORE = 3;

/** A word that is longer than a currency code. */
const WORD_PATTERN = /\p{L}{4}/u;

/** Returns whether receipts in `currency` commonly print amounts without decimals. */
export function hasWholeAmounts(currency: CurrencyCode): boolean {
  return getCurrencyFractionDigits(currency) === 0 || vocabulary.wholeAmountCurrencies.includes(currency);
}

function getRowScore({ amountLabel, numbers }: ReceiptRow): number {
  if (amountLabel) return LABEL_SCORES[amountLabel];
  return numbers.some(({ hasCurrency }) => hasCurrency) ? SCORES.unlabelledMoneyRow : SCORES.unlabelledRow;
}

/** Returns the numbers of `row` that are written like money. A bare integer can be a year or an identifier. */
export function listAmounts(row: ReceiptRow, currency: CurrencyCode): ReceiptNumber[] {
  const isTotalRow = getRowScore(row) >= LABEL_SCORES.total;
  return row.numbers.filter(({ value, fractionDigitCount, hasCurrency, isGrouped, unit, priceUnit }) => {
    if (unit || priceUnit || value > MAX_PRINTED_AMOUNT) return false;
    if (fractionDigitCount > 0) return fractionDigitCount === 2;
    if (hasWholeAmounts(currency)) return hasCurrency || isGrouped || isTotalRow;
    return hasCurrency && isTotalRow && row.numbers.length === 1;
  });
}

/** Ignores a code beside a bare integer, because `RON 95` is an octane rating. */
function listCurrencies({ numbers }: ReceiptRow): CurrencyCode[] {
  const amounts = numbers.filter(({ fractionDigitCount, isGrouped }) => fractionDigitCount > 0 || isGrouped);
  return [...new Set(amounts.flatMap(({ currency }) => currency ?? []))];
}

/** Returns the currency beside the total or, failing that, the only one that is printed more than once. */
export function findPrintedCurrency(rows: ReceiptRow[]): CurrencyCode | null {
  const totalCurrencies = rows.filter((row) => getRowScore(row) >= MIN_TOTAL_SCORE).flatMap(listCurrencies);
  if (totalCurrencies.length > 0) return getUniqueValue(totalCurrencies);
  return getUniqueValue(
    rows.flatMap(listCurrencies).filter((code, index, codes) => codes.indexOf(code) < index),
  );
}

/** Returns the largest amount of each row that has one: the gross, in a row of net, tax and gross columns. */
function listRowAmounts(rows: ReceiptRow[], currency: CurrencyCode): { row: ReceiptRow; value: number }[] {
  const rowAmounts = rows.map((row) => {
    const amounts = listAmounts(row, currency).filter(({ isNegative }) => !isNegative);
    return { row, value: Math.max(0, ...amounts.map(({ value }) => value)) };
  });
  const bareValues = rowAmounts.map(({ row, value }) =>
    row.amountLabel || WORD_PATTERN.test(row.text) ? 0 : value,
  );
  return rowAmounts
    .map(({ row, value }, index) => {
      if (value > 0 || getRowScore(row) < MIN_TOTAL_SCORE) return { row, value };
      // On curled paper, a label's amount is in the row above or below.
      return { row, value: Math.max(bareValues[index - 1] ?? 0, bareValues[index + 1] ?? 0) };
    })
    .filter(({ value }) => value > 0);
}

function differsInOneDigit(first: number, second: number): boolean {
  const [firstDigits, secondDigits] = [first.toFixed(2), second.toFixed(2)];
  if (firstDigits.length !== secondDigits.length) return false;
  return [...firstDigits].filter((digit, index) => digit !== secondDigits[index]).length === 1;
}

/** Returns the amount with the most evidence of being the total, or null when it has too little or ties. */
export function findTotal(rows: ReceiptRow[], currency: CurrencyCode): number | null {
  const amounts = listRowAmounts(rows, currency);
  const printedHundredths = new Set(amounts.map(({ value }) => toHundredths(value)));
  // A total is its net amount plus tax, or its balance plus a deposit.
  const addendHundredths = amounts
    .filter(({ row }) => row.amountLabel === 'tax' || row.amountLabel === 'deposit')
    .map(({ value }) => toHundredths(value));

  const rowScoresByValue = new Map<number, number>();
  for (const { row, value } of amounts) {
    if (getRowScore(row) > 0)
      rowScoresByValue.set(value, (rowScoresByValue.get(value) ?? 0) + getRowScore(row));
  }
  const largestValue = Math.max(...rowScoresByValue.keys());
  const candidates = [...rowScoresByValue].map(([value, rowScore]) => {
    const hundredths = toHundredths(value);
    const isSum = addendHundredths.some(
      (addend) => hundredths - addend !== addend && printedHundredths.has(hundredths - addend),
    );
    const score =
      rowScore +
      (value === largestValue ? SCORES.largestAmount : 0) +
      (isSum ? SCORES.sumOfPrintedAmounts : 0);
    return { value, score, isSum };
  });
  const [best, ...tiedCandidates] = listBest(candidates);
  if (!best || best.score < MIN_TOTAL_SCORE || tiedCandidates.length > 0) return null;
  // When two readings of the total disagree in one digit, being the larger is no evidence.
  const hasMisreading = candidates.some(
    ({ value, score }) => score >= best.score - SCORES.largestAmount && differsInOneDigit(value, best.value),
  );
  return hasMisreading && !best.isSum ? null : best.value;
}
