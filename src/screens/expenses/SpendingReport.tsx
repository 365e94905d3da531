import { useCallback, useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { Figure } from '../../components/Figure';
import { SectionHeader } from '../../components/SectionHeader';
import { listMonthTotals } from '../../db/expenses/expenseQueries';
import { findCostPerDistance } from '../../db/fuel/costQueries';
import { sumByCurrency, type CurrencyCode } from '../../domain/common/money';
import { joinDetails } from '../../domain/common/text';
import { getPeriodRange, type ReportPeriod } from '../../domain/expenses/reportPeriod';
import { summarizeSpending, type MonthTotal } from '../../domain/expenses/spendingSummary';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useSettings, useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { QueryView } from '../common/QueryView';
import { CategoryBreakdown } from './CategoryBreakdown';
import { SpendingChart } from './SpendingChart';

interface SpendingReportProps {
  /** Null reports on all vehicles. */
  vehicle: Vehicle | null;
  period: ReportPeriod;
}

interface SpendingCardsProps extends SpendingReportProps {
  monthTotals: MonthTotal[];
  costPerDistance: number | null;
}

function SpendingCards({ vehicle, period, monthTotals, costPerDistance }: SpendingCardsProps): ReactNode {
  const { formatAmount, formatMoney, formatNumber } = useFormatter();
  const today = useToday();
  const defaultCurrency = useSettings().currency;
  const [selectedCurrency, setSelectedCurrency] = useState<CurrencyCode>();
  const totals = sumByCurrency(monthTotals, vehicle?.currency ?? defaultCurrency);
  const total = totals.find(({ currency }) => currency === selectedCurrency) ?? totals[0];
  if (!total)
    return (
      <EmptyState
        picture="spending"
        title="Nothing in this period"
        message="Choose another period, or log an expense with the + button."
      />
    );

  const summary = summarizeSpending(monthTotals, total.currency, period, today);
  const hasCostPerDistance = total.currency === vehicle?.currency && costPerDistance !== null;

  return (
    <>
      {totals.length > 1 && (
        <ChipGroup
          label="Currency"
          options={totals.map((money) => ({ value: money.currency, label: formatMoney(money) }))}
          value={total.currency}
          onChange={setSelectedCurrency}
        />
      )}
      <Card>
        <SectionHeader title="Total" />
        <Figure value={formatAmount(total)} unit={total.currency} maxFontSize={38} />
        <AppText variant="caption">
          {joinDetails([
            `${formatAmount(summary.monthlyAverage)} a month`,
            hasCostPerDistance && `${formatNumber(costPerDistance, 2)} per ${vehicle.odometerUnit}`,
          ])}
        </AppText>
        <SpendingChart key={period} summary={summary} height={176} />
      </Card>
      <CategoryBreakdown summary={summary} vehicle={vehicle} />
    </>
  );
}

export function SpendingReport({ vehicle, period }: SpendingReportProps): ReactNode {
  const today = useToday();
  const query = useQuery(
    useCallback(
      async (sql) => {
        const range = getPeriodRange(period, today);
        const monthTotals = await listMonthTotals(sql, { vehicleId: vehicle?.id }, range);
        return {
          vehicle,
          period,
          monthTotals,
          costPerDistance: vehicle && (await findCostPerDistance(sql, vehicle, range)),
        };
      },
      [vehicle, period, today],
    ),
  );
  return <QueryView query={query}>{(data) => <SpendingCards {...data} />}</QueryView>;
}
