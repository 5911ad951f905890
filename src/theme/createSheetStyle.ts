import { radius } from './metrics';
import type { Theme } from './themes';

/** Returns the style of a surface that rises from the bottom edge of the screen. */
export function createSheetStyle({ colors, shadows }: Theme) {
  return {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  };
}
