import type { ImportState } from '@silkfold/core/import/importState';
import { describeImportTask, isTaskStoppable } from '@silkfold/core/import/resultText';
import type { ReactElement, ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import styles from './ImportPage.module.css';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';

interface ImportActionsProps {
  store: StoreApi<ImportState>;
  children: ReactNode;
}

/** Replaces a step's actions with the progress of its task, without rendering the step again. */
export function ImportActions({ store, children }: ImportActionsProps): ReactElement {
  const { task, cancelTask } = useStore(store);
  if (task === null) return <div className={styles.actions}>{children}</div>;
  const label = describeImportTask(task);
  return (
    <div className={styles.actions}>
      <p className={styles.hint}>{label}</p>
      <ProgressBar label={label} value={task.completedCount} max={task.totalCount} />
      {isTaskStoppable(task) && (
        <Button variant="secondary" onClick={cancelTask}>
          Stop
        </Button>
      )}
    </div>
  );
}
