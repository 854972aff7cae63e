import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';

import {
  DELETED_USER_ID,
  OTHER_USER_ID,
  OWNER_ID,
  setUpRulesEnvironment,
  UNAUTHORIZED_CLIENT_NAMES,
} from './setUpRulesEnvironment';
import { COLLECTIONS } from '../../functions/src/collections';

const { clients, writeAsServer } = setUpRulesEnvironment();
const { scarves, photos, syncClocks, accounts, entitlements, ...privateCollections } = COLLECTIONS;

describe(syncClocks, () => {
  const getClockReference = (client) => doc(client, syncClocks, OWNER_ID);
  const writeClock = (client, overrides) =>
    setDoc(getClockReference(client), { serverTime: serverTimestamp(), ...overrides });

  beforeEach(() => writeClock(clients.owner));

  test('the owner reads back the server time', async () => {
    const clock = await getDoc(getClockReference(clients.owner));
    expect(clock.get('serverTime')).toBeInstanceOf(Timestamp);
  });

  test('refuses a forged serverTime', () =>
    assertFails(writeClock(clients.owner, { serverTime: Timestamp.fromMillis(1000) })));

  test('refuses an unknown field', () => assertFails(writeClock(clients.owner, { notes: 'a' })));

  test('refuses a delete', () => assertFails(deleteDoc(getClockReference(clients.owner))));

  test('refuses a query', () => assertFails(getDocs(collection(clients.owner, syncClocks))));

  test('refuses a write by a deleted account', () => {
    const reference = doc(clients.deletedUser, syncClocks, DELETED_USER_ID);
    return assertFails(setDoc(reference, { serverTime: serverTimestamp() }));
  });

  test.each(UNAUTHORIZED_CLIENT_NAMES)('%s can neither read nor write', async (clientName) => {
    await assertFails(getDoc(getClockReference(clients[clientName])));
    await assertFails(writeClock(clients[clientName]));
  });
});

describe.each([accounts, entitlements])('%s', (collectionName) => {
  const getOwnerReference = (client) => doc(client, collectionName, OWNER_ID);

  beforeAll(() => writeAsServer(`${collectionName}/${OWNER_ID}`, { isPremium: false }));

  test('the owner reads its document', async () => {
    expect((await getDoc(getOwnerReference(clients.owner))).data()).toEqual({ isPremium: false });
  });

  test('a deleted account reads that its document is absent', async () => {
    const snapshot = await getDoc(doc(clients.deletedUser, collectionName, DELETED_USER_ID));
    expect(snapshot.exists()).toBe(false);
  });

  test.each(UNAUTHORIZED_CLIENT_NAMES)('%s cannot read', (clientName) =>
    assertFails(getDoc(getOwnerReference(clients[clientName]))),
  );

  test('refuses a query', () => assertFails(getDocs(collection(clients.owner, collectionName))));

  test.each(['owner', ...UNAUTHORIZED_CLIENT_NAMES])(
    '%s can neither change nor delete',
    async (clientName) => {
      await assertFails(updateDoc(getOwnerReference(clients[clientName]), { isPremium: true }));
      await assertFails(deleteDoc(getOwnerReference(clients[clientName])));
    },
  );
});

test('a user cannot create their own entitlement', () =>
  assertFails(setDoc(doc(clients.otherUser, entitlements, OTHER_USER_ID), { isPremium: true })));

test('a deleted account cannot create its account document again', () =>
  assertFails(setDoc(doc(clients.deletedUser, accounts, DELETED_USER_ID), { createdAt: 1000 })));

describe.each([...Object.values(privateCollections), 'unknownCollection'])(
  '%s',
  (collectionName) => {
    const data = { ownerId: OWNER_ID };

    beforeAll(() => writeAsServer(`${collectionName}/${OWNER_ID}`, data));

    test.each(['owner', 'otherUser', 'signedOut'])('is closed to %s', async (clientName) => {
      const documents = collection(clients[clientName], collectionName);
      await assertFails(getDocs(documents));
      await assertFails(getDoc(doc(documents, OWNER_ID)));
      await assertFails(setDoc(doc(documents, OTHER_USER_ID), data));
      await assertFails(updateDoc(doc(documents, OWNER_ID), data));
      await assertFails(deleteDoc(doc(documents, OWNER_ID)));
    });
  },
);
