import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createConnectedServices, EMAIL } from './accountActions';
import { loadTestStores } from './loadTestStores';
import { enterText, renderApp } from './renderApp';
import { createFakeServer } from '../fakes/createFakeServer';

const RESEND_DELAY_MS = 60_000;

/** Returns the names of the mounted cards, in tree order. Recycling can make that differ from display order. */
export function getCardNames() {
  return screen.queryAllByTestId('scarf-card').map((card) => card.props.accessibilityLabel);
}

export function searchCollection(text) {
  return enterText('Search your scarves', text);
}

export async function longPressCard(name) {
  await fireEventAsync(await screen.findByRole('button', { name }), 'longPress');
}

/** Finds `text` in any content or accessibility label, also on screens that are covered. */
export function queryAllMentions(text) {
  const options = { exact: false, includeHiddenElements: true };
  return [...screen.queryAllByText(text, options), ...screen.queryAllByLabelText(text, options)];
}

async function createSignedInDevice(server, entries = []) {
  const services = createConnectedServices(server);
  const { stores } = await loadTestStores({ entries, services });
  server.advanceTime(RESEND_DELAY_MS);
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
