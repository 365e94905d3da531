import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon: IconName;
  color?: ColorName;
  /** True for a full-width row of a card, which needs the card's horizontal padding. */
  isPadded?: boolean;
  onPress: () => void;
}

/** A secondary action: an icon and a label without a background. */
export function TextButton({
  label,
  accessibilityLabel = label,
  icon,
  color = 'accentText',
  isPadded = false,
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, isPadded && styles.padded]}
    >
      <Icon name={icon} color={color} size={14} />
      <AppText variant="strong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  padded: { paddingHorizontal: SPACING.large, paddingTop: 6, paddingBottom: SPACING.small },
  label: { flexShrink: 1 },
});
