import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import type { ColorName } from '../../../theme/palettes';

export interface WidgetActionProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon: IconName;
  color?: ColorName;
  onPress: () => void;
}

/** The text button at the bottom of a widget. */
export function WidgetAction({
  label,
  accessibilityLabel = label,
  icon,
  color = 'accentText',
  onPress,
}: WidgetActionProps): ReactNode {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={[styles.action, styles.row]}>
      <Icon name={icon} color={color} size={14} />
      <AppText variant="strong" color={color} style={styles.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingTop: 6,
    paddingBottom: SPACING.small,
  },
});
