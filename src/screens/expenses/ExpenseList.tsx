import { useCallback, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { listExpenseEntries, type ExpenseEntry, type ExpenseFilter } from '../../db/expenses/expenseQueries';
import { toCalendarMonth } from '../../domain/common/calendarDate';
import { sumByCurrency } from '../../domain/common/money';
import { joinDetails } from '../../domain/common/text';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useActiveVehicle, useSettings } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useAppNavigation } from '../../navigation/routes';
import { QueryView } from '../common/QueryView';
import { ExpenseFilterBar } from './ExpenseFilterBar';
import { ExpenseRow } from './ExpenseRow';

function NoExpensesState(): ReactNode {
  const navigation = useAppNavigation();
  const vehicle = useActiveVehicle();
  return (
    <EmptyState
      picture="expenses"
      title="No expenses yet"
      message="Log fuel, parking or a repair to see what driving costs you."
      action={
        vehicle
          ? {
              label: 'Add expense',
              icon: 'plus',
              onPress: () => navigation.navigate('ExpenseForm', { vehicleId: vehicle.id }),
            }
          : undefined
      }
    />
  );
}

interface ExpenseListProps extends Pick<ExpenseFilter, 'category' | 'searchText'> {
  /** Null lists the expenses of all vehicles. */
  vehicle: Vehicle | null;
  onFilterChange: (changes: ExpenseFilter) => void;
}

export function ExpenseList({ vehicle, category, searchText, onFilterChange }: ExpenseListProps): ReactNode {
  const { formatMoney, formatMonth } = useFormatter();
  const defaultCurrency = useSettings().currency;
  const vehicleId = vehicle?.id;
  const { query, loadNextPage } = usePagedQuery(
    useCallback(
      (sql, page) => listExpenseEntries(sql, { vehicleId, category, searchText }, page),
      [vehicleId, category, searchText],
    ),
  );

  function clearFilters(): void {
    onFilterChange({ category: undefined, searchText: undefined });
  }

  function renderEntries(entries: ExpenseEntry[]): ReactNode {
    if (entries.length === 0) {
      return (
        <ScreenScrollView>
          {category || searchText ? (
            <EmptyState
              icon="search"
              title="No matching expenses"
              message="Try another category or search word."
              action={{ label: 'Clear filters', variant: 'secondary', onPress: clearFilters }}
            />
          ) : (
            <NoExpensesState />
          )}
        </ScreenScrollView>
      );
    }
    return (
      <SectionedList
        items={entries}
        getItemKey={({ expense }) => expense.id}
        getSectionKey={({ expense }) => toCalendarMonth(expense.date)}
        getSectionHeader={(month, { monthTotals }) => {
          const totals = sumByCurrency(monthTotals, vehicle?.currency ?? defaultCurrency);
          return { title: formatMonth(month, 'longWithYear'), value: joinDetails(totals.map(formatMoney)) };
        }}
        renderRow={(entry) => <ExpenseRow entry={entry} showsVehicle={vehicle === null} />}
        scrollResetKey={joinDetails([category, searchText])}
        onEndReached={loadNextPage}
      />
    );
  }

  return (
    <>
      <ExpenseFilterBar
        vehicle={vehicle}
        category={category}
        onCategoryChange={(value) => onFilterChange({ category: value })}
        searchText={searchText}
        onSearchTextChange={(value) => onFilterChange({ searchText: value })}
      />
      <QueryView query={query}>{renderEntries}</QueryView>
    </>
  );
}
