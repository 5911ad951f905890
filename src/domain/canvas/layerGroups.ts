import sortedIndex from 'es-toolkit/compat/sortedIndex';

import type { BoardElement } from '../records';

// Reanimated commits each frame through Fabric, which clones and diffs the moved view's siblings.
// So the canvas puts the elements into groups of consecutive layers.
const GROUP_SIZE = 64;

/** Returns the lowest z of each group after the first. `layers` is in drawing order. */
export function findGroupBoundaries(layers: readonly BoardElement[]): number[] {
  return layers.filter((_, index) => index > 0 && index % GROUP_SIZE === 0).map(({ z }) => z);
}

/** Splits `entries`, which are in drawing order, at each z in `boundaries`. A group may be empty. */
export function splitAtBoundaries<Entry extends { readonly element: BoardElement }>(
  entries: readonly Entry[],
  boundaries: readonly number[],
): Entry[][] {
  const zValues = entries.map(({ element }) => element.z);
  const splitIndexes = boundaries.map((z) => sortedIndex(zValues, z));
  return [0, ...splitIndexes].map((start, index) => entries.slice(start, splitIndexes[index]));
}
