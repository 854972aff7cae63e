import { LOCAL_CHANGE_DELAY_MS } from '@silkfold/core/sync/schedule';

import {
  countRequests,
  createGuestDevice,
  createSyncedDevices,
  flushPromises,
  HOUR_MS,
  MINUTE_MS,
  recordRequests,
} from './testDevice';

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

async function launchDevice() {
  const { server, deviceA: device, deviceB: otherDevice, scarfId } = await createSyncedDevices();
  const stopBackgroundTasks = device.process.startBackgroundTasks();
  await flushPromises();
  return { server, device, otherDevice, scarfId, stopBackgroundTasks };
}

/** Returns an array that receives the start of each later record sync, in milliseconds from now. */
function recordSyncStarts(device) {
  const originTime = Date.now();
  const startTimes = [];
  device.stores.sync.subscribe((state, previousState) => {
    if (state.isSyncingRecords && !previousState.isSyncingRecords)
      startTimes.push(Date.now() - originTime);
  });
  return startTimes;
}

test('syncs at launch', async () => {
  const { deviceA, deviceB } = await createSyncedDevices();
  await deviceB.addScarf('New');
  await deviceB.sync();

  deviceA.process.startBackgroundTasks();
  await flushPromises();

  expect(deviceA.designNames).toEqual(['New', 'Original']);
});

test('syncs after sign-in', async () => {
  const { server } = await createSyncedDevices();
  const device = await createGuestDevice(server);

  await device.enterCode();
  await flushPromises();

  expect(device.designNames).toEqual(['Original']);
});

test('syncs on resume', async () => {
  const { device } = await launchDevice();
  const startTimes = recordSyncStarts(device);

  device.services.appEvents.emitResume();
  await flushPromises();

  expect(startTimes).toEqual([0]);
});

test('rechecks the purchase on resume', async () => {
  const { device } = await launchDevice();
  await device.stores.entitlement.getState().buyPremium();
  const restore = jest.spyOn(device.services.billing, 'restore');

  device.services.appEvents.emitResume();

  expect(restore).toHaveBeenCalledTimes(1);
});

test('syncs once, shortly after a burst of local changes', async () => {
  const { server, device, scarfId } = await launchDevice();
  const startTimes = recordSyncStarts(device);

  await device.addScarf('New', { photoCount: 1 });
  await device.deleteScarf(scarfId);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(startTimes).toEqual([LOCAL_CHANGE_DELAY_MS]);
  expect(server.media.size).toBe(2);
});

test('queues one rerun for any number of requests during a sync', async () => {
  const { device } = await launchDevice();
  const startTimes = recordSyncStarts(device);
  const heldResponse = device.backend.holdNextResponse('queryDocuments');
  void device.syncState.syncNow();
  const deliverResponse = await heldResponse;

  const reruns = [1, 2, 3].map(() => device.syncState.syncNow());
  deliverResponse();
  await Promise.all(reruns);

  expect(startTimes).toHaveLength(2);
});

test('retries after 5 s, 30 s, then every 5 minutes', async () => {
  const { device } = await launchDevice();
  const startTimes = recordSyncStarts(device);
  device.backend.isOffline = true;

  await device.sync();
  await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);

  expect(startTimes).toEqual([0, 5_000, 35_000, 335_000, 635_000]);
});

test('starts the backoff again after a success', async () => {
  const { device } = await launchDevice();
  device.backend.failNextRequest('queryDocuments', 'unreachable');
  await device.sync();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  const startTimes = recordSyncStarts(device);

  device.backend.failNextRequest('queryDocuments', 'unreachable');
  await device.sync();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(startTimes).toEqual([0, 5_000]);
});

test('backs off for a failing upload although the records sync', async () => {
  const { device, scarfId } = await launchDevice();
  await device.addPhoto(scarfId);
  jest.spyOn(device.services.server, 'isLiveKey').mockReturnValue(false);
  await jest.advanceTimersByTimeAsync(LOCAL_CHANGE_DELAY_MS);
  const startTimes = recordSyncStarts(device);

  const requests = await recordRequests(device, () => jest.advanceTimersByTimeAsync(6 * MINUTE_MS));

  expect(startTimes).toEqual([5_000, 35_000, 335_000]);
  expect(countRequests(requests, 'createSignedUrls')).toBe(3);
});

test('does not retry by timer when the app needs an update', async () => {
  const { server, device } = await launchDevice();
  const [scarf] = server.database.listDocuments('scarves');
  server.database.setDocument('scarves', { ...scarf, schemaVersion: scarf.schemaVersion + 1 });
  const startTimes = recordSyncStarts(device);

  await device.sync();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(startTimes).toEqual([0]);
});

test('makes no request after the background tasks are stopped', async () => {
  const { device, stopBackgroundTasks } = await launchDevice();
  device.backend.isOffline = true;
  await device.sync();
  await device.addScarf('New');

  stopBackgroundTasks();
  device.services.appEvents.emitResume();

  expect(await recordRequests(device, () => jest.advanceTimersByTimeAsync(HOUR_MS))).toEqual([]);
});
