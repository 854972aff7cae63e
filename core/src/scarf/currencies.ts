import { data as isoCurrencies } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  countries: readonly string[];
}

// ISO 4217 also lists funds, metals and test codes, in which nothing is sold.
const NON_TENDER_CODE_PATTERN = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES: readonly Currency[] = isoCurrencies
  .filter(({ code }) => !NON_TENDER_CODE_PATTERN.test(code))
  .map(({ code, currency, countries }) => ({ code, name: currency, countries }));

const exponentByCode = new Map(isoCurrencies.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(code: string): boolean {
  return exponentByCode.has(code) && !NON_TENDER_CODE_PATTERN.test(code);
}

/** Returns the ISO 4217 exponent of `currency`: 2 for EUR, 0 for JPY, 3 for KWD. */
export function getCurrencyExponent(currency: string): number {
  return exponentByCode.get(currency) ?? 2;
}
