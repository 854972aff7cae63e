/** Encodes a source as the text of its URI. A URI that contains "not-an-image" is undecodable. */
export function createFakePhotoEncoder() {
  const pausesByUri = new Map<string, Promise<void>>();
  const releasedUris: string[] = [];
  return {
    releasedUris,
    /** Blocks the next encodePhoto of `uri` until the returned function is called. */
    pauseEncoding(uri: string) {
      let resumeEncoding = () => {};
      pausesByUri.set(uri, new Promise((resolve) => (resumeEncoding = resolve)));
      return resumeEncoding;
    },
    async encodePhoto(uri: string) {
      const pause = pausesByUri.get(uri);
      pausesByUri.delete(uri);
      await pause;
      if (uri.includes('not-an-image') || releasedUris.includes(uri)) return null;
      const bytes = new TextEncoder().encode(uri);
      return { width: 1536, height: 2048, bytes, thumbnailBytes: bytes };
    },
    releaseSource: async (uri: string) => void releasedUris.push(uri),
  };
}
