import { clampSide } from '../geometry/frame';
import type { Size } from '../geometry/types';
import type { ItemElement } from '../records';
import { SYMBOLS, type SymbolId } from '../symbols';
import type { ProductInput } from './productForm';

function getLongestSide({ width, height }: Size): number {
  return Math.max(width, height);
}

/** Returns the symbol's size or, for a photo, the symbol's longest side at `photoAspectRatio`. */
export function getDefaultItemSize(symbolId: SymbolId, photoAspectRatio: number | null): Size {
  const { width, height } = SYMBOLS[symbolId];
  if (photoAspectRatio === null) return { width, height };
  const longestSide = getLongestSide({ width, height });
  return {
    width: clampSide(longestSide * Math.min(photoAspectRatio, 1)),
    height: clampSide(longestSide / Math.max(photoAspectRatio, 1)),
  };
}

function hasDefaultSize(item: ItemElement): boolean {
  const symbol = SYMBOLS[item.product.symbolId];
  // A photo's aspect ratio is not stored, so only its longest side can be compared.
  if (item.product.imagePath !== null) return getLongestSide(item) === getLongestSide(symbol);
  return item.width === symbol.width && item.height === symbol.height;
}

/** An edit resizes an unlocked item when its picture changes, unless the user has sized it. */
export function shouldResizeItem(item: ItemElement, input: ProductInput): boolean {
  const hasPictureChanged =
    input.imagePath !== item.product.imagePath ||
    (input.imagePath === null && input.symbolId !== item.product.symbolId);
  return hasPictureChanged && !item.locked && hasDefaultSize(item);
}
