import { createLabel } from '@test/records';

import { LABEL_COLORS } from '../../colors';
import { createLabelSchema } from '../label';

describe('createLabelSchema', () => {
  const schema = createLabelSchema([createLabel({ name: 'Living' })]);
  const color = LABEL_COLORS[0].hex;

  it.each([
    [' ', 'Enter a name'],
    ['x'.repeat(31), 'Use 30 characters or fewer'],
    ['living ', 'You already have a label with this name'],
    ['Ｌｉｖｉｎｇ', 'You already have a label with this name'],
  ])('rejects the name %j', (name, expectedMessage) => {
    expect(() => schema.validateSync({ name, color })).toThrow(expectedMessage);
  });

  it('trims the name', () => {
    expect(schema.validateSync({ name: ' Kitchen ', color }).name).toBe('Kitchen');
  });
});
