import {
  createGuestDevice,
  createSignedInDevice,
  createSyncedDevices,
  createTestServer,
  HOUR_MS,
  syncInOrder,
} from './testDevice';
import { createTestEntries } from '../../utils/testEntries';

test('makes no backend call for a guest', async () => {
  const device = await createGuestDevice(createTestServer());
  const getCurrentUser = jest.spyOn(device.backend.auth, 'getCurrentUser');
  device.process.startBackgroundTasks();

  await device.addScarf('Private', { photoCount: 1 });
  device.services.appEvents.emitResume();
  await device.syncState.resetCursor();
  await device.sync();

  expect(device.backend.requests).toEqual([]);
  expect(getCurrentUser).not.toHaveBeenCalled();
});

test('gives guest scarves to the account with their versions unchanged', async () => {
  const entries = createTestEntries(3);

  const device = await createSignedInDevice(createTestServer(), { entries });

  expect(device.entries.map((entry) => entry.scarf)).toEqual(
    entries.map((entry) => ({ ...entry.scarf, ownerId: 'user1', syncState: 'synced' })),
  );
});

test('merges a guest collection with the scarves already in the account', async () => {
  const { server, deviceA } = await createSyncedDevices();

  const newDevice = await createSignedInDevice(server, { entries: createTestEntries(2) });
  await deviceA.sync();

  expect(newDevice.designNames).toEqual(['Original', 'Scarf 1', 'Scarf 2']);
  expect(deviceA.designNames).toEqual(newDevice.designNames);
});

test.each([
  ['earlier', ({ deviceA, deviceB }) => [deviceA, deviceB, deviceA]],
  ['later', ({ deviceA, deviceB }) => [deviceB, deviceA, deviceB]],
])('keeps the later edit as a whole when the %s one syncs first', async (_, getSyncOrder) => {
  const { deviceA, deviceB, scarfId } = await createSyncedDevices();
  await deviceA.editScarf(scarfId, { notes: 'Earlier' });
  await deviceB.editScarf(scarfId, { designName: 'Later' });

  await syncInOrder(...getSyncOrder({ deviceA, deviceB }));

  expect(deviceA.getEntry(scarfId).scarf).toMatchObject({ designName: 'Later', notes: '' });
  expect(deviceB.entries).toEqual(deviceA.entries);
});

test('resolves edits with the same updatedAt by revisionId', async () => {
  const { server, scarfId } = await createSyncedDevices();
  const time = server.getTime();
  const [lowDevice, highDevice] = [
    await createSignedInDevice(server, { getTime: () => time, createId: () => 'revision-a' }),
    await createSignedInDevice(server, { getTime: () => time, createId: () => 'revision-b' }),
  ];
  await highDevice.editScarf(scarfId, { designName: 'High' });
  await lowDevice.editScarf(scarfId, { designName: 'Low' });

  await syncInOrder(highDevice, lowDevice, highDevice);

  expect([...lowDevice.designNames, ...highDevice.designNames]).toEqual(['High', 'High']);
});

test('keeps an edit of a scarf created on a clock that is an hour fast', async () => {
  const server = createTestServer();
  const fastDevice = await createSignedInDevice(server, { clockOffsetMs: HOUR_MS });
  const scarfId = await fastDevice.addScarf('Created');
  await fastDevice.sync();
  const device = await createSignedInDevice(server);

  await device.editScarf(scarfId, { designName: 'Edited' });
  await syncInOrder(device, fastDevice);

  expect([...fastDevice.designNames, ...device.designNames]).toEqual(['Edited', 'Edited']);
});

test('keeps a field that was pulled while the editor was open', async () => {
  const { deviceA, deviceB, scarfId } = await createSyncedDevices();
  const saveEditor = deviceB.openEditor(scarfId);
  await deviceA.editScarf(scarfId, { notes: 'From A' });
  await syncInOrder(deviceA, deviceB);

  await saveEditor({ year: 1998 });
  await syncInOrder(deviceB, deviceA);

  expect(deviceA.getEntry(scarfId).scarf).toMatchObject({ notes: 'From A', year: 1998 });
});

test('restores a scarf that was deleted elsewhere while the editor was open', async () => {
  const { deviceA, deviceB, scarfId } = await createSyncedDevices();
  const saveEditor = deviceB.openEditor(scarfId);
  await deviceA.deleteScarf(scarfId);
  await syncInOrder(deviceA, deviceB);

  await saveEditor({ designName: 'Saved' });
  await syncInOrder(deviceB, deviceA);

  expect(deviceA.designNames).toEqual(['Saved']);
});
