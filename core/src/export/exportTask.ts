import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TaskOptions, TaskProgress } from '../utils/timeSlices';

export type ExportTaskContext = Required<TaskOptions>;

export interface ExportTaskState extends TaskProgress {
  status: 'idle' | 'running' | 'failed';
  /** Ignored while a task is running. A rejection of `task` sets `status` and is not rethrown. */
  runTask: (task: (context: ExportTaskContext) => Promise<void>) => Promise<void>;
  /** Aborts the running task, or clears a failure. */
  resetTask: () => void;
}

const NO_PROGRESS: TaskProgress = { completedCount: 0, totalCount: 0 };

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('Export stopped because signal.aborted is true');
}

/** Runs one export at a time. A task's signal aborts at the next reset or run, after which it cannot affect the state. */
export function createExportTaskStore(): StoreApi<ExportTaskState> {
  let controller = new AbortController();

  return createStore<ExportTaskState>((setState, getState) => ({
    status: 'idle',
    ...NO_PROGRESS,
    async runTask(task) {
      if (getState().status === 'running') return;
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;

      function updateState(changes: Partial<ExportTaskState>): void {
        if (!signal.aborted) setState(changes);
      }

      updateState({ status: 'running', ...NO_PROGRESS });
      try {
        await task({ signal, onProgress: updateState });
        updateState({ status: 'idle' });
      } catch {
        updateState({ status: 'failed' });
      }
    },
    resetTask() {
      controller.abort();
      setState({ status: 'idle' });
    },
  }));
}
