import { MAX_UPLOAD_BYTE_LENGTH } from '@silkfold/core/backend/callables';
import { randomUUID } from 'node:crypto';

import { assertRefused, readCollection, setUpServer, storePhoto } from './setUpServer';
import { createUploadRequest, downloadBytes, TEST_BYTES } from './transfers';
import { SIGNED_URL_LIFETIME_MS } from '../../../functions/src/media/bucket';
import { createSignedUrls } from '../../../functions/src/media/createSignedUrls';
import { deleteMedia } from '../../../functions/src/media/deleteMedia';
import { scheduleRemovedPhotoDeletion } from '../../../functions/src/media/mediaDeletions';
import { createPhotoDocument, getRecordPath } from '../../rules/testDocuments';

const OWNER_ID = 'owner';
const OWN_KEY = createPhotoDocument(OWNER_ID).remoteKey;
const FOREIGN_KEY = createPhotoDocument('otherUser').remoteKey;

const context = setUpServer();
const signRequests = (requests) => createSignedUrls(context, OWNER_ID, { requests });
const deleteKeys = (keys) => deleteMedia(context, OWNER_ID, { keys });

describe.each([
  ["another user's key", FOREIGN_KEY],
  ["a key whose uid starts with the caller's", OWN_KEY.replace(OWNER_ID, `${OWNER_ID}2`)],
  ['a key that starts with a parent segment', `${OWNER_ID}/../${FOREIGN_KEY}`],
  ['a key that continues with parent segments', `${OWN_KEY}/../../../../${FOREIGN_KEY}`],
  ['a key with a query string', `${OWN_KEY}?acl`],
  ['a key with another file name', OWN_KEY.replace('full.jpg', 'page.html')],
  ['an empty key', ''],
])('%s', (_, key) => {
  test('gets no download URL', () =>
    assertRefused(signRequests([{ method: 'GET', key }]), 'forbidden-key'));

  test('gets no upload URL', () =>
    assertRefused(signRequests([createUploadRequest(key)]), 'forbidden-key'));

  test('cannot be deleted', () => assertRefused(deleteKeys([OWN_KEY, key]), 'forbidden-key'));
});

describe('createSignedUrls', () => {
  test('returns null in place of each upload without a live photo document', async () => {
    const live = await storePhoto(context, OWNER_ID);
    const removed = await storePhoto(context, OWNER_ID, { deletedAt: 2000 });
    const otherScarfKey = live.remoteKey.replace(live.scarfId, randomUUID());
    const keys = [OWN_KEY, removed.remoteKey, live.remoteKey, otherScarfKey];

    const { urls } = await signRequests(keys.map((key) => createUploadRequest(key)));

    expect(urls).toEqual([null, null, expect.stringContaining(live.remoteKey), null]);
  });

  test('limits an upload to 10 MB', async () => {
    const { remoteKey } = await storePhoto(context, OWNER_ID);
    const signUpload = (byteLength) => signRequests([createUploadRequest(remoteKey, byteLength)]);
    expect((await signUpload(MAX_UPLOAD_BYTE_LENGTH)).urls).toEqual([expect.any(String)]);
    await assertRefused(signUpload(MAX_UPLOAD_BYTE_LENGTH + 1), 'upload-too-large');
  });

  test('limits a request to 100 keys', async () => {
    const signDownloads = (count) =>
      signRequests(Array(count).fill({ method: 'GET', key: OWN_KEY }));
    expect((await signDownloads(100)).urls).toHaveLength(100);
    await assertRefused(signDownloads(101), 'invalid-request');
  });

  test.each([
    { method: 'DELETE' },
    { method: 'PUT' },
    { method: 'PUT', byteLength: 0 },
    { method: 'PUT', byteLength: 1.5 },
  ])('refuses %j', (request) =>
    assertRefused(signRequests([{ ...request, key: OWN_KEY }]), 'invalid-request'),
  );
});

describe('deleteMedia', () => {
  test('accepts a key that has neither a document nor bytes', () =>
    expect(deleteKeys([OWN_KEY])).resolves.toBeNull());

  test('refuses a live photo and keeps its bytes', async () => {
    const { remoteKey } = await storePhoto(context, OWNER_ID);
    await assertRefused(deleteKeys([remoteKey]), 'photo-is-live');
    expect(await downloadBytes(context.bucket, remoteKey)).toEqual(TEST_BYTES);
  });
});

describe('scheduleRemovedPhotoDeletion', () => {
  async function runTrigger(changes) {
    const photo = await storePhoto(context, OWNER_ID);
    const reference = context.firestore.doc(getRecordPath('photos', photo));
    const before = await reference.get();
    await reference.update(changes);
    await scheduleRemovedPhotoDeletion(context, { before, after: await reference.get() });
    return photo;
  }

  test('schedules the deletion for after every upload URL has expired', async () => {
    const photo = await runTrigger({ deletedAt: 3000 });
    const [row] = await readCollection(context, 'mediaDeletions');
    expect(row.keyPrefix).toBe(`${OWNER_ID}/${photo.scarfId}/${photo.id}/`);
    expect(row.deleteAfter).toBeGreaterThan(context.time + SIGNED_URL_LIFETIME_MS);
  });

  test('ignores a reordered photo', async () => {
    await runTrigger({ order: 3 });
    expect(await readCollection(context, 'mediaDeletions')).toEqual([]);
  });
});
