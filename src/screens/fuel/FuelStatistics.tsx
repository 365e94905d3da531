import { useCallback, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { Figure } from '../../components/Figure';
import { findFuelReport } from '../../db/fuel/fillQueries';
import { getCurrencyFractionDigits } from '../../domain/common/money';
import { getPeriodRange, type ReportPeriod } from '../../domain/expenses/reportPeriod';
import type { FuelReport } from '../../domain/fuel/fuelReport';
import { getFuelUnit, getStoredUnit } from '../../domain/fuel/fuelUnit';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useSettings, useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/routes';
import { QueryView } from '../common/QueryView';
import { getCategoryAppearance } from '../expenses/categoryAppearance';
import { EconomyTrend } from './EconomyTrend';
import { getFuelTerms } from './fuelTerms';
import { useEconomyFormatter } from './useEconomyFormatter';

function StatisticCard({ title, value, unit }: { title: string; value: string; unit: string }): ReactNode {
  return (
    <Card>
      <AppText variant="label">{title}</AppText>
      <Figure value={value} unit={unit} maxFontSize={24} />
    </Card>
  );
}

function FuelCards({ vehicle, report }: { vehicle: Vehicle; report: FuelReport }): ReactNode {
  const { total, bestInterval, unitPrice } = report;
  const { currency, odometerUnit } = vehicle;
  const { formatNumber } = useFormatter();
  const formatEconomy = useEconomyFormatter(vehicle);
  const fuelUnit = getFuelUnit(getStoredUnit(vehicle), useSettings().volumeUnit);
  const terms = getFuelTerms(vehicle);
  const priceFractionDigits = getCurrencyFractionDigits(currency) + 1;

  return (
    <>
      <Card>
        <EconomyTrend report={report} vehicle={vehicle} chartHeight={160} />
      </Card>
      <Columns hasEqualHeights>
        {bestInterval && (
          <StatisticCard title={`Best ${terms.intervalNoun}`} {...formatEconomy(bestInterval)} />
        )}
        <StatisticCard title="Distance" value={formatNumber(total.distance)} unit={odometerUnit} />
      </Columns>
      {unitPrice !== null && (
        <Columns hasEqualHeights>
          <StatisticCard
            title="Average price"
            value={formatNumber(unitPrice * fuelUnit.storedQuantityPerUnit, priceFractionDigits)}
            unit={`${currency}/${fuelUnit.symbol}`}
          />
          <StatisticCard
            title={terms.costTitle}
            value={formatNumber((unitPrice * total.quantity) / total.distance, priceFractionDigits)}
            unit={`${currency}/${odometerUnit}`}
          />
        </Columns>
      )}
    </>
  );
}

export function FuelStatistics({ vehicle, period }: { vehicle: Vehicle; period: ReportPeriod }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const query = useQuery(
    useCallback(
      (sql) => findFuelReport(sql, vehicle, getPeriodRange(period, today)),
      [vehicle, period, today],
    ),
  );
  const { label } = getCategoryAppearance('fuel', getStoredUnit(vehicle));

  return (
    <QueryView query={query}>
      {(report) =>
        typeof report === 'object' ? (
          <FuelCards vehicle={vehicle} report={report} />
        ) : (
          <EmptyState
            picture="fuelTrend"
            title="No figure for this period"
            message={getFuelTerms(vehicle).advice[report]}
            action={{
              label: `Log ${label.toLowerCase()}`,
              icon: 'plus',
              onPress: () => navigation.navigate('ExpenseForm', { vehicleId: vehicle.id }),
            }}
          />
        )
      }
    </QueryView>
  );
}
