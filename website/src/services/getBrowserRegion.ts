import type { Region } from '@silkfold/core/services';

// Browsers do not report a currency. Any other region starts with core's default, the euro.
const CURRENCY_BY_REGION: Readonly<Record<string, string>> = Object.fromEntries(
  'AED AUD BRL CAD CHF CNY CZK DKK GBP HKD HUF IDR ILS INR JPY KRW KWD MXN MYR NOK NZD PHP PLN QAR RON RUB SAR SEK SGD THB TRY TWD UAH USD VND ZAR'
    .split(' ')
    // A national currency's ISO 4217 code starts with its country's ISO 3166 code.
    .map((currencyCode) => [currencyCode.slice(0, 2), currencyCode]),
);

export function getBrowserRegion(): Region {
  const { locale } = new Intl.NumberFormat().resolvedOptions();
  const regionCode = new Intl.Locale(locale).maximize().region ?? null;
  return { locale, regionCode, currencyCode: CURRENCY_BY_REGION[regionCode ?? ''] ?? null };
}
