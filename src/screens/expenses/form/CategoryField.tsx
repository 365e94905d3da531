import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup } from '../../../components/ChipGroup';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../../../domain/expenses/expense';
import { getStoredUnit } from '../../../domain/fuel/fuelUnit';
import { useIsNarrowLayout } from '../../../theme/useScaledWidth';
import { getCategoryAppearance } from '../categoryAppearance';
import type { ExpenseEditor } from './useExpenseForm';

const COMMON_CATEGORIES: ExpenseCategory[] = ['fuel', 'service', 'parking'];

/** The common categories and the selected one as chips, and all categories in a sheet. */
export function CategoryField({ editor: { form, vehicle } }: { editor: ExpenseEditor }): ReactNode {
  const { field } = useController({ control: form.control, name: 'category' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = EXPENSE_CATEGORIES.map((value) => ({
    value,
    ...getCategoryAppearance(value, getStoredUnit(vehicle)),
  }));
  // On a narrow screen a third chip would push More out of view.
  const commonCategories = COMMON_CATEGORIES.slice(0, useIsNarrowLayout() ? 2 : 3);
  const chipCategories = commonCategories.includes(field.value)
    ? commonCategories
    : [...commonCategories.slice(0, -1), field.value];
  const selection = { label: 'Category', value: field.value, onChange: field.onChange };
  return (
    <>
      <ChipGroup
        {...selection}
        options={options.filter(({ value }) => chipCategories.includes(value))}
        onShowMore={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...selection} options={options} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
