import { BackendError } from '@silkfold/core/backend/BackendError';

import {
  createGuestDevice,
  createSignedInDevice,
  createSyncedDevices,
  flushPromises,
  OTHER_EMAIL,
  syncInOrder,
} from './testDevice';

async function createSignedInWebsite() {
  const { server, deviceA: phone, scarfId } = await createSyncedDevices();
  const tab = await createSignedInDevice(server, { clientKind: 'website' });
  const openTab = () => createGuestDevice(server, tab.services);
  return { server, phone, tab, openTab, scarfId, storedValues: tab.services.storage.values };
}

test('uploads a photo for the phone', async () => {
  const { phone, tab, scarfId } = await createSignedInWebsite();
  await tab.addPhoto(scarfId);

  await syncInOrder(tab, phone);

  expect(phone.getPhotoContents(scarfId)).toEqual([tab.getPhotos(scarfId)[0].fileName]);
});

describe('sign-out', () => {
  test('leaves no value, file, entry or backend session', async () => {
    const { tab, scarfId, storedValues } = await createSignedInWebsite();
    await tab.addPhoto(scarfId);

    await tab.accountState.signOut();

    expect([...storedValues.keys(), ...tab.fileNames, ...tab.entries]).toEqual([]);
    expect(await tab.backend.auth.getCurrentUser()).toBeNull();
  });

  test('clears the collection even when the backend fails to sign out', async () => {
    const { tab, storedValues } = await createSignedInWebsite();
    jest.spyOn(tab.backend.auth, 'signOut').mockRejectedValue(new BackendError('unreachable'));

    await expect(tab.accountState.signOut()).rejects.toThrow('unreachable');

    expect([...storedValues.keys(), ...tab.entries]).toEqual(['account']);
  });

  test('is completed at the next load when the tab closes first', async () => {
    const { tab, storedValues } = await createSignedInWebsite();
    tab.process.killAfterWrites(1);
    await expect(tab.accountState.signOut()).rejects.toThrow('killed');

    await tab.restart();

    expect([...storedValues.keys(), ...tab.entries]).toEqual([]);
  });

  test('follows the deletion of the account elsewhere, and gives the reason', async () => {
    const { phone, tab } = await createSignedInWebsite();
    await phone.accountState.deleteAccount();
    await tab.addScarf('New');

    await tab.sync();

    expect(tab.entries).toEqual([]);
    expect(tab.accountState.signOutReason).toBe('account-deleted');
  });
});

describe('an expired session', () => {
  async function expireWithUnsyncedScarf() {
    const { phone, tab } = await createSignedInWebsite();
    await tab.addScarf('Unsynced');
    tab.backend.expireSession();
    await tab.sync();
    return { phone, tab };
  }

  test('keeps unsynced changes for the same user', async () => {
    const { phone, tab } = await expireWithUnsyncedScarf();

    await tab.signIn();
    await phone.sync();

    expect(phone.designNames).toEqual(['Original', 'Unsynced']);
  });

  test('offers another user only the unsynced scarves', async () => {
    const { tab } = await expireWithUnsyncedScarf();

    await tab.signIn(OTHER_EMAIL);

    expect(tab.designNames).toEqual(['Unsynced']);
    expect(tab.accountState.ownerConflict).toMatchObject({ scarfCount: 1, unsyncedScarfCount: 1 });
  });
});

describe('two tabs', () => {
  test('keep both edits of one scarf while both sync', async () => {
    const { phone, tab, openTab, scarfId } = await createSignedInWebsite();
    const otherTab = await openTab();
    await tab.editScarf(scarfId, { notes: 'From the first tab' });
    await otherTab.editScarf(scarfId, { year: 1998 });

    await Promise.all([otherTab.sync(), tab.sync()]);
    await phone.sync();

    expect(phone.getEntry(scarfId).scarf).toMatchObject({
      notes: 'From the first tab',
      year: 1998,
    });
    expect([tab.syncState.failure, otherTab.syncState.failure]).toEqual([null, null]);
  });

  test('store no pulled page after the other tab has signed out', async () => {
    const { phone, tab, openTab, storedValues } = await createSignedInWebsite();
    const otherTab = await openTab();
    await phone.addScarf('New');
    tab.backend.interceptNextRequest('readServerTime', (readServerTime) => {
      tab.backend.interceptNextRequest('queryDocuments', async (queryDocuments) => {
        await otherTab.accountState.signOut();
        return queryDocuments();
      });
      return readServerTime();
    });

    await syncInOrder(phone, tab);

    expect([...storedValues.keys()]).toEqual([]);
  });

  test('share a sign-out through reloadKeys', async () => {
    const { tab, openTab, storedValues } = await createSignedInWebsite();
    const otherTab = await openTab();
    const keys = [...storedValues.keys()];
    await otherTab.accountState.signOut();

    await tab.stores.reloadKeys(keys);

    expect(tab.accountState.session).toBeNull();
    expect(tab.entries).toEqual([]);
  });

  test('share a sign-in even when the backend session reaches the other tab late', async () => {
    const { server, tab, storedValues } = await createSignedInWebsite();
    await tab.accountState.signOut();
    const lateTab = await createGuestDevice(server, {
      clientKind: 'website',
      storage: tab.services.storage,
    });
    lateTab.process.startBackgroundTasks();
    await tab.signIn();

    await lateTab.stores.reloadKeys([...storedValues.keys()]);
    await flushPromises();

    expect(lateTab.accountState.session).toEqual(tab.accountState.session);
    expect(lateTab.designNames).toEqual(['Original']);
  });
});
