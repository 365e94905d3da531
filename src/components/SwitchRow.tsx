import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { getRowLabel, RowContent, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_OFFSET = 20;

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

/** A row that is one switch: a press anywhere on it toggles the value. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={getRowLabel(content)}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { width: 50, height: 30, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.border },
  activeTrack: { backgroundColor: palette.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.onGradient,
    boxShadow: '0 1px 3px #00000055',
  },
}));
