import { mapValues } from 'es-toolkit';

/** Matches an object whose listed numbers are each within 0.005 of `expected`. */
export function matchCloseValues(expected: Record<string, number>) {
  return expect.objectContaining(mapValues(expected, (value) => expect.closeTo(value)));
}
