import { getDocumentId } from '@silkfold/core/backend/documents';
import { getMediaKey } from '@silkfold/core/backend/mediaKeys';
import { deriveRecoveryId } from '@silkfold/core/scarf/recoveryId';
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import { createEmulatorDevice, createSignedInEmulatorDevice } from './emulatorDevice';
import { devSwitches } from '../../../dev/controls/devSwitches';
import { purgeScarf } from '../../../functions/src/purge/expiredScarves';
import { DAY_MS, syncInOrder, waitForSync } from '../../node/sync/testDevice';
import { closeAdminApp, getAdminAuth, getAdminFirestore } from '../../runner/admin';
import { createTestEmail } from '../../runner/testBackend';
import { createTestEntries } from '../../utils/testEntries';

afterEach(() => jest.restoreAllMocks());
afterAll(closeAdminApp);

/** Returns two devices of one account that share a scarf with one photo. */
async function createDevicePair() {
  const email = createTestEmail();
  const deviceA = await createEmulatorDevice();
  const scarfId = await deviceA.addScarf('Original', { photoCount: 1 });
  await deviceA.signIn(email);
  const deviceB = await createSignedInEmulatorDevice(email);
  return { deviceA, deviceB, scarfId, email, ownerId: deviceA.accountState.session.userId };
}

async function deleteAndPurgeScarf(device, ownerId, scarfId) {
  await device.deleteScarf(scarfId);
  await device.sync();
  const firestore = getAdminFirestore();
  const reference = firestore.collection('scarves').doc(getDocumentId(ownerId, scarfId));
  await purgeScarf({ firestore, time: Date.now() + 31 * DAY_MS }, reference);
}

test('check 7: a guest’s 3 scarves remain after sign-in and reach a second device', async () => {
  const email = createTestEmail();
  const secondDevice = await createSignedInEmulatorDevice(email);

  const firstDevice = await createSignedInEmulatorDevice(email, { entries: createTestEntries(3) });
  await secondDevice.sync();

  expect(firstDevice.designNames).toEqual(['Scarf 1', 'Scarf 2', 'Scarf 3']);
  expect(new Set(secondDevice.entries)).toEqual(new Set(firstDevice.entries));
  expect(secondDevice.entries.map(({ scarf }) => scarf.syncState)).toEqual(Array(3).fill('synced'));
});

test('check 8: an offline edit is pushed at the next launch', async () => {
  const { deviceA, deviceB, scarfId } = await createDevicePair();
  devSwitches.setState({ isOffline: true });
  await deviceA.editScarf(scarfId, { designName: 'Edited offline' });
  await deviceA.sync();
  expect(deviceA.syncState).toMatchObject({ failure: 'offline', pendingScarfCount: 1 });

  const reconnectedAt = Date.now();
  devSwitches.setState({ isOffline: false });
  await deviceA.restart();
  deviceA.process.startBackgroundTasks();
  await waitForSync(deviceA);
  await deviceB.sync();

  expect(deviceB.designNames).toEqual(['Edited offline']);
  expect(deviceA.syncState.lastSyncAt).toBeGreaterThan(reconnectedAt);
});

test.each([
  ['earlier', ['deviceA', 'deviceB', 'deviceA']],
  ['later', ['deviceB', 'deviceA']],
])(
  'check 9: the later edit wins on both devices when the %s one syncs first',
  async (_, syncOrder) => {
    const pair = await createDevicePair();
    const { deviceA, deviceB, scarfId } = pair;
    await deviceA.editScarf(scarfId, { designName: 'Earlier edit', notes: 'Replaced too' });
    await setTimeout(5);
    await deviceB.editScarf(scarfId, { designName: 'Later edit' });

    await syncInOrder(...syncOrder.map((name) => pair[name]));

    expect(deviceA.getEntry(scarfId).scarf).toMatchObject({
      designName: 'Later edit',
      notes: '',
      syncState: 'synced',
    });
    expect(deviceB.getEntry(scarfId)).toEqual(deviceA.getEntry(scarfId));
  },
);

test('a photo and its thumbnail arrive byte for byte', async () => {
  const { deviceA, deviceB, scarfId } = await createDevicePair();
  const fullBytes = await readFile('dev/sample-collection/rose-des-vents.jpg');
  const thumbnailBytes = await readFile('dev/sample-collection/thumbnails/rose-des-vents.jpg');
  const photo = await deviceA.createPhoto();
  await deviceA.services.photoFiles.writeFile(photo.fileName, fullBytes);
  await deviceA.services.photoFiles.writeFile(photo.thumbnailFileName, thumbnailBytes);
  await deviceA.editScarf(scarfId, { photos: [photo] });

  await syncInOrder(deviceA, deviceB);

  const [{ fileName, thumbnailFileName }] = deviceB.getPhotos(scarfId);
  expect(fullBytes.equals(await deviceB.services.photoFiles.readFile(fileName))).toBe(true);
  expect(thumbnailBytes.equals(await deviceB.services.photoFiles.readFile(thumbnailFileName))).toBe(
    true,
  );
});

