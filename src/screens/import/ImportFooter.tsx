import type { ImportState } from '@silkfold/core/import/importState';
import { describeImportTask, isTaskStoppable } from '@silkfold/core/import/resultText';
import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { TaskFooter } from './TaskFooter';

interface ImportFooterProps {
  store: StoreApi<ImportState>;
  children?: ReactNode;
}

/** Replaces a step's actions with the progress of its task, without rendering the step again. */
export function ImportFooter({ store, children }: ImportFooterProps): ReactNode {
  const { task, cancelTask } = useStore(store);
  if (task === null) return children;
  return (
    <TaskFooter
      label={describeImportTask(task)}
      progress={task}
      onStop={isTaskStoppable(task) ? cancelTask : undefined}
    />
  );
}
