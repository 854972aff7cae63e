import pLimit from 'p-limit';

import { batchKeyRequests } from './batchKeyRequests';
import { sendRequest } from './sendRequest';
import type { MediaStore } from '../backend/backend';
import { BackendError } from '../backend/BackendError';
import type { Callables, SigningRequest } from '../backend/callables';

const MAX_CONCURRENT_TRANSFERS = 4;
// Lets 4 photos of 1 MB share a 300 kbit/s connection.
const TRANSFER_TIMEOUT_MS = 120_000;

type MediaFunctions = {
  [Name in 'createSignedUrls' | 'deleteMedia']: (
    request: Callables[Name]['request'],
  ) => Promise<Callables[Name]['response']>;
};

interface SignedUrl {
  url: string;
  /** The device time at which half of the URL's lifetime has passed. */
  staleAt: number;
}

/** Transfers bytes over plain HTTP, at URLs that the server signs. */
export function createMediaStore({ createSignedUrls, deleteMedia }: MediaFunctions): MediaStore {
  const enqueueTransfer = pLimit(MAX_CONCURRENT_TRANSFERS);

  const requestSignature = batchKeyRequests(async (requests: SigningRequest[]) => {
    const requestedAt = Date.now();
    const { urls, expiresInMs } = await createSignedUrls({ requests });
    return urls.map((url) => url && { url, staleAt: requestedAt + expiresInMs / 2 });
  });

  const requestDeletion = batchKeyRequests(async (keys: string[]) => {
    await deleteMedia({ keys });
    return keys;
  });

  async function signUrl(request: SigningRequest): Promise<SignedUrl> {
    const signedUrl = await requestSignature(request);
    if (!signedUrl) throw new BackendError('permission-denied');
    return signedUrl;
  }

  async function runTransfer<Result>(
    request: SigningRequest,
    send: (url: string, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const signedUrl = await signUrl(request);
    return enqueueTransfer(async () => {
      // A slow connection or a suspended app can keep a transfer queued for longer than its URL lasts.
      const { url } = Date.now() < signedUrl.staleAt ? signedUrl : await signUrl(request);
      return sendRequest((signal) => send(url, signal), TRANSFER_TIMEOUT_MS);
    });
  }

  return {
    put: (key, bytes) =>
      runTransfer({ method: 'PUT', key, byteLength: bytes.byteLength }, async (url, signal) => {
        const headers = { 'Content-Type': 'image/jpeg' };
        // fetch takes no view of a SharedArrayBuffer, which the type of `bytes` allows.
        const body = new Uint8Array(bytes);
        assertSuccess(await fetch(url, { method: 'PUT', headers, body, signal }));
      }),
    get: (key) =>
      runTransfer({ method: 'GET', key }, async (url, signal) => {
        const response = await fetch(url, { signal });
        if (response.status === 404) return null;
        assertSuccess(response);
        return readCompleteBody(response);
      }),
    getUrl: async (key) => (await signUrl({ method: 'GET', key })).url,
    async delete(key) {
      await requestDeletion(key);
    },
  };
}

/** On Android, Expo's fetch resolves with the bytes received so far when the connection drops. */
async function readCompleteBody(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const contentLength = Number(response.headers.get('Content-Length'));
  if (bytes.byteLength < contentLength) {
    throw new Error(`Received byteLength ${bytes.byteLength}; expected ${contentLength}`);
  }
  return bytes;
}

function assertSuccess({ ok, status }: Response): void {
  if (ok) return;
  const cause = new Error(`Bucket request failed with status ${status}`);
  throw new BackendError(status === 403 ? 'permission-denied' : 'unreachable', { cause });
}
