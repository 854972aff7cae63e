import pLimit from 'p-limit';

export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. It is not reentrant. */
export function createLock(): RunExclusive {
  return pLimit(1);
}
