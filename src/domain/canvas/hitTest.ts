'worklet';

import { convertBoardToRelative, expandFrame, getFrame, isPointInFrame } from '../geometry/frame';
import { isPointInPolygon } from '../geometry/polygon';
import type { Frame, Point } from '../geometry/types';
import type { BoardElement, ElementKind } from '../records';

/** In screen points. A smaller element is hit as if it had this size. */
const MIN_HIT_SIDE = 28;

/** The part of an element that gestures need, and that is copied to the UI thread. */
export interface HitTarget extends Frame {
  readonly id: string;
  readonly kind: ElementKind;
  readonly z: number;
  readonly locked: boolean;
  /** A room's relative vertices, or `null` for a rectangular outline. */
  readonly outline: readonly Point[] | null;
}

export function createHitTarget(element: BoardElement): HitTarget {
  const { id, kind, z, locked } = element;
  const outline = element.kind === 'room' ? element.room.points : null;
  return { ...getFrame(element), id, kind, z, locked, outline };
}

/** Floor plans and rooms cover large areas, so a drag on one pans unless it is selected. */
export function isBackgroundTarget({ kind }: HitTarget): boolean {
  return kind === 'floorplan' || kind === 'room';
}

function isTargetHit(target: HitTarget, point: Point, minSide: number): boolean {
  if (Math.min(target.width, target.height) < minSide) {
    return isPointInFrame(point, expandFrame(target, minSide));
  }
  if (!isPointInFrame(point, target)) return false;
  return !target.outline || isPointInPolygon(convertBoardToRelative(point, target), target.outline);
}

function findTopmostTarget(targets: readonly HitTarget[], point: Point, minSide: number) {
  let topmostTarget: HitTarget | null = null;
  for (const target of targets) {
    const isHigher = !topmostTarget || target.z > topmostTarget.z;
    if (isHigher && isTargetHit(target, point, minSide)) topmostTarget = target;
  }
  return topmostTarget;
}

/**
 * Returns the topmost target at the board's `point`. A touch just beside a tiny element hits that
 * element, unless it is exactly on another item, note or text.
 */
export function findTargetAtPoint(targets: readonly HitTarget[], point: Point, zoom: number) {
  const exactTarget = findTopmostTarget(targets, point, 0);
  if (exactTarget && !isBackgroundTarget(exactTarget)) return exactTarget;
  return findTopmostTarget(targets, point, MIN_HIT_SIDE / zoom);
}

export function shouldKeepAspectRatio(kind: ElementKind): boolean {
  return kind === 'floorplan';
}
