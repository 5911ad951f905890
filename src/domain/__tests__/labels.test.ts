import { createLabel } from '@test/records';

import { LABEL_COLORS } from '../colors';
import { createLabelSchema, getNextLabelColor } from '../labels';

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

describe('getNextLabelColor', () => {
  it('returns the first unused colour', () => {
    const labels = [LABEL_COLORS[0], LABEL_COLORS[2]].map(({ hex }) => createLabel({ color: hex }));

    expect(getNextLabelColor(labels)).toBe(LABEL_COLORS[1].hex);
  });

  it('returns the first colour when each is used once', () => {
    const labels = LABEL_COLORS.map(({ hex }) => createLabel({ color: hex }));

    expect(getNextLabelColor(labels)).toBe(LABEL_COLORS[0].hex);
  });
});
