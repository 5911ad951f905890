import { range } from 'es-toolkit';

import {
  applyAction,
  createActionContext,
  createDocument,
  createFloorplanElement,
  createItemElement,
  createNoteElement,
  createProduct,
  createRoomElement,
} from '@test/records';

import { sortElementsByZ } from '../../layers';
import { addElement, createCenteredFrame } from '../addElement';

const createRugElement = () => createItemElement({ product: createProduct({ symbolId: 'rug' }) });

function addElements(elements) {
  return elements.reduce(
    (document, element) => applyAction(document, (context) => addElement(context, element)),
    createDocument(),
  );
}

it.each([
  ['floor plan', createFloorplanElement, 0],
  ['room', createRoomElement, 2],
  ['rug', createRugElement, 2],
  ['item', createItemElement, 4],
  ['note', createNoteElement, 4],
])('layers a new %s among a plan, a room, an item and a note', (_, createElement, index) => {
  const element = createElement();
  const existingElements = [
    createFloorplanElement(),
    createRoomElement(),
    createItemElement(),
    createNoteElement(),
  ];

  const document = applyAction(createDocument(existingElements), (context) =>
    addElement(context, element),
  );

  expect(sortElementsByZ(document).map(({ id }) => id)).toEqual(
    existingElements.toSpliced(index, 0, element).map(({ id }) => id),
  );
});

it('changes no other element when a room goes between rooms and items', () => {
  const rooms = range(20).map(() => createRoomElement());
  const items = range(20).map(() => createItemElement());
  const document = addElements([...rooms, ...items]);

  const entry = addElement(createActionContext(document), createRoomElement());

  expect(entry.after.elements.size).toBe(1);
});

it('refuses element 3,001 and names the limit', () => {
  const context = createActionContext(createDocument(range(3000).map(() => createNoteElement())));

  expect(() => addElement(context, createNoteElement())).toThrow('up to 3,000 elements');
});

it('rounds the position of a new frame with grid snap on', () => {
  const context = createActionContext(createDocument(), { snapToGrid: true });

  const frame = createCenteredFrame(context, { x: 103, y: 57 }, { width: 200, height: 90 });

  expect(frame).toMatchObject({ x: 0, y: 10 });
});
