import { useCallback, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { findCostPerDistance } from '../../db/fuel/costQueries';
import type { Money } from '../../domain/common/money';
import { formatList, joinDetails } from '../../domain/common/text';
import { getPeriodRange, type ReportPeriod } from '../../domain/expenses/reportPeriod';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';

interface SpendingCaptionProps {
  /** Null for all vehicles, which have no cost per distance. */
  vehicle: Vehicle | null;
  period: ReportPeriod;
  /** In the selected currency. */
  monthlyAverage: Money;
  otherTotals: Money[];
}

/** The cost per distance reads every fill of the period, so it has its own query and does not delay the Summary. */
export function SpendingCaption({
  vehicle,
  period,
  monthlyAverage,
  otherTotals,
}: SpendingCaptionProps): ReactNode {
  const { formatAmount, formatMoney, formatNumber } = useFormatter();
  const today = useToday();
  const query = useQuery(
    useCallback(
      async (sql) => vehicle && findCostPerDistance(sql, vehicle, getPeriodRange(period, today)),
      [vehicle, period, today],
    ),
  );
  const costPerDistance = query.status === 'loaded' ? query.data : null;
  const hasCostPerDistance = monthlyAverage.currency === vehicle?.currency && costPerDistance !== null;

  return (
    <AppText variant="caption">
      {joinDetails([
        `${formatAmount(monthlyAverage)} a month`,
        hasCostPerDistance && `${formatNumber(costPerDistance, 2)} per ${vehicle.odometerUnit}`,
        otherTotals.length > 0 && `plus ${formatList(otherTotals.map(formatMoney))}`,
      ])}
    </AppText>
  );
}
