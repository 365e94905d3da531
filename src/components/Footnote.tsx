import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FootnoteProps {
  text: string;
  icon?: IconName;
  /** The color of `icon`. */
  color?: ColorName;
}

export function Footnote({ text, icon = 'info-circle', color = 'textMuted' }: FootnoteProps): ReactNode {
  return (
    <View style={styles.footnote}>
      <View style={styles.icon}>
        <Icon name={icon} color={color} size={12} />
      </View>
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: SPACING.small },
  icon: { paddingTop: 3 },
  text: { flexShrink: 1 },
});
