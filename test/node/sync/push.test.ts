import { BackendError } from '@silkfold/core/backend/BackendError';

import {
  countRequests,
  createSignedInDevice,
  createSyncedDevices,
  createTestServer,
  recordRequests,
  syncInOrder,
} from './testDevice';

/** Makes the server refuse every batch that contains `scarfId`. */
function refuseScarf({ database }, scarfId) {
  const { writeBatch } = database;
  return jest.spyOn(database, 'writeBatch').mockImplementation((userId, batch) => {
    if (batch.scarves.some(({ id }) => id === scarfId)) throw new BackendError('permission-denied');
    writeBatch(userId, batch);
  });
}

test('sends each scarf in the same batch as its photos', async () => {
  const server = createTestServer();
  const device = await createSignedInDevice(server);
  for (const name of ['One', 'Two', 'Three']) await device.addScarf(name, { photoCount: 10 });
  const writeBatch = jest.spyOn(server.database, 'writeBatch');

  await device.sync();

  expect(
    writeBatch.mock.calls.map(([, batch]) => [batch.scarves.length, batch.photos.length]),
  ).toEqual([
    [2, 20],
    [1, 10],
  ]);
});

test('sends the unchanged scarf with a new photo, but not its synced photos', async () => {
  const { server, deviceA, scarfId } = await createSyncedDevices({ photoCount: 1 });
  await deviceA.addPhoto(scarfId);
  const writeBatch = jest.spyOn(server.database, 'writeBatch');

  await deviceA.sync();

  expect(writeBatch.mock.calls).toMatchObject([
    ['user1', { scarves: [{ id: scarfId }], photos: [{ id: deviceA.getPhotos(scarfId)[1].id }] }],
  ]);
});

test('leaves a scarf pending when it is edited during its push', async () => {
  const { deviceA, scarfId } = await createSyncedDevices();
  await deviceA.editScarf(scarfId, { designName: 'Sent' });
  const heldResponse = deviceA.backend.holdNextResponse('writeDocuments');
  const syncRun = deviceA.sync();
  const deliverResponse = await heldResponse;

  await deviceA.editScarf(scarfId, { designName: 'Edited meanwhile' });
  deliverResponse();
  await syncRun;

  expect(deviceA.getEntry(scarfId).scarf).toMatchObject({
    designName: 'Edited meanwhile',
    syncState: 'pending',
  });
});

test('keeps an offline edit pending and reports the cause', async () => {
  const { deviceA, scarfId } = await createSyncedDevices();
  const { lastSyncAt } = deviceA.syncState;
  deviceA.backend.isOffline = true;
  await deviceA.editScarf(scarfId, { designName: 'Offline' });

  await deviceA.sync();

  expect(deviceA.syncState).toMatchObject({ failure: 'offline', pendingScarfCount: 1, lastSyncAt });
});

test('repeats a push whose response was lost without duplicating the scarf', async () => {
  const { deviceA, deviceB } = await createSyncedDevices();
  await deviceA.addScarf('New');
  deviceA.backend.dropNextResponse('writeDocuments');

  await syncInOrder(deviceA, deviceA, deviceB);

  expect(deviceB.designNames).toEqual(['New', 'Original']);
  expect(deviceA.syncState).toMatchObject({ failure: null, pendingScarfCount: 0 });
});

test('pushes the rest of a refused batch in the same sync', async () => {
  const { deviceA, deviceB, scarfId } = await createSyncedDevices();
  await deviceA.editScarf(scarfId, { designName: 'Outdated' });
  await deviceA.addScarf('New');
  await deviceB.editScarf(scarfId, { designName: 'Latest' });

  await syncInOrder(deviceB, deviceA, deviceB);

  expect(deviceB.designNames).toEqual(['Latest', 'New']);
  expect(deviceA.syncState).toMatchObject({ failure: null, pendingScarfCount: 0 });
});

describe('a scarf that the server keeps refusing', () => {
  async function createRefusedScarf() {
    const { server, deviceA, scarfId } = await createSyncedDevices();
    const writeBatch = refuseScarf(server, scarfId);
    await deviceA.editScarf(scarfId, { designName: 'Refused' });
    await deviceA.addScarf('Accepted');
    await deviceA.sync();
    return { device: deviceA, writeBatch };
  }

  test('is the only one in its batch to become an error', async () => {
    const { device } = await createRefusedScarf();

    expect(device.entries.map((entry) => entry.scarf.syncState)).toEqual(['error', 'synced']);
    expect(device.syncState.failure).toBe('refused');
  });

  test('stays out of later batches', async () => {
    const { device } = await createRefusedScarf();
    await device.addScarf('Second');
    await device.addScarf('Third');

    expect(countRequests(await recordRequests(device), 'writeDocuments')).toBe(2);
    expect(device.syncState.pendingScarfCount).toBe(1);
  });

  test('syncs once the server accepts it', async () => {
    const { device, writeBatch } = await createRefusedScarf();
    writeBatch.mockRestore();

    await device.sync();

    expect(device.syncState).toMatchObject({ failure: null, pendingScarfCount: 0 });
  });
});
