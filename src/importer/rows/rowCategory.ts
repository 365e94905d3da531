import { createKeywordMatcher, indexSynonyms, splitWords, toKey } from '../../domain/common/words';
import type { ExpenseCategory } from '../../domain/expenses/expense';
import valueSynonyms from '../data/valueSynonyms.json';
import {
  FILL_QUANTITY_FIELDS,
  getCell,
  hasAnyField,
  type FieldReader,
  type SourceTable,
} from '../sourceFile';
import type { ImportRow } from './importRow';

const ROW_TYPES_BY_KEY = indexSynonyms(valueSynonyms.rowTypes);
const FUEL_WORDS = new Set(valueSynonyms.fuelWords.map(toKey));
const matchCategory = createKeywordMatcher(valueSynonyms.categories);

/** Only a text that consists of fuel words is fuel: `Fuel pump` is not. */
function findNamedCategory(text: string): ExpenseCategory | undefined {
  const words = splitWords(text);
  return words.length > 0 && words.every((word) => FUEL_WORDS.has(word)) ? 'fuel' : matchCategory(text);
}

/** Returns the category that the columns of `table` imply for a row that names none. */
export function findTableCategory({ columns, headers }: SourceTable): ExpenseCategory | undefined {
  const hasFuelTotal = splitWords(getCell(headers, columns.total)).some((word) => FUEL_WORDS.has(word));
  const hasFuelPrice =
    hasAnyField(columns, ['unitPrice', 'unitPriceCents']) && !hasAnyField(columns, ['title']);
  if (
    hasFuelTotal ||
    hasFuelPrice ||
    hasAnyField(columns, [...FILL_QUANTITY_FIELDS, 'fullTank', 'partialFill'])
  )
    return 'fuel';
  return hasAnyField(columns, ['odometer']) && hasAnyField(columns, ['title']) ? 'service' : undefined;
}

/** Returns undefined when neither the row nor its table indicates a category. */
export function findRowCategory(
  readCell: FieldReader,
  { amountHundredths, quantity }: Pick<ImportRow, 'amountHundredths' | 'quantity'>,
  tableCategory: ExpenseCategory | undefined,
): ExpenseCategory | 'reading' | 'income' | undefined {
  const categoryText = readCell('category');
  const rowType = ROW_TYPES_BY_KEY.get(toKey(categoryText));
  if (rowType === 'income' || (rowType === 'reading' && amountHundredths === null)) return rowType;

  const category =
    findNamedCategory(categoryText) ??
    (quantity ? 'fuel' : findNamedCategory(readCell('title') || readCell('serviceItems')));
  if (category || categoryText) return category ?? 'other';
  return tableCategory === 'service' ? tableCategory : (findNamedCategory(readCell('note')) ?? tableCategory);
}

/** Returns whether `categoryText` says no more than `category` does. */
export function isGenericCategoryText(categoryText: string, category: string): boolean {
  const key = toKey(categoryText);
  return key === category || ROW_TYPES_BY_KEY.get(key) === 'expense';
}
