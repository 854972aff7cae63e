import { v5 as uuidv5 } from 'uuid';

const RECOVERY_NAMESPACE_UUID = '6f1f0c0e-52b7-4d0b-9d65-3c1a8e7b54a2';

/** Returns the id that replaces a purged one. It is deterministic, so a repeated recovery adds no duplicate. */
export function deriveRecoveryId(purgedId: string): string {
  return uuidv5(purgedId, RECOVERY_NAMESPACE_UUID);
}
