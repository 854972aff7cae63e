import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntitlementState } from './entitlementStore';
import { selectUnlockedEntries } from '../collection/freeLimit';
import {
  DEFAULT_QUERY,
  runQuery,
  type CollectionQuery,
  type QueryResult,
} from '../collection/query';
import { insertSortedEntries, removeSortedEntries, sortEntries } from '../collection/sort';
import type { ScarfRepository } from '../db/repository';
import { isActiveEntry, type ScarfEntry } from '../scarf/schema';

export interface QueryState extends CollectionQuery, QueryResult {
  /** Every non-deleted scarf in sort order, locked ones included: for counts, options, statistics and export. */
  sortedEntries: readonly ScarfEntry[];
  /** The scarves that may be opened, whatever the search and filters. */
  unlockedEntries: readonly ScarfEntry[];
  /** Returns the non-deleted scarf with this id, even a locked one. */
  findEntry: (scarfId: string) => ScarfEntry | null;
  updateQuery: (changes: Partial<CollectionQuery>) => void;
}

interface QueryStoreOptions {
  repository: ScarfRepository;
  entitlement: StoreApi<EntitlementState>;
}

/** Holds the search, filters and sort order, and keeps their result current. */
export function createQueryStore({
  repository,
  entitlement,
}: QueryStoreOptions): StoreApi<QueryState> {
  const store = createStore<QueryState>(() => ({
    ...DEFAULT_QUERY,
    sortedEntries: [],
    unlockedEntries: [],
    visibleEntries: [],
    lockedCount: 0,
    findEntry,
    updateQuery,
  }));

  function findEntry(scarfId: string): ScarfEntry | null {
    const entry = repository.store.getState().entries.get(scarfId);
    return isActiveEntry(entry) ? entry : null;
  }

  function publishResult(changes: Partial<QueryState>): void {
    const state = { ...store.getState(), ...changes };
    const { isPremium } = entitlement.getState();
    store.setState({
      ...changes,
      ...runQuery(state.sortedEntries, state, isPremium),
      unlockedEntries: selectUnlockedEntries(state.sortedEntries, isPremium),
    });
  }

  function updateQuery(changes: Partial<CollectionQuery>): void {
    const { sortedEntries, sortOrder: previousSortOrder } = store.getState();
    const { sortOrder = previousSortOrder } = changes;
    publishResult({
      ...changes,
      sortedEntries:
        sortOrder === previousSortOrder ? sortedEntries : sortEntries(sortedEntries, sortOrder),
    });
  }

  repository.store.subscribe(({ changes, previousEntries }) => {
    const { sortedEntries, sortOrder } = store.getState();
    const outdatedEntries = [...previousEntries.values()].filter(isActiveEntry);
    const unchangedEntries = removeSortedEntries(sortedEntries, outdatedEntries, sortOrder);
    const changedEntries = [...changes.values()].filter(isActiveEntry);
    publishResult({
      sortedEntries: insertSortedEntries(unchangedEntries, changedEntries, sortOrder),
    });
  });
  entitlement.subscribe((state, previousState) => {
    if (state.isPremium !== previousState.isPremium) publishResult({});
  });
  return store;
}

/** Returns the result that the query would have without its search and filters. */
export function selectUnfilteredResult({
  sortedEntries,
  unlockedEntries,
}: QueryState): QueryResult {
  return {
    visibleEntries: unlockedEntries,
    lockedCount: sortedEntries.length - unlockedEntries.length,
  };
}

/** Returns the scarf for Detail or the editor, or null when it is locked, deleted or unknown. */
export function selectUnlockedEntry(state: QueryState, scarfId: string): ScarfEntry | null {
  const entry = state.findEntry(scarfId);
  return entry && state.unlockedEntries.includes(entry) ? entry : null;
}

export function selectIsScarfLocked(state: QueryState, scarfId: string): boolean {
  return state.findEntry(scarfId) !== null && selectUnlockedEntry(state, scarfId) === null;
}
