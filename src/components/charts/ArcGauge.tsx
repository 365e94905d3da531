import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../theme/palettes';
import { useFillPalette } from '../../theme/theme';

interface ArcGaugeProps {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  width: number;
  strokeWidth?: number;
  /** From 180 to 360. */
  sweepDegrees?: number;
  /** Shown inside the arc, aligned to its lower end. */
  children: ReactNode;
}

const TICK_INTERVAL_COUNT = 12;

/** A decorative dial, hidden from screen readers. */
export function ArcGauge({
  fraction,
  color,
  width,
  strokeWidth = 9,
  sweepDegrees = 240,
  children,
}: ArcGaugeProps): ReactNode {
  const palette = useFillPalette();
  const center = width / 2;
  const radius = center - strokeWidth / 2;
  const sweepRadians = (sweepDegrees * Math.PI) / 180;
  const height = center - radius * Math.cos(sweepRadians / 2) + strokeWidth / 2;

  function getPoint(arcFraction: number, distance: number): string {
    const angle = sweepRadians * (arcFraction - 0.5);
    return `${(center + distance * Math.sin(angle)).toFixed(2)} ${(center - distance * Math.cos(angle)).toFixed(2)}`;
  }

  function getArcPath(arcFraction: number): string {
    const largeArcFlag = Number(arcFraction * sweepDegrees > 180);
    return `M${getPoint(0, radius)} A${radius} ${radius} 0 ${largeArcFlag} 1 ${getPoint(arcFraction, radius)}`;
  }

  const ticksPath = Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) => index / TICK_INTERVAL_COUNT)
    .map(
      (tickFraction) =>
        `M${getPoint(tickFraction, radius * 0.92 - strokeWidth)} L${getPoint(tickFraction, radius * 0.99 - strokeWidth)}`,
    )
    .join(' ');
  const arcProps = { fill: 'none', strokeWidth, strokeLinecap: 'round' } as const;

  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height}>
        <Path {...arcProps} d={getArcPath(1)} stroke={palette.surfaceRaised} />
        <Path {...arcProps} d={getArcPath(Math.max(fraction, 0.005))} stroke={palette[color]} />
        <Path d={ticksPath} stroke={palette.textMuted} strokeWidth={1.2} opacity={0.55} />
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-end' },
});
