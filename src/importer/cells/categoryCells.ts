import { createKeywordMatcher, indexSynonyms, toKey } from '../../domain/common/words';
import { EXPENSE_CATEGORY_LABELS, type ExpenseCategory } from '../../domain/expenses/expense';
import type { EnergyType } from '../../domain/fuel/energyType';
import categoryKeywords from '../data/categoryKeywords.json';
import valueSynonyms from '../data/valueSynonyms.json';

type RowType = keyof typeof valueSynonyms.rowTypes;

/** What the cell of a category column says about its row. */
export interface CategoryCell {
  category: ExpenseCategory | undefined;
  isReading: boolean;
  /** Whether the cell is only a word such as `Expense` or `Parking`, which is not worth keeping as a description. */
  isGeneric: boolean;
  skipReason: string | undefined;
}

const ROW_TYPES_BY_KEY = indexSynonyms(valueSynonyms.rowTypes);
const CATEGORY_LABEL_KEYS = Object.values(EXPENSE_CATEGORY_LABELS).map(toKey);
const NON_SPENDING_REASONS: Partial<Record<RowType, string>> = {
  income: 'It is income, not spending.',
  valuation: 'It is the vehicle’s value, not spending.',
};

// The keywords are listed in tiers, and the first match decides. Parts and repairs come before parking and fuel, so that
// `Parking sensor` and `Fuel pump` are service. Vague words come last, so that `Parking for work` is parking.
const RANKED_KEYWORDS = categoryKeywords.flatMap(
  (tier) => Object.entries(tier) as [ExpenseCategory, string[]][],
);
const matchKeywordRank = createKeywordMatcher(
  Object.fromEntries(RANKED_KEYWORDS.map(([, keywords], rank) => [rank, keywords])),
);

export function findNamedCategory(text: string): ExpenseCategory | undefined {
  return RANKED_KEYWORDS[Number(matchKeywordRank(text))]?.[0];
}

export const findNamedEnergyType = createKeywordMatcher<EnergyType>(valueSynonyms.energyTypes);

/** Returns the reason to skip the rows of a category or a section that is named `text`, if they are not spending. */
export function findNonSpendingReason(text: string): string | undefined {
  const rowType = ROW_TYPES_BY_KEY.get(toKey(text));
  return rowType && NON_SPENDING_REASONS[rowType];
}

export function parseCategoryCell(cell: string): CategoryCell {
  const key = toKey(cell);
  const rowType = ROW_TYPES_BY_KEY.get(key);
  return {
    category: findNamedCategory(cell),
    isReading: rowType === 'reading',
    isGeneric: rowType === 'expense' || CATEGORY_LABEL_KEYS.includes(key),
    skipReason: findNonSpendingReason(cell),
  };
}
