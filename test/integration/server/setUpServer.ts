import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { uploadBytes } from './transfers';
import { createAdminApp } from '../../../dev/backend/adminApp';
import { getBucketConfig } from '../../../dev/backend/config';
import { findOrCreateAccount } from '../../../functions/src/account/accounts';
import { createS3Bucket } from '../../../functions/src/media/bucket';
import { createPhotoDocument, createScarfDocument, getRecordPath } from '../../rules/testDocuments';
import { BACKEND_ADDRESS, createTestEmail } from '../../runner/testBackend';

/** Returns a handler context that points at a new, empty project during each test. */
export function setUpServer() {
  const context = { bucket: createS3Bucket(getBucketConfig(BACKEND_ADDRESS)) };
  let app;

  beforeEach(() => {
    const projectId = `demo-server-${randomUUID()}`;
    app = createAdminApp(BACKEND_ADDRESS, projectId);
    Object.assign(context, {
      projectId,
      firestore: getFirestore(app),
      auth: getAuth(app),
      time: Date.now(),
    });
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    await context.firestore.terminate();
    await deleteApp(app);
  });

  return context;
}

export function createAccount(context) {
  return findOrCreateAccount(context, createTestEmail());
}

/** Stores a scarf whose serverUpdatedAt is `context.time`. */
export async function storeScarf({ firestore, time }, ownerId, overrides) {
  const scarf = createScarfDocument(ownerId, {
    serverUpdatedAt: Timestamp.fromMillis(time),
    ...overrides,
  });
  await firestore.doc(getRecordPath('scarves', scarf)).set(scarf);
  return scarf;
}

/** Stores a photo document, and bytes at its remoteKey. */
export async function storePhoto({ firestore, bucket }, ownerId, overrides) {
  const photo = createPhotoDocument(ownerId, overrides);
  await firestore.doc(getRecordPath('photos', photo)).set(photo);
  await uploadBytes(bucket, photo.remoteKey);
  return photo;
}

export async function readCollection({ firestore }, collectionName) {
  return (await firestore.collection(collectionName).get()).docs.map((snapshot) => snapshot.data());
}

/** Returns every document of the project, by path. */
export async function readDatabase({ firestore }) {
  const collections = await firestore.listCollections();
  const results = await Promise.all(collections.map((collection) => collection.get()));
  const snapshots = results.flatMap(({ docs }) => docs);
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

export function assertRefused(promise, reason, otherDetails) {
  return expect(promise).rejects.toMatchObject({ details: { reason, ...otherDetails } });
}
