import { createSignedInDevice, createSyncedDevices, syncInOrder } from './testDevice';

test('gives a second device the same files', async () => {
  const { deviceA, deviceB, scarfId } = await createSyncedDevices({ photoCount: 3 });

  expect(deviceB.fileNames).toEqual(deviceA.fileNames);
  expect(deviceB.getPhotoContents(scarfId)).toEqual(deviceA.getPhotoContents(scarfId));
});

test('fetches thumbnails before full images, and covers first', async () => {
  const { deviceA, deviceB } = await createSyncedDevices();
  const [firstCover, detail] = deviceA.getPhotos(await deviceA.addScarf('One', { photoCount: 2 }));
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

test('fetches no full image while its thumbnail is not found', async () => {
  const { deviceA, deviceB, scarfId } = await createSyncedDevices();
  await deviceA.addPhoto(scarfId);
  deviceB.backend.interceptNextRequest('get', () => null);

  await syncInOrder(deviceA, deviceB);

  expect(deviceB.fileNames).toEqual([]);
});

test.each(['fileName', 'thumbnailFileName'])(
  'downloads an uploaded photo again when the file at its %s is missing',
  async (nameField) => {
    const { deviceA, deviceB, scarfId } = await createSyncedDevices({ photoCount: 1 });
    await deviceA.services.photoFiles.deleteFile(deviceA.getPhotos(scarfId)[0][nameField]);

    await deviceA.syncState.retryPhotos();

    expect(deviceA.fileNames).toEqual(deviceB.fileNames);
  },
);

test('counts a missing file that cannot be downloaded again', async () => {
  const { deviceA, scarfId } = await createSyncedDevices({ photoCount: 1 });
  await deviceA.services.photoFiles.deleteFile(deviceA.getPhotos(scarfId)[0].fileName);
  deviceA.backend.failNextRequest('createSignedUrls', 'unreachable');

  await deviceA.syncState.retryPhotos();

  expect(deviceA.syncState.missingPhotoCount).toBe(1);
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
