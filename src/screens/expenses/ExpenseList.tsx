import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import {
  hasExpenses,
  listExpenseEntries,
  type ExpenseEntry,
  type ExpenseFilter,
} from '../../db/expenses/expenseQueries';
import { listRecurringExpenses } from '../../db/recurring/recurringExpenseRepository';
import { toCalendarMonth } from '../../domain/common/calendarDate';
import { sumByCurrency } from '../../domain/common/money';
import { joinDetails } from '../../domain/common/text';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useSettings } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import { SPACING } from '../../theme/metrics';
import { QueryView } from '../common/QueryView';
import { RecurringExpensesLink } from '../recurring/RecurringExpensesLink';
import { ExpenseFilterBar } from './ExpenseFilterBar';
import { ExpenseRow } from './ExpenseRow';
import { NoExpensesState } from './NoExpensesState';

interface ExpenseListProps extends Pick<ExpenseFilter, 'category' | 'searchText'> {
  /** Null lists the expenses of all vehicles. */
  vehicle: Vehicle | null;
  onFilterChange: (changes: ExpenseFilter) => void;
}

function MatchingExpenses({
  vehicle,
  category,
  searchText,
  onFilterChange,
  query,
  loadNextPage,
  hasRecurringExpenses,
}: ExpenseListProps & PagedQuery<ExpenseEntry> & { hasRecurringExpenses: boolean }): ReactNode {
  const { formatMoney, formatMonth } = useFormatter();
  const defaultCurrency = useSettings().currency;
  const primaryCurrency = vehicle?.currency ?? defaultCurrency;
  const vehicleId = vehicle?.id;

  function clearFilters(): void {
    onFilterChange({ category: undefined, searchText: undefined });
  }

  function getMonthHeader(month: string, { monthTotals }: ExpenseEntry): { title: string; value: string } {
    const totals = sumByCurrency(monthTotals, primaryCurrency);
    return { title: formatMonth(month, 'longWithYear'), value: joinDetails(totals.map(formatMoney)) };
  }

  function renderRow(entry: ExpenseEntry): ReactNode {
    return <ExpenseRow entry={entry} showsVehicle={!vehicleId} />;
  }

  const header =
    hasRecurringExpenses && !category && searchText === undefined ? (
      <View style={styles.header}>
        <RecurringExpensesLink vehicleId={vehicleId} />
      </View>
    ) : undefined;

  return (
    <QueryView query={query}>
      {(entries) =>
        entries.length > 0 ? (
          <SectionedList
            items={entries}
            header={header}
            getItemKey={({ id }) => id}
            getSectionKey={({ expense }) => toCalendarMonth(expense.date)}
            getSectionHeader={getMonthHeader}
            renderRow={renderRow}
            scrollResetKey={joinDetails([category, searchText])}
            onEndReached={loadNextPage}
          />
        ) : (
          <ScreenScrollView>
            <EmptyState
              icon="search"
              title="No matching expenses"
              message="Try another category, or a word from a note, workshop or job."
              action={{ label: 'Clear filters', variant: 'secondary', onPress: clearFilters }}
            />
          </ScreenScrollView>
        )
      }
    </QueryView>
  );
}

export function ExpenseList(props: ExpenseListProps): ReactNode {
  const { vehicle, category, searchText, onFilterChange } = props;
  const vehicleId = vehicle?.id;
  const query = useQuery(
    useCallback(
      async (sql) => ({
        isEmpty: !(await hasExpenses(sql, { vehicleId })),
        hasRecurringExpenses: (await listRecurringExpenses(sql, vehicleId)).length > 0,
      }),
      [vehicleId],
    ),
  );

  const pagedQuery = usePagedQuery(
    useCallback(
      (sql, page) => listExpenseEntries(sql, { vehicleId, category, searchText }, page),
      [vehicleId, category, searchText],
    ),
  );
  const isEmpty = query.status === 'loaded' && query.data.isEmpty;
  const hasRecurringExpenses = query.status === 'loaded' && query.data.hasRecurringExpenses;

  if (query.status === 'loading') return null;
  if (isEmpty) {
    return (
      <ScreenScrollView>
        {hasRecurringExpenses && <RecurringExpensesLink vehicleId={vehicleId} />}
        <NoExpensesState picture="expenses" vehicle={vehicle} />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <ExpenseFilterBar
        vehicle={vehicle}
        category={category}
        searchText={searchText}
        onFilterChange={onFilterChange}
      />
      <MatchingExpenses {...props} {...pagedQuery} hasRecurringExpenses={hasRecurringExpenses} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.medium },
});
