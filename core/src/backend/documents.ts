import * as v from 'valibot';

import {
  idSchema,
  photoContentSchema,
  scarfContentSchema,
  timestampSchema,
  versionSchema,
} from '../scarf/schema';

/** The collections that sync, in the order in which a pull reads them. */
export const RECORD_COLLECTIONS = ['scarves', 'photos'] as const;

// In Firestore, every document also has serverUpdatedAt, a server timestamp that only the adapter handles.
const ownershipSchema = v.object({ ownerId: v.string(), schemaVersion: v.number() });

/** `scarves/{ownerId}_{id}` */
export const scarfDocumentSchema = v.object({
  ...scarfContentSchema.entries,
  ...ownershipSchema.entries,
});

/** What the server's purge leaves in place of a scarf document. */
export const tombstoneDocumentSchema = v.object({
  id: idSchema,
  ...versionSchema.entries,
  ...ownershipSchema.entries,
  deletedAt: timestampSchema,
  isTombstone: v.literal(true),
});

/** `photos/{ownerId}_{id}` */
export const photoDocumentSchema = v.object({
  ...photoContentSchema.entries,
  ...ownershipSchema.entries,
  scarfId: idSchema,
  /** The media key of the full image. */
  remoteKey: v.string(),
});

export type ScarfDocument = v.InferOutput<typeof scarfDocumentSchema>;
export type TombstoneDocument = v.InferOutput<typeof tombstoneDocumentSchema>;
export type PhotoDocument = v.InferOutput<typeof photoDocumentSchema>;

export function getDocumentId(ownerId: string, id: string): string {
  return `${ownerId}_${id}`;
}
