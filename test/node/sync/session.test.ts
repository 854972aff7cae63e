import {
  createSignedInDevice,
  createSyncedDevices,
  EMAIL,
  flushPromises,
  recordRequests,
  syncInOrder,
} from './testDevice';

describe('sign-out on the phone', () => {
  test('keeps the collection and stops syncing', async () => {
    const { deviceA } = await createSyncedDevices({ photoCount: 1 });

    await deviceA.accountState.signOut();
    await deviceA.restart();

    expect(deviceA.designNames).toEqual(['Original']);
    expect(deviceA.fileNames).toHaveLength(2);
    expect(await recordRequests(deviceA)).toEqual([]);
  });

  test('gives later scarves the ownerId of the last account', async () => {
    const { deviceA } = await createSyncedDevices();
    await deviceA.accountState.signOut();

    const scarfId = await deviceA.addScarf('Signed out');

    expect(deviceA.getEntry(scarfId).scarf).toMatchObject({
      ownerId: 'user1',
      syncState: 'pending',
    });
  });

  test('aborts a running sync before its next request', async () => {
    const { deviceA } = await createSyncedDevices();
    await deviceA.addScarf('New', { photoCount: 1 });
    const heldResponse = deviceA.backend.holdNextResponse('writeDocuments');
    void deviceA.sync();
    const deliverResponse = await heldResponse;

    const requests = await recordRequests(deviceA, async () => {
      await deviceA.accountState.signOut();
      deliverResponse();
      await flushPromises();
    });

    expect(requests).toEqual([]);
    expect(deviceA.syncState).toMatchObject({ isSyncingRecords: false, failure: null });
  });
});

describe('an expired session', () => {
  test('asks for a new sign-in', async () => {
    const { deviceA } = await createSyncedDevices();
    deviceA.backend.expireSession();

    await deviceA.sync();

    expect(deviceA.accountState).toMatchObject({
      session: null,
      signOutReason: 'expired',
      lastEmail: EMAIL,
    });
  });

  test.each(['writeDocuments', 'readServerTime'])(
    'is noticed when it expires during %s',
    async (requestName) => {
      const { deviceA } = await createSyncedDevices();
      await deviceA.addScarf('New');
      deviceA.backend.interceptNextRequest(requestName, (execute) => {
        deviceA.backend.expireSession();
        return execute();
      });

      await deviceA.sync();

      expect(deviceA.accountState.signOutReason).toBe('expired');
    },
  );

  test('is noticed by a photo transfer', async () => {
    const { deviceA, scarfId } = await createSyncedDevices();
    await deviceA.addPhoto(scarfId);
    deviceA.backend.failNextRequest('createSignedUrls', 'unauthenticated');

    await deviceA.sync();

    expect(deviceA.accountState.signOutReason).toBe('expired');
  });

  test('loses no pending change', async () => {
    const { deviceA, deviceB } = await createSyncedDevices();
    await deviceA.addScarf('New', { photoCount: 1 });
    deviceA.backend.expireSession();
    await deviceA.sync();

    await deviceA.signIn();
    await deviceB.sync();

    expect(deviceB.designNames).toEqual(['New', 'Original']);
    expect(deviceB.fileNames).toHaveLength(2);
  });
});

describe('account deletion', () => {
  test('can count the photos that a last sync leaves missing', async () => {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices();
    await deviceA.addPhoto(scarfId);
    await deviceA.sync();
    await deviceA.addPhoto(scarfId);
    deviceA.backend.failNextRequest('createSignedUrls', 'unreachable');
    await deviceA.sync();

    await deviceB.sync();

    expect(deviceB.syncState.missingPhotoCount).toBe(1);
    expect(deviceB.getPhotoContents(scarfId)).toEqual([expect.any(String), null]);
  });

  test('signs out and keeps the collection on the phone', async () => {
    const { server, deviceA } = await createSyncedDevices();

    await deviceA.accountState.deleteAccount();

    expect(server.hasAccount('user1')).toBe(false);
    expect(deviceA.accountState).toMatchObject({
      session: null,
      signOutReason: null,
      lastEmail: null,
    });
    expect(deviceA.designNames).toEqual(['Original']);
  });

  test('succeeds on a second attempt after its response was lost', async () => {
    const { deviceA } = await createSyncedDevices();
    deviceA.backend.dropNextResponse('deleteAccount');
    await expect(deviceA.accountState.deleteAccount()).rejects.toMatchObject({
      reason: 'unreachable',
    });

    await deviceA.accountState.deleteAccount();

    expect(deviceA.accountState.session).toBeNull();
  });

  test('signs another device out, with the reason, at its next push', async () => {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices();
    await deviceA.accountState.deleteAccount();
    await deviceB.editScarf(scarfId, { designName: 'Edited' });

    await deviceB.sync();

    expect(deviceB.accountState).toMatchObject({ session: null, signOutReason: 'account-deleted' });
    expect(deviceB.designNames).toEqual(['Edited']);
  });
});

describe('Premium from the account', () => {
  async function createPremiumDevices() {
    const { server, deviceA, deviceB } = await createSyncedDevices();
    await deviceA.stores.entitlement.getState().buyPremium();
    await syncInOrder(deviceA, deviceB);
    return { server, deviceA, deviceB };
  }

  const isPremium = (device) => device.stores.entitlement.getState().isPremium;

  test('reaches the website with a sync', async () => {
    const { server } = await createPremiumDevices();

    expect(isPremium(await createSignedInDevice(server, { clientKind: 'website' }))).toBe(true);
  });

  test('applies at launch without a request', async () => {
    const { deviceB } = await createPremiumDevices();

    expect(await recordRequests(deviceB, () => deviceB.restart())).toEqual([]);
    expect(isPremium(deviceB)).toBe(true);
  });

  test('ends at sign-out, except on the device that bought it', async () => {
    const { deviceA, deviceB } = await createPremiumDevices();

    await deviceA.accountState.signOut();
    await deviceB.accountState.signOut();

    expect([deviceA, deviceB].map(isPremium)).toEqual([true, false]);
  });
});
