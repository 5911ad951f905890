import { clamp } from 'es-toolkit';

import { UserFacingError } from '../errors';
import { MAX_QUANTITY, MIN_QUANTITY } from '../limits';
import { normalizeNumerals } from '../numerals';

/** Returns the whole number in `text`, or 0 if `text` is anything else. */
export function readWholeNumber(text: string): number {
  const digits = normalizeNumerals(text);
  return /^\d+$/.test(digits) ? Number(digits) : 0;
}

/** Throws a `UserFacingError` unless `text` is a whole number within the quantity limits. */
export function parseQuantity(text: string): number {
  const quantity = readWholeNumber(text);
  if (quantity < MIN_QUANTITY || quantity > MAX_QUANTITY) {
    throw new UserFacingError(`Enter a whole number, ${MIN_QUANTITY}–${MAX_QUANTITY}`);
  }
  return quantity;
}

/** Returns the text of the quantity field after one step. The result is always valid. */
export function stepQuantity(text: string, step: 1 | -1): string {
  return String(clamp(readWholeNumber(text) + step, MIN_QUANTITY, MAX_QUANTITY));
}
