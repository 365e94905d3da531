import { useId, type ReactNode } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { createChartScale } from '../../domain/common/chartScale';
import { useFillPalette } from '../../theme/theme';
import { ChartFrame, type ChartColumn, type ChartGeometry, type ChartProps } from './ChartFrame';

interface LineChartProps extends ChartProps {
  /** Must not be empty. */
  points: (ChartColumn & { value: number })[];
}

export function LineChart({ points, ...chartProps }: LineChartProps): ReactNode {
  const palette = useFillPalette();
  const gradientId = useId();
  const values = points.map(({ value }) => value);
  const scale = createChartScale(Math.min(...values), Math.max(...values));

  function renderLine({ getX, getY }: ChartGeometry, selectedIndex: number | null): ReactNode {
    const markedIndex = selectedIndex ?? values.length - 1;
    const linePath = `M${values.map((value, index) => `${getX(index)} ${getY(value)}`).join(' L')}`;
    return (
      <>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.accent} stopOpacity={0.35} />
            <Stop offset="1" stopColor={palette.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${linePath} V${getY(scale.min)} H${getX(0)} Z`} fill={`url(#${gradientId})`} />
        <Path d={linePath} fill="none" stroke={palette.fuel} strokeWidth={2.5} strokeLinejoin="round" />
        <Circle
          cx={getX(markedIndex)}
          cy={getY(values[markedIndex] ?? scale.min)}
          r={5}
          fill={palette.fuel}
        />
      </>
    );
  }

  return <ChartFrame {...chartProps} scale={scale} columns={points} renderPlot={renderLine} />;
}
