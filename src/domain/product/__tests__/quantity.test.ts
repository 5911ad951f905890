import { parseQuantity, stepQuantity } from '../quantity';

describe('parseQuantity', () => {
  it.each([
    ['1', 1],
    [' 99 ', 99],
    ['２', 2],
    ['١٢', 12],
  ])('parses %j', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  it.each(['', '0', '100', '1.5', '-1', '1e1', 'two'])('rejects %j', (text) => {
    expect(() => parseQuantity(text)).toThrow('Enter a whole number, 1–99');
  });
});

describe('stepQuantity', () => {
  it.each([
    ['２', 1, '3'],
    ['2', -1, '1'],
    ['1', -1, '1'],
    ['99', 1, '99'],
    ['150', -1, '99'],
    ['', 1, '1'],
  ] as const)('steps %j by %d to %j', (text, step, expected) => {
    expect(stepQuantity(text, step)).toBe(expected);
  });
});
