import { deriveRecoveryId } from '@silkfold/core/scarf/recoveryId';

import {
  createSignedInDevice,
  createSyncedDevices,
  deleteAndPurgeScarf,
  HOUR_MS,
  syncInOrder,
} from './testDevice';
import { storeTestEntries } from '../../utils/testEntries';

/** Returns `entry` as a backup restore stores it on a device that belongs to `ownerId`. */
function toRestoredEntry({ id, scarf, photos }, ownerId = null) {
  const state = { syncState: ownerId ? 'pending' : 'local', isFromBackup: true };
  return {
    id,
    scarf: { ...scarf, ...state, ownerId },
    photos: photos.map((photo) => ({ ...photo, ...state, uploadState: 'local' })),
  };
}

async function restoreEntry(device, entry) {
  await storeTestEntries(device.services, [toRestoredEntry(entry, 'user1')]);
  await device.stores.repository.reloadEntries([entry.id]);
}

/** Returns a device whose cursor has passed the tombstone of `backupEntry`. */
async function createPurgedScarf() {
  const { server, deviceA, scarfId } = await createSyncedDevices({ photoCount: 1 });
  const backupEntry = deviceA.getEntry(scarfId);
  await deleteAndPurgeScarf(deviceA, scarfId);
  server.advanceTime(HOUR_MS);
  await deviceA.sync();
  return { server, device: deviceA, backupEntry, recoveryId: deriveRecoveryId(scarfId) };
}

test('recovers a restored scarf that is older than its tombstone', async () => {
  const { server, device, backupEntry, recoveryId } = await createPurgedScarf();

  await createSignedInDevice(server, { entries: [toRestoredEntry(backupEntry)] });
  await device.sync();

  expect(device.designNames).toEqual(['Original']);
  expect(device.getPhotoContents(recoveryId)).toEqual([backupEntry.photos[0].fileName]);
});

test('keeps a cursor reset that happens during a pull', async () => {
  const { device, backupEntry, recoveryId } = await createPurgedScarf();
  await device.addScarf('Gives the pull something to read');
  const heldResponse = device.backend.holdNextResponse('readServerTime');
  void device.sync();
  const deliverResponse = await heldResponse;

  await restoreEntry(device, backupEntry);
  await device.syncState.resetCursor();
  deliverResponse();
  await device.sync();

  expect(device.getEntry(recoveryId).scarf.syncState).toBe('synced');
});

test('recovers a scarf whose restore was interrupted before the cursor reset', async () => {
  const { device, backupEntry, recoveryId } = await createPurgedScarf();
  await restoreEntry(device, backupEntry);

  await syncInOrder(device, device);

  expect(device.entries).toMatchObject([{ id: recoveryId, scarf: { syncState: 'synced' } }]);
});

test('recovers a restored scarf whose recovered copy was purged too', async () => {
  const { server, device, backupEntry, recoveryId } = await createPurgedScarf();
  const entries = [toRestoredEntry(backupEntry)];
  await deleteAndPurgeScarf(await createSignedInDevice(server, { entries }), recoveryId);

  await syncInOrder(await createSignedInDevice(server, { entries }), device);

  expect(device.getPhotoContents(deriveRecoveryId(recoveryId))).toEqual([
    backupEntry.photos[0].fileName,
  ]);
});

test('keeps a later edit over the restored version', async () => {
  const { server, deviceA, scarfId } = await createSyncedDevices();
  const entries = deviceA.entries.map((entry) => toRestoredEntry(entry));
  await deviceA.editScarf(scarfId, { designName: 'Edited after the backup' });
  await deviceA.sync();

  const device = await createSignedInDevice(server, { entries });

  expect(device.entries).toEqual(deviceA.entries);
});

test('clears isFromBackup once the server acknowledges the records', async () => {
  const { server, deviceA } = await createSyncedDevices({ photoCount: 1 });

  const device = await createSignedInDevice(server, {
    entries: [toRestoredEntry(deviceA.entries[0])],
  });

  expect(device.entries).toEqual(deviceA.entries);
});

describe('a restored photo that was removed after the backup', () => {
  async function createRemovedPhoto() {
    const { server, deviceA, scarfId } = await createSyncedDevices({ photoCount: 1 });
    const [photo] = deviceA.getPhotos(scarfId);
    const entries = [toRestoredEntry(deviceA.getEntry(scarfId))];
    async function removePhoto() {
      await deviceA.editScarf(scarfId, { photos: [] });
      await deviceA.sync();
    }
    async function restoreOnNewDevice() {
      await createSignedInDevice(server, { entries });
      await deviceA.sync();
    }
    await removePhoto();
    return { deviceA, scarfId, photo, removePhoto, restoreOnNewDevice };
  }

  test('returns under its recovery id', async () => {
    const { deviceA, scarfId, photo, restoreOnNewDevice } = await createRemovedPhoto();

    await restoreOnNewDevice();

    expect(deviceA.getPhotos(scarfId)).toMatchObject([{ id: deriveRecoveryId(photo.id) }]);
    expect(deviceA.getPhotoContents(scarfId)).toEqual([photo.fileName]);
  });

  test('returns once when two devices restore it', async () => {
    const { deviceA, scarfId, photo, restoreOnNewDevice } = await createRemovedPhoto();

    await restoreOnNewDevice();
    await restoreOnNewDevice();

    expect(deviceA.getPhotoContents(scarfId)).toEqual([photo.fileName]);
  });

  test('returns again after its recovered copy was removed too', async () => {
    const { deviceA, scarfId, photo, removePhoto, restoreOnNewDevice } = await createRemovedPhoto();
    await restoreOnNewDevice();
    await removePhoto();

    await restoreOnNewDevice();

    expect(deviceA.getPhotoContents(scarfId)).toEqual([photo.fileName]);
  });
});
