import { CURRENCIES, type Currency } from './currencies';
import { normalizeSearchText } from '../collection/search';
import { compareText } from '../utils/compareText';

const COMMON_CURRENCY_CODES = ['EUR', 'GBP', 'USD', 'JPY', 'CHF'];

/** Returns the currencies whose code, name or country contains `searchText`: `selectedCode` first, then the common ones, then by name. */
export function searchCurrencies(searchText: string, selectedCode: string): Currency[] {
  const words = normalizeSearchText(searchText).split(' ');
  const leadingCodes = [selectedCode, ...COMMON_CURRENCY_CODES];
  const getRank = ({ code }: Currency): number =>
    leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length;
  return CURRENCIES.filter(({ code, name, countries }) => {
    const searchableText = normalizeSearchText([code, name, ...countries].join(' '));
    return words.every((word) => searchableText.includes(word));
  }).sort((left, right) => getRank(left) - getRank(right) || compareText(left.name, right.name));
}
