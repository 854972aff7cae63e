import { formatNumber } from '../content/counts';
import type { DisplayField } from '../scarf/labels';
import { getLivePhotos } from '../scarf/photos';
import type { ScarfEntry } from '../scarf/schema';
import type { SyncState } from '../store/syncStore';
import { formatLastSync, formatWaiting, type TimeContext } from '../sync/syncText';

/** Returns the facts that a signed-in account shows. `entries` holds every non-deleted scarf. */
export function getAccountFields(
  sync: Pick<SyncState, 'lastSyncAt' | 'pendingScarfCount' | 'pendingPhotoCount'>,
  entries: readonly ScarfEntry[],
  timeContext: TimeContext,
): DisplayField[] {
  const photoCount = entries.reduce((count, entry) => count + getLivePhotos(entry).length, 0);
  return [
    { label: 'Last sync', value: formatLastSync(sync.lastSyncAt, timeContext) },
    { label: 'Waiting to sync', value: formatWaiting(sync) },
    { label: 'Scarves', value: formatNumber(entries.length) },
    { label: 'Photographs', value: formatNumber(photoCount) },
  ];
}
