import { createHmac } from 'node:crypto';

/** Codes and addresses can be enumerated, so an unkeyed hash would not hide them. */
export function computeKeyedHash(hashKey: string, values: readonly (string | number)[]): string {
  return createHmac('sha256', hashKey).update(JSON.stringify(values)).digest('hex');
}
