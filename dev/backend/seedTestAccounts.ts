import {
  getDocumentId,
  type PhotoDocument,
  type ScarfDocument,
} from '@silkfold/core/backend/documents';
import { getMediaKey } from '@silkfold/core/backend/mediaKeys';
import { DEFAULT_SCARF_FIELDS, scarfFieldsSchema } from '@silkfold/core/scarf/fields';
import { SCHEMA_VERSION } from '@silkfold/core/scarf/schema';
import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, type Firestore } from 'firebase-admin/firestore';
import { imageSize } from 'image-size';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';

import { createAdminApp } from './adminApp';
import type { ObjectFiles } from './bucket/objectFiles';
import { PROJECT_DIRECTORY, type BackendAddress } from './config';
import { findOrCreateAccount } from '../../functions/src/account/accounts';
import { COLLECTIONS } from '../../functions/src/collections';
import { setPremium } from '../../functions/src/operator/setPremium';
import { SAMPLE_SCARVES, type SeedScarf } from '../data/sampleScarves';

export const TEST_ACCOUNTS = [
  { email: 'free@example.com', scarfCount: 12, isPremium: false },
  { email: 'premium@example.com', scarfCount: 16, isPremium: true },
];

const SAMPLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/sample-collection');

/** Gives the sample collection to each test account that has no scarves, and leaves the others alone. */
export async function seedTestAccounts(address: BackendAddress, files: ObjectFiles): Promise<void> {
  const app = createAdminApp(address);
  const firestore = getFirestore(app);
  const context = { firestore, auth: getAuth(app), time: Date.now() };

  for (const { email, scarfCount, isPremium } of TEST_ACCOUNTS) {
    const ownerId = await findOrCreateAccount(context, email);
    const ownedScarves = firestore.collection(COLLECTIONS.scarves).where('ownerId', '==', ownerId);
    if (!(await ownedScarves.limit(1).get()).empty) continue;

    if (isPremium) await setPremium(context, { email, isPremium, validUntil: null });
    await seedCollection(firestore, files, ownerId, SAMPLE_SCARVES.slice(0, scarfCount));
  }
  await deleteApp(app);
}

/** Returns the ids of `scarves`. createdAt decreases along them, so sort ties keep their order. */
export async function seedCollection(
  firestore: Firestore,
  files: Pick<ObjectFiles, 'writeObject'>,
  ownerId: string,
  scarves: readonly SeedScarf[],
): Promise<string[]> {
  const time = Date.now();
  const scarfIds: string[] = [];
  const batch = firestore.batch();
  function addToBatch(collectionName: string, record: ScarfDocument | PhotoDocument): void {
    const reference = firestore.collection(collectionName).doc(getDocumentId(ownerId, record.id));
    batch.set(reference, { ...record, serverUpdatedAt: FieldValue.serverTimestamp() });
  }

  for (const [index, { photoFileNames = [], ...fields }] of scarves.entries()) {
    const scarf: ScarfDocument = {
      ...createRecordFields(ownerId),
      ...v.parse(scarfFieldsSchema, { ...DEFAULT_SCARF_FIELDS, ...fields }),
      createdAt: time - index,
    };
    scarfIds.push(scarf.id);
    addToBatch(COLLECTIONS.scarves, scarf);
    for (const [order, fileName] of photoFileNames.entries()) {
      addToBatch(COLLECTIONS.photos, { ...(await storePhoto(files, scarf, fileName)), order });
    }
  }
  await batch.commit();
  return scarfIds;
}

/** Copies a sample photo and its thumbnail into the bucket. */
async function storePhoto(
  files: Pick<ObjectFiles, 'writeObject'>,
  { ownerId, id: scarfId }: ScarfDocument,
  fileName: string,
): Promise<Omit<PhotoDocument, 'order'>> {
  const recordFields = createRecordFields(ownerId);
  const identity = { ownerId, scarfId, photoId: recordFields.id };
  const remoteKey = getMediaKey(identity, 'full');
  const bytes = await readFile(path.join(SAMPLE_DIRECTORY, fileName));
  const thumbnailBytes = await readFile(path.join(SAMPLE_DIRECTORY, 'thumbnails', fileName));
  await files.writeObject(remoteKey, bytes);
  await files.writeObject(getMediaKey(identity, 'thumbnail'), thumbnailBytes);

  const { width, height } = imageSize(bytes);
  return { ...recordFields, scarfId, remoteKey, width, height };
}

function createRecordFields(
  ownerId: string,
): Pick<ScarfDocument, keyof ScarfDocument & keyof PhotoDocument> {
  return {
    id: randomUUID(),
    ownerId,
    schemaVersion: SCHEMA_VERSION,
    updatedAt: Date.now(),
    revisionId: randomUUID(),
    deletedAt: null,
  };
}
