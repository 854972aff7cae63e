import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Backlog } from './backlog';
import type { SyncFailure } from './syncActivity';
import { formatCount, formatScarfCount } from '../content/counts';
import { toEnglishLocale } from '../scarf/dates';
import { memoizeByText } from '../utils/memoize';

export interface TimeContext {
  /** The current time. */
  time: number;
  locale: string;
}

export const SYNC_FAILURE_TEXT: Record<SyncFailure, string> = {
  offline:
    'We couldn’t reach Silkfold. Your changes are saved on this device and will sync when you are back online.',
  refused: 'Some changes weren’t accepted. They are saved on this device, and we will keep trying.',
  'storage-failed':
    'We couldn’t save to this device, which may be full. Nothing is lost. Free up some space, then sync again.',
  'update-required':
    'Your collection was changed by a newer version of Silkfold. Update to keep syncing; your changes are saved on this device.',
  'invalid-document':
    'Part of your collection couldn’t be read from your account. Everything else is in step. Updating Silkfold may help.',
  'transfer-failed': 'Some photographs haven’t synced yet. We will keep trying.',
  'photo-file-missing':
    'A photograph is no longer on this device, so it can’t sync. Remove it from its scarf and add it again.',
};

const getFormats = memoizeByText((locale: string) => {
  const englishLocale = toEnglishLocale(locale);
  return {
    timeFormat: new Intl.DateTimeFormat(englishLocale, { hour: 'numeric', minute: '2-digit' }),
    dateFormat: new Intl.DateTimeFormat(englishLocale, { day: 'numeric', month: 'short' }),
  };
});

/** Formats `syncTime` for the pill: "9:40", "yesterday" or "3 Jan". */
export function formatShortSyncTime(syncTime: number, { time, locale }: TimeContext): string {
  const { timeFormat, dateFormat } = getFormats(locale);
  const dayCount = differenceInCalendarDays(time, syncTime);
  if (dayCount === 0) return timeFormat.format(syncTime);
  return dayCount === 1 ? 'yesterday' : dateFormat.format(syncTime);
}

/** Formats `lastSyncAt` in full, such as "Today at 9:40" or "3 Jan at 9:40". */
export function formatLastSync(lastSyncAt: number | null, { time, locale }: TimeContext): string {
  if (lastSyncAt === null) return 'Not yet';
  const { timeFormat, dateFormat } = getFormats(locale);
  const dayCount = differenceInCalendarDays(time, lastSyncAt);
  const day = ['Today', 'Yesterday'][dayCount] ?? dateFormat.format(lastSyncAt);
  return `${day} at ${timeFormat.format(lastSyncAt)}`;
}

/** Formats what has yet to reach the server, such as "2 scarves, 3 photos". */
export function formatWaiting({
  pendingScarfCount,
  pendingPhotoCount,
}: Pick<Backlog, 'pendingScarfCount' | 'pendingPhotoCount'>): string {
  const parts = [
    pendingScarfCount > 0 && formatScarfCount(pendingScarfCount),
    pendingPhotoCount > 0 && formatCount(pendingPhotoCount, 'photo'),
  ];
  return parts.filter(Boolean).join(', ') || 'Nothing';
}
