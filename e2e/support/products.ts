import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getField, saveForm } from './steps';

interface ProductEntry {
  /** The text to type, by the field's accessible name. */
  readonly fields: Record<string, string>;
  readonly labels: readonly string[];
}

export const SOFA: ProductEntry = {
  fields: { Name: 'Sofa', Brand: 'Nordlund', Price: '89,000', Quantity: '1' },
  labels: ['Living'],
};

export const FRIDGE: ProductEntry = {
  fields: { Name: 'Fridge', Price: '150,000' },
  labels: ['Kitchen', 'Living'],
};

/** Opens the Product form from the editor and fills it in, without saving. */
export async function fillNewProduct(page: Page, { fields, labels }: ProductEntry) {
  await getButton(page, 'Add item').tap();
  for (const [name, text] of Object.entries(fields)) await getField(page, name).fill(text);
  for (const name of labels) {
    await getButton(page, 'Add label').tap();
    await getField(page, 'Label name').fill(name);
    await getButton(page, 'Add').tap();
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  }
}

export async function addProduct(page: Page, product: ProductEntry) {
  await fillNewProduct(page, product);
  await saveForm(page);
}

export function getCartRows(page: Page): Locator {
  return page.getByTestId('cart-row');
}

export function getGroupHeader(page: Page, labelName: string): Locator {
  return page.getByRole('heading', { name: `${labelName}, subtotal` });
}

export function getGrandTotal(page: Page): Locator {
  return page.getByTestId('grand-total');
}
