import { randomUUID } from 'node:crypto';

import { getFunctionUrl } from '../../../dev/backend/config';
import { FAKE_PURCHASE_REF_PREFIX } from '../../../dev/billing/fakePurchase';
import { createPhotoDocument, getRecordPath } from '../../rules/testDocuments';
import { closeAdminApp, getAdminFirestore } from '../../runner/admin';
import {
  BACKEND_ADDRESS,
  BACKEND_HOST,
  BACKEND_PORTS,
  createTestEmail,
  readSignInCode,
} from '../../runner/testBackend';

const AUTH_API_URL = `http://${BACKEND_HOST}:${BACKEND_PORTS.auth}/identitytoolkit.googleapis.com/v1`;

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

function callFunction(functionName, data, headers) {
  return postJson(getFunctionUrl(BACKEND_ADDRESS, functionName), { data }, headers);
}

/** Returns the request headers of the session that the Auth API's `methodName` creates. */
async function createSession(methodName, body) {
  const url = `${AUTH_API_URL}/accounts:${methodName}?key=test`;
  const { idToken } = await postJson(url, { ...body, returnSecureToken: true });
  expect(idToken).toBeDefined();
  return { Authorization: `Bearer ${idToken}` };
}

async function signInWithCode() {
  const email = createTestEmail();
  await callFunction('requestCode', { email });
  const { result } = await callFunction('verifyCode', { email, code: await readSignInCode(email) });
  return createSession('signInWithCustomToken', result);
}

afterAll(closeAdminApp);

describe('callables for signed-in users', () => {
  let deletedAccountSession;

  beforeAll(async () => {
    deletedAccountSession = await signInWithCode();
    await callFunction('deleteAccount', null, deletedAccountSession);
  });

  describe.each(['createSignedUrls', 'deleteMedia', 'claimEntitlement', 'deleteAccount'])(
    '%s',
    (functionName) => {
      const getRefusalReason = async (session) =>
        (await callFunction(functionName, null, session)).error.details.reason;

      test('refuses a caller who is signed out', async () => {
        expect(await getRefusalReason({})).toBe('unauthenticated');
      });

      test('refuses a caller who signed in with a password', async () => {
        const session = await createSession('signUp', {
          email: createTestEmail(),
          password: 'password',
        });
        expect(await getRefusalReason(session)).toBe('unauthenticated');
      });

      test('refuses a token that outlived its account', async () => {
        expect(await getRefusalReason(deletedAccountSession)).toBe('account-deleted');
      });
    },
  );
});

test("the dev entry accepts the fake Billing's purchase", async () => {
  const purchaseRef = FAKE_PURCHASE_REF_PREFIX + randomUUID();
  const { result } = await callFunction(
    'claimEntitlement',
    { purchaseRef },
    await signInWithCode(),
  );
  expect(result).toMatchObject({ isPremium: true, purchaseRef });
});

test('removing a photo triggers a mediaDeletions row', async () => {
  const firestore = getAdminFirestore();
  const photo = createPhotoDocument(randomUUID());
  const photoReference = firestore.doc(getRecordPath('photos', photo));
  await photoReference.set(photo);

  await photoReference.update({ deletedAt: 3000 });

  const keyPrefix = photo.remoteKey.replace('full.jpg', '');
  const rows = await waitForResults(
    firestore.collection('mediaDeletions').where('keyPrefix', '==', keyPrefix),
  );
  expect(rows[0].get('deleteAfter')).toBeGreaterThan(Date.now());
});

function waitForResults(query) {
  return new Promise((resolve, reject) => {
    const unsubscribe = query.onSnapshot(({ docs }) => {
      if (docs.length === 0) return;
      unsubscribe();
      resolve(docs);
    }, reject);
  });
}
