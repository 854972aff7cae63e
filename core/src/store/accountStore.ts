import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '../account/accountContext';
import {
  getActiveSession,
  isSameSession,
  type Session,
  type SignOutReason,
} from '../account/accountStorage';
import { describeOwnerConflict, type OwnerConflict } from '../account/ownerConflict';
import { completePendingOperation } from '../account/pendingOperations';
import {
  deleteAccount,
  endSession,
  resolveOwnerConflict,
  startSession,
  type OwnerConflictChoice,
} from '../account/session';
import type { AuthUser } from '../backend/backend';
import { BackendError } from '../backend/BackendError';

/** A failed action rejects; getAccountErrorText gives the text for it. */
export interface AccountState {
  /** False when the build has no Firebase project. */
  isSyncAvailable: boolean;
  /** Null while `ownerConflict` is set. */
  session: Session | null;
  /** The address of the account whose collection the device holds, unless that account is deleted. */
  lastEmail: string | null;
  /** Why the session ended without the user asking. */
  signOutReason: SignOutReason | null;
  ownerConflict: OwnerConflict | null;
  /** Reads the stored account and finishes an interrupted operation. Call it after the entries have loaded. */
  loadAccount: () => Promise<void>;
  /** Reads the stored account again after another browser tab has written it. */
  reloadAccount: () => Promise<void>;
  /** Called by the sign-in store once the code is verified. */
  startSession: (user: AuthUser) => Promise<void>;
  resolveOwnerConflict: (choice: OwnerConflictChoice) => Promise<void>;
  dismissSignOutReason: () => Promise<void>;
  /** On the website this also removes every stored value and photo file. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

/**
 * `requestSync` is called for a session that starts here. For one that starts in another tab, a sync
 * could find this tab's AuthClient still signed out, and end the session as expired.
 */
export function createAccountStore(
  context: AccountContext,
  requestSync: () => void,
): StoreApi<AccountState> {
  const { backend, storage, repository, accountStorage } = context;

  async function reloadAccount(): Promise<void> {
    // An unreadable account must not keep the collection from opening.
    await storage.runExclusive(accountStorage.readAccount).catch(() => undefined);
  }

  const store = createStore<AccountState>((_setState, getState) => ({
    isSyncAvailable: backend !== null,
    session: null,
    lastEmail: null,
    signOutReason: null,
    ownerConflict: null,
    async loadAccount() {
      await reloadAccount();
      // A failed operation stays stored, and runs again at the next launch.
      await completePendingOperation(context).catch(() => undefined);
    },
    reloadAccount,
    async startSession(user) {
      await startSession(context, user);
      requestSync();
    },
    async resolveOwnerConflict(choice) {
      await resolveOwnerConflict(context, choice);
      requestSync();
    },
    async dismissSignOutReason() {
      await accountStorage.updateAccount(
        ({ signOutReason }) => signOutReason && { signOutReason: null },
      );
    },
    async signOut() {
      const { session } = getState();
      if (session) await endSession(context, session, 'signed-out');
    },
    async deleteAccount() {
      const { session } = getState();
      if (session === null) throw new BackendError('unauthenticated');
      await deleteAccount(context, session);
    },
  }));

  function publishAccount(): void {
    const account = accountStorage.store.getState();
    const { owner, signOutReason } = account;
    const previousSession = store.getState().session;
    const session = getActiveSession(account);
    const conflictingUser = session === null ? account.session : null;
    store.setState({
      // Subscribers compare sessions by reference.
      session: isSameSession(session, previousSession) ? previousSession : session,
      lastEmail: owner && !owner.isDeleted ? owner.email : null,
      signOutReason,
      ownerConflict: conflictingUser && describeOwnerConflict(repository, conflictingUser, owner),
    });
  }

  accountStorage.store.subscribe(publishAccount);
  repository.store.subscribe(() => {
    // The counts of a conflict follow the user's edits, but not the operation that resolves it.
    const isDecided = accountStorage.store.getState().pendingOperation !== null;
    if (store.getState().ownerConflict !== null && !isDecided) publishAccount();
  });
  return store;
}
