import { createItemElement, createProduct, createRoomElement } from '@test/records';

import { isPointInPolygon } from '../../geometry/polygon';
import { SHAPE_POINTS } from '../../roomDraft';
import { calculateItemCaption, calculateRoomCaption } from '../captions';

describe('calculateItemCaption', () => {
  it('centres the caption on a symbol', () => {
    expect(calculateItemCaption(createItemElement(), 0.5).center).toEqual({ x: 0.5, y: 0.5 });
  });

  it('moves the caption to the bottom of a photo', () => {
    const item = createItemElement({ product: createProduct({ imagePath: 'images/sofa.jpg' }) });

    expect(calculateItemCaption(item, 1).center).toEqual({ x: 0.5, y: 0.92 });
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
