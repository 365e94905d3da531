import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { getTint, type ColorName } from '../theme/palettes';
import { useFillPalette } from '../theme/theme';
import { Icon, type IconName } from './Icon';

export interface IconAppearance {
  icon: IconName;
  color: ColorName;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, color, size = 40 }: IconAppearance & { size?: number }): ReactNode {
  const palette = useFillPalette();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: getTint(palette[color]) }]}>
      <Icon name={icon} color={color} size={size * 0.4} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
