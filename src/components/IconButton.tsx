import type { ReactNode } from 'react';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { createStylesHook } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'surface' | 'raised' | 'accent' | 'plain';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  surface: 'text',
  raised: 'text',
  accent: 'onAccent',
  plain: 'textMuted',
};

export function IconButton({
  icon,
  variant = 'surface',
  isDisabled,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} disabled={isDisabled} style={[styles.button, styles[variant]]}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  surface: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  raised: { backgroundColor: palette.surfaceRaised, borderWidth: 1, borderColor: palette.border },
  accent: { backgroundColor: palette.accent },
  plain: {},
}));
