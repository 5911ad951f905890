'worklet';

import {
  clampCenter,
  expandFrame,
  getBounds,
  getCenter,
  getCorners,
  getRectDistance,
  isPointInFrame,
  isPointInRect,
  RELATIVE_CORNERS,
} from '../geometry/frame';
import { findNearestIndex, getDistance, rotateVector } from '../geometry/point';
import type { Frame, Point, Rect } from '../geometry/types';

// All lengths are in screen points.
export const HANDLE_HIT_SIZE = 44;
/** Inside the frame a corner is hit only this close, so that a small element can be dragged. */
const INNER_CORNER_HIT_RADIUS = 12;
const BUTTON_DISTANCE = 34;
/** An element under the toolbars keeps its buttons. One further away than this has none. */
const MAX_BUTTON_ELEMENT_DISTANCE = 120;

export type Handle =
  { readonly type: 'move' | 'rotate' } | { readonly type: 'resize'; readonly corner: Point };

export interface HandleLayout {
  /** The element's frame on screen, grown to the minimum touch size. */
  readonly frame: Frame;
  readonly isExpanded: boolean;
  /** In the order of `RELATIVE_CORNERS`. */
  readonly corners: readonly Point[];
  readonly buttons: readonly { readonly type: Handle['type']; readonly center: Point }[];
}

/** Returns the centre of the button row: under `bounds`, or above if only that is visible. */
function findButtonRowCenter(bounds: Rect, buttonCount: number, visibleArea: Rect): Point {
  const belowY = bounds.y + bounds.height + BUTTON_DISTANCE;
  const aboveY = bounds.y - BUTTON_DISTANCE;
  const fitsBelow = belowY + HANDLE_HIT_SIZE / 2 <= visibleArea.y + visibleArea.height;
  const fitsAbove = aboveY - HANDLE_HIT_SIZE / 2 >= visibleArea.y;
  const center = { x: getCenter(bounds).x, y: !fitsBelow && fitsAbove ? aboveY : belowY };
  const rowSize = { width: buttonCount * HANDLE_HIT_SIZE, height: HANDLE_HIT_SIZE };
  return clampCenter(center, rowSize, visibleArea);
}

/** A resize button joins the move and rotate buttons when no corner is inside `visibleArea`. */
function listButtonTypes(corners: readonly Point[], visibleArea: Rect): Handle['type'][] {
  if (getRectDistance(getBounds(corners), visibleArea) > MAX_BUTTON_ELEMENT_DISTANCE) return [];
  const hasVisibleCorner = corners.some((corner) => isPointInRect(corner, visibleArea));
  return hasVisibleCorner ? ['move', 'rotate'] : ['move', 'resize', 'rotate'];
}

export function calculateHandleLayout(screenFrame: Frame, visibleArea: Rect): HandleLayout {
  const frame = expandFrame(screenFrame, HANDLE_HIT_SIZE);
  const corners = getCorners(frame);
  const types = listButtonTypes(corners, visibleArea);
  const { x, y } = findButtonRowCenter(getBounds(corners), types.length, visibleArea);
  const buttons = types.map((type, index) => ({
    type,
    center: { x: x + (index - (types.length - 1) / 2) * HANDLE_HIT_SIZE, y },
  }));
  const isExpanded = Math.min(screenFrame.width, screenFrame.height) < HANDLE_HIT_SIZE;
  return { frame, isExpanded, corners, buttons };
}

/** Returns the relative corner that appears at the bottom right after `rotation`. */
function getBottomRightCorner(rotation: number): Point {
  const { x, y } = rotateVector({ x: 1, y: 1 }, -rotation);
  return { x: x >= 0 ? 1 : 0, y: y >= 0 ? 1 : 0 };
}

export function findButtonAtPoint({ buttons }: HandleLayout, point: Point) {
  return buttons.find(({ center }) => getDistance(center, point) <= HANDLE_HIT_SIZE / 2);
}

/** The inside of a frame that was grown around a tiny element counts as a move handle. */
export function findHandleAtPoint(layout: HandleLayout, point: Point): Handle | null {
  const button = findButtonAtPoint(layout, point);
  if (button?.type === 'resize') {
    return { type: 'resize', corner: getBottomRightCorner(layout.frame.rotation) };
  }
  if (button) return { type: button.type };

  const isInsideFrame = isPointInFrame(point, layout.frame);
  const hitRadius = isInsideFrame ? INNER_CORNER_HIT_RADIUS : HANDLE_HIT_SIZE / 2;
  const distances = layout.corners.map((corner) => getDistance(corner, point));
  const corner = RELATIVE_CORNERS[findNearestIndex(distances, hitRadius)];
  if (corner) return { type: 'resize', corner };
  return layout.isExpanded && isInsideFrame ? { type: 'move' } : null;
}
