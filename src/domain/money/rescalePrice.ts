import { getCurrency } from './currencies';

/**
 * Returns the same major amount in the minor units of `toCurrency`, rounded half up if that
 * currency has fewer decimal places. No exchange rate is applied.
 */
export function rescalePrice(priceMinor: number, fromCurrency: string, toCurrency: string): number {
  const addedDigits = getCurrency(toCurrency).digits - getCurrency(fromCurrency).digits;
  return addedDigits >= 0
    ? priceMinor * 10 ** addedDigits
    : Math.round(priceMinor / 10 ** -addedDigits);
}

export function isPriceRounded(priceMinor: number, fromCurrency: string, toCurrency: string) {
  const rescaledPrice = rescalePrice(priceMinor, fromCurrency, toCurrency);
  return rescalePrice(rescaledPrice, toCurrency, fromCurrency) !== priceMinor;
}
