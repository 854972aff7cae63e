import type { YearCount } from './statistics';
import { getMaxCount } from './statisticsBreakdowns';

const MAX_COUNT_INTERVALS = 4;

/** The proportions of the teaser's decorative chart. They are unrelated to the collection. */
export const TEASER_CHART = {
  columnRatios: [0.22, 0.38, 0.3, 0.52, 0.44, 0.7, 0.58, 0.84, 1],
  statuses: [
    { status: 'keep', count: 10 },
    { status: 'unsure', count: 3 },
    { status: 'rehome', count: 2 },
    { status: 'want', count: 3 },
  ],
} as const;

/** Returns the smallest of 1, 2, 5, 10, 20, 50… that divides `range` into at most `maxIntervalCount` intervals. */
export function getTickStep(range: number, maxIntervalCount: number): number {
  const minStep = Math.max(1, range / Math.max(1, maxIntervalCount));
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

/** Returns round values for the vertical axis, from its maximum down to 0. */
export function getCountAxis(acquisitions: readonly YearCount[]): {
  maxValue: number;
  ticks: number[];
} {
  const maxCount = getMaxCount(acquisitions);
  const step = getTickStep(maxCount, MAX_COUNT_INTERVALS);
  const intervalCount = Math.ceil(maxCount / step);
  return {
    maxValue: intervalCount * step,
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => (intervalCount - index) * step),
  };
}
