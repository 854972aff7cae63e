import { MINUTE_MS } from '../durations';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_FAILURE_COUNT = 5;
export const LOCK_DURATION_MS = 15 * MINUTE_MS;

export interface SignInLimits {
  maxCodesPerEmailPerDay: number;
  /** Counts requestCode and verifyCode together. */
  maxRequestsPerCallerPerHour: number;
}

export const SIGN_IN_LIMITS: SignInLimits = {
  maxCodesPerEmailPerDay: 10,
  maxRequestsPerCallerPerHour: 60,
};
