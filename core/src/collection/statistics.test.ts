import { filterEntries } from './filters';
import { computeStatistics } from './statistics';
import { sumCounts } from './statisticsBreakdowns';
import { getCountAxis } from './statisticsChart';
import { describeAcquisitions, formatChartCaption } from './statisticsText';
import { generateScarves } from '../../../dev/data/generateScarves';
import { SAMPLE_SCARVES } from '../../../dev/data/sampleScarves';
import { createSeedEntries } from '../../../test/utils/seedEntries';
import { formatPrice } from '../scarf/money';

const GENERATED_ENTRIES = createSeedEntries(generateScarves(300));

function computeForScarves(scarves) {
  return computeStatistics(createSeedEntries(scarves));
}

function computeForValues(fieldName, values) {
  return computeForScarves(values.map((value) => ({ [fieldName]: value })));
}

describe('totals', () => {
  it('counts wanted scarves in the total', () => {
    expect(computeForScarves(SAMPLE_SCARVES)).toMatchObject({ scarfCount: 16, wantCount: 2 });
  });

  it('sums the spend of the sample collection per currency', () => {
    const { spend } = computeForScarves(SAMPLE_SCARVES);

    const totals = spend.map(({ totalMinor, currency }) =>
      formatPrice(totalMinor, currency, 'en-GB'),
    );
    expect(totals).toEqual(['€1,805.00', '£283.00', 'JP¥32,000', 'US$260.00']);
  });

  it('leaves a wanted scarf out of spend and acquisitions', () => {
    const scarf = { status: 'want', priceMinor: 100, currency: 'EUR', acquiredOn: '2020-01-01' };

    expect(computeForScarves([scarf])).toMatchObject({ spend: [], acquisitions: [] });
  });

  it('distinguishes a price of zero from no price', () => {
    expect(computeForScarves([{ priceMinor: 0, currency: 'EUR' }, {}])).toMatchObject({
      spend: [{ currency: 'EUR', totalMinor: 0, scarfCount: 1 }],
      unpricedCount: 1,
    });
  });
});

describe('acquisitions', () => {
  const DATES = ['2024-01-01', '2022-12-31', '2024-12-31', null];

  it('includes the empty years between the first and the last', () => {
    expect(computeForValues('acquiredOn', DATES).acquisitions).toEqual([
      { year: 2022, count: 1 },
      { year: 2023, count: 0 },
      { year: 2024, count: 2 },
    ]);
  });

  it('has a text equivalent', () => {
    expect(describeAcquisitions(computeForValues('acquiredOn', DATES).acquisitions)).toBe(
      'Bar chart of acquisitions per year. 2022: 1 scarf. 2024: 2 scarves.',
    );
  });

  it('names the busiest year and the undated count in the caption', () => {
    expect(formatChartCaption(computeForValues('acquiredOn', DATES))).toBe(
      'Your busiest year was 2024, with 2 scarves. The chart leaves out 1 scarf with no date.',
    );
  });

  it('names no busiest year when two are tied', () => {
    expect(formatChartCaption(computeForValues('acquiredOn', DATES.slice(0, 2)))).toBe('');
  });

  it.each([
    [1, [1, 0]],
    [7, [8, 6, 4, 2, 0]],
    [52, [60, 40, 20, 0]],
    [3000, [3000, 2000, 1000, 0]],
  ])('gives a maximum count of %d the ticks %j', (count, expectedTicks) => {
    expect(getCountAxis([{ year: 2020, count }]).ticks).toEqual(expectedTicks);
  });
});

describe('breakdowns', () => {
  it('merges designers that differ in case or accents, and ranks by count', () => {
    expect(computeForValues('designer', ['Anselm', 'Inès', 'INES', null]).designers).toMatchObject({
      rows: [
        { label: 'Inès', count: 2 },
        { label: 'Anselm', count: 1 },
      ],
      notRecordedCount: 1,
    });
  });

  it('groups years into decades, oldest first', () => {
    expect(computeForValues('year', [2000, 1999, 1990]).decades.rows).toMatchObject([
      { label: '1990s', count: 2 },
      { label: '2000s', count: 1 },
    ]);
  });

  it('counts the season "none" as not recorded', () => {
    expect(computeForValues('season', ['none']).seasons).toMatchObject({
      rows: [],
      notRecordedCount: 1,
    });
  });

  it.each(['designers', 'seasons', 'decades'])('sums %s to the total', (name) => {
    const { rows, notRecordedCount } = computeStatistics(GENERATED_ENTRIES)[name];

    expect(sumCounts(rows) + notRecordedCount).toBe(300);
  });

  it('gives each row filters that match as many scarves as it counts', () => {
    const { statuses, designers, seasons, decades } = computeStatistics(GENERATED_ENTRIES);
    const rows = [...statuses, ...designers.rows, ...seasons.rows, ...decades.rows];

    const matchCounts = rows.map((row) => filterEntries(GENERATED_ENTRIES, row.filters).length);

    expect(matchCounts).toEqual(rows.map((row) => row.count));
  });
});
