import { resolveObjectURL } from 'node:buffer';

import { createObjectUrlCache } from './createObjectUrlCache';

const BYTES = new Uint8Array(40);

test('returns the same URL for the same key', () => {
  const cache = createObjectUrlCache(100);

  expect(cache.createUrl('first', BYTES)).toBe(cache.createUrl('first', BYTES));
});

test('revokes the least recently used URL above maxByteLength', () => {
  const cache = createObjectUrlCache(100);
  const firstUrl = cache.createUrl('first', BYTES);
  const secondUrl = cache.createUrl('second', BYTES);
  cache.getUrl('first');

  cache.createUrl('third', BYTES);

  expect([cache.getUrl('first'), cache.getUrl('second')]).toEqual([firstUrl, null]);
  expect(resolveObjectURL(secondUrl)).toBeUndefined();
});
