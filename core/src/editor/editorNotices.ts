import type { EditorSession } from './editorSession';
import { FREE_SCARF_LIMIT, isScarfUnlocked } from '../collection/freeLimit';
import { getSearchableText, normalizeSearchText } from '../collection/search';
import { sortEntries, type SortOrder } from '../collection/sort';
import { applyScarfEdit, createEntry } from '../scarf/changes';
import { toScarfFields } from '../scarf/formValidation';
import {
  hasScarf,
  isActiveEntry,
  type Scarf,
  type ScarfEntry,
  type StoredEntry,
} from '../scarf/schema';
import type { CoreServices } from '../services';

/** The collection as it is now, which a sync may have changed since the editor opened. */
interface CollectionSnapshot {
  storedEntry: StoredEntry | undefined;
  sortedEntries: readonly ScarfEntry[];
  sortOrder: SortOrder;
  isPremium: boolean;
}

type NoticeServices = Pick<CoreServices, 'region' | 'getTime'>;

/** Returns a notice when the user has entered the design name of another scarf. */
export function getSameNameNotice(
  { scarfId, values, initialValues }: EditorSession,
  entries: readonly ScarfEntry[],
): string | null {
  const name = normalizeSearchText(values.designName);
  if (name === normalizeSearchText(initialValues.designName)) return null;
  // The search cache rules out nearly every scarf, so that few names are normalised here.
  const hasSameName = (scarf: Scarf): boolean =>
    getSearchableText(scarf).startsWith(name) &&
    (getSearchableText(scarf)[name.length] ?? ' ') === ' ' &&
    normalizeSearchText(scarf.designName) === name;
  const scarf = entries.find((entry) => entry.id !== scarfId && hasSameName(entry.scarf))?.scarf;
  if (scarf === undefined) return null;
  const location = scarf.status === 'want' ? 'on your Want list' : 'in your collection';
  return `“${scarf.designName}” is already ${location}. You can still save this one.`;
}

/** Returns what the user should know before Save: that it restores the scarf, or leaves it locked. */
export function getSaveNotice(
  session: EditorSession,
  collection: CollectionSnapshot,
  services: NoticeServices,
): string | null {
  const isDeleted = session.original !== null && !isActiveEntry(collection.storedEntry);
  const sentences = [
    isDeleted && 'This scarf has been deleted elsewhere. Saving brings it back.',
    isLockedAfterSave(session, collection, services) &&
      `This scarf will be saved, but it falls outside the ${FREE_SCARF_LIMIT} you can view without Premium.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

function isLockedAfterSave(
  session: EditorSession,
  { storedEntry, sortedEntries, sortOrder, isPremium }: CollectionSnapshot,
  { region, getTime }: NoticeServices,
): boolean {
  const { scarfId } = session;
  const fields = toScarfFields(session.values, region.locale);
  const context = { time: getTime(), ownerId: null, createId: () => scarfId };
  const savedEntry = hasScarf(storedEntry)
    ? applyScarfEdit(storedEntry, { ...session, fields }, context)
    : createEntry(scarfId, fields, [], context);
  // Later entries cannot affect the result, and skipping them keeps a keystroke's cost constant.
  const leadingEntries = sortedEntries
    .slice(0, FREE_SCARF_LIMIT + 1)
    .filter(({ id }) => id !== scarfId);
  return !isScarfUnlocked(
    scarfId,
    sortEntries([...leadingEntries, savedEntry], sortOrder),
    isPremium,
  );
}
