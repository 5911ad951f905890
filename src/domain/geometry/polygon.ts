'worklet';

import { addPoints, clampValue, getDistance, scalePoint, subtractPoints } from './point';
import type { Point, Segment } from './types';

/** Returns the edge from the vertex at `index` to the next one, or `null` if there is no vertex. */
export function getEdge(vertices: readonly Point[], index: number): Segment | null {
  const start = vertices[index];
  const end = vertices[(index + 1) % vertices.length];
  return start && end ? { start, end } : null;
}

/** Returns one edge per vertex. The last one closes the polygon. */
export function getEdges(vertices: readonly Point[]): Segment[] {
  return vertices.flatMap((_, index) => getEdge(vertices, index) ?? []);
}

/** Returns the x coordinates at which the polygon's edges cross the horizontal line at `y`. */
export function findCrossings(vertices: readonly Point[], y: number): number[] {
  return getEdges(vertices)
    .filter(({ start, end }) => Math.min(start.y, end.y) <= y && y < Math.max(start.y, end.y))
    .map(({ start, end }) => start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
}

/** Uses the even-odd rule. */
export function isPointInPolygon(point: Point, vertices: readonly Point[]): boolean {
  return findCrossings(vertices, point.y).filter((x) => x > point.x).length % 2 === 1;
}

export function getDistanceToSegment(point: Point, { start, end }: Segment): number {
  const direction = subtractPoints(end, start);
  const offset = subtractPoints(point, start);
  const squaredLength = direction.x ** 2 + direction.y ** 2;
  if (squaredLength === 0) return getDistance(point, start);
  const fraction = (offset.x * direction.x + offset.y * direction.y) / squaredLength;
  return getDistance(point, addPoints(start, scalePoint(direction, clampValue(fraction, 0, 1))));
}
