import { formatNumber, formatScarfCount } from './counts';
import type { TitledMessage } from './titledMessage';
import { RETENTION_DAYS } from '../collection/recentlyDeleted';
import { SORT_ORDER_LABELS, type SortOrder } from '../collection/sort';
import type { ScarfEntry } from '../scarf/schema';

export const EMPTY_COLLECTION_TITLE = 'Add your first scarf';
export const EMPTY_LOOKBOOK_TITLE = 'Nothing to leaf through';
export const RECENTLY_DELETED_TITLE = 'Recently deleted';

export const CHANGE_FAILED_MESSAGE =
  'That change couldn’t be saved. Nothing is lost. Free some space on this device and try again.';

export const RETENTION_MESSAGE = `Deleted scarves wait here for ${RETENTION_DAYS} days.`;

export const NOTHING_DELETED_TEXT: TitledMessage = {
  title: 'Nothing deleted lately',
  message: `If you delete a scarf by mistake, you have ${RETENTION_DAYS} days to bring it back from here.`,
};

export const DELETED_SCARF_TEXT: TitledMessage = {
  title: 'This scarf was deleted',
  message: 'It is in Recently deleted, with its photographs, and you can still bring it back.',
};

export const UNKNOWN_SCARF_TEXT: TitledMessage = {
  title: 'We can’t find that scarf',
  message: 'It may have been removed for good, or belong to another account.',
};

export const PREMIUM_ENDED_TEXT: TitledMessage = {
  title: 'Premium has ended',
  message: 'Every scarf is still saved. The free version shows the first ten.',
};

export function getNoResultsText(lockedCount: number): TitledMessage {
  if (lockedCount === 0) {
    return {
      title: 'No scarves match',
      message:
        'Try another word, or fewer filters. Search looks in names, designers, materials, sources and stories.',
    };
  }
  return {
    title: 'No matches in your first\u00a0ten',
    message: `${formatScarfCount(lockedCount)} further on in your collection ${lockedCount === 1 ? 'matches' : 'match'}.`,
  };
}

export function getLockedBannerMessage(lockedCount: number): string {
  return lockedCount === 1 ? 'It is saved, and stays saved.' : 'They are saved, and stay saved.';
}

export function getUnreadableText(unreadableCount: number): TitledMessage {
  return {
    title: `${formatScarfCount(unreadableCount)} couldn’t be opened`,
    message: `We have left ${unreadableCount === 1 ? 'it' : 'them'} untouched, and the rest of your collection is safe. Restarting or updating Silkfold may help.`,
  };
}

export function getDeleteConfirmationText(entries: readonly ScarfEntry[]): TitledMessage {
  return {
    title: `Delete ${entries.length === 1 ? 'this scarf' : formatScarfCount(entries.length)}?`,
    message: `You can restore ${entries.length === 1 ? `“${describeEntries(entries)}”` : 'them'} from Recently deleted for ${RETENTION_DAYS} days.`,
  };
}

/** Returns the design name of a single entry, or else a count such as "3 scarves". */
export function describeEntries(entries: readonly ScarfEntry[]): string {
  const [entry] = entries;
  return entry && entries.length === 1 ? entry.scarf.designName : formatScarfCount(entries.length);
}

/** Formats "16 scarves", or "9 of 16 scarves" when some are not shown. */
export function formatResultCount(visibleCount: number, totalCount: number): string {
  const totalText = formatScarfCount(totalCount);
  return visibleCount < totalCount ? `${formatNumber(visibleCount)} of ${totalText}` : totalText;
}

export function getRestoredMessage(entries: readonly ScarfEntry[]): string {
  return `${describeEntries(entries)} restored`;
}

export function formatFilterButtonLabel(filterCount: number): string {
  return filterCount > 0 ? `Filter · ${filterCount}` : 'Filter';
}

export function formatRemoveFilterLabel(filterLabel: string): string {
  return `Remove filter ${filterLabel}`;
}

export function formatSortButtonLabel(sortOrder: SortOrder): string {
  return `Sort by ${SORT_ORDER_LABELS[sortOrder].toLowerCase()}`;
}
