import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { getTint, type ColorName } from '../theme/palettes';
import { useFillPalette } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TagProps {
  label: string;
  color: ColorName;
  icon?: IconName;
}

export function Tag({ label, color, icon }: TagProps): ReactNode {
  const palette = useFillPalette();
  return (
    <View style={[styles.tag, { backgroundColor: getTint(palette[color]) }]}>
      {icon && <Icon name={icon} color={color} size={11} />}
      <AppText variant="small" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** A wrapping row of tags. */
export function TagRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
