'worklet';

import type { Point } from './types';

const ORIGIN: Point = { x: 0, y: 0 };

/** Worklets cannot call a library's `clamp`, which has no `'worklet'` directive. */
export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getMidpoint(first: Point, second: Point): Point {
  return scalePoint(addPoints(first, second), 0.5);
}

/** Returns the direction from `start` to `end`, in degrees clockwise from the x axis. */
export function getAngle(start: Point, end: Point): number {
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

/** Rotates `point` clockwise about `pivot`. */
export function rotatePoint(point: Point, degrees: number, pivot: Point): Point {
  if (degrees === 0) return point;
  const radians = (degrees * Math.PI) / 180;
  const { x, y } = subtractPoints(point, pivot);
  return {
    x: pivot.x + x * Math.cos(radians) - y * Math.sin(radians),
    y: pivot.y + x * Math.sin(radians) + y * Math.cos(radians),
  };
}

export function rotateVector(vector: Point, degrees: number): Point {
  return rotatePoint(vector, degrees, ORIGIN);
}

/** Returns the index of the smallest of `distances` that is at most `maxDistance`, or -1. */
export function findNearestIndex(distances: readonly number[], maxDistance: number): number {
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? distances.indexOf(minDistance) : -1;
}
