import { CHANGE_FAILED_MESSAGE } from '@silkfold/core/content/collection';
import { screen } from '@testing-library/react-native';

import { getCardNames, queryAllMentions } from '../utils/collectionScreen';
import { openTab, pressButton, renderApp } from '../utils/renderApp';
import { createTestEntry } from '../utils/testEntries';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

async function openRecentlyDeleted(designNames) {
  const entries = designNames.map((designName) =>
    createTestEntry({
      designName,
      designer: 'Inès Calderoux',
      deletedAt: Date.now() - TWO_DAYS_MS,
    }),
  );
  const services = await renderApp({ entries });
  await openTab('Settings');
  await pressButton('Recently deleted');
  return services;
}

it('shows the name and the remaining days, but no other field', async () => {
  await openRecentlyDeleted(['Syncope']);

  expect(screen.getByText('Syncope')).toBeOnTheScreen();
  expect(screen.getByText('28 days left')).toBeOnTheScreen();
  expect(queryAllMentions('Inès Calderoux')).toHaveLength(0);
});

it('shows the empty state after the last scarf is restored', async () => {
  await openRecentlyDeleted(['Syncope']);

  await pressButton('Restore Syncope');

  expect(await screen.findByText('Syncope restored')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Nothing deleted lately' })).toBeOnTheScreen();
});

it('opens a restored scarf from the toast', async () => {
  await openRecentlyDeleted(['Syncope', 'Ginkgos']);
  await pressButton('Restore Ginkgos');

  await pressButton('View');

  expect(screen.getByRole('heading', { name: 'Ginkgos' })).toBeOnTheScreen();
});

it('opens the collection from the toast of Restore all', async () => {
  await openRecentlyDeleted(['Syncope', 'Ginkgos']);
  await pressButton('Restore all');

  await pressButton('View');

  expect(getCardNames().sort()).toEqual(['Ginkgos', 'Syncope']);
});

it('reports a full disk and keeps the scarf in the list', async () => {
  const services = await openRecentlyDeleted(['Syncope']);
  services.storage.isDiskFull = true;

  await pressButton('Restore Syncope');

  expect(await screen.findByText(CHANGE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore Syncope' })).toBeOnTheScreen();
});
