import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { TextButton, type TextButtonProps } from './TextButton';

export interface MessageProps {
  title: string;
  message: string;
  action?: ButtonProps;
  /** A less common alternative, shown below `action`. */
  link?: TextButtonProps;
  /** Shown below `message`. */
  children?: ReactNode;
}

/** An illustration, one sentence and one action, centered in the remaining space of a scroll view. */
export function IllustratedMessage({
  illustration,
  title,
  message,
  action,
  link,
  children,
}: MessageProps & { illustration: ReactNode }): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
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
      {link && <TextButton {...link} />}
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
