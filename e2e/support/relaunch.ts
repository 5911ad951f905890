import { expect, type Page } from '@playwright/test';

import { getButton, openApp } from './steps';

/** The 500 ms auto-save deadline, with a margin for a busy machine. */
const SAVE_WAIT_MS = 2000;

export async function waitForAutoSave(page: Page) {
  await page.waitForTimeout(SAVE_WAIT_MS);
}

export async function openFirstBoard(page: Page) {
  await page.getByTestId('board-card').first().tap();
  await expect(getButton(page, 'Add room')).toBeVisible();
}

/** Reloads without leaving the editor, like a force-quit, and opens the most recent board. */
export async function relaunchApp(page: Page, switches: Record<string, string> = {}) {
  await waitForAutoSave(page);
  await openApp(page, switches);
  await openFirstBoard(page);
}
