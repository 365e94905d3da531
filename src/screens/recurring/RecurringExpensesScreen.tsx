import { useCallback, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Figure } from '../../components/Figure';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { listRecurringExpenses } from '../../db/recurring/recurringExpenseRepository';
import { countDaysBetween } from '../../domain/common/calendarDate';
import type { Money } from '../../domain/common/money';
import { formatList } from '../../domain/common/text';
import {
  getNextDate,
  hasEnded,
  INTERVAL_MONTHS,
  sumYearlyCosts,
  type RecurringExpense,
} from '../../domain/recurring/recurringExpense';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useActiveVehicle, useSettings, useUnarchivedVehicles } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../common/QueryView';
import { StackHeader } from '../common/StackHeader';
import { RecurringExpenseCard } from './RecurringExpenseCard';

function FixedCostCard({ yearlyCosts }: { yearlyCosts: Money[] }): ReactNode {
  const { formatAmount, formatMoney } = useFormatter();
  return (
    <Card>
      <SectionHeader title="Fixed costs" />
      {yearlyCosts.map(({ amountHundredths, currency }) => (
        <Figure
          key={currency}
          value={formatAmount({
            amountHundredths: Math.round(amountHundredths / INTERVAL_MONTHS.yearly),
            currency,
          })}
          unit={`${currency} a month`}
        />
      ))}
      <AppText variant="caption">{formatList(yearlyCosts.map(formatMoney))} a year</AppText>
    </Card>
  );
}

interface SeriesSectionsProps {
  recurringExpenses: RecurringExpense[];
  /** Undefined for all vehicles. */
  vehicle: Vehicle | undefined;
}

function SeriesSections({ recurringExpenses, vehicle }: SeriesSectionsProps): ReactNode {
  const defaultCurrency = useSettings().currency;
  const endedSeries = recurringExpenses.filter(hasEnded);
  const activeSeries = recurringExpenses
    .filter((series) => !hasEnded(series))
    .sort((first, second) => countDaysBetween(getNextDate(second), getNextDate(first)));

  function renderCard(series: RecurringExpense): ReactNode {
    return <RecurringExpenseCard key={series.id} series={series} showsVehicle={!vehicle} />;
  }

  return (
    <>
      {activeSeries.length > 0 && (
        <FixedCostCard yearlyCosts={sumYearlyCosts(activeSeries, vehicle?.currency ?? defaultCurrency)} />
      )}
      {activeSeries.map(renderCard)}
      {endedSeries.length > 0 && <SectionHeader title="Ended" />}
      {endedSeries.map(renderCard)}
    </>
  );
}

export function RecurringExpensesScreen({ navigation, route }: ScreenProps<'RecurringExpenses'>): ReactNode {
  const { vehicleId } = route.params;
  const vehicles = useUnarchivedVehicles();
  const activeVehicle = useActiveVehicle();
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const query = useQuery(useCallback((sql) => listRecurringExpenses(sql, vehicleId), [vehicleId]));

  const formVehicle = vehicleId ? vehicle : activeVehicle;
  const addAction = formVehicle
    ? {
        label: 'Add recurring expense',
        icon: 'plus' as const,
        onPress: () =>
          navigation.navigate('ExpenseForm', {
            vehicleId: formVehicle.id,
            category: 'insurance',
            repeatInterval: 'monthly',
          }),
      }
    : undefined;
  const addButton = addAction && query.status === 'loaded' && query.data.length > 0 && (
    <IconButton icon="plus" accessibilityLabel={addAction.label} onPress={addAction.onPress} />
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Recurring expenses"
          subtitle={vehicle?.nickname ?? 'All vehicles'}
          action={addButton}
        />
      }
    >
      <QueryView query={query}>
        {(recurringExpenses) =>
          recurringExpenses.length > 0 ? (
            <SeriesSections recurringExpenses={recurringExpenses} vehicle={vehicle} />
          ) : (
            <EmptyState
              picture="expenses"
              title="Nothing repeats yet"
              message="Enter insurance, a lease or a parking permit once, and each payment is added on its day."
              action={addAction}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
