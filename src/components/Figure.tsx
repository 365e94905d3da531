import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../theme/palettes';
import { MAX_DISPLAY_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { useLayoutWidth } from './useLayoutWidth';

interface FigureProps {
  value: string;
  unit: string;
  maxFontSize?: number;
  color?: ColorName;
}

// Upper bounds of Barlow's average glyph widths, in em.
const DIGIT_WIDTH = 0.55;
const UNIT_CHARACTER_WIDTH = 0.56;

const UNIT_FONT_SIZE = 14;
const LINE_HEIGHT = 1.2;

/** A large number with its unit on one line. The number shrinks to fit the available width. */
export function Figure({ value, unit, maxFontSize = 28, color }: FigureProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_DISPLAY_FONT_SCALE);
  const { width, onLayout } = useLayoutWidth();
  const unitFontSize = UNIT_FONT_SIZE * fontScale;
  const valueWidth = (width ?? Infinity) - (unit.length + 1) * UNIT_CHARACTER_WIDTH * unitFontSize;
  const fittingFontSize = Math.max(unitFontSize, valueWidth / (value.length * DIGIT_WIDTH));
  const fontSize = Math.min(maxFontSize * fontScale, fittingFontSize);

  return (
    <View onLayout={onLayout} style={[styles.figure, { minHeight: maxFontSize * fontScale * LINE_HEIGHT }]}>
      <AppText
        variant="title"
        color={color}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
      >
        {value}
        <AppText
          variant="unit"
          color={color ?? 'textMuted'}
          allowFontScaling={false}
          style={{ fontSize: unitFontSize }}
        >
          {` ${unit}`}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { justifyContent: 'center' },
});
