import type { Backend } from './backend/backend';
import type { KeyValueStorage, PhotoFileStore } from './db/storage';
import type { Billing } from './premium/billing';

export interface Region {
  /** BCP 47 tag, such as "en-GB". */
  locale: string;
  regionCode: string | null;
  currencyCode: string | null;
}

export interface AppEvents {
  /** Calls `listener` on return to the foreground and on reconnection. Returns the unsubscribe function. */
  subscribeToResume(listener: () => void): () => void;
}

/** Everything outside the process that core needs. An entry point creates it. */
export interface CoreServices {
  /** The phone keeps every photo offline and keeps its copy at sign-out. The website does neither. */
  clientKind: 'phone' | 'website';
  storage: KeyValueStorage;
  photoFiles: PhotoFileStore;
  /** Null when the build has no Firebase project. */
  backend: Backend | null;
  billing: Billing;
  appEvents: AppEvents;
  region: Region;
  /** Returns a random UUID. */
  createId: () => string;
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
}
