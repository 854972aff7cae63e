import { adoptGuestRecords } from './adopt';
import { pullRecords } from './pull';
import { pushPendingRecords, retryRefusedScarves } from './push';
import type { SyncFailure } from './syncActivity';
import type { SyncContext } from './syncContext';
import { verifySession } from './verifyAccess';

/** Returns a failure that affected only some records, and rejects when the whole run failed. */
export async function syncRecords(context: SyncContext): Promise<SyncFailure | null> {
  await adoptGuestRecords(context);
  await verifySession(context);
  const refusedIds = await pushPendingRecords(context);
  const pullFailure = await pullRecords(context);
  const pushFailure = await retryRefusedScarves(context, refusedIds);
  await context.accountStorage.updateAccount(() => ({ lastSyncAt: context.getTime() }));
  return pushFailure ?? pullFailure;
}
