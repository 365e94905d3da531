import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 290;
const MIN_REGULAR_WIDTH = 350;

/** The window's width relative to the text size: large text needs the layout of a narrow phone. */
function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether decorations beside text should shrink or be omitted. */
export function useIsNarrowLayout(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** Whether side-by-side content should be stacked. */
export function useIsSingleColumnLayout(): boolean {
  return useScaledWidth() < MIN_TWO_COLUMN_WIDTH;
}
