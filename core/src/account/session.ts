import type { AccountContext } from './accountContext';
import {
  createCursor,
  GUEST_ACCOUNT,
  isSameSession,
  type Session,
  type SignOutReason,
} from './accountStorage';
import { listForeignEntries } from './ownerConflict';
import { completePendingOperation, updateForeignEntries } from './pendingOperations';
import type { AuthUser } from '../backend/backend';
import { getBackendErrorReason } from '../backend/BackendError';
import { hasScarf } from '../scarf/schema';
import { isUnsyncedEntry } from '../sync/backlog';

export type OwnerConflictChoice = 'add' | 'remove' | 'cancel';

/** `signed-out` and `deleted-here` follow the user's own action, so they leave no signOutReason. */
type SessionEnd = SignOutReason | 'signed-out' | 'deleted-here';

/** Stores the session of `user`. It becomes active at once unless another account's scarves remain. */
export async function startSession(context: AccountContext, user: AuthUser): Promise<void> {
  const { clientKind, repository, accountStorage, createId, getTime } = context;
  // Their owner's next sign-in pulls these again. A browser may be shared, so it offers only what would be lost.
  await updateForeignEntries(context, user.userId, (entry) =>
    hasScarf(entry) && (clientKind === 'phone' || isUnsyncedEntry(entry)) ? entry : null,
  );
  await accountStorage.replaceAccount(({ owner }) => {
    const hasConflict = listForeignEntries(repository, user.userId).some(hasScarf);
    const previousOwner = owner?.userId === user.userId ? null : owner;
    return {
      ...GUEST_ACCOUNT,
      owner: hasConflict ? previousOwner : { ...user, isDeleted: false },
      session: { ...user, signedInAt: getTime() },
      cursor: createCursor(createId()),
    };
  });
}

export async function resolveOwnerConflict(
  context: AccountContext,
  choice: OwnerConflictChoice,
): Promise<void> {
  const hasConflict = await context.accountStorage.updateAccount(({ session, owner }) => {
    if (session === null || session.userId === owner?.userId) return null;
    return choice === 'cancel'
      ? { session: null, pendingOperation: null }
      : { pendingOperation: choice };
  });
  if (!hasConflict) return;
  if (choice === 'cancel') await context.backend?.auth.signOut();
  else await completePendingOperation(context);
}

/** Ends `session`, unless another tab or task has already ended or replaced it. */
export async function endSession(
  context: AccountContext,
  session: Session,
  sessionEnd: SessionEnd,
): Promise<void> {
  const isOwnAction = sessionEnd === 'signed-out' || sessionEnd === 'deleted-here';
  const isDeleted = sessionEnd === 'account-deleted' || sessionEnd === 'deleted-here';
  const signOutReason = isOwnAction ? null : sessionEnd;
  // After an expiry the website keeps its copy, which may hold unsynced changes.
  const shouldClear = context.clientKind === 'website' && sessionEnd !== 'expired';

  const hasEnded = await context.accountStorage.updateAccount((account) => {
    if (!isSameSession(account.session, session)) return null;
    if (shouldClear) return { ...GUEST_ACCOUNT, signOutReason, pendingOperation: 'clear' };
    return {
      session: null,
      signOutReason,
      owner: account.owner && { ...account.owner, isDeleted },
    };
  });
  if (!hasEnded) return;
  if (shouldClear) await completePendingOperation(context);
  else await context.backend?.auth.signOut();
}

export async function deleteAccount(context: AccountContext, session: Session): Promise<void> {
  try {
    await context.backend?.auth.deleteAccount();
  } catch (error) {
    const reason = getBackendErrorReason(error);
    if (reason === 'unauthenticated') await endSession(context, session, 'expired');
    // A repeated request is refused with account-deleted when only the first response was lost.
    if (reason !== 'account-deleted') throw error;
  }
  await endSession(context, session, 'deleted-here');
}
