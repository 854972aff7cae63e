import type { SyncContext } from './syncContext';
import type { SignOutReason } from '../account/accountStorage';
import { BackendError, getBackendErrorReason } from '../backend/BackendError';

/** Rejects with `unauthenticated` unless the backend's session belongs to the collection's owner. */
export async function verifySession({ backend, ownerId }: SyncContext): Promise<void> {
  const user = await backend.auth.getCurrentUser();
  if (user?.userId !== ownerId) throw new BackendError('unauthenticated');
}

/** Rejects when the session has expired or the account is deleted, which a refusal by the rules does not reveal. */
export async function verifyAccount(context: SyncContext): Promise<void> {
  await verifySession(context);
  const hasAccount = await context.backend.remoteStore.hasAccount(context.ownerId);
  if (!hasAccount) throw new BackendError('account-deleted');
}

/** Returns why `error` must end the session, or null when a later sync may succeed. */
export async function findSignOutReason(
  context: SyncContext,
  error: unknown,
): Promise<SignOutReason | null> {
  let reason = getBackendErrorReason(error);
  if (reason === 'permission-denied') {
    reason = await verifyAccount(context).then(() => null, getBackendErrorReason);
  }
  if (reason === 'unauthenticated') return 'expired';
  return reason === 'account-deleted' ? reason : null;
}
