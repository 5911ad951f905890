import { createItemElement } from '@test/records';

import { calculateFitViewport } from '../fitViewport';

const VISIBLE_AREA = { x: 0, y: 100, width: 432, height: 632 };

it('centres all content in the visible area', () => {
  const elements = [createItemElement(), createItemElement({ x: 600 })];

  expect(calculateFitViewport(elements, VISIBLE_AREA)).toEqual({ x: 16, y: 391, zoom: 0.5 });
});

it('fits the rotated outline', () => {
  const element = createItemElement({ width: 1200, rotation: 90 });

  expect(calculateFitViewport([element], VISIBLE_AREA).zoom).toBeCloseTo(0.5);
});

it('limits the zoom for a tiny element', () => {
  const element = createItemElement({ width: 10, height: 10 });

  expect(calculateFitViewport([element], VISIBLE_AREA).zoom).toBe(1.5);
});

it('returns to the initial zoom on an empty board', () => {
  expect(calculateFitViewport([], VISIBLE_AREA).zoom).toBe(0.5);
});
