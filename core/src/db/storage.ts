import type { RunExclusive } from '../utils/createLock';

export interface StorageItem {
  key: string;
  /** Null when the key exists but the platform failed to read its value. */
  value: string | null;
}

export interface KeyValueStorage {
  /** Returns an item for each of `keys` that exists. */
  getItems(keys: readonly string[]): Promise<StorageItem[]>;
  /** Also passes each page to `onPage` as it arrives, so that it can be parsed while the next is read. */
  getItemsByPrefix(
    keyPrefix: string,
    onPage?: (items: readonly StorageItem[]) => void,
  ): Promise<StorageItem[]>;
  /** Each value is written atomically; the batch as a whole is not. */
  setItems(items: readonly { key: string; value: string }[]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  /** Excludes every other holder of this storage's lock, other browser tabs included. Not reentrant. */
  runExclusive: RunExclusive;
}

interface PhotoFileInfo {
  byteLength: number;
  modifiedAt: number;
}

/** A flat directory of JPEG files. */
export interface PhotoFileStore {
  /** Returns null when the file does not exist. */
  readFile(fileName: string): Promise<Uint8Array | null>;
  /** Atomic: a failure leaves no partial file under `fileName`. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  getFileInfo(fileName: string): Promise<PhotoFileInfo | null>;
  listFileNames(): Promise<string[]>;
}
