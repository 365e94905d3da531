import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { Option } from '../../components/option';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ExpenseFilter } from '../../db/expenses/expenseQueries';
import { useTabVehicle } from '../../hooks/useTabVehicle';
import type { ExpensesSegment, TabParams } from '../../navigation/routes';
import { NoVehicleState } from '../common/NoVehicleState';
import { TabHeader } from '../common/TabHeader';
import { ExpenseList } from './ExpenseList';
import { ExpenseReports } from './ExpenseReports';

export function ExpensesScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'Expenses'>): ReactNode {
  const {
    segment = 'list',
    showsAllVehicles = false,
    period = 'sixMonths',
    category,
    searchText,
  } = route.params ?? {};
  const activeVehicle = useTabVehicle();
  const vehicle = showsAllVehicles ? null : activeVehicle;

  function changeFilter(changes: ExpenseFilter): void {
    navigation.setParams(changes);
  }

  const tabHeader = (
    <TabHeader
      title="Expenses"
      allVehiclesOption={{
        isSelected: showsAllVehicles,
        onChange: (isSelected) => navigation.setParams({ showsAllVehicles: isSelected }),
      }}
    />
  );

  if (!activeVehicle && !showsAllVehicles) {
    return (
      <Screen header={tabHeader} hasTabBar>
        <NoVehicleState message="Add a vehicle to track fuel, repairs and everything else it costs." />
      </Screen>
    );
  }

  const segmentOptions: Option<ExpensesSegment>[] = [
    { value: 'list', label: 'List' },
    { value: 'summary', label: 'Summary' },
    { value: 'fuel', label: vehicle?.fuelType === 'electric' ? 'Charging' : 'Fuel' },
  ];
  const header = (
    <>
      {tabHeader}
      <SegmentedControl
        label="View"
        options={segmentOptions}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
    </>
  );

  return (
    <Screen header={header} isScrollable={false} hasTabBar>
      {segment === 'list' ? (
        <ExpenseList
          key={vehicle?.id}
          vehicle={vehicle}
          category={category}
          searchText={searchText}
          onFilterChange={changeFilter}
        />
      ) : (
        <ExpenseReports
          key={vehicle?.id}
          vehicle={vehicle}
          report={segment}
          period={period}
          onPeriodChange={(value) => navigation.setParams({ period: value })}
        />
      )}
    </Screen>
  );
}
