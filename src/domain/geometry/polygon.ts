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

/** Uses the even-odd rule: counts the edges that a ray from `point` to the right crosses. */
export function isPointInPolygon(point: Point, vertices: readonly Point[]): boolean {
  const crossedEdges = getEdges(vertices).filter(({ start, end }) => {
    const isStartBelow = start.y > point.y;
    const isEndBelow = end.y > point.y;
    if (isStartBelow === isEndBelow) return false;
    return point.x < start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
  });
  return crossedEdges.length % 2 === 1;
}

export function getDistanceToSegment(point: Point, { start, end }: Segment): number {
  const direction = subtractPoints(end, start);
  const offset = subtractPoints(point, start);
  const squaredLength = direction.x ** 2 + direction.y ** 2;
  if (squaredLength === 0) return getDistance(point, start);
  const fraction = (offset.x * direction.x + offset.y * direction.y) / squaredLength;
  return getDistance(point, addPoints(start, scalePoint(direction, clampValue(fraction, 0, 1))));
}
