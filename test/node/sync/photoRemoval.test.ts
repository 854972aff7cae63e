import { BackendError } from '@silkfold/core/backend/BackendError';

import { createSyncedDevices, recordRequests, syncInOrder } from './testDevice';

test('deletes the bytes on the server and on the other device', async () => {
  const { server, deviceA, deviceB, scarfId } = await createSyncedDevices({ photoCount: 1 });
  await deviceA.editScarf(scarfId, { photos: [] });

  await syncInOrder(deviceA, deviceB);

  expect(server.media.size).toBe(0);
  expect(deviceB.fileNames).toEqual([]);
});

test('requests no deletion until the server has acknowledged the removal', async () => {
  const { server, deviceA, scarfId } = await createSyncedDevices({ photoCount: 1 });
  await deviceA.editScarf(scarfId, { photos: [] });
  jest.spyOn(server.database, 'writeBatch').mockImplementation(() => {
    throw new BackendError('permission-denied');
  });

  expect(await recordRequests(deviceA)).not.toContain('deleteMedia');
});

test('repeats a failed deletion at the next sync, and only then', async () => {
  const { deviceA, scarfId } = await createSyncedDevices({ photoCount: 1 });
  await deviceA.editScarf(scarfId, { photos: [] });
  deviceA.backend.failNextRequest('deleteMedia', 'unreachable');
  await deviceA.sync();

  expect(await recordRequests(deviceA)).toContain('deleteMedia');
  expect(await recordRequests(deviceA)).not.toContain('deleteMedia');
});
