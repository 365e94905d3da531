import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Sparkline } from '../../../components/charts/Sparkline';
import { Columns } from '../../../components/Columns';
import { Figure } from '../../../components/Figure';
import { SectionHeader } from '../../../components/SectionHeader';
import { Touchable } from '../../../components/Touchable';
import { listCostTrend, type VehicleFigures } from '../../../db/vehicles/vehicleProfileQuery';
import { toCalendarMonth } from '../../../domain/common/calendarDate';
import type { CurrencyCode } from '../../../domain/common/money';
import { joinDetails, joinLabels } from '../../../domain/common/text';
import { getMonthlyAverage, summarizeSpending } from '../../../domain/expenses/spendingSummary';
import { calculateEconomy } from '../../../domain/fuel/fuelEconomy';
import type { FuelReport } from '../../../domain/fuel/fuelReport';
import { isUnarchived, type Vehicle } from '../../../domain/vehicles/vehicle';
import { useSettings } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuery } from '../../../hooks/useQuery';
import type { VehicleSection } from '../../../navigation/areas/vehicleRoutes';
import { useAppNavigation } from '../../../navigation/routes';
import { SPACING } from '../../../theme/metrics';
import type { ColorName } from '../../../theme/palettes';
import { useEconomyFormatter } from '../../fuel/useEconomyFormatter';

interface TrendFigure {
  value: string;
  unit: string;
  /** In chronological order. */
  trend: number[];
  caption?: string;
}

interface TrendCardProps {
  title: string;
  figure: TrendFigure | null;
  /** Says what is needed when `figure` is null. */
  emptyText: string;
  color: ColorName;
  onPress: () => void;
}

function TrendCard({ title, figure, emptyText, color, onPress }: TrendCardProps): ReactNode {
  const caption = figure ? figure.caption : emptyText;
  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityLabel={joinLabels([title, figure && `${figure.value} ${figure.unit}`, caption])}
        onPress={onPress}
        style={styles.card}
      >
        <AppText variant="label">{title}</AppText>
        {figure && <Figure value={figure.value} unit={figure.unit} maxFontSize={24} />}
        {figure && figure.trend.length > 1 && <Sparkline values={figure.trend} color={color} />}
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </Touchable>
    </Card>
  );
}

function useEconomyFigure(vehicle: Vehicle, report: FuelReport | null): TrendFigure | null {
  const { economyUnit } = useSettings();
  const formatEconomy = useEconomyFormatter(vehicle);
  if (!report) return null;
  const [mainTotal, ...otherTotals] = report.totals;
  return {
    ...formatEconomy(mainTotal),
    trend: report.trend.map((consumption) => calculateEconomy(consumption, vehicle, economyUnit).value),
    caption: joinDetails([
      ...otherTotals.map((total) => `plus ${formatEconomy(total).text}`),
      report.isEstimate && 'Estimate',
    ]),
  };
}

function useCostFigure(vehicle: Vehicle, { costPerDistance, endDate }: VehicleFigures): TrendFigure | null {
  const { formatNumber } = useFormatter();
  const trendQuery = useQuery(useCallback((sql) => listCostTrend(sql, vehicle, endDate), [vehicle, endDate]));
  if (!costPerDistance) return null;
  return {
    value: formatNumber(costPerDistance, 2),
    unit: vehicle.currency,
    trend: trendQuery.status === 'loaded' ? trendQuery.data : [],
  };
}

function useSpendingFigure(
  currency: CurrencyCode,
  { spending, endDate }: VehicleFigures,
): TrendFigure | null {
  const { formatAmount } = useFormatter();
  if (!spending) return null;
  const { monthTotals, period, firstEntryDate } = spending;
  const { total, buckets } = summarizeSpending(monthTotals, currency, period, endDate);
  // The last month is incomplete, and would end most trends with a decline.
  const wholeMonths = buckets.slice(0, -1).filter(({ key }) => key >= toCalendarMonth(firstEntryDate));
  return {
    value: formatAmount(getMonthlyAverage(total, period, firstEntryDate, endDate)),
    unit: currency,
    trend: wholeMonths.map((bucket) => bucket.total.amountHundredths),
  };
}

/** The vehicle's four main figures. Each one opens the screen that explains it. */
export function FigureGrid({ vehicle, figures }: { vehicle: Vehicle; figures: VehicleFigures }): ReactNode {
  const { id: vehicleId, currency, odometer, odometerUnit } = vehicle;
  const navigation = useAppNavigation();
  const { formatMonth, formatNumber } = useFormatter();
  const economyFigure = useEconomyFigure(vehicle, figures.fuelReport);
  const odometerFigure =
    odometer === null
      ? null
      : { value: formatNumber(odometer), unit: odometerUnit, trend: figures.odometerTrend };
  const costFigure = useCostFigure(vehicle, figures);
  const spendingFigure = useSpendingFigure(currency, figures);

  function openSection(section: VehicleSection): void {
    navigation.navigate('VehicleSection', { vehicleId, section });
  }

  return (
    <>
      <SectionHeader
        title={
          isUnarchived(vehicle)
            ? 'Last 12 months'
            : `12 months to ${formatMonth(figures.endDate, 'longWithYear')}`
        }
      />
      <Columns hasEqualHeights>
        <TrendCard
          title="Odometer"
          figure={odometerFigure}
          emptyText="No reading yet"
          color="textMuted"
          onPress={() => navigation.navigate('OdometerHistory', { vehicleId })}
        />
        <TrendCard
          title="Economy"
          figure={economyFigure}
          emptyText={vehicle.fuelType === 'electric' ? 'After a few charges' : 'After two full tanks'}
          color="accentText"
          onPress={() => openSection('fuel')}
        />
      </Columns>
      <Columns hasEqualHeights>
        <TrendCard
          title={odometerUnit === 'km' ? 'Cost per km' : 'Cost per mile'}
          figure={costFigure}
          emptyText="After a few entries"
          color="info"
          onPress={() => openSection('summary')}
        />
        <TrendCard
          title="Per month"
          figure={spendingFigure}
          emptyText="No expenses yet"
          color="success"
          onPress={() => openSection('summary')}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2, paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium },
});
