import { MAX_UPLOAD_BYTE_LENGTH } from '@silkfold/core/backend/callables';

import {
  BACKEND_IMPLEMENTATIONS,
  createSignedInBackend,
  createTestDocuments,
  expectRefusal,
} from './backendImplementations';

const BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);

describe.each(BACKEND_IMPLEMENTATIONS)('MediaStore of $name', (implementation) => {
  let mediaStore, remoteStore, userId;
  beforeAll(async () => {
    ({ mediaStore, remoteStore, userId } = await createSignedInBackend(implementation));
  });

  async function writeLivePhoto() {
    const { scarf, photo } = createTestDocuments(userId);
    await remoteStore.writeDocuments({ scarves: [scarf], photos: [photo] });
    return photo;
  }

  it('returns the bytes that were put', async () => {
    const { remoteKey } = await writeLivePhoto();

    await mediaStore.put(remoteKey, BYTES);

    expect(await mediaStore.get(remoteKey)).toEqual(BYTES);
    expect(await mediaStore.getUrl(remoteKey)).toContain(remoteKey);
  });

  it('returns null for a key without bytes', async () => {
    const { remoteKey } = await writeLivePhoto();

    expect(await mediaStore.get(remoteKey)).toBeNull();
  });

  it('refuses an upload without a photo document', async () => {
    const { remoteKey } = createTestDocuments(userId).photo;

    await expectRefusal(mediaStore.put(remoteKey, BYTES), 'permission-denied');
  });

  it.each(['put', 'get', 'getUrl', 'delete'])(
    'refuses %s for the key of another owner',
    async (methodName) => {
      const { remoteKey } = createTestDocuments('other').photo;

      await expectRefusal(mediaStore[methodName](remoteKey, BYTES), 'forbidden-key');
    },
  );

  it('refuses an oversized upload, and stores one made in the same tick', async () => {
    const [largePhoto, smallPhoto] = [await writeLivePhoto(), await writeLivePhoto()];
    const largeBytes = new Uint8Array(MAX_UPLOAD_BYTE_LENGTH + 1);

    await Promise.all([
      expectRefusal(mediaStore.put(largePhoto.remoteKey, largeBytes), 'upload-too-large'),
      mediaStore.put(smallPhoto.remoteKey, BYTES),
    ]);

    expect(await mediaStore.get(smallPhoto.remoteKey)).toEqual(BYTES);
  });

  it('deletes bytes only once their photo is removed', async () => {
    const photo = await writeLivePhoto();
    await mediaStore.put(photo.remoteKey, BYTES);
    await expectRefusal(mediaStore.delete(photo.remoteKey), 'photo-is-live');

    await remoteStore.writeDocuments({
      scarves: [],
      photos: [{ ...photo, deletedAt: Date.now() }],
    });
    await mediaStore.delete(photo.remoteKey);

    expect(await mediaStore.get(photo.remoteKey)).toBeNull();
  });
});
