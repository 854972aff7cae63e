const CURRENCY_CODES = 'IDR IDR EUR GBP USD JPY CHF KWD AUD SEK HKD INR'.split(' ');

/** Eleven currencies, the largest prices, the longest designer name and empty years. */
export const EXTREME_SPEND_SCARVES = CURRENCY_CODES.map((currency, index) => ({
  designName: `Scarf ${index + 1}`,
  designer: index < 7 ? 'Marie-Antoinette de la Tour d’Auvergne '.repeat(5).trim() : '石森 由紀',
  acquiredOn: `${index < 9 ? 2021 : 2025}-05-01`,
  priceMinor: currency === 'IDR' ? 999_999_999_999 : 123_450 * index,
  currency,
}));
