export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const corner = { tag: 4, control: 8, card: 12, sheet: 16, pill: 999 } as const;

export const iconSize = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const TOUCH_TARGET = 44;
export const CONTENT_WIDTH = 560;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

export type Weight = 400 | 500 | 600 | 700;

export const LARGE_TEXT_SCALE = 1.2;
/** A title never scrolls away, so it must leave room for what does. */
export const TITLE_MAX_SCALE = 1.3;

/** Text follows the phone's text size up to `maxScale`. What is large already grows less, as on both systems. */
export const typeScale = {
  hero: { fontSize: 48, lineHeight: 56, weight: 700, maxScale: 1 },
  display: { fontSize: 36, lineHeight: 44, weight: 700, maxScale: 1.15 },
  title: { fontSize: 26, lineHeight: 34, weight: 700, maxScale: 1.4 },
  heading: { fontSize: 22, lineHeight: 30, weight: 700, maxScale: 1.6 },
  subheading: { fontSize: 18, lineHeight: 26, weight: 600, maxScale: 1.8 },
  body: { fontSize: 16, lineHeight: 24, weight: 400, maxScale: 2 },
  small: { fontSize: 14, lineHeight: 20, weight: 400, maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 18, weight: 500, maxScale: 2 },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: Weight; maxScale: number }>;

export type TypeRole = keyof typeof typeScale;
