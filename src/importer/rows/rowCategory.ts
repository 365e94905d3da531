import type { ExpenseCategory } from '../../domain/expenses/expense';
import { findNamedCategory } from '../cells/categoryCells';
import { FILL_QUANTITY_FIELDS, getCell, hasAnyField, type SourceTable } from '../sourceFile';
import { truncateText, type ImportRow } from './importRow';
import type { RowContext } from './rowContext';

/** Only the start of a long note says what the row is about. Later words would cause wrong guesses. */
const MAX_NOTE_GUESS_LENGTH = 80;

interface CategoryMatch {
  /** Undefined when neither the row nor its table indicates a category. */
  category: ImportRow['category'] | undefined;
  /** The text from which `category` was guessed, or an empty string when it is no guess. */
  categoryText: string;
}

/** Returns the category that the columns of `table` imply for a row that names none. */
export function findTableCategory({ columns, headers }: SourceTable): ExpenseCategory | undefined {
  const hasFuelTotal = findNamedCategory(getCell(headers, columns.total)) === 'fuel';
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

/** Decides by the category cell, else by a fuel quantity, else by the description, the note or `tableCategory`. */
export function findRowCategory(
  { cells, parsers }: RowContext,
  { amountHundredths, quantity }: Pick<ImportRow, 'amountHundredths' | 'quantity'>,
  tableCategory: ExpenseCategory | undefined,
): CategoryMatch {
  const { category, isGeneric, isReading } = parsers.parseCategory(cells.category);
  if (isReading && !amountHundredths) return { category: 'reading', categoryText: '' };
  if (category) return { category, categoryText: isGeneric ? '' : cells.category };
  if (quantity) return { category: 'fuel', categoryText: '' };

  // In a list of services, a note such as `Smelled of petrol` does not make the row a fill.
  const note =
    cells.category || tableCategory === 'service' ? '' : truncateText(cells.note, MAX_NOTE_GUESS_LENGTH);
  const text = [cells.title, cells.serviceItems, note].find(parsers.findCategory);
  if (text) return { category: parsers.findCategory(text), categoryText: text };
  return {
    category: cells.category ? 'other' : tableCategory,
    categoryText: isGeneric ? '' : cells.category,
  };
}
