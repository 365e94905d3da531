export type Point = readonly [x: number, y: number];
export type DrawingGradientName = 'paint' | 'highlight' | 'glass';

/** An SVG path in canvas coordinates. Strokes have round caps and joins. Colors are `#RRGGBB`. */
export interface Shape {
  path: string;
  fill?: string;
  /** Replaces `fill` in a renderer that supports gradients. */
  gradient?: DrawingGradientName;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

export interface DrawingLayer {
  /** An SVG path outside which `shapes` are not drawn. */
  clipPath?: string;
  shapes: Shape[];
}

/** The coordinate space of every drawing. The y axis points down. */
export const CANVAS = { width: 500, height: 210, groundY: 198 };

export function createCirclesPath(centers: readonly Point[], radius: number): string {
  const arc = `A${radius} ${radius} 0 1 0`;
  return centers
    .map(([x, y]) => `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`)
    .join('');
}
