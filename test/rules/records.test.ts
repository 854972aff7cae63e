import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  DELETED_USER_ID,
  OTHER_USER_ID,
  OWNER_ID,
  setUpRulesEnvironment,
  UNAUTHORIZED_CLIENT_NAMES,
  writeRecord,
} from './setUpRulesEnvironment';
import { createPhotoDocument, createScarfDocument, getRecordPath } from './testDocuments';

const { clients } = setUpRulesEnvironment();

describe.each([
  ['scarves', createScarfDocument],
  ['photos', createPhotoDocument],
])('%s', (collectionName, createDocument) => {
  let stored;
  const writeAsOwner = (record) => writeRecord(clients.owner, collectionName, record);
  const getStoredReference = (client) => doc(client, getRecordPath(collectionName, stored));
  const queryOwnerRecords = (client) =>
    getDocs(
      query(
        collection(client, collectionName),
        where('ownerId', '==', OWNER_ID),
        orderBy('serverUpdatedAt'),
      ),
    );

  beforeEach(async () => {
    stored = createDocument(OWNER_ID);
    await writeAsOwner(stored);
  });

  describe('owner', () => {
    test('reads the document that it created', async () => {
      expect((await getDoc(getStoredReference(clients.owner))).data()).toMatchObject(stored);
    });

    test('queries its documents by ownerId', async () => {
      const { docs } = await queryOwnerRecords(clients.owner);
      expect(docs.at(-1).get('id')).toBe(stored.id);
    });

    test('cannot run an unfiltered query', () =>
      assertFails(getDocs(collection(clients.owner, collectionName))));

    test('cannot delete', () => assertFails(deleteDoc(getStoredReference(clients.owner))));

    test('cannot change ownerId', () =>
      assertFails(
        updateDoc(getStoredReference(clients.owner), {
          ownerId: OTHER_USER_ID,
          serverUpdatedAt: serverTimestamp(),
        }),
      ));

    test('cannot use a document id that starts with another uid', () => {
      const reference = doc(clients.owner, collectionName, `${OTHER_USER_ID}_${stored.id}`);
      return assertFails(setDoc(reference, { ...stored, serverUpdatedAt: serverTimestamp() }));
    });
  });

  describe.each(UNAUTHORIZED_CLIENT_NAMES)('%s', (clientName) => {
    test('cannot read', () => assertFails(getDoc(getStoredReference(clients[clientName]))));

    test('cannot query', () => assertFails(queryOwnerRecords(clients[clientName])));

    test('cannot create', () =>
      assertFails(writeRecord(clients[clientName], collectionName, createDocument(OWNER_ID))));

    test('cannot update', () =>
      assertFails(writeRecord(clients[clientName], collectionName, stored)));

    test('cannot delete', () => assertFails(deleteDoc(getStoredReference(clients[clientName]))));
  });

  test('another user cannot overwrite a document with their own ownerId', () => {
    const record = createDocument(OTHER_USER_ID, {
      id: stored.id,
      serverUpdatedAt: serverTimestamp(),
    });
    return assertFails(setDoc(getStoredReference(clients.otherUser), record));
  });

  test('another user can hold a record with the same id', () => {
    const record = createDocument(OTHER_USER_ID, { id: stored.id });
    return assertSucceeds(writeRecord(clients.otherUser, collectionName, record));
  });

  test('a deleted account cannot write with a token that is still valid', () =>
    assertFails(writeRecord(clients.deletedUser, collectionName, createDocument(DELETED_USER_ID))));

  test.each([
    ['an equal version', {}],
    ['a greater updatedAt', { updatedAt: 2001, revisionId: 'a' }],
    ['an equal updatedAt with a greater revisionId', { revisionId: 'z' }],
    ['a greater schemaVersion', { schemaVersion: 2 }],
  ])('accepts %s', (_, overrides) => assertSucceeds(writeAsOwner({ ...stored, ...overrides })));

  test.each([
    ['a lesser updatedAt', { updatedAt: 1999, revisionId: 'z' }],
    ['an equal updatedAt with a lesser revisionId', { revisionId: 'a' }],
    ['a serverUpdatedAt in the past', { serverUpdatedAt: Timestamp.fromMillis(1000) }],
    ['a serverUpdatedAt in the future', { serverUpdatedAt: Timestamp.fromMillis(4e12) }],
    ['an unknown field', { isPremium: true }],
    ['an id that is not a UUID', { id: 'not-a-uuid' }],
    ['an updatedAt that is not an integer', { updatedAt: Infinity }],
    ['a deletedAt that is not an integer', { deletedAt: 'yesterday' }],
    ['a revisionId of 65 characters', { revisionId: 'z'.repeat(65) }],
  ])('refuses %s', (_, overrides) => assertFails(writeAsOwner({ ...stored, ...overrides })));

  test('refuses an update that keeps the stored serverUpdatedAt', () =>
    assertFails(updateDoc(getStoredReference(clients.owner), { updatedAt: 3000 })));

  test('refuses a lesser schemaVersion', async () => {
    await writeAsOwner({ ...stored, schemaVersion: 2 });
    await assertFails(writeAsOwner({ ...stored, schemaVersion: 1, updatedAt: 3000 }));
  });

  test.each(Object.keys(createDocument(OWNER_ID)))('refuses a document without %s', (fieldName) => {
    const record = { ...stored, serverUpdatedAt: serverTimestamp() };
    delete record[fieldName];
    return assertFails(setDoc(getStoredReference(clients.owner), record));
  });
});
