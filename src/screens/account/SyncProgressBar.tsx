import { formatNumber } from '@silkfold/core/content/counts';
import type { SyncProgress } from '@silkfold/core/sync/syncActivity';
import type { ReactNode } from 'react';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useSyncStore } from '../../hooks/useStores';

const STEP_LABELS: Record<SyncProgress['step'], string> = {
  push: 'Sending scarves',
  pull: 'Fetching scarves',
  upload: 'Sending photographs',
  'download-thumbnails': 'Fetching previews',
  download: 'Fetching photographs',
};

/** Renders nothing unless a long step of the sync is running. */
export function SyncProgressBar(): ReactNode {
  const progress = useSyncStore((state) => state.progress);
  if (progress === null) return null;

  const { step, completedCount, totalCount } = progress;
  const label = `${STEP_LABELS[step]}: ${formatNumber(completedCount)}`;
  if (totalCount === null) return <Text variant="label">{label} so far</Text>;
  return (
    <ProgressBar
      label={`${label} of ${formatNumber(totalCount)}`}
      completedCount={completedCount}
      totalCount={totalCount}
    />
  );
}
