import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  isExpiredGuestEntry,
  updateDeletedEntries,
  type DeletedEntry,
} from '../collection/recentlyDeleted';
import { deleteUnreferencedFiles } from '../db/photoFileCleanup';
import type { RepositoryState, ScarfRepository } from '../db/repository';
import { applyScarfEdit, changeScarf, createEntry, type ScarfEdit } from '../scarf/changes';
import type { ScarfStatus } from '../scarf/fields';
import { listPhotoFileNames } from '../scarf/photos';
import { deriveRecoveryId } from '../scarf/recoveryId';
import { hasScarf, type PhotoImage, type Scarf } from '../scarf/schema';
import type { ChangeContext } from '../scarf/version';
import type { CoreServices } from '../services';

/** Every action resolves only once its change is stored, and rejects when storage fails. */
export interface CollectionState extends RepositoryState {
  /** The soft-deleted entries, most recently deleted first. */
  deletedEntries: readonly DeletedEntry[];
  /** Returns the scarf's id, which differs from `edit.scarfId` when the scarf was purged during the edit. */
  saveScarf: (edit: ScarfEdit) => Promise<string>;
  deleteScarves: (ids: readonly string[]) => Promise<void>;
  restoreScarves: (ids: readonly string[]) => Promise<void>;
  setStatuses: (statusById: ReadonlyMap<string, ScarfStatus>) => Promise<void>;
  purgeExpiredGuestScarves: () => Promise<void>;
  /** Call it inside an EntryUpdater, so that the owner cannot change before the write. */
  getChangeContext: () => ChangeContext;
}

interface CollectionStoreOptions {
  services: CoreServices;
  repository: ScarfRepository;
  getOwnerId: () => string | null;
}

export function createCollectionStore({
  services,
  repository,
  getOwnerId,
}: CollectionStoreOptions): StoreApi<CollectionState> {
  const { photoFiles, createId, getTime } = services;

  function getChangeContext(): ChangeContext {
    return { time: getTime(), ownerId: getOwnerId(), createId };
  }

  function changeScarves(
    ids: readonly string[],
    getChanges: (scarf: Scarf) => Partial<Scarf>,
  ): Promise<void> {
    return repository.updateEntries(ids, (entry) =>
      hasScarf(entry) ? changeScarf(entry, getChanges(entry.scarf), getChangeContext()) : entry,
    );
  }

  async function saveScarf(edit: ScarfEdit): Promise<string> {
    let isSaved = false;
    await repository.updateEntries([edit.scarfId], (entry) => {
      if (!hasScarf(entry) && edit.original !== null) return entry;
      isSaved = true;
      return hasScarf(entry)
        ? applyScarfEdit(entry, edit, getChangeContext())
        : createEntry(edit.scarfId, edit.fields, edit.photos, getChangeContext());
    });
    if (!isSaved) return saveScarf(await createRecoveryEdit(edit));

    const storedPhotos = repository.store.getState().entries.get(edit.scarfId)?.photos ?? [];
    const removedPhotos = storedPhotos.filter(
      (photo) => photo.deletedAt !== null && edit.original?.photoIds.includes(photo.id),
    );
    await deleteUnreferencedFiles(repository, photoFiles, listPhotoFileNames(removedPhotos));
    return edit.scarfId;
  }

  /** Turns the edit of a purged or unreadable scarf into a new scarf, because its ids cannot be reused. */
  async function createRecoveryEdit({ scarfId, fields, photos }: ScarfEdit): Promise<ScarfEdit> {
    const recoveredPhotos: PhotoImage[] = [];
    for (const photo of photos) {
      if (photo.fileName !== null && (await photoFiles.getFileInfo(photo.fileName))) {
        recoveredPhotos.push({ ...photo, id: deriveRecoveryId(photo.id) });
      }
    }
    return { scarfId: deriveRecoveryId(scarfId), original: null, fields, photos: recoveredPhotos };
  }

  async function purgeExpiredGuestScarves(): Promise<void> {
    const time = getTime();
    const expiredEntries = [...repository.store.getState().entries.values()].filter((entry) =>
      isExpiredGuestEntry(entry, time),
    );
    if (expiredEntries.length === 0) return;
    const expiredIds = expiredEntries.map((entry) => entry.id);
    await repository.updateEntries(expiredIds, (entry) =>
      isExpiredGuestEntry(entry, time) ? null : entry,
    );
    await deleteUnreferencedFiles(
      repository,
      photoFiles,
      listPhotoFileNames(expiredEntries.flatMap((entry) => entry.photos)),
    );
  }

  const store = createStore<CollectionState>(() => ({
    ...repository.store.getState(),
    deletedEntries: [],
    saveScarf,
    deleteScarves: (ids) =>
      changeScarves(ids, (scarf) => ({ deletedAt: scarf.deletedAt ?? getTime() })),
    restoreScarves: (ids) => changeScarves(ids, () => ({ deletedAt: null })),
    setStatuses: (statusById) =>
      changeScarves([...statusById.keys()], (scarf) => ({
        status: statusById.get(scarf.id) ?? scarf.status,
      })),
    purgeExpiredGuestScarves,
    getChangeContext,
  }));
  repository.store.subscribe((state) =>
    store.setState({
      ...state,
      deletedEntries: updateDeletedEntries(store.getState().deletedEntries, state.changes),
    }),
  );
  return store;
}
