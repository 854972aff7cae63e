// Every tab can query a Web Lock, and the browser releases it when its tab closes or crashes.
const LOCK_NAME = 'silkfold-unsaved-edit';

/** Returns the function that removes the registration. */
export function registerUnsavedEdit(): () => void {
  const { promise, resolve } = Promise.withResolvers<void>();
  void navigator.locks.request(LOCK_NAME, { mode: 'shared' }, () => promise);
  return resolve;
}

/** Returns whether the editor of any tab has unsaved changes. */
export async function hasUnsavedEdit(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some((lock) => lock.name === LOCK_NAME);
}
