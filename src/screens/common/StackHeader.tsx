import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/typography';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
  /** Replaces the navigation of Back or Close, for an overlay that is not a route. */
  onBack?: () => void;
}

export function StackHeader({
  title,
  subtitle,
  isModal = false,
  action,
  onBack,
}: StackHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'times' : 'chevron-left'}
        accessibilityLabel={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  title: { flex: 1, alignItems: 'center' },
  action: { minWidth: MIN_TOUCH_SIZE },
});
