import type { BoardElement } from './records';

function getImagePath(element: BoardElement | null) {
  if (element?.kind === 'floorplan') return element.image.imagePath;
  return element?.kind === 'item' ? element.product.imagePath : null;
}

/** Returns the image paths that the elements of a document or a patch refer to. */
export function listImagePaths(records: {
  readonly elements: ReadonlyMap<string, BoardElement | null>;
}): string[] {
  return [...records.elements.values()].map(getImagePath).filter((path) => path !== null);
}
