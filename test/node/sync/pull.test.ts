import { SCHEMA_VERSION } from '@silkfold/core/scarf/schema';
import { CURSOR_OVERLAP_MS } from '@silkfold/core/sync/pull';

import {
  createGuestDevice,
  createSignedInDevice,
  createSyncedDevices,
  HOUR_MS,
  syncInOrder,
} from './testDevice';
import { createFakeServer } from '../../fakes/createFakeServer';
import { createTestEntries } from '../../utils/testEntries';

/** Runs `action` between the last page of scarves and the first page of photos of the next pull. */
function runBetweenCollections({ backend: { remoteStore } }, action) {
  const { queryDocuments } = remoteStore;
  remoteStore.queryDocuments = async (query) => {
    if (query.collection === 'photos' && query.limit > 1) {
      remoteStore.queryDocuments = queryDocuments;
      await action();
    }
    return queryDocuments(query);
  };
}

function changeScarfDocument({ database }, scarfId, changes) {
  const scarf = database.getDocument('scarves', 'user1', scarfId);
  database.setDocument('scarves', { ...scarf, updatedAt: scarf.updatedAt + 1, ...changes });
}

function getStoredCursor(device) {
  return JSON.parse(device.services.storage.values.get('account')).data.cursor;
}

test('pulls an edit that was made before the last sync but pushed after it', async () => {
  const { server, deviceA, deviceB, scarfId } = await createSyncedDevices();
  await deviceA.editScarf(scarfId, { designName: 'Edited at 09:00' });
  server.advanceTime(HOUR_MS);
  await deviceB.addScarf('Added at 10:00');
  await deviceB.sync();
  server.advanceTime(HOUR_MS);

  await syncInOrder(deviceA, deviceB);

  expect(deviceB.designNames).toEqual(['Added at 10:00', 'Edited at 09:00']);
});

test('pulls a write that commits after a pull with a later server time', async () => {
  const { server, deviceA, deviceB } = await createSyncedDevices();
  await deviceA.addScarf('Slow commit');
  server.database.commitDelayMs = CURSOR_OVERLAP_MS - 1000;

  await syncInOrder(deviceA, deviceB);

  expect(deviceB.designNames).toEqual(['Original', 'Slow commit']);
});

test('pulls every page when all documents have the same server time', async () => {
  const server = createFakeServer(() => Date.UTC(2026, 0, 5));
  await createSignedInDevice(server, { entries: createTestEntries(601) });

  const device = await createSignedInDevice(server);

  expect(device.entries).toHaveLength(601);
});

describe('a scarf that is pushed in the middle of a slow pull', () => {
  async function pushDuringPull() {
    const { server, deviceA, deviceB, scarfId } = await createSyncedDevices();
    const lateId = await deviceA.addScarf('Late', { photoCount: 1 });
    await deviceB.editScarf(scarfId, { notes: 'Gives the pull something to read' });
    runBetweenCollections(deviceB, async () => {
      await deviceA.sync();
      server.advanceTime(HOUR_MS);
    });
    await deviceB.sync();
    return { deviceA, deviceB, lateId };
  }

  test('stays hidden while only its photo has arrived', async () => {
    const { deviceB, lateId } = await pushDuringPull();

    expect(deviceB.designNames).toEqual(['Original']);
    expect(deviceB.getEntry(lateId)).toMatchObject({ scarf: null, photos: [{ fileName: null }] });
  });

  test('is complete after the next pull', async () => {
    const { deviceA, deviceB, lateId } = await pushDuringPull();

    await deviceB.sync();

    expect(deviceB.getEntry(lateId)).toEqual(deviceA.getEntry(lateId));
  });
});

test('writes no entry for documents that it already has', async () => {
  const { deviceA } = await createSyncedDevices({ photoCount: 1 });
  deviceA.services.storage.writtenKeys.length = 0;

  await deviceA.syncState.resetCursor();
  await deviceA.sync();

  expect(new Set(deviceA.services.storage.writtenKeys)).toEqual(new Set(['account']));
});

describe('a document with a greater schemaVersion', () => {
  test('stops the pull without storing the cursor', async () => {
    const { server, deviceB, scarfId } = await createSyncedDevices();
    const cursor = getStoredCursor(deviceB);
    changeScarfDocument(server, scarfId, { schemaVersion: SCHEMA_VERSION + 1, designName: 'New' });

    await deviceB.sync();

    expect(deviceB.syncState.failure).toBe('update-required');
    expect(deviceB.designNames).toEqual(['Original']);
    expect(getStoredCursor(deviceB)).toEqual(cursor);
  });

  test('leaves a local edit of that scarf pending', async () => {
    const { server, deviceB, scarfId } = await createSyncedDevices();
    changeScarfDocument(server, scarfId, { schemaVersion: SCHEMA_VERSION + 1 });
    await deviceB.editScarf(scarfId, { designName: 'Mine' });

    await deviceB.sync();

    expect(deviceB.getEntry(scarfId).scarf).toMatchObject({
      designName: 'Mine',
      syncState: 'pending',
    });
  });
});

test('skips an invalid document, merges the others and keeps the cursor', async () => {
  const { server, deviceA, deviceB, scarfId } = await createSyncedDevices();
  const cursor = getStoredCursor(deviceB);
  await deviceA.addScarf('Valid');
  changeScarfDocument(server, scarfId, { designName: 42 });

  await syncInOrder(deviceA, deviceB);

  expect(deviceB.designNames).toEqual(['Original', 'Valid']);
  expect(deviceB.syncState.failure).toBe('invalid-document');
  expect(getStoredCursor(deviceB)).toEqual(cursor);
});

test('reports the number of scarves received during a long pull', async () => {
  const server = createFakeServer();
  await createSignedInDevice(server, { entries: createTestEntries(601) });
  const device = await createGuestDevice(server);
  const completedCounts = new Set();
  device.stores.sync.subscribe(({ progress }) => completedCounts.add(progress?.completedCount));

  await device.signIn();

  expect([...completedCounts]).toEqual([undefined, 300, 600]);
});