test('a removed photo leaves the other device and the bucket', async () => {
  const { deviceA, deviceB, scarfId, ownerId } = await createDevicePair();
  const key = getMediaKey({ ownerId, scarfId, photoId: deviceB.getPhotos(scarfId)[0].id }, 'full');
  await deviceB.editScarf(scarfId, { photos: [] });

  await syncInOrder(deviceB, deviceA);

  expect(deviceA.fileNames).toEqual([]);
  expect(await deviceA.backend.mediaStore.get(key)).toBeNull();
});

test('a deletion reaches the other device, which can restore the scarf with its photo', async () => {
  const { deviceA, deviceB, scarfId } = await createDevicePair();
  const photoContents = deviceA.getPhotoContents(scarfId);
  await deviceA.deleteScarf(scarfId);
  await syncInOrder(deviceA, deviceB);
  expect(deviceB.designNames).toEqual([]);

  await deviceB.stores.collection.getState().restoreScarves([scarfId]);
  await syncInOrder(deviceB, deviceA);

  expect(deviceA.designNames).toEqual(['Original']);
  expect(deviceA.getPhotoContents(scarfId)).toEqual(photoContents);
});

test('a purge removes the scarf and its files from a device that missed the deletion', async () => {
  const { deviceA, deviceB, scarfId, ownerId } = await createDevicePair();
  await deleteAndPurgeScarf(deviceA, ownerId, scarfId);

  await deviceB.sync();

  expect(deviceB.getEntry(scarfId)?.scarf ?? null).toBeNull();
  expect(deviceB.fileNames).toEqual([]);
});

test('an edit made after a purge survives as a new scarf, with its photo', async () => {
  const { deviceA, deviceB, scarfId, ownerId } = await createDevicePair();
  const photoContents = deviceA.getPhotoContents(scarfId);
  await deleteAndPurgeScarf(deviceA, ownerId, scarfId);
  await deviceB.editScarf(scarfId, { designName: 'Edited late' });

  await syncInOrder(deviceB, deviceA);

  expect(deviceA.designNames).toEqual(['Edited late']);
  expect(deviceA.getPhotoContents(deriveRecoveryId(scarfId))).toEqual(photoContents);
});

test('deleting the account signs out both devices, which keep their scarves', async () => {
  const { deviceA, deviceB, scarfId, ownerId } = await createDevicePair();

  await deviceA.accountState.deleteAccount();
  await deviceB.editScarf(scarfId, { designName: 'Edited afterwards' });
  await deviceB.sync();

  expect(deviceA.accountState).toMatchObject({ session: null, signOutReason: null });
  expect(deviceB.accountState).toMatchObject({ session: null, signOutReason: 'account-deleted' });
  expect([deviceA.designNames, deviceB.designNames]).toEqual([['Original'], ['Edited afterwards']]);
  const scarves = await getAdminFirestore()
    .collection('scarves')
    .where('ownerId', '==', ownerId)
    .get();
  expect(scarves.size).toBe(0);
});

test('the scarves of a deleted account can be added to a new one, with their photos', async () => {
  const { deviceA, scarfId, email } = await createDevicePair();
  await deviceA.accountState.deleteAccount();
  await deviceA.enterCode(email);

  await deviceA.accountState.resolveOwnerConflict('add');
  await deviceA.sync();

  const newDevice = await createSignedInEmulatorDevice(email);
  expect(newDevice.getPhotoContents(scarfId)).toEqual([deviceA.getPhotos(scarfId)[0].fileName]);
});

test('a refused token refresh asks for a new sign-in, after which the pending edit is pushed', async () => {
  const { deviceA, scarfId, email, ownerId } = await createDevicePair();
  await deviceA.editScarf(scarfId, { designName: 'Pending edit' });
  await getAdminAuth().updateUser(ownerId, { disabled: true });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);
  await deviceA.sync();
  expect(deviceA.accountState).toMatchObject({ session: null, signOutReason: 'expired' });

  clock.mockRestore();
  await getAdminAuth().updateUser(ownerId, { disabled: false });
  await deviceA.signIn(email);

  expect((await createSignedInEmulatorDevice(email)).designNames).toEqual(['Pending edit']);
});

test('a guest’s purchase is claimed at sign-in and gives a second device Premium', async () => {
  const email = createTestEmail();
  const buyer = await createEmulatorDevice();
  await buyer.stores.entitlement.getState().buyPremium();

  await buyer.signIn(email);

  const secondDevice = await createSignedInEmulatorDevice(email);
  expect(secondDevice.stores.entitlement.getState()).toMatchObject({
    isPremium: true,
    isOnAccount: true,
  });
});
