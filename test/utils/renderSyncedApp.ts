import { act } from '@testing-library/react-native';

import { createConnectedServices, EMAIL } from './accountActions';
import { loadTestStores } from './loadTestStores';
import { renderApp } from './renderApp';
import { createFakeServer } from '../fakes/createFakeServer';

async function createSignedInDevice(server, entries = []) {
  const services = createConnectedServices(server);
  const { stores } = await loadTestStores({ entries, services });
  await stores.signIn.getState().requestCode(EMAIL);
  await stores.signIn.getState().verifyCode(server.getLatestCode(EMAIL));
  await stores.sync.getState().retryPhotos();
  return { services, stores };
}

/** Launches a signed-in App. `syncRemoteChange` makes a change on a second device, and syncs both. */
export async function renderSyncedApp(entries) {
  const server = createFakeServer();
  const { services } = await createSignedInDevice(server, entries);
  const { stores: remoteStores } = await createSignedInDevice(server);
  await renderApp({ services });

  async function syncRemoteChange(changeCollection) {
    await changeCollection(remoteStores.collection.getState());
    await remoteStores.sync.getState().syncNow();
    await act(async () => {
      services.appEvents.emitResume();
      await jest.advanceTimersByTimeAsync(100);
    });
  }

  return { server, syncRemoteChange };
}
