import glyphCodes from '@react-native-vector-icons/fontawesome5/glyphmaps/FontAwesome5_solid.json';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { ColorName } from '../theme/palettes';
import { usePalette } from '../theme/theme';
import { FONT_FAMILIES } from '../theme/typography';

export type IconName = keyof typeof glyphCodes;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, color = 'text', size = 16 }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{ fontFamily: FONT_FAMILIES.icons, fontSize: size, color: palette[color] }}
    >
      {String.fromCodePoint(glyphCodes[name])}
    </Text>
  );
}
