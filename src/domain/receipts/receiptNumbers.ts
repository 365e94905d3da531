import { isDateText } from '../common/dateText';
import type { CurrencyCode } from '../common/money';
import { parseNumberInput } from '../common/numberInput';
import { findUnits, isCurrencyWord } from '../common/unitNames';
import { toKey } from '../common/words';
import { DATE_PATTERN, TIME_PATTERN } from './receiptDate';

/** A receipt rarely says which gallon it means. */
export type ReceiptUnit = 'liter' | 'gallon' | 'kilowattHour' | 'kilogram';

export interface ReceiptNumber {
  value: number;
  fractionDigitCount: number;
  /** Whether the number is an integer with digit grouping, as in `175.001` pesos. */
  isGrouped: boolean;
  /** Whether a minus sign precedes the number. `value` is always positive. */
  isNegative: boolean;
  rowIndex: number;
  /** The offset in the row. The readings of one printed number share it. */
  offset: number;
  /** The unit after the number, as in `31.69 L`. */
  unit: ReceiptUnit | null;
  /** The unit that the number is a price of, as in `1.759 EUR/L`. */
  priceUnit: ReceiptUnit | null;
  /** Whether a currency is printed beside the number, including an ambiguous one such as `$`. */
  hasCurrency: boolean;
  currency: CurrencyCode | null;
}

const CONTEXT_LENGTH = 16;
const SPLIT_DECIMAL_PATTERN = /(?<=\d)(?: ([.,]) ?|([.,]) )(?=\d{2,3}(?![.,]?\d))/g;
const PERCENTAGE_PATTERN = /(?<![\d.,])\d{1,3}(?:[.,]\d{1,3})? ?%/g;
const NUMBER_PATTERN = /\d+(?:[.,'’]\d+)*/g;
const SPACE_GROUPED_PATTERN = /(?<![\d.,]|\d )\d{1,3}(?: \d{3}){1,2}(?:[.,]\d{2})?(?![.,]?\d)/g;
const PREVIOUS_WORD_PATTERN = /(\p{L}+|\p{Sc})[\s:.)]*$/u;
const NEXT_WORD_PATTERN = /^(?:[.,]-?)?\s*(\p{L}+|\p{Sc})/u;
/** In `15.278 $ 1.289`, the currency belongs to the second number. */
const NEXT_PREFIX_PATTERN = /^\s+(?:\p{L}+|\p{Sc}) ?\d/u;
const PRICE_UNIT_PATTERN = /^\s*[\p{L}\p{Sc}]{0,4}\s*(?:\/|per )\s*(\p{L}+)/iu;
/** The `l` of `EUR/l`, recognized as a similar character. */
const MISREAD_LITER_PATTERN = /(?<=[\p{L}\p{Sc}]\/)[1I|](?![\p{L}\d])/gu;
const MINUS_SIGN_PATTERN = /(?:^|[\s\p{Sc}])[-−]\p{Sc}?$/u;

export function findReceiptUnit(text: string): ReceiptUnit | null {
  const { quantityUnit = null } = findUnits(text);
  return quantityUnit === 'usGallon' || quantityUnit === 'ukGallon' ? 'gallon' : quantityUnit;
}

/** `G` means gallons after `digits` with three decimals, and grams otherwise. */
function findUnitAfter(digits: string, word: string): ReceiptUnit | null {
  return word === 'G' && /[.,]\d{3}$/.test(digits) ? 'gallon' : findReceiptUnit(word);
}

/** Returns two readings for text such as `10,368`, which is gallons on one row and pesos on the next. */
function listReadings(digits: string): Pick<ReceiptNumber, 'value' | 'fractionDigitCount'>[] {
  const result = parseNumberInput(digits);
  if (result.status === 'invalid') return [];
  if (result.status === 'parsed') return result.value > 0 ? [result] : [];
  return [
    { value: result.decimalValue, fractionDigitCount: 3 },
    { value: result.groupedValue, fractionDigitCount: 0 },
  ];
}

/** Returns each reading of the non-zero numbers in `row`, apart from dates, times and percentages. */
export function listNumbers(row: string, rowIndex: number): ReceiptNumber[] {
  const text = row
    .replace(DATE_PATTERN, (match) => (isDateText(match) ? ' ' : match))
    .replace(TIME_PATTERN, ' ')
    .replace(SPLIT_DECIMAL_PATTERN, '$1$2')
    .replace(MISREAD_LITER_PATTERN, 'l')
    .replace(PERCENTAGE_PATTERN, ' ');

  return [...text.matchAll(NUMBER_PATTERN), ...text.matchAll(SPACE_GROUPED_PATTERN)].flatMap((match) => {
    const offset = match.index;
    const endOffset = offset + match[0].length;
    const prefix = text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
    const suffix = text.slice(endOffset, endOffset + CONTEXT_LENGTH);

    const previousWord = PREVIOUS_WORD_PATTERN.exec(prefix)?.[1] ?? '';
    const nextWord = NEXT_WORD_PATTERN.exec(suffix)?.[1] ?? '';
    const ownWords = NEXT_PREFIX_PATTERN.test(suffix) ? [previousWord] : [previousWord, nextWord];
    const currencyWords = ownWords.filter((word) => isCurrencyWord(toKey(word)));
    const context = {
      isNegative: MINUS_SIGN_PATTERN.test(prefix),
      rowIndex,
      offset,
      unit: findUnitAfter(match[0], nextWord),
      priceUnit: findUnitAfter(match[0], PRICE_UNIT_PATTERN.exec(suffix)?.[1] ?? ''),
      hasCurrency: currencyWords.length > 0,
      currency: findUnits(currencyWords.join(' ')).currency ?? null,
    };
    return listReadings(match[0]).map(({ value, fractionDigitCount }) => ({
      value,
      fractionDigitCount,
      isGrouped: fractionDigitCount === 0 && /\D/.test(match[0]),
      ...context,
    }));
  });
}
