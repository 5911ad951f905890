import { formatMoney, formatPriceInput, getCurrencySign } from '../formatMoney';

describe('formatMoney', () => {
  it.each([
    [129_905, 'USD', 'en-US', '$1,299.05'],
    [0, 'USD', 'en-US', '$0.00'],
    [89_000, 'JPY', 'en-US', '¥89,000'],
    [129_950, 'EUR', 'de-DE', '1.299,50\u00A0€'],
    [1250, 'KWD', 'en-US', 'KWD\u00A01.250'],
  ])('formats %d in %s, %s', (amountMinor, currency, languageTag, expected) => {
    expect(formatMoney(amountMinor, currency, languageTag)).toBe(expected);
  });

  it('uses the ISO 4217 digits where the platform default differs', () => {
    expect(formatMoney(1500, 'IQD', 'en-US')).toBe('IQD\u00A01.500');
  });

  it('keeps every digit of an amount above 2^53', () => {
    expect(formatMoney(29_699_999_702_999_999n, 'KWD', 'en-US')).toBe(
      'KWD\u00A029,699,999,702,999.999',
    );
  });
});

describe('formatPriceInput', () => {
  it('omits the currency sign', () => {
    expect(formatPriceInput(129_950, 'EUR', 'de-DE')).toBe('1.299,50');
  });

  it('returns an empty string for a null price', () => {
    expect(formatPriceInput(null, 'EUR', 'de-DE')).toBe('');
  });
});

describe('getCurrencySign', () => {
  it.each([
    ['USD', 'en-US', '$'],
    ['EUR', 'de-DE', '€'],
    ['DKK', 'da-DK', 'kr.'],
    ['KWD', 'en-US', 'KWD'],
    ['KWD', 'ar-KW', 'د.ك.'],
  ])('returns the sign of %s in %s', (currency, languageTag, expected) => {
    expect(getCurrencySign(currency, languageTag)).toBe(expected);
  });
});
