import { getElementName } from '../elementNames';
import { UserFacingError } from '../errors';
import { snapPoint } from '../geometry/snapping';
import type { Frame, Point, Size } from '../geometry/types';
import { createHistoryEntry } from '../history';
import { findDefaultLayerIndex, insertLayer, sortElementsByZ } from '../layers';
import { MAX_ELEMENT_COUNT } from '../limits';
import type { BoardElement, Label } from '../records';
import type { ActionContext } from './types';

/** An action that changes nothing, and is refused if the board is full. */
export function checkElementCapacity({ document }: ActionContext): null {
  if (document.elements.size >= MAX_ELEMENT_COUNT) {
    const limit = MAX_ELEMENT_COUNT.toLocaleString('en');
    throw new UserFacingError(`A board holds up to ${limit} elements. Delete one to add another.`);
  }
  return null;
}

/** Returns an unrotated frame of `size` around `center`, on the grid if grid snap is on. */
export function createCenteredFrame(context: ActionContext, center: Point, size: Size): Frame {
  const { width, height } = size;
  const origin = { x: center.x - width / 2, y: center.y - height / 2 };
  return { ...(context.snapToGrid ? snapPoint(origin) : origin), width, height, rotation: 0 };
}

/** Returns the fields that all new elements share. `addElement` assigns the final z. */
export function createElementBase({ createId, now }: ActionContext, frame: Frame) {
  return { ...frame, id: createId(), z: 0, locked: false, createdAt: now, updatedAt: now };
}

/** Adds `element` at the default layer for its kind, with any `labels` that were created for it. */
export function addElement(
  context: ActionContext,
  element: BoardElement,
  labels: readonly Label[] = [],
) {
  checkElementCapacity(context);
  const layers = sortElementsByZ(context.document);
  const elements = insertLayer(layers, element, findDefaultLayerIndex(layers, element));
  return createHistoryEntry(context, `Add ${getElementName(element)}`, { elements, labels });
}
