'worklet';

import { MAX_ELEMENT_SIDE, MIN_ELEMENT_SIDE } from '../limits';
import { clampSide, createRectAround, getCenter, getFrame } from './frame';
import { addPoints, clampValue, rotateVector } from './point';
import { GRID_STEP, snapPoint, snapRotation, snapValue } from './snapping';
import type { Frame, Point, Size } from './types';

export function moveFrame(frame: Frame, offset: Point, snapToGrid: boolean): Frame {
  const position = addPoints(frame, offset);
  return { ...getFrame(frame), ...(snapToGrid ? snapPoint(position) : position) };
}

/** Rotates to whole degrees, so that the displayed angle is the stored one. */
export function rotateFrame(frame: Frame, degrees: number): Frame {
  return { ...getFrame(frame), rotation: snapRotation(Math.round(frame.rotation + degrees)) };
}

/** Multiplies both sides by `factor`, or by the nearest factor that keeps them within the limits. */
export function scaleSize({ width, height }: Size, factor: number): Size {
  const minFactor = MIN_ELEMENT_SIDE / Math.min(width, height);
  const maxFactor = MAX_ELEMENT_SIDE / Math.max(width, height);
  const clampedFactor = clampValue(factor, minFactor, maxFactor);
  return { width: clampSide(width * clampedFactor), height: clampSide(height * clampedFactor) };
}

interface ResizeOptions {
  readonly keepAspectRatio: boolean;
  readonly snapToGrid: boolean;
}

function constrainSize(original: Size, requested: Size, options: ResizeOptions): Size {
  const snapSide = (side: number, originalSide: number) => {
    if (!options.snapToGrid) return side;
    // A side that is not being dragged keeps its length, even if that is off the grid.
    return Math.abs(side - originalSide) < GRID_STEP / 2 ? originalSide : snapValue(side);
  };
  if (!options.keepAspectRatio) {
    return {
      width: clampSide(snapSide(requested.width, original.width)),
      height: clampSide(snapSide(requested.height, original.height)),
    };
  }
  // Projects the requested size onto the original diagonal.
  const { width, height } = original;
  const factor = (requested.width * width + requested.height * height) / (width ** 2 + height ** 2);
  return scaleSize(original, snapSide(width * factor, width) / width);
}

/** Moves `corner`, one of `RELATIVE_CORNERS`, by `offset` and holds the opposite corner fixed. */
export function resizeFrame(
  frame: Frame,
  corner: Point,
  offset: Point,
  options: ResizeOptions,
): Frame {
  const direction = { x: corner.x * 2 - 1, y: corner.y * 2 - 1 };
  const localOffset = rotateVector(offset, -frame.rotation);
  const requestedSize = {
    width: frame.width + localOffset.x * direction.x,
    height: frame.height + localOffset.y * direction.y,
  };
  const size = constrainSize(frame, requestedSize, options);
  const localCenterOffset = {
    x: ((size.width - frame.width) * direction.x) / 2,
    y: ((size.height - frame.height) * direction.y) / 2,
  };
  const center = addPoints(getCenter(frame), rotateVector(localCenterOffset, frame.rotation));
  return { ...createRectAround(center, size), rotation: frame.rotation };
}
