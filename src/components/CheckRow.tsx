import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Icon } from './Icon';
import { getRowLabel, RowContent, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

interface CheckIndicatorProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

export function CheckIndicator({
  role,
  isChecked,
  size = 24,
}: CheckIndicatorProps & { size?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.indicator, styles[role], isChecked && styles.checked, { width: size, height: size }]}
    >
      {isChecked && <Icon name="check" color="onAccent" size={size / 2} />}
    </View>
  );
}

/** A row that is one radio button or checkbox. */
export function CheckRow({
  role,
  isChecked,
  onPress,
  ...content
}: Omit<RowContentProps, 'trailing'> & CheckIndicatorProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      accessibilityLabel={getRowLabel(content)}
      onPress={onPress}
    >
      <RowContent {...content} trailing={<CheckIndicator role={role} isChecked={isChecked} />} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.textMuted,
  },
  radio: { borderRadius: RADIUS.pill },
  checkbox: { borderRadius: RADIUS.tag },
  checked: { backgroundColor: palette.accent, borderColor: palette.accent },
}));
