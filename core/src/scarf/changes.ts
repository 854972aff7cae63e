import {
  pickScarfFields,
  SCARF_FIELD_NAMES,
  type ScarfFieldName,
  type ScarfFields,
} from './fields';
import type { Photo, PhotoImage, Scarf, ScarfEntry } from './schema';
import { createRevision, type ChangeContext } from './version';

/** The result of an editor session. */
export interface ScarfEdit {
  /** Chosen when the editor opens, so that a repeated save writes the same scarf. */
  scarfId: string;
  /** What the editor opened with; null for a new scarf. */
  original: { fields: ScarfFields; photoIds: readonly string[] } | null;
  fields: ScarfFields;
  /** In display order. */
  photos: readonly PhotoImage[];
}

// Each of these is meaningless without the other, so they are always written together.
const PAIRED_FIELD_NAMES: Partial<Record<ScarfFieldName, ScarfFieldName>> = {
  priceMinor: 'currency',
  currency: 'priceMinor',
  size: 'sizeOther',
  sizeOther: 'size',
};

export function createEntry(
  id: string,
  fields: ScarfFields,
  photos: readonly PhotoImage[],
  context: ChangeContext,
): ScarfEntry {
  const scarf: Scarf = {
    id,
    ...pickScarfFields(fields),
    ...createRevision(null, context),
    createdAt: context.time,
    deletedAt: null,
    ownerId: context.ownerId,
  };
  return { id, scarf, photos: photos.map((photo, order) => createPhoto(photo, order, context)) };
}

export function changeScarf(
  entry: ScarfEntry,
  changes: Partial<ScarfFields & Pick<Scarf, 'deletedAt'>>,
  context: ChangeContext,
): ScarfEntry {
  const changedNames = Object.keys(changes) as (keyof typeof changes)[];
  if (changedNames.every((name) => changes[name] === entry.scarf[name])) return entry;
  return {
    ...entry,
    scarf: { ...entry.scarf, ...changes, ...createRevision(entry.scarf, context) },
  };
}

/** Applies only what `edit` changed to `entry`, which a sync may have changed or deleted meanwhile. */
export function applyScarfEdit(
  entry: ScarfEntry,
  edit: ScarfEdit,
  context: ChangeContext,
): ScarfEntry {
  const changedFields = getChangedFields(edit.original?.fields ?? entry.scarf, edit.fields);
  return {
    ...changeScarf(entry, { ...changedFields, deletedAt: null }, context),
    photos: applyPhotoEdit(entry.photos, edit, context),
  };
}

function getChangedFields(original: ScarfFields, edited: ScarfFields): Partial<ScarfFields> {
  const isChanged = (name: ScarfFieldName): boolean => original[name] !== edited[name];
  const changedNames = SCARF_FIELD_NAMES.filter(
    (name) => isChanged(name) || isChanged(PAIRED_FIELD_NAMES[name] ?? name),
  );
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]]));
}

function applyPhotoEdit(
  storedPhotos: readonly Photo[],
  edit: ScarfEdit,
  context: ChangeContext,
): Photo[] {
  const storedIds = storedPhotos.map((photo) => photo.id);
  const originalIds = edit.original?.photoIds ?? storedIds;
  const editedIds = edit.photos.map((photo) => photo.id);
  if (editedIds.join() === originalIds.join()) return [...storedPhotos];

  const updatedPhotos = storedPhotos.map((photo): Photo => {
    const order = editedIds.indexOf(photo.id);
    if (photo.deletedAt !== null || order === photo.order) return photo;
    if (order >= 0) return { ...photo, order, ...createRevision(photo, context) };
    const isRemovedByUser = originalIds.includes(photo.id);
    return isRemovedByUser
      ? { ...photo, deletedAt: context.time, ...createRevision(photo, context) }
      : photo;
  });
  const addedPhotos = edit.photos
    .filter((photo) => !storedIds.includes(photo.id) && !originalIds.includes(photo.id))
    .map((photo) => createPhoto(photo, editedIds.indexOf(photo.id), context));
  return [...updatedPhotos, ...addedPhotos];
}

function createPhoto(image: PhotoImage, order: number, context: ChangeContext): Photo {
  const { id, width, height, fileName, thumbnailFileName } = image;
  return {
    id,
    order,
    width,
    height,
    fileName,
    thumbnailFileName,
    ...createRevision(null, context),
    deletedAt: null,
    uploadState: 'local',
  };
}
