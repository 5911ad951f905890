import type { Size } from './geometry/types';
import { MAX_STORED_IMAGE_SIDE_PIXELS } from './limits';

export function exceedsStoredImageSize({ width, height }: Size): boolean {
  return Math.max(width, height) > MAX_STORED_IMAGE_SIDE_PIXELS;
}

/** Returns the size at which an image is stored: positive integers, and never an enlargement. */
export function calculateStoredImageSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_STORED_IMAGE_SIDE_PIXELS / Math.max(width, height));
  const scaleSide = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}
