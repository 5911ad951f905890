import { noteSchema } from '../note';

const NOTE = { text: 'Measure the door', color: '#FBE7A1', fontSize: 26 };

describe('noteSchema', () => {
  it.each([
    ['line breaks', 'Width: 78\n\nHeight: 198'],
    ['Japanese and emoji', 'ソファ 🛋️'],
    ['SQL', `O'Brien "); DROP TABLE--`],
    ['markup', '<b>x</b>'],
    ['500 letters', 'a'.repeat(500)],
    ['500 surrogate pairs', '🪑'.repeat(500)],
  ])('keeps text with %s as typed', (_description, text) => {
    expect(noteSchema.validateSync({ ...NOTE, text }).text).toBe(text);
  });

  it('trims the text', () => {
    expect(noteSchema.validateSync({ ...NOTE, text: ' Hall\n' }).text).toBe('Hall');
  });

  it.each([
    ['empty text', '', 'Write something first'],
    ['only whitespace', ' \n\u3000', 'Write something first'],
    ['501 characters', 'a'.repeat(501), 'Use 500 characters or fewer'],
  ])('rejects %s', (_description, text, expectedMessage) => {
    expect(() => noteSchema.validateSync({ ...NOTE, text })).toThrow(expectedMessage);
  });

  it.each([
    [9, false],
    [10, true],
    [20.5, false],
    [48, true],
    [49, false],
  ])('reports font size %d as valid: %s', (fontSize, isValid) => {
    expect(noteSchema.isValidSync({ ...NOTE, fontSize })).toBe(isValid);
  });
});
