/** Caches `compute` for as long as its argument is alive. The argument must be immutable. */
export function memoizeByReference<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const cache = new WeakMap<Key, Result>();
  return (key) => {
    let result = cache.get(key);
    if (result === undefined) {
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}

/** Caches `compute` without eviction, so its arguments must come from a small set. */
export function memoizeByText<Arguments extends string[], Result>(
  compute: (...texts: Arguments) => Result,
): (...texts: Arguments) => Result {
  const cache = new Map<string, Result>();
  return (...texts) => {
    const key = texts.join('\n');
    if (!cache.has(key)) cache.set(key, compute(...texts));
    return cache.get(key) as Result;
  };
}
