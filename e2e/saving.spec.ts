import type { Page } from '@playwright/test';

import { openFirstBoard, relaunchApp } from './support/relaunch';
import {
  addStickyNote,
  createBoard,
  getButton,
  getElements,
  measureCenter,
  openApp,
} from './support/steps';
import { expect, test } from './support/test';

const NOTE_TEXT = `O'Brien "); DROP TABLE-- ソファ 🛋️`;

async function addNoteToNewBoard(page: Page, switches: Record<string, string> = {}) {
  await openApp(page, switches);
  await createBoard(page);
  await addStickyNote(page, NOTE_TEXT);
}

function getBanner(page: Page) {
  return page.getByRole('alert').filter({ hasText: 'Changes not saved' });
}

test('keeps a moved note across a relaunch', async ({ page, touch }) => {
  await addNoteToNewBoard(page);
  const note = getElements(page, 'note');
  const { x, y } = await measureCenter(note);
  await touch.dragFinger({ x, y }, { x: x + 60, y });

  await relaunchApp(page);

  await expect(note).toHaveText(NOTE_TEXT);
  await expect
    .poll(() => measureCenter(note))
    .toEqual({ x: expect.closeTo(x + 60, 0), y: expect.closeTo(y, 0) });
});

test('shows a toast after a failed write and saves on a retry', async ({ page }) => {
  await addNoteToNewBoard(page, { writeFailureCount: '1' });
  const toast = page.getByText("Couldn't save — retrying");
  await expect(toast).toBeVisible();
  // The toast outlasts the first retry.
  await expect(toast).toBeHidden();

  await relaunchApp(page);

  await expect(getElements(page, 'note')).toHaveText(NOTE_TEXT);
});

test('shows the banner after three failed retries and saves on Retry', async ({ page }) => {
  await addNoteToNewBoard(page, { writeFailureCount: '4' });
  await expect(getBanner(page)).toBeVisible();

  await getButton(page, 'Retry').tap();

  await expect(getBanner(page)).toBeHidden();
  await relaunchApp(page);
  await expect(getElements(page, 'note')).toHaveText(NOTE_TEXT);
});

test('shows unsaved changes when the board is reopened', async ({ page }) => {
  await addNoteToNewBoard(page, { writeFailureCount: '999' });
  await expect(getBanner(page)).toBeVisible();

  await getButton(page, 'Back').tap();
  await openFirstBoard(page);

  await expect(getElements(page, 'note')).toHaveText(NOTE_TEXT);
  await expect(getBanner(page)).toBeVisible();
});
