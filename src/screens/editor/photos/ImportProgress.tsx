import { formatImportProgress } from '@silkfold/core/editor/editorText';
import type { ReactNode } from 'react';

import { ProgressBar } from '../../../components/ProgressBar';
import { useEditorStore } from '../EditorContext';

export function ImportProgress(): ReactNode {
  const isPicking = useEditorStore((state) => state.isPicking);
  const totalCount = useEditorStore((state) => state.importCount);
  const pendingCount = useEditorStore((state) => state.session.pendingPhotos.length);
  const completedCount = totalCount - pendingCount;

  if (pendingCount > 0) {
    const label = formatImportProgress(completedCount, totalCount);
    return <ProgressBar label={label} completedCount={completedCount} totalCount={totalCount} />;
  }
  // The picker closes before it has downloaded the images that are kept in the cloud.
  return (
    isPicking && <ProgressBar label="Waiting for your library" completedCount={0} totalCount={1} />
  );
}
