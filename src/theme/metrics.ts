export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { input: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const layout = {
  minTouchTarget: 44,
  /** Excludes the top safe-area inset. */
  headerHeight: 60,
  maxContentWidth: 640,
  minWideWindowWidth: 700,
  /** Limits system text scaling in headers and toolbars, which cannot scroll. */
  maxBarFontScale: 1.3,
} as const;

/** The style of a column that fills a phone's width and is centred in a wide window. */
export const contentColumn = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: layout.maxContentWidth,
} as const;

export const motion = {
  fastMs: 150,
  standardMs: 250,
  spring: { damping: 22, stiffness: 420, mass: 0.7 },
} as const;
