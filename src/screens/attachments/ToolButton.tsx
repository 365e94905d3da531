import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/typography';

interface ToolButtonProps {
  title: string;
  icon: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** An icon above its title. The buttons of a row share its width equally. */
export function ToolButton({ title, icon, color = 'text', isDisabled, onPress }: ToolButtonProps): ReactNode {
  return (
    <Touchable accessibilityLabel={title} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} size={18} />
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: SPACING.tiny, paddingVertical: 10 },
  title: { textAlign: 'center' },
});
