import { applyScarfEdit } from './changes';
import { getLivePhotos } from './photos';
import { createTestEntry, createTestPhoto } from '../../../test/utils/testEntries';

const context = { time: 5000, ownerId: 'owner', createId: () => 'new-revision' };
const [first, second, third] = [createTestPhoto(), createTestPhoto(), createTestPhoto()];
const openedEntry = createTestEntry(
  { designName: 'Before', updatedAt: 1000, priceMinor: 100, currency: 'EUR' },
  [first, second],
);

function createEdit(changedFields, photos = [first, second]) {
  const { id, scarf } = openedEntry;
  return {
    scarfId: id,
    original: { fields: scarf, photoIds: [first.id, second.id] },
    fields: { ...scarf, ...changedFields },
    photos,
  };
}

function createStoredEntry(scarfChanges) {
  return { ...openedEntry, scarf: { ...openedEntry.scarf, ...scarfChanges } };
}

function getLivePhotoIds(entry) {
  return getLivePhotos(entry).map((photo) => photo.id);
}

it('gives a changed scarf a new pending version', () => {
  const { scarf } = applyScarfEdit(openedEntry, createEdit({ designName: 'After' }), context);

  expect(scarf).toMatchObject({
    updatedAt: 5000,
    revisionId: 'new-revision',
    syncState: 'pending',
  });
});

it('exceeds the stored updatedAt when the clock is behind it', () => {
  const { scarf } = applyScarfEdit(
    createStoredEntry({ updatedAt: 9000 }),
    createEdit({ designName: 'After' }),
    context,
  );

  expect(scarf.updatedAt).toBe(9001);
});

it('keeps a field that a sync changed during the edit', () => {
  const { scarf } = applyScarfEdit(
    createStoredEntry({ notes: 'Synced' }),
    createEdit({ designName: 'After' }),
    context,
  );

  expect(scarf).toMatchObject({ designName: 'After', notes: 'Synced' });
});

it('writes an edited price together with the currency that the editor showed', () => {
  const { scarf } = applyScarfEdit(
    createStoredEntry({ currency: 'JPY' }),
    createEdit({ priceMinor: 1999 }),
    context,
  );

  expect(scarf).toMatchObject({ priceMinor: 1999, currency: 'EUR' });
});

it('restores a scarf that a sync deleted during the edit', () => {
  expect(
    applyScarfEdit(createStoredEntry({ deletedAt: 2000 }), createEdit({}), context).scarf.deletedAt,
  ).toBeNull();
});

it('leaves the version of the scarf alone when only photos change', () => {
  expect(applyScarfEdit(openedEntry, createEdit({}, [third]), context).scarf).toEqual(
    openedEntry.scarf,
  );
});

it('stores photos in the edited order', () => {
  const entry = applyScarfEdit(openedEntry, createEdit({}, [second, third, first]), context);

  expect(getLivePhotoIds(entry)).toEqual([second.id, third.id, first.id]);
});

it('keeps a removed photo as a pending row with deletedAt', () => {
  const { photos } = applyScarfEdit(openedEntry, createEdit({}, [first]), context);

  expect(photos[1]).toMatchObject({ id: second.id, deletedAt: 5000, syncState: 'pending' });
});

it('keeps a photo that a sync added during the edit', () => {
  const storedEntry = createTestEntry(openedEntry.scarf, [first, second, third]);

  expect(getLivePhotoIds(applyScarfEdit(storedEntry, createEdit({}, [second]), context))).toEqual([
    second.id,
    third.id,
  ]);
});

it('does not restore a photo that a sync removed during the edit', () => {
  const storedEntry = applyScarfEdit(openedEntry, createEdit({}, [first]), context);

  expect(
    getLivePhotoIds(applyScarfEdit(storedEntry, createEdit({}, [second, first]), context)),
  ).toEqual([first.id]);
});
