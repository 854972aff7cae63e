import type { Scarf, Version } from './schema';
import { compareText } from '../utils/compareText';

export interface ChangeContext {
  time: number;
  /** The account whose collection the device holds; null for a guest who has never signed in. */
  ownerId: string | null;
  createId: () => string;
}

export function compareVersions(left: Version, right: Version): number {
  return left.updatedAt - right.updatedAt || compareText(left.revisionId, right.revisionId);
}

/** Returns the version and syncState of a local change. It exceeds `previous` even on a slow clock. */
export function createRevision(
  previous: Version | null,
  context: ChangeContext,
): Version & Pick<Scarf, 'syncState'> {
  return {
    updatedAt: previous ? Math.max(context.time, previous.updatedAt + 1) : context.time,
    revisionId: context.createId(),
    syncState: context.ownerId === null ? 'local' : 'pending',
  };
}
