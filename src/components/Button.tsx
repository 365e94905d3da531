import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { getTint, type ColorName } from '../theme/palettes';
import { createStylesHook, usePalette } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'danger',
  plain: 'textMuted',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[labelColor]} />}
      {icon && !isBusy && (
        <Icon name={icon} color={variant === 'secondary' ? 'accentText' : labelColor} size={15} />
      )}
      <AppText variant="emphasis" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.button,
  },
  primary: { backgroundColor: palette.accent },
  secondary: { borderWidth: 1.5, borderColor: palette.border, backgroundColor: palette.surface },
  destructive: { backgroundColor: getTint(palette.danger) },
  plain: {},
  label: { flexShrink: 1, textAlign: 'center' },
}));
