import type { ExpenseCategory } from '../domain/expenses/expense';
import type { ImportRow } from './rows/importRow';

interface CategoryGuess {
  text: string;
  category: ExpenseCategory;
  rowCount: number;
}

/** Returns each distinct `categoryText` of `rows` with its category, the most frequent first. */
export function listCategoryGuesses(rows: ImportRow[]): CategoryGuess[] {
  const guesses = new Map<string, CategoryGuess>();
  for (const { categoryText: text, category } of rows) {
    if (text === '' || category === 'reading') continue;
    guesses.set(text, { text, category, rowCount: (guesses.get(text)?.rowCount ?? 0) + 1 });
  }
  return [...guesses.values()].sort((first, second) => second.rowCount - first.rowCount);
}
