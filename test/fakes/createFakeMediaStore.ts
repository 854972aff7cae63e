import type { MediaStore } from '@silkfold/core/backend/backend';
import { BackendError } from '@silkfold/core/backend/BackendError';
import { MAX_UPLOAD_BYTE_LENGTH } from '@silkfold/core/backend/callables';
import { parseMediaKey } from '@silkfold/core/backend/mediaKeys';

import type { FakeServer } from './createFakeServer';

/** `authenticateCaller` returns the userId of the device's session, or throws the refusal. */
export function createFakeMediaStore(
  server: FakeServer,
  { sendRequest, authenticateCaller },
): MediaStore {
  const openRequests = new Map<string, Promise<string>>();

  /** Calls made in the same tick share one request. */
  async function authorizeKey(requestName: string, key: string) {
    if (!openRequests.has(requestName)) {
      const request = Promise.resolve().then(() => {
        openRequests.delete(requestName);
        return sendRequest(requestName, authenticateCaller);
      });
      openRequests.set(requestName, request);
    }
    const userId = await openRequests.get(requestName);
    if (parseMediaKey(key)?.ownerId !== userId) throw new BackendError('forbidden-key');
  }

  return {
    async put(key, bytes) {
      await authorizeKey('createSignedUrls', key);
      if (bytes.byteLength > MAX_UPLOAD_BYTE_LENGTH) throw new BackendError('upload-too-large');
      if (!server.isLiveKey(key)) throw new BackendError('permission-denied');
      await sendRequest('put', () => server.media.set(key, bytes));
    },
    async get(key) {
      await authorizeKey('createSignedUrls', key);
      return sendRequest('get', () => server.media.get(key) ?? null);
    },
    async getUrl(key) {
      await authorizeKey('createSignedUrls', key);
      return `https://bucket.invalid/${key}`;
    },
    async delete(key) {
      await authorizeKey('deleteMedia', key);
      if (server.isLiveKey(key)) throw new BackendError('photo-is-live');
      server.media.delete(key);
    },
  };
}
