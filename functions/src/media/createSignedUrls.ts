import {
  MAX_KEYS_PER_REQUEST,
  MAX_UPLOAD_BYTE_LENGTH,
  type Callables,
} from '@silkfold/core/backend/callables';
import * as v from 'valibot';

import { SIGNED_URL_LIFETIME_MS } from './bucket';
import { findLiveKeys, parseOwnedKey } from './ownedKeys';
import type { MediaContext } from '../context';
import { createRefusal, parseRequest } from '../refusal';

const signingRequestSchema = v.variant('method', [
  v.object({ method: v.literal('GET'), key: v.string() }),
  v.object({
    method: v.literal('PUT'),
    key: v.string(),
    byteLength: v.pipe(v.number(), v.integer(), v.minValue(1)),
  }),
]);
const requestSchema = v.object({
  requests: v.pipe(v.array(signingRequestSchema), v.maxLength(MAX_KEYS_PER_REQUEST)),
});

export async function createSignedUrls(
  { firestore, bucket }: MediaContext,
  ownerId: string,
  data: unknown,
): Promise<Callables['createSignedUrls']['response']> {
  const { requests } = parseRequest(requestSchema, data);
  for (const { key } of requests) parseOwnedKey(ownerId, key);

  const uploads = requests.filter((request) => request.method === 'PUT');
  if (uploads.some(({ byteLength }) => byteLength > MAX_UPLOAD_BYTE_LENGTH)) {
    throw createRefusal('upload-too-large');
  }
  const uploadKeys = uploads.map(({ key }) => key);
  const liveKeys = await findLiveKeys(firestore, ownerId, uploadKeys);

  const urls = await Promise.all(
    requests.map((request) =>
      request.method === 'GET' || liveKeys.includes(request.key)
        ? bucket.createSignedUrl(request)
        : null,
    ),
  );
  return { urls, expiresInMs: SIGNED_URL_LIFETIME_MS };
}
