import { createDocument, createRoomElement } from '@test/records';

import { ROOM_COLORS } from '../colors';
import { getBounds, getCenter, getCorners } from '../geometry/frame';
import { rotateVector } from '../geometry/point';
import { convertElementToDraft, createRoomDraft, findVerticesError } from '../roomDraft';

const CENTER = { x: 500, y: 300 };

function createDocumentWithRooms(fillColors: readonly string[]) {
  const { room } = createRoomElement();
  return createDocument(
    fillColors.map((fillColor) => createRoomElement({ room: { ...room, fillColor } })),
  );
}

function createVertices(...coordinates: [number, number][]) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

function createRegularPolygon(vertexCount: number) {
  return Array.from({ length: vertexCount }, (_, index) =>
    rotateVector({ x: 200, y: 0 }, (360 * index) / vertexCount),
  );
}

describe('createRoomDraft', () => {
  it.each([
    ['rect', 4],
    ['lshape', 6],
    ['polygon', 0],
  ] as const)('starts shape %s with %i vertices', (shape, expectedCount) => {
    const draft = createRoomDraft(shape, CENTER, createDocument());

    expect(draft.vertices).toHaveLength(expectedCount);
  });

  it('centres the shape on the grid point nearest to center', () => {
    const draft = createRoomDraft('lshape', { x: 503, y: 297.5 }, createDocument());

    expect(getCenter(getBounds(draft.vertices))).toEqual(CENTER);
  });

  it('takes the first fill colour that no room uses', () => {
    const document = createDocumentWithRooms([ROOM_COLORS[0].hex, ROOM_COLORS[2].hex]);

    expect(createRoomDraft('rect', CENTER, document).fillColor).toBe(ROOM_COLORS[1].hex);
  });

  it('takes the least used fill colour once all are in use', () => {
    const allColors = ROOM_COLORS.map(({ hex }) => hex);
    const document = createDocumentWithRooms([...allColors, ROOM_COLORS[0].hex]);

    expect(createRoomDraft('rect', CENTER, document).fillColor).toBe(ROOM_COLORS[1].hex);
  });
});

describe('convertElementToDraft', () => {
  it('applies the rotation to the vertices', () => {
    const element = createRoomElement({ x: -100, y: -50, width: 200, height: 100, rotation: 90 });

    const { vertices } = convertElementToDraft(element);

    expect(vertices[0]).toEqual({ x: expect.closeTo(50), y: expect.closeTo(-100) });
  });
});

describe('findVerticesError', () => {
  it.each([
    ['2 vertices', createVertices([0, 0], [100, 0]), 'at least 3 corners'],
    ['101 vertices', createRegularPolygon(101), 'up to 100 corners'],
    ['collinear vertices', createVertices([0, 0], [10.1, 20.2], [30.3, 60.6]), 'no area'],
    ['coincident vertices', createVertices([5, 5], [5, 5], [5, 5]), 'no area'],
    ['a width of 10001', createVertices([0, 0], [10_001, 0], [0, 50]), 'up to 10,000'],
    ['a height of 10001', createVertices([0, 0], [50, 0], [0, 10_001]), 'up to 10,000'],
  ])('rejects %s', (_description, vertices, expectedMessage) => {
    expect(findVerticesError(vertices, 0)).toContain(expectedMessage);
  });

  it.each([
    ['3 vertices', createRegularPolygon(3)],
    ['100 vertices', createRegularPolygon(100)],
    ['anticlockwise vertices', createRegularPolygon(4).reverse()],
  ])('accepts %s', (_description, vertices) => {
    expect(findVerticesError(vertices, 0)).toBeNull();
  });

  it('applies the size limit along the axes of a rotated room', () => {
    const vertices = getCorners({ x: 0, y: 0, width: 10_000, height: 10_000, rotation: 45 });

    expect(findVerticesError(vertices, 45)).toBeNull();
  });
});
