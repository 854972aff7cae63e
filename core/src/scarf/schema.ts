import * as v from 'valibot';

import { scarfFieldsSchema } from './fields';

/** Format version of device values and Firestore documents. */
export const SCHEMA_VERSION = 1;

export const idSchema = v.pipe(v.string(), v.uuid());

/** Milliseconds since the Unix epoch. */
export const timestampSchema = v.number();

export const versionSchema = v.object({ updatedAt: timestampSchema, revisionId: v.string() });

const deviceStateSchema = v.object({
  /** `local` until the record has an owner. */
  syncState: v.picklist(['local', 'pending', 'synced', 'error']),
  /** Present from a backup restore, or a change of account, until the server acknowledges the record. */
  isFromBackup: v.optional(v.literal(true)),
});

/** The part of a scarf that is the same on the device, on the server and in a backup. */
export const scarfContentSchema = v.object({
  id: idSchema,
  ...scarfFieldsSchema.entries,
  ...versionSchema.entries,
  createdAt: timestampSchema,
  deletedAt: v.nullable(timestampSchema),
});

/** The part of a photo that is the same on the device, on the server and in a backup. */
export const photoContentSchema = v.object({
  id: idSchema,
  order: v.number(),
  width: v.number(),
  height: v.number(),
  ...versionSchema.entries,
  deletedAt: v.nullable(timestampSchema),
});

const scarfSchema = v.object({
  ...scarfContentSchema.entries,
  ...deviceStateSchema.entries,
  ownerId: v.nullable(v.string()),
});

const photoSchema = v.object({
  ...photoContentSchema.entries,
  ...deviceStateSchema.entries,
  // Names are relative, because the iOS container path changes on update. Null until downloaded.
  fileName: v.nullable(v.string()),
  thumbnailFileName: v.nullable(v.string()),
  uploadState: v.picklist(['local', 'uploading', 'uploaded', 'failed']),
});

/** What is needed to display a photo, whether or not it has been saved. */
export const photoImageSchema = v.pick(photoSchema, [
  'id',
  'width',
  'height',
  'fileName',
  'thumbnailFileName',
]);

/** One stored value: a scarf with its photo rows. `scarf` is null while only its photos have been pulled. */
export const storedEntrySchema = v.object({
  id: idSchema,
  scarf: v.nullable(scarfSchema),
  photos: v.array(photoSchema),
});

export type Version = v.InferOutput<typeof versionSchema>;
export type Scarf = v.InferOutput<typeof scarfSchema>;
export type Photo = v.InferOutput<typeof photoSchema>;
export type PhotoImage = v.InferOutput<typeof photoImageSchema>;
export type StoredEntry = v.InferOutput<typeof storedEntrySchema>;
export type ScarfEntry = StoredEntry & { scarf: Scarf };

export function hasScarf(entry: StoredEntry | null | undefined): entry is ScarfEntry {
  return Boolean(entry?.scarf);
}

export function isActiveEntry(entry: StoredEntry | null | undefined): entry is ScarfEntry {
  return entry?.scarf?.deletedAt === null;
}
