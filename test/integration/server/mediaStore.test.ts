import { MAX_UPLOAD_BYTE_LENGTH } from '@silkfold/core/backend/callables';
import { createMediaStore } from '@silkfold/core/firebase/createMediaStore';

import { BUCKET_CONFIGS } from './bucketConfigs';
import { assertRefused, setUpServer, storePhoto } from './setUpServer';
import { TEST_BYTES } from './transfers';
import { createS3Bucket } from '../../../functions/src/media/bucket';
import { createSignedUrls } from '../../../functions/src/media/createSignedUrls';
import { deleteMedia } from '../../../functions/src/media/deleteMedia';

const OWNER_ID = 'owner';

describe.each(BUCKET_CONFIGS)("the clients' MediaStore on the bucket at $url", (config) => {
  const context = Object.assign(setUpServer(), { bucket: createS3Bucket(config) });
  const mediaStore = createMediaStore({
    createSignedUrls: (request) => createSignedUrls(context, OWNER_ID, request),
    deleteMedia: (request) => deleteMedia(context, OWNER_ID, request),
  });

  test('returns the bytes that it uploaded', async () => {
    const { remoteKey } = await storePhoto(context, OWNER_ID);
    const thumbnailKey = remoteKey.replace('full.jpg', 'thumbnail.jpg');
    await mediaStore.put(thumbnailKey, TEST_BYTES);
    expect(await mediaStore.get(thumbnailKey)).toEqual(TEST_BYTES);
  });

  test('returns null after deleting a removed photo', async () => {
    const { remoteKey } = await storePhoto(context, OWNER_ID, { deletedAt: 2000 });
    await mediaStore.delete(remoteKey);
    expect(await mediaStore.get(remoteKey)).toBeNull();
  });

  test("refuses another user's key", async () => {
    const { remoteKey } = await storePhoto(context, 'otherUser');
    await assertRefused(mediaStore.get(remoteKey), 'forbidden-key');
    await assertRefused(mediaStore.put(remoteKey, TEST_BYTES), 'forbidden-key');
  });

  test('refuses an oversized upload', async () => {
    const { remoteKey } = await storePhoto(context, OWNER_ID);
    const bytes = new Uint8Array(MAX_UPLOAD_BYTE_LENGTH + 1);
    await assertRefused(mediaStore.put(remoteKey, bytes), 'upload-too-large');
  });
});
