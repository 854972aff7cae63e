import { MAX_UPLOAD_BYTE_LENGTH } from '@silkfold/core/backend/callables';
import { getMediaKey } from '@silkfold/core/backend/mediaKeys';
import { splitIntoBatches } from '@silkfold/core/utils/batches';
import { randomBytes, randomUUID } from 'node:crypto';

import { BUCKET_CONFIGS } from './bucketConfigs';
import { createUploadRequest, downloadBytes, putBytes, TEST_BYTES, uploadBytes } from './transfers';
import {
  createS3Bucket,
  S3_MAX_KEY_COUNT,
  SIGNED_URL_LIFETIME_MS,
} from '../../../functions/src/media/bucket';

function createKey(ownerId = randomUUID(), scarfId = randomUUID()) {
  return getMediaKey({ ownerId, scarfId, photoId: randomUUID() }, 'full');
}

describe.each(BUCKET_CONFIGS)('the bucket at $url', (config) => {
  const bucket = createS3Bucket(config);
  const signUpload = (key) => bucket.createSignedUrl(createUploadRequest(key));

  async function storeKey(key = createKey()) {
    await uploadBytes(bucket, key);
    return key;
  }

  test('returns the bytes of an upload of the maximum length', async () => {
    const key = createKey();
    const bytes = randomBytes(MAX_UPLOAD_BYTE_LENGTH);
    await uploadBytes(bucket, key, bytes);
    expect(bytes.equals(await downloadBytes(bucket, key))).toBe(true);
  });

  test.each([
    ['more bytes than were signed', new Uint8Array(1024), 'image/jpeg'],
    ['fewer bytes than were signed', new Uint8Array(1), 'image/jpeg'],
    ['another Content-Type', TEST_BYTES, 'text/html'],
  ])('refuses an upload with %s', async (_, bytes, contentType) => {
    const key = createKey();
    const response = await putBytes(await signUpload(key), bytes, contentType);
    expect(response.status).toBe(403);
    expect(await downloadBytes(bucket, key)).toBeNull();
  });

  test("refuses an upload URL whose key was changed to another user's", async () => {
    const key = createKey();
    const url = (await signUpload(key)).replace(key, createKey());
    expect((await putBytes(url)).status).toBe(403);
  });

  test("refuses a download URL whose key was changed to another user's", async () => {
    const key = createKey();
    const url = await bucket.createSignedUrl({ method: 'GET', key });
    expect((await fetch(url.replace(key, await storeKey()))).status).toBe(403);
  });

  test('refuses an upload to a download URL', async () => {
    const url = await bucket.createSignedUrl({ method: 'GET', key: createKey() });
    expect((await putBytes(url)).status).toBe(403);
  });

  test('refuses an unsigned download', async () => {
    expect((await fetch(`${config.url}/${await storeKey()}`)).status).toBe(403);
  });

  test('refuses an expired URL', async () => {
    const key = await storeKey();
    jest.useFakeTimers({ now: Date.now() - SIGNED_URL_LIFETIME_MS - 5000 });
    const urlPromise = bucket.createSignedUrl({ method: 'GET', key });
    jest.useRealTimers();
    expect((await fetch(await urlPromise)).status).toBe(403);
  });

  test('deleteKeys deletes only the given keys and ignores a missing one', async () => {
    const [deletedKey, retainedKey] = [await storeKey(), await storeKey()];
    await bucket.deleteKeys([deletedKey, createKey()]);
    expect(await downloadBytes(bucket, deletedKey)).toBeNull();
    expect(await downloadBytes(bucket, retainedKey)).toEqual(TEST_BYTES);
  });

  test("deletePrefix of a scarf keeps the owner's other scarves", async () => {
    const [ownerId, scarfId] = [randomUUID(), randomUUID()];
    const deletedKey = await storeKey(createKey(ownerId, scarfId));
    const retainedKey = await storeKey(createKey(ownerId));
    await bucket.deletePrefix(`${ownerId}/${scarfId}/`);
    expect(await downloadBytes(bucket, deletedKey)).toBeNull();
    expect(await downloadBytes(bucket, retainedKey)).toEqual(TEST_BYTES);
  });

  test('deletePrefix keeps an owner whose id starts with the same characters', async () => {
    const ownerId = randomUUID();
    const retainedKey = await storeKey(createKey(`${ownerId}2`));
    await bucket.deletePrefix(`${ownerId}/`);
    expect(await downloadBytes(bucket, retainedKey)).toEqual(TEST_BYTES);
  });

  test('deletePrefix deletes more keys than one listing returns', async () => {
    const ownerId = randomUUID();
    const keys = Array.from({ length: S3_MAX_KEY_COUNT + 2 }, () => createKey(ownerId)).sort();
    for (const batch of splitIntoBatches(keys, 20)) await Promise.all(batch.map(storeKey));

    await bucket.deletePrefix(`${ownerId}/`);

    // Listings are sorted, so these are the first and the last key of each page.
    for (const key of [keys[0], ...keys.slice(S3_MAX_KEY_COUNT - 1)]) {
      expect(await downloadBytes(bucket, key)).toBeNull();
    }
  });

  test('deletePrefix rejects a prefix without a final separator', () =>
    expect(bucket.deletePrefix(randomUUID())).rejects.toThrow('must end with "/"'));

  test('a deletion with a wrong secret rejects with the status', () => {
    const unauthorizedBucket = createS3Bucket({ ...config, secretAccessKey: 'wrong' });
    return expect(unauthorizedBucket.deleteKeys([createKey()])).rejects.toThrow('status 403');
  });
});
