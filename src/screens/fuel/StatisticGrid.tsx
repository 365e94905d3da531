import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Figure } from '../../components/Figure';
import type { FuelCosts } from '../../db/fuel/costQueries';
import type { FuelReport } from '../../domain/fuel/fuelReport';
import { getEnergyUnit } from '../../domain/fuel/fuelUnit';
import { getPriceFractionDigits } from '../../domain/fuel/unitPrice';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useSettings } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { getFuelTerms } from './fuelTerms';
import { useEconomyFormatter } from './useEconomyFormatter';
import { useFuelLabels } from './useFuelLabels';

interface StatisticGridProps {
  vehicle: Vehicle;
  report: FuelReport;
  costs: FuelCosts;
}

interface Statistic {
  title: string;
  value: string;
  unit: string;
}

function useStatistics({ vehicle, report, costs }: StatisticGridProps): Statistic[] {
  const { totals, bestInterval } = report;
  const { costPerDistance, priceHistories } = costs;
  const { currency, odometerUnit } = vehicle;
  const { volumeUnit } = useSettings();
  const { formatNumber } = useFormatter();
  const { formatEnergyType } = useFuelLabels();
  const formatEconomy = useEconomyFormatter(vehicle);
  const terms = getFuelTerms(totals[0].energyType);
  const fractionDigits = getPriceFractionDigits(currency);

  const statistics: Statistic[] = [];
  if (bestInterval) statistics.push({ title: `Best ${terms.intervalNoun}`, ...formatEconomy(bestInterval) });
  for (const { energyType, averagePrice } of priceHistories) {
    const { symbol, storedQuantityPerUnit } = getEnergyUnit(energyType, volumeUnit);
    statistics.push({
      title: priceHistories.length > 1 ? `${formatEnergyType(energyType)} average` : 'Average price',
      value: formatNumber(averagePrice * storedQuantityPerUnit, fractionDigits),
      unit: `${currency}/${symbol}`,
    });
  }
  if (costPerDistance !== null) {
    statistics.push({
      title: totals.length > 1 ? 'Combined cost' : terms.costTitle,
      value: formatNumber(costPerDistance, fractionDigits),
      unit: `${currency}/${odometerUnit}`,
    });
  }
  const distance = Math.max(...totals.map((total) => total.distance));
  return [...statistics, { title: 'Distance', value: formatNumber(distance), unit: odometerUnit }];
}

/** The secondary figures of a fuel report, two in a row. */
export function StatisticGrid(props: StatisticGridProps): ReactNode {
  const statistics = useStatistics(props);
  return Array.from({ length: Math.ceil(statistics.length / 2) }, (_, rowIndex) => (
    <Columns key={rowIndex} hasEqualHeights>
      {statistics.slice(rowIndex * 2, rowIndex * 2 + 2).map(({ title, value, unit }) => (
        <Card key={title}>
          <AppText variant="label">{title}</AppText>
          <Figure value={value} unit={unit} maxFontSize={24} />
        </Card>
      ))}
    </Columns>
  ));
}
