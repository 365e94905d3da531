import { useCallback, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { getFuelOverview } from '../../db/fuel/costQueries';
import { getPeriodRange, type ReportPeriod } from '../../domain/expenses/reportPeriod';
import type { MissingFuelData } from '../../domain/fuel/fuelReport';
import { getMainEnergyType } from '../../domain/fuel/fuelType';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/routes';
import { QueryView } from '../common/QueryView';
import { EconomyTrend } from './EconomyTrend';
import { getFuelTerms } from './fuelTerms';
import { PriceCard } from './PriceCard';
import { StatisticGrid } from './StatisticGrid';

interface FuelStatisticsProps {
  vehicle: Vehicle;
  period: ReportPeriod;
  onPeriodChange: (period: ReportPeriod) => void;
}

function MissingDataState({ vehicle, reason }: { vehicle: Vehicle; reason: MissingFuelData }): ReactNode {
  const navigation = useAppNavigation();
  const { addFillLabel, advice } = getFuelTerms(getMainEnergyType(vehicle));
  return (
    <EmptyState
      picture="fuelTrend"
      title="No economy figure yet"
      message={advice[reason]}
      action={{
        label: addFillLabel,
        icon: 'plus',
        onPress: () => navigation.navigate('ExpenseForm', { vehicleId: vehicle.id }),
      }}
    />
  );
}

export function FuelStatistics({ vehicle, period, onPeriodChange }: FuelStatisticsProps): ReactNode {
  const today = useToday();
  const query = useQuery(
    useCallback(
      (sql) => getFuelOverview(sql, vehicle, getPeriodRange(period, today)),
      [vehicle, period, today],
    ),
  );

  return (
    <QueryView query={query}>
      {({ report, hasAllTimeReport, costs }) => (
        <>
          {typeof report === 'object' && (
            <>
              <Card>
                <EconomyTrend report={report} vehicle={vehicle} chartHeight={160} />
              </Card>
              <StatisticGrid vehicle={vehicle} report={report} costs={costs} />
            </>
          )}
          <PriceCard histories={costs.priceHistories} currency={vehicle.currency} />
          {hasAllTimeReport && (
            <EmptyState
              picture="fuelTrend"
              title="No figure for this period"
              message="There is enough to measure your economy over a longer one."
              action={{ label: 'Show all time', onPress: () => onPeriodChange('allTime') }}
            />
          )}
          {typeof report === 'string' && !hasAllTimeReport && (
            <MissingDataState vehicle={vehicle} reason={report} />
          )}
        </>
      )}
    </QueryView>
  );
}
