const DARK_PALETTE = {
  background: '#0D1527',
  surface: '#1A2744',
  surfaceRaised: '#233357',
  border: '#2D3F63',
  text: '#F1F5F9',
  textMuted: '#9FB0C8',
  /** A fill for `onAccent` text. Accent-colored text uses `accentText`. */
  accent: '#F59E0B',
  accentText: '#F59E0B',
  onAccent: '#1C1917',
  /** Text on the slate and blue gradients. */
  onGradient: '#FFFFFF',
  onGradientMuted: '#EEF3FF',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#FA8585',
  info: '#6CADFB',
  // One color for each expense category.
  fuel: '#F59E0B',
  service: '#6CADFB',
  insurance: '#B39CFB',
  parking: '#2DD4BF',
  toll: '#F57EBC',
  tax: '#A3E635',
  loan: '#FB8A9A',
  wash: '#67E8F9',
  other: '#9FB0C8',
  /** The sum of the categories that a chart does not show separately. */
  remainder: '#64748B',
};

export type Palette = typeof DARK_PALETTE;
export type ColorName = keyof Palette;

const LIGHT_PALETTE: Palette = {
  ...DARK_PALETTE,
  background: '#F4F5F8',
  surface: '#FFFFFF',
  surfaceRaised: '#E9ECF2',
  border: '#DDE1E9',
  text: '#111827',
  textMuted: '#566174',
  accentText: '#9E4506',
  success: '#046C4E',
  warning: '#855708',
  danger: '#B91C1C',
  info: '#1D4ED8',
  fuel: '#B45309',
  service: '#2563EB',
  insurance: '#7C3AED',
  parking: '#0F766E',
  toll: '#C81E68',
  tax: '#4A7810',
  loan: '#9F1239',
  wash: '#0E7490',
  other: '#5B6B82',
};

const DRIVING_PALETTE: Palette = {
  ...DARK_PALETTE,
  background: '#05070B',
  surface: '#121722',
  surfaceRaised: '#1A2130',
  border: '#262E40',
  accent: '#FF8A3D',
  accentText: '#FF8A3D',
};

export const PALETTES = { dark: DARK_PALETTE, light: LIGHT_PALETTE, driving: DRIVING_PALETTE };
export type ThemeName = keyof typeof PALETTES;

/** The colors of bars, gauges and tints. The light theme's text colors are too dark for an area. */
export const FILL_PALETTES: Record<ThemeName, Palette> = {
  ...PALETTES,
  light: {
    ...LIGHT_PALETTE,
    surfaceRaised: LIGHT_PALETTE.border,
    accentText: '#F59E0B',
    success: '#059669',
    warning: '#F59E0B',
    danger: '#EF4444',
    info: '#3B82F6',
    fuel: '#D97706',
    service: '#3B82F6',
    insurance: '#8B5CF6',
    parking: '#0D9488',
    toll: '#EC4899',
    tax: '#65A30D',
    loan: '#BE123C',
    wash: '#0891B2',
    other: '#7C8BA1',
    remainder: '#475569',
  },
};

export const GRADIENTS = {
  amber: ['#FCD34D', '#D97706'],
  slate: ['#475569', '#1E293B'],
  blue: ['#2563EB', '#1E3A8A'],
} as const;
export type GradientName = keyof typeof GRADIENTS;

export const LICENSE_PLATE_COLORS = { background: '#F1F5F9', border: '#94A3B8', text: '#111827' };

export const BACKDROP_COLOR = '#000000AA';
/** Surrounds a document's photo in every theme. */
export const PHOTO_BACKDROP_COLOR = '#05070B';

/** Returns `color` (`#RRGGBB`) at 13% opacity, as a background for text or an icon of that color. */
export function getTint(color: string): string {
  return `${color}21`;
}
