import { invariant } from 'es-toolkit';

import { applyAction, createActionContext, createDocument, createNoteElement } from '@test/records';

import { convertRelativeToBoard, getFrame } from '../../geometry/frame';
import type { Size } from '../../geometry/types';
import type { NoteElement } from '../../records';
import { addNote, findNote, editNote } from '../note';

const NOTE = { text: 'Sage or oatmeal?', color: '#CFE5C3', fontSize: 26 };
const TOP_LEFT_CORNER = { x: 0, y: 0 };

function applyNoteEdit(element: NoteElement, minSize: Size): NoteElement {
  const document = applyAction(createDocument([element]), editNote(element.id, NOTE, minSize));
  const editedElement = findNote(document, element.id);
  invariant(editedElement, `Element ${element.id} is not in the document`);
  return editedElement;
}

describe('addNote', () => {
  it.each(['note', 'text'] as const)('adds an element of kind %s around center', (kind) => {
    const action = addNote(kind, NOTE, { width: 260, height: 180 }, { x: 500, y: 300 });

    const document = applyAction(createDocument(), action);

    expect([...document.elements.values()]).toMatchObject([
      { kind, note: NOTE, x: 370, y: 210, width: 260, height: 180 },
    ]);
  });
});

describe('editNote', () => {
  it('grows the element to minSize', () => {
    const element = createNoteElement({ x: 10, y: 20, width: 200, height: 100 });

    const editedElement = applyNoteEdit(element, { width: 240, height: 300 });

    expect(editedElement).toMatchObject({ note: NOTE, x: 10, y: 20, width: 240, height: 300 });
  });

  it('does not shrink the element', () => {
    const element = createNoteElement({ width: 200, height: 100 });

    expect(applyNoteEdit(element, { width: 50, height: 40 })).toMatchObject(getFrame(element));
  });

  it.each([30, 90, 217])('holds the top-left corner fixed at %i degrees', (rotation) => {
    const element = createNoteElement({ rotation });
    const { x, y } = convertRelativeToBoard(TOP_LEFT_CORNER, element);

    const editedElement = applyNoteEdit(element, { width: 240, height: 300 });

    expect(editedElement.height).toBeCloseTo(300);
    expect(convertRelativeToBoard(TOP_LEFT_CORNER, editedElement)).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  });

  it('changes the text of a locked element but not its geometry', () => {
    const element = createNoteElement({ locked: true });

    const editedElement = applyNoteEdit(element, { width: 240, height: 300 });

    expect(editedElement).toMatchObject({ ...getFrame(element), note: NOTE });
  });

  it('returns no entry for an unchanged note', () => {
    const element = createNoteElement({ x: 0.1, rotation: 37 });

    const action = editNote(element.id, { ...element.note }, element);

    expect(action(createActionContext(createDocument([element])))).toBeNull();
  });
});
