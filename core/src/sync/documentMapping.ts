import { isUnacknowledged } from './backlog';
import type { PhotoDocument, ScarfDocument } from '../backend/documents';
import { getMediaKey } from '../backend/mediaKeys';
import { pickScarfFields } from '../scarf/fields';
import { SCHEMA_VERSION, type Photo, type Scarf, type ScarfEntry } from '../scarf/schema';

type PhotoContent = Pick<Photo, keyof Photo & keyof PhotoDocument>;
type ScarfContent = Omit<ScarfDocument, 'ownerId' | 'schemaVersion'>;

function pickScarfContent(source: ScarfContent): ScarfContent {
  const { id, createdAt, updatedAt, revisionId, deletedAt } = source;
  return { id, ...pickScarfFields(source), createdAt, updatedAt, revisionId, deletedAt };
}

function pickPhotoContent(source: PhotoContent): PhotoContent {
  const { id, order, width, height, updatedAt, revisionId, deletedAt } = source;
  return { id, order, width, height, updatedAt, revisionId, deletedAt };
}

export function toScarfDocument({ scarf }: ScarfEntry, ownerId: string): ScarfDocument {
  return { ...pickScarfContent(scarf), ownerId, schemaVersion: SCHEMA_VERSION };
}

export function toPendingPhotoDocuments(entry: ScarfEntry, ownerId: string): PhotoDocument[] {
  return entry.photos.filter(isUnacknowledged).map((photo) => ({
    ...pickPhotoContent(photo),
    ownerId,
    schemaVersion: SCHEMA_VERSION,
    scarfId: entry.id,
    remoteKey: getMediaKey({ ownerId, scarfId: entry.id, photoId: photo.id }, 'full'),
  }));
}

export function toSyncedScarf(scarfDocument: ScarfDocument): Scarf {
  return {
    ...pickScarfContent(scarfDocument),
    ownerId: scarfDocument.ownerId,
    syncState: 'synced',
  };
}

export function toSyncedPhoto(photoDocument: PhotoDocument): Photo {
  return {
    ...pickPhotoContent(photoDocument),
    syncState: 'synced',
    fileName: null,
    thumbnailFileName: null,
    // The device that wrote the document uploads the bytes, or deletes them.
    uploadState: photoDocument.deletedAt === null ? 'uploaded' : 'local',
  };
}
