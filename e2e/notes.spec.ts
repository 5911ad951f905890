import type { Locator } from '@playwright/test';

import {
  addStickyNote,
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

const LONG_TEXT = 'Front door is 78 cm.\nソファの脚は外せますか？ 🛋️\n'.repeat(10).trim();

/** Returns the fraction of the text's height that `element` shows, ignoring transforms. */
function measureVisibleFraction(element: Locator): Promise<number> {
  return element.getByText(/./).evaluate((text) => text.clientHeight / text.scrollHeight);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createBoard(page);
});

test('grows an edited sticky note until all of its text shows', async ({ page }) => {
  await addStickyNote(page, 'Door');

  await getButton(page, 'Edit').tap();
  await getField(page, 'Note text').fill(LONG_TEXT);
  await saveForm(page);

  const note = getElements(page, 'note');
  await expect(note).toHaveText(LONG_TEXT);
  expect(await measureVisibleFraction(note)).toBeCloseTo(1);
});

test('widens a text memo to keep one line at the largest size', async ({ page, touch }) => {
  await getButton(page, 'Text').tap();
  await getField(page, 'Note text').fill('Ground floor');
  await saveForm(page);
  const memo = getElements(page, 'text');
  const originalBounds = await measureBounds(memo);

  await getButton(page, 'Edit').tap();
  // A trial tap waits until the form takes touches.
  await getButton(page, 'Save').tap({ trial: true });
  await touch.dragFinger(
    await measureCenter(page.getByRole('slider', { name: 'Text size' })),
    await measureCenter(getButton(page, 'Larger text')),
  );
  await expect(page.getByText('Text size: 48')).toBeVisible();
  await saveForm(page);

  const { width, height } = await measureBounds(memo);
  expect(width / originalBounds.width).toBeCloseTo(1.3, 1);
  expect(height / originalBounds.height).toBeCloseTo(1.3, 1);
});
