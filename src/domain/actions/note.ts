import { getElementName } from '../elementNames';
import { rotateVector } from '../geometry/point';
import { resizeFrame } from '../geometry/transforms';
import type { Point, Size } from '../geometry/types';
import { createHistoryEntry } from '../history';
import type { BoardDocument, Note, NoteElement } from '../records';
import { addElement, createCenteredFrame, createElementBase } from './addElement';
import type { BoardAction } from './types';

const BOTTOM_RIGHT_CORNER = { x: 1, y: 1 };

export function findNote(document: BoardDocument, elementId?: string): NoteElement | undefined {
  const element = elementId === undefined ? undefined : document.elements.get(elementId);
  return element?.kind === 'note' || element?.kind === 'text' ? element : undefined;
}

/** Enlarges an unlocked `element` to at least `minSize`, holding its top-left corner fixed. */
function growElement(element: NoteElement, minSize: Size): NoteElement {
  const growth = {
    x: Math.max(0, minSize.width - element.width),
    y: Math.max(0, minSize.height - element.height),
  };
  if (element.locked || (growth.x === 0 && growth.y === 0)) return element;

  const offset = rotateVector(growth, element.rotation);
  const options = { keepAspectRatio: false, snapToGrid: false };
  return { ...element, ...resizeFrame(element, BOTTOM_RIGHT_CORNER, offset, options) };
}

export function addNote(
  kind: NoteElement['kind'],
  note: Note,
  size: Size,
  center: Point,
): BoardAction {
  return (context) => {
    const base = createElementBase(context, createCenteredFrame(context, center, size));
    return addElement(context, { ...base, kind, note });
  };
}

/** `minSize` is the size at which all of the text shows. */
export function updateNote(elementId: string, note: Note, minSize: Size): BoardAction {
  return (context) => {
    const element = findNote(context.document, elementId);
    if (!element) return null;
    const elements = [{ ...growElement(element, minSize), note }];
    return createHistoryEntry(context, `Edit ${getElementName(element)}`, { elements });
  };
}
