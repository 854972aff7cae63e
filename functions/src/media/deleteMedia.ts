import { MAX_KEYS_PER_REQUEST } from '@silkfold/core/backend/callables';
import * as v from 'valibot';

import { findLiveKeys } from './ownedKeys';
import type { MediaContext } from '../context';
import { createRefusal, parseRequest } from '../refusal';

const requestSchema = v.object({
  keys: v.pipe(v.array(v.string()), v.maxLength(MAX_KEYS_PER_REQUEST)),
});

/** Deletes the bytes of removed photos. One foreign or live key refuses the whole request. */
export async function deleteMedia(
  { firestore, bucket }: MediaContext,
  ownerId: string,
  data: unknown,
): Promise<null> {
  const { keys } = parseRequest(requestSchema, data);
  const liveKeys = await findLiveKeys(firestore, ownerId, keys);
  if (liveKeys.length > 0) throw createRefusal('photo-is-live');

  await bucket.deleteKeys(keys);
  return null;
}
