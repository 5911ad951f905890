import { getElementName } from '../elementNames';
import { getFrame } from '../geometry/frame';
import { moveFrame } from '../geometry/transforms';
import type { Frame } from '../geometry/types';
import { createHistoryEntry, type DocumentChange } from '../history';
import { insertLayer, sortElementsByZ } from '../layers';
import type { BoardElement } from '../records';
import { assertElementCapacity, createElementBase } from './addElement';
import type { ActionContext, BoardAction } from './types';

export type TransformType = 'move' | 'resize' | 'rotate';

const TRANSFORM_VERBS = { move: 'Move', resize: 'Resize', rotate: 'Rotate' };
const COPY_OFFSET = { x: 20, y: 20 };
/** In board units or degrees. A smaller difference is floating-point error. */
const FRAME_TOLERANCE = 1e-6;
const FRAME_KEYS = ['x', 'y', 'width', 'height', 'rotation'] as const;

/** Returns an action on one element, which does nothing if `elementId` is not in the document. */
function createElementAction(
  verb: string,
  elementId: string,
  getChange: (element: BoardElement, context: ActionContext) => DocumentChange,
): BoardAction {
  return (context) => {
    const element = context.document.elements.get(elementId);
    if (!element) return null;
    const label = `${verb} ${getElementName(element)}`;
    return createHistoryEntry(context, label, getChange(element, context));
  };
}

function areFramesEqual(first: Frame, second: Frame): boolean {
  return FRAME_KEYS.every((key) => Math.abs(first[key] - second[key]) < FRAME_TOLERANCE);
}

export function transformElement(elementId: string, type: TransformType, frame: Frame) {
  return createElementAction(TRANSFORM_VERBS[type], elementId, (element) => {
    if (element.locked || areFramesEqual(element, frame)) return {};
    return { elements: [{ ...element, ...getFrame(frame) }] };
  });
}

export function setElementLocked(elementId: string, locked: boolean) {
  return createElementAction(locked ? 'Lock' : 'Unlock', elementId, (element) => ({
    elements: [{ ...element, locked }],
  }));
}

export function deleteElement(elementId: string) {
  return createElementAction('Delete', elementId, (element) =>
    element.locked ? {} : { deletedElementIds: [elementId] },
  );
}

export function copyElement(elementId: string) {
  return createElementAction('Copy', elementId, (element, context) => {
    assertElementCapacity(context.document);
    const base = createElementBase(context, moveFrame(element, COPY_OFFSET, false));
    const copy =
      element.kind === 'item'
        ? { ...element, ...base, product: { ...element.product, id: context.createId() } }
        : { ...element, ...base };
    const layers = sortElementsByZ(context.document);
    return { elements: insertLayer(layers, copy, layers.length) };
  });
}

/** Swaps z with the next element in `direction`, if there is one. */
export function reorderElement(elementId: string, direction: 'forward' | 'backward') {
  return createElementAction('Reorder', elementId, (element, { document }) => {
    const layers = sortElementsByZ(document);
    const neighbor = layers[layers.indexOf(element) + (direction === 'forward' ? 1 : -1)];
    if (!neighbor) return {};
    return {
      elements: [
        { ...element, z: neighbor.z },
        { ...neighbor, z: element.z },
      ],
    };
  });
}
