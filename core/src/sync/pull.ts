import { applyPage } from './applyPage';
import type { SyncFailure } from './syncActivity';
import type { SyncContext } from './syncContext';
import type { SyncCursor } from '../account/accountStorage';
import type { DocumentPage, PageQuery } from '../backend/backend';
import { RECORD_COLLECTIONS } from '../backend/documents';

// A server timestamp is the time of the request, so a write can commit after a later-stamped read.
export const CURSOR_OVERLAP_MS = 5 * 60_000;
const PAGE_SIZE = 300;

/** Merges every document that the server has received since the cursor, then advances the cursor. */
export async function pullRecords(context: SyncContext): Promise<SyncFailure | null> {
  const { cursor } = context.accountStorage.store.getState();
  const minServerTime = getMinServerTime(context, cursor);
  if (!(await hasRemoteChanges(context, minServerTime))) return null;

  // Read before paging, so that the next pull covers whatever is written during this one.
  context.assertSessionActive();
  const serverTime = await context.backend.remoteStore.readServerTime(context.ownerId);
  let invalidCount = 0;
  for (const collection of RECORD_COLLECTIONS) {
    invalidCount += await pullCollection(context, collection, minServerTime);
  }
  // The cursor is not advanced, so that a later app version receives the invalid documents again.
  if (invalidCount > 0) return 'invalid-document';
  await storeCursor(context, cursor.resetId, serverTime - CURSOR_OVERLAP_MS);
  return null;
}

/** Returns 0 when an entry that missed pulls while it was unreadable has become readable. */
function getMinServerTime({ repository }: SyncContext, cursor: SyncCursor): number {
  const unreadableIds = new Set(repository.store.getState().unreadableIds);
  return cursor.skippedIds.every((id) => unreadableIds.has(id)) ? cursor.minServerTime : 0;
}

function queryPage(context: SyncContext, query: Omit<PageQuery, 'ownerId'>): Promise<DocumentPage> {
  context.assertSessionActive();
  return context.backend.remoteStore.queryDocuments({ ...query, ownerId: context.ownerId });
}

async function hasRemoteChanges(context: SyncContext, minServerTime: number): Promise<boolean> {
  const pages = await Promise.all(
    RECORD_COLLECTIONS.map((collection) =>
      queryPage(context, { collection, minServerTime, limit: 1, pageToken: null }),
    ),
  );
  return pages.some((page) => page.documents.length > 0);
}

/** Returns the number of documents that failed validation. */
async function pullCollection(
  context: SyncContext,
  collection: PageQuery['collection'],
  minServerTime: number,
): Promise<number> {
  let pageToken: string | null = null;
  let completedCount = 0;
  let invalidCount = 0;
  do {
    const query = { collection, minServerTime, limit: PAGE_SIZE };
    const page: DocumentPage = await queryPage(context, { ...query, pageToken });
    invalidCount += await applyPage(context, collection, page.documents);
    completedCount += page.documents.length;
    pageToken = page.nextPageToken;
    const hasMoreScarves = collection === 'scarves' && pageToken !== null;
    context.reportProgress(
      hasMoreScarves ? { step: 'pull', completedCount, totalCount: null } : null,
    );
  } while (pageToken !== null);
  return invalidCount;
}

async function storeCursor(
  { accountStorage, repository }: SyncContext,
  resetId: string,
  minServerTime: number,
): Promise<void> {
  const skippedIds = [...repository.store.getState().unreadableIds];
  await accountStorage.updateAccount(({ cursor }) =>
    cursor.resetId === resetId ? { cursor: { resetId, minServerTime, skippedIds } } : null,
  );
}
