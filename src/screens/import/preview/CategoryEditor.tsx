import { useState, type ReactNode } from 'react';
import { createOptions } from '../../../components/option';
import { SelectRow } from '../../../components/SelectRow';
import { TextButton } from '../../../components/TextButton';
import { EXPENSE_CATEGORIES, EXPENSE_CATEGORY_LABELS } from '../../../domain/expenses/expense';
import { listCategoryGuesses } from '../../../importer/categoryGuesses';
import type { CorrectionProps } from './correctionProps';
import { ExpandableGroup } from './ExpandableGroup';

const PAGE_ROW_COUNT = 25;

/** Lists each text from which a category was guessed. A correction applies to all rows with that text. */
export function CategoryEditor({ preview, onChange }: CorrectionProps): ReactNode {
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  const guesses = listCategoryGuesses(preview.rows);
  if (guesses.length === 0) return null;
  return (
    <ExpandableGroup title="Categories" caption={`${guesses.length} guessed from the text`} icon="tags">
      {guesses.slice(0, rowLimit).map(({ text, category }) => (
        <SelectRow
          key={text}
          label={text}
          options={createOptions(EXPENSE_CATEGORIES, EXPENSE_CATEGORY_LABELS)}
          value={category}
          onChange={(value) => onChange({ categories: new Map(preview.answers.categories).set(text, value) })}
        />
      ))}
      {guesses.length > rowLimit && (
        <TextButton
          label="Show more"
          icon="chevron-down"
          isPadded
          onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
        />
      )}
    </ExpandableGroup>
  );
}
