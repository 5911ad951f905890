import { UserFacingError } from '../errors';
import { MAX_PRICE_MAJOR } from '../limits';
import { normalizeNumerals } from '../numerals';
import { getMinorUnitScale, getCurrency } from './currencies';
import { isSignOfAnyCurrency, isSignOfCurrency } from './currencySigns';
import { formatPriceInput } from './formatMoney';

const EXAMPLE_PRICE_MAJOR = 1299;

/** "19⁹⁹", which Unicode normalisation alone would turn into 1999. */
const SUPERSCRIPT_FRACTION = /(\d)([⁰¹²³⁴-⁹]+)/;
/** "249€95" */
const SIGN_AS_DECIMAL_MARK = /^([\d. ]*\d)([€$])(\d\d)$/;
/** "1 299,-", "1'299.–", "499:-", "1,299/-" */
const ZERO_FRACTION_DASH = /(\d) ?[.,:/]?[-=]+(?=\D*$)/;
const TAX_NOTE = /\(?(税込み?|inkl\.? mwst\.?|incl?\.? vat|ttc|iva incluido)\)?|\*+$/gi;
/** A full stop after a letter ends an abbreviation ("Rs.499"); any other starts a fraction ("$.99"). */
const PRICE_PARTS = /^(\D*?)((?:(?<![\p{L}\p{M}/])[.,])?\d(?:[\d.,' ]*\d)?)[.,]?(\D*)$/u;
/** Ungrouped, in thousands (1,234,567) or in lakhs (12,34,567), with one kind of separator. */
const INTEGER_PART = /^(\d*|[1-9]\d{0,2}([.,' ])(\d{3}\2)*\d{3}|[1-9]\d?,(\d\d,)+\d{3})$/;

function normalizePriceText(text: string): string {
  return normalizeNumerals(text.replace(SUPERSCRIPT_FRACTION, '$1.$2'))
    .replace(TAX_NOTE, '')
    .trim()
    .replace(SIGN_AS_DECIMAL_MARK, '$1,$3$2')
    .replace(ZERO_FRACTION_DASH, '$1');
}

function formatExample(currency: string, languageTag: string): string {
  const priceMinor = EXAMPLE_PRICE_MAJOR * getMinorUnitScale(currency);
  return formatPriceInput(priceMinor, currency, languageTag);
}

/** Returns the digits and separators in `text`, after checking the signs around them. */
function extractAmount(text: string, currency: string, languageTag: string): string {
  const [, prefix = '', amount, suffix = ''] = PRICE_PARTS.exec(text) ?? [];
  if (prefix.includes('-')) throw new UserFacingError("A price can't be negative");

  const unexpectedSign = [prefix.trim(), suffix.trim()].find(
    (sign) => sign !== '' && !isSignOfCurrency(sign, currency, languageTag),
  );
  if (unexpectedSign && isSignOfAnyCurrency(unexpectedSign)) {
    throw new UserFacingError(
      `Prices are in ${currency}, not ${unexpectedSign}. You can change that in Settings.`,
    );
  }
  if (unexpectedSign || !amount) {
    throw new UserFacingError(`Enter one number, like ${formatExample(currency, languageTag)}`);
  }
  return amount;
}

function getDecimalMark(languageTag: string): string {
  return normalizeNumerals((1.5).toLocaleString(languageTag)).charAt(1);
}

/** Splits `amount` at its decimal mark. Only the form "1.299" needs the locale to find the mark. */
function splitAmount(amount: string, digits: number, languageTag: string) {
  const [, integer = '', mark, fraction = ''] = /^(.*)([.,])(\d+)$/.exec(amount) ?? [];
  if (!mark || integer.includes(mark)) return { integer: amount, fraction: '' };

  const canBeDecimalMark = digits > 0 && mark === getDecimalMark(languageTag);
  const isGroupSeparator = INTEGER_PART.test(amount) && !canBeDecimalMark;
  return isGroupSeparator ? { integer: amount, fraction: '' } : { integer, fraction };
}

/**
 * Returns the minor units of a price written as shops print it, or `null` for blank `text`.
 * Throws a `UserFacingError` that names the cause if `text` is invalid or ambiguous.
 */
export function parsePrice(text: string, currency: string, languageTag: string): number | null {
  if (normalizeNumerals(text) === '') return null;

  const { digits } = getCurrency(currency);
  const amount = extractAmount(normalizePriceText(text), currency, languageTag);
  const { integer, fraction } = splitAmount(amount, digits, languageTag);
  const example = formatExample(currency, languageTag);
  if (!INTEGER_PART.test(integer)) {
    throw new UserFacingError(`Check the separators. Write it like ${example}`);
  }

  if (fraction.length > digits) {
    const limit = digits === 0 ? 'no' : `only ${digits}`;
    throw new UserFacingError(`${currency} has ${limit} decimal places. Write it like ${example}`);
  }

  const priceMinor = Number(integer.replace(/\D/g, '') + fraction.padEnd(digits, '0'));
  if (priceMinor > MAX_PRICE_MAJOR * getMinorUnitScale(currency)) {
    throw new UserFacingError(
      `The highest price is ${MAX_PRICE_MAJOR.toLocaleString(languageTag)}`,
    );
  }
  return priceMinor;
}
