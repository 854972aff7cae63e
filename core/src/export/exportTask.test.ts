import { createExportTaskStore } from './exportTask';

function startPendingTask(store) {
  const task = {};
  task.completion = store
    .getState()
    .runTask(
      (context) =>
        new Promise((resolve, reject) => Object.assign(task, context, { resolve, reject })),
    );
  return task;
}

it('publishes the progress of the running task', () => {
  const store = createExportTaskStore();

  startPendingTask(store).onProgress({ completedCount: 3, totalCount: 8 });

  expect(store.getState()).toMatchObject({ status: 'running', completedCount: 3, totalCount: 8 });
});

it('ignores a second task while one is running', async () => {
  const store = createExportTaskStore();
  const secondTask = jest.fn();
  startPendingTask(store);

  await store.getState().runTask(secondTask);

  expect(secondTask).not.toHaveBeenCalled();
});

it('reports a rejected task as failed', async () => {
  const store = createExportTaskStore();

  await store.getState().runTask(() => Promise.reject(new Error('No space left on device')));

  expect(store.getState().status).toBe('failed');
});

it('aborts the signal on reset', () => {
  const store = createExportTaskStore();
  const task = startPendingTask(store);

  store.getState().resetTask();

  expect(task.signal.aborted).toBe(true);
});

it('aborts the signal of a finished task when the next one starts', async () => {
  const store = createExportTaskStore();
  const finishedTask = startPendingTask(store);
  finishedTask.resolve();
  await finishedTask.completion;

  startPendingTask(store);

  expect(finishedTask.signal.aborted).toBe(true);
});

it('keeps a new task running when a cancelled one rejects later', async () => {
  const store = createExportTaskStore();
  const cancelledTask = startPendingTask(store);
  store.getState().resetTask();
  startPendingTask(store);

  cancelledTask.reject(new Error('Aborted'));
  await cancelledTask.completion;

  expect(store.getState().status).toBe('running');
});
