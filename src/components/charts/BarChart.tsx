import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { createChartScale } from '../../domain/common/chartScale';
import type { ColorName } from '../../theme/palettes';
import { useFillPalette } from '../../theme/theme';
import { ChartFrame, type ChartColumn, type ChartGeometry, type ChartProps } from './ChartFrame';

interface BarSegment {
  value: number;
  color: ColorName;
}

interface Bar extends ChartColumn {
  /** From the bottom up. */
  segments: BarSegment[];
}

const MAX_BAR_WIDTH = 26;
const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 1.5;

function sumSegments(segments: BarSegment[]): number {
  return segments.reduce((sum, { value }) => sum + value, 0);
}

export function BarChart({ bars, ...chartProps }: ChartProps & { bars: Bar[] }): ReactNode {
  const palette = useFillPalette();
  const scale = createChartScale(0, Math.max(...bars.map(({ segments }) => sumSegments(segments))));

  function renderBars({ columnWidth, getX, getY }: ChartGeometry, selectedIndex: number | null): ReactNode {
    const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.62);
    return bars.map(({ segments }, barIndex) => (
      <G key={barIndex} opacity={selectedIndex === null || selectedIndex === barIndex ? 1 : 0.35}>
        {segments.map(({ value, color }, segmentIndex) => {
          const baseValue = sumSegments(segments.slice(0, segmentIndex));
          const height = Math.max(
            getY(baseValue) - getY(baseValue + value) - SEGMENT_GAP,
            MIN_SEGMENT_HEIGHT,
          );
          const y = getY(baseValue) - SEGMENT_GAP - height;
          return (
            <Rect
              key={color}
              x={getX(barIndex) - barWidth / 2}
              y={y}
              width={barWidth}
              height={height}
              rx={3}
              fill={palette[color]}
            />
          );
        })}
      </G>
    ));
  }

  return <ChartFrame {...chartProps} scale={scale} columns={bars} renderPlot={renderBars} />;
}
