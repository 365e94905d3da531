import {
  createContext,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

interface Position {
  left: number;
  top: number;
}

const DOUBLE_TAP_TIMEOUT_MS = 350;
// The maximum distance between the two touches of a double tap, on each axis.
const DOUBLE_TAP_SLOP = 40;

const BlockLastTouchContext = createContext<() => void>(() => undefined);

/** Records the position of each touch, and blocks the area around it when a `DoubleTapGuard` requests it. */
export function DoubleTapProvider({ children }: { children: ReactNode }): ReactNode {
  const rootRef = useRef<View>(null);
  const rootPositionRef = useRef<Position>({ left: 0, top: 0 });
  const touchPositionRef = useRef<Position>(null);
  const [blockedPosition, setBlockedPosition] = useState<Position | null>(null);
  const blockLastTouch = useCallback(() => setBlockedPosition(touchPositionRef.current), []);

  useEffect(() => {
    if (!blockedPosition) return;
    const timer = setTimeout(() => setBlockedPosition(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [blockedPosition]);

  function measureRoot(): void {
    rootRef.current?.measure((_x, _y, _width, _height, left, top) => {
      rootPositionRef.current = { left, top };
    });
  }

  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    const { left, top } = rootPositionRef.current;
    touchPositionRef.current = { left: nativeEvent.pageX - left, top: nativeEvent.pageY - top };
    // Returning false lets the touched control become the responder.
    return false;
  }

  return (
    <View
      ref={rootRef}
      onLayout={measureRoot}
      onStartShouldSetResponderCapture={recordTouch}
      style={styles.root}
    >
      <BlockLastTouchContext value={blockLastTouch}>{children}</BlockLastTouchContext>
      {blockedPosition && <View collapsable={false} style={[styles.blockedArea, blockedPosition]} />}
    </View>
  );
}

/**
 * Marks content that replaces other content. When it mounts or unmounts, a repeat of the last touch is
 * ignored for `DOUBLE_TAP_TIMEOUT_MS`. Touches elsewhere on the screen are not affected.
 */
export function DoubleTapGuard(): ReactNode {
  const blockLastTouch = use(BlockLastTouchContext);

  // A layout effect blocks the area before the new content can receive a touch.
  useLayoutEffect(() => {
    blockLastTouch();
    return blockLastTouch;
  }, [blockLastTouch]);

  return null;
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  blockedArea: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
