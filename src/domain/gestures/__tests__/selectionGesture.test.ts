import { createGestureDriver } from '@test/gestureDriver';
import {
  createFloorplanElement,
  createItemElement,
  createNoteElement,
  createRoomElement,
} from '@test/records';

import { SHAPE_POINTS } from '../../roomDraft';

const CENTER = { x: 100, y: 50 };
const DRAG_END = { x: 150, y: 50 };
const BACKGROUND_KINDS = [
  ['floor plan', createFloorplanElement],
  ['room', createRoomElement],
];

function getSelectionAfterTap(point, options) {
  const driver = createGestureDriver(options);
  driver.tapPoint(point);
  return driver.context.selectedId.get();
}

describe('a tap', () => {
  it('selects the topmost element', () => {
    const elements = [createItemElement({ z: 2 }), createNoteElement({ z: 1 })];

    expect(getSelectionAfterTap(CENTER, { elements })).toBe(elements[0].id);
  });

  it.each([
    [{ x: 100, y: 140 }, true],
    [{ x: 190, y: 50 }, false],
  ])('at %o hits an element by its rotated outline: %s', (point, isHit) => {
    const item = createItemElement({ rotation: 90 });

    expect(getSelectionAfterTap(point, { elements: [item] })).toBe(isHit ? item.id : null);
  });

  it.each([
    [{ x: 50, y: 25 }, true],
    [{ x: 150, y: 25 }, false],
  ])('at %o hits an L-shaped room by its polygon: %s', (point, isHit) => {
    const { room } = createRoomElement();
    const element = createRoomElement({ room: { ...room, points: SHAPE_POINTS.lshape } });

    expect(getSelectionAfterTap(point, { elements: [element] })).toBe(isHit ? element.id : null);
  });

  it('beside a tiny item selects it instead of the room under it', () => {
    const elements = [createRoomElement(), createItemElement({ ...CENTER, width: 10, height: 10 })];

    expect(getSelectionAfterTap({ x: 95, y: 55 }, { elements })).toBe(elements[1].id);
  });

  it('on an item selects it although a tiny item is close', () => {
    const elements = [createItemElement(), createItemElement({ ...CENTER, width: 10, height: 10 })];

    expect(getSelectionAfterTap({ x: 95, y: 55 }, { elements })).toBe(elements[0].id);
  });

  it('on empty canvas clears the selection', () => {
    const item = createItemElement();
    const options = { elements: [item], selectedId: item.id };

    expect(getSelectionAfterTap({ x: 500, y: 500 }, options)).toBeNull();
  });

  it.each(BACKGROUND_KINDS)('on the selected %s clears the selection', (_, createElement) => {
    const element = createElement();

    expect(
      getSelectionAfterTap(CENTER, { elements: [element], selectedId: element.id }),
    ).toBeNull();
  });

  it('on the rotate handle keeps the selection', () => {
    const item = createItemElement();
    const driver = createGestureDriver({ elements: [item], selectedId: item.id });

    driver.tapPoint(driver.getButtonCenter('rotate'));

    expect(driver.context.selectedId.get()).toBe(item.id);
  });

  it('that travels less than the drag threshold moves nothing', () => {
    const driver = createGestureDriver({ elements: [createItemElement()] });

    driver.dragFinger(CENTER, { x: 105, y: 50 });

    expect(driver.getEvents('transform')).toEqual([]);
  });
});

describe('a one-finger drag', () => {
  it('on an unselected item selects it', () => {
    const item = createItemElement();
    const driver = createGestureDriver({ elements: [item] });

    driver.dragFinger(CENTER, DRAG_END);

    expect(driver.getEvents('select')).toEqual([{ type: 'select', elementId: item.id }]);
  });

  it('on a locked item moves neither the item nor the viewport', () => {
    const driver = createGestureDriver({ elements: [createItemElement({ locked: true })] });

    driver.dragFinger(CENTER, DRAG_END);

    expect(driver.getEvents('transform')).toEqual([]);
    expect(driver.context.viewport.get().x).toBe(0);
  });

  it('on a locked item reports one attempt', () => {
    const item = createItemElement({ locked: true });
    const driver = createGestureDriver({ elements: [item] });

    driver.dragFinger(CENTER, { x: 120, y: 50 }, DRAG_END);

    expect(driver.getEvents('lockedDrag')).toEqual([{ type: 'lockedDrag', elementId: item.id }]);
  });

  it.each(BACKGROUND_KINDS)('on an unselected %s pans', (_, createElement) => {
    const driver = createGestureDriver({ elements: [createElement()] });

    driver.dragFinger(CENTER, DRAG_END);

    expect(driver.context.viewport.get().x).toBe(50);
  });

  it.each(BACKGROUND_KINDS)('on a selected, locked %s pans', (_, createElement) => {
    const element = createElement({ locked: true });
    const driver = createGestureDriver({ elements: [element], selectedId: element.id });

    driver.dragFinger(CENTER, DRAG_END);

    expect(driver.context.viewport.get().x).toBe(50);
  });

  it('on a selected room over a locked plan moves only the room', () => {
    const plan = createFloorplanElement({ locked: true });
    const room = createRoomElement();
    const driver = createGestureDriver({ elements: [plan, room], selectedId: room.id });

    driver.dragFinger(CENTER, DRAG_END);

    expect(driver.getEvents('transform')).toMatchObject([
      { transform: { elementId: room.id, frame: { x: 50, y: 0 } } },
    ]);
  });
});
