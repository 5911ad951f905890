import { getCurrency, resolveDefaultCurrency, searchCurrencies } from '../currencies';

function searchCodes(query: string) {
  return searchCurrencies(query).map(({ code }) => code);
}

describe('getCurrency', () => {
  it.each([
    ['JPY', 0],
    ['USD', 2],
    ['KWD', 3],
  ])('returns the digits of %s', (code, expectedDigits) => {
    expect(getCurrency(code).digits).toBe(expectedDigits);
  });

  it('throws for an unknown code', () => {
    expect(() => getCurrency('ZZZ')).toThrow('received "ZZZ"');
  });
});

describe('searchCurrencies', () => {
  it.each([
    [' jpy ', 'JPY'],
    ['ＪＰＹ', 'JPY'],
    ['swiss fr', 'CHF'],
    ['złoty', 'PLN'],
    ['germany', 'EUR'],
  ])('matches %j to %s', (query, expectedCode) => {
    expect(searchCodes(query)).toEqual([expectedCode]);
  });

  it.each([
    ['japanese yen', 'JPY'],
    ['euros', 'EUR'],
    ['dollars', 'USD'],
    ['uk', 'GBP'],
    ['£', 'GBP'],
    ['korean won', 'KRW'],
  ])('ranks the common name %j first as %s', (query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });

  it('ranks a match by code above a match by name or country', () => {
    expect(searchCodes('mad')).toEqual(['MAD', 'MGA']);
  });

  it.each(['XAU', 'XXX', 'XTS', 'USN', 'CLF'])('omits the non-spendable code %s', (code) => {
    expect(searchCodes('')).not.toContain(code);
  });
});

describe('resolveDefaultCurrency', () => {
  it.each([
    ['EUR', 'EUR'],
    [null, 'USD'],
    ['XXX', 'USD'],
  ])('resolves the locale currency %s to %s', (localeCurrencyCode, expected) => {
    expect(resolveDefaultCurrency(localeCurrencyCode)).toBe(expected);
  });
});
