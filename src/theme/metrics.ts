export const SPACING = { tiny: 4, small: 8, medium: 12, large: 16, extraLarge: 24 };
export const RADIUS = { tag: 7, field: 12, button: 14, card: 18, sheet: 26, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 56;
/** The distance by which the Quick add button extends above the tab bar. */
export const ADD_BUTTON_OVERHANG = 18;
