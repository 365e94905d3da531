import { Fragment, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Figure } from '../../components/Figure';
import { MenuButton } from '../../components/MenuButton';
import { createOptions } from '../../components/option';
import { SectionHeader } from '../../components/SectionHeader';
import { findPeriodSpending, type PeriodSpending } from '../../db/expenses/periodSpendingQuery';
import { sumByCurrency, type CurrencyCode } from '../../domain/common/money';
import { getPeriodLabels, REPORT_PERIODS, type ReportPeriod } from '../../domain/expenses/reportPeriod';
import {
  findPercentChange,
  getMonthlyAverage,
  summarizeSpending,
} from '../../domain/expenses/spendingSummary';
import { getStoredUnit } from '../../domain/fuel/fuelUnit';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useSettings, useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { SPACING } from '../../theme/metrics';
import { QueryView } from '../common/QueryView';
import { RecurringExpensesLink } from '../recurring/RecurringExpensesLink';
import { CategoryBreakdown } from './CategoryBreakdown';
import { NoExpensesState } from './NoExpensesState';
import { SpendingCaption } from './SpendingCaption';
import { SpendingChange } from './SpendingChange';
import { SpendingChart } from './SpendingChart';

interface SpendingReportProps {
  /** Null reports on all vehicles. */
  vehicle: Vehicle | null;
  period: ReportPeriod;
  onPeriodChange: (period: ReportPeriod) => void;
}

interface SpendingCardsProps extends Omit<SpendingReportProps, 'period'> {
  spending: PeriodSpending;
}

function SpendingCards({ vehicle, spending, onPeriodChange }: SpendingCardsProps): ReactNode {
  const { period, monthTotals, firstEntryDate, previous } = spending;
  const { formatAmount, formatMoney } = useFormatter();
  const today = useToday();
  const defaultCurrency = useSettings().currency;
  const [selectedCurrency, setSelectedCurrency] = useState<CurrencyCode>();

  const primaryCurrency = vehicle?.currency ?? defaultCurrency;
  const totals = sumByCurrency(monthTotals, primaryCurrency);
  const selectedTotal = totals.find((money) => money.currency === selectedCurrency) ?? totals[0];
  const currency = selectedTotal?.currency ?? primaryCurrency;
  const otherTotals = totals.filter((money) => money.currency !== currency);
  const summary = summarizeSpending(monthTotals, currency, period, today);
  const percentChange = previous && findPercentChange(summary.total, previous.totals);

  const menus = (
    <View style={styles.menus}>
      {totals.length > 1 && (
        <MenuButton
          label="Currency"
          options={totals.map((money) => ({ value: money.currency, label: formatMoney(money) }))}
          value={currency}
          text={currency}
          onChange={setSelectedCurrency}
        />
      )}
      <MenuButton
        label="Period"
        options={createOptions(REPORT_PERIODS, getPeriodLabels(today))}
        value={period}
        onChange={onPeriodChange}
      />
    </View>
  );

  return (
    <>
      <Card>
        <View style={styles.header}>
          <SectionHeader title="Total" trailing={menus} />
        </View>
        <Figure value={formatAmount(summary.total)} unit={currency} maxFontSize={38} />
        {selectedTotal && (
          <Fragment key={period}>
            <SpendingCaption
              vehicle={vehicle}
              period={period}
              monthlyAverage={getMonthlyAverage(summary.total, period, firstEntryDate, today)}
              otherTotals={otherTotals}
            />
            {previous && percentChange !== null && (
              <SpendingChange percentChange={percentChange} previousRange={previous.range} />
            )}
            <SpendingChart summary={summary} storedUnit={vehicle && getStoredUnit(vehicle)} height={176} />
          </Fragment>
        )}
      </Card>
      {selectedTotal ? (
        <>
          <CategoryBreakdown summary={summary} vehicle={vehicle} />
          <RecurringExpensesLink vehicleId={vehicle?.id} />
        </>
      ) : (
        <EmptyState
          picture="spending"
          title="Nothing in this period"
          message="Choose another period, or log an expense with the + button."
          action={
            period === 'allTime'
              ? undefined
              : { label: 'Show all time', onPress: () => onPeriodChange('allTime') }
          }
        />
      )}
    </>
  );
}

export function SpendingReport({ vehicle, period, onPeriodChange }: SpendingReportProps): ReactNode {
  const today = useToday();
  const query = useQuery(
    useCallback((sql) => findPeriodSpending(sql, vehicle, period, today), [vehicle, period, today]),
  );
  return (
    <QueryView query={query}>
      {(spending) =>
        spending ? (
          <SpendingCards vehicle={vehicle} spending={spending} onPeriodChange={onPeriodChange} />
        ) : (
          <NoExpensesState picture="spending" vehicle={vehicle} />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  // The touch targets of the menus extend into the card's padding.
  header: { marginTop: -SPACING.medium, marginBottom: -SPACING.tiny, zIndex: 1 },
  menus: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.large },
});
