import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

interface FieldFrameProps extends FieldMessageProps {
  label: string;
}

export function FieldMessage({ hint, error }: FieldMessageProps): ReactNode {
  useAnnouncement(error);
  if (error) {
    return (
      <AppText role="alert" variant="captionStrong" color="danger">
        {error}
      </AppText>
    );
  }
  return hint ? <AppText variant="caption">{hint}</AppText> : null;
}

/** A field's label above its control, and its hint or error below. The control repeats the label for screen readers. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <AppText aria-hidden variant="captionStrong" color="textMuted">
        {label}
      </AppText>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

interface FieldBoxProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

/** The bordered box around a field's value. */
export function FieldBox({ isFocused, isInvalid, children }: FieldBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: { gap: 5 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focusedBox: { borderColor: palette.accentText },
  invalidBox: { borderColor: palette.danger },
}));
