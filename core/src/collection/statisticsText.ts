import type { CollectionStatistics, YearCount } from './statistics';
import { getMaxCount } from './statisticsBreakdowns';
import { formatNumber, formatScarfCount } from '../content/counts';

export const SPEND_TITLE = 'Total spend';
export const ACQUISITIONS_TITLE = 'Acquisitions per year';

export const STATISTICS_TEASER_TEXT = {
  title: 'Your collection, in figures',
  message:
    'See what you have spent, the designers you return to, and how your collection has grown year by year.',
} as const;

export const EMPTY_STATISTICS_TEXT = {
  title: 'Nothing to count yet',
  message: 'Add your first scarf, and its designer, season and price will start to show here.',
} as const;

export const BREAKDOWN_TEXT = {
  designers: {
    title: 'Designers',
    noun: 'designer',
    emptyHint: 'Record who designed a scarf to see whom you collect most.',
  },
  seasons: {
    title: 'Seasons',
    noun: 'season',
    emptyHint: 'Record a scarf’s season to see which way you lean.',
  },
  decades: {
    title: 'Decades',
    noun: 'decade',
    emptyHint: 'Record a scarf’s year to see the decades you collect.',
  },
} as const;

export type BreakdownName = keyof typeof BREAKDOWN_TEXT;

export function formatWantCount(wantCount: number): string {
  return `${wantCount === 0 ? 'None' : formatNumber(wantCount)} on the wish list`;
}

export function formatSpendFootnote({ spend, unpricedCount }: CollectionStatistics): string | null {
  if (spend.length === 0) return 'No prices recorded yet';
  return unpricedCount > 0 ? `${formatNumber(unpricedCount)} without a price` : null;
}

export function describeCount({ label, count }: { label: string | number; count: number }): string {
  return `${label}: ${formatScarfCount(count)}`;
}

/** Returns the text equivalent of the chart. It omits empty years. */
export function describeAcquisitions(acquisitions: readonly YearCount[]): string {
  const years = acquisitions
    .filter(({ count }) => count > 0)
    .map(({ year, count }) => describeCount({ label: year, count }));
  return `Bar chart of acquisitions per year. ${years.join('. ')}.`;
}

/** Names the busiest year if there is exactly one, and what the chart leaves out. It may be empty. */
export function formatChartCaption({ acquisitions, undatedCount }: CollectionStatistics): string {
  if (acquisitions.length === 0)
    return 'Record when you acquired a scarf to see your collection grow.';

  const maxCount = getMaxCount(acquisitions);
  const [busiestYear, tiedYear] = acquisitions.filter(({ count }) => count === maxCount);
  const sentences = [];
  if (busiestYear && !tiedYear && acquisitions.length > 1) {
    sentences.push(
      `Your busiest year was ${busiestYear.year}, with ${formatScarfCount(maxCount)}.`,
    );
  }
  if (undatedCount > 0) {
    sentences.push(`The chart leaves out ${formatScarfCount(undatedCount)} with no date.`);
  }
  return sentences.join(' ');
}
