import { sumBy } from 'es-toolkit';

import { createRectAround, getBounds, getCenter } from './geometry/frame';
import { rotateVector } from './geometry/point';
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
