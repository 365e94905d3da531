import { use, type ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { AppText } from '../../components/AppText';
import type { ColorName } from '../../theme/palettes';
import { DrivingLayoutContext } from './drivingLayout';

const FONT_SIZES = { caption: 24, action: 30, title: 32, headline: 42, figure: 72 };
const COMPACT_FONT_SIZES = { caption: 24, action: 26, title: 28, headline: 36, figure: 48 };

interface DrivingTextProps extends TextProps {
  size: keyof typeof FONT_SIZES;
  /** Defaults to `textMuted` for a caption, otherwise to `text`. */
  color?: ColorName;
}

/** Text of at least 24 points. It ignores the system text size, because the panels do not scroll. */
export function DrivingText({ size, style, ...textProps }: DrivingTextProps): ReactNode {
  const { isCompact } = use(DrivingLayoutContext);
  const fontSize = (isCompact ? COMPACT_FONT_SIZES : FONT_SIZES)[size];
  return (
    <AppText
      variant={size === 'caption' ? 'caption' : 'title'}
      allowFontScaling={false}
      {...textProps}
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.16) }, style]}
    />
  );
}
