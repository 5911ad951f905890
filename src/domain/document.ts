import type { BoardDocument, BoardElement, Label, NoteElement } from './records';

export function createDocument(
  elements: readonly BoardElement[] = [],
  labels: readonly Label[] = [],
): BoardDocument {
  return {
    elements: new Map(elements.map((element) => [element.id, element])),
    labels: new Map(labels.map((label) => [label.id, label])),
  };
}

export function isNoteElement(element: BoardElement | undefined): element is NoteElement {
  return element?.kind === 'note' || element?.kind === 'text';
}
