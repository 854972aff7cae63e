import { screen } from '@testing-library/react-native';

import {
  createConnectedServices,
  pullDownCollection,
  renderSignedInApp,
  signIn,
} from '../utils/accountActions';
import { getCardNames } from '../utils/collectionScreen';
import { openEditor } from '../utils/editorActions';
import { advanceTime, enterText, openTab, pressButton, restartApp } from '../utils/renderApp';
import { createTestEntries, storeTestEntries } from '../utils/testEntries';

async function renameScarf(designName, newDesignName) {
  await openTab('Collection');
  await openEditor(designName);
  await enterText('Design name', newDesignName);
  await pressButton('Save');
  await pressButton('Back');
}

async function findCardNames() {
  await screen.findAllByTestId('scarf-card');
  return getCardNames();
}

test('check 7: a guest’s 3 scarves remain after sign-in, and show as synced on a second device after pull-down', async () => {
  const { server, services: secondDevice } = await renderSignedInApp();
  const firstDevice = createConnectedServices(server);
  await storeTestEntries(firstDevice, createTestEntries(3));
  await restartApp(firstDevice);

  await signIn(server);
  await openTab('Collection');
  expect(await findCardNames()).toEqual(['Scarf 1', 'Scarf 2', 'Scarf 3']);

  // Launching offline leaves the pull-down as the only sync that can bring the scarves.
  secondDevice.backend.isOffline = true;
  await restartApp(secondDevice);
  expect(screen.queryByTestId('scarf-card')).toBeNull();
  secondDevice.backend.isOffline = false;
  await pullDownCollection();

  expect(screen.getByRole('button', { name: /^Synced/ })).toBeOnTheScreen();
  expect(await findCardNames()).toEqual(['Scarf 1', 'Scarf 2', 'Scarf 3']);
  await pressButton('Scarf 1');
  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('check 8: an offline edit is pushed when the app opens online, and the pill shows the time', async () => {
  jest.setSystemTime(new Date(2026, 0, 5, 10, 0));
  const { server, services, backend } = await renderSignedInApp({ entries: createTestEntries(1) });
  backend.isOffline = true;
  await renameScarf('Scarf 1', 'Edited offline');
  expect(await screen.findByText('Offline — changes saved on this device')).toBeOnTheScreen();

  jest.setSystemTime(new Date(2026, 0, 5, 11, 40));
  backend.isOffline = false;
  await restartApp(services);

  expect(await screen.findByRole('button', { name: 'Synced 11:40' })).toBeOnTheScreen();
  expect(server.database.listDocuments('scarves')).toMatchObject([
    { designName: 'Edited offline' },
  ]);
});

test('check 9: the later of two devices’ edits wins on both', async () => {
  const { server, services: firstDevice } = await renderSignedInApp({
    entries: createTestEntries(1),
  });
  firstDevice.backend.isOffline = true;
  await renameScarf('Scarf 1', 'Earlier edit');
  await advanceTime(1_000);
  const secondDevice = createConnectedServices(server);
  await restartApp(secondDevice);
  await signIn(server);
  await renameScarf('Scarf 1', 'Later edit');
  await pullDownCollection();

  firstDevice.backend.isOffline = false;
  await restartApp(firstDevice);
  await pullDownCollection();
  expect(await findCardNames()).toEqual(['Later edit']);

  await restartApp(secondDevice);
  await pullDownCollection();
  expect(await findCardNames()).toEqual(['Later edit']);
});
