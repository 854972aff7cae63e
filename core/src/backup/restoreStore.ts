import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyBackup,
  countNewScarves,
  type RestoreContext,
  type RestoreCounts,
} from './applyBackup';
import { openBackup, type VerifiedBackup } from './openBackup';
import type { ReadableFile } from '../import/readableFile';
import { createTaskRunner, type RunningTask } from '../import/taskRunner';

export type RestoreTaskName = 'verify' | 'restore';

export interface VerifiedStep {
  name: 'verified';
  fileName: string;
  backup: VerifiedBackup;
  existingScarfCount: number;
  /** The scarves of the backup that the device does not have. */
  newScarfCount: number;
  /** How the previous attempt ended, if there was one. */
  interruption: 'cancelled' | 'failed' | null;
}

type RestoreStep =
  | { name: 'idle' }
  | { name: 'verifying' }
  | { name: 'rejected'; error: unknown }
  | VerifiedStep
  | { name: 'result'; counts: RestoreCounts };

/** No action rejects. */
export interface RestoreState {
  step: RestoreStep;
  task: RunningTask<RestoreTaskName> | null;
  openFile: (file: ReadableFile) => Promise<void>;
  startRestore: () => Promise<void>;
  cancelTask: () => void;
  closeFile: () => void;
}

/** Holds the state of one backup restore: verification, confirmation, result. */
export function createRestoreStore(context: RestoreContext): StoreApi<RestoreState> {
  return createStore<RestoreState>((setState, getState) => {
    const { runTask, cancelTask } = createTaskRunner<RestoreTaskName>((task) => setState({ task }));

    function showBackup(step: Pick<VerifiedStep, 'fileName' | 'backup' | 'interruption'>): void {
      const newScarfCount = countNewScarves(context, step.backup);
      const existingScarfCount = context.stores.query.getState().sortedEntries.length;
      setState({ step: { ...step, name: 'verified', existingScarfCount, newScarfCount } });
    }

    return {
      step: { name: 'idle' },
      task: null,
      openFile: (file) =>
        runTask(
          'verify',
          async (options) => {
            setState({ step: { name: 'verifying' } });
            const backup = await openBackup(file, options);
            showBackup({ fileName: file.name, backup, interruption: null });
          },
          (outcome, error) => {
            if (outcome === 'failed') setState({ step: { name: 'rejected', error } });
            if (outcome === 'cancelled') getState().closeFile();
          },
        ),
      async startRestore() {
        const { step } = getState();
        if (step.name !== 'verified') return;
        await runTask(
          'restore',
          async (options) => {
            const counts = await applyBackup(context, step.backup, options);
            setState({ step: { name: 'result', counts } });
          },
          (outcome) => outcome !== 'completed' && showBackup({ ...step, interruption: outcome }),
        );
      },
      cancelTask,
      closeFile: () => setState({ step: { name: 'idle' } }),
    };
  });
}
