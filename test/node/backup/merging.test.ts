import { createArchive, restoreArchive } from './archives';
import { createTestEntry, createTestPhoto } from '../../utils/testEntries';
import {
  createGuestDevice,
  createSignedInDevice,
  createTestServer,
  DAY_MS,
  MINUTE_MS,
  OTHER_EMAIL,
} from '../sync/testDevice';

async function backUpOneScarf(createDevice = createGuestDevice) {
  const server = createTestServer();
  const device = await createDevice(server);
  const id = await device.addScarf('Rose', { photoCount: 1 });
  await device.sync();
  server.advanceTime(MINUTE_MS);
  return {
    server,
    device,
    id,
    contents: device.getPhotoContents(id),
    archive: await createArchive(device),
  };
}

it('keeps later edits and scarves that the backup lacks', async () => {
  const { device, id, archive } = await backUpOneScarf();
  await device.editScarf(id, { designName: 'Rose Noire' });
  await device.addPhoto(id);
  await device.addScarf('Paon');
  const expectedEntries = device.entries;

  const { counts } = await restoreArchive(device, archive);

  expect(device.entries).toEqual(expectedEntries);
  expect(counts.unchanged).toBe(1);
});

it('replaces an older version', async () => {
  const { server, device, id, archive } = await backUpOneScarf();
  const target = await createGuestDevice(server);
  await restoreArchive(target, archive);
  await device.editScarf(id, { designName: 'Rose Noire' });

  const { counts } = await restoreArchive(target, await createArchive(device));

  expect(target.designNames).toEqual(['Rose Noire']);
  expect(counts.updated).toBe(1);
});

it('reports a scarf that was deleted after the backup, and leaves it in Recently deleted', async () => {
  const { device, id, archive } = await backUpOneScarf();
  await device.deleteScarf(id);

  const { counts } = await restoreArchive(device, archive);

  expect(counts.deleted).toBe(1);
  expect(device.getEntry(id).scarf.deletedAt).not.toBeNull();
});

it('recovers a removed photo once, however often it is restored', async () => {
  const { server, device, id, contents, archive } = await backUpOneScarf(createSignedInDevice);
  await device.editScarf(id, { photos: [] });
  await device.sync();

  await restoreArchive(device, archive);
  await restoreArchive(device, archive);
  await device.sync();

  expect((await createSignedInDevice(server)).getPhotoContents(id)).toEqual(contents);
});

it('replaces a photo file that the device has lost', async () => {
  const { device, id, contents, archive } = await backUpOneScarf();
  device.services.photoFiles.files.clear();

  await restoreArchive(device, archive);

  expect(device.getPhotoContents(id)).toEqual(contents);
});

it('uploads a photo whose bytes never reached the server', async () => {
  const { server, id, contents, archive } = await backUpOneScarf(createSignedInDevice);
  server.media.clear();
  const target = await createSignedInDevice(server);

  await restoreArchive(target, archive);
  await target.sync();

  expect(target.getPhotoContents(id)).toEqual(contents);
  expect(server.media.size).toBe(2);
});

it('recovers a purged scarf once, however often it is restored', async () => {
  const { server, device, id, contents, archive } = await backUpOneScarf(createSignedInDevice);
  await device.deleteScarf(id);
  await device.sync();
  server.advanceTime(31 * DAY_MS);
  server.purgeDeletedRecords();
  server.advanceTime(DAY_MS);
  await device.sync();

  await restoreArchive(device, archive);
  await device.sync();
  const { counts } = await restoreArchive(device, archive);

  const otherDevice = await createSignedInDevice(server);
  expect(counts.unchanged).toBe(1);
  expect(otherDevice.entries.map((entry) => otherDevice.getPhotoContents(entry.id))).toEqual([
    contents,
  ]);
});

it('syncs to another account with its ids and versions intact', async () => {
  const { server, device, id, contents, archive } = await backUpOneScarf(createSignedInDevice);
  const target = await createSignedInDevice(server, { email: OTHER_EMAIL });

  await restoreArchive(target, archive);
  await target.sync();

  server.advanceTime(MINUTE_MS);
  const otherDevice = await createSignedInDevice(server, { email: OTHER_EMAIL });
  expect(otherDevice.getEntry(id).scarf).toEqual({
    ...device.getEntry(id).scarf,
    ownerId: target.accountState.session.userId,
  });
  expect(otherDevice.getPhotoContents(id)).toEqual(contents);
});

it('completes when repeated after the disk filled', async () => {
  const server = createTestServer();
  const entries = Array.from({ length: 120 }, () => createTestEntry({}, [createTestPhoto()]));
  const source = await createGuestDevice(server, { entries });
  const archive = await createArchive(source);
  const target = await createGuestDevice(server);
  const unsubscribe = target.stores.repository.store.subscribe(
    () => (target.services.photoFiles.isDiskFull = true),
  );
  expect(await restoreArchive(target, archive)).toMatchObject({
    interruption: 'failed',
    newScarfCount: 70,
  });
  unsubscribe();
  target.services.photoFiles.isDiskFull = false;
  await target.restart();

  const { counts } = await restoreArchive(target, archive);

  expect(counts).toMatchObject({ added: 70, unchanged: 50 });
  expect(target.fileNames).toEqual(source.fileNames);
});
