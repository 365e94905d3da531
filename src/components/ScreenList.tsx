import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { screenContentStyles } from './Screen';

// Anchoring, which is on by default, would leave a row inserted at the top outside the viewport.
const DISABLED_ANCHORING = { disabled: true };

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to its top when this changes, such as with a new search text. */
  scrollResetKey?: string;
}

/** A virtualized list with the screen's padding, for a `Screen` that is not scrollable. */
export function ScreenList<Item>({ scrollResetKey, ...props }: ScreenListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={screenContentStyles.padding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={DISABLED_ANCHORING}
      {...props}
    />
  );
}
