import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, CARD_PADDING } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { listMonthTotals } from '../../../db/expenses/expenseQueries';
import { sumByCurrency, type CurrencyCode } from '../../../domain/common/money';
import { formatList } from '../../../domain/common/text';
import { getPeriodRange } from '../../../domain/expenses/reportPeriod';
import { summarizeSpending, type MonthTotal } from '../../../domain/expenses/spendingSummary';
import type { StoredUnit } from '../../../domain/fuel/energyType';
import { getStoredUnit } from '../../../domain/fuel/fuelUnit';
import { useToday } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuery } from '../../../hooks/useQuery';
import { useAppNavigation } from '../../../navigation/routes';
import { SPACING } from '../../../theme/metrics';
import { SpendingChart } from '../../expenses/SpendingChart';
import type { WidgetProps } from './widgetProps';
import { WidgetQueryView } from './WidgetQueryView';

interface ExpenseChartCardProps {
  monthTotals: MonthTotal[];
  currency: CurrencyCode;
  storedUnit: StoredUnit;
}

function ExpenseChartCard({ monthTotals, currency, storedUnit }: ExpenseChartCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatter();
  const today = useToday();
  const [total, ...otherTotals] = sumByCurrency(monthTotals, currency);

  return (
    <Card isPadded={false}>
      <View style={styles.body}>
        <SectionHeader title="Last 6 months" value={total && formatMoney(total)} />
        {otherTotals.length > 0 && (
          <AppText variant="caption">Plus {formatList(otherTotals.map(formatMoney))}</AppText>
        )}
        {total ? (
          <SpendingChart
            summary={summarizeSpending(monthTotals, total.currency, 'sixMonths', today)}
            storedUnit={storedUnit}
            height={132}
          />
        ) : (
          <AppText color="textMuted">Your spending by month appears here once you log an expense.</AppText>
        )}
      </View>
      <TextButton
        isPadded
        label="See summary"
        icon="chart-bar"
        onPress={() => navigation.navigate('Tabs', { screen: 'Expenses', params: { segment: 'summary' } })}
      />
    </Card>
  );
}

export function ExpenseChartWidget({ vehicle }: WidgetProps): ReactNode {
  const today = useToday();
  const vehicleId = vehicle.id;
  const query = useQuery(
    useCallback(
      (sql) => listMonthTotals(sql, { vehicleId }, getPeriodRange('sixMonths', today)),
      [vehicleId, today],
    ),
  );
  return (
    <WidgetQueryView query={query} placeholderHeight={244}>
      {(monthTotals) => (
        <ExpenseChartCard
          monthTotals={monthTotals}
          currency={vehicle.currency}
          storedUnit={getStoredUnit(vehicle)}
        />
      )}
    </WidgetQueryView>
  );
}

const styles = StyleSheet.create({
  body: { ...CARD_PADDING, paddingBottom: 0, gap: SPACING.tiny },
});
