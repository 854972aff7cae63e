import type { Callables } from '@silkfold/core/backend/callables';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onCall, type CallableRequest, type HttpsFunction } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { authenticateCaller } from './account/authenticateCaller';
import { deleteAccount } from './account/deleteAccount';
import type { MediaContext, ServerContext, SignInContext } from './context';
import { createSignedUrls } from './media/createSignedUrls';
import { deleteMedia } from './media/deleteMedia';
import { scheduleRemovedPhotoDeletion } from './media/mediaDeletions';
import {
  BUCKET_SECRET_ACCESS_KEY,
  createConfiguredBucket,
  createConfiguredMailer,
  SIGN_IN_HASH_KEY,
  SMTP_URL,
} from './parameters';
import { claimEntitlement } from './premium/claimEntitlement';
import type { PurchaseVerifier } from './premium/purchaseVerifier';
import { purgeDeletedRecords } from './purge/purgeDeletedRecords';
import { getCallerAddress } from './signIn/callerAddress';
import type { SignInLimits } from './signIn/limits';
import { requestCode } from './signIn/requestCode';
import { verifyCode } from './signIn/verifyCode';

const PHOTO_DOCUMENT_PATH = 'photos/{documentId}';

interface FunctionServices {
  purchaseVerifier: PurchaseVerifier;
  signInLimits: SignInLimits;
}

interface CloudFunctions extends Record<keyof Callables, HttpsFunction> {
  scheduleRemovedPhotoDeletion: ReturnType<typeof onDocumentUpdated<typeof PHOTO_DOCUMENT_PATH>>;
  purgeDeletedRecords: ScheduleFunction;
}

/** Binds each handler to its trigger and to only the secrets that it reads. */
export function createFunctions(services: FunctionServices): CloudFunctions {
  const app = initializeApp();

  // Contexts are created per invocation, because parameters have no value during deployment.
  function createContext(): ServerContext {
    return { firestore: getFirestore(app), auth: getAuth(app), time: Date.now() };
  }

  function createMediaContext(): MediaContext {
    return { ...createContext(), bucket: createConfiguredBucket() };
  }

  function createSignInContext({ rawRequest }: CallableRequest): SignInContext {
    return {
      ...createContext(),
      hashKey: SIGN_IN_HASH_KEY.value(),
      limits: services.signInLimits,
      callerAddress: getCallerAddress(rawRequest.get('X-Forwarded-For')),
    };
  }

  function getOwnerId(request: CallableRequest): Promise<string> {
    return authenticateCaller(getFirestore(app), request.auth);
  }

  const mediaOptions = { secrets: [BUCKET_SECRET_ACCESS_KEY] };

  return {
    requestCode: onCall({ secrets: [SIGN_IN_HASH_KEY, SMTP_URL] }, (request) =>
      requestCode(createSignInContext(request), createConfiguredMailer(), request.data),
    ),
    verifyCode: onCall({ secrets: [SIGN_IN_HASH_KEY] }, (request) =>
      verifyCode(createSignInContext(request), request.data),
    ),
    createSignedUrls: onCall(mediaOptions, async (request) =>
      createSignedUrls(createMediaContext(), await getOwnerId(request), request.data),
    ),
    deleteMedia: onCall(mediaOptions, async (request) =>
      deleteMedia(createMediaContext(), await getOwnerId(request), request.data),
    ),
    claimEntitlement: onCall(async (request) =>
      claimEntitlement(
        { ...createContext(), purchaseVerifier: services.purchaseVerifier },
        await getOwnerId(request),
        request.data,
      ),
    ),
    deleteAccount: onCall({ ...mediaOptions, timeoutSeconds: 540 }, async (request) =>
      deleteAccount(createMediaContext(), await getOwnerId(request)),
    ),
    scheduleRemovedPhotoDeletion: onDocumentUpdated(
      { document: PHOTO_DOCUMENT_PATH, retry: true },
      ({ data }) => data && scheduleRemovedPhotoDeletion(createContext(), data),
    ),
    purgeDeletedRecords: onSchedule(
      { ...mediaOptions, schedule: 'every day 03:00', timeoutSeconds: 1800, retryCount: 3 },
      () => purgeDeletedRecords(createMediaContext()),
    ),
  };
}
