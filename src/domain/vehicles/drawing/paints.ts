import type { VehicleColor } from '../vehicle';
import type { DrawingGradientName } from './shapes';

export interface Paint {
  light: string;
  base: string;
  dark: string;
}

export const VEHICLE_PAINTS: Record<VehicleColor, Paint> = {
  silver: { light: '#F1F5FA', base: '#AEB9C9', dark: '#5A6679' },
  white: { light: '#FFFFFF', base: '#E4E9F0', dark: '#8E9AAD' },
  black: { light: '#7C8799', base: '#333B49', dark: '#12161E' },
  blue: { light: '#9CCBFF', base: '#2F74E0', dark: '#15306E' },
  red: { light: '#FF9A92', base: '#D92B35', dark: '#68101B' },
  green: { light: '#93E3BE', base: '#1E9468', dark: '#0B4030' },
  amber: { light: '#FFE19A', base: '#F09A0F', dark: '#8A4A06' },
};

interface GradientStop {
  offset: number;
  color: string;
  opacity?: number;
}

/** Returns the stops of each gradient, from the top of a shape to its bottom. */
export function getGradientStops({ light, base, dark }: Paint): Record<DrawingGradientName, GradientStop[]> {
  return {
    paint: [
      { offset: 0, color: light },
      { offset: 0.3, color: base },
      { offset: 0.62, color: base },
      { offset: 1, color: dark },
    ],
    highlight: [
      { offset: 0, color: light, opacity: 0.85 },
      { offset: 0.55, color: light, opacity: 0.12 },
      { offset: 1, color: light, opacity: 0 },
    ],
    glass: [
      { offset: 0, color: '#33476A' },
      { offset: 1, color: '#0A101C' },
    ],
  };
}
