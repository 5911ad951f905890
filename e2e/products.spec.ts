import {
  addProduct,
  fillNewProduct,
  getCartRows,
  getGrandTotal,
  getGroupHeader,
  SOFA,
} from './support/products';
import {
  createBoard,
  getButton,
  getElements,
  getField,
  measureBounds,
  openApp,
  saveForm,
} from './support/steps';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page, { localeCurrency: 'JPY' });
  await createBoard(page);
});

test('a new product appears on the canvas and in its label subtotal', async ({ page }) => {
  await addProduct(page, SOFA);

  await expect(getElements(page, 'item')).toHaveAccessibleName('Sofa, item');
  await getButton(page, 'Cart').tap();
  await expect(getGroupHeader(page, 'Living')).toContainText('¥89,000');
});

test('an empty name and an invalid link show errors and save nothing', async ({ page }) => {
  await getButton(page, 'Add item').tap();
  await getField(page, 'Link').fill('abc');

  await getButton(page, 'Save').tap();

  await expect(page.getByRole('alert')).toHaveText(['Enter a name', 'Enter a valid link']);
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Cart').tap();
  await expect(page.getByText('No items yet — add furniture on the board')).toBeVisible();
});

test('Copy adds an offset item on top and a cart row', async ({ page }) => {
  await addProduct(page, SOFA);

  await getButton(page, 'Copy').tap();

  const items = getElements(page, 'item');
  await expect(items).toHaveCount(2);
  const lowerBounds = await measureBounds(items.first());
  const upperBounds = await measureBounds(items.last());
  // 20 board units at the initial zoom of 0.5.
  expect(upperBounds.x - lowerBounds.x).toBeCloseTo(10);
  expect(upperBounds.y - lowerBounds.y).toBeCloseTo(10);
  await getButton(page, 'Cart').tap();
  await expect(getCartRows(page)).toHaveCount(2);
});

test('Undo restores a deleted product with its label', async ({ page }) => {
  await addProduct(page, SOFA);
  await getButton(page, 'Delete').tap();
  await expect(getElements(page, 'item')).toHaveCount(0);

  await getButton(page, 'Undo').tap();

  await getButton(page, 'Cart').tap();
  await expect(getGroupHeader(page, 'Living')).toContainText('¥89,000');
});

test('a picked photo appears on the canvas and in the cart', async ({ page }) => {
  await fillNewProduct(page, SOFA);

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photo').tap();
  await (await fileChooser).setFiles('test/images/opaque.jpg');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await saveForm(page);

  await expect(getElements(page, 'item').locator('img')).toBeVisible();
  await getButton(page, 'Cart').tap();
  await expect(getCartRows(page).locator('img')).toBeVisible();
});

test('an edit made from a cart row updates the grand total', async ({ page }) => {
  await addProduct(page, SOFA);
  await getButton(page, 'Cart').tap();

  await getCartRows(page).tap();
  await getButton(page, 'Edit').tap();
  await getButton(page, 'Increase quantity').tap();
  await saveForm(page);
  await getButton(page, 'Close').tap();

  await expect(getGrandTotal(page)).toHaveText('¥178,000');
});
