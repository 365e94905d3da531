import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { BACKDROP_COLOR } from '../../theme/palettes';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { Touchable } from '../Touchable';
import { useAndroidBack } from '../useAndroidBack';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

const FADE_DURATION_MS = 150;

/** Renders overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

interface OverlayProps {
  accessibilityLabel: string;
  /** Called on a backdrop press, Android's back action and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal layer of sheets and dialogs. It is not a native `Modal`, because iOS cannot present a picker or
 * a second modal while one is being dismissed. `children` render at the host, outside any screen's context.
 */
export function Overlay({ accessibilityLabel, onClose, children }: OverlayProps): ReactNode {
  const portalKey = useId();
  const setOverlayCount = useContext(OverlayCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  useAndroidBack(onClose);

  return (
    <Portal>
      <Animated.View
        key={portalKey}
        role="dialog"
        aria-modal
        aria-label={accessibilityLabel}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={styles.overlay}
      >
        <Touchable accessibilityLabel="Dismiss" onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
        <DoubleTapGuard />
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: BACKDROP_COLOR },
});
