import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { ChartFrame, type ChartGeometry } from '../../components/charts/ChartFrame';
import { listMonths, toCalendarMonth } from '../../domain/common/calendarDate';
import { createChartScale, type ChartScale } from '../../domain/common/chartScale';
import type { DistanceUnit } from '../../domain/common/units';
import type { HistoryReading, OdometerReading } from '../../domain/odometer/odometer';
import { splitAtRestarts } from '../../domain/odometer/odometerHistory';
import { useFormatter } from '../../hooks/useFormatter';
import { useFillPalette } from '../../theme/theme';

const CHART_HEIGHT = 150;
const MAX_MONTH_LABEL_COUNT = 14;
const MAX_DAYS_PER_MONTH = 31;
// Keeps the ticks whole numbers for a vehicle that has not moved.
const MIN_SCALE_DISTANCE = 10;

function createOdometerScale(odometers: number[]): ChartScale {
  const maxOdometer = Math.max(...odometers, Math.min(...odometers) + MIN_SCALE_DISTANCE);
  const scale = createChartScale(Math.min(...odometers), maxOdometer);
  // A scale that is requested from 0 has finer steps, so it leaves less space above the line.
  return scale.min === 0 ? createChartScale(0, maxOdometer) : scale;
}

interface OdometerChartProps {
  fittingReadings: HistoryReading[];
  unit: DistanceUnit;
}

/** The odometer over time, with a gap at each restart. It renders nothing until two days have a reading. */
export function OdometerChart({ fittingReadings, unit }: OdometerChartProps): ReactNode {
  const palette = useFillPalette();
  const { formatDate, formatDistance, formatMonth, formatNumber } = useFormatter();
  const segments = splitAtRestarts(fittingReadings);
  const readings = segments.flat();
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last || first.date === last.date) return null;

  const scale = createOdometerScale(readings.map(({ odometer }) => odometer));
  const months = listMonths({ startDate: first.date, endDate: last.date });
  const lastReadingsByMonth = new Map(readings.map((reading) => [toCalendarMonth(reading.date), reading]));

  function describeReading({ odometer, date }: OdometerReading): string {
    return `${formatDistance(odometer, unit)} on ${formatDate(date)}`;
  }

  const columns = months.map((month) => {
    const reading = lastReadingsByMonth.get(month);
    return {
      label: months.length > MAX_MONTH_LABEL_COUNT ? month.slice(0, 4) : formatMonth(month, 'short'),
      description: reading
        ? describeReading(reading)
        : `No reading in ${formatMonth(month, 'shortWithYear')}`,
    };
  });

  function renderPlot({ getX, getY }: ChartGeometry, selectedIndex: number | null): ReactNode {
    const selectedReading = lastReadingsByMonth.get(months[selectedIndex ?? months.length - 1] ?? '');

    function getReadingX({ date }: OdometerReading): number {
      // `getX` returns the center of a month's column for a whole index.
      return getX(
        months.indexOf(toCalendarMonth(date)) - 0.5 + (Number(date.slice(8)) - 1) / MAX_DAYS_PER_MONTH,
      );
    }

    function renderSegment(segment: HistoryReading[], index: number): ReactNode {
      const [start] = segment;
      if (!start) return null;
      const startX = getReadingX(start);
      const linePath = `M${segment.map((reading) => `${getReadingX(reading)} ${getY(reading.odometer)}`).join(' L')}`;
      return (
        <G key={start.id}>
          {index > 0 && (
            <Path
              d={`M${startX} ${getY(scale.min)} V${getY(scale.max)}`}
              stroke={palette.textMuted}
              strokeDasharray="4 4"
            />
          )}
          <Path d={`${linePath} V${getY(scale.min)} H${startX} Z`} fill={palette.info} fillOpacity={0.14} />
          <Path d={linePath} fill="none" stroke={palette.info} strokeWidth={2.5} strokeLinejoin="round" />
          <Circle cx={startX} cy={getY(start.odometer)} r={3} fill={palette.info} />
        </G>
      );
    }

    return (
      <>
        {segments.map(renderSegment)}
        {selectedReading && (
          <Circle
            cx={getReadingX(selectedReading)}
            cy={getY(selectedReading.odometer)}
            r={5}
            fill={palette.info}
          />
        )}
      </>
    );
  }

  return (
    <ChartFrame
      summary={`Odometer chart, from ${describeReading(first)} to ${describeReading(last)}`}
      height={CHART_HEIGHT}
      scale={scale}
      columns={columns}
      formatTick={formatNumber}
      renderPlot={renderPlot}
    />
  );
}
