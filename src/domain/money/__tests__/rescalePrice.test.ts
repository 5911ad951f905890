import { rescalePrice } from '../rescalePrice';

describe('rescalePrice', () => {
  it.each([
    [89_000, 'JPY', 'USD', 8_900_000],
    [8_900_000, 'USD', 'JPY', 89_000],
    [1999, 'USD', 'EUR', 1999],
    [99_999_999, 'JPY', 'KWD', 99_999_999_000],
  ])('keeps the major amount of %d from %s to %s', (priceMinor, from, to, expected) => {
    expect(rescalePrice(priceMinor, from, to)).toBe(expected);
  });

  it.each([
    [1949, 'USD', 'JPY', 19],
    [1950, 'USD', 'JPY', 20],
    [1005, 'KWD', 'USD', 101],
  ])('rounds %d half up from %s to %s', (priceMinor, from, to, expected) => {
    expect(rescalePrice(priceMinor, from, to)).toBe(expected);
  });
});
