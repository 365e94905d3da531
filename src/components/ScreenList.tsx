import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { screenContentStyles } from './Screen';

// Anchoring, which is on by default, would leave a row inserted at the top outside the viewport.
const DISABLED_ANCHORING = { disabled: true };

/** A virtualized list with the screen's padding, for a `Screen` that is not scrollable. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      contentContainerStyle={screenContentStyles.padding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={DISABLED_ANCHORING}
      {...props}
    />
  );
}
