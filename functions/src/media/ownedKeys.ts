import { getDocumentId } from '@silkfold/core/backend/documents';
import { getMediaKey, parseMediaKey, type PhotoIdentity } from '@silkfold/core/backend/mediaKeys';
import type { Firestore } from 'firebase-admin/firestore';

import { COLLECTIONS } from '../collections';
import { createRefusal } from '../refusal';

/** Refuses with `forbidden-key` unless `key` is a well-formed media key of `ownerId`. */
export function parseOwnedKey(ownerId: string, key: string): PhotoIdentity {
  const identity = parseMediaKey(key);
  if (identity?.ownerId !== ownerId) throw createRefusal('forbidden-key');
  return identity;
}

/** Returns those of `keys` whose photo document exists and is not removed. Refuses like parseOwnedKey. */
export async function findLiveKeys(
  firestore: Firestore,
  ownerId: string,
  keys: readonly string[],
): Promise<string[]> {
  if (keys.length === 0) return [];
  const photoIds = new Set(keys.map((key) => parseOwnedKey(ownerId, key).photoId));
  const references = [...photoIds].map((photoId) =>
    firestore.collection(COLLECTIONS.photos).doc(getDocumentId(ownerId, photoId)),
  );
  const liveRemoteKeys = (await firestore.getAll(...references))
    .filter((photo) => photo.get('deletedAt') === null)
    .map((photo): string => photo.get('remoteKey'));
  return keys.filter((key) =>
    liveRemoteKeys.includes(getMediaKey(parseOwnedKey(ownerId, key), 'full')),
  );
}
