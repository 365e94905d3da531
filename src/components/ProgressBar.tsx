import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { createStylesHook, useFillPalette } from '../theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Hidden from screen readers: adjacent text must state the value. */
export function ProgressBar({ fraction, color = 'accent' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const palette = useFillPalette();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: palette[color] }]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.surfaceRaised, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
