import type { ReactNode } from 'react';
import { BarChart } from '../../components/charts/BarChart';
import { joinLabels } from '../../domain/common/text';
import type { SpendingSummary } from '../../domain/expenses/spendingSummary';
import { useFormatter } from '../../hooks/useFormatter';

/** Spending by month or year, stacked by category. */
export function SpendingChart({ summary, height }: { summary: SpendingSummary; height: number }): ReactNode {
  const { formatCompactNumber, formatMoney, formatMonth } = useFormatter();
  const isYearly = summary.bucketSize === 'year';
  const bars = summary.buckets.map(({ key, total, categoryTotals }) => ({
    label: isYearly ? key : formatMonth(key, 'short'),
    description: `${isYearly ? key : formatMonth(key, 'long')}: ${formatMoney(total)}`,
    segments: categoryTotals.map(({ category, amountHundredths }) => ({
      value: amountHundredths / 100,
      color: category,
    })),
  }));

  return (
    <BarChart
      bars={bars}
      height={height}
      summary={`Spending by ${summary.bucketSize}. ${joinLabels(bars.map(({ description }) => description))}`}
      formatTick={formatCompactNumber}
    />
  );
}
