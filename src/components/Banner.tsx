import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../domain/common/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { getTint } from '../theme/palettes';
import { useFillPalette } from '../theme/theme';
import { useIsNarrowLayout } from '../theme/useScaledWidth';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconAppearance } from './IconBadge';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps extends IconAppearance {
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** An inline notice. With the `danger` color it is an alert, which screen readers announce. */
export function Banner({ icon, color, title, message, action }: BannerProps): ReactNode {
  const palette = useFillPalette();
  const isNarrow = useIsNarrowLayout();
  const isAlert = color === 'danger';
  useAnnouncement(isAlert ? joinLabels([title, message]) : undefined);
  const actionButton = action && (
    <Touchable accessibilityLabel={action.label} onPress={action.onPress} style={styles.action}>
      <AppText variant="strong" color={color}>
        {action.label}
      </AppText>
    </Touchable>
  );

  return (
    <View style={[styles.banner, { backgroundColor: getTint(palette[color]) }]}>
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          <AppText variant="strong">{title}</AppText>
          {message ? <AppText variant="caption">{message}</AppText> : null}
        </View>
        {isNarrow && actionButton}
      </View>
      {!isNarrow && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: 14,
    paddingVertical: SPACING.medium,
    borderRadius: RADIUS.button,
  },
  body: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -SPACING.small,
  },
});
