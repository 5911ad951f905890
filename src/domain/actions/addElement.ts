import { getElementName } from '../elementNames';
import { UserFacingError } from '../errors';
import { createRectAround } from '../geometry/frame';
import { snapPoint } from '../geometry/snapping';
import type { Frame, Point, Size } from '../geometry/types';
import { createHistoryEntry } from '../history';
import { findDefaultLayerIndex, insertLayer, sortElementsByZ } from '../layers';
import { MAX_ELEMENT_COUNT } from '../limits';
import type { BoardDocument, BoardElement, Label } from '../records';
import type { ActionContext } from './types';

export const BOARD_FULL_MESSAGE = `A board holds up to ${MAX_ELEMENT_COUNT.toLocaleString('en')} elements. Delete one to add another.`;

export function isBoardFull(document: BoardDocument): boolean {
  return document.elements.size >= MAX_ELEMENT_COUNT;
}

export function assertElementCapacity(document: BoardDocument): void {
  if (isBoardFull(document)) throw new UserFacingError(BOARD_FULL_MESSAGE);
}

/** Returns an unrotated frame of `size` around `center`, on the grid if grid snap is on. */
export function createCenteredFrame(context: ActionContext, center: Point, size: Size): Frame {
  const rect = createRectAround(center, size);
  return { ...rect, ...(context.snapToGrid && snapPoint(rect)), rotation: 0 };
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
  assertElementCapacity(context.document);
  const layers = sortElementsByZ(context.document);
  const elements = insertLayer(layers, element, findDefaultLayerIndex(layers, element));
  return createHistoryEntry(context, `Add ${getElementName(element)}`, { elements, labels });
}
