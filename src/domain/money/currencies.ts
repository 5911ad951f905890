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

/** Names and signs that people search for, and that the ISO 4217 list lacks. */
const ALIASES_BY_CODE: Record<string, string[]> = {
  CNY: ['Chinese yuan', 'RMB', '¥'],
  EUR: ['€'],
  GBP: ['British pound', 'UK', 'Great Britain', 'England', '£'],
  HUF: ['Hungarian forint'],
  IDR: ['Indonesian rupiah'],
  INR: ['₹'],
  JPY: ['Japanese yen', '¥', '円'],
  KRW: ['South Korean won', '₩'],
  PLN: ['Polish zloty'],
  THB: ['Thai baht'],
  UAH: ['Ukrainian hryvnia'],
  USD: ['American dollar', 'USA', '$'],
  VND: ['Vietnamese dong'],
  ZAR: ['South African rand'],
};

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

/** Returns the number of minor units in one major unit of `code`. */
export function getMinorUnitScale(code: string): number {
  return 10 ** getCurrency(code).digits;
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

/** Returns the matches by code, then by alias, name and country. A blank `query` matches all. */
export function searchCurrencies(query: string): Currency[] {
  // A plural such as "euros" matches its singular.
  const prefix = normalizeSearchText(query).replace(/(.{3})s$/, '$1');
  const hasWordWithPrefix = (text: string) =>
    ` ${normalizeSearchText(text)}`.includes(` ${prefix}`);
  const codeMatches = CURRENCIES.filter(({ code }) => hasWordWithPrefix(code));
  const aliasMatches = CURRENCIES.filter(({ code }) =>
    ALIASES_BY_CODE[code]?.some(hasWordWithPrefix),
  );
  const nameMatches = CURRENCIES.filter(({ name }) => hasWordWithPrefix(name));
  const countryMatches = CURRENCIES.filter(({ countries }) => countries.some(hasWordWithPrefix));
  return uniq([...codeMatches, ...aliasMatches, ...nameMatches, ...countryMatches]);
}
