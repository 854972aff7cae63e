import type { Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { COLLECTIONS } from '../collections';
import type { MediaContext } from '../context';
import { createMediaDeletion } from '../media/mediaDeletions';
import { readPages } from '../readPages';

const DELETION_BATCH_SIZE = 500;

export async function deleteAccount(context: MediaContext, ownerId: string): Promise<null> {
  const { firestore, time } = context;
  const mediaDeletion = createMediaDeletion(context, [ownerId]);
  // After this commit the account can write nothing, and the daily job can finish the deletion.
  await firestore
    .batch()
    .delete(firestore.collection(COLLECTIONS.accounts).doc(ownerId))
    .set(firestore.collection(COLLECTIONS.accountDeletions).doc(ownerId), { deleteAfter: time })
    .set(mediaDeletion.reference, mediaDeletion.data)
    .commit();

  try {
    await finishAccountDeletion(context, ownerId);
  } catch (error) {
    logger.error('deleteAccount left its remaining steps to purgeDeletedRecords', error);
  }
  return null;
}

/** Deletes everything that `ownerId` owned. Each step is idempotent. */
export async function finishAccountDeletion(context: MediaContext, ownerId: string): Promise<void> {
  const { firestore, auth, bucket } = context;
  await Promise.all([
    deleteOwnedDocuments(firestore, COLLECTIONS.scarves, ownerId),
    deleteOwnedDocuments(firestore, COLLECTIONS.photos, ownerId),
    deleteOwnedDocuments(firestore, COLLECTIONS.purchases, ownerId),
    firestore.collection(COLLECTIONS.entitlements).doc(ownerId).delete(),
    firestore.collection(COLLECTIONS.syncClocks).doc(ownerId).delete(),
  ]);
  await bucket.deletePrefix(`${ownerId}/`);

  // Unlike deleteUser, deleteUsers succeeds when the user is already deleted.
  const [failure] = (await auth.deleteUsers([ownerId])).errors;
  if (failure) throw failure.error;
  await firestore.collection(COLLECTIONS.accountDeletions).doc(ownerId).delete();
}

async function deleteOwnedDocuments(
  firestore: Firestore,
  collectionName: string,
  ownerId: string,
): Promise<void> {
  const query = firestore.collection(collectionName).where('ownerId', '==', ownerId).select();
  for await (const page of readPages(query, DELETION_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const snapshot of page) batch.delete(snapshot.ref);
    await batch.commit();
  }
}
