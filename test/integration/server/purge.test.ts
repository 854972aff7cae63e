import { logger } from 'firebase-functions/logger';

import { readCollection, readDatabase, storePhoto, storeScarf } from './setUpServer';
import { setUpSignIn } from './setUpSignIn';
import { downloadBytes, TEST_BYTES } from './transfers';
import { DAY_MS, MINUTE_MS } from '../../../functions/src/durations';
import { createExpiredScarvesQuery, purgeScarf } from '../../../functions/src/purge/expiredScarves';
import {
  PURGE_PAGE_SIZE,
  purgeDeletedRecords,
} from '../../../functions/src/purge/purgeDeletedRecords';
import { getRecordPath } from '../../rules/testDocuments';

const OWNER_ID = 'owner';

const { context, sendCode } = setUpSignIn();

/** Stores a scarf whose deletion reached the server `ageMs` ago. */
function storeDeletedScarf(ageMs = 30 * DAY_MS) {
  return storeScarf({ ...context, time: context.time - ageMs }, OWNER_ID, { deletedAt: 2000 });
}

function storeExpiredScarves(count) {
  return Promise.all(Array.from({ length: count }, () => storeDeletedScarf()));
}

async function countTombstones() {
  return (await readCollection(context, 'scarves')).filter((scarf) => scarf.isTombstone).length;
}

async function assertDatabaseUnchanged(action) {
  const expectedDocuments = await readDatabase(context);
  await action();
  expect(await readDatabase(context)).toEqual(expectedDocuments);
}

test('replaces an expired scarf with a content-free tombstone of the same version', async () => {
  const { id, ownerId, schemaVersion, updatedAt, revisionId, deletedAt } =
    await storeDeletedScarf();

  await purgeDeletedRecords(context);

  const [{ serverUpdatedAt, ...tombstone }] = await readCollection(context, 'scarves');
  expect(tombstone).toEqual({
    id,
    ownerId,
    schemaVersion,
    updatedAt,
    revisionId,
    deletedAt,
    isTombstone: true,
  });
  expect(serverUpdatedAt.toMillis()).toBeGreaterThanOrEqual(context.time);
});

test('deletes only the photo documents of the purged scarf', async () => {
  const scarf = await storeDeletedScarf();
  await storePhoto(context, OWNER_ID, { scarfId: scarf.id });
  const otherOwnerPhoto = await storePhoto(context, 'otherUser', { scarfId: scarf.id });
  const otherScarfPhoto = await storePhoto(context, OWNER_ID);

  await purgeDeletedRecords(context);

  expect(await readCollection(context, 'photos')).toEqual([otherOwnerPhoto, otherScarfPhoto]);
});

test('deletes the bytes only once their upload URLs have expired', async () => {
  const scarf = await storeDeletedScarf();
  const { remoteKey } = await storePhoto(context, OWNER_ID, { scarfId: scarf.id });
  await purgeDeletedRecords(context);
  expect(await downloadBytes(context.bucket, remoteKey)).toEqual(TEST_BYTES);

  context.time += DAY_MS;
  await purgeDeletedRecords(context);

  expect(await downloadBytes(context.bucket, remoteKey)).toBeNull();
  expect(await readCollection(context, 'mediaDeletions')).toEqual([]);
});

test("counts the 30 days from the sync, not from the device's deletedAt", async () => {
  await storeDeletedScarf(30 * DAY_MS - 1);
  await assertDatabaseUnchanged(() => purgeDeletedRecords(context));
});

test('reads neither live scarves, recent deletions nor old tombstones', async () => {
  await storeDeletedScarf();
  await storeScarf(context, OWNER_ID);
  await purgeDeletedRecords(context);
  context.time += 90 * DAY_MS;
  await storeDeletedScarf(DAY_MS);
  const expiredScarf = await storeDeletedScarf();

  const { docs } = await createExpiredScarvesQuery(context).get();

  expect(docs.map((snapshot) => snapshot.get('id'))).toEqual([expiredScarf.id]);
});

describe('a scarf that changes between the query and its transaction', () => {
  const getScarfReference = (scarf) => context.firestore.doc(getRecordPath('scarves', scarf));

  test.each([
    ['restored', null],
    ['restored and deleted again', 3000],
  ])('is kept when it was %s', async (_, deletedAt) => {
    const scarf = await storeDeletedScarf();
    await storePhoto(context, OWNER_ID, { scarfId: scarf.id });
    await storeScarf(context, OWNER_ID, { id: scarf.id, updatedAt: 3000, deletedAt });
    await assertDatabaseUnchanged(() => purgeScarf(context, getScarfReference(scarf)));
  });

  test('gets no tombstone when its account was deleted', async () => {
    const reference = getScarfReference(await storeDeletedScarf());
    await reference.delete();
    await assertDatabaseUnchanged(() => purgeScarf(context, reference));
  });
});

test('purges several pages in one run', async () => {
  const scarfCount = 2 * PURGE_PAGE_SIZE + 1;
  await storeExpiredScarves(scarfCount);
  await purgeDeletedRecords(context);
  expect(await countTombstones()).toBe(scarfCount);
});

describe('failures', () => {
  beforeEach(() => {
    jest.spyOn(logger, 'error').mockImplementation(() => {});
  });

  test('a failed scarf holds back no other, and the next run purges it', async () => {
    await storeExpiredScarves(PURGE_PAGE_SIZE + 1);
    jest.spyOn(context.firestore, 'runTransaction').mockRejectedValueOnce(new Error('Aborted'));
    await expect(purgeDeletedRecords(context)).rejects.toThrow('failureCount 1');
    expect(await countTombstones()).toBe(PURGE_PAGE_SIZE);

    await purgeDeletedRecords(context);

    expect(await countTombstones()).toBe(PURGE_PAGE_SIZE + 1);
  });

  test('bytes that the bucket failed to delete are deleted by the next run', async () => {
    const scarf = await storeDeletedScarf();
    const { remoteKey } = await storePhoto(context, OWNER_ID, { scarfId: scarf.id });
    await purgeDeletedRecords(context);
    context.time += DAY_MS;
    jest.spyOn(context.bucket, 'deletePrefix').mockRejectedValueOnce(new Error('Bucket timeout'));
    await expect(purgeDeletedRecords(context)).rejects.toThrow('failureCount 1');

    await purgeDeletedRecords(context);

    expect(await downloadBytes(context.bucket, remoteKey)).toBeNull();
  });
});

describe('sign-in states and rate limits', () => {
  test('are kept while they apply', async () => {
    await sendCode();
    context.time += 59 * MINUTE_MS;
    await assertDatabaseUnchanged(() => purgeDeletedRecords(context));
  });

  test('are deleted after a day', async () => {
    await sendCode();
    context.time += DAY_MS;
    await purgeDeletedRecords(context);
    expect(await readDatabase(context)).toEqual({});
  });
});
