import { range, sumBy } from 'es-toolkit';

import {
  createFloorplanElement,
  createItemElement,
  createNoteElement,
  createRoomElement,
} from '@test/records';

import { calculateLevelOfDetail, getRasterSize } from '../levelOfDetail';

const MEBIBYTE = 2 ** 20;

function calculateDetails(elements, zoom, pixelRatio = 3) {
  const viewport = { x: 0, y: 0, zoom };
  return calculateLevelOfDetail(elements, { viewport, width: 390, height: 844, pixelRatio });
}

const getRasterScale = (element, zoom) => calculateDetails([element], zoom)[0].rasterScale;

it.each([1, 2.625, 3, 3.5])('caps the largest room at 2048 pixels at density %d', (pixelRatio) => {
  const room = createRoomElement({ width: 10_000, height: 10_000 });

  const [{ rasterScale }] = calculateDetails([room], 8, pixelRatio);

  expect(getRasterSize(room, rasterScale).width * pixelRatio).toBeLessThanOrEqual(2048);
});

it('caps the total for 100 stacked rooms at 256 MiB', () => {
  const rooms = range(100).map(() => createRoomElement({ width: 1000, height: 1000 }));

  const details = calculateDetails(rooms, 8);

  const byteCount = sumBy(details, ({ rasterScale }) => 4 * (1000 * rasterScale * 3) ** 2);
  expect(byteCount).toBeLessThanOrEqual(256 * MEBIBYTE);
});

it.each([
  [0.05, 1 / 8],
  [0.51, 1],
  [1, 1],
  [1.01, 2],
])('rounds zoom %d up to raster scale %d', (zoom, expectedScale) => {
  expect(getRasterScale(createItemElement(), zoom)).toBe(expectedScale);
});

it('lowers the raster scale far from the viewport', () => {
  expect(getRasterScale(createItemElement({ x: 5000 }), 1)).toBe(1 / 8);
});

it.each([
  ['a note', createNoteElement()],
  ['an item that is too small for a caption', createItemElement({ width: 40, height: 40 })],
])('gives no caption zoom to %s', (_, element) => {
  expect(calculateDetails([element], 1)[0].captionZoom).toBeNull();
});

it.each([
  { x: 779, y: 0 },
  { x: -589, y: 0 },
  { x: 0, y: 1687 },
])('gives a caption zoom to an item that one pan can reveal, at %o', (position) => {
  expect(calculateDetails([createItemElement(position)], 1)[0].captionZoom).toBe(1);
});

it('gives no caption zoom to an item that is beyond one pan', () => {
  expect(calculateDetails([createItemElement({ x: 900 })], 1)[0].captionZoom).toBeNull();
});

it('keeps the layout size of a floor plan at every zoom', () => {
  const plan = createFloorplanElement();

  expect(getRasterScale(plan, 0.05)).toBe(getRasterScale(plan, 8));
});

// Android does not draw a view whose transform scales it below about 1/316.
it('lays out the smallest plan at 8 points per unit', () => {
  expect(getRasterScale(createFloorplanElement({ width: 10, height: 10 }), 1)).toBe(8);
});

it.each([
  [0.125, true],
  [4, false],
])('at zoom %d, reports canRoundFrame as %s for a distant item', (zoom, expected) => {
  expect(calculateDetails([createItemElement({ x: 50_000 })], zoom)[0].canRoundFrame).toBe(
    expected,
  );
});

it('lays out the smallest element at one point or more', () => {
  expect(getRasterSize({ width: 10, height: 10 }, 0.01)).toEqual({ width: 1, height: 1 });
});
