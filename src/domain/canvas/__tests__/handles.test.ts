import { isPointInRect } from '../../geometry/frame';
import { calculateHandleLayout, findHandleAtPoint } from '../handles';

const VISIBLE_AREA = { x: 0, y: 60, width: 390, height: 500 };
const FRAME = { x: 100, y: 200, width: 200, height: 100, rotation: 0 };

it('puts the corners of a tiny element on a 44 point frame', () => {
  const { frame } = calculateHandleLayout({ ...FRAME, width: 4, height: 4 }, VISIBLE_AREA);

  expect(frame).toMatchObject({ x: 80, y: 180, width: 44, height: 44 });
});

it('puts the buttons above an element at the bottom of the visible area', () => {
  const { buttons } = calculateHandleLayout({ ...FRAME, y: 450 }, VISIBLE_AREA);

  expect(buttons.map(({ center }) => center.y)).toEqual([416, 416]);
});

it.each([
  ['larger than the screen', { x: -4000, y: -4000, width: 9000, height: 9000 }],
  ['past the left edge', { x: -190 }],
  ['under the toolbar', { y: 650 }],
])('keeps whole buttons visible for an element %s', (_, overrides) => {
  const insetArea = { x: 22, y: 82, width: 346, height: 456 };

  const { buttons } = calculateHandleLayout({ ...FRAME, ...overrides }, VISIBLE_AREA);

  expect(buttons).not.toHaveLength(0);
  expect(buttons.filter(({ center }) => !isPointInRect(center, insetArea))).toEqual([]);
});

it.each([
  [321, { type: 'resize', corner: { x: 1, y: 0 } }],
  [323, null],
])('gives a corner a 44 point hit area: x = %d', (x, expectedHandle) => {
  const layout = calculateHandleLayout(FRAME, VISIBLE_AREA);

  expect(findHandleAtPoint(layout, { x, y: 200 })).toEqual(expectedHandle);
});

it('has no buttons for an element far off screen', () => {
  expect(calculateHandleLayout({ ...FRAME, x: 900 }, VISIBLE_AREA).buttons).toEqual([]);
});
