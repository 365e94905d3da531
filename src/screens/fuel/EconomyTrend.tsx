import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Columns } from '../../components/Columns';
import { Figure } from '../../components/Figure';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';
import { formatCount } from '../../domain/common/text';
import { calculateEconomy } from '../../domain/fuel/fuelEconomy';
import { findLastTankSavingPercent, type FuelReport } from '../../domain/fuel/fuelReport';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useSettings } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { DatedLineChart } from './DatedLineChart';
import { getFuelTerms } from './fuelTerms';
import { useEconomyFormatter } from './useEconomyFormatter';
import { useFuelLabels } from './useFuelLabels';

interface EconomyTrendProps {
  title?: string;
  report: FuelReport;
  vehicle: Vehicle;
  chartHeight: number;
}

function TrendTag({ report }: { report: FuelReport }): ReactNode {
  if (report.isEstimate) return <Tag label="Estimate" color="info" />;
  const savingPercent = findLastTankSavingPercent(report);
  if (savingPercent === null) return null;
  const subject = `Last ${getFuelTerms(report.totals[0].energyType).intervalNoun}`;
  if (savingPercent === 0) return <Tag label={`${subject} as usual`} color="textMuted" />;
  return savingPercent > 0 ? (
    <Tag label={`${subject} ${savingPercent}% better`} color="success" />
  ) : (
    <Tag label={`${subject} ${-savingPercent}% worse`} color="warning" />
  );
}

function OneFuelFigure({ report, vehicle, chartHeight }: EconomyTrendProps): ReactNode {
  const { economyUnit } = useSettings();
  const { formatCompactNumber } = useFormatter();
  const formatEconomy = useEconomyFormatter(vehicle);
  const { isEstimate, trend } = report;
  const [total] = report.totals;
  const { value, unit } = formatEconomy(total);
  const { fillNoun, intervalNoun } = getFuelTerms(total.energyType);
  return (
    <>
      <Figure value={value} unit={unit} maxFontSize={38} />
      {isEstimate && (
        <AppText variant="caption">{`A long-run figure that gets closer with every ${fillNoun}.`}</AppText>
      )}
      <DatedLineChart
        subject={isEstimate ? 'Rolling economy' : `Economy over ${formatCount(trend.length, intervalNoun)}`}
        points={trend.map((consumption) => ({
          date: consumption.date,
          value: calculateEconomy(consumption, vehicle, economyUnit).value,
          text: formatEconomy(consumption).text,
        }))}
        height={chartHeight}
        formatTick={formatCompactNumber}
      />
    </>
  );
}

function FuelComparison({ report, vehicle }: EconomyTrendProps): ReactNode {
  const { formatEnergyType } = useFuelLabels();
  const formatEconomy = useEconomyFormatter(vehicle);
  return (
    <View style={styles.comparison}>
      <Columns>
        {report.totals.map((total) => (
          <View key={total.energyType} accessible>
            <AppText variant="strong">{formatEnergyType(total.energyType)}</AppText>
            <Figure {...formatEconomy(total)} />
          </View>
        ))}
      </Columns>
      <AppText variant="caption">Each is counted over the whole distance.</AppText>
    </View>
  );
}

/** The average economy with its chart, or that of each fuel side by side, as the content of a card. */
export function EconomyTrend(props: EconomyTrendProps): ReactNode {
  const { title = 'Average economy', report } = props;
  return (
    <>
      <SectionHeader title={title} trailing={<TrendTag report={report} />} />
      {report.totals.length > 1 ? <FuelComparison {...props} /> : <OneFuelFigure {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: SPACING.tiny, marginTop: SPACING.small },
});
