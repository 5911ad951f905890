import { createLabel, createProduct } from '@test/records';

import {
  appendLabelName,
  convertFormValuesToInput,
  convertProductToFormValues,
  NEW_PRODUCT_VALUES,
  type ProductFormValues,
} from '../productForm';

function convertValues(overrides: Partial<ProductFormValues>) {
  return convertFormValuesToInput({ ...NEW_PRODUCT_VALUES, ...overrides }, 'EUR', 'de-DE');
}

describe('convertFormValuesToInput', () => {
  it('converts blank optional fields to null', () => {
    expect(convertValues({})).toMatchObject({ brand: null, priceMinor: null, url: null });
  });

  it('infers the symbol from the name if none was picked', () => {
    expect(convertValues({ name: 'Fridge' }).symbolId).toBe('fridge');
  });

  it('keeps a picked symbol', () => {
    expect(convertValues({ name: 'Fridge', symbolId: 'box' }).symbolId).toBe('box');
  });

  it('inverts convertProductToFormValues', () => {
    const label = createLabel({ name: 'Living' });
    const fields = {
      brand: 'Nordlund',
      priceMinor: 129_900,
      quantity: 2,
      url: 'https://a.example/',
    };
    const product = createProduct({ ...fields, labelIds: [label.id] });

    const input = convertValues(convertProductToFormValues(product, [label], 'EUR', 'de-DE'));

    expect(input).toMatchObject({ ...fields, labelNames: ['Living'] });
  });
});

describe('appendLabelName', () => {
  it.each([
    [' Kitchen ', ['Living', 'Kitchen']],
    ['living ', ['Living']],
    [' ', ['Living']],
  ])('appends %j only if it is new', (name, expected) => {
    expect(appendLabelName(['Living'], name)).toEqual(expected);
  });
});
