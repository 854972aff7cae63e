import {
  countRequests,
  createGuestDevice,
  createSyncedDevices,
  createTestServer,
  recordRequests,
  waitForSync,
} from './testDevice';
import { createTestEntries, createTestEntry, createTestPhoto } from '../../utils/testEntries';

/** The real readServerTime is a write followed by a read. */
function countNetworkRequests(requests) {
  return requests.length + countRequests(requests, 'readServerTime');
}

/** Signs in, and measures the sync that the sign-in starts. */
async function measureFirstSync(device) {
  const updateSizes = [];
  let photoUpdateCount = 0;
  device.stores.repository.store.subscribe(({ changes }) => {
    updateSizes.push(changes.size);
    photoUpdateCount += Number(device.syncState.isTransferringPhotos);
  });
  await Promise.all([waitForSync(device), device.enterCode()]);
  const requests = device.backend.requests.filter((name) => !name.endsWith('Code'));
  return {
    requests,
    updateSizes,
    photoUpdateCount,
    syncState: device.syncState,
    entryCount: device.entries.length,
  };
}

async function measureFirstPushAndPull(entries) {
  const server = createTestServer();
  const push = await measureFirstSync(await createGuestDevice(server, { entries }));
  const pull = await measureFirstSync(await createGuestDevice(server));
  return { push, pull };
}

describe('5,000 scarves', () => {
  let push, pull;
  beforeAll(async () => {
    ({ push, pull } = await measureFirstPushAndPull(createTestEntries(5000)));
  });

  test('are pushed in at most 220 requests', () => {
    expect(push.syncState.pendingScarfCount).toBe(0);
    expect(countNetworkRequests(push.requests)).toBeLessThanOrEqual(220);
  });

  test('are pulled in at most 25 requests', () => {
    expect(pull.entryCount).toBe(5000);
    expect(countNetworkRequests(pull.requests)).toBeLessThanOrEqual(25);
  });

  test('reach the store in updates of 100, between which a save can run', () => {
    expect(pull.updateSizes).toEqual(Array(50).fill(100));
    expect(Math.max(...push.updateSizes)).toBe(100);
  });
});

describe('650 photos', () => {
  const FILE_COUNT = 1300;
  let measurements;
  beforeAll(async () => {
    const entries = Array.from({ length: 650 }, () => createTestEntry({}, [createTestPhoto()]));
    measurements = await measureFirstPushAndPull(entries);
  });

  test.each([
    ['push', 'put'],
    ['pull', 'get'],
  ])('need one signing request per 25 or more files in a first %s', (direction, requestName) => {
    const { requests } = measurements[direction];

    expect(countRequests(requests, requestName)).toBe(FILE_COUNT);
    expect(countRequests(requests, 'createSignedUrls')).toBeLessThanOrEqual(FILE_COUNT / 25);
  });

  test('are downloaded with one store update per 25 or more files', () => {
    expect(measurements.pull.photoUpdateCount).toBeLessThanOrEqual(FILE_COUNT / 25);
  });
});

test('makes three reads and no write in an idle sync', async () => {
  const { deviceA } = await createSyncedDevices({ photoCount: 1 });

  const requests = await recordRequests(deviceA);

  expect(requests.sort()).toEqual(['queryDocuments', 'queryDocuments', 'readEntitlement']);
});
