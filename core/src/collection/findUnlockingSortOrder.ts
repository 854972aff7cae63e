import { isScarfUnlocked } from './freeLimit';
import { SORT_ORDERS, sortEntries, type SortOrder } from './sort';
import type { ScarfEntry } from '../scarf/schema';

// 'recently-added' is tried first, because it always unlocks a scarf that has just been created.
const CANDIDATE_SORT_ORDERS = [...new Set<SortOrder>(['recently-added', ...SORT_ORDERS])];

/** Returns a sort order in which a free user can view `scarfId`, or null when there is none. */
export function findUnlockingSortOrder(
  scarfId: string,
  entries: readonly ScarfEntry[],
): SortOrder | null {
  return (
    CANDIDATE_SORT_ORDERS.find((sortOrder) =>
      isScarfUnlocked(scarfId, sortEntries(entries, sortOrder), false),
    ) ?? null
  );
}
