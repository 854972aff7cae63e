import type { PhotoDocument } from '@silkfold/core/backend/documents';
import type { DocumentReference, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';

import { SIGNED_URL_LIFETIME_MS } from './bucket';
import { COLLECTIONS } from '../collections';
import type { ServerContext } from '../context';
import { HOUR_MS } from '../durations';

// An upload can start until its URL expires, and a slow one ends later still.
const MEDIA_DELETION_DELAY_MS = SIGNED_URL_LIFETIME_MS + HOUR_MS;

interface MediaDeletion {
  reference: DocumentReference;
  data: { keyPrefix: string; deleteAfter: number };
}

/** Returns the unwritten row that makes the daily job delete every key under `keySegments`. */
export function createMediaDeletion(
  { firestore, time }: ServerContext,
  keySegments: [ownerId: string, scarfId?: string, photoId?: string],
): MediaDeletion {
  return {
    reference: firestore.collection(COLLECTIONS.mediaDeletions).doc(keySegments.join('_')),
    data: { keyPrefix: `${keySegments.join('/')}/`, deleteAfter: time + MEDIA_DELETION_DELAY_MS },
  };
}

/** Covers a client that never calls deleteMedia, and an upload that ends after that call. */
export async function scheduleRemovedPhotoDeletion(
  context: ServerContext,
  { before, after }: Change<QueryDocumentSnapshot>,
): Promise<void> {
  const photo = after.data() as PhotoDocument;
  const isRemoval = before.get('deletedAt') === null && photo.deletedAt !== null;
  if (!isRemoval) return;

  const deletion = createMediaDeletion(context, [photo.ownerId, photo.scarfId, photo.id]);
  await deletion.reference.set(deletion.data);
}
