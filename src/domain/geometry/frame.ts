'worklet';

import { MAX_ELEMENT_SIDE, MIN_ELEMENT_SIDE } from '../limits';
import { clampValue, rotatePoint } from './point';
import type { Frame, Point, Rect, Size } from './types';

/** A frame's corners as fractions of its size, clockwise from the top left. */
export const RELATIVE_CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
] as const;

export function clampSide(side: number): number {
  return clampValue(side, MIN_ELEMENT_SIDE, MAX_ELEMENT_SIDE);
}

/** Returns only the geometry of a record that extends `Frame`. */
export function getFrame({ x, y, width, height, rotation }: Frame): Frame {
  return { x, y, width, height, rotation };
}

export function getCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function createRectAround(center: Point, { width, height }: Size): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Grows `frame` about its centre until each side is at least `minSide`. */
export function expandFrame(frame: Frame, minSide: number): Frame {
  const size = { width: Math.max(frame.width, minSide), height: Math.max(frame.height, minSide) };
  return { ...createRectAround(getCenter(frame), size), rotation: frame.rotation };
}

/** Converts fractions of the width and height of `frame` to the frame's own coordinate space. */
export function convertRelativeToBoard(point: Point, frame: Frame): Point {
  const unrotated = { x: frame.x + point.x * frame.width, y: frame.y + point.y * frame.height };
  return rotatePoint(unrotated, frame.rotation, getCenter(frame));
}

export function convertBoardToRelative(point: Point, frame: Frame): Point {
  const { x, y } = rotatePoint(point, -frame.rotation, getCenter(frame));
  return { x: (x - frame.x) / frame.width, y: (y - frame.y) / frame.height };
}

export function getCorners(frame: Frame): Point[] {
  return RELATIVE_CORNERS.map((corner) => convertRelativeToBoard(corner, frame));
}

/** Returns the smallest axis-aligned rectangle that contains the non-empty list `points`. */
export function getBounds(points: readonly Point[]): Rect {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function isPointInRect({ x, y }: Point, rect: Rect): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function isPointInFrame(point: Point, frame: Frame): boolean {
  return isPointInRect(rotatePoint(point, -frame.rotation, getCenter(frame)), frame);
}

/** Returns the point nearest to `center` around which a box of `size` fits inside `area`. */
export function clampCenter(center: Point, size: Size, area: Rect): Point {
  return {
    x: clampValue(center.x, area.x + size.width / 2, area.x + area.width - size.width / 2),
    y: clampValue(center.y, area.y + size.height / 2, area.y + area.height - size.height / 2),
  };
}

/** Returns the gap between two rectangles along the axis on which it is larger, or 0 if they overlap. */
export function getRectDistance(first: Rect, second: Rect): number {
  return Math.max(
    0,
    first.x - second.x - second.width,
    second.x - first.x - first.width,
    first.y - second.y - second.height,
    second.y - first.y - first.height,
  );
}
