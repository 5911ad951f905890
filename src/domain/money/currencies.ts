import { data as isoCurrencies } from 'currency-codes';
import { deburr, uniq } from 'es-toolkit';

export interface Currency {
  /** An ISO 4217 code. */
  readonly code: string;
  readonly name: string;
  /** The number of decimal places: 0 for JPY, 2 for USD, 3 for KWD. */
  readonly digits: number;
  readonly countries: readonly string[];
}

const FALLBACK_CURRENCY_CODE = 'USD';

/** ISO 4217 also lists funds, metals and units of account, in which no shop sets a price. */
const NON_SPENDABLE_CODES = new Set([
  ...['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'CUC', 'MXV', 'USN', 'UYI', 'UYW', 'VED'],
  ...['XAG', 'XAU', 'XBA', 'XBB', 'XBC', 'XBD', 'XDR', 'XPD', 'XPT', 'XSU', 'XTS', 'XUA', 'XXX'],
]);

const CURRENCIES: readonly Currency[] = isoCurrencies
  .filter(({ code }) => !NON_SPENDABLE_CODES.has(code))
  .map(({ code, currency, digits, countries }) => ({
    code,
    name: currency.trim(),
    digits,
    countries,
  }));

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = CURRENCIES_BY_CODE.get(code);
  if (!currency) throw new Error(`code must be a spendable ISO 4217 code, received "${code}"`);
  return currency;
}

/** Returns the locale's currency code, or USD if the locale has none that the app supports. */
export function resolveDefaultCurrency(localeCurrencyCode: string | null): string {
  return localeCurrencyCode !== null && isCurrencyCode(localeCurrencyCode)
    ? localeCurrencyCode
    : FALLBACK_CURRENCY_CODE;
}

function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKC')).trim().toLowerCase();
}

/** Returns the matches by code, then by name, then by country. A blank `query` matches all. */
export function searchCurrencies(query: string): Currency[] {
  const prefix = normalizeSearchText(query);
  const hasWordWithPrefix = (text: string) =>
    ` ${normalizeSearchText(text)}`.includes(` ${prefix}`);
  const codeMatches = CURRENCIES.filter(({ code }) => hasWordWithPrefix(code));
  const nameMatches = CURRENCIES.filter(({ name }) => hasWordWithPrefix(name));
  const countryMatches = CURRENCIES.filter(({ countries }) => countries.some(hasWordWithPrefix));
  return uniq([...codeMatches, ...nameMatches, ...countryMatches]);
}
