import { loadTestStores } from '../../../test/utils/loadTestStores';
import {
  createTestEntries,
  createTestEntry,
  createTestPhoto,
  getDesignNames,
} from '../../../test/utils/testEntries';
import { RETENTION_MS } from '../collection/recentlyDeleted';
import { deriveRecoveryId } from '../scarf/recoveryId';

function createEdit({ id, scarf, photos }, overrides = {}) {
  return {
    scarfId: id,
    original: { fields: scarf, photoIds: photos.map((photo) => photo.id) },
    fields: scarf,
    photos,
    ...overrides,
  };
}

describe('saveScarf', () => {
  it('writes one value among 5,000 scarves', async () => {
    const { stores, services } = await loadTestStores({ entries: createTestEntries(5000) });
    const entry = createTestEntry({}, [createTestPhoto(), createTestPhoto()]);
    services.storage.writtenKeys = [];

    await stores.collection.getState().saveScarf(createEdit(entry, { original: null }));

    expect(services.storage.writtenKeys).toEqual([`scarf:${entry.id}`]);
  });

  it('makes one scarf with one photo when a new scarf is saved twice', async () => {
    const { stores } = await loadTestStores();
    const photo = createTestPhoto();
    const edit = createEdit(createTestEntry({}, [photo]), { original: null });
    const { saveScarf } = stores.collection.getState();

    await Promise.all([saveScarf(edit), saveScarf(edit)]);

    expect(stores.query.getState().sortedEntries).toMatchObject([{ photos: [photo] }]);
  });

  it('deletes the files of a removed photo', async () => {
    const entry = createTestEntry({}, [createTestPhoto()]);
    const { stores, services } = await loadTestStores({ entries: [entry] });

    await stores.collection.getState().saveScarf(createEdit(entry, { photos: [] }));

    expect(await services.photoFiles.listFileNames()).toEqual([]);
  });

  it('keeps the files of a removed photo that another scarf refers to', async () => {
    const photo = createTestPhoto();
    const entry = createTestEntry({}, [photo]);
    const { stores, services } = await loadTestStores({
      entries: [entry, createTestEntry({}, [photo])],
    });

    await stores.collection.getState().saveScarf(createEdit(entry, { photos: [] }));

    expect(await services.photoFiles.listFileNames()).toContain(photo.fileName);
  });

  it('saves a scarf that was purged during the edit under new ids, with the photos that still have files', async () => {
    const { stores, services } = await loadTestStores();
    const photo = createTestPhoto();
    const purgedEntry = createTestEntry({}, [createTestPhoto(), photo]);
    await services.photoFiles.writeFile(photo.fileName, new Uint8Array(1));

    await stores.collection.getState().saveScarf(createEdit(purgedEntry));

    expect(stores.query.getState().sortedEntries).toMatchObject([
      { id: deriveRecoveryId(purgedEntry.id), photos: [{ id: deriveRecoveryId(photo.id) }] },
    ]);
  });
});

it('hides a deleted scarf from the collection', async () => {
  const entries = createTestEntries(2);
  const { stores } = await loadTestStores({ entries });

  await stores.collection.getState().deleteScarves([entries[0].id]);

  expect(getDesignNames(stores.query.getState().visibleEntries)).toEqual(['Scarf 2']);
});

it('shows a restored scarf again', async () => {
  const entry = createTestEntry({ designName: 'Restored', deletedAt: 1 });
  const { stores } = await loadTestStores({ entries: [entry] });

  await stores.collection.getState().restoreScarves([entry.id]);

  expect(getDesignNames(stores.query.getState().visibleEntries)).toEqual(['Restored']);
});

describe('deletedEntries', () => {
  it('lists the most recently deleted scarf first', async () => {
    const entry = createTestEntry({ designName: 'Later' });
    const { stores } = await loadTestStores({
      entries: [createTestEntry({ designName: 'Earlier', deletedAt: 1 }), entry],
    });

    await stores.collection.getState().deleteScarves([entry.id]);

    expect(getDesignNames(stores.collection.getState().deletedEntries)).toEqual([
      'Later',
      'Earlier',
    ]);
  });

  it('omits a restored scarf', async () => {
    const entry = createTestEntry({ deletedAt: 1 });
    const { stores } = await loadTestStores({ entries: [entry] });

    await stores.collection.getState().restoreScarves([entry.id]);

    expect(stores.collection.getState().deletedEntries).toEqual([]);
  });
});

describe('purgeExpiredGuestScarves', () => {
  async function countStoredAfterPurge(scarfOverrides) {
    const { stores, services } = await loadTestStores({
      entries: [createTestEntry(scarfOverrides, [createTestPhoto()])],
    });
    await stores.collection.getState().purgeExpiredGuestScarves();
    return { valueCount: services.storage.values.size, fileCount: services.photoFiles.files.size };
  }

  it('removes a guest scarf and its files after 30 days', async () => {
    expect(await countStoredAfterPurge({ deletedAt: Date.now() - RETENTION_MS })).toEqual({
      valueCount: 0,
      fileCount: 0,
    });
  });

  it('keeps a guest scarf until 30 days have passed', async () => {
    expect(await countStoredAfterPurge({ deletedAt: Date.now() - RETENTION_MS + 60_000 })).toEqual({
      valueCount: 1,
      fileCount: 2,
    });
  });

  it('never removes an owned scarf', async () => {
    expect(await countStoredAfterPurge({ deletedAt: 1, ownerId: 'owner' })).toEqual({
      valueCount: 1,
      fileCount: 2,
    });
  });
});
