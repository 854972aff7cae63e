import { computeBreakdowns, type Breakdowns } from './statisticsBreakdowns';
import { getCalendarYear } from '../scarf/dates';
import type { Scarf, ScarfEntry } from '../scarf/schema';
import { compareText } from '../utils/compareText';
import { memoizeByReference } from '../utils/memoize';

interface CurrencySpend {
  currency: string;
  totalMinor: number;
  scarfCount: number;
}

export interface YearCount {
  year: number;
  count: number;
}

/** Spend and acquisitions leave out scarves with the status Want. Everything else includes them. */
export interface CollectionStatistics extends Breakdowns {
  scarfCount: number;
  wantCount: number;
  /** The currency of the most scarves first. Currencies are never converted or added together. */
  spend: readonly CurrencySpend[];
  unpricedCount: number;
  /** Every year from the first acquisition to the last, empty ones included. */
  acquisitions: readonly YearCount[];
  undatedCount: number;
}

export const computeStatistics = memoizeByReference(
  (entries: readonly ScarfEntry[]): CollectionStatistics => {
    const ownedScarves = entries
      .map(({ scarf }) => scarf)
      .filter(({ status }) => status !== 'want');
    return {
      ...computeBreakdowns(entries),
      scarfCount: entries.length,
      wantCount: entries.length - ownedScarves.length,
      spend: sumSpend(ownedScarves),
      unpricedCount: ownedScarves.filter((scarf) => scarf.priceMinor === null).length,
      acquisitions: countAcquisitions(ownedScarves),
      undatedCount: ownedScarves.filter((scarf) => scarf.acquiredOn === null).length,
    };
  },
);

function sumSpend(scarves: readonly Scarf[]): CurrencySpend[] {
  const spendByCurrency = new Map<string, CurrencySpend>();
  for (const { priceMinor, currency } of scarves) {
    if (priceMinor === null || currency === null) continue;
    const spend = spendByCurrency.get(currency) ?? { currency, totalMinor: 0, scarfCount: 0 };
    spend.totalMinor += priceMinor;
    spend.scarfCount += 1;
    spendByCurrency.set(currency, spend);
  }
  return [...spendByCurrency.values()].sort(
    (left, right) =>
      right.scarfCount - left.scarfCount || compareText(left.currency, right.currency),
  );
}

function countAcquisitions(scarves: readonly Scarf[]): YearCount[] {
  const countByYear = new Map<number, number>();
  for (const { acquiredOn } of scarves) {
    if (acquiredOn === null) continue;
    const year = getCalendarYear(acquiredOn);
    countByYear.set(year, (countByYear.get(year) ?? 0) + 1);
  }
  if (countByYear.size === 0) return [];

  const firstYear = Math.min(...countByYear.keys());
  const yearCount = Math.max(...countByYear.keys()) - firstYear + 1;
  return Array.from({ length: yearCount }, (_, index) => ({
    year: firstYear + index,
    count: countByYear.get(firstYear + index) ?? 0,
  }));
}
