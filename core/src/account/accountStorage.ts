import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../db/storage';
import { createStoredValue } from '../db/storedValue';
import { timestampSchema } from '../scarf/schema';

export const ACCOUNT_KEY = 'account';

const userSchema = v.object({ userId: v.string(), email: v.string() });
const sessionSchema = v.object({ ...userSchema.entries, signedInAt: timestampSchema });

const cursorSchema = v.object({
  /** Changes on each reset, so that a pull that began earlier cannot undo the reset. */
  resetId: v.string(),
  minServerTime: timestampSchema,
  /** Entries that were unreadable, and so not updated, when the cursor advanced. */
  skippedIds: v.array(v.string()),
});

const storedAccountSchema = v.object({
  /** The account whose collection the device holds. On the phone it persists after sign-out. */
  owner: v.nullable(v.object({ ...userSchema.entries, isDeleted: v.boolean() })),
  /** Its user differs from `owner` while an owner conflict is unresolved. */
  session: v.nullable(sessionSchema),
  signOutReason: v.nullable(v.picklist(['expired', 'account-deleted'])),
  /** A change to many entries. It is stored before it starts, so that it resumes after a crash. */
  pendingOperation: v.nullable(v.picklist(['add', 'remove', 'clear'])),
  cursor: cursorSchema,
  lastSyncAt: v.nullable(timestampSchema),
});

export type Session = v.InferOutput<typeof sessionSchema>;
export type SyncCursor = v.InferOutput<typeof cursorSchema>;
export type StoredAccount = v.InferOutput<typeof storedAccountSchema>;
export type SignOutReason = NonNullable<StoredAccount['signOutReason']>;

export interface AccountStorage {
  /** Mirrors the value last read or written. */
  store: StoreApi<StoredAccount>;
  /** Rejects when the value is unreadable. The caller must hold the storage lock. */
  readAccount(): Promise<StoredAccount>;
  /** Applies the changes under the storage lock; null writes nothing. Returns whether it wrote. */
  updateAccount(
    getChanges: (account: StoredAccount) => Partial<StoredAccount> | null,
  ): Promise<boolean>;
  /** Like updateAccount, but also replaces an unreadable value, which would otherwise block sign-in permanently. */
  replaceAccount(getChanges: (account: StoredAccount) => Partial<StoredAccount>): Promise<void>;
}

export function createCursor(resetId: string): SyncCursor {
  return { resetId, minServerTime: 0, skippedIds: [] };
}

export const GUEST_ACCOUNT: StoredAccount = {
  owner: null,
  session: null,
  signOutReason: null,
  pendingOperation: null,
  cursor: createCursor(''),
  lastSyncAt: null,
};

/** Returns the session once the device's collection belongs to its user. Only then may it sync. */
export function getActiveSession({ session, owner }: StoredAccount): Session | null {
  return session?.userId === owner?.userId ? session : null;
}

/** Returns the ownerId for a new scarf. It is the new user's as soon as an owner conflict is decided. */
export function getOwnerId({ session, owner, pendingOperation }: StoredAccount): string | null {
  return (pendingOperation === null ? owner : session)?.userId ?? null;
}

export function isSameSession(left: Session | null, right: Session | null): boolean {
  return left?.userId === right?.userId && left?.signedInAt === right?.signedInAt;
}

export function createAccountStorage(storage: KeyValueStorage): AccountStorage {
  const storedValue = createStoredValue(storage, ACCOUNT_KEY, storedAccountSchema);
  const store = createStore<StoredAccount>(() => GUEST_ACCOUNT);

  async function readAccount(): Promise<StoredAccount> {
    const account = (await storedValue.read()) ?? GUEST_ACCOUNT;
    if (JSON.stringify(account) !== JSON.stringify(store.getState())) store.setState(account);
    return account;
  }

  async function writeAccount(account: StoredAccount): Promise<void> {
    await storedValue.write(account);
    store.setState(account);
  }

  return {
    store,
    readAccount,
    updateAccount: (getChanges) =>
      storage.runExclusive(async () => {
        const account = await readAccount();
        const changes = getChanges(account);
        if (changes !== null) await writeAccount({ ...account, ...changes });
        return changes !== null;
      }),
    replaceAccount: (getChanges) =>
      storage.runExclusive(async () => {
        const account = await readAccount().catch(() => GUEST_ACCOUNT);
        await writeAccount({ ...account, ...getChanges(account) });
      }),
  };
}
