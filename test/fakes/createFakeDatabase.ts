import type { PageQuery } from '@silkfold/core/backend/backend';
import { BackendError } from '@silkfold/core/backend/BackendError';
import {
  getDocumentId,
  photoDocumentSchema,
  scarfDocumentSchema,
  tombstoneDocumentSchema,
} from '@silkfold/core/backend/documents';
import { getMediaKey } from '@silkfold/core/backend/mediaKeys';
import { RETENTION_MS } from '@silkfold/core/collection/recentlyDeleted';
import { compareText } from '@silkfold/core/utils/compareText';
import * as v from 'valibot';

type CollectionName = PageQuery['collection'];

// These restate firestore.rules without using the client's comparison, so that a fault in it shows.
function isSameOrNewerVersion(stored, incoming) {
  return (
    incoming.updatedAt > stored.updatedAt ||
    (incoming.updatedAt === stored.updatedAt && incoming.revisionId >= stored.revisionId)
  );
}

const RULES = {
  scarves: {
    isValid: (scarf) => v.is(v.strictObject(scarfDocumentSchema.entries), scarf),
    canReplace: (stored, scarf) => !stored.isTombstone && isSameOrNewerVersion(stored, scarf),
  },
  photos: {
    isValid: (photo) =>
      v.is(v.strictObject(photoDocumentSchema.entries), photo) &&
      photo.remoteKey === getMediaKey({ ...photo, photoId: photo.id }, 'full'),
    canReplace: (stored, photo) =>
      stored.scarfId === photo.scarfId &&
      ((stored.deletedAt === null) === (photo.deletedAt === null)
        ? isSameOrNewerVersion(stored, photo)
        : photo.deletedAt !== null),
  },
};

/** The `scarves` and `photos` collections of the fake server. */
export function createFakeDatabase(getTime: () => number) {
  const collections = { scarves: new Map(), photos: new Map() };

  function getDocument(collection: CollectionName, ownerId: string, id: string) {
    return collections[collection].get(getDocumentId(ownerId, id))?.document;
  }

  /** Writes without checking the rules, as the Admin SDK does. */
  function setDocument(collection: CollectionName, document, serverUpdatedAt = getTime()) {
    const documentId = getDocumentId(document.ownerId, document.id);
    const sortKey = `${String(serverUpdatedAt).padStart(16, '0')} ${documentId}`;
    collections[collection].set(documentId, { document, serverUpdatedAt, sortKey });
  }

  function deleteDocuments(collection: CollectionName, isMatch) {
    for (const [documentId, { document }] of collections[collection]) {
      if (isMatch(document)) collections[collection].delete(documentId);
    }
  }

  function canWrite(userId: string, collection: CollectionName, document) {
    const { isValid, canReplace } = RULES[collection];
    if (document.ownerId !== userId || !isValid(document)) return false;
    const stored = getDocument(collection, userId, document.id);
    return (
      !stored || (document.schemaVersion >= stored.schemaVersion && canReplace(stored, document))
    );
  }

  const database = {
    /** How long before its commit a write is timestamped. */
    commitDelayMs: 0,
    getDocument,
    setDocument,
    deleteDocuments,
    listDocuments: (collection: CollectionName) =>
      [...collections[collection].values()].map((row) => row.document),
    writeBatch(userId: string, { scarves, photos }) {
      const writes = [
        ...scarves.map((document) => ['scarves', document]),
        ...photos.map((document) => ['photos', document]),
      ];
      if (!writes.every(([collection, document]) => canWrite(userId, collection, document))) {
        throw new BackendError('permission-denied');
      }
      const requestTime = getTime() - database.commitDelayMs;
      writes.forEach(([collection, document]) => setDocument(collection, document, requestTime));
    },
    queryPage({ collection, ownerId, minServerTime, limit, pageToken }: PageQuery) {
      const rows = [...collections[collection].values()]
        .filter((row) => row.document.ownerId === ownerId && row.serverUpdatedAt >= minServerTime)
        .filter((row) => row.sortKey > (pageToken ?? ''))
        .sort((left, right) => compareText(left.sortKey, right.sortKey))
        .slice(0, limit);
      return {
        documents: rows.map((row) => ({ ...row.document })),
        nextPageToken: rows.length === limit ? rows[limit - 1].sortKey : null,
      };
    },
    /** Replaces each expired scarf with a tombstone, and returns the tombstones. */
    purgeExpiredScarves() {
      const tombstones = [...collections.scarves.values()]
        .filter((row) => getTime() - row.serverUpdatedAt >= RETENTION_MS)
        .filter(({ document }) => document.deletedAt !== null && !document.isTombstone)
        .map(({ document }) =>
          v.parse(tombstoneDocumentSchema, { ...document, isTombstone: true }),
        );
      for (const tombstone of tombstones) {
        setDocument('scarves', tombstone);
        deleteDocuments(
          'photos',
          (photo) => photo.ownerId === tombstone.ownerId && photo.scarfId === tombstone.id,
        );
      }
      return tombstones;
    },
  };
  return database;
}
