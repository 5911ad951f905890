import { addPoints, rotatePoint, subtractPoints } from '@/domain/geometry/point';

import { addProduct, SOFA } from './support/products';
import { relaunchApp } from './support/relaunch';
import {
  addStickyNote,
  createBoard,
  getButton,
  getElements,
  measureBounds,
  measureCenter,
  openApp,
} from './support/steps';
import { expect, test } from './support/test';

const HEADER_HEIGHT = 61;
const OFFSET = { x: 60, y: -40 };

async function expectBounds(element, { x, y, width, height }) {
  await expect
    .poll(() => measureBounds(element))
    .toEqual({
      x: expect.closeTo(x, 0),
      y: expect.closeTo(y, 0),
      width: expect.closeTo(width, 0),
      height: expect.closeTo(height, 0),
    });
}

async function dragLocator(touch, locator, offset = OFFSET, options = {}) {
  const center = await measureCenter(locator);
  await touch.dragFinger(center, addPoints(center, offset), options);
}

/** Doubles the zoom, with the first finger starting at `start`. */
function pinchOutward(touch, start) {
  const getPoint = (offsetX) => addPoints(start, { x: offsetX, y: 0 });
  return touch.pinchFingers(
    { from: getPoint(0), to: getPoint(-40) },
    { from: getPoint(80), to: getPoint(120) },
    { secondFingerDelayMs: 40 },
  );
}

const getZoomButton = (page) => page.getByRole('button', { name: 'Fit to content' });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createBoard(page);
});

const ADD_STEPS = {
  item: (page) => addProduct(page, SOFA),
  note: (page) => addStickyNote(page, 'Measure the door'),
};

for (const [kind, addElement] of Object.entries(ADD_STEPS)) {
  test(`a rotated, locked ${kind} ignores a drag and cannot be deleted`, async ({
    page,
    touch,
  }) => {
    await addElement(page);
    const element = getElements(page, kind);
    const { width, height } = await measureBounds(element);
    const center = await measureCenter(element);
    const handle = await measureCenter(page.getByTestId('handle-rotate'));

    await touch.dragFinger(handle, rotatePoint(handle, 88, center));
    await getButton(page, 'Lock').tap();
    await dragLocator(touch, element);

    const origin = { x: center.x - height / 2, y: center.y - width / 2 };
    await expectBounds(element, { ...origin, width: height, height: width });
    await expect(page.getByTestId('lock-badge')).toBeVisible();
    await expect(getButton(page, 'Delete')).toBeDisabled();
  });
}

test.describe('with one sticky note', () => {
  let note;
  let bounds;

  test.beforeEach(async ({ page }) => {
    await ADD_STEPS.note(page);
    note = getElements(page, 'note');
    bounds = await measureBounds(note);
  });

  test('Undo reverts a move and Redo repeats it', async ({ page, touch }) => {
    const movedBounds = { ...bounds, ...addPoints(bounds, OFFSET) };
    await dragLocator(touch, note);
    await expectBounds(note, movedBounds);

    await getButton(page, 'Undo').tap();
    await expectBounds(note, bounds);

    await getButton(page, 'Redo').tap();
    await expectBounds(note, movedBounds);
  });

  test('Undo moves the note back after it was deselected', async ({ page, touch }) => {
    await dragLocator(touch, note);
    await touch.tapPoint(addPoints(bounds, { x: -60, y: -100 }));
    await expect(getButton(page, 'Copy')).toBeHidden();

    await getButton(page, 'Undo').tap();

    await expectBounds(note, bounds);
  });

  test('a corner handle resizes about the opposite corner', async ({ page, touch }) => {
    await dragLocator(touch, page.getByTestId('handle-corner-2'), { x: 30, y: 50 });

    await expectBounds(note, { ...bounds, width: bounds.width + 30, height: bounds.height + 50 });
  });

  test('a cancelled drag commits nothing', async ({ page, touch }) => {
    await dragLocator(touch, note, OFFSET, { isCancelled: true });
    await expectBounds(note, bounds);

    await getButton(page, 'Undo').tap();

    await expect(page.getByText('Undone: Add sticky note')).toBeVisible();
  });

  test('a pinch that starts on the note zooms without moving it', async ({ page, touch }) => {
    await pinchOutward(touch, await measureCenter(note));
    await expect(getZoomButton(page)).toHaveText('100%');

    await getButton(page, 'Undo').tap();

    await expect(page.getByText('Undone: Add sticky note')).toBeVisible();
  });

  test('handles keep their screen size when the zoom changes', async ({ page, touch }) => {
    const handle = page.getByTestId('handle-corner-0');
    const { width } = await measureBounds(handle);

    await pinchOutward(touch, await measureCenter(note));

    await expect(getZoomButton(page)).toHaveText('100%');
    expect((await measureBounds(handle)).width).toBeCloseTo(width);
  });

  test('the viewport is restored after a relaunch', async ({ page, touch }) => {
    const start = addPoints(bounds, { x: -60, y: -100 });
    await touch.dragFinger(start, addPoints(start, OFFSET));

    await relaunchApp(page);

    await expectBounds(note, { ...bounds, ...addPoints(bounds, OFFSET) });
  });

  test('rotating the window keeps the centre of the canvas', async ({ page }) => {
    const measureOffset = async () =>
      subtractPoints(await measureCenter(note), await measureCenter(page.getByTestId('canvas')));
    const { x, y } = await measureOffset();
    const { width, height } = page.viewportSize();

    await page.setViewportSize({ width: height, height: width });

    await expect(page.getByTestId('canvas')).toHaveCSS('height', `${width - HEADER_HEIGHT}px`);
    await expect.poll(measureOffset).toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
  });

  test('the zoom button centres the content in the visible area', async ({ page, touch }) => {
    await dragLocator(touch, note);

    await getZoomButton(page).tap();

    const { x, y } = await measureCenter(page.getByTestId('visible-area'));
    await expect
      .poll(() => measureCenter(note))
      .toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
  });
});

test.describe('the toolbar of a narrow window', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('collapses on a downward swipe and expands on a tap', async ({ page, touch }) => {
    await dragLocator(touch, getButton(page, 'Hide tools'), { x: 0, y: 70 });
    await expect(getButton(page, 'Add room')).toBeHidden();

    await getButton(page, 'Show tools').tap();

    await expect(getButton(page, 'Add room')).toBeInViewport({ ratio: 1 });
  });
});
