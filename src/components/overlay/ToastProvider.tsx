import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { getTint } from '../../theme/palettes';
import { createStylesHook, ThemeContext } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastContent {
  kind: 'success' | 'error';
  message: string;
  action?: ToastAction;
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;
// Clears the tab bar's raised button and a screen's footer.
const BOTTOM_OFFSET = 88;

const ToastContext = createContext<((toast: ToastContent) => void) | null>(null);

export function useToast(): (toast: ToastContent) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

function Toast({ kind, message, action, onDismiss }: ToastContent & { onDismiss: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="status"
      style={[styles.toast, !action && styles.passive, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      {kind === 'success' ? (
        <Icon name="check-circle" color="success" />
      ) : (
        <Icon name="exclamation-circle" color="danger" />
      )}
      <AppText variant="strong" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="emphasis" color="accentText">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** Shows the most recent toast above `children`. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <ThemeContext value="dark">
        {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
      </ThemeContext>
    </ToastContext>
  );
}

const useStyles = createStylesHook((palette) => ({
  toast: {
    position: 'absolute',
    left: SPACING.large,
    right: SPACING.large,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: getTint(palette.text),
    backgroundColor: palette.border,
    boxShadow: '0 6px 20px #00000055',
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
