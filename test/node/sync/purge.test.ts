import { deriveRecoveryId } from '@silkfold/core/scarf/recoveryId';

import {
  createSignedInDevice,
  createSyncedDevices,
  DAY_MS,
  deleteAndPurgeScarf,
  syncInOrder,
} from './testDevice';

test('drops a purged scarf and its files on a device that reconnects on day 45', async () => {
  const { server, deviceA, deviceB, scarfId } = await createSyncedDevices({ photoCount: 1 });
  await deleteAndPurgeScarf(deviceA, scarfId);
  server.advanceTime(14 * DAY_MS);

  await syncInOrder(deviceB, deviceA);

  expect([...deviceA.entries, ...deviceB.entries]).toEqual([]);
  expect([...deviceA.fileNames, ...deviceB.fileNames]).toEqual([]);
});

test('keeps a deleted scarf past 30 days until its tombstone arrives', async () => {
  const { server, deviceA, scarfId } = await createSyncedDevices();
  await deviceA.deleteScarf(scarfId);
  await deviceA.sync();
  server.advanceTime(45 * DAY_MS);

  deviceA.process.startBackgroundTasks();
  await deviceA.sync();

  expect(deviceA.entries).toHaveLength(1);
});

test('keeps a scarf that the server lacks', async () => {
  const { server, deviceA } = await createSyncedDevices();
  server.database.deleteDocuments('scarves', () => true);
  await deviceA.addScarf('New');

  await deviceA.syncState.resetCursor();
  await deviceA.sync();

  expect(deviceA.designNames).toEqual(['New', 'Original']);
});

test('keeps scarf, edit and photos when an offline edit follows a deletion', async () => {
  const { server, deviceA, deviceB, scarfId } = await createSyncedDevices({ photoCount: 2 });
  const photoContents = deviceA.getPhotoContents(scarfId);
  await deviceA.deleteScarf(scarfId);
  await deviceA.sync();
  server.advanceTime(DAY_MS);
  await deviceB.editScarf(scarfId, { designName: 'Edited on Tuesday' });

  await syncInOrder(deviceB, deviceA);

  expect(deviceA.designNames).toEqual(['Edited on Tuesday']);
  expect(deviceA.getPhotoContents(scarfId)).toEqual(photoContents);
});

test('drops a pending edit that is older than the tombstone', async () => {
  const { deviceA, deviceB, scarfId } = await createSyncedDevices();
  await deviceB.editScarf(scarfId, { designName: 'Edited first' });
  await deleteAndPurgeScarf(deviceA, scarfId);

  await deviceB.sync();

  expect(deviceB.entries).toEqual([]);
  expect(deviceB.syncState.failure).toBeNull();
});

describe('recovery of a purged scarf with later local work', () => {
  test('moves the edit and the photos to new ids in one sync', async () => {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices({ photoCount: 2 });
    const photos = deviceB.getPhotos(scarfId);
    await deleteAndPurgeScarf(deviceA, scarfId);
    await deviceB.editScarf(scarfId, { designName: 'Edited later' });

    await syncInOrder(deviceB, deviceA);

    const recoveryId = deriveRecoveryId(scarfId);
    expect(deviceA.designNames).toEqual(['Edited later']);
    expect(deviceA.getPhotos(recoveryId)).toMatchObject(
      photos.map(({ id }) => ({ id: deriveRecoveryId(id) })),
    );
    expect(deviceA.getPhotoContents(recoveryId)).toEqual(photos.map((photo) => photo.fileName));
  });

  test('is caused by a new photo alone', async () => {
    const { server, deviceA, deviceB, scarfId } = await createSyncedDevices();
    await deleteAndPurgeScarf(deviceA, scarfId);
    await deviceB.addPhoto(scarfId);

    await deviceB.sync();

    expect(server.database.listDocuments('photos')).toMatchObject([
      { scarfId: deriveRecoveryId(scarfId) },
    ]);
  });

  test('gives one scarf, with the later edit, when two devices recover it', async () => {
    const { server, deviceA, deviceB, scarfId } = await createSyncedDevices({ photoCount: 1 });
    const deviceC = await createSignedInDevice(server);
    await deleteAndPurgeScarf(deviceA, scarfId);
    await deviceC.editScarf(scarfId, { designName: 'Earlier' });
    await deviceB.editScarf(scarfId, { designName: 'Later' });

    await syncInOrder(deviceB, deviceC);

    expect(deviceC.designNames).toEqual(['Later']);
    expect(deviceC.entries).toEqual(deviceB.entries);
  });

  test('takes one sync when another device’s recovered copy was purged too', async () => {
    const { server, deviceA, deviceB, scarfId } = await createSyncedDevices();
    const deviceC = await createSignedInDevice(server);
    const recoveryId = deriveRecoveryId(scarfId);
    await deleteAndPurgeScarf(deviceA, scarfId);
    await deviceB.editScarf(scarfId, { designName: 'Recovered' });
    await deviceB.sync();
    await deleteAndPurgeScarf(deviceB, recoveryId);
    await deviceC.editScarf(scarfId, { designName: 'Edited last' });

    await deviceC.sync();

    expect(deviceC.entries).toMatchObject([
      { id: deriveRecoveryId(recoveryId), scarf: { syncState: 'synced' } },
    ]);
  });

  test('makes no duplicate when the app is killed between the copy and the removal', async () => {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices({ photoCount: 1 });
    const photoContents = deviceB.getPhotoContents(scarfId);
    await deleteAndPurgeScarf(deviceA, scarfId);
    await deviceB.editScarf(scarfId, { designName: 'Edited later' });
    deviceB.process.killAfterWrites(1);
    await deviceB.sync();
    await deviceB.restart();
    expect(deviceB.entries).toHaveLength(2);

    await deviceB.sync();

    expect(deviceB.designNames).toEqual(['Edited later']);
    expect(deviceB.getPhotoContents(deriveRecoveryId(scarfId))).toEqual(photoContents);
  });

  test('keeps the scarf where it is while the value at its recovery id is unreadable', async () => {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices();
    await deleteAndPurgeScarf(deviceA, scarfId);
    await deviceB.editScarf(scarfId, { designName: 'Edited later' });
    deviceB.services.storage.values.set(`scarf:${deriveRecoveryId(scarfId)}`, null);

    await deviceB.sync();

    expect(deviceB.getEntry(scarfId).scarf.designName).toBe('Edited later');
  });
});
