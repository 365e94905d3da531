import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../theme/palettes';
import { usePalette } from '../../theme/theme';
import { useLayoutWidth } from '../useLayoutWidth';

interface SparklineProps {
  /** In chronological order. With fewer than two values, the component is blank and keeps its height. */
  values: readonly number[];
  color: ColorName;
  height?: number;
}

const STROKE_WIDTH = 2;

function createLinePath(values: readonly number[], width: number, height: number): string {
  const maxValue = Math.max(...values);
  const valueRange = maxValue - Math.min(...values);
  const points = values.map((value, index) => {
    const xFraction = index / (values.length - 1);
    const yFraction = valueRange === 0 ? 0.5 : (maxValue - value) / valueRange;
    const x = STROKE_WIDTH + xFraction * (width - 2 * STROKE_WIDTH);
    const y = STROKE_WIDTH + yFraction * (height - 2 * STROKE_WIDTH);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

/** A trend line without axes that fills its parent's width. It is hidden from screen readers. */
export function Sparkline({ values, color, height = 26 }: SparklineProps): ReactNode {
  const palette = usePalette();
  const { width, onLayout } = useLayoutWidth();
  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      {width !== null && values.length > 1 && (
        <Svg width="100%" height={height}>
          <Path
            d={createLinePath(values, width, height)}
            fill="none"
            stroke={palette[color]}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
