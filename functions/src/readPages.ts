import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Yields the results of `query` in pages of at most `pageSize`. The caller may change or delete them. */
export async function* readPages(
  query: Query,
  pageSize: number,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (cursor ? query.startAfter(cursor) : query).limit(pageSize).get();
    if (docs.length > 0) yield docs;
    cursor = docs[pageSize - 1];
  } while (cursor);
}
