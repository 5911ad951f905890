import { calculateStoredImageSize } from '../imageSize';

describe('calculateStoredImageSize', () => {
  it.each([
    [7218, 7973, 3708, 4096],
    [842, 569, 842, 569],
    [4096, 4096, 4096, 4096],
    [1, 1, 1, 1],
    [8000, 20, 4096, 10],
    [1, 20_000, 1, 4096],
  ])('maps %d×%d to %d×%d', (width, height, expectedWidth, expectedHeight) => {
    expect(calculateStoredImageSize({ width, height })).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });
});
