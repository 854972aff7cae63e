import type { AccountContext } from './accountContext';
import { ACCOUNT_KEY, type Session } from './accountStorage';
import { isForeignEntry, listForeignEntries } from './ownerConflict';
import { hasScarf, type StoredEntry } from '../scarf/schema';
import { addToAccount } from '../sync/adopt';
import { updateEntriesInBatches } from '../sync/updateEntriesInBatches';

/** Carries out the stored pendingOperation, if any. It can be repeated after an interruption. */
export async function completePendingOperation(context: AccountContext): Promise<void> {
  const { pendingOperation, session } = context.accountStorage.store.getState();
  if (pendingOperation === 'clear') await clearDeviceCopy(context);
  else if (pendingOperation && session) await changeOwner(context, session, pendingOperation);
}

/** Applies `updateEntry` to each entry that does not belong to `userId` or to a guest. */
export function updateForeignEntries(
  context: AccountContext,
  userId: string,
  updateEntry: (entry: StoredEntry) => StoredEntry | null,
): Promise<void> {
  const ids = listForeignEntries(context.repository, userId).map((entry) => entry.id);
  return updateEntriesInBatches(context, ids, (entry) =>
    entry && isForeignEntry(entry, userId) ? updateEntry(entry) : entry,
  );
}

async function changeOwner(
  context: AccountContext,
  { userId, email }: Session,
  choice: 'add' | 'remove',
): Promise<void> {
  await updateForeignEntries(context, userId, (entry) =>
    choice === 'add' && hasScarf(entry) ? addToAccount(entry, userId) : null,
  );
  await context.accountStorage.updateAccount(({ session }) =>
    session?.userId === userId
      ? { owner: { userId, email, isDeleted: false }, pendingOperation: null }
      : null,
  );
}

async function clearDeviceCopy(context: AccountContext): Promise<void> {
  const { storage, photoFiles, backend, repository, accountStorage } = context;
  const { signOutReason } = accountStorage.store.getState();

  /** Skips `step` when another tab has finished the operation, and may have signed in again. */
  function runClearStep(step: () => Promise<void>): Promise<void> {
    return storage.runExclusive(async () => {
      if ((await accountStorage.readAccount()).pendingOperation === 'clear') await step();
    });
  }

  await runClearStep(async () => {
    const keys = (await storage.getItemsByPrefix('')).map((item) => item.key);
    await storage.removeItems(keys.filter((key) => key !== ACCOUNT_KEY));
    const fileNames = await photoFiles.listFileNames();
    await Promise.all(fileNames.map((fileName) => photoFiles.deleteFile(fileName)));
  });
  const { entries, unreadableIds } = repository.store.getState();
  await repository.reloadEntries([...entries.keys(), ...unreadableIds]);
  await backend?.auth.signOut();
  await runClearStep(() => storage.removeItems([ACCOUNT_KEY]));
  await accountStorage.updateAccount(() => signOutReason && { signOutReason });
}
