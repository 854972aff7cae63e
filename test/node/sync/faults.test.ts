import {
  createGuestDevice,
  createSignedInDevice,
  createSyncedDevices,
  createTestServer,
  HOUR_MS,
  syncInOrder,
} from './testDevice';

describe('a full disk', () => {
  test('stops a pull, which completes once there is space', async () => {
    const { server, deviceA, deviceB } = await createSyncedDevices();
    await deviceA.addScarf('New');
    await deviceA.sync();
    server.advanceTime(HOUR_MS);
    deviceB.services.storage.isDiskFull = true;
    await deviceB.sync();
    expect(deviceB.syncState.failure).toBe('storage-failed');

    deviceB.services.storage.isDiskFull = false;
    await deviceB.sync();

    expect(deviceB.designNames).toEqual(['New', 'Original']);
  });

  test('stops a download, which completes once there is space', async () => {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices();
    await deviceA.addPhoto(scarfId);
    deviceB.services.photoFiles.isDiskFull = true;
    await syncInOrder(deviceA, deviceB);
    expect(deviceB.syncState).toMatchObject({ failure: 'storage-failed', missingPhotoCount: 1 });

    deviceB.services.photoFiles.isDiskFull = false;
    await deviceB.sync();

    expect(deviceB.getPhotoContents(scarfId)).toEqual(deviceA.getPhotoContents(scarfId));
  });
});

test.each(Array.from({ length: 15 }, (_, index) => index + 1))(
  'loses nothing when the app is killed after write %i of a first sign-in',
  async (writeCount) => {
    const { server, deviceA } = await createSyncedDevices({ photoCount: 1 });
    const device = await createGuestDevice(server);
    await device.addScarf('Guest 1', { photoCount: 1 });
    await device.addScarf('Guest 2', { photoCount: 1 });
    device.process.killAfterWrites(writeCount);
    await device.signIn();
    expect(device.process.isAlive()).toBe(false);

    await device.restart();
    await syncInOrder(device, deviceA);

    expect(device.designNames).toEqual(['Guest 1', 'Guest 2', 'Original']);
    expect(new Set(deviceA.entries)).toEqual(new Set(device.entries));
    expect(deviceA.fileNames).toHaveLength(6);
  },
);

describe('a server that never answers', () => {
  async function startUnansweredSync() {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices();
    const heldResponse = deviceA.backend.holdNextResponse('queryDocuments');
    void deviceA.sync();
    await heldResponse;
    return { deviceA, deviceB, scarfId };
  }

  test('does not block a save', async () => {
    const { deviceA, scarfId } = await startUnansweredSync();

    await deviceA.editScarf(scarfId, { designName: 'Saved' });

    expect(deviceA.designNames).toEqual(['Saved']);
    expect(deviceA.syncState.isSyncingRecords).toBe(true);
  });

  test('does not block sign-out or the sync of the next session', async () => {
    const { deviceA, deviceB } = await startUnansweredSync();
    await deviceA.addScarf('New');

    await deviceA.accountState.signOut();
    await deviceA.signIn();
    await deviceB.sync();

    expect(deviceB.designNames).toEqual(['New', 'Original']);
  });
});

describe('an unreadable entry', () => {
  async function pullOverUnreadableEntry() {
    const { server, deviceA, deviceB, scarfId } = await createSyncedDevices();
    const key = `scarf:${scarfId}`;
    const { values } = deviceB.services.storage;
    const readableValue = values.get(key);
    values.set(key, '{"truncated');
    await deviceB.restart();
    await deviceA.editScarf(scarfId, { designName: 'Edited' });
    await deviceA.sync();
    server.advanceTime(HOUR_MS);
    await deviceB.sync();
    return { device: deviceB, values, key, readableValue };
  }

  test('is not overwritten by a pull', async () => {
    const { device, values, key } = await pullOverUnreadableEntry();

    expect(values.get(key)).toBe('{"truncated');
    expect(device.syncState.failure).toBeNull();
  });

  test('receives the changes that it missed once it is readable again', async () => {
    const { device, values, key, readableValue } = await pullOverUnreadableEntry();
    values.set(key, readableValue);

    await device.restart();
    await device.sync();

    expect(device.designNames).toEqual(['Edited']);
  });
});

describe('an unreadable account value', () => {
  async function createDeviceWithUnreadableAccount() {
    const device = await createSignedInDevice(createTestServer());
    await device.addScarf('Unsynced');
    device.services.storage.values.set('account', '{"truncated');
    await device.restart();
    return device;
  }

  test('opens the collection signed out, and is not overwritten', async () => {
    const device = await createDeviceWithUnreadableAccount();

    await device.sync();

    expect(device.designNames).toEqual(['Unsynced']);
    expect(device.accountState.session).toBeNull();
    expect(device.services.storage.values.get('account')).toBe('{"truncated');
  });

  test('lets the owner sign in again', async () => {
    const device = await createDeviceWithUnreadableAccount();

    await device.signIn();

    expect(device.syncState).toMatchObject({ failure: null, pendingScarfCount: 0 });
  });

  test('still asks before another account takes the scarves', async () => {
    const device = await createDeviceWithUnreadableAccount();

    await device.signIn('grace@example.com');

    expect(device.accountState.ownerConflict).toMatchObject({ previousEmail: null, scarfCount: 1 });
  });
});
