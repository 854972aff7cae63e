import { LOCKED_SCARF_TEXT } from '@silkfold/core/content/premium';
import { screen } from '@testing-library/react-native';

import { createFakeAppServices } from '../fakes/createFakeAppServices';
import { getCardNames, queryAllMentions, searchCollection } from '../utils/collectionScreen';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../utils/renderApp';
import { renderSyncedApp } from '../utils/renderSyncedApp';
import { createTestEntries, createTestEntry, createTestPhoto } from '../utils/testEntries';

function findLockedHeading() {
  return screen.findByRole('heading', { name: LOCKED_SCARF_TEXT.title });
}

describe('Collection', () => {
  it('has no banner with exactly 10 scarves', async () => {
    await renderApp({ entries: createTestEntries(10) });

    expect(await screen.findByText('10 scarves')).toBeOnTheScreen();
    expect(screen.queryByText(/upgrade to view/)).toBeNull();
  });

  it.each([
    [11, '1 more scarf — upgrade to view'],
    [5000, '4,990 more scarves — upgrade to view'],
  ])('renders only 10 of %i scarves, and the banner "%s"', async (scarfCount, bannerText) => {
    await renderApp({ entries: createTestEntries(scarfCount) });

    expect(await screen.findByText(bannerText)).toBeOnTheScreen();
    expect(getCardNames()).toHaveLength(10);
    expect(queryAllMentions('Scarf 11')).toHaveLength(0);
  });

  it('shows every scarf after a purchase from the banner', async () => {
    await renderApp({ entries: createTestEntries(12) });

    await pressButton('2 more scarves — upgrade to view');
    await pressButton(/^Buy Premium/);

    expect(await screen.findByText('12 scarves')).toBeOnTheScreen();
    expect(getCardNames()).toHaveLength(12);
  });

  it('only counts the matches when all of them are locked', async () => {
    await renderApp({ entries: createTestEntries(12) });

    await searchCollection('12');

    expect(screen.getByText('No matches in your first ten')).toBeOnTheScreen();
    expect(screen.getByText('1 more scarf — upgrade to view')).toBeOnTheScreen();
    expect(queryAllMentions('Scarf 12')).toHaveLength(0);
  });

  it('unlocks the first ten of the chosen sort order', async () => {
    await renderApp({
      entries: [...createTestEntries(10), createTestEntry({ designName: 'Aube' })],
    });

    await pressButton('Sort: Newest acquired');
    await pressControl('radio', 'Name');

    expect(getCardNames()).toContain('Aube');
    expect(getCardNames()).not.toContain('Scarf 10');
  });
});

describe('a scarf restored outside the ten', () => {
  async function viewRestoredScarf(entries, scarfOverrides) {
    const entry = createTestEntry({ ...scarfOverrides, createdAt: 1, deletedAt: Date.now() });
    await renderApp({ entries: [...entries, entry] });
    await openTab('Settings');
    await pressButton('Recently deleted');
    await pressButton(`Restore ${entry.scarf.designName}`);
    await pressButton('View');
  }

  it('opens locked, and offers no sort order when none unlocks it', async () => {
    await viewRestoredScarf(createTestEntries(10), { designName: 'Zodiaque' });

    expect(await findLockedHeading()).toBeOnTheScreen();
    expect(screen.getByText('Restored')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Sort by/ })).toBeNull();
    expect(queryAllMentions('Zodiaque')).toHaveLength(0);
  });

  it('opens through the sort order that unlocks it', async () => {
    await viewRestoredScarf(createTestEntries(10), { designName: 'Aube' });

    await pressButton('Sort by name');

    expect(screen.getByRole('heading', { name: 'Aube' })).toBeOnTheScreen();
  });

  it('opens after a purchase from See Premium', async () => {
    await viewRestoredScarf(createTestEntries(10), { designName: 'Zodiaque' });

    await pressButton('See Premium');
    await pressButton(/^Buy Premium/);

    expect(await screen.findByRole('heading', { name: 'Zodiaque' })).toBeOnTheScreen();
  });
});

describe('a sync that moves the open scarf out of the ten', () => {
  const tenthEntry = createTestEntry({ designName: 'Zodiaque' }, [createTestPhoto()]);
  const newerEntry = createTestEntry({ acquiredOn: '2026-01-01', deletedAt: Date.now() });

  it.each([
    ['Detail', ['Zodiaque']],
    ['the photo viewer', ['Zodiaque', 'Enlarge photograph 1 of 1']],
  ])('replaces %s with the locked state', async (_, buttonNames) => {
    const entries = [...createTestEntries(9), tenthEntry, newerEntry];
    const { syncRemoteChange } = await renderSyncedApp(entries);
    for (const name of buttonNames) await pressButton(name);

    await syncRemoteChange((collection) => collection.restoreScarves([newerEntry.id]));

    expect(await findLockedHeading()).toBeOnTheScreen();
    expect(queryAllMentions('Zodiaque')).toHaveLength(0);
  });

  it('lets its open editor save', async () => {
    const entries = [...createTestEntries(9), tenthEntry, newerEntry];
    const { syncRemoteChange } = await renderSyncedApp(entries);
    await pressButton('Zodiaque');
    await pressButton('Edit');
    await enterText('Design name', 'Aube');

    await syncRemoteChange((collection) => collection.restoreScarves([newerEntry.id]));
    await pressButton('Save');
    await pressButton(/^Sort by/);

    expect(screen.getByRole('heading', { name: 'Aube' })).toBeOnTheScreen();
  });
});

describe('when Premium expires', () => {
  const VALIDITY_MS = 60_000;

  async function renderPremiumApp() {
    const services = createFakeAppServices();
    services.billing.controls.setState({ validityMs: VALIDITY_MS });
    await renderApp({ entries: createTestEntries(12), isPremium: true, services });
  }

  it('says that every scarf is still saved, and shows the first ten', async () => {
    await renderPremiumApp();

    await advanceTime(VALIDITY_MS);

    expect(screen.getByText('Premium has ended')).toBeOnTheScreen();
    expect(screen.getByText('10 of 12 scarves')).toBeOnTheScreen();
  });

  it('locks an open scarf that is outside the ten', async () => {
    await renderPremiumApp();
    await pressButton('Scarf 12');

    await advanceTime(VALIDITY_MS);

    expect(await findLockedHeading()).toBeOnTheScreen();
    expect(queryAllMentions('Scarf 12')).toHaveLength(0);
  });
});
