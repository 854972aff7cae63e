import type { PhotoDocument, ScarfDocument } from './documents';
import type { Entitlement } from '../premium/entitlement';

export interface AuthUser {
  userId: string;
  email: string;
}

export interface AuthClient {
  requestCode(email: string): Promise<void>;
  /** Exchanges the code for a session. */
  verifyCode(email: string, code: string): Promise<AuthUser>;
  /** Returns the user of the persisted session, or null when there is none or it has expired. */
  getCurrentUser(): Promise<AuthUser | null>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export interface PageQuery {
  collection: 'scarves' | 'photos';
  ownerId: string;
  /** Matches documents whose serverUpdatedAt is at least this many milliseconds. */
  minServerTime: number;
  limit: number;
  pageToken: string | null;
}

export interface DocumentPage {
  /** Unvalidated, ordered by (serverUpdatedAt, document id), and without serverUpdatedAt. */
  documents: unknown[];
  /** Null when the page has fewer than `limit` documents. */
  nextPageToken: string | null;
}

export interface RemoteStore {
  /** Writes all documents atomically in one request. */
  writeDocuments(batch: {
    scarves: readonly ScarfDocument[];
    photos: readonly PhotoDocument[];
  }): Promise<void>;
  queryDocuments(query: PageQuery): Promise<DocumentPage>;
  /** Writes `syncClocks/{ownerId}` and reads it back. */
  readServerTime(ownerId: string): Promise<number>;
  hasAccount(ownerId: string): Promise<boolean>;
}

/** Calls made in the same tick share one signing request, and at most 4 transfers run at a time. */
export interface MediaStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Returns null when no bytes are stored at `key`. */
  get(key: string): Promise<Uint8Array | null>;
  /** Returns a short-lived URL for reading `key`. */
  getUrl(key: string): Promise<string>;
  delete(key: string): Promise<void>;
}

export interface EntitlementClient {
  readEntitlement(ownerId: string): Promise<Entitlement | null>;
  claimEntitlement(purchaseRef: string): Promise<Entitlement>;
}

/** Every method has a timeout and rejects with BackendError. Nothing is requested before the first call. */
export interface Backend {
  auth: AuthClient;
  remoteStore: RemoteStore;
  mediaStore: MediaStore;
  entitlements: EntitlementClient;
}
