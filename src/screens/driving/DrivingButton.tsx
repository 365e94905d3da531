import { use, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { DrivingLayoutContext, MIN_TARGET_SIZE } from './drivingLayout';
import { DrivingText } from './DrivingText';

type DrivingButtonVariant = 'surface' | 'outline' | 'accent';

export interface DrivingAction {
  label: string;
  onPress: () => void;
}

/** The base of every control in Driving Mode. */
export function DrivingButton({
  variant = 'surface',
  style,
  ...touchableProps
}: ComponentProps<typeof Touchable> & { variant?: DrivingButtonVariant }): ReactNode {
  const styles = useStyles();
  return <Touchable {...touchableProps} style={[styles.button, styles[variant], style]} />;
}

function ActionButton({
  label,
  variant,
  onPress,
}: DrivingAction & { variant: DrivingButtonVariant }): ReactNode {
  const styles = useStyles();
  return (
    <DrivingButton accessibilityLabel={label} variant={variant} onPress={onPress} style={styles.action}>
      <DrivingText size="action" color={variant === 'accent' ? 'onAccent' : 'text'}>
        {label}
      </DrivingText>
    </DrivingButton>
  );
}

export interface ActionRowProps {
  secondaryAction?: DrivingAction;
  primaryAction: DrivingAction;
}

export function ActionRow({ secondaryAction, primaryAction }: ActionRowProps): ReactNode {
  const styles = useStyles();
  const { gap, isCompact } = use(DrivingLayoutContext);
  return (
    <View style={[styles.actionRow, !isCompact && styles.tallActionRow, { gap }]}>
      {secondaryAction && <ActionButton {...secondaryAction} variant="outline" />}
      <ActionButton {...primaryAction} variant="accent" />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.border,
  },
  surface: { backgroundColor: palette.surface },
  outline: { borderWidth: 2 },
  accent: { backgroundColor: palette.accent, borderColor: palette.accent },
  action: { flex: 1 },
  actionRow: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row' },
  tallActionRow: { height: 92, flexShrink: 1 },
}));
