import { createGestureDriver } from '@test/gestureDriver';
import { createItemElement } from '@test/records';

const TRIANGLE = [
  { x: 0, y: 0 },
  { x: 200, y: 0 },
  { x: 200, y: 200 },
];

function getVerticesAfterTap(point, options) {
  const driver = createGestureDriver({ vertices: TRIANGLE, ...options });
  driver.tapPoint(point);
  return driver.getEvents('verticesChange')[0]?.vertices;
}

describe('a tap while drawing', () => {
  it('adds the first vertex in board units', () => {
    const options = { vertices: [], viewport: { x: 10, y: 20, zoom: 0.5 } };

    expect(getVerticesAfterTap({ x: 60, y: 120 }, options)).toEqual([{ x: 100, y: 200 }]);
  });

  it('appends a vertex', () => {
    expect(getVerticesAfterTap({ x: 43, y: 171 })).toEqual([...TRIANGLE, { x: 43, y: 171 }]);
  });

  it('aligns the vertex with the previous and the first when close', () => {
    expect(getVerticesAfterTap({ x: 4, y: 196 }).at(-1)).toEqual({ x: 0, y: 200 });
  });

  it('rounds the vertex to 10 units with grid snap on', () => {
    const vertices = getVerticesAfterTap({ x: 43, y: 171 }, { snapToGrid: true });

    expect(vertices.at(-1)).toEqual({ x: 40, y: 170 });
  });

  it('on an edge inserts the vertex into that edge', () => {
    expect(getVerticesAfterTap({ x: 90, y: 3 })).toEqual(TRIANGLE.toSpliced(1, 0, { x: 90, y: 0 }));
  });

  it('on a vertex adds no duplicate', () => {
    expect(getVerticesAfterTap({ x: 203, y: 202 })).toBeUndefined();
  });

  it.each([
    [3, 1],
    [2, 0],
  ])('on the first of %d vertices emits %d close events', (vertexCount, expectedEventCount) => {
    const driver = createGestureDriver({ vertices: TRIANGLE.slice(0, vertexCount) });

    driver.tapPoint({ x: 2, y: 2 });

    expect(driver.getEvents('polygonClose')).toHaveLength(expectedEventCount);
  });
});

describe('a drag while drawing', () => {
  it('on a vertex moves only that vertex', () => {
    const driver = createGestureDriver({ vertices: TRIANGLE });

    driver.dragFinger({ x: 205, y: 5 }, { x: 255, y: 45 });

    expect(driver.getEvents('verticesChange')).toMatchObject([
      { vertices: TRIANGLE.with(1, { x: 250, y: 40 }) },
    ]);
  });

  it('restores the vertex when the system cancels it', () => {
    const driver = createGestureDriver({ vertices: TRIANGLE });
    driver.pressFingers({ x: 200, y: 0 });
    driver.moveFingers({ x: 250, y: 40 });

    driver.cancelTouches();

    expect(driver.context.vertices.get()).toEqual(TRIANGLE);
  });

  it('on an item pans', () => {
    const driver = createGestureDriver({ vertices: [], elements: [createItemElement()] });

    driver.dragFinger({ x: 100, y: 50 }, { x: 150, y: 50 });

    expect(driver.context.viewport.get().x).toBe(50);
  });
});

it('adds no vertex for a pinch whose second finger is late', () => {
  const driver = createGestureDriver({ vertices: [] });

  driver.pressFingers({ x: 100, y: 300 });
  driver.pressFingers({ x: 100, y: 300 }, { x: 200, y: 300 });
  driver.moveFingers({ x: 50, y: 300 }, { x: 250, y: 300 });
  driver.liftFingers({ x: 50, y: 300 });
  driver.liftFingers();

  expect(driver.getEvents('verticesChange')).toEqual([]);
});
