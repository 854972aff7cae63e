import { FREE_SCARF_LIMIT } from './freeLimit';
import { getUnreadableText, PREMIUM_ENDED_TEXT } from '../content/collection';
import type { TitledMessage } from '../content/titledMessage';

interface CollectionNotice extends TitledMessage {
  tone: 'info' | 'warning';
}

interface CollectionStatus {
  /** Counts the whole collection, whatever the search and filters. */
  scarfCount: number;
  unreadableCount: number;
  hasPremiumEnded: boolean;
}

/** Returns the notices that explain why scarves are missing from the collection. */
export function listCollectionNotices({
  scarfCount,
  unreadableCount,
  hasPremiumEnded,
}: CollectionStatus): CollectionNotice[] {
  const notices: CollectionNotice[] = [];
  if (unreadableCount > 0) notices.push({ tone: 'warning', ...getUnreadableText(unreadableCount) });
  if (hasPremiumEnded && scarfCount > FREE_SCARF_LIMIT) {
    notices.push({ tone: 'info', ...PREMIUM_ENDED_TEXT });
  }
  return notices;
}
