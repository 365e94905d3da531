import { createContext } from 'react';

export const MIN_TARGET_SIZE = 76;
export const MIN_SUMMARY_HEIGHT = 112;

const MIN_GAP = 8;
const MAX_GAP = 24;
const MAX_PADDING = 16;

export interface DrivingLayout {
  isLandscape: boolean;
  /** Whether the gaps had to shrink, as on a small phone. Large text shrinks with them. */
  isCompact: boolean;
  gap: number;
  padding: number;
}

/** Returns the layout with the largest gap at which the keypad, the densest panel, fits the safe area. */
export function getDrivingLayout({ width, height }: { width: number; height: number }): DrivingLayout {
  const isLandscape = width > height;
  // Landscape has 3 rows and about 7 targets across. Portrait has 5 rows below the summary.
  const fittingGap = isLandscape
    ? Math.min((height - 3 * MIN_TARGET_SIZE) / 4, (width - 7 * MIN_TARGET_SIZE) / 7)
    : (height - 5 * MIN_TARGET_SIZE - MIN_SUMMARY_HEIGHT) / 7;
  const gap = Math.max(MIN_GAP, Math.min(MAX_GAP, Math.floor(fittingGap)));
  return { isLandscape, isCompact: gap < MAX_GAP, gap, padding: Math.min(gap, MAX_PADDING) };
}

/** Applies until the screen has been measured. The app is in portrait when Driving Mode opens. */
export const INITIAL_LAYOUT = getDrivingLayout({ width: 390, height: 760 });

export const DrivingLayoutContext = createContext(INITIAL_LAYOUT);
