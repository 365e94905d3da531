import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { GRADIENTS, type GradientName } from '../theme/palettes';

function SvgFill({ gradientId, children }: { gradientId: string; children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>{children}</Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Fills its parent with a diagonal gradient. */
export function GradientFill({ gradient }: { gradient: GradientName }): ReactNode {
  const gradientId = useId();
  const [startColor, endColor] = GRADIENTS[gradient];
  return (
    <SvgFill gradientId={gradientId}>
      <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
        <Stop offset="0" stopColor={startColor} />
        <Stop offset="1" stopColor={endColor} />
      </LinearGradient>
    </SvgFill>
  );
}

/** Fills its parent with `color`, fading from the center to transparent edges. */
export function RadialFill({ color }: { color: string }): ReactNode {
  const gradientId = useId();
  return (
    <SvgFill gradientId={gradientId}>
      <RadialGradient id={gradientId} cx="50%" cy="50%" r="50%">
        <Stop offset="0" stopColor={color} stopOpacity={0.22} />
        <Stop offset="1" stopColor={color} stopOpacity={0} />
      </RadialGradient>
    </SvgFill>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
