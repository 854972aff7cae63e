import { randomUUID } from 'node:crypto';

import {
  assertRefused,
  createAccount,
  readCollection,
  setUpServer,
  storePhoto,
} from './setUpServer';
import { downloadBytes } from './transfers';
import { getBucketConfig } from '../../../dev/backend/config';
import { FAKE_PURCHASE_REF_PREFIX } from '../../../dev/billing/fakePurchase';
import { BACKEND_ADDRESS } from '../../runner/testBackend';

const context = setUpServer();
let releaseFunctions;

// Loaded for each test, because the entry binds to the project in the environment on import.
beforeEach(() => {
  const bucketConfig = getBucketConfig(BACKEND_ADDRESS);
  Object.assign(process.env, {
    FIREBASE_CONFIG: JSON.stringify({ projectId: context.projectId }),
    BUCKET_URL: bucketConfig.url,
    BUCKET_REGION: bucketConfig.region,
    BUCKET_ACCESS_KEY_ID: bucketConfig.accessKeyId,
    BUCKET_SECRET_ACCESS_KEY: bucketConfig.secretAccessKey,
  });
  jest.resetModules();
  releaseFunctions = jest.requireActual('../../../functions/src/index');
});

afterEach(() => jest.requireActual('firebase-admin/firestore').getFirestore().terminate());

test("claimEntitlement refuses the fake Billing's purchase", async () => {
  const request = {
    auth: {
      uid: await createAccount(context),
      token: { firebase: { sign_in_provider: 'custom' } },
    },
    data: { purchaseRef: FAKE_PURCHASE_REF_PREFIX + randomUUID() },
  };
  await assertRefused(releaseFunctions.claimEntitlement.run(request), 'invalid-purchase');
  expect(await readCollection(context, 'entitlements')).toEqual([]);
});

test('the scheduled job deletes from the bucket that the parameters name', async () => {
  const { ownerId, remoteKey } = await storePhoto(context, randomUUID());
  await context.firestore
    .collection('mediaDeletions')
    .add({ keyPrefix: `${ownerId}/`, deleteAfter: 0 });

  await releaseFunctions.purgeDeletedRecords.run({});

  expect(await downloadBytes(context.bucket, remoteKey)).toBeNull();
});
