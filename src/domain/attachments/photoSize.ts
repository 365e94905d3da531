export interface Size {
  width: number;
  height: number;
}

// About 240 dpi for an A4 page that fills the frame. A limit on the longer edge would blur a long receipt.
const MAX_PIXEL_COUNT = 6_000_000;

/** Returns the size to store a photo at, or null when it is within the limit already. */
export function findReducedSize({ width, height }: Size): Size | null {
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
  return scale < 1 ? { width: Math.floor(width * scale), height: Math.floor(height * scale) } : null;
}
