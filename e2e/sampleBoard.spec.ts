import { openApp } from './support/steps';
import { expect, test } from './support/test';

test('adds the sample board once across reloads', async ({ page }) => {
  const boardName = page.getByText('Garden flat', { exact: true });
  await openApp(page, { sampleBoard: '1' });
  await expect(boardName).toBeVisible();

  await page.reload();

  await expect(boardName).toHaveCount(1);
});
