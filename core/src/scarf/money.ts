import { getCurrencyExponent } from './currencies';
import { MAX_PRICE_MINOR } from './fields';
import { memoizeByText } from '../utils/memoize';
import { normalizeDigits } from '../utils/normalizeDigits';

const AMOUNT_PATTERN = /^([\d., ]*?)(?:([.,])(\d{0,2}))?$/;
// Inner groups have 2 digits in Indian notation (1,25,000).
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., ])(?:\d{2,3}\1)*\d{3}$/;

const getCurrencyFormat = memoizeByText((currency: string, locale: string) => {
  const digitCount = getCurrencyExponent(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
});

// Hermes on iOS has no NumberFormat.formatToParts, so the marks are read from a formatted sample.
const getNumberMarks = memoizeByText((locale: string) => {
  const marks = normalizeDigits(new Intl.NumberFormat(locale).format(12345.5)).replace(/\d/g, '');
  return { groupMark: marks.slice(0, -1), decimalMark: marks.slice(-1) };
});

/** Returns how many decimals a price in `currency` may be entered with. */
export function getMaxPriceDecimals(currency: string): number {
  return Math.min(2, getCurrencyExponent(currency));
}

/** Returns `text` in minor units of `currency`, or null when it is invalid or ambiguous in `locale`. */
export function parsePrice(text: string, currency: string, locale: string): number | null {
  const amountText = normalizeDigits(text.replace(getCurrencySymbol(currency, locale), currency))
    // A sign between digits stands for the decimal mark, as in the French "120€50".
    .replace(new RegExp(`(\\d)\\s?${currency}\\s?(\\d{2})\\s*$`), '$1.$2')
    .replace(currency, ' ')
    .trim()
    .replace(/[\s'’]/g, ' ');
  const match = AMOUNT_PATTERN.exec(amountText);
  if (!match || !/\d/.test(amountText)) return null;

  const [, integerText = '', decimalMark = null, decimals = ''] = match;
  if (decimals.length > getMaxPriceDecimals(currency)) return null;
  if (!isValidIntegerText(integerText, decimalMark, locale)) return null;

  const priceMinor = Number(
    integerText.replace(/\D/g, '') + decimals.padEnd(getCurrencyExponent(currency), '0'),
  );
  return priceMinor <= MAX_PRICE_MINOR ? priceMinor : null;
}

function isValidIntegerText(
  integerText: string,
  decimalMark: string | null,
  locale: string,
): boolean {
  if (/^\d*$/.test(integerText)) return true;
  const groupMark = GROUPED_INTEGER_PATTERN.exec(integerText)?.[1];
  if (groupMark === undefined || groupMark === decimalMark) return false;
  const couldBeDecimalMark = decimalMark === null && /^\d+[.,]\d{3}$/.test(integerText);
  return !couldBeDecimalMark || groupMark === getNumberMarks(locale).groupMark;
}

/** Formats a price for display, such as "€1,805.00". */
export function formatPrice(priceMinor: number, currency: string, locale: string): string {
  return getCurrencyFormat(currency, locale).format(
    priceMinor / 10 ** getCurrencyExponent(currency),
  );
}

/** Formats a price as an ungrouped decimal that parsePrice accepts, such as "1805.00". */
export function formatPriceInput(priceMinor: number, currency: string, locale: string): string {
  const amount = priceMinor / 10 ** getCurrencyExponent(currency);
  return amount
    .toFixed(getMaxPriceDecimals(currency))
    .replace('.', getNumberMarks(locale).decimalMark);
}

/** Returns the sign that `locale` writes for `currency`, such as "€" or "US$"; the code if it has none. */
export const getCurrencySymbol = memoizeByText((currency: string, locale: string): string =>
  formatPrice(0, currency, locale)
    .replace(/\p{Nd}+(.\p{Nd}+)?/u, '')
    .trim(),
);
