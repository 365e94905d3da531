export interface Size {
  width: number;
  height: number;
}

// About 240 dpi for an A4 page that fills the frame. A fixed limit on the longer edge would blur a long receipt.
const MAX_PIXEL_COUNT = 6_000_000;

/** Returns the longer edge, in pixels, of the largest stored photo that has the aspect ratio of the given size. */
export function getMaxEdgeLength({ width, height }: Size): number {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  return Math.floor(Math.sqrt(MAX_PIXEL_COUNT * aspectRatio));
}
