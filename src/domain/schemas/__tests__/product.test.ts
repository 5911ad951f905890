import { NEW_PRODUCT_VALUES, type ProductFormValues } from '../../product/productForm';
import { createProductSchema } from '../product';

function validateValues(overrides: Partial<ProductFormValues>) {
  const schema = createProductSchema('EUR', 'de-DE');
  return schema.validateSync({ ...NEW_PRODUCT_VALUES, name: 'Sofa', ...overrides });
}

describe('createProductSchema', () => {
  it.each([
    ['name', '  ', 'Enter a name'],
    ['name', 'x'.repeat(101), 'Use 100 characters or fewer'],
    ['brand', 'x'.repeat(81), 'Use 80 characters or fewer'],
    ['price', '-5', "A price can't be negative"],
    ['quantity', '0', 'Enter a whole number, 1–99'],
    ['link', 'abc', 'Enter a valid link'],
    ['pendingLabelName', 'x'.repeat(31), 'Use 30 characters or fewer'],
  ])('rejects an invalid %s', (field, text, expectedMessage) => {
    expect(() => validateValues({ [field]: text })).toThrow(expectedMessage);
  });

  it('counts the length after trimming', () => {
    expect(validateValues({ name: ` ${'x'.repeat(100)} ` }).name).toBe('x'.repeat(100));
  });

  it.each([`O'Brien "); DROP TABLE--`, '<b>x</b>', 'ソファ 🛋️'])('keeps %j as typed', (text) => {
    expect(validateValues({ name: text, brand: text, pendingLabelName: text })).toMatchObject({
      name: text,
      brand: text,
      pendingLabelName: text,
    });
  });
});
