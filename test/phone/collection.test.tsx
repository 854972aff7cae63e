import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, Platform, ScrollView } from 'react-native';

import { createFakeAppServices } from '../fakes/createFakeAppServices';
import { pullDownCollection, renderSignedInApp } from '../utils/accountActions';
import { getCardNames, searchCollection } from '../utils/collectionScreen';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../utils/renderApp';
import { createTestEntries, createTestEntry } from '../utils/testEntries';

const entries = [
  createTestEntry({ designName: 'Pivoine', designer: 'Maëlle Orsavelle', year: 2005, size: '90' }),
  createTestEntry({ designName: 'Ginkgos', size: '70', status: 'want' }),
];

describe('views', () => {
  it('shows the designer, year, size and status in the list view', async () => {
    await renderApp({ entries });

    await pressControl('radio', 'List');

    expect(screen.getByRole('button', { name: 'Pivoine' })).toHaveTextContent(
      /Maëlle Orsavelle.*2005 · 90 cm.*Keep/,
    );
  });

  it('follows a change of the default view', async () => {
    await renderApp({ entries });
    await openTab('Settings');

    await pressControl('radio', 'List');
    await openTab('Collection');

    expect(screen.getByText('2005 · 90 cm')).toBeOnTheScreen();
  });

  it('starts in the default view, not in the last one used', async () => {
    const services = await renderApp({ entries });
    await openTab('Settings');
    await pressControl('radio', 'List');
    await openTab('Collection');
    await pressControl('radio', 'Gallery');

    await restartApp(services);

    expect(await screen.findByRole('radio', { name: 'List' })).toBeChecked();
  });

  it('scrolls to the first scarf when the Collection tab is pressed again', async () => {
    await renderApp({ entries });
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await openTab('Collection');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });

  it.each(['Gallery', 'List'])(
    'mounts at most 40 of 5,000 cards in the %s view, before and after scrolling',
    async (view) => {
      await renderApp({ entries: createTestEntries(5000), isPremium: true });
      await pressControl('radio', view);
      const initialNames = getCardNames();

      await fireEventAsync.scroll(screen.getByTestId('scarf-list'), {
        nativeEvent: { contentOffset: { x: 0, y: 100_000 } },
      });

      expect(initialNames).toContain('Scarf 1');
      expect(initialNames.length).toBeLessThanOrEqual(40);
      expect(getCardNames()).toContainEqual(expect.stringMatching(/^Scarf \d{3,}$/));
      expect(getCardNames().length).toBeLessThanOrEqual(40);
    },
  );
});

describe('search', () => {
  it('counts the matches', async () => {
    await renderApp({ entries });

    await searchCollection('maelle');

    expect(screen.getByText('1 of 2 scarves')).toBeOnTheScreen();
  });

  it('offers to clear a search that has no results', async () => {
    await renderApp({ entries });
    await searchCollection('tartan');
    expect(screen.getByRole('heading', { name: 'No scarves match' })).toBeOnTheScreen();

    await pressButton('Clear the search');

    expect(getCardNames()).toHaveLength(2);
  });
});

describe('filters', () => {
  async function renderFilteredApp() {
    await renderApp({ entries });
    await pressButton('Filter by size');
    await pressControl('checkbox', '90 cm');
    await pressButton(/^Apply/);
    expect(getCardNames()).toEqual(['Pivoine']);
  }

  it('removes a filter when its chip is pressed', async () => {
    await renderFilteredApp();

    await pressButton('Remove filter 90 cm');

    expect(getCardNames()).toHaveLength(2);
  });

  it('removes every filter with Clear', async () => {
    await renderFilteredApp();
    await pressButton('Filter · 1');

    await pressButton('Clear');
    await pressButton('Apply · 2 scarves');

    expect(getCardNames()).toHaveLength(2);
  });

  it('keeps the other fields when the sheet of one field is cleared', async () => {
    await renderFilteredApp();
    await pressButton('Filter by status');
    await pressControl('checkbox', 'Want');

    await pressButton('Clear');
    await pressButton(/^Apply/);

    expect(getCardNames()).toEqual(['Pivoine']);
  });

  it('discards a selection that was not applied', async () => {
    await renderApp({ entries });
    await pressButton('Filter');
    await pressControl('checkbox', 'Want');

    await fireEventAsync(screen.getByRole('heading', { name: 'Filter' }), 'accessibilityEscape');
    await pressButton('Filter');

    expect(screen.getByRole('checkbox', { name: 'Want' })).not.toBeChecked();
  });

  async function openDesignerList() {
    const designerEntries = Array.from({ length: 300 }, (_, index) =>
      createTestEntry({ designer: `Noémie ${index + 1}` }),
    );
    await renderApp({ entries: designerEntries });
    await pressButton('Filter');
    await pressButton('All 300 designers');
  }

  it('finds one of 300 designers by search and shows it in the overview', async () => {
    await openDesignerList();

    await enterText('Search designers', '275 noemie');
    await pressControl('checkbox', 'Noémie 275');
    await pressButton('All filters');

    expect(screen.getByRole('checkbox', { name: 'Noémie 275' })).toBeChecked();
  });

  it('returns from the designer list to the overview on Android Back, with the selection', async () => {
    await openDesignerList();
    const platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl('checkbox', 'Noémie 1');
    const [, handleBackPress] = addEventListener.mock.lastCall;
    platformOverride.restore();

    await act(async () => handleBackPress());

    expect(screen.getByRole('heading', { name: 'Filter' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Noémie 1' })).toBeChecked();
  });
});

describe('unreadable stored values', () => {
  it.each([0, 2])('reports one beside %i readable scarves', async (scarfCount) => {
    const services = createFakeAppServices();
    services.storage.values.set('scarf:truncated', '{');

    await renderApp({ entries: createTestEntries(scarfCount), services });

    expect(await screen.findByText('1 scarf couldn’t be opened')).toBeOnTheScreen();
    expect(getCardNames()).toHaveLength(scarfCount);
  });
});

it('omits the empty state’s “No account needed” once a session has expired', async () => {
  const { backend } = await renderSignedInApp();
  await openTab('Collection');
  backend.expireSession();

  await pullDownCollection();

  expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  expect(screen.queryByText(/No account needed/)).toBeNull();
});

it('gives the list all of 5,000 scarves shortly after launch', async () => {
  await renderApp({ entries: createTestEntries(5000), isPremium: true });

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.UNSAFE_getByProps({ testID: 'scarf-list' }).props.data).toHaveLength(5000);
});
