import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { enterText, pressButton, pressControl, renderApp } from '../utils/renderApp';
import { renderSyncedApp } from '../utils/renderSyncedApp';
import { createTestEntries, createTestEntry } from '../utils/testEntries';

async function openLookbook(options) {
  await renderApp(options);
  await pressControl('radio', 'Lookbook');
}

function swipePage(translationX) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('lookbook-swipe'), [{ translationX }]),
  );
}

function findPage(name) {
  return screen.findByRole('heading', { name });
}

it('shows the story of the scarf', async () => {
  await openLookbook({ entries: [createTestEntry({ notes: 'Found in Venice.' })] });

  expect(screen.getByText('Found in Venice.')).toBeOnTheScreen();
});

it.each([
  ['a long swipe left', -500, 'Scarf 2'],
  ['a short swipe left', -40, 'Scarf 1'],
  ['a swipe right from the first page', 500, 'Scarf 1'],
])('after %s of %d px shows %s', async (_, translationX, expectedName) => {
  await openLookbook({ entries: createTestEntries(3) });

  await swipePage(translationX);

  expect(await findPage(expectedName)).toBeOnTheScreen();
});

it('moves through the search results only', async () => {
  await renderApp({ entries: createTestEntries(10) });
  await enterText('Search your scarves', '1');
  await pressControl('radio', 'Lookbook');

  await swipePage(-500);

  expect(await findPage('Scarf 10')).toBeOnTheScreen();
});

it('turns the page through the screen reader’s increment action', async () => {
  await openLookbook({ entries: createTestEntries(3) });

  await fireEventAsync(screen.getByLabelText('Page'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByLabelText('Page')).toHaveAccessibilityValue({ text: '2 of 3' });
});

it('opens from Detail at that scarf', async () => {
  await renderApp({ entries: createTestEntries(3) });
  await pressButton(/^Scarf 3/);

  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Open in lookbook' })[0]);

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

it('stays on the first scarf when a sync inserts another before it', async () => {
  const newerEntry = createTestEntry({ acquiredOn: '2026-01-01', deletedAt: Date.now() });
  const { syncRemoteChange } = await renderSyncedApp([...createTestEntries(2), newerEntry]);
  await pressControl('radio', 'Lookbook');

  await syncRemoteChange((collection) => collection.restoreScarves([newerEntry.id]));

  expect(screen.getByLabelText('Page')).toHaveAccessibilityValue({ text: '2 of 3' });
});

it('moves to the next scarf when a sync deletes the one opened from Detail', async () => {
  const entries = createTestEntries(4);
  const { syncRemoteChange } = await renderSyncedApp(entries);
  await pressButton(/^Scarf 3/);
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Open in lookbook' })[0]);

  await syncRemoteChange((collection) => collection.deleteScarves([entries[2].id]));

  expect(await findPage('Scarf 4')).toBeOnTheScreen();
});

it('ends with the locked count for a free user', async () => {
  await openLookbook({ entries: createTestEntries(12) });
  await pressButton('Show Scarf 10');

  await swipePage(-500);

  expect(await findPage('2 more scarves — upgrade to view')).toBeOnTheScreen();
});

it('does not render the first locked scarf as a neighbour', async () => {
  await openLookbook({ entries: createTestEntries(12) });

  await pressButton('Show Scarf 10');

  expect(screen.queryByText('Scarf 11', { includeHiddenElements: true })).toBeNull();
});

it('mounts 3 pages with 5,000 scarves', async () => {
  await openLookbook({ entries: createTestEntries(5000), isPremium: true });

  await pressButton('Show Scarf 5');

  expect(
    within(screen.getByTestId('lookbook-pager')).getAllByRole('heading', {
      includeHiddenElements: true,
    }),
  ).toHaveLength(3);
});
