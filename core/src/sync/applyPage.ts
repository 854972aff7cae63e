import * as v from 'valibot';

import { toSyncedPhoto, toSyncedScarf } from './documentMapping';
import { mergeEntry } from './merge';
import type { SyncContext } from './syncContext';
import { SyncError } from './SyncError';
import { applyTombstones } from './tombstones';
import { updateEntriesInBatches } from './updateEntriesInBatches';
import type { PageQuery } from '../backend/backend';
import {
  photoDocumentSchema,
  scarfDocumentSchema,
  tombstoneDocumentSchema,
  type PhotoDocument,
  type ScarfDocument,
  type TombstoneDocument,
} from '../backend/documents';
import { SCHEMA_VERSION, type StoredEntry } from '../scarf/schema';

type RecordDocument = ScarfDocument | PhotoDocument;
type PulledDocument = RecordDocument | TombstoneDocument;

const DOCUMENT_SCHEMAS = {
  scarves: v.union([scarfDocumentSchema, tombstoneDocumentSchema]),
  photos: photoDocumentSchema,
};
const newerDocumentSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.gtValue(SCHEMA_VERSION)),
});

/** Validates and stores one pulled page. Returns the number of documents that failed validation. */
export async function applyPage(
  context: SyncContext,
  collection: PageQuery['collection'],
  rawDocuments: readonly unknown[],
): Promise<number> {
  const documents = rawDocuments
    .map((rawDocument) => parseDocument(collection, rawDocument))
    .filter((document) => document !== null);
  await mergeDocuments(context, documents.filter(isRecordDocument));
  await applyTombstones(
    context,
    documents.filter((document) => 'isTombstone' in document),
  );
  return rawDocuments.length - documents.length;
}

function parseDocument(
  collection: PageQuery['collection'],
  rawDocument: unknown,
): PulledDocument | null {
  if (v.is(newerDocumentSchema, rawDocument)) {
    throw new SyncError(
      'update-required',
      `Unsupported schemaVersion ${rawDocument.schemaVersion} in "${collection}"; expected ${SCHEMA_VERSION}`,
    );
  }
  const result = v.safeParse(DOCUMENT_SCHEMAS[collection], rawDocument);
  return result.success ? result.output : null;
}

function isRecordDocument(document: PulledDocument): document is RecordDocument {
  return !('isTombstone' in document);
}

function mergeDocuments(context: SyncContext, documents: readonly RecordDocument[]): Promise<void> {
  const incomingEntries = new Map<string, StoredEntry>();
  for (const entry of documents.map(toSyncedEntry)) {
    incomingEntries.set(entry.id, mergeEntry(incomingEntries.get(entry.id) ?? null, entry));
  }
  return updateEntriesInBatches(context, [...incomingEntries.keys()], (entry, id) => {
    const incomingEntry = incomingEntries.get(id);
    return incomingEntry ? mergeEntry(entry, incomingEntry) : entry;
  });
}

function toSyncedEntry(document: RecordDocument): StoredEntry {
  return 'scarfId' in document
    ? { id: document.scarfId, scarf: null, photos: [toSyncedPhoto(document)] }
    : { id: document.id, scarf: toSyncedScarf(document), photos: [] };
}
