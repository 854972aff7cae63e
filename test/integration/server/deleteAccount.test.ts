import { logger } from 'firebase-functions/logger';

import { createAccount, readDatabase, setUpServer, storePhoto, storeScarf } from './setUpServer';
import { downloadBytes, TEST_BYTES, uploadBytes } from './transfers';
import { findOrCreateAccount } from '../../../functions/src/account/accounts';
import { deleteAccount } from '../../../functions/src/account/deleteAccount';
import { DAY_MS } from '../../../functions/src/durations';
import { purgeDeletedRecords } from '../../../functions/src/purge/purgeDeletedRecords';

const EMAIL = 'ada@example.com';

const context = setUpServer();
let ownerId;
let photo;

async function storeAccountData(accountId) {
  await context.firestore.doc(`syncClocks/${accountId}`).set({ serverTime: new Date() });
  await context.firestore.doc(`entitlements/${accountId}`).set({ isPremium: true });
  await context.firestore.collection('purchases').add({ ownerId: accountId });
  const scarf = await storeScarf(context, accountId);
  return storePhoto(context, accountId, { scarfId: scarf.id });
}

const runNextDailyJob = () => purgeDeletedRecords({ ...context, time: context.time + DAY_MS });
const listAuthUserIds = async () => (await context.auth.listUsers()).users.map(({ uid }) => uid);

beforeEach(async () => {
  ownerId = await findOrCreateAccount(context, EMAIL);
  photo = await storeAccountData(ownerId);
});

test('deletes the documents, the media and the Auth user', async () => {
  await deleteAccount(context, ownerId);
  expect(Object.keys(await readDatabase(context))).toEqual([`mediaDeletions/${ownerId}`]);
  expect(await downloadBytes(context.bucket, photo.remoteKey)).toBeNull();
  expect(await listAuthUserIds()).toEqual([]);
});

test('deletes more documents than one batch holds', async () => {
  const scarves = context.firestore.collection('scarves');
  const batch = context.firestore.batch();
  for (let index = 0; index < 1100; index++) batch.set(scarves.doc(), { ownerId });
  await batch.commit();

  await deleteAccount(context, ownerId);

  expect((await scarves.get()).size).toBe(0);
});

test('leaves another account intact', async () => {
  const expectedDocuments = await readDatabase(context);
  const otherId = await createAccount(context);
  await storeAccountData(otherId);

  await deleteAccount(context, otherId);
  await runNextDailyJob();

  expect(await readDatabase(context)).toEqual(expectedDocuments);
  expect(await downloadBytes(context.bucket, photo.remoteKey)).toEqual(TEST_BYTES);
  expect(await listAuthUserIds()).toEqual([ownerId]);
});

test('the daily job deletes an upload that ended after the deletion', async () => {
  await deleteAccount(context, ownerId);
  await uploadBytes(context.bucket, photo.remoteKey);
  await runNextDailyJob();
  expect(await downloadBytes(context.bucket, photo.remoteKey)).toBeNull();
});

describe('a deletion that a bucket failure interrupted', () => {
  beforeEach(async () => {
    jest.spyOn(logger, 'error').mockImplementation(() => {});
    jest.spyOn(context.bucket, 'deletePrefix').mockRejectedValueOnce(new Error('Bucket timeout'));
    await deleteAccount(context, ownerId);
  });

  test('has removed the account document before the Auth user', async () => {
    expect(Object.keys(await readDatabase(context))).not.toContain(`accounts/${ownerId}`);
    expect(await listAuthUserIds()).toEqual([ownerId]);
  });

  test('is finished by the daily job', async () => {
    await runNextDailyJob();
    expect(await readDatabase(context)).toEqual({});
    expect(await downloadBytes(context.bucket, photo.remoteKey)).toBeNull();
    expect(await listAuthUserIds()).toEqual([]);
  });

  test('does not affect a new account with the same address', async () => {
    const newOwnerId = await findOrCreateAccount(context, EMAIL);
    const newPhoto = await storeAccountData(newOwnerId);

    await runNextDailyJob();

    expect(await listAuthUserIds()).toEqual([newOwnerId]);
    expect(await downloadBytes(context.bucket, newPhoto.remoteKey)).toEqual(TEST_BYTES);
  });
});
