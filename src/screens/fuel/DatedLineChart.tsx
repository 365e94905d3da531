import type { ReactNode } from 'react';
import { LineChart } from '../../components/charts/LineChart';
import { countDaysBetween, getYear, type CalendarDate } from '../../domain/common/calendarDate';
import { useFormatter } from '../../hooks/useFormatter';

interface DatedLineChartProps {
  /** The start of the text summary, such as `Economy over 12 tanks`. */
  subject: string;
  /** The earliest first. `text` is the formatted `value` with its unit. */
  points: { date: CalendarDate; value: number; text: string }[];
  height: number;
  formatTick: (value: number) => string;
}

const MAX_DAYS_WITH_MONTH_LABELS = 366;

/** A line chart with months or years on its axis. It renders nothing for fewer than two points. */
export function DatedLineChart({ subject, points, ...chartProps }: DatedLineChartProps): ReactNode {
  const { formatDate, formatMonth } = useFormatter();
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) return null;

  const hasYearLabels = countDaysBetween(firstPoint.date, lastPoint.date) > MAX_DAYS_WITH_MONTH_LABELS;
  return (
    <LineChart
      // The selected index does not apply to another series.
      key={points.length}
      {...chartProps}
      points={points.map(({ date, value, text }) => ({
        label: hasYearLabels ? String(getYear(date)) : formatMonth(date, 'short'),
        description: `${formatDate(date)}: ${text}`,
        value,
      }))}
      summary={`${subject}, from ${firstPoint.text} to ${lastPoint.text}`}
    />
  );
}
