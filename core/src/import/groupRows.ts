import type { ImportRow } from './convertRow';
import { SCARF_FIELD_NAMES, type ScarfFields } from '../scarf/fields';
import type { ScarfEntry } from '../scarf/schema';
import { memoizeByReference } from '../utils/memoize';

export const ROW_GROUP_NAMES = ['ready', 'invalid', 'duplicate'] as const;
export type RowGroupName = (typeof ROW_GROUP_NAMES)[number];
export type RowGroups = Record<RowGroupName, ImportRow[]>;

export const getFingerprint = memoizeByReference((fields: ScarfFields): string =>
  JSON.stringify(SCARF_FIELD_NAMES.map((name) => fields[name])).normalize(),
);

/**
 * A row duplicates the scarf with its exported id, or else one whose fields are all equal.
 * Each scarf matches at most one row, because a collector can own two identical scarves.
 */
export function groupRows(rows: readonly ImportRow[], entries: readonly ScarfEntry[]): RowGroups {
  const unmatchedScarves = new Map(entries.map((entry) => [entry.id, entry.scarf]));
  const rowsMatchedById = new Set(
    rows.filter((row) => row.exportedId !== null && unmatchedScarves.delete(row.exportedId)),
  );
  const countByFingerprint = new Map<string, number>();
  for (const fingerprint of [...unmatchedScarves.values()].map(getFingerprint)) {
    countByFingerprint.set(fingerprint, (countByFingerprint.get(fingerprint) ?? 0) + 1);
  }

  function assignGroup(row: ImportRow): RowGroupName {
    if (rowsMatchedById.has(row)) return 'duplicate';
    if (row.problem !== null) return 'invalid';
    const fingerprint = getFingerprint(row.fields);
    const unmatchedCount = countByFingerprint.get(fingerprint) ?? 0;
    if (unmatchedCount === 0) return 'ready';
    countByFingerprint.set(fingerprint, unmatchedCount - 1);
    return 'duplicate';
  }

  const groups: RowGroups = { ready: [], invalid: [], duplicate: [] };
  for (const row of rows) groups[assignGroup(row)].push(row);
  return groups;
}

export function getInitialGroupName(groups: RowGroups): RowGroupName {
  return ROW_GROUP_NAMES.find((name) => groups[name].length > 0) ?? 'ready';
}
