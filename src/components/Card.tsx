import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import type { GradientName } from '../theme/palettes';
import { createStylesHook } from '../theme/theme';
import { GradientFill } from './GradientFill';

interface CardProps {
  children: ReactNode;
  gradient?: GradientName;
  /** False when the children provide their own padding, as a full-size `Touchable` does. */
  isPadded?: boolean;
  isHighlighted?: boolean;
}

export const CARD_PADDING = { paddingHorizontal: SPACING.large, paddingVertical: 14 };

export function Card({ children, gradient, isPadded = true, isHighlighted = false }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        !gradient && styles.bordered,
        isHighlighted && styles.highlighted,
        isPadded && CARD_PADDING,
      ]}
    >
      {gradient && <GradientFill gradient={gradient} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { width: '100%', borderRadius: RADIUS.card, overflow: 'hidden' },
  bordered: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  highlighted: { borderColor: palette.accent },
}));
