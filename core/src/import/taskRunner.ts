import type { TaskOptions, TaskProgress } from '../utils/timeSlices';

export interface RunningTask<Name extends string> extends TaskProgress {
  name: Name;
}

export type TaskOutcome = 'completed' | 'cancelled' | 'failed';

interface TaskRunner<Name extends string> {
  /** Never rejects. It does nothing while another task runs, so a double press starts one task. */
  runTask(
    name: Name,
    work: (options: TaskOptions) => Promise<void>,
    onSettled?: (outcome: TaskOutcome, error: unknown) => void,
  ): Promise<void>;
  cancelTask(): void;
}

/** Runs one cancellable task at a time, and publishes its progress, then null. */
export function createTaskRunner<Name extends string>(
  publishTask: (task: RunningTask<Name> | null) => void,
): TaskRunner<Name> {
  let controller: AbortController | null = null;
  return {
    async runTask(name, work, onSettled) {
      if (controller) return;
      controller = new AbortController();
      const { signal } = controller;
      publishTask({ name, completedCount: 0, totalCount: 0 });
      try {
        await work({ signal, onProgress: (progress) => publishTask({ name, ...progress }) });
        onSettled?.('completed', null);
      } catch (error) {
        onSettled?.(signal.aborted ? 'cancelled' : 'failed', error);
      } finally {
        controller = null;
        publishTask(null);
      }
    },
    cancelTask: () => controller?.abort(),
  };
}
