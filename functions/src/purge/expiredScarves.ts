import type { ScarfDocument, TombstoneDocument } from '@silkfold/core/backend/documents';
import { RETENTION_MS } from '@silkfold/core/collection/recentlyDeleted';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type Query,
} from 'firebase-admin/firestore';

import { COLLECTIONS } from '../collections';
import type { ServerContext } from '../context';
import { createMediaDeletion } from '../media/mediaDeletions';

type StoredScarf = (ScarfDocument | TombstoneDocument) & { serverUpdatedAt: Timestamp };

/**
 * Ordering by designName leaves tombstones, which lack it, out of the query and its index. It also
 * spreads that index's writes, which would otherwise be sequential in serverUpdatedAt.
 */
export function createExpiredScarvesQuery({ firestore, time }: ServerContext): Query {
  return firestore
    .collection(COLLECTIONS.scarves)
    .where('deletedAt', '>=', 0)
    .where('serverUpdatedAt', '<=', Timestamp.fromMillis(time - RETENTION_MS))
    .orderBy('deletedAt')
    .orderBy('designName')
    .orderBy('serverUpdatedAt');
}

/** Replaces the scarf with a tombstone, unless it was restored or changed since it was queried. */
export function purgeScarf(
  context: ServerContext,
  scarfReference: DocumentReference,
): Promise<void> {
  const { firestore, time } = context;
  return firestore.runTransaction(async (transaction) => {
    const scarf = (await transaction.get(scarfReference)).data() as StoredScarf | undefined;
    if (!scarf || 'isTombstone' in scarf || scarf.deletedAt === null) return;
    if (time - scarf.serverUpdatedAt.toMillis() < RETENTION_MS) return;

    const { id, ownerId, schemaVersion, updatedAt, revisionId, deletedAt } = scarf;
    // Needs no lock of its own: clients write photos only in a batch with their scarf.
    const photos = await firestore
      .collection(COLLECTIONS.photos)
      .where('ownerId', '==', ownerId)
      .where('scarfId', '==', id)
      .get();
    const tombstone: TombstoneDocument & { serverUpdatedAt: FieldValue } = {
      id,
      ownerId,
      schemaVersion,
      updatedAt,
      revisionId,
      deletedAt,
      isTombstone: true,
      serverUpdatedAt: FieldValue.serverTimestamp(),
    };
    const mediaDeletion = createMediaDeletion(context, [ownerId, id]);

    transaction.set(scarfReference, tombstone);
    for (const photo of photos.docs) transaction.delete(photo.ref);
    transaction.set(mediaDeletion.reference, mediaDeletion.data);
  });
}
