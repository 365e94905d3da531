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
// At its limit, each of these is still larger than body text at `MAX_FONT_SCALE`.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: MAX_DISPLAY_FONT_SCALE,
  title: MAX_DISPLAY_FONT_SCALE,
  heading: 1.5,
};

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps): ReactNode {
  const palette = usePalette();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'textMuted' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[TEXT_VARIANTS[variant], { color: palette[color ?? defaultColor] }, style]}
    />
  );
}
