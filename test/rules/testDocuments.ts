import { getDocumentId } from '@silkfold/core/backend/documents';
import { getMediaKey } from '@silkfold/core/backend/mediaKeys';
import { DEFAULT_SCARF_FIELDS } from '@silkfold/core/scarf/fields';
import { SCHEMA_VERSION } from '@silkfold/core/scarf/schema';
import { randomUUID } from 'node:crypto';

function createRecordFields(ownerId) {
  return {
    id: randomUUID(),
    ownerId,
    schemaVersion: SCHEMA_VERSION,
    updatedAt: 2000,
    revisionId: 'm',
    deletedAt: null,
  };
}

/** Returns a valid scarf document without serverUpdatedAt. */
export function createScarfDocument(ownerId, overrides = {}) {
  const fields = { ...DEFAULT_SCARF_FIELDS, designName: 'Test scarf', createdAt: 1000 };
  return { ...createRecordFields(ownerId), ...fields, ...overrides };
}

/** Returns a valid photo document without serverUpdatedAt. remoteKey follows overridden ids. */
export function createPhotoDocument(ownerId, overrides = {}) {
  const fields = { scarfId: randomUUID(), order: 0, width: 2048, height: 1536 };
  const photo = { ...createRecordFields(ownerId), ...fields, ...overrides };
  return { remoteKey: getMediaKey({ ...photo, photoId: photo.id }, 'full'), ...photo };
}

export function getRecordPath(collectionName, { ownerId, id }) {
  return `${collectionName}/${getDocumentId(ownerId, id)}`;
}
