import { isNoteElement } from '../document';
import { getElementName } from '../elementNames';
import { convertRelativeToBoard, createRectAround } from '../geometry/frame';
import { addPoints, rotateVector } from '../geometry/point';
import type { Point, Size } from '../geometry/types';
import { createHistoryEntry } from '../history';
import type { BoardDocument, Note, NoteElement } from '../records';
import { addElement, createCenteredFrame, createElementBase } from './addElement';
import type { BoardAction } from './types';

export function findNote(document: BoardDocument, elementId?: string): NoteElement | undefined {
  const element = elementId === undefined ? undefined : document.elements.get(elementId);
  return isNoteElement(element) ? element : undefined;
}

/** Enlarges an unlocked `element` to at least `minSize`, holding its top-left corner fixed. */
function growElement(element: NoteElement, minSize: Size): NoteElement {
  const width = Math.max(element.width, minSize.width);
  const height = Math.max(element.height, minSize.height);
  if (element.locked || (width === element.width && height === element.height)) return element;

  const topLeftCorner = convertRelativeToBoard({ x: 0, y: 0 }, element);
  const centerOffset = rotateVector({ x: width / 2, y: height / 2 }, element.rotation);
  const center = addPoints(topLeftCorner, centerOffset);
  return { ...element, ...createRectAround(center, { width, height }) };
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
export function editNote(elementId: string, note: Note, minSize: Size): BoardAction {
  return (context) => {
    const element = findNote(context.document, elementId);
    if (!element) return null;
    const elements = [{ ...growElement(element, minSize), note }];
    return createHistoryEntry(context, `Edit ${getElementName(element)}`, { elements });
  };
}
