import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { LineChart } from '../../components/charts/LineChart';
import { Figure } from '../../components/Figure';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';
import { countDaysBetween, getYear } from '../../domain/common/calendarDate';
import { formatCount } from '../../domain/common/text';
import { calculateEconomy } from '../../domain/fuel/fuelEconomy';
import { findLastTankSavingPercent, type FuelReport } from '../../domain/fuel/fuelReport';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useSettings } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { getFuelTerms } from './fuelTerms';
import { useEconomyFormatter } from './useEconomyFormatter';

interface EconomyTrendProps {
  report: FuelReport;
  vehicle: Vehicle;
  chartHeight: number;
}

const MAX_DAYS_WITH_MONTH_LABELS = 366;

function TrendTag({ report, vehicle }: EconomyTrendProps): ReactNode {
  if (report.isEstimate) return <Tag label="Estimate" color="info" />;
  const savingPercent = findLastTankSavingPercent(report);
  if (savingPercent === null) return null;
  const subject = `Last ${getFuelTerms(vehicle).intervalNoun}`;
  if (savingPercent === 0) return <Tag label={`${subject} as usual`} color="textMuted" />;
  return savingPercent > 0 ? (
    <Tag label={`${subject} ${savingPercent}% better`} color="success" />
  ) : (
    <Tag label={`${subject} ${-savingPercent}% worse`} color="warning" />
  );
}

function TrendChart({ report: { intervals }, vehicle, chartHeight }: EconomyTrendProps): ReactNode {
  const { economyUnit } = useSettings();
  const { formatCompactNumber, formatDate, formatMonth } = useFormatter();
  const formatEconomy = useEconomyFormatter(vehicle);
  const [firstInterval, lastInterval] = [intervals[0], intervals.at(-1)];
  if (!firstInterval || !lastInterval || firstInterval === lastInterval) return null;

  const hasYearLabels = countDaysBetween(firstInterval.date, lastInterval.date) > MAX_DAYS_WITH_MONTH_LABELS;
  const countText = formatCount(intervals.length, getFuelTerms(vehicle).intervalNoun);
  return (
    <LineChart
      points={intervals.map((interval) => ({
        label: hasYearLabels ? String(getYear(interval.date)) : formatMonth(interval.date, 'short'),
        description: `${formatDate(interval.date)}: ${formatEconomy(interval).text}`,
        value: calculateEconomy(interval, vehicle, economyUnit).value,
      }))}
      height={chartHeight}
      summary={`Economy over ${countText}, from ${formatEconomy(firstInterval).text} to ${formatEconomy(lastInterval).text}`}
      formatTick={formatCompactNumber}
    />
  );
}

/** The average economy and its chart, as the content of a card. */
export function EconomyTrend(props: EconomyTrendProps): ReactNode {
  const { report, vehicle } = props;
  const { value, unit } = useEconomyFormatter(vehicle)(report.total);
  return (
    <>
      <SectionHeader title="Average economy" trailing={<TrendTag {...props} />} />
      <Figure value={value} unit={unit} maxFontSize={38} />
      {report.isEstimate && (
        <AppText variant="caption">
          A long-run estimate, since there are no two full fills to measure between.
        </AppText>
      )}
      <TrendChart key={report.intervals.length} {...props} />
    </>
  );
}
