import { parseSwitches } from '../switches';

describe('parseSwitches', () => {
  it('injects no fault without parameters', () => {
    expect(parseSwitches('')).toMatchObject({
      isPermissionDenied: false,
      areImagesMissing: false,
      isStorageFull: false,
      writeFailureCount: 0,
      failingMethod: null,
      slowMethod: null,
    });
  });

  it.each([
    ['?permission=denied', { isPermissionDenied: true }],
    ['?missingImages=1', { areImagesMissing: true }],
    ['?storageFull=1', { isStorageFull: true }],
    ['?localeCurrency=eur', { localeCurrency: 'EUR' }],
    ['?writeFailureCount=4', { writeFailureCount: 4 }],
  ])('parses %s', (queryString, expectedSwitches) => {
    expect(parseSwitches(queryString)).toMatchObject(expectedSwitches);
  });

  it('rejects a count that is not an integer', () => {
    expect(() => parseSwitches('?writeFailureCount=many')).toThrow(
      'writeFailureCount must be a non-negative integer, received "many"',
    );
  });
});
