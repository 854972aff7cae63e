import { countRequests, createSyncedDevices, recordRequests } from './testDevice';

function getUploadStates(device, scarfId) {
  return device.getPhotos(scarfId).map((photo) => photo.uploadState);
}

test('writes the document once, before the bytes', async () => {
  const { deviceA, scarfId } = await createSyncedDevices();
  await deviceA.addPhoto(scarfId);

  const requests = await recordRequests(deviceA);

  expect(requests.filter((name) => ['writeDocuments', 'put'].includes(name))).toEqual([
    'writeDocuments',
    'put',
    'put',
  ]);
});

test('marks only the photo that failed', async () => {
  const { deviceA } = await createSyncedDevices();
  const scarfId = await deviceA.addScarf('New', { photoCount: 2 });
  deviceA.backend.failNextRequest('put', 'unreachable');

  await deviceA.sync();

  expect(getUploadStates(deviceA, scarfId)).toEqual(['failed', 'uploaded']);
  expect(deviceA.syncState).toMatchObject({ failure: 'transfer-failed', pendingPhotoCount: 1 });
});

test('sends no full image when its thumbnail fails', async () => {
  const { server, deviceA, scarfId } = await createSyncedDevices();
  await deviceA.addPhoto(scarfId);
  deviceA.backend.failNextRequest('put', 'unreachable');

  await deviceA.sync();

  expect([...server.media.keys()]).toEqual([]);
});

test('sends a failed photo again on retry', async () => {
  const { deviceA, scarfId } = await createSyncedDevices();
  await deviceA.addPhoto(scarfId);
  deviceA.backend.failNextRequest('put', 'unreachable');
  await deviceA.sync();

  await deviceA.syncState.retryPhotos();

  expect(getUploadStates(deviceA, scarfId)).toEqual(['uploaded']);
  expect(deviceA.syncState.failure).toBeNull();
});

test('stops after one batch when the connection is lost', async () => {
  const { deviceA } = await createSyncedDevices();
  for (const name of ['A', 'B', 'C', 'D']) await deviceA.addScarf(name, { photoCount: 10 });
  deviceA.backend.failNextRequest('createSignedUrls', 'unreachable');

  expect(countRequests(await recordRequests(deviceA), 'createSignedUrls')).toBe(1);
  expect(deviceA.syncState.pendingPhotoCount).toBe(40);
});

test('reports a missing file and uploads the other photos', async () => {
  const { deviceA } = await createSyncedDevices();
  const scarfId = await deviceA.addScarf('New', { photoCount: 2 });
  await deviceA.services.photoFiles.deleteFile(deviceA.getPhotos(scarfId)[0].fileName);

  await deviceA.sync();

  expect(getUploadStates(deviceA, scarfId)).toEqual(['failed', 'uploaded']);
  expect(deviceA.syncState.failure).toBe('photo-file-missing');
});

test('sends the full image in place of a missing thumbnail', async () => {
  const { server, deviceA, scarfId } = await createSyncedDevices();
  await deviceA.addPhoto(scarfId);
  const [{ fileName, thumbnailFileName }] = deviceA.getPhotos(scarfId);
  const fullBytes = await deviceA.services.photoFiles.readFile(fileName);
  await deviceA.services.photoFiles.deleteFile(thumbnailFileName);

  await deviceA.sync();

  expect([...server.media.values()]).toEqual([fullBytes, fullBytes]);
});

test('does not hold back the next record sync', async () => {
  const { deviceA, deviceB, scarfId } = await createSyncedDevices();
  await deviceA.addPhoto(scarfId);
  const heldResponse = deviceA.backend.holdNextResponse('put');
  await deviceA.syncState.syncNow();
  await heldResponse;

  await deviceA.editScarf(scarfId, { designName: 'Edited' });
  await deviceA.syncState.syncNow();
  await deviceB.sync();

  expect(deviceB.designNames).toEqual(['Edited']);
  expect(getUploadStates(deviceA, scarfId)).toEqual(['uploading']);
});

test('sends a photo that is added during a long download before that download ends', async () => {
  const { deviceA, deviceB, scarfId } = await createSyncedDevices();
  await deviceA.addScarf('Many photos', { photoCount: 60 });
  await deviceA.sync();
  deviceB.backend.interceptNextRequest('get', async (execute) => {
    await deviceB.addPhoto(scarfId);
    await deviceB.syncState.syncNow();
    return execute();
  });

  const requests = await recordRequests(deviceB);

  expect(requests.filter((name) => ['get', 'put'].includes(name))).toEqual([
    ...Array(50).fill('get'),
    ...Array(2).fill('put'),
    ...Array(70).fill('get'),
  ]);
});
