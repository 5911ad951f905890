export { boardColors } from './boardColors';
export { createSheetStyle } from './createSheetStyle';
export { createThemedStyles } from './createThemedStyles';
export { contentColumn, layout, motion, radius, spacing } from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { ColorToken } from './themes';
export { fontAssets, fontFamilies, typography, type TextVariant } from './typography';
