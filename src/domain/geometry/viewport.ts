'worklet';

import { MAX_ZOOM, MIN_ZOOM } from '../limits';
import { getCenter } from './frame';
import { addPoints, clampValue, scalePoint, subtractPoints } from './point';
import type { Frame, Point, Rect, Size, Viewport } from './types';

export function clampZoom(zoom: number): number {
  return clampValue(zoom, MIN_ZOOM, MAX_ZOOM);
}

export function convertScreenToBoard(point: Point, viewport: Viewport): Point {
  return scalePoint(subtractPoints(point, viewport), 1 / viewport.zoom);
}

export function convertBoardToScreen(point: Point, viewport: Viewport): Point {
  return addPoints(scalePoint(point, viewport.zoom), viewport);
}

export function convertFrameToScreen(frame: Frame, viewport: Viewport): Frame {
  return {
    ...convertBoardToScreen(frame, viewport),
    width: frame.width * viewport.zoom,
    height: frame.height * viewport.zoom,
    rotation: frame.rotation,
  };
}

/** Returns the viewport at `zoom` that shows `boardPoint` at `screenPoint`. */
export function anchorViewport(boardPoint: Point, screenPoint: Point, zoom: number): Viewport {
  return { ...subtractPoints(screenPoint, scalePoint(boardPoint, zoom)), zoom };
}

/** Returns the largest zoom at which `content` fits inside `area` with `padding` on each side. */
export function calculateFitZoom(content: Size, area: Size, padding: number): number {
  return Math.min(
    (area.width - 2 * padding) / content.width,
    (area.height - 2 * padding) / content.height,
  );
}

/** Returns the viewport at `zoom` that centres the board's `content` in the screen's `area`. */
export function centerViewport(content: Rect, area: Rect, zoom: number): Viewport {
  return anchorViewport(getCenter(content), getCenter(area), zoom);
}
