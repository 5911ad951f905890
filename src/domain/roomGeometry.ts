import { sumBy } from 'es-toolkit';

import {
  clampSide,
  convertBoardToRelative,
  createRectAround,
  getBounds,
  getCenter,
} from './geometry/frame';
import { clampValue, rotateVector } from './geometry/point';
import { getEdges } from './geometry/polygon';
import type { Frame, Point } from './geometry/types';

/** Uses the shoelace formula. */
export function calculatePolygonArea(vertices: readonly Point[]): number {
  const sum = sumBy(getEdges(vertices), ({ start, end }) => start.x * end.y - end.x * start.y);
  return Math.abs(sum) / 2;
}

/** Returns the smallest frame with the given `rotation` that contains `vertices`. */
export function getRotatedBounds(vertices: readonly Point[], rotation: number): Frame {
  const bounds = getBounds(vertices.map((vertex) => rotateVector(vertex, -rotation)));
  return { ...createRectAround(rotateVector(getCenter(bounds), rotation), bounds), rotation };
}

/** Returns the frame and relative points of a room with `rotation` and these `vertices`. */
export function calculateRoomGeometry(vertices: readonly Point[], rotation: number) {
  const bounds = getRotatedBounds(vertices, rotation);
  const size = { width: clampSide(bounds.width), height: clampSide(bounds.height) };
  const frame = { ...createRectAround(getCenter(bounds), size), rotation };
  const points = vertices
    .map((vertex) => convertBoardToRelative(vertex, frame))
    // Rounding error can leave a vertex just outside its own bounds.
    .map(({ x, y }) => ({ x: clampValue(x, 0, 1), y: clampValue(y, 0, 1) }));
  return { frame, points };
}
