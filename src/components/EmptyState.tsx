import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { useFillPalette } from '../theme/theme';
import { useIsNarrowLayout } from '../theme/useScaledWidth';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ArcGauge } from './charts/ArcGauge';
import { RadialFill } from './GradientFill';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** The filled part of the illustration's gauge, from 0 to 1. */
  fraction?: number;
  /** Shown below the message. */
  children?: ReactNode;
}

/** An illustration, one sentence and one action. It is centered in the remaining space of a scroll view. */
export function EmptyState({
  icon,
  color = 'accent',
  title,
  message,
  action,
  fraction = 0.3,
  children,
}: EmptyStateProps): ReactNode {
  const palette = useFillPalette();
  const gaugeWidth = useIsNarrowLayout() ? 112 : 156;
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <RadialFill color={palette[color]} />
        <ArcGauge fraction={fraction} color={color} width={gaugeWidth}>
          <View style={{ marginBottom: gaugeWidth * 0.12 }}>
            <Icon name={icon} size={gaugeWidth * 0.28} />
          </View>
        </ArcGauge>
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.details}>{children}</View>}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingBottom: SPACING.large,
  },
  illustration: { padding: SPACING.medium },
  text: { maxWidth: 288, textAlign: 'center' },
  details: { maxWidth: '100%', marginTop: SPACING.small },
  action: { minWidth: 200, maxWidth: '100%', marginTop: SPACING.medium },
});
