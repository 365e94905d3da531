import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { SearchField } from '../../components/form/SearchField';
import { IconButton } from '../../components/IconButton';
import type { Option } from '../../components/option';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../../domain/expenses/expense';
import { getStoredUnit } from '../../domain/fuel/fuelUnit';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { SPACING } from '../../theme/metrics';
import { getCategoryAppearance } from './categoryAppearance';

interface ExpenseFilterBarProps {
  vehicle: Vehicle | null;
  category: ExpenseCategory | undefined;
  onCategoryChange: (category: ExpenseCategory | undefined) => void;
  /** Undefined while the search field is closed. */
  searchText: string | undefined;
  onSearchTextChange: (searchText: string | undefined) => void;
}

export function ExpenseFilterBar({
  vehicle,
  category,
  onCategoryChange,
  searchText,
  onSearchTextChange,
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
        onChange={(value) => onCategoryChange(value === 'all' ? undefined : value)}
        leading={
          <IconButton
            icon={isSearchOpen ? 'times' : 'search'}
            accessibilityLabel={isSearchOpen ? 'Close search' : 'Search'}
            onPress={() => onSearchTextChange(isSearchOpen ? undefined : '')}
          />
        }
      />
      {isSearchOpen && (
        <SearchField
          label="Search expenses"
          initialText={searchText}
          autoFocus={searchText === ''}
          onSearch={onSearchTextChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.medium, paddingHorizontal: SPACING.large, paddingBottom: SPACING.medium },
});
