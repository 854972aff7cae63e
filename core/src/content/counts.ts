const countFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return countFormat.format(value);
}

/** Formats `count` with its noun, such as "1 row" or "5,000 rows". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatScarfCount(count: number): string {
  return formatCount(count, 'scarf', 'scarves');
}

/** Formats a zero-based `index`, such as "3 of 16". */
export function formatPosition(index: number, count: number): string {
  return `${formatNumber(index + 1)} of ${formatNumber(count)}`;
}
