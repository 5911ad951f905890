import * as fc from 'fast-check';

import { MAX_PRICE_MAJOR } from '../../limits';
import { searchCurrencies } from '../currencies';
import { formatMoney, formatPriceInput } from '../formatMoney';
import { parsePrice } from '../parsePrice';

describe('parsePrice', () => {
  it.each([
    ['89,000', 'JPY', 'ja-JP', 89_000],
    ['89000', 'JPY', 'ja-JP', 89_000],
    ['89,000', 'JPY', 'de-DE', 89_000],
    ['89,000', 'USD', 'en-US', 8_900_000],
    ['19.99', 'USD', 'en-US', 1999],
    ['19,99', 'USD', 'en-US', 1999],
    ['19.', 'USD', 'en-US', 1900],
    ['.99', 'USD', 'en-US', 99],
    ['0', 'USD', 'en-US', 0],
    ['99,999,999', 'USD', 'en-US', 9_999_999_900],
    ['249,95', 'EUR', 'de-DE', 24_995],
    ['19.99', 'EUR', 'de-DE', 1999],
    ['1.299,50', 'EUR', 'de-DE', 129_950],
    ['1.299,50', 'EUR', 'en-US', 129_950],
    ['1.299', 'EUR', 'de-DE', 129_900],
    ['1\u202F299,50', 'EUR', 'fr-FR', 129_950],
    ['1.250', 'KWD', 'en-US', 1250],
    ['1,250', 'KWD', 'en-US', 1_250_000],
    ['0.250', 'KWD', 'de-DE', 250],
    ['1,23,456.50', 'INR', 'en-IN', 12_345_650],
  ])('reads the separators of %j in %s, %s', (text, currency, languageTag, expected) => {
    expect(parsePrice(text, currency, languageTag)).toBe(expected);
  });

  it.each([
    ['¥89,000', 'JPY', 'ja-JP', 89_000],
    ['89,000円（税込）', 'JPY', 'ja-JP', 89_000],
    [' $1,299.5 ', 'USD', 'en-US', 129_950],
    ['$.99', 'USD', 'en-US', 99],
    ['$19⁹⁹', 'USD', 'en-US', 1999],
    ['US $24.99', 'USD', 'en-US', 2499],
    ['$24.99 CAD', 'CAD', 'en-US', 2499],
    ['40 euros', 'EUR', 'en-IE', 4000],
    ['1.299,00 €*', 'EUR', 'de-DE', 129_900],
    ['1.299,– € inkl. MwSt.', 'EUR', 'de-DE', 129_900],
    ['1 249€95', 'EUR', 'fr-FR', 124_995],
    ["CHF 1'299.–", 'CHF', 'de-CH', 129_900],
    ['Fr. 1’299.90', 'CHF', 'de-CH', 129_990],
    ['1 299,-', 'NOK', 'nb-NO', 129_900],
    ['1 299:-', 'SEK', 'sv-SE', 129_900],
    ['1 299 kr', 'SEK', 'en-US', 129_900],
    ['kr. 1.299,95', 'DKK', 'da-DK', 129_995],
    ['1 299,99 zł', 'PLN', 'pl-PL', 129_999],
    ['12 990,- Kč', 'CZK', 'cs-CZ', 1_299_000],
    ['R$ 1.299,90', 'BRL', 'pt-BR', 129_990],
    ['S/.499', 'PEN', 'es-PE', 49_900],
    ['$89.990', 'CLP', 'es-CL', 89_990],
    ['Rs.499', 'INR', 'en-IN', 49_900],
    ['₹1,29,999/-', 'INR', 'en-IN', 12_999_900],
    ['Rp1.299.000', 'IDR', 'en-US', 129_900_000],
    ['129,000원', 'KRW', 'ko-KR', 129_000],
  ])('accepts the shop notation %j in %s, %s', (text, currency, languageTag, expected) => {
    expect(parsePrice(text, currency, languageTag)).toBe(expected);
  });

  it.each([
    ['８９，０００', 'JPY', 'ja-JP', 89_000],
    ['١٬٢٩٩٫٥٠ ر.س', 'SAR', 'ar-SA', 129_950],
    ['۱۲۹۹', 'USD', 'en-US', 129_900],
    ['১,২৯৯', 'BDT', 'bn-BD', 129_900],
  ])('reads the non-ASCII digits of %j in %s, %s', (text, currency, languageTag, expected) => {
    expect(parsePrice(text, currency, languageTag)).toBe(expected);
  });

  it.each(['', '  '])('returns null for the blank text %j', (text) => {
    expect(parsePrice(text, 'USD', 'en-US')).toBeNull();
  });

  it.each([
    ['-5', "A price can't be negative"],
    ['−$5', "A price can't be negative"],
    ['abc', 'Enter one number, like 1,299.00'],
    ['$', 'Enter one number'],
    ['1e5', 'Enter one number'],
    ['2k', 'Enter one number'],
    ['100-200', 'Enter one number'],
    ['from $199', 'Enter one number'],
    ['$199 $149', 'Enter one number'],
    ['$199 $99', 'Enter one number'],
    ['12.345', 'USD has only 2 decimal places'],
    ['89.000', 'USD has only 2 decimal places'],
    ['1,2,3', 'Check the separators'],
    ['19 99', 'Check the separators'],
    ['100000000', 'The highest price is 99,999,999'],
    ['99,999,999.01', 'The highest price is 99,999,999'],
    ['€20', 'Prices are in USD, not €'],
    ['R$ 20', 'Prices are in USD, not R$'],
    ['20 kr', 'Prices are in USD, not kr'],
    ['20 gbp', 'Prices are in USD, not gbp'],
  ])('rejects %j in USD, en-US with %j', (text, expectedMessage) => {
    expect(() => parsePrice(text, 'USD', 'en-US')).toThrow(expectedMessage);
  });

  it.each([
    ['19.99', 'JPY has no decimal places'],
    ['89,00', 'JPY has no decimal places'],
    ['8.9万円', 'Enter one number, like 1,299'],
  ])('rejects %j in JPY, ja-JP with %j', (text, expectedMessage) => {
    expect(() => parsePrice(text, 'JPY', 'ja-JP')).toThrow(expectedMessage);
  });
});

describe.each([
  ['formatPriceInput', formatPriceInput],
  ['formatMoney', formatMoney],
])('parsePrice as the inverse of %s', (_name, formatPrice) => {
  const languageTags = 'en-US en-IN de-DE de-CH fr-FR es-ES sv-SE ja-JP ar-EG fa-IR bn-BD';

  it.each(languageTags.split(' '))('restores any price in every currency in %s', (languageTag) => {
    for (const { code, digits } of searchCurrencies('')) {
      const prices = fc.oneof(
        fc.nat(9999),
        fc.nat(9_999_999),
        fc.integer({ min: 0, max: MAX_PRICE_MAJOR * 10 ** digits }),
      );
      const property = fc.property(prices, (priceMinor) => {
        const text = formatPrice(priceMinor, code, languageTag);

        expect(parsePrice(text, code, languageTag)).toBe(priceMinor);
      });

      fc.assert(property, { seed: 4217, numRuns: 8 });
    }
  });
});
