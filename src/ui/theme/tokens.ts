export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radius = {small: 12, tile: 18, card: 24, pill: 999} as const;

/** Offset of the solid shadow under a surface. */
export const depth = {card: 3, button: 5} as const;

export const durationMs = {press: 90, transition: 200} as const;

export const BORDER_WIDTH = 2;
export const SCREEN_GUTTER = 16;
export const TOUCH_TARGET = 48;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;
