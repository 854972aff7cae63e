import type { StoredAccount } from './accountStorage';
import type { AuthUser } from '../backend/backend';
import type { ScarfRepository } from '../db/repository';
import { hasScarf, isActiveEntry, type StoredEntry } from '../scarf/schema';
import { addToBacklog, EMPTY_BACKLOG } from '../sync/backlog';

/** Another account's scarves are on the device, and nothing syncs until the user decides about them. */
export interface OwnerConflict {
  /** The address that is signing in. */
  email: string;
  /** The address that the scarves belong to; null when it is unknown or its account is deleted. */
  previousEmail: string | null;
  scarfCount: number;
  /** Scarves in Recently deleted, which `scarfCount` excludes. */
  deletedScarfCount: number;
  /** Scarves with changes that exist only on this device. */
  unsyncedScarfCount: number;
  /** Photos that were never downloaded, and so cannot be added to the new account. */
  missingPhotoCount: number;
}

/** An entry without a scarf has no ownerId. It counts as foreign, since a pull can fetch it again. */
export function isForeignEntry({ scarf }: StoredEntry, userId: string): boolean {
  return scarf === null || (scarf.ownerId !== null && scarf.ownerId !== userId);
}

export function listForeignEntries(repository: ScarfRepository, userId: string): StoredEntry[] {
  const { entries } = repository.store.getState();
  return [...entries.values()].filter((entry) => isForeignEntry(entry, userId));
}

export function describeOwnerConflict(
  repository: ScarfRepository,
  user: AuthUser,
  owner: StoredAccount['owner'],
): OwnerConflict {
  const entries = listForeignEntries(repository, user.userId).filter(hasScarf);
  const scarfCount = entries.filter(isActiveEntry).length;
  const backlog = addToBacklog(EMPTY_BACKLOG, entries);
  // An address gets a new user id only after its earlier account was deleted.
  const hasServerCopy = owner !== null && !owner.isDeleted && owner.email !== user.email;
  return {
    email: user.email,
    previousEmail: hasServerCopy ? owner.email : null,
    scarfCount,
    deletedScarfCount: entries.length - scarfCount,
    unsyncedScarfCount: hasServerCopy ? backlog.unsyncedScarfCount : scarfCount,
    missingPhotoCount: backlog.missingPhotoCount,
  };
}
