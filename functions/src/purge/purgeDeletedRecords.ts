import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { createExpiredScarvesQuery, purgeScarf } from './expiredScarves';
import { finishAccountDeletion } from '../account/deleteAccount';
import { COLLECTIONS } from '../collections';
import type { MediaContext } from '../context';
import { readPages } from '../readPages';

/** Also the number of documents that one step processes concurrently. */
export const PURGE_PAGE_SIZE = 25;

/**
 * The daily job. A document matches its step's query until it has been processed, so the next run
 * resumes an interrupted one. Rejects if any document failed, which makes the scheduler retry.
 */
export async function purgeDeletedRecords(context: MediaContext): Promise<void> {
  const { firestore, bucket, time } = context;
  const createDueQuery = (collectionName: string): Query =>
    firestore.collection(collectionName).where('deleteAfter', '<=', time).orderBy('deleteAfter');

  const failureCounts = [
    await processDocuments(createDueQuery(COLLECTIONS.accountDeletions), (row) =>
      finishAccountDeletion(context, row.id),
    ),
    await processDocuments(createExpiredScarvesQuery(context), (scarf) =>
      purgeScarf(context, scarf.ref),
    ),
    await processDocuments(createDueQuery(COLLECTIONS.signInStates), deleteUnchangedRow),
    await processDocuments(createDueQuery(COLLECTIONS.rateLimits), deleteUnchangedRow),
    await processDocuments(createDueQuery(COLLECTIONS.mediaDeletions), async (row) => {
      await bucket.deletePrefix(row.get('keyPrefix'));
      await deleteUnchangedRow(row);
    }),
  ];

  const failureCount = failureCounts.reduce((sum, count) => sum + count);
  if (failureCount > 0)
    throw new Error(`purgeDeletedRecords ended with failureCount ${failureCount}`);
}

/** Rejects if `row` was written after the query, which may have postponed its deleteAfter. */
function deleteUnchangedRow(row: QueryDocumentSnapshot): Promise<unknown> {
  return row.ref.delete({ lastUpdateTime: row.updateTime });
}

/** Returns the number of documents that failed. A failure does not block the other documents. */
async function processDocuments(
  query: Query,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<number> {
  let failureCount = 0;
  for await (const page of readPages(query, PURGE_PAGE_SIZE)) {
    await Promise.all(
      page.map((snapshot) =>
        processDocument(snapshot).catch((error: unknown) => {
          failureCount += 1;
          logger.error(`purgeDeletedRecords failed at ${snapshot.ref.path}`, error);
        }),
      ),
    );
  }
  return failureCount;
}
