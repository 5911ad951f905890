import { minBy } from 'es-toolkit';

import type { NamedColor } from './colors';

/** Returns the first colour of `palette` that is unused or, once all are taken, the least used. */
export function findLeastUsedColor(
  palette: readonly [NamedColor, ...NamedColor[]],
  usedColors: readonly string[],
): string {
  const countUses = ({ hex }: NamedColor) => usedColors.filter((color) => color === hex).length;
  return (minBy(palette, countUses) ?? palette[0]).hex;
}
