export interface ObjectUrlCache {
  getUrl(key: string): string | null;
  /** Returns the URL of `key`, which it creates from the JPEG `bytes` if there is none. */
  createUrl(key: string, bytes: Uint8Array): string;
  revokeUrls(): void;
}

/** Revokes the least recently used URLs when their blobs exceed `maxByteLength` in total. */
export function createObjectUrlCache(maxByteLength: number): ObjectUrlCache {
  // A Map iterates in insertion order, so the first entry is the least recently used.
  const entries = new Map<string, { url: string; byteLength: number }>();
  let totalByteLength = 0;

  function evictEntries(targetByteLength: number): void {
    for (const [key, { url, byteLength }] of entries) {
      if (totalByteLength <= targetByteLength) return;
      URL.revokeObjectURL(url);
      entries.delete(key);
      totalByteLength -= byteLength;
    }
  }

  function getUrl(key: string): string | null {
    const entry = entries.get(key);
    if (!entry) return null;
    entries.delete(key);
    entries.set(key, entry);
    return entry.url;
  }

  return {
    getUrl,
    createUrl(key, bytes) {
      const existingUrl = getUrl(key);
      if (existingUrl !== null) return existingUrl;
      evictEntries(maxByteLength - bytes.byteLength);
      const url = URL.createObjectURL(new Blob([bytes.slice()], { type: 'image/jpeg' }));
      entries.set(key, { url, byteLength: bytes.byteLength });
      totalByteLength += bytes.byteLength;
      return url;
    },
    revokeUrls: () => evictEntries(0),
  };
}
