import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconBadge, type IconAppearance } from '../../../components/IconBadge';
import { Touchable } from '../../../components/Touchable';
import { joinLabels } from '../../../domain/common/text';
import { SPACING } from '../../../theme/metrics';
import { useIsNarrowLayout, useIsSingleColumnLayout } from '../../../theme/useScaledWidth';

interface ShortcutCardProps extends IconAppearance {
  title: string;
  caption: string;
  gradient?: 'blue';
  onPress: () => void;
}

/** A half-width card that opens a screen. */
export function ShortcutCard({
  icon,
  color,
  title,
  caption,
  gradient,
  onPress,
}: ShortcutCardProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const isSingleColumn = useIsSingleColumnLayout();
  return (
    <Card gradient={gradient} isPadded={false}>
      <Touchable
        accessibilityLabel={joinLabels([title, caption])}
        onPress={onPress}
        style={[styles.shortcut, (!isNarrow || isSingleColumn) && styles.row]}
      >
        <IconBadge icon={icon} color={color} />
        <View style={styles.text}>
          <AppText variant="strong" color={gradient && 'onGradient'}>
            {title}
          </AppText>
          <AppText variant="caption" color={gradient && 'onGradientMuted'}>
            {caption}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
  shortcut: { flexGrow: 1, gap: SPACING.small, padding: SPACING.medium, paddingRight: SPACING.tiny },
});
