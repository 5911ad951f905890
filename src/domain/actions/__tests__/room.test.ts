import { applyAction, createActionContext, createDocument, createRoomElement } from '@test/records';

import { UserFacingError } from '../../errors';
import { getFrame } from '../../geometry/frame';
import type { Point } from '../../geometry/types';
import type { RoomElement } from '../../records';
import {
  convertElementToDraft,
  createRoomDraft,
  SHAPE_POINTS,
  type RoomDraft,
} from '../../roomDraft';
import { saveRoom } from '../room';

const ORIGIN = { x: 0, y: 0 };

/** Saves `draft` on a board that holds `elements`, and returns the only room on it. */
function saveDraft(draft: RoomDraft, elements: readonly RoomElement[] = []): RoomElement {
  const document = applyAction(createDocument(elements), saveRoom(draft));
  const [element] = document.elements.values();
  if (element?.kind !== 'room' || document.elements.size !== 1) {
    throw new Error(`Expected exactly 1 room, found ${document.elements.size} elements`);
  }
  return element;
}

function editRoom(element: RoomElement, changes: Partial<RoomDraft>): RoomElement {
  return saveDraft({ ...convertElementToDraft(element), ...changes }, [element]);
}

function createTriangleDraft(width: number, height: number): RoomDraft {
  const vertices = [
    { x: 100, y: 50 },
    { x: 100 + width, y: 50 },
    { x: 100, y: 50 + height },
  ];
  return { ...createRoomDraft('polygon', ORIGIN, createDocument()), vertices };
}

function createPointMatcher({ x, y }: Point) {
  return { x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) };
}

describe('saveRoom with a new draft', () => {
  it('uses the bounds of the vertices as the frame', () => {
    const element = saveDraft(createTriangleDraft(300, 200));

    expect(getFrame(element)).toEqual({ x: 100, y: 50, width: 300, height: 200, rotation: 0 });
  });

  it.each(['rect', 'lshape'] as const)('stores shape %s with relative points', (shape) => {
    const element = saveDraft(createRoomDraft(shape, ORIGIN, createDocument()));

    expect(element.room).toMatchObject({ shape, points: SHAPE_POINTS[shape] });
  });

  it('gives a narrow polygon the minimum side without moving its vertices', () => {
    const draft = createTriangleDraft(300, 4);

    const element = saveDraft(draft);

    expect(element.height).toBe(10);
    expect(convertElementToDraft(element).vertices).toEqual(draft.vertices.map(createPointMatcher));
  });

  it('throws a UserFacingError for invalid vertices', () => {
    expect(() => saveDraft(createTriangleDraft(300, 0))).toThrow(UserFacingError);
  });
});

describe('saveRoom with the draft of an existing room', () => {
  it.each([0, 37])('returns no entry for an unchanged room at %i degrees', (rotation) => {
    const element = createRoomElement({ x: 0.1, y: 0.7, rotation });

    const action = saveRoom(convertElementToDraft(element));

    expect(action(createActionContext(createDocument([element])))).toBeNull();
  });

  it('keeps the exact geometry when only the name and colour change', () => {
    const element = createRoomElement({ x: 0.1, y: 0.7, rotation: 37 });
    const changes = { name: 'Study', fillColor: '#9CC3DD' };

    const editedElement = editRoom(element, changes);

    expect(editedElement).toMatchObject({
      ...getFrame(element),
      room: { ...element.room, ...changes },
    });
  });

  it.each([0, 30, 90, 217])('moves only the edited vertex at %i degrees', (rotation) => {
    const element = createRoomElement({ rotation });
    const vertices = convertElementToDraft(element).vertices.with(2, { x: 480, y: -260 });

    const editedDraft = convertElementToDraft(editRoom(element, { vertices }));

    expect(editedDraft).toMatchObject({ rotation, vertices: vertices.map(createPointMatcher) });
  });

  it('changes the shape to polygon when a vertex is removed', () => {
    const element = createRoomElement();
    const vertices = convertElementToDraft(element).vertices.slice(1);

    expect(editRoom(element, { vertices }).room.shape).toBe('polygon');
  });

  it('renames a locked room but ignores its new vertices', () => {
    const element = createRoomElement({ locked: true });
    const { vertices } = createTriangleDraft(300, 200);

    const editedElement = editRoom(element, { name: 'Study', vertices });

    expect(editedElement).toMatchObject({
      ...getFrame(element),
      room: { ...element.room, name: 'Study' },
    });
  });

  it('adds the room again if it was deleted', () => {
    const deletedElement = createRoomElement();

    expect(saveDraft(convertElementToDraft(deletedElement)).room).toEqual(deletedElement.room);
  });
});
