import { addProduct, FRIDGE, getGrandTotal, getGroupHeader, SOFA } from './support/products';
import { createBoard, getButton, getField, openApp, saveForm } from './support/steps';
import { expect, test } from './support/test';

test.describe('in yen', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { localeCurrency: 'JPY' });
    await createBoard(page);
    await addProduct(page, SOFA);
  });

  test('a product with two labels counts in both subtotals and once in the total', async ({
    page,
  }) => {
    await addProduct(page, FRIDGE);

    await getButton(page, 'Cart').tap();

    await expect(getGroupHeader(page, 'Living')).toContainText('¥239,000');
    await expect(getGroupHeader(page, 'Kitchen')).toContainText('¥150,000');
    await expect(getGrandTotal(page)).toHaveText('¥239,000');
  });

  test('an excluded product is omitted from the grand total', async ({ page }) => {
    await addProduct(page, FRIDGE);
    await getButton(page, 'Cart').tap();

    await page.getByRole('switch', { name: 'Include Fridge in total' }).first().tap();

    await expect(getGrandTotal(page)).toHaveText('¥89,000');
  });

  test('deleting a label moves its product to Unlabelled and keeps the total', async ({ page }) => {
    await getButton(page, 'Cart').tap();
    await getButton(page, 'Labels').tap();

    await getButton(page, 'Delete Living').tap();
    await getButton(page, 'Delete').tap();
    await getButton(page, 'Back').tap();

    await expect(getGroupHeader(page, 'Unlabelled')).toContainText('¥89,000');
    await expect(getGroupHeader(page, 'Living')).toBeHidden();
    await expect(getGrandTotal(page)).toHaveText('¥89,000');
  });

  test('renaming a label renames its group', async ({ page }) => {
    await getButton(page, 'Cart').tap();
    await getButton(page, 'Labels').tap();

    await getButton(page, 'Edit Living, 1 item').tap();
    await getField(page, 'Label name').fill('Lounge');
    await saveForm(page);
    await getButton(page, 'Back').tap();

    await expect(getGroupHeader(page, 'Lounge')).toContainText('¥89,000');
  });
});

test.describe('in euros with a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('prices are read and shown with German separators', async ({ page }) => {
    await openApp(page, { localeCurrency: 'EUR' });
    await createBoard(page);

    await addProduct(page, {
      fields: { Name: 'Sessel', Price: '1.299,50 €', Quantity: '2' },
      labels: [],
    });

    await getButton(page, 'Cart').tap();
    await expect(getGrandTotal(page)).toHaveText('2.599,00 €');
  });
});
