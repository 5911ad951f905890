import type { Page } from '@playwright/test';

import { addProduct, SOFA } from './support/products';
import { openFirstBoard } from './support/relaunch';
import { addStickyNote, createBoard, getButton, openApp } from './support/steps';
import { expect, test } from './support/test';

async function selectCurrency(page: Page, code: string) {
  await getButton(page, 'Settings').tap();
  await page.getByRole('button', { name: 'Currency' }).tap();
  await page.getByRole('searchbox').fill(code);
  await page.getByRole('radio', { name: code }).tap();
}

test("the first launch's currency persists after a locale change", async ({ page }) => {
  await openApp(page, { localeCurrency: 'EUR' });
  await expect(page.getByText('No boards yet')).toBeVisible();

  await openApp(page, { localeCurrency: 'JPY' });
  await getButton(page, 'Settings').tap();

  await expect(page.getByText('Euro (EUR)')).toBeVisible();
});

test('grid snap persists after a relaunch', async ({ page }) => {
  const toggle = page.getByRole('switch', { name: 'Snap to grid' });
  await openApp(page);
  await getButton(page, 'Settings').tap();

  await toggle.tap();
  await expect(toggle).toBeChecked();
  await page.reload();
  await getButton(page, 'Settings').tap();

  await expect(toggle).toBeChecked();
});

test('a currency change keeps an amount as typed', async ({ page }) => {
  await openApp(page, { localeCurrency: 'JPY' });
  await createBoard(page);
  await addProduct(page, SOFA);
  await getButton(page, 'Back').tap();

  await selectCurrency(page, 'USD');
  await getButton(page, 'Change').tap();
  await expect(page.getByText('US Dollar (USD)')).toBeVisible();
  await getButton(page, 'Back').tap();
  await openFirstBoard(page);

  await expect(page.getByText('$89,000.00')).toBeVisible();
});

test('a currency change is refused while an edit cannot be saved', async ({ page }) => {
  await openApp(page, { failingMethod: 'applyPatch' });
  await createBoard(page);
  await addStickyNote(page, 'Measure the door');
  await getButton(page, 'Back').tap();
  await expect(page.getByRole('alert')).toHaveText('Changes not saved');

  await selectCurrency(page, 'JPY');

  await expect(page.getByText("Your latest changes aren't saved yet")).toBeVisible();
  await expect(page.getByRole('radio', { name: 'JPY' })).not.toBeChecked();
});
