import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceStorage } from './createDeviceStorage';
import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { fakeNativeStorage } from '../../test/fakes/fakeNativeStorage';

jest.mock('@react-native-async-storage/async-storage', () => {
  const fakes = jest.requireActual('../../test/fakes/fakeNativeStorage');
  jest.requireActual('react-native').NativeModules.RNCAsyncStorage = fakes.fakeNativeStorage;
  return jest.requireActual('@react-native-async-storage/async-storage');
});

beforeEach(() => {
  jest.useRealTimers();
  Object.assign(fakeNativeStorage, { values: new Map(), unreadableKey: null, isDiskFull: false });
});

function parseItems(items) {
  return items.map(({ key, value }) => [key, JSON.parse(value)]);
}

describe.each([
  ['the device storage', createDeviceStorage],
  ['the fake storage', createFakeStorage],
])('%s', (_, createStorage) => {
  async function createFilledStorage() {
    const storage = createStorage();
    await storage.setItems([
      { key: 'scarf:1', value: '"Été"' },
      { key: 'settings', value: '2' },
    ]);
    return storage;
  }

  it('returns an item only for a key that exists', async () => {
    const storage = await createFilledStorage();

    expect(parseItems(await storage.getItems(['missing', 'settings']))).toEqual([['settings', 2]]);
  });

  it('returns the items under a prefix', async () => {
    const storage = await createFilledStorage();

    expect(parseItems(await storage.getItemsByPrefix('scarf:'))).toEqual([['scarf:1', 'Été']]);
  });

  it('passes the items with a key prefix to onPage', async () => {
    const storage = await createFilledStorage();
    const pages = [];

    await storage.getItemsByPrefix('scarf:', (items) => pages.push(items));

    expect(parseItems(pages.flat())).toEqual([['scarf:1', 'Été']]);
  });

  it('removes only the given keys', async () => {
    const storage = await createFilledStorage();

    await storage.removeItems(['scarf:1']);

    expect(parseItems(await storage.getItemsByPrefix(''))).toEqual([['settings', 2]]);
  });
});

it('pads a short value to 1,025 characters, so that iOS writes it to its own file', async () => {
  await createDeviceStorage().setItems([{ key: 'settings', value: '{}' }]);

  expect(await AsyncStorage.getItem('settings')).toHaveLength(1025);
});

it('reports only the failing row among 1,200 as unreadable', async () => {
  const storage = createDeviceStorage();
  await storage.setItems(
    Array.from({ length: 1200 }, (_, index) => ({ key: `scarf:${index}`, value: '1' })),
  );
  fakeNativeStorage.unreadableKey = 'scarf:700';

  const items = await storage.getItemsByPrefix('scarf:');

  expect(items).toHaveLength(1200);
  expect(items.filter((item) => item.value === null)).toEqual([{ key: 'scarf:700', value: null }]);
});

it('reads a value while a concurrent read of another key fails', async () => {
  const storage = createDeviceStorage();
  await storage.setItems([{ key: 'settings', value: '2' }]);
  fakeNativeStorage.unreadableKey = 'scarf:1';

  const [items] = await Promise.all([
    storage.getItems(['settings']),
    storage.getItems(['scarf:1']),
  ]);

  expect(parseItems(items)).toEqual([['settings', 2]]);
});

it('reports a listed key without a value as unreadable', async () => {
  fakeNativeStorage.values.set('scarf:1', null);

  expect(await createDeviceStorage().getItemsByPrefix('scarf:')).toEqual([
    { key: 'scarf:1', value: null },
  ]);
});

describe('after a failed write that iOS has cached', () => {
  async function failWrite(key) {
    const storage = createDeviceStorage();
    await storage.setItems([{ key: 'scarf:1', value: '"stored"' }]);
    fakeNativeStorage.isDiskFull = true;
    await expect(storage.setItems([{ key, value: '"unwritten"' }])).rejects.toMatchObject([
      { message: 'Failed to write value.' },
    ]);
    return storage;
  }

  it('reads the previous value of a changed key', async () => {
    const storage = await failWrite('scarf:1');

    expect(parseItems(await storage.getItems(['scarf:1']))).toEqual([['scarf:1', 'stored']]);
  });

  it('reads no item for a new key', async () => {
    const storage = await failWrite('scarf:2');

    expect(await storage.getItems(['scarf:2'])).toEqual([]);
  });
});
