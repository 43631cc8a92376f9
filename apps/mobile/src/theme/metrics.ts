export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  badge: 6,
  compact: 10,
  control: 12,
  card: 16,
  sheet: 24,
  full: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;

/** Native headers and the tab bar have a fixed height, so their text scales no further than this. */
export const MAX_BAR_FONT_SCALE = 1.15;

/** For titles and other text that stays on screen, which must leave room for what scrolls. */
export const MAX_TITLE_FONT_SCALE = 1.3;
