import { getMinorUnitScale, getCurrency } from './currencies';

const LAST_DIGIT_RUN = /\p{Nd}+(?=\P{Nd}*$)/u;

/** Hermes builds each formatter through the platform, which is too slow to repeat per list row. */
const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter(style: 'currency' | 'decimal', currency: string, languageTag: string) {
  const cacheKey = `${style} ${currency} ${languageTag}`;
  const cachedFormatter = formatterCache.get(cacheKey);
  if (cachedFormatter) return cachedFormatter;

  // iOS and Android disagree on the default digits of some currencies.
  const { digits } = getCurrency(currency);
  const formatter = new Intl.NumberFormat(languageTag, {
    style,
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Returns `amountMinor` with its currency sign, such as "$1,299.50". */
export function formatMoney(
  amountMinor: number | bigint,
  currency: string,
  languageTag: string,
): string {
  const formatter = getFormatter('currency', currency, languageTag);
  const scale = getMinorUnitScale(currency);
  const majorUnits = Number(BigInt(amountMinor) / BigInt(scale));
  const minorUnits = Number(BigInt(amountMinor) % BigInt(scale));
  if (minorUnits === 0) return formatter.format(majorUnits);

  // Hermes formats only doubles, which cannot hold all 17 digits of the largest totals.
  const [fractionDigits = ''] = LAST_DIGIT_RUN.exec(formatter.format(minorUnits / scale)) ?? [];
  return formatter.format(majorUnits).replace(LAST_DIGIT_RUN, fractionDigits);
}

/** Returns the text of the price field for `priceMinor`, such as "1,299.50". */
export function formatPriceInput(
  priceMinor: number | null,
  currency: string,
  languageTag: string,
): string {
  if (priceMinor === null) return '';
  const priceMajor = priceMinor / getMinorUnitScale(currency);
  return getFormatter('decimal', currency, languageTag).format(priceMajor);
}

/** Returns the sign that the locale writes for `currency`, such as "$", "zł" or "CHF". */
export function getCurrencySign(currency: string, languageTag: string): string {
  return formatMoney(0, currency, languageTag)
    .replace(/\p{Nd}(.*\p{Nd})?|\p{Cf}/gu, '')
    .trim();
}
