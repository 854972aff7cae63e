import { createFunctions } from './createFunctions';
import { createRefusingPurchaseVerifier } from './premium/purchaseVerifier';
import { SIGN_IN_LIMITS } from './signIn/limits';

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
  purchaseVerifier: createRefusingPurchaseVerifier(),
  signInLimits: SIGN_IN_LIMITS,
});
