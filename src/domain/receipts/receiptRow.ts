import vocabulary from '../../data/receiptVocabulary.json';
import { createKeywordMatcher } from '../common/words';
import { findReceiptUnit, listNumbers, type ReceiptNumber } from './receiptNumbers';

export type AmountLabel = keyof typeof vocabulary.amountLabels;
export type ReceiptCategory = keyof typeof vocabulary.categories;
export type ReceiptFuel = keyof typeof vocabulary.fuels;

/** One printed row, with its numbers and the meaning of its keywords. */
export interface ReceiptRow {
  text: string;
  numbers: ReceiptNumber[];
  amountLabel: AmountLabel | undefined;
  category: ReceiptCategory | undefined;
  fuel: ReceiptFuel | undefined;
}

// The first matching group wins, so the vocabulary lists `tax` before `total` and `service` before `fuel`.
const findAmountLabel = createKeywordMatcher(vocabulary.amountLabels);
const findCategory = createKeywordMatcher(vocabulary.categories);
const findFuel = createKeywordMatcher(vocabulary.fuels);

export function parseRows(texts: string[]): ReceiptRow[] {
  return texts.map((text, rowIndex) => {
    const numbers = listNumbers(text, rowIndex);
    const amountLabel = findAmountLabel(text.replace(/\d+/g, ' '));
    // `Total kWh 42.31` is not money.
    const isQuantityTotal =
      amountLabel === 'total' && numbers.length === 1 && !numbers[0]?.hasCurrency && findReceiptUnit(text);
    const fuel = findFuel(text);
    const category = findCategory(text) ?? (fuel && 'fuel');
    return { text, numbers, amountLabel: isQuantityTotal ? 'other' : amountLabel, category, fuel };
  });
}
