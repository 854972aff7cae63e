import * as v from 'valibot';

import { DEFAULT_SCARF_FIELDS, pickScarfFields, scarfFieldsSchema } from '../scarf/fields';
import { FORM_FIELD_NAMES, scarfFormValuesSchema, toFormValues } from '../scarf/formValues';
import { getLivePhotos, MAX_PHOTO_COUNT } from '../scarf/photos';
import { idSchema, photoImageSchema, type ScarfEntry } from '../scarf/schema';
import type { CoreServices } from '../services';

export const editorSessionSchema = v.object({
  scarfId: idSchema,
  /** Null for a new scarf. */
  original: v.nullable(v.object({ fields: scarfFieldsSchema, photoIds: v.array(idSchema) })),
  initialValues: scarfFormValuesSchema,
  values: scarfFormValuesSchema,
  photos: v.array(photoImageSchema),
  /** Picked but not yet imported. Each has its id already, so a resumed import overwrites its own files. */
  pendingPhotos: v.array(v.object({ id: idSchema, uri: v.string(), name: v.optional(v.string()) })),
});

/** Everything needed to reopen an editor as it was. */
export type EditorSession = v.InferOutput<typeof editorSessionSchema>;
export type PendingPhoto = EditorSession['pendingPhotos'][number];

/** Starts an edit of `entry`, or of a new scarf when it is null. */
export function createEditorSession(
  entry: ScarfEntry | null,
  defaultCurrency: string,
  { region, createId }: Pick<CoreServices, 'region' | 'createId'>,
): EditorSession {
  const fields = entry ? pickScarfFields(entry.scarf) : DEFAULT_SCARF_FIELDS;
  const photos = entry ? [...getLivePhotos(entry)] : [];
  const values = toFormValues(fields, { locale: region.locale, defaultCurrency });
  return {
    scarfId: entry?.id ?? createId(),
    original: entry && { fields, photoIds: photos.map((photo) => photo.id) },
    initialValues: values,
    values,
    photos,
    pendingPhotos: [],
  };
}

export function hasUnsavedChanges(session: EditorSession): boolean {
  const { original, initialValues, values, photos, pendingPhotos } = session;
  const photoIds = [...photos, ...pendingPhotos].map((photo) => photo.id);
  return (
    photoIds.join() !== (original?.photoIds ?? []).join() ||
    FORM_FIELD_NAMES.some((name) => values[name] !== initialValues[name])
  );
}

/** Returns how many more photos can be added. A merge can leave a scarf with more than MAX_PHOTO_COUNT. */
export function getRemainingPhotoCount({ photos, pendingPhotos }: EditorSession): number {
  return Math.max(0, MAX_PHOTO_COUNT - photos.length - pendingPhotos.length);
}
