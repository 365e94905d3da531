import type { ReactNode } from 'react';
import { BarChart } from '../../components/charts/BarChart';
import { ChartLegend, type LegendItem } from '../../components/charts/ChartLegend';
import { formatList, joinLabels } from '../../domain/common/text';
import type { SpendingSummary } from '../../domain/expenses/spendingSummary';
import type { StoredUnit } from '../../domain/fuel/energyType';
import { useFormatter } from '../../hooks/useFormatter';
import { getCategoryAppearance } from './categoryAppearance';

interface SpendingChartProps {
  summary: SpendingSummary;
  /** The unit of the vehicle's fuel, which names the fuel category. Null for all vehicles. */
  storedUnit: StoredUnit | null;
  height: number;
}

const REMAINDER_ITEM: LegendItem = { label: 'The rest', color: 'remainder' };

/** Spending by month or year, stacked by the largest categories, with a legend. */
export function SpendingChart({ summary, storedUnit, height }: SpendingChartProps): ReactNode {
  const { formatCompactNumber, formatMoney, formatMonth } = useFormatter();
  const isYearly = summary.bucketSize === 'year';
  const bars = summary.buckets.map(({ key, total, groupTotals }) => ({
    label: isYearly ? key : formatMonth(key, 'short'),
    description: `${isYearly ? key : formatMonth(key, 'long')}: ${formatMoney(total)}`,
    segments: groupTotals.map(({ group, amountHundredths }) => ({
      value: amountHundredths / 100,
      color: group,
    })),
  }));
  const legendItems = summary.groups.map((group) =>
    group === 'remainder' ? REMAINDER_ITEM : getCategoryAppearance(group, storedUnit),
  );
  const barsText = joinLabels(bars.map(({ description }) => description));
  const groupsText = formatList(legendItems.map(({ label }) => label));

  return (
    <>
      <BarChart
        bars={bars}
        height={height}
        summary={`Spending by ${summary.bucketSize}. ${barsText}. Spent on ${groupsText}.`}
        formatTick={formatCompactNumber}
      />
      <ChartLegend items={legendItems} />
    </>
  );
}
