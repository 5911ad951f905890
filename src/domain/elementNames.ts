import type { BoardElement, ElementKind } from './records';

const KIND_NAMES: Record<ElementKind, string> = {
  floorplan: 'floor plan',
  room: 'room',
  item: 'item',
  note: 'sticky note',
  text: 'text',
};

function getUserText(element: BoardElement): string {
  switch (element.kind) {
    case 'floorplan':
      return '';
    case 'room':
      return element.room.name;
    case 'item':
      return element.product.name;
    case 'note':
    case 'text':
      return element.note.text;
  }
}

/** Returns a short name for use inside a sentence, such as "Sofa" or "sticky note". */
export function getElementName(element: BoardElement): string {
  const isNamed = element.kind === 'item' || element.kind === 'room';
  return (isNamed && getUserText(element)) || KIND_NAMES[element.kind];
}

/** Returns the screen reader's name for `element`, such as "Sofa, item, locked". */
export function getAccessibleName(element: BoardElement): string {
  const parts = [getUserText(element), KIND_NAMES[element.kind], element.locked ? 'locked' : ''];
  return parts.filter((part) => part !== '').join(', ');
}
