import { screen } from '@testing-library/react-native';

import { SAMPLE_SCARVES } from '../../dev/data/sampleScarves';
import { getCardNames } from '../utils/collectionScreen';
import { enterText, openTab, pressButton, renderApp } from '../utils/renderApp';
import { createSeedEntries } from '../utils/seedEntries';

jest.mock('pdf-lib/dist/pdf-lib.min.js', () => {
  throw new Error('pdf-lib was evaluated; expected it to load only when a PDF is exported');
});

const SCARVES = [
  { designName: 'Rose', designer: 'Inès', status: 'rehome', year: 1991, acquiredOn: '2024-05-01' },
  { designName: 'Carte', season: 'autumn-winter', year: 1999, acquiredOn: '1984-05-01' },
  { designName: 'Paon', year: 2005 },
];

async function openStatistics(scarves, isPremium = true) {
  await renderApp({ entries: createSeedEntries(scarves), isPremium });
  await openTab('Statistics');
}

it('shows the total and the spend of the sample collection', async () => {
  await openStatistics(SAMPLE_SCARVES);

  expect(screen.getByText('2 on the wish list')).toBeOnTheScreen();
  expect(screen.getByText('€1,805.00')).toBeOnTheScreen();
});

it('shows a free user no figure', async () => {
  await openStatistics(SAMPLE_SCARVES, false);

  expect(screen.getByRole('heading', { name: 'Your collection, in figures' })).toBeOnTheScreen();
  expect(screen.queryAllByText(/\d/)).toHaveLength(0);
});

it('replaces the teaser with the figures after a purchase', async () => {
  await openStatistics(SAMPLE_SCARVES, false);

  await pressButton('See Premium');
  await pressButton('Buy Premium · €14.99');

  expect(await screen.findByText('€1,805.00')).toBeOnTheScreen();
});

it('counts a scarf that is added from the empty state', async () => {
  await openStatistics([]);

  await pressButton('Add a scarf');
  await enterText('Design name', 'Rose');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Keep: 1 scarf' })).toBeOnTheScreen();
});

it.each([
  ['Rehome: 1 scarf', ['Rose']],
  ['Inès: 1 scarf', ['Rose']],
  ['Autumn–Winter: 1 scarf', ['Carte']],
  ['1990s: 2 scarves', ['Rose', 'Carte']],
])('opens the collection filtered by the row "%s"', async (rowName, expectedNames) => {
  await openStatistics(SCARVES);

  await pressButton(rowName);

  expect(getCardNames()).toEqual(expectedNames);
});

it('clears an earlier search when a row is opened', async () => {
  await renderApp({ entries: createSeedEntries(SCARVES), isPremium: true });
  await enterText('Search your scarves', 'rose');
  await openTab('Statistics');

  await pressButton('2000s: 1 scarf');

  expect(getCardNames()).toEqual(['Paon']);
  expect(screen.getByLabelText('Search your scarves')).toHaveDisplayValue('');
});

it('opens a designer beyond the first ten', async () => {
  await openStatistics(
    [...'ABCDEFGHIJKL'].map((designer) => ({ designName: `By ${designer}`, designer })),
  );

  await pressButton('2 other designers: 2 scarves');
  await pressButton('L: 1 scarf');

  expect(getCardNames()).toEqual(['By L']);
});

it('describes the chart to screen readers', async () => {
  await openStatistics(SCARVES);

  expect(screen.getByRole('img', { name: /1984: 1 scarf\. 2024: 1 scarf/ })).toBeOnTheScreen();
});

it('lists each year of a 40-year chart, empty ones included', async () => {
  await openStatistics(SCARVES);

  await pressButton('See each year');

  expect(screen.getByLabelText('2023: 0 scarves')).toBeOnTheScreen();
});
