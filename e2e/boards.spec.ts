import type { Page } from '@playwright/test';

import { openFirstBoard } from './support/relaunch';
import {
  addStickyNote,
  createBoard,
  getButton,
  getElements,
  getField,
  measureCenter,
  openApp,
  saveForm,
} from './support/steps';
import { expect, test } from './support/test';

const getCards = (page: Page) => page.getByTestId('board-card');

async function selectMenuOption(page: Page, option: string) {
  await getButton(page, 'Options for New house').tap();
  await getButton(page, option).tap();
}

test('a fresh install shows the empty state', async ({ page }) => {
  await openApp(page);

  await expect(page.getByText('No boards yet')).toBeVisible();
  await expect(getButton(page, 'Create board')).toBeVisible();
});

test('creating a board opens its editor and adds one card', async ({ page }) => {
  await openApp(page);

  await createBoard(page, 'New house');
  await getButton(page, 'Back').tap();

  await expect(getCards(page)).toHaveText([/New house.*Edited just now/]);
});

test('Retry recovers from a storage error at startup', async ({ page }) => {
  await openApp(page, { failingMethod: 'openRepository', failureCount: '1' });

  await getButton(page, 'Retry').tap();

  await expect(page.getByText('No boards yet')).toBeVisible();
});

test.describe('card menu', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await createBoard(page, 'New house');
    await addStickyNote(page, 'Measure the door');
    await getButton(page, 'Back').tap();
  });

  test('a new name persists as typed', async ({ page }) => {
    const name = `O'Brien "); <b>x</b> ソファ 🛋️`;

    await selectMenuOption(page, 'Rename');
    await getField(page, 'Board name').fill(name);
    await saveForm(page);
    await page.reload();

    await expect(getCards(page)).toContainText([name]);
  });

  test('a duplicate keeps its elements after the original is deleted', async ({ page }) => {
    await selectMenuOption(page, 'Duplicate');
    await expect(getCards(page)).toHaveCount(2);

    await selectMenuOption(page, 'Delete');
    await page
      .getByRole('dialog', { name: 'Delete this board?' })
      .getByRole('button', { name: 'Delete' })
      .tap();
    await expect(getCards(page)).toHaveText([/New house copy/]);
    await page.reload();
    await openFirstBoard(page);

    await expect(getElements(page, 'note')).toHaveText(['Measure the door']);
  });

  test('a downward swipe closes it without choosing an option', async ({ page, touch }) => {
    await getButton(page, 'Options for New house').tap();
    // A trial tap waits until the sheet has stopped moving.
    await getButton(page, 'Rename').tap({ trial: true });
    const start = await measureCenter(getButton(page, 'Rename'));

    await touch.dragFinger(start, { x: start.x, y: start.y + 150 });

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
