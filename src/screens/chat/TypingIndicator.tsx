import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const CYCLE_DURATION_MS = 1100;
const DOT_PHASES = [0.4, 0.2, 0];

function Dot({ progress, phase }: { progress: SharedValue<number>; phase: number }): ReactNode {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate((progress.get() + phase) % 1, [0, 0.5, 1], [0.3, 1, 0.3]),
  }));
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

/** Reanimated keeps the dots still when Reduce Motion is on. */
export function TypingIndicator(): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1));
  }, [progress]);

  return (
    <View accessible role="progressbar" aria-label="Waiting for the answer" style={styles.dots}>
      {DOT_PHASES.map((phase) => (
        <Dot key={phase} progress={progress} phase={phase} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  dots: { flexDirection: 'row', gap: 5, paddingVertical: 7 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: palette.textMuted },
}));
