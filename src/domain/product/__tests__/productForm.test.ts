import { createLabel, createProduct } from '@test/records';

import {
  appendLabelName,
  convertFormValuesToInput,
  convertProductToFormValues,
  createProductSchema,
  NEW_PRODUCT_VALUES,
  type ProductFormValues,
} from '../productForm';

function submitValues(overrides: Partial<ProductFormValues>) {
  const schema = createProductSchema('EUR', 'de-DE');
  const values = schema.validateSync({ ...NEW_PRODUCT_VALUES, name: 'Sofa', ...overrides });
  return convertFormValuesToInput(values, 'EUR', 'de-DE');
}

describe('createProductSchema', () => {
  it.each([
    ['name', '  ', 'Enter a name'],
    ['name', 'x'.repeat(101), 'Use 100 characters or fewer'],
    ['brand', 'x'.repeat(81), 'Use 80 characters or fewer'],
    ['price', '-5', "A price can't be negative"],
    ['quantity', '0', 'Enter a whole number from 1 to 99'],
    ['link', 'abc', 'Enter a valid link'],
    ['pendingLabelName', 'x'.repeat(31), 'Use 30 characters or fewer'],
  ])('rejects an invalid %s', (field, text, expectedMessage) => {
    expect(() => submitValues({ [field]: text })).toThrow(expectedMessage);
  });

  it('counts the length after trimming', () => {
    expect(submitValues({ name: ` ${'x'.repeat(100)} ` }).name).toBe('x'.repeat(100));
  });

  it.each([`O'Brien "); DROP TABLE--`, '<b>x</b>', 'ソファ 🛋️'])('keeps %j as typed', (text) => {
    expect(submitValues({ name: text, brand: text, pendingLabelName: text })).toMatchObject({
      name: text,
      brand: text,
      labelNames: [text],
    });
  });
});

describe('convertFormValuesToInput', () => {
  it('converts blank optional fields to null', () => {
    expect(submitValues({})).toMatchObject({ brand: null, priceMinor: null, url: null });
  });

  it('infers the symbol from the name if none was picked', () => {
    expect(submitValues({ name: 'Fridge' }).symbolId).toBe('fridge');
  });

  it('keeps a picked symbol', () => {
    expect(submitValues({ name: 'Fridge', symbolId: 'box' }).symbolId).toBe('box');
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

    const input = submitValues(convertProductToFormValues(product, [label], 'EUR', 'de-DE'));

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
