import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { MAX_DISPLAY_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
  onBack: () => void;
}

export function TitleBar({ title, subtitle, isModal = false, action, onBack }: TitleBarProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'times' : 'chevron-left'}
        accessibilityLabel={isModal ? 'Close' : 'Back'}
        onPress={onBack}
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
