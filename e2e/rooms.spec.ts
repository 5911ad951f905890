import type { Page } from '@playwright/test';

import type { Point } from '@/domain/geometry/types';

import {
  createBoard,
  getButton,
  getElements,
  getField,
  measureBounds,
  measureCenter,
  openApp,
  saveForm,
} from './support/steps';
import { expect, test } from './support/test';
import type { TouchDriver } from './support/touch';

/** In CSS pixels, on the canvas of both the phone and the tablet. */
const TRIANGLE = [
  { x: 140, y: 220 },
  { x: 340, y: 260 },
  { x: 200, y: 420 },
];

async function drawPolygon(page: Page, touch: TouchDriver, points: readonly Point[]) {
  await getButton(page, 'Add room').tap();
  await getButton(page, 'Free polygon').tap();
  await expect(page.getByText('Free polygon')).toHaveCount(0);
  for (const [index, point] of points.entries()) {
    await touch.tapPoint(point);
    await expect(page.getByTestId('draft-vertex')).toHaveCount(index + 1);
  }
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createBoard(page);
});

test('adds an L-shaped room with a suggested name', async ({ page }) => {
  await getButton(page, 'Add room').tap();
  await getButton(page, 'L-shape').tap();
  await page.getByRole('checkbox', { name: 'Kitchen' }).tap();
  await saveForm(page);

  await expect(getElements(page, 'room')).toHaveText('Kitchen');
});

test('places a free polygon where its vertices were tapped', async ({ page, touch }) => {
  await drawPolygon(page, touch, TRIANGLE);
  await getButton(page, 'Done').tap();
  await saveForm(page);

  expect(await measureBounds(getElements(page, 'room'))).toEqual({
    x: expect.closeTo(140, 0),
    y: expect.closeTo(220, 0),
    width: expect.closeTo(200, 0),
    height: expect.closeTo(200, 0),
  });
});

test('moves a vertex through Adjust on board and keeps the typed name', async ({ page, touch }) => {
  await getButton(page, 'Add room').tap();
  await getButton(page, 'Rectangle').tap();
  await saveForm(page);
  const room = getElements(page, 'room');
  const originalBounds = await measureBounds(room);

  await getButton(page, 'Edit').tap();
  await getField(page, 'Room name').fill('Snug');
  await getButton(page, 'Adjust on board').tap();
  const vertex = await measureCenter(page.getByTestId('draft-vertex').nth(2));
  await touch.dragFinger(vertex, { x: vertex.x, y: vertex.y + 60 });
  await getButton(page, 'Done').tap();
  await saveForm(page);

  await expect(room).toHaveText('Snug');
  expect(await measureBounds(room)).toMatchObject({
    y: expect.closeTo(originalBounds.y, 0),
    height: expect.closeTo(originalBounds.height + 60, 0),
  });
});
