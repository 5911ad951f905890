import { createGestureDriver } from '@test/gestureDriver';
import { createNoteElement } from '@test/records';

const createTouch = (x) => ({ x, y: 300 });

describe('two fingers', () => {
  it('zoom about their midpoint', () => {
    const driver = createGestureDriver();

    driver.pressFingers(createTouch(100), createTouch(200));
    driver.moveFingers(createTouch(50), createTouch(250));

    expect(driver.context.viewport.get()).toEqual({ x: -150, y: -300, zoom: 2 });
  });

  it('pan with their midpoint', () => {
    const driver = createGestureDriver();

    driver.pressFingers(createTouch(100), createTouch(200));
    driver.moveFingers(createTouch(130), createTouch(230));

    expect(driver.context.viewport.get()).toEqual({ x: 30, y: 0, zoom: 1 });
  });

  it.each([
    [1, 0.05],
    [2000, 8],
  ])('moved from 100 to %d points apart stop at zoom %d', (distance, expectedZoom) => {
    const driver = createGestureDriver();

    driver.pressFingers(createTouch(0), createTouch(100));
    driver.moveFingers(createTouch(0), createTouch(distance));

    expect(driver.context.viewport.get().zoom).toBe(expectedZoom);
  });

  it('zoom without moving the note on which the first finger started to drag', () => {
    const driver = createGestureDriver({ elements: [createNoteElement({ y: 250 })] });

    driver.pressFingers(createTouch(110));
    driver.moveFingers(createTouch(100));
    driver.pressFingers(createTouch(100), createTouch(200));
    driver.moveFingers(createTouch(50), createTouch(250));
    driver.liftFingers();

    expect(driver.context.viewport.get().zoom).toBe(2);
    expect(driver.getEvents('transform')).toEqual([]);
  });

  it('continue as a pan, without a jump, when one lifts', () => {
    const driver = createGestureDriver();
    driver.pressFingers(createTouch(100), createTouch(200));

    driver.liftFingers(createTouch(200));
    driver.moveFingers(createTouch(210));

    expect(driver.context.viewport.get()).toEqual({ x: 10, y: 0, zoom: 1 });
  });
});

it('reports the viewport once, when a pan ends', () => {
  const driver = createGestureDriver();

  driver.dragFinger(createTouch(100), createTouch(120), createTouch(140));

  expect(driver.getEvents('viewportChange')).toMatchObject([{ viewport: { x: 40, y: 0 } }]);
});
