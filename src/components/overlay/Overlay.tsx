import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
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

const SetOverlayIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => undefined);
// In both contexts, undefined is the layer of the navigator's screens.
const TopOverlayIdContext = createContext<string | undefined>(undefined);
const ParentOverlayIdContext = createContext<string | undefined>(undefined);

/** Returns false while an overlay covers the calling component. */
export function useIsInTopLayer(): boolean {
  return use(ParentOverlayIdContext) === use(TopOverlayIdContext);
}

const FADE_DURATION_MS = 150;

/** Renders overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <SetOverlayIdsContext value={setOverlayIds}>
      <TopOverlayIdContext value={overlayIds.at(-1)}>
        <PortalProvider>
          <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </PortalProvider>
      </TopOverlayIdContext>
    </SetOverlayIdsContext>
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
  const overlayId = useId();
  const setOverlayIds = use(SetOverlayIdsContext);
  // Each of two modal siblings would hide the other from VoiceOver.
  const isCovered = (use(TopOverlayIdContext) ?? overlayId) !== overlayId;

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  useAndroidBack(onClose);

  return (
    <Portal>
      <Animated.View
        key={overlayId}
        role="dialog"
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        aria-label={accessibilityLabel}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={styles.overlay}
      >
        <Touchable accessibilityLabel="Dismiss" onPress={onClose} style={StyleSheet.absoluteFill} />
        <ParentOverlayIdContext value={overlayId}>{children}</ParentOverlayIdContext>
        <DoubleTapGuard key={accessibilityLabel} />
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: BACKDROP_COLOR },
});
