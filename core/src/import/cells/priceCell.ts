import { isCurrencyCode } from '../../scarf/currencies';
import { parsePrice } from '../../scarf/money';
import { normalizeDigits } from '../../utils/normalizeDigits';

const CURRENCY_BY_SIGN = new Map(
  Object.entries({
    '€': 'EUR',
    EURO: 'EUR',
    EUROS: 'EUR',
    '£': 'GBP',
    $: 'USD',
    US$: 'USD',
    $US: 'USD',
    A$: 'AUD',
    AU$: 'AUD',
    C$: 'CAD',
    CA$: 'CAD',
    HK$: 'HKD',
    NZ$: 'NZD',
    S$: 'SGD',
    R$: 'BRL',
    '¥': 'JPY',
    'JP¥': 'JPY',
    円: 'JPY',
    YEN: 'JPY',
    'CN¥': 'CNY',
    '₩': 'KRW',
    '₹': 'INR',
    ZŁ: 'PLN',
  }),
);
// A sign that several currencies share means the expected currency when that is one of them.
const CURRENCIES_BY_SHARED_SIGN = new Map([
  ['$', ['AUD', 'CAD', 'HKD', 'MXN', 'NZD', 'SGD', 'TWD', 'ARS', 'CLP', 'COP']],
  ['¥', ['CNY']],
  ['KR', ['DKK', 'ISK', 'NOK', 'SEK']],
  ['FR', ['CHF']],
  // Japanese and Korean Windows store their currency sign as a backslash.
  ['\\', ['JPY', 'KRW']],
]);
const MAX_PRICE_LENGTH = 40;
const PRICE_PATTERN = /^(\D*?)((?:\B[.,])?\d(?:.*\d)?)(?:[.,][-–]+)?(\D*)$/;

export interface PriceOptions {
  /** Applies to an amount without a sign; null when such an amount cannot be read. */
  currency: string | null;
  /** Decides whether "1.250" is grouped. */
  locale: string;
}

export function parseCurrencyCell(text: string, expectedCurrency: string | null): string | null {
  const sign = text.normalize('NFKC').toUpperCase().replace(/[\s.]/g, '');
  const code = sign.replace(/[$€£¥()]/g, '');
  if (isCurrencyCode(code)) return code;
  const sharedCurrencies = CURRENCIES_BY_SHARED_SIGN.get(sign) ?? [];
  return (
    sharedCurrencies.find((currency) => currency === expectedCurrency) ??
    CURRENCY_BY_SIGN.get(sign) ??
    null
  );
}

/** Returns the currency in a header such as "Price (€)" or "cost_usd". */
export function findHeaderCurrency(header: string, expectedCurrency: string): string | null {
  const words = header
    // ALL is also a currency code.
    .replace(/\ball[ -]in/i, '')
    .replace(/[€£円]/, ' $& ')
    .split(/[\s()（）[\]_,/-]+/);
  return words.map((word) => parseCurrencyCell(word, expectedCurrency)).find(Boolean) ?? null;
}

export function parsePriceCell(
  text: string,
  options: PriceOptions,
): { priceMinor: number; currency: string } | null {
  if (text.length > MAX_PRICE_LENGTH) return null;
  const [, prefix = '', amount = '', suffix = ''] = PRICE_PATTERN.exec(normalizeDigits(text)) ?? [];
  const sign = (prefix + suffix).trim();
  const currency = sign === '' ? options.currency : parseCurrencyCell(sign, options.currency);
  if (currency === null) return null;
  // Number formats pad decimals, even for a currency that has none. Three zeros may be a group.
  const unpaddedAmount = amount.replace(/([.,]\d{2})0{2,}$/, '$1');
  const priceMinor =
    parsePrice(unpaddedAmount, currency, options.locale) ??
    parsePrice(unpaddedAmount.replace(/[.,]0{1,2}$/, ''), currency, options.locale);
  return priceMinor === null ? null : { priceMinor, currency };
}

/** Returns a locale with the decimal mark that `values` agree on, or else `userLocale`. */
export function detectPriceLocale(values: readonly string[], userLocale: string): string {
  const hasDecimalComma = values.some((value) => /\d,\d{1,2}\D*$/.test(value));
  const hasDecimalPoint = values.some((value) => /\d\.\d{1,2}\D*$/.test(value));
  if (hasDecimalComma === hasDecimalPoint) return userLocale;
  return hasDecimalComma ? 'de-DE' : 'en-GB';
}

/** Returns whether `text` is an amount with no sign, or with one that several currencies share. */
export function lacksDefiniteCurrency(text: string): boolean {
  const sign = text.replace(/[\d\s.,'’–-]/g, '').toUpperCase();
  return /\d/.test(text) && (sign === '' || CURRENCIES_BY_SHARED_SIGN.has(sign));
}
