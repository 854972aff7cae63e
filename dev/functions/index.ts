import { createFakePurchaseVerifier } from './createFakePurchaseVerifier';
import { createFunctions } from '../../functions/src/createFunctions';

export const {
  requestCode,
  verifyCode,
  createSignedUrls,
  deleteMedia,
  claimEntitlement,
  deleteAccount,
  scheduleRemovedPhotoDeletion,
  purgeDeletedRecords,
} = createFunctions({
  purchaseVerifier: createFakePurchaseVerifier(),
  // Every local client is the same caller, and the test accounts sign in many times a day.
  signInLimits: { maxCodesPerEmailPerDay: Infinity, maxRequestsPerCallerPerHour: Infinity },
});
