import { screen } from '@testing-library/react-native';

import { getCardNames, searchCollection } from '../utils/collectionScreen';
import { pressButton, pressControl, renderApp } from '../utils/renderApp';
import { createTestEntries, createTestEntry, getDesignNames } from '../utils/testEntries';

it('check 1: a fresh install opens on the empty state and demands no sign-in', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: 'Add your first scarf' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a scarf' })).toBeEnabled();
  expect(screen.queryByText(/sign in/i)).toBeNull();
});

it('check 4: the free tier shows 10 of 12 scarves and a banner for 2 more', async () => {
  const entries = createTestEntries(12);

  await renderApp({ entries });

  expect(await screen.findByText('2 more scarves — upgrade to view')).toBeOnTheScreen();
  expect(getCardNames()).toEqual(getDesignNames(entries.slice(0, 10)));
});

it('check 5: searching "venice" lists only the scarf whose notes mention Venice', async () => {
  const entry = createTestEntry({ designName: 'Rose des Vents', notes: 'Found in Venice.' });
  await renderApp({ entries: [...createTestEntries(4), entry] });

  await searchCollection('venice');

  expect(getCardNames()).toEqual(['Rose des Vents']);
});

it('check 6: filtering by a year and a designer shows only the scarves that match both', async () => {
  await renderApp({
    entries: [
      createTestEntry({ designName: 'Both', year: 2005, designer: 'Maëlle Orsavelle' }),
      createTestEntry({ designName: 'Year only', year: 2005, designer: 'Inès Calderoux' }),
      createTestEntry({ designName: 'Designer only', year: 1998, designer: 'Maëlle Orsavelle' }),
      createTestEntry({ designName: 'Neither', year: 1998, designer: 'Inès Calderoux' }),
    ],
  });

  await pressButton('Filter');
  await pressControl('checkbox', '2005');
  await pressControl('checkbox', 'Maëlle Orsavelle');
  await pressButton('Apply · 1 scarf');

  expect(getCardNames()).toEqual(['Both']);
  expect(screen.getByRole('button', { name: 'Remove filter 2005' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove filter Maëlle Orsavelle' })).toBeOnTheScreen();
});
