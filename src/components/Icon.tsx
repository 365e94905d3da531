import { FontAwesome5, type FontAwesome5SolidIconName } from '@react-native-vector-icons/fontawesome5';
import type { ReactNode } from 'react';
import type { ColorName } from '../theme/palettes';
import { usePalette } from '../theme/theme';

export type IconName = FontAwesome5SolidIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, color = 'text', size = 16 }: IconProps): ReactNode {
  const palette = usePalette();
  return <FontAwesome5 aria-hidden iconStyle="solid" name={name} color={palette[color]} size={size} />;
}
