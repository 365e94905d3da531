import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { ColorName, GradientName } from '../../theme/palettes';
import { createStylesHook, useFillPalette } from '../../theme/theme';
import { GradientFill } from '../GradientFill';

/** The area that every picture is drawn for, before `Picture` scales it. */
export const PICTURE_SIZE = { width: 240, height: 156 };

interface MiniCardProps {
  /** The card's position and size in the picture, and the arrangement of `children`. */
  layout?: ViewStyle;
  gradient?: GradientName;
  children: ReactNode;
}

export function MiniCard({ layout, gradient, children }: MiniCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, gradient ? styles.clipped : styles.bordered, layout]}>
      {gradient && <GradientFill gradient={gradient} />}
      {children}
    </View>
  );
}

/** A bar that represents a title or a value. */
export function TitleLine({ width, color = 'text' }: { width: number; color?: ColorName }): ReactNode {
  const palette = useFillPalette();
  return <View style={[lineStyles.title, { width, backgroundColor: palette[color] }]} />;
}

/** A bar that represents secondary text. */
export function CaptionLine({ width, color = 'textMuted' }: { width: number; color?: ColorName }): ReactNode {
  const palette = useFillPalette();
  return <View style={[lineStyles.caption, { width, backgroundColor: palette[color] }]} />;
}

/** A title and a caption that fill the remaining width of a row. */
export function RowLines({ titleWidth }: { titleWidth: number }): ReactNode {
  return (
    <View style={pictureStyles.column}>
      <TitleLine width={titleWidth} />
      <CaptionLine width={titleWidth * 0.65} />
    </View>
  );
}

export const pictureStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  column: { flex: 1, gap: 6 },
});

const lineStyles = StyleSheet.create({
  title: { height: 6, borderRadius: RADIUS.pill, opacity: 0.8 },
  caption: { height: 4, borderRadius: RADIUS.pill, opacity: 0.5 },
});

const useStyles = createStylesHook((palette) => ({
  card: { gap: 6, paddingHorizontal: 10, paddingVertical: SPACING.small, borderRadius: RADIUS.field },
  clipped: { overflow: 'hidden' },
  bordered: {
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: '0 4px 12px #0000001A',
  },
}));
