import { createSyncedDevices, syncInOrder } from './testDevice';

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
