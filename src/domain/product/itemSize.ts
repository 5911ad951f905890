import { clampSide } from '../geometry/frame';
import type { Size } from '../geometry/types';
import type { ItemElement } from '../records';
import { SYMBOLS, type SymbolId } from '../symbols';
import type { ProductInput } from './productForm';

/** Returns the symbol's size or, for a photo, the symbol's longest side at `photoAspectRatio`. */
export function getDefaultItemSize(symbolId: SymbolId, photoAspectRatio: number | null): Size {
  const { width, height } = SYMBOLS[symbolId];
  if (photoAspectRatio === null) return { width, height };
  const longestSide = Math.max(width, height);
  return {
    width: clampSide(longestSide * Math.min(photoAspectRatio, 1)),
    height: clampSide(longestSide / Math.max(photoAspectRatio, 1)),
  };
}

/** An edit resizes only an unlocked symbol that the user has not sized, when it becomes another. */
export function shouldResizeItem(item: ItemElement, input: ProductInput): boolean {
  const { symbolId, imagePath } = item.product;
  const isSymbolChange =
    input.symbolId !== symbolId && imagePath === null && input.imagePath === null;
  const hasDefaultSize =
    item.width === SYMBOLS[symbolId].width && item.height === SYMBOLS[symbolId].height;
  return isSymbolChange && hasDefaultSize && !item.locked;
}
