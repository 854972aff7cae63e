import fc from 'fast-check';

import { parsePrice } from '..';
import { formatPrice, formatPriceInput, getCurrencySymbol } from './money';

describe('parsePrice', () => {
  it.each([
    ['48000', 'JPY', 'en-GB', 48000],
    ['95.12', 'KWD', 'en-GB', 95120],
    ['19.99', 'EUR', 'en-GB', 1999],
    ['19,9', 'EUR', 'en-GB', 1990],
    ['0', 'EUR', 'en-GB', 0],
    ['.5', 'EUR', 'en-GB', 50],
    ['12.', 'EUR', 'en-GB', 1200],
    [' €285 ', 'EUR', 'en-GB', 28500],
    ['285 EUR', 'EUR', 'en-GB', 28500],
    ['1,250', 'GBP', 'en-GB', 125000],
    ['1.250', 'EUR', 'de-DE', 125000],
    ['1.250,50', 'EUR', 'de-DE', 125050],
    ['1.250,50', 'EUR', 'en-GB', 125050],
    ['1.250.000', 'JPY', 'en-GB', 1250000],
    ['1\u202f250,50', 'EUR', 'fr-FR', 125050],
    ['120€50', 'EUR', 'fr-FR', 12050],
    ['1’250.50', 'CHF', 'de-CH', 125050],
    ['1,25,000', 'INR', 'en-IN', 12500000],
    ['４８０００', 'JPY', 'ja-JP', 48000],
    ['٩٥٫١٢', 'KWD', 'ar-KW', 95120],
  ])('parses "%s" %s in %s as %d', (text, currency, locale, expected) => {
    expect(parsePrice(text, currency, locale)).toBe(expected);
  });

  it.each([
    '12.345',
    '-5',
    'abc',
    '',
    '.',
    '1,2,3',
    '1.250.50',
    '0,125',
    '1e3',
    '£5',
    '12€5',
    '9'.repeat(20),
  ])('returns null for "%s" EUR in en-GB', (text) => {
    expect(parsePrice(text, 'EUR', 'en-GB')).toBeNull();
  });

  it('returns null for decimals in a currency that has none', () => {
    expect(parsePrice('480.5', 'JPY', 'en-GB')).toBeNull();
  });

  it('returns null for a single comma before 3 digits in a locale that groups with a point', () => {
    expect(parsePrice('1,250', 'EUR', 'de-DE')).toBeNull();
  });

  it('returns the original amount for any output of formatPriceInput', () => {
    const property = fc.property(
      fc.nat().map((amount) => amount * 10),
      fc.constantFrom('EUR', 'JPY', 'KWD', 'CVE'),
      fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'ar-EG', 'hi-IN'),
      (priceMinor, currency, locale) => {
        expect(parsePrice(formatPriceInput(priceMinor, currency, locale), currency, locale)).toBe(
          priceMinor,
        );
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

it.each([
  [180500, 'EUR', '€1,805.00'],
  [26000, 'USD', 'US$260.00'],
  [32000, 'JPY', 'JP¥32,000'],
])('formats %d %s as %s', (priceMinor, currency, expected) => {
  expect(formatPrice(priceMinor, currency, 'en-GB')).toBe(expected);
});

it('returns the currency symbol of a locale that writes it after the amount', () => {
  expect(getCurrencySymbol('EUR', 'de-DE')).toBe('€');
});
