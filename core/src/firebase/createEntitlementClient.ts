import { doc, getDoc } from 'firebase/firestore/lite';
import * as v from 'valibot';

import { callFunction } from './callFunction';
import type { FirebaseInstances } from './firebaseInstances';
import { sendAuthenticatedRequest } from './sendRequest';
import type { EntitlementClient } from '../backend/backend';
import { entitlementSchema } from '../premium/entitlement';

export function createEntitlementClient(instances: FirebaseInstances): EntitlementClient {
  const { auth, firestore } = instances;
  return {
    readEntitlement: (ownerId) =>
      sendAuthenticatedRequest(auth, async () => {
        const snapshot = await getDoc(doc(firestore, 'entitlements', ownerId));
        return snapshot.exists() ? v.parse(entitlementSchema, snapshot.data()) : null;
      }),
    claimEntitlement: (purchaseRef) => callFunction(instances, 'claimEntitlement', { purchaseRef }),
  };
}
