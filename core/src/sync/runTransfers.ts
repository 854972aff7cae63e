import type { SyncFailure, SyncProgress } from './syncActivity';
import type { SyncContext } from './syncContext';
import { getSyncFailure } from './SyncError';
import { getBackendErrorReason } from '../backend/BackendError';
import type { PhotoIdentity } from '../backend/mediaKeys';
import type { Photo } from '../scarf/schema';
import { splitIntoBatches } from '../utils/batches';

export interface TransferTarget extends PhotoIdentity {
  photo: Photo;
}

/** Undefined leaves the row as it is. */
export type PhotoChanges = Partial<Photo> | undefined;

/** One kind of transfer: which photos need it, how it runs, and what it stores on their rows. */
interface TransferPlan {
  /** Null reports no progress. */
  step: SyncProgress['step'] | null;
  photosPerBatch: number;
  needsTransfer: (photo: Photo) => boolean;
  /** Starts a transfer for each of `targets`, which resolves to the changes for its row. */
  startTransfers: (targets: readonly TransferTarget[]) => Promise<PhotoChanges>[];
  changesAtStart?: PhotoChanges;
  changesOnFailure?: PhotoChanges;
  onBeforeBatch?: () => Promise<void>;
}

/** Runs `plan` on every photo that needs it. One failed photo does not block the others. */
export async function runTransfers(
  context: SyncContext,
  plan: TransferPlan,
): Promise<SyncFailure | null> {
  const targets = listTargets(context, plan);
  let failure: SyncFailure | null = null;
  let completedCount = 0;

  function advanceProgress(photoCount: number): void {
    completedCount += photoCount;
    const { step } = plan;
    context.reportProgress(step && { step, completedCount, totalCount: targets.length });
  }

  for (const plannedBatch of splitIntoBatches(targets, plan.photosPerBatch)) {
    await plan.onBeforeBatch?.();
    const batch = refreshTargets(context, plan, plannedBatch);
    advanceProgress(plannedBatch.length - batch.length);
    const errors = await transferBatch(context, plan, batch, () => advanceProgress(1));
    const sessionError = errors.find(isSessionError);
    if (sessionError) throw sessionError;
    const failures = errors.map(getSyncFailure);
    failure ??= failures[0] ?? null;
    // A lost connection or a full disk would fail the remaining batches too.
    const blockedCount = failures.filter(isBlockingFailure).length;
    if (blockedCount > 0 && blockedCount === batch.length) break;
  }
  context.reportProgress(null);
  return failure === 'offline' || failure === 'refused' ? 'transfer-failed' : failure;
}

/** Covers come first, because they are what the collection shows. */
function listTargets(
  { listBacklogEntries, ownerId }: SyncContext,
  plan: TransferPlan,
): TransferTarget[] {
  const targets: TransferTarget[] = [];
  for (const { id: scarfId, scarf, photos } of listBacklogEntries()) {
    if (scarf?.ownerId !== ownerId) continue;
    for (const photo of photos) {
      if (plan.needsTransfer(photo)) targets.push({ ownerId, scarfId, photoId: photo.id, photo });
    }
  }
  return targets.sort((left, right) => left.photo.order - right.photo.order);
}

/** Drops the targets that were removed, or transferred by another tab, since they were listed. */
function refreshTargets(
  { repository }: SyncContext,
  plan: TransferPlan,
  targets: readonly TransferTarget[],
): TransferTarget[] {
  const { entries } = repository.store.getState();
  return targets.flatMap((target) => {
    const photo = entries.get(target.scarfId)?.photos.find(({ id }) => id === target.photoId);
    return photo && plan.needsTransfer(photo) ? [{ ...target, photo }] : [];
  });
}

/** Returns the errors of the failed transfers. */
async function transferBatch(
  context: SyncContext,
  plan: TransferPlan,
  targets: readonly TransferTarget[],
  onTransferEnd: () => void,
): Promise<unknown[]> {
  await updatePhotos(
    context,
    targets,
    targets.map(() => plan.changesAtStart),
  );
  context.assertSessionActive();
  const results = await Promise.allSettled(
    plan.startTransfers(targets).map((transfer) => transfer.finally(onTransferEnd)),
  );
  await updatePhotos(
    context,
    targets,
    results.map((result) => (result.status === 'fulfilled' ? result.value : plan.changesOnFailure)),
  );
  return results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
}

/** Applies `changes[index]` to the row of `targets[index]`, in one repository update. */
async function updatePhotos(
  { repository }: SyncContext,
  targets: readonly TransferTarget[],
  changes: readonly PhotoChanges[],
): Promise<void> {
  const changesById = new Map(targets.map((target, index) => [target.photoId, changes[index]]));
  const changedTargets = targets.filter((target) => changesById.get(target.photoId));
  if (changedTargets.length === 0) return;
  const updatePhoto = (photo: Photo): Photo => ({ ...photo, ...changesById.get(photo.id) });
  await repository.updateEntries(
    [...new Set(changedTargets.map((target) => target.scarfId))],
    (entry) => entry && { ...entry, photos: entry.photos.map(updatePhoto) },
  );
}

function isSessionError(error: unknown): boolean {
  const reason = getBackendErrorReason(error);
  return reason === 'unauthenticated' || reason === 'account-deleted';
}

function isBlockingFailure(failure: SyncFailure): boolean {
  return failure === 'offline' || failure === 'storage-failed';
}
