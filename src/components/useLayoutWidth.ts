import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that receives `onLayout`, or null before its first layout. */
export function useLayoutWidth(): { width: number | null; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState<number | null>(null);

  function storeWidth({ nativeEvent }: LayoutChangeEvent): void {
    // A view on a detached screen reports a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return { width, onLayout: storeWidth };
}
