import { httpsCallable } from 'firebase/functions';

import type { FirebaseInstances } from './firebaseInstances';
import { REQUEST_TIMEOUT_MS, sendAuthenticatedRequest } from './sendRequest';
import type { Callables } from '../backend/callables';

export async function callFunction<Name extends keyof Callables>(
  { auth, functions }: FirebaseInstances,
  name: Name,
  request: Callables[Name]['request'],
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Callables[Name]['response']> {
  const callable = httpsCallable<typeof request, Callables[Name]['response']>(functions, name, {
    timeout: timeoutMs,
  });
  const { data } = await sendAuthenticatedRequest(auth, () => callable(request), timeoutMs);
  return data;
}
