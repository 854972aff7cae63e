import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type DocumentData,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import type { FirebaseInstances } from './firebaseInstances';
import { sendAuthenticatedRequest } from './sendRequest';
import type { PageQuery, RemoteStore } from '../backend/backend';
import { getDocumentId, RECORD_COLLECTIONS } from '../backend/documents';

export function createRemoteStore({ auth, firestore }: FirebaseInstances): RemoteStore {
  return {
    writeDocuments: (recordsByCollection) =>
      sendAuthenticatedRequest(auth, () => {
        const batch = writeBatch(firestore);
        for (const collectionName of RECORD_COLLECTIONS) {
          for (const record of recordsByCollection[collectionName]) {
            const id = getDocumentId(record.ownerId, record.id);
            const fields = { ...record, serverUpdatedAt: serverTimestamp() };
            batch.set(doc(firestore, collectionName, id), fields);
          }
        }
        return batch.commit();
      }),
    async queryDocuments(pageQuery) {
      const { docs } = await sendAuthenticatedRequest(auth, () =>
        getDocs(createPageQuery(firestore, pageQuery)),
      );
      const lastOfFullPage = docs[pageQuery.limit - 1];
      return {
        documents: docs.map(readRecordFields),
        nextPageToken: lastOfFullPage ? createPageToken(lastOfFullPage) : null,
      };
    },
    async readServerTime(ownerId) {
      const clock = doc(firestore, 'syncClocks', ownerId);
      await sendAuthenticatedRequest(auth, () => setDoc(clock, { serverTime: serverTimestamp() }));
      return sendAuthenticatedRequest(auth, async () => {
        const serverTime: Timestamp = (await getDoc(clock)).get('serverTime');
        return Math.floor(serverTime.toMillis());
      });
    },
    async hasAccount(ownerId) {
      const account = doc(firestore, 'accounts', ownerId);
      return (await sendAuthenticatedRequest(auth, () => getDoc(account))).exists();
    },
  };
}

function createPageQuery(firestore: Firestore, pageQuery: PageQuery): Query {
  const { ownerId, minServerTime, pageToken } = pageQuery;
  const firstPage = query(
    collection(firestore, pageQuery.collection),
    where('ownerId', '==', ownerId),
    where('serverUpdatedAt', '>=', Timestamp.fromMillis(minServerTime)),
    orderBy('serverUpdatedAt'),
    orderBy(documentId()),
    limit(pageQuery.limit),
  );
  return pageToken === null
    ? firstPage
    : query(firstPage, startAfter(...parsePageToken(pageToken)));
}

/** Keeps the timestamp's full precision. A position rounded to milliseconds would repeat documents. */
function createPageToken(snapshot: QueryDocumentSnapshot): string {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('serverUpdatedAt');
  return JSON.stringify({ seconds, nanoseconds, id: snapshot.id });
}

function parsePageToken(pageToken: string): [Timestamp, string] {
  const { seconds, nanoseconds, id } = JSON.parse(pageToken);
  return [new Timestamp(seconds, nanoseconds), id];
}

function readRecordFields(snapshot: QueryDocumentSnapshot): DocumentData {
  const { serverUpdatedAt, ...fields } = snapshot.data();
  return fields;
}
