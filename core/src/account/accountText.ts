import type { SignOutReason } from './accountStorage';
import type { OwnerConflict } from './ownerConflict';
import { getBackendErrorReason } from '../backend/BackendError';
import { formatCount, formatScarfCount } from '../content/counts';
import type { TitledMessage } from '../content/titledMessage';
import type { CoreServices } from '../services';

export const SIGN_OUT_TITLE = 'Sign out?';

export const SIGN_OUT_NOTICES: Record<SignOutReason, TitledMessage> = {
  expired: {
    title: 'Please sign in again',
    message: 'Your sign-in has expired. Nothing is lost: your changes will sync once you are back.',
  },
  'account-deleted': {
    title: 'This account was deleted',
    message: 'You have been signed out, and nothing more will sync.',
  },
};

interface OwnerConflictText {
  title: string;
  message: string;
  addLabel: string;
  addDescription: string;
  removeLabel: string;
  /** With `removeMessage`, the confirmation that follows `removeLabel`. */
  removeTitle: string;
  removeMessage: string;
}

export function getOwnerConflictText(
  conflict: OwnerConflict,
  clientKind: CoreServices['clientKind'],
): OwnerConflictText {
  const { email, scarfCount, deletedScarfCount, unsyncedScarfCount, missingPhotoCount } = conflict;
  const device = clientKind === 'phone' ? 'phone' : 'browser';
  const previousAccount = conflict.previousEmail ?? 'an earlier account';
  const scarves =
    scarfCount > 0
      ? formatScarfCount(scarfCount)
      : formatCount(deletedScarfCount, 'recently deleted scarf', 'recently deleted scarves');
  const missingPhotos = formatCount(missingPhotoCount, 'photograph was', 'photographs were');
  const missingPhotosNote =
    missingPhotoCount > 0 ? ` ${missingPhotos} never downloaded and can’t come along.` : '';
  // A signed-out device cannot detect that its last account was deleted elsewhere.
  const serverCopyNote =
    conflict.previousEmail === null
      ? 'This can’t be undone.'
      : `Everything has synced, and stays with ${previousAccount} unless that account has been deleted.`;
  return {
    title: 'Another collection is here',
    message: `This ${device} holds ${scarves} from ${previousAccount}. Nothing syncs until you choose.`,
    addLabel: 'Add to this account',
    addDescription: `Copies ${scarves} to ${email}.${missingPhotosNote}`,
    removeLabel: `Remove from this ${device}`,
    removeTitle: `Remove ${scarves} from this ${device}?`,
    removeMessage: getUnsyncedWarning(unsyncedScarfCount) ?? serverCopyNote,
  };
}

/** Returns the warning to show before the device's copy is removed, or null when nothing would be lost. */
export function getUnsyncedWarning(unsyncedScarfCount: number): string | null {
  if (unsyncedScarfCount === 0) return null;
  const scarves = formatCount(unsyncedScarfCount, 'scarf has', 'scarves have');
  return `${scarves} changes that are saved nowhere else and will be lost.`;
}

/** Returns the warning to show before the account is deleted, or null when every photo is on the device. */
export function getMissingPhotosWarning(missingPhotoCount: number): string | null {
  if (missingPhotoCount === 0) return null;
  const photos = formatCount(missingPhotoCount, 'photograph is', 'photographs are');
  return `${photos} not on this device yet and will be lost.`;
}

/** Returns the text for a rejected action of the account store. */
export function getAccountErrorText(error: unknown): string {
  switch (getBackendErrorReason(error)) {
    case null:
      return 'We couldn’t save that on this device. Free up some space and try again.';
    case 'unauthenticated':
      return 'Your sign-in has expired. Please sign in and try again.';
    default:
      return 'We couldn’t reach Silkfold. Check your connection and try again.';
  }
}
