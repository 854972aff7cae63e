import {
  createSignedInDevice,
  createSyncedDevices,
  deleteAndPurgeScarf,
  EMAIL,
  OTHER_EMAIL,
  recordRequests,
  syncInOrder,
} from './testDevice';

/** Returns a signed-out phone with a synced photo, a photo that was never downloaded and an unsynced scarf. */
async function createSignedOutDevice() {
  const { server, deviceA, deviceB, scarfId } = await createSyncedDevices({ photoCount: 1 });
  await deviceA.addPhoto(scarfId);
  deviceB.backend.failNextRequest('createSignedUrls', 'unauthenticated');
  await syncInOrder(deviceA, deviceB);
  const queuedId = await deviceB.addScarf('Queued', { photoCount: 1 });
  return { server, device: deviceB, scarfId, queuedId };
}

async function createOwnerConflict() {
  const fixture = await createSignedOutDevice();
  await fixture.device.signIn(OTHER_EMAIL);
  return fixture;
}

test('sends nothing to the second account before the user chooses', async () => {
  const { device } = await createSignedOutDevice();

  const requests = await recordRequests(device, () => device.signIn(OTHER_EMAIL));

  expect(requests).toEqual(['requestCode', 'verifyCode']);
});

test('still asks, with the counts, after a restart', async () => {
  const { device } = await createOwnerConflict();

  await device.restart();

  expect(device.accountState.session).toBeNull();
  expect(device.accountState.ownerConflict).toEqual({
    email: OTHER_EMAIL,
    previousEmail: EMAIL,
    scarfCount: 2,
    deletedScarfCount: 0,
    unsyncedScarfCount: 1,
    missingPhotoCount: 1,
  });
});

test('counts a scarf that is added while the choice is open', async () => {
  const { device } = await createOwnerConflict();

  await device.addScarf('Added meanwhile');

  expect(device.accountState.ownerConflict).toMatchObject({ scarfCount: 3, unsyncedScarfCount: 2 });
});

test('counts every scarf as unsynced when its account is deleted', async () => {
  const { deviceA } = await createSyncedDevices();
  await deviceA.accountState.deleteAccount();

  await deviceA.signIn(OTHER_EMAIL);

  expect(deviceA.accountState.ownerConflict).toMatchObject({
    previousEmail: null,
    unsyncedScarfCount: 1,
  });
});

test('does not ask when the earlier account left no scarves', async () => {
  const { server } = await createSyncedDevices();
  const device = await createSignedInDevice(server, { email: OTHER_EMAIL });
  await device.accountState.signOut();

  await device.signIn(EMAIL);

  expect(device.designNames).toEqual(['Original']);
});

describe('Add to this account', () => {
  test('copies the scarves with their ids and versions', async () => {
    const { server, device, scarfId } = await createOwnerConflict();

    await device.accountState.resolveOwnerConflict('add');
    await device.sync();

    expect(server.database.getDocument('scarves', 'user2', scarfId)).toEqual({
      ...server.database.getDocument('scarves', 'user1', scarfId),
      ownerId: 'user2',
    });
  });

  test('uploads only the photos that are on the device', async () => {
    const { server, device, scarfId, queuedId } = await createOwnerConflict();

    await device.accountState.resolveOwnerConflict('add');
    await device.sync();

    const otherDevice = await createSignedInDevice(server, { email: OTHER_EMAIL });
    expect(otherDevice.getPhotoContents(scarfId)).toEqual([expect.any(String)]);
    expect(otherDevice.getPhotoContents(queuedId)).toEqual([expect.any(String)]);
  });
});

describe('Add to an account that has held the same scarf', () => {
  async function addToAccount(device, email) {
    await device.accountState.signOut();
    await device.signIn(email);
    await device.accountState.resolveOwnerConflict('add');
    await device.sync();
  }

  /** deviceA stays in the first account, and deviceB has taken the scarf to the second. */
  async function createDevicesInTwoAccounts() {
    const fixture = await createSyncedDevices({ photoCount: 1 });
    await addToAccount(fixture.deviceB, OTHER_EMAIL);
    return fixture;
  }

  test('keeps a scarf that the other account deleted', async () => {
    const { deviceA, deviceB, scarfId } = await createDevicesInTwoAccounts();
    await deviceB.deleteScarf(scarfId);

    await addToAccount(deviceB, EMAIL);
    await deviceA.sync();

    expect([deviceA.designNames, deviceB.designNames]).toEqual([['Original'], ['Original']]);
  });

  test('keeps a photo that the other account removed', async () => {
    const { deviceA, deviceB, scarfId } = await createDevicesInTwoAccounts();
    const expectedContents = deviceA.getPhotoContents(scarfId);
    await deviceB.editScarf(scarfId, { photos: [] });

    await addToAccount(deviceB, EMAIL);

    expect(deviceB.getPhotoContents(scarfId)).toEqual(expectedContents);
  });

  test('adds a photo that this account had removed', async () => {
    const { deviceA, deviceB, scarfId } = await createDevicesInTwoAccounts();
    const expectedContents = deviceA.getPhotoContents(scarfId);
    await deviceA.editScarf(scarfId, { photos: [] });
    await deviceA.sync();

    await addToAccount(deviceB, EMAIL);
    await deviceA.sync();

    expect(deviceA.getPhotoContents(scarfId)).toEqual(expectedContents);
  });

  test('adds a scarf that this account had purged', async () => {
    const { deviceA, deviceB, scarfId } = await createDevicesInTwoAccounts();
    await deleteAndPurgeScarf(deviceA, scarfId);

    await addToAccount(deviceB, EMAIL);
    await deviceA.sync();

    expect([deviceA.designNames, deviceB.designNames]).toEqual([['Original'], ['Original']]);
  });
});

test('Remove from this phone deletes the entries and files, but not the first account’s copy', async () => {
  const { server, device } = await createOwnerConflict();

  await device.accountState.resolveOwnerConflict('remove');
  await device.sync();

  expect([...device.entries, ...device.fileNames]).toEqual([]);
  expect(server.database.listDocuments('scarves')).toMatchObject([
    { ownerId: 'user1', deletedAt: null },
  ]);
});

test('Cancel leaves the scarves for their owner’s next sign-in', async () => {
  const { server, device } = await createOwnerConflict();

  await device.accountState.resolveOwnerConflict('cancel');
  await device.signIn(EMAIL);

  expect(server.database.listDocuments('scarves')).toMatchObject([
    { ownerId: 'user1' },
    { ownerId: 'user1' },
  ]);
});

test.each([
  ['add', ['Original', 'Queued']],
  ['remove', []],
])('resumes "%s" when the app is killed after its first scarf', async (choice, expectedNames) => {
  const { server, device } = await createOwnerConflict();
  device.process.killAfterWrites(2);
  await expect(device.accountState.resolveOwnerConflict(choice)).rejects.toThrow('killed');

  await device.restart();
  await device.sync();

  const otherDevice = await createSignedInDevice(server, { email: OTHER_EMAIL });
  expect([device.designNames, otherDevice.designNames]).toEqual([expectedNames, expectedNames]);
});
