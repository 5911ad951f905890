import { range } from 'es-toolkit';

import { createGestureDriver } from '@test/gestureDriver';
import { matchCloseValues } from '@test/matchers';
import { createFloorplanElement, createNoteElement } from '@test/records';

import { getCorners, getFrame } from '../../geometry/frame';
import { addPoints, rotatePoint } from '../../geometry/point';

const CENTER = { x: 100, y: 50 };
const BOTTOM_RIGHT = { x: 200, y: 100 };

function createSelectedDriver(element = createNoteElement(), options = {}) {
  return createGestureDriver({ elements: [element], selectedId: element.id, ...options });
}

describe('moving', () => {
  it('converts 60 points at zoom 0.5 to 120 units, including the drag threshold', () => {
    const viewport = { x: 0, y: 0, zoom: 0.5 };
    const driver = createGestureDriver({ elements: [createNoteElement()], viewport });

    driver.dragFinger(...range(50, 111).map((x) => ({ x, y: 25 })));

    expect(driver.getCommittedFrame()).toMatchObject({ x: 120, y: 0 });
  });

  it('commits a whole drag once', () => {
    const driver = createSelectedDriver();

    driver.dragFinger(...range(100, 160).map((x) => ({ x, y: 50 })));

    expect(driver.getEvents('transform')).toHaveLength(1);
  });

  it('rounds the position to 10 units with grid snap on', () => {
    const driver = createSelectedDriver(createNoteElement(), { snapToGrid: true });

    driver.dragFinger(CENTER, { x: 134, y: 67 });

    expect(driver.getCommittedFrame()).toMatchObject({ x: 30, y: 20 });
  });

  it('follows the move handle', () => {
    const driver = createSelectedDriver();
    const handle = driver.getButtonCenter('move');

    driver.dragFinger(handle, addPoints(handle, { x: 15, y: 25 }));

    expect(driver.getCommittedFrame()).toMatchObject({ x: 15, y: 25 });
  });

  it('applies to a drag on the corner of a 10-unit element', () => {
    const driver = createSelectedDriver(createNoteElement({ width: 10, height: 10 }));

    driver.dragFinger({ x: 10, y: 10 }, { x: 60, y: 10 });

    expect(driver.getCommittedFrame()).toMatchObject({ x: 50, width: 10 });
  });
});

describe('resizing', () => {
  it('holds the opposite corner of a rotated element fixed', () => {
    const driver = createSelectedDriver(createNoteElement({ x: -100, y: -50, rotation: 90 }));

    driver.dragFinger({ x: -50, y: 100 }, { x: -50, y: 140 });

    expect(driver.getCommittedFrame()).toEqual(
      matchCloseValues({ x: -120, y: -30, width: 240, height: 100 }),
    );
  });

  it('accumulates no error over 100 events', () => {
    const note = createNoteElement({ rotation: 30 });
    const driver = createSelectedDriver(note);
    const offsets = [...range(0, 50), ...range(50, -1, -1)];

    driver.dragFinger(...offsets.map((x) => addPoints(getCorners(note)[2], { x, y: x * 3 })));

    expect(driver.getCommittedFrame()).toEqual(matchCloseValues(getFrame(note)));
  });

  it.each([
    ['stops at the minimum side without flipping', -300, 10],
    ['stops at the maximum side', 20_000, 10_000],
  ])('%s', (_, coordinate, side) => {
    const driver = createSelectedDriver();

    driver.dragFinger(BOTTOM_RIGHT, { x: coordinate, y: coordinate });

    expect(driver.getCommittedFrame()).toMatchObject({ x: 0, y: 0, width: side, height: side });
  });

  it('keeps the aspect ratio of a floor plan', () => {
    const driver = createSelectedDriver(createFloorplanElement());

    driver.dragFinger(BOTTOM_RIGHT, { x: 450, y: 100 });

    expect(driver.getCommittedFrame()).toMatchObject({ x: 0, y: 0, width: 400, height: 200 });
  });

  it('rounds the size to 10 units with grid snap on', () => {
    const driver = createSelectedDriver(createNoteElement(), { snapToGrid: true });

    driver.dragFinger(BOTTOM_RIGHT, { x: 234, y: 117 });

    expect(driver.getCommittedFrame()).toMatchObject({ width: 230, height: 120 });
  });

  it('keeps an off-grid side that is not dragged with grid snap on', () => {
    const driver = createSelectedDriver(createNoteElement({ height: 208 }), { snapToGrid: true });

    driver.dragFinger({ x: 200, y: 208 }, { x: 234, y: 210 });

    expect(driver.getCommittedFrame()).toMatchObject({ width: 230, height: 208 });
  });

  it('follows the resize button of an element whose corners are off screen', () => {
    const note = createNoteElement({ x: -2000, y: -2000, width: 4000, height: 4000 });
    const driver = createSelectedDriver(note);
    const handle = driver.getButtonCenter('resize');

    driver.dragFinger(handle, addPoints(handle, { x: -100, y: -50 }));

    expect(driver.getCommittedFrame()).toMatchObject({ x: -2000, width: 3900, height: 3950 });
  });
});

describe('rotating', () => {
  function rotateSelection(driver, ...angles) {
    const handle = driver.getButtonCenter('rotate');
    driver.dragFinger(handle, ...angles.map((degrees) => rotatePoint(handle, degrees, CENTER)));
  }

  it.each([
    [87, 90],
    [86, 86],
    [358, 0],
    [-40, 320],
  ])('by %d degrees gives %d', (degrees, expectedRotation) => {
    const driver = createSelectedDriver();

    rotateSelection(driver, 45, degrees);

    expect(driver.getCommittedFrame().rotation).toBe(expectedRotation);
  });

  it('reports each entry into a snap angle once', () => {
    const driver = createSelectedDriver();

    rotateSelection(driver, 8, 13, 15, 17, 22, 29, 31);

    expect(driver.getEvents('rotationSnap')).toHaveLength(2);
  });
});

describe('an interrupted drag', () => {
  const interruptions = [
    ['the system cancels it', (driver) => driver.cancelTouches()],
    ['a second touch starts', (driver) => driver.pressFingers(CENTER, BOTTOM_RIGHT)],
    ['its element is deleted', (driver) => driver.context.targets.set({})],
  ];

  it.each(interruptions)('commits nothing and clears its preview when %s', (_, interruptDrag) => {
    const driver = createSelectedDriver();
    driver.pressFingers(CENTER);
    driver.moveFingers({ x: 150, y: 50 });

    interruptDrag(driver);
    driver.liftFingers();

    expect(driver.getEvents('transform')).toEqual([]);
    expect(driver.context.preview.get()).toBeNull();
  });
});
