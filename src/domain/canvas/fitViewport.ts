import { getBounds, getCorners } from '../geometry/frame';
import type { Frame, Rect, Viewport } from '../geometry/types';
import { calculateFitZoom, centerViewport, clampZoom } from '../geometry/viewport';
import { INITIAL_VIEWPORT } from '../newBoard';

/** In screen points. Leaves room for the corner handles. */
const FIT_PADDING = 16;
/** Keeps a single small element from filling the screen. */
const MAX_FIT_ZOOM = 1.5;

/** Returns the bounds of the non-empty list `frames`. */
export function getContentBounds(frames: readonly Frame[]): Rect {
  return getBounds(frames.flatMap(getCorners));
}

/** Returns the viewport that shows `frames` in the screen's `visibleArea`. */
export function calculateFitViewport(frames: readonly Frame[], visibleArea: Rect): Viewport {
  if (frames.length === 0) return INITIAL_VIEWPORT;
  const bounds = getContentBounds(frames);
  const zoom = Math.min(calculateFitZoom(bounds, visibleArea, FIT_PADDING), MAX_FIT_ZOOM);
  return centerViewport(bounds, visibleArea, clampZoom(zoom));
}
