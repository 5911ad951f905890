import { getCurrency, isCurrencyCode } from './currencies';
import { getCurrencySign } from './formatMoney';

/** Signs shared by every currency whose ISO name contains the key. */
const SIGNS_BY_UNIT: Record<string, readonly string[]> = {
  Dollar: ['$'],
  Franc: ['F', 'Fr', 'Frs'],
  Krona: ['kr', 'kronor'],
  Krone: ['kr', 'kroner'],
  Peso: ['$'],
  Pound: ['£'],
  Rupee: ['Rs', 'रु', 'रू'],
  Shilling: ['Sh', 'Shs'],
};

/** What shops print besides the ISO code, the unit's name and the signs that `Intl` reports. */
const SIGNS_BY_CODE: Record<string, readonly string[]> = {
  AED: ['Dh', 'Dhs', 'د.إ', 'درهم'],
  AMD: ['֏'],
  AUD: ['AU$'],
  AZN: ['₼'],
  BAM: ['KM'],
  BDT: ['৳', 'Tk'],
  BGN: ['лв'],
  BHD: ['BD', 'د.ب'],
  BOB: ['Bs'],
  BRL: ['R$', 'reais'],
  CAD: ['C$', 'CDN$', '$CA'],
  CHF: ['SFr', 'Franken'],
  CNY: ['¥', '元', 'RMB'],
  CRC: ['₡'],
  CVE: ['$', 'Esc'],
  CZK: ['Kč', 'Kc'],
  DOP: ['RD$'],
  DZD: ['DA', 'د.ج'],
  EGP: ['E£', 'LE', 'ج.م', 'جنيه'],
  GEL: ['₾'],
  GHS: ['₵', 'GH₵'],
  GTQ: ['Q'],
  HUF: ['Ft'],
  IDR: ['Rp'],
  ILS: ['NIS', 'ש"ח', 'ש״ח'],
  JOD: ['JD', 'د.أ'],
  JPY: ['¥', '円'],
  KES: ['KSh'],
  KRW: ['원'],
  KWD: ['KD', 'د.ك'],
  KZT: ['₸', 'тг'],
  MAD: ['DH', 'Dhs', 'د.م', 'درهم'],
  MYR: ['RM'],
  NGN: ['₦'],
  OMR: ['RO', 'ر.ع'],
  PEN: ['S/'],
  PHP: ['₱', 'P'],
  PLN: ['zł', 'zl'],
  PYG: ['₲', 'Gs'],
  QAR: ['QR', 'ر.ق'],
  RON: ['lei'],
  RSD: ['din', 'дин'],
  RUB: ['₽', 'р', 'руб'],
  SAR: ['SR', 'ر.س', 'ريال'],
  SGD: ['S$'],
  THB: ['฿', 'บาท'],
  TND: ['DT', 'د.ت'],
  TRY: ['₺', 'TL'],
  TWD: ['NT', '元'],
  UAH: ['₴', 'грн'],
  USD: ['US$', '$US'],
  UYU: ['$U'],
  VND: ['₫', 'đ', 'VNĐ'],
  XAF: ['FCFA', 'CFA'],
  XOF: ['FCFA', 'CFA'],
  ZAR: ['R'],
};

function includesSign(signs: readonly string[], sign: string): boolean {
  const normalizeSign = (text: string) =>
    text.normalize('NFKC').replace(/[.\s]/g, '').toLowerCase();
  return signs.map(normalizeSign).includes(normalizeSign(sign));
}

export function isSignOfCurrency(sign: string, currency: string, languageTag: string): boolean {
  const nameWords = getCurrency(currency).name.split(' ');
  const signs = [
    getCurrencySign(currency, languageTag),
    getCurrencySign(currency, 'en'),
    ...(SIGNS_BY_CODE[currency] ?? []),
    ...nameWords.flatMap((word) => [word, `${word}s`, ...(SIGNS_BY_UNIT[word] ?? [])]),
  ];
  const signsWithCode = signs.flatMap((text) => [currency + text, text + currency]);
  return includesSign([currency, ...signs, ...signsWithCode], sign);
}

export function isSignOfAnyCurrency(sign: string): boolean {
  const signs = [...Object.values(SIGNS_BY_UNIT), ...Object.values(SIGNS_BY_CODE)].flat();
  return (
    /^[A-Z]{0,3}\p{Sc}$/u.test(sign) ||
    isCurrencyCode(sign.toUpperCase()) ||
    includesSign(signs, sign)
  );
}
