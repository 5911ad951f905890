import { boardSchema } from '../board';

describe('boardSchema', () => {
  it('trims the name', () => {
    expect(boardSchema.validateSync({ name: '  New house ' })).toEqual({ name: 'New house' });
  });

  it.each([
    ['1 character', 'A'],
    ['60 characters', 'a'.repeat(60)],
    ['60 emoji', '🏠'.repeat(60)],
    ['SQL syntax', `O'Brien "); DROP TABLE--`],
  ])('accepts a name of %s unchanged', (_description, name) => {
    expect(boardSchema.validateSync({ name })).toEqual({ name });
  });

  it.each([
    ['no characters', '', 'Enter a name'],
    ['only spaces', ' \u3000 ', 'Enter a name'],
    ['61 characters', 'a'.repeat(61), 'Use 60 characters or fewer'],
  ])('rejects a name of %s', (_description, name, expectedMessage) => {
    expect(() => boardSchema.validateSync({ name })).toThrow(expectedMessage);
  });
});
