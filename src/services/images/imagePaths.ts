import type { ImageEncoding } from '../types';

/** Holds floor plans, product photos and thumbnails. Relative to the document directory. */
export const IMAGE_DIRECTORY = 'images';

/** `id` must be new: stored images are never overwritten, so caches keyed by URI stay valid. */
export function createImagePath(id: string, encoding: ImageEncoding): string {
  return `${IMAGE_DIRECTORY}/${id}.${encoding}`;
}
