import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../../index';
import { openTab, pressButton } from '../utils/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The Android preset has no native module for the date picker.
jest.mock('@react-native-community/datetimepicker', () => ({}));

// The preset's generated mock returns a promise in place of a subscription.
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));

const [ReleaseRoot] = registerRootComponent.mock.lastCall;

describe('the release entry with no backend configured', () => {
  beforeEach(() => renderAsync(<ReleaseRoot />));

  it('starts at the empty collection', async () => {
    expect(await screen.findByText('Add your first scarf')).toBeOnTheScreen();
  });

  it('says in Account that sync is not set up', async () => {
    await openTab('Account');

    expect(await screen.findByRole('heading', { name: /set up/ })).toBeOnTheScreen();
  });

  it('reports the store as unavailable', async () => {
    await openTab('Settings');
    await pressButton('Silkfold Premium');

    expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
  });
});
