import { matchCloseValues } from '@test/matchers';
import { createItemElement, createProduct, createRoomElement } from '@test/records';

import { isPointInPolygon } from '../../geometry/polygon';
import { SHAPE_POINTS } from '../../roomDraft';
import { calculateItemCaption, calculateRoomCaption } from '../captions';

describe('calculateItemCaption', () => {
  it.each([
    [0, { x: 0.5, y: 0.92 }],
    [90, { x: 0.96, y: 0.5 }],
  ])('is at the lowest edge of an item rotated by %d degrees', (rotation, expectedCenter) => {
    const { center } = calculateItemCaption(createItemElement({ rotation }), 1);

    expect(center).toEqual(matchCloseValues(expectedCenter));
  });

  it('shows the caption of a default-sized box at the initial zoom', () => {
    const product = createProduct({ name: 'Upright piano', symbolId: 'box' });

    expect(
      calculateItemCaption(createItemElement({ product, width: 80, height: 80 }), 0.5),
    ).not.toBeNull();
  });

  it('hides the caption of an item that is too small on screen', () => {
    expect(calculateItemCaption(createItemElement(), 0.125)).toBeNull();
  });
});

describe('calculateRoomCaption', () => {
  it.each([0, 45, 180])('is inside an L-shape rotated by %d degrees', (rotation) => {
    const room = { ...createRoomElement().room, points: SHAPE_POINTS.lshape };

    const { center } = calculateRoomCaption(createRoomElement({ room, rotation }), 2);

    expect(isPointInPolygon(center, SHAPE_POINTS.lshape)).toBe(true);
  });

  it('hides a name that is wider than its room', () => {
    expect(calculateRoomCaption(createRoomElement(), 0.125)).toBeNull();
  });
});
