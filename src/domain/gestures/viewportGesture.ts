'worklet';

import { getBounds, getCenter } from '../geometry/frame';
import type { Point, Viewport } from '../geometry/types';
import { anchorViewport, clampZoom, convertScreenToBoard } from '../geometry/viewport';

/** Pans with the midpoint of the touches, and zooms with the distance between them. */
export function calculateGestureViewport(
  startViewport: Viewport,
  startTouches: readonly Point[],
  touches: readonly Point[],
): Viewport {
  const startBounds = getBounds(startTouches);
  const bounds = getBounds(touches);
  const startSpan = Math.hypot(startBounds.width, startBounds.height);
  const scale = startSpan === 0 ? 1 : Math.hypot(bounds.width, bounds.height) / startSpan;
  const boardPoint = convertScreenToBoard(getCenter(startBounds), startViewport);
  return anchorViewport(boardPoint, getCenter(bounds), clampZoom(startViewport.zoom * scale));
}
