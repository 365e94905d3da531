import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { SearchField } from '../../components/form/SearchField';
import { IconButton } from '../../components/IconButton';
import type { Option } from '../../components/option';
import type { ExpenseFilter } from '../../db/expenses/expenseQueries';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../../domain/expenses/expense';
import { getStoredUnit } from '../../domain/fuel/fuelUnit';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { SPACING } from '../../theme/metrics';
import { getCategoryAppearance } from './categoryAppearance';

interface ExpenseFilterBarProps {
  vehicle: Vehicle | null;
  category: ExpenseCategory | undefined;
  /** Undefined while the search field is closed. */
  searchText: string | undefined;
  onFilterChange: (changes: ExpenseFilter) => void;
}

export function ExpenseFilterBar({
  vehicle,
  category,
  searchText,
  onFilterChange,
}: ExpenseFilterBarProps): ReactNode {
  const isSearchOpen = searchText !== undefined;
  const options: Option<ExpenseCategory | 'all'>[] = [
    { value: 'all', label: 'All' },
    ...EXPENSE_CATEGORIES.map((value) => ({
      value,
      label: getCategoryAppearance(value, vehicle && getStoredUnit(vehicle)).label,
    })),
  ];

  return (
    <View style={styles.bar}>
      <ChipGroup
        label="Category"
        options={options}
        value={category ?? 'all'}
        onChange={(value) => onFilterChange({ category: value === 'all' ? undefined : value })}
        leading={
          <IconButton
            icon={isSearchOpen ? 'times' : 'search'}
            accessibilityLabel={isSearchOpen ? 'Close search' : 'Search'}
            onPress={() => onFilterChange({ searchText: isSearchOpen ? undefined : '' })}
          />
        }
      />
      {isSearchOpen && (
        <SearchField
          label="Search expenses"
          initialText={searchText}
          autoFocus={searchText === ''}
          onSearch={(text) => onFilterChange({ searchText: text })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.medium, paddingHorizontal: SPACING.large, paddingBottom: SPACING.medium },
});
