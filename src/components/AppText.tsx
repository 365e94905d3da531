import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/palettes';
import { usePalette } from '../theme/theme';
import { MAX_DISPLAY_FONT_SCALE, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textMuted` for the `caption` and `label` variants, otherwise to `text`. */
  color?: ColorName;
}

const MUTED_VARIANTS: TextVariant[] = ['caption', 'label'];
const DISPLAY_VARIANTS: TextVariant[] = ['hero', 'title', 'heading'];

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps): ReactNode {
  const palette = usePalette();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'textMuted' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[TEXT_VARIANTS[variant], { color: palette[color ?? defaultColor] }, style]}
    />
  );
}
