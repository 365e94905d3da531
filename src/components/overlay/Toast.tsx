import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { getTint, PALETTES } from '../../theme/palettes';
import { ThemeContext } from '../../theme/theme';
import { AppText } from '../AppText';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useIsInTopLayer } from './Overlay';
import { CurrentToastContext, useToast, type ToastContent } from './ToastProvider';

type ToastProps = ToastContent & { margins: ViewStyle };

function Toast({ kind, message, action, margins }: ToastProps): ReactNode {
  const setToast = useToast();
  const isInTopLayer = useIsInTopLayer();
  if (!isInTopLayer) return null;
  return (
    <ThemeContext value="dark">
      <View role="status" style={[styles.toast, margins]}>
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
              setToast(null);
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="emphasis" color="accentText">
              {action.label}
            </AppText>
            <DoubleTapGuard />
          </Touchable>
        )}
      </View>
    </ThemeContext>
  );
}

function FocusedRouteToast(props: ToastProps): ReactNode {
  return useIsFocused() && <Toast {...props} />;
}

/** The current toast as a row of the visible screen's layout, where it cannot overlap a control. */
export function ScreenToast({ marginBottom }: { marginBottom: number }): ReactNode {
  const toast = use(CurrentToastContext);
  // A screen in an overlay or a startup error screen is not a route.
  const ToastComponent = use(NavigationContext) ? FocusedRouteToast : Toast;
  return toast && <ToastComponent {...toast} margins={{ marginTop: SPACING.small, marginBottom }} />;
}

/** The current toast at the top of an overlay. `onHeightChange` receives the height to keep free of content. */
export function OverlayToast({ onHeightChange }: { onHeightChange: (height: number) => void }): ReactNode {
  const toast = use(CurrentToastContext);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.overlayArea, { left, right }]}
    >
      {toast && <Toast {...toast} margins={{ marginTop: top + SPACING.tiny, marginBottom: SPACING.small }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlayArea: { position: 'absolute', top: 0 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    marginHorizontal: SPACING.large,
    paddingHorizontal: SPACING.large,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: getTint(PALETTES.dark.text),
    backgroundColor: PALETTES.dark.border,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
