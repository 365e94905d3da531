import { useCallback, type ReactNode } from 'react';
import { listMonthTotals } from '../../../db/expenses/expenseQueries';
import { toCalendarMonth } from '../../../domain/common/calendarDate';
import { sumByCurrency, sumCurrency } from '../../../domain/common/money';
import { formatList } from '../../../domain/common/text';
import { getRecentMonthsRange } from '../../../domain/expenses/reportPeriod';
import type { MonthTotal } from '../../../domain/expenses/spendingSummary';
import { useToday } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuery } from '../../../hooks/useQuery';
import { useAppNavigation } from '../../../navigation/routes';
import { FigureTile } from './FigureTile';
import type { WidgetProps } from './widgetProps';
import { WidgetQueryView } from './WidgetQueryView';

export function MonthExpensesWidget({ vehicle }: WidgetProps): ReactNode {
  const { id: vehicleId, currency } = vehicle;
  const navigation = useAppNavigation();
  const { formatAmount, formatMoney, formatMonth } = useFormatter();
  const today = useToday();
  const query = useQuery(
    useCallback(
      (sql) => listMonthTotals(sql, { vehicleId }, getRecentMonthsRange(2, today)),
      [vehicleId, today],
    ),
  );
  const isElectric = vehicle.fuelType === 'electric';

  function isThisMonth({ month }: MonthTotal): boolean {
    return month === toCalendarMonth(today);
  }

  function getCaption(totals: MonthTotal[]): string {
    const foreignTotals = sumByCurrency(totals.filter(isThisMonth), currency).filter(
      (total) => total.currency !== currency,
    );
    if (foreignTotals.length > 0) return `plus ${formatList(foreignTotals.map(formatMoney))}`;
    const lastMonthTotals = totals.filter((total) => !isThisMonth(total) && total.currency === currency);
    if (!lastMonthTotals[0]) return `So far in ${formatMonth(today, 'long')}`;
    return `${formatAmount(sumCurrency(lastMonthTotals, currency))} in ${formatMonth(lastMonthTotals[0].month, 'long')}`;
  }

  return (
    <WidgetQueryView query={query} placeholderHeight={133}>
      {(totals) => (
        <FigureTile
          gradient="amber"
          title="This month"
          value={formatAmount(sumCurrency(totals.filter(isThisMonth), currency))}
          unit={currency}
          caption={getCaption(totals)}
          onPress={() => navigation.navigate('Tabs', { screen: 'Expenses', params: { segment: 'list' } })}
          action={{
            label: isElectric ? 'Add charge' : 'Add fuel',
            icon: isElectric ? 'charging-station' : 'gas-pump',
            onPress: () => navigation.navigate('ExpenseForm', { vehicleId: vehicle.id }),
          }}
        />
      )}
    </WidgetQueryView>
  );
}
