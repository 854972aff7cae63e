import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createConnectedServices,
  EMAIL,
  renderGuestApp,
  renderSignedInApp,
  signIn,
} from '../utils/accountActions';
import { openTab, pressButton, restartApp } from '../utils/renderApp';
import { createTestEntry, createTestPhoto } from '../utils/testEntries';

const OTHER_EMAIL = 'grace@example.com';

function createEntries() {
  return [createTestEntry({ designName: 'Rose' }, [createTestPhoto(), createTestPhoto()])];
}

async function renderAppWithFailedPush() {
  const app = await renderGuestApp({ entries: createEntries() });
  app.backend.failNextRequest('writeDocuments', 'unreachable');
  await signIn(app.server);
  return app;
}

/** Presses a menu item, then the button of the same name in its sheet. */
async function confirmAction(name) {
  await pressButton(name);
  await pressButton(name);
}

async function findScarfCard() {
  await openTab('Collection');
  return screen.findByRole('button', { name: 'Rose' });
}

describe('a signed-in account', () => {
  it('shows what is waiting and why, until Sync now succeeds', async () => {
    await renderAppWithFailedPush();
    expect(screen.getByText('1 scarf, 2 photos')).toBeOnTheScreen();
    expect(screen.getByText(/couldn’t reach Silkfold/)).toBeOnTheScreen();

    await pressButton('Sync now');

    expect(screen.getByText('Nothing')).toBeOnTheScreen();
    expect(screen.getByText(/^Today at/)).toBeOnTheScreen();
    expect(screen.queryByText(/couldn’t reach Silkfold/)).toBeNull();
  });

  it('shows the progress of an upload, as does the pill', async () => {
    const { server, backend } = await renderGuestApp({ entries: createEntries() });
    const heldThumbnailResponse = backend.holdNextResponse('put');
    await signIn(server);
    const heldResponse = backend.holdNextResponse('put');
    await act(async () => (await heldThumbnailResponse)());
    expect(
      screen.getByRole('progressbar', { name: 'Sending photographs: 1 of 2' }),
    ).toBeOnTheScreen();

    await openTab('Collection');
    expect(screen.getByRole('button', { name: 'Photos 1 of 2' })).toBeOnTheScreen();

    await act(async () => (await heldResponse)());
    expect(screen.getByRole('button', { name: /^Synced/ })).toBeOnTheScreen();
  });

  it('explains a purchase that belongs to another account', async () => {
    const { server, backend } = await renderGuestApp({ isPremium: true });
    backend.failNextRequest('claimEntitlement', 'purchase-already-claimed');

    await signIn(server);

    expect(screen.getByText('Premium')).toBeOnTheScreen();
    expect(screen.getByText(/belongs to another Silkfold account/)).toBeOnTheScreen();
  });

  it('gives the website’s address when no browser opens it', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler'));
    await renderSignedInApp();

    await pressButton('Open the website');

    expect(openUrl).toHaveBeenCalledWith('https://silkfold.example');
    expect(screen.getByRole('status')).toHaveTextContent(/https:\/\/silkfold\.example/);
  });

  it('counts unsynced scarves before sign-out, and keeps them afterwards', async () => {
    await renderAppWithFailedPush();
    await pressButton('Sign out');
    expect(screen.getByText(/1 scarf has changes that are only on this device/)).toBeOnTheScreen();

    await pressButton('Sign out');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    expect(await findScarfCard()).toBeOnTheScreen();
  });

  it('asks for a new sign-in after an expiry, and then pushes what was waiting', async () => {
    const { server, backend } = await renderAppWithFailedPush();
    backend.expireSession();
    await pressButton('Sync now');
    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();

    await signIn(server);

    expect(server.database.listDocuments('scarves')).toMatchObject([{ designName: 'Rose' }]);
  });

  it('says that it was deleted elsewhere, until the notice is dismissed', async () => {
    const { server } = await renderAppWithFailedPush();
    server.deleteAccount(EMAIL);
    await pressButton('Sync now');
    expect(screen.getByText('This account was deleted')).toBeOnTheScreen();

    await pressButton('Dismiss');

    expect(screen.queryByText('This account was deleted')).toBeNull();
  });
});

it.each(['Sync now', 'Delete account'])('%s downloads missing photo files again', async (name) => {
  const { files } = (await renderSignedInApp({ entries: createEntries() })).services.photoFiles;
  files.clear();

  await pressButton(name);

  expect(files.size).toBe(4);
});

describe('Delete account', () => {
  it('empties the server and keeps the scarves on the device', async () => {
    const { server } = await renderSignedInApp({ entries: createEntries() });

    await confirmAction('Delete account');

    expect(screen.getByRole('status')).toHaveTextContent(/Account deleted/);
    expect(server.database.listDocuments('scarves')).toEqual([]);
    expect(await findScarfCard()).toBeOnTheScreen();
  });

  it('cannot be confirmed until the check for changes made elsewhere has ended', async () => {
    const { backend } = await renderSignedInApp();
    const heldResponse = backend.holdNextResponse('queryDocuments');
    await pressButton('Delete account');
    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();

    await act(async () => (await heldResponse)());

    expect(screen.getByRole('button', { name: 'Delete account' })).toBeEnabled();
  });

  it('counts the photographs that could not be downloaded', async () => {
    const { server } = await renderSignedInApp({ entries: createEntries() });
    server.media.clear();
    await restartApp(createConnectedServices(server));
    await signIn(server);

    await pressButton('Delete account');

    expect(screen.getByText(/^2 photographs are not on this device/)).toBeOnTheScreen();
  });

  it('stays signed in when the server is unreachable', async () => {
    const { backend } = await renderSignedInApp();
    backend.failNextRequest('deleteAccount', 'unreachable');

    await confirmAction('Delete account');

    expect(screen.getByText(/Check your connection and try again/)).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(screen.getByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
  });
});

describe('signing in over another account’s scarves', () => {
  async function renderOwnerConflict() {
    const { server } = await renderAppWithFailedPush();
    await confirmAction('Sign out');
    await signIn(server, OTHER_EMAIL);
    return server;
  }

  it('sends them only after Add to this account', async () => {
    const server = await renderOwnerConflict();
    expect(screen.getByText(/holds 1 scarf from ada@example.com/)).toBeOnTheScreen();
    expect(server.database.listDocuments('scarves')).toEqual([]);

    await pressButton('Add to this account');

    expect(await screen.findByText(/^Today at/)).toBeOnTheScreen();
    expect(server.database.listDocuments('scarves')).toMatchObject([{ designName: 'Rose' }]);
  });

  it('removes them after a confirmation that counts what is unsynced', async () => {
    await renderOwnerConflict();
    await pressButton('Remove from this phone');
    expect(screen.getByText(/1 scarf has changes that are saved nowhere else/)).toBeOnTheScreen();

    await pressButton('Remove');

    await openTab('Collection');
    expect(await screen.findByText('Add your first scarf')).toBeOnTheScreen();
  });

  it('changes nothing after Cancel', async () => {
    const server = await renderOwnerConflict();

    await pressButton('Cancel');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    expect(await findScarfCard()).toBeOnTheScreen();
    expect(server.database.listDocuments('scarves')).toEqual([]);
  });
});
