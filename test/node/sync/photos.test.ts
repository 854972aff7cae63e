import { BackendError } from '@silkfold/core/backend/BackendError';

import {
  countRequests,
  createSignedInDevice,
  createSyncedDevices,
  recordRequests,
  syncInOrder,
} from './testDevice';

function getUploadStates(device, scarfId) {
  return device.getPhotos(scarfId).map((photo) => photo.uploadState);
}

describe('upload', () => {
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
    for (const name of ['One', 'Two', 'Three']) await deviceA.addScarf(name, { photoCount: 10 });
    deviceA.backend.failNextRequest('createSignedUrls', 'unreachable');

    expect(countRequests(await recordRequests(deviceA), 'createSignedUrls')).toBe(1);
    expect(deviceA.syncState.pendingPhotoCount).toBe(30);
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
});

describe('download', () => {
  test('gives a second device the same files', async () => {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices({ photoCount: 3 });

    expect(deviceB.fileNames).toEqual(deviceA.fileNames);
    expect(deviceB.getPhotoContents(scarfId)).toEqual(deviceA.getPhotoContents(scarfId));
  });

  test('fetches thumbnails before full images, and covers first', async () => {
    const { deviceA, deviceB } = await createSyncedDevices();
    const [firstCover, detail] = deviceA.getPhotos(
      await deviceA.addScarf('One', { photoCount: 2 }),
    );
    await deviceA.sync();
    const [secondCover] = deviceA.getPhotos(await deviceA.addScarf('Two', { photoCount: 1 }));

    await syncInOrder(deviceA, deviceB);

    const photos = [firstCover, secondCover, detail];
    expect([...deviceB.services.photoFiles.files.keys()]).toEqual([
      ...photos.map((photo) => photo.thumbnailFileName),
      ...photos.map((photo) => photo.fileName),
    ]);
  });

  test('asks again at the next sync for bytes that were not uploaded yet', async () => {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices();
    await deviceA.addPhoto(scarfId);
    deviceA.backend.failNextRequest('createSignedUrls', 'unreachable');
    await syncInOrder(deviceA, deviceB);
    expect(deviceB.syncState).toMatchObject({ failure: null, missingPhotoCount: 1 });

    await syncInOrder(deviceA, deviceB);

    expect(deviceB.getPhotoContents(scarfId)).toEqual(deviceA.getPhotoContents(scarfId));
  });

  test('leaves no file for a photo that is removed during its download', async () => {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices();
    await deviceA.addPhoto(scarfId);
    deviceB.backend.interceptNextRequest('get', async (execute) => {
      await deviceB.editScarf(scarfId, { photos: [] });
      return execute();
    });

    await syncInOrder(deviceA, deviceB);

    expect(deviceB.fileNames).toEqual([]);
  });

  test('reports progress for each photo', async () => {
    const { deviceA, deviceB } = await createSyncedDevices();
    await deviceA.addScarf('New', { photoCount: 2 });
    const reports = new Set();
    deviceB.stores.sync.subscribe(({ progress }) => reports.add(progress));

    await syncInOrder(deviceA, deviceB);

    expect([...reports].filter((progress) => progress?.step === 'download')).toEqual(
      [0, 1, 2].map((completedCount) => ({ step: 'download', completedCount, totalCount: 2 })),
    );
  });

  test('fetches nothing on the website', async () => {
    const { server, scarfId } = await createSyncedDevices({ photoCount: 2 });

    const website = await createSignedInDevice(server, { clientKind: 'website' });

    expect(website.getPhotoContents(scarfId)).toEqual([null, null]);
    expect(website.backend.requests).not.toContain('createSignedUrls');
  });
});

describe('concurrent changes', () => {
  test('keeps a photo added on one device and a later text edit from another', async () => {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices();
    await deviceA.addPhoto(scarfId);
    await deviceB.editScarf(scarfId, { designName: 'Edited' });

    await syncInOrder(deviceB, deviceA, deviceB);

    expect(deviceA.designNames).toEqual(['Edited']);
    expect(deviceB.getPhotoContents(scarfId)).toEqual([deviceA.getPhotos(scarfId)[0].fileName]);
  });

  test('keeps all photos, in the same order, when a merge gives more than ten', async () => {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices({ photoCount: 9 });
    await deviceA.addPhoto(scarfId);
    await deviceB.addPhoto(scarfId);

    await syncInOrder(deviceA, deviceB, deviceA);

    expect(deviceA.getPhotos(scarfId)).toHaveLength(11);
    expect(deviceB.getPhotos(scarfId)).toEqual(deviceA.getPhotos(scarfId));
  });

  test.each([
    ['removal', ({ deviceA, deviceB }) => [deviceA, deviceB, deviceA]],
    ['reorder', ({ deviceA, deviceB }) => [deviceB, deviceA, deviceB]],
  ])('lets a removal beat a later reorder when the %s syncs first', async (_, getSyncOrder) => {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices({ photoCount: 2 });
    const [firstPhoto, secondPhoto] = deviceA.getPhotos(scarfId);
    await deviceA.editScarf(scarfId, { photos: [firstPhoto] });
    await deviceB.editScarf(scarfId, { photos: [secondPhoto, firstPhoto] });

    await syncInOrder(...getSyncOrder({ deviceA, deviceB }));

    expect(deviceA.getPhotoContents(scarfId)).toEqual([firstPhoto.fileName]);
    expect(deviceB.getPhotos(scarfId)).toEqual(deviceA.getPhotos(scarfId));
  });
});

describe('removal', () => {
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
});
