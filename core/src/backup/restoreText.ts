import type { RestoreCounts } from './applyBackup';
import { BackupError, type BackupErrorReason } from './BackupError';
import type { RestoreTaskName, VerifiedStep } from './restoreStore';
import { formatCount, formatNumber, formatScarfCount } from '../content/counts';
import type { TitledMessage } from '../content/titledMessage';
import { UNREADABLE_FILE_TEXT } from '../import/fileErrorText';
import { formatProgress } from '../import/resultText';
import type { RunningTask } from '../import/taskRunner';
import { formatTimestampDate } from '../scarf/dates';
import type { DisplayField } from '../scarf/labels';

const ERROR_TEXT: Record<BackupErrorReason, TitledMessage> = {
  'not-a-backup': {
    title: 'That isn’t a Silkfold backup',
    message:
      'Nothing was changed. Choose the ZIP file that you made with Export, then Full backup.',
  },
  truncated: {
    title: 'That backup is incomplete',
    message:
      'The end of the file is missing, so nothing was changed. Copy or download it again, then try once more.',
  },
  corrupt: {
    title: 'That backup is damaged',
    message:
      'Part of it can’t be read, so nothing was changed. Try another copy, or make a new backup.',
  },
  'newer-version': {
    title: 'That backup is from a newer Silkfold',
    message: 'Nothing was changed. Update the app, then choose the backup again.',
  },
};

export const INTERRUPTION_TEXT: Record<'cancelled' | 'failed', TitledMessage> = {
  cancelled: {
    title: 'Restore stopped',
    message: 'What was restored so far is kept. Restore again to bring in the rest.',
  },
  failed: {
    title: 'The restore couldn’t finish',
    message:
      'Your collection is safe. Free some space on this device, then restore again to bring in the rest.',
  },
};

export function getBackupErrorText(error: unknown): TitledMessage {
  return error instanceof BackupError ? ERROR_TEXT[error.reason] : UNREADABLE_FILE_TEXT;
}

export function describeRestoreTask(task: RunningTask<RestoreTaskName>): string {
  return formatProgress(task.name === 'verify' ? 'Checking' : 'Restoring', task);
}

export function getBackupFields(
  { backup, newScarfCount }: VerifiedStep,
  locale: string,
): DisplayField[] {
  return [
    { label: 'Scarves', value: formatNumber(backup.scarves.length) },
    { label: 'Photographs', value: formatNumber(backup.photoCount) },
    { label: 'Made on', value: formatTimestampDate(backup.createdAt, locale) },
    { label: 'New here', value: newScarfCount === 0 ? 'None' : formatScarfCount(newScarfCount) },
  ];
}

export function getRestoreResultText(counts: RestoreCounts): TitledMessage {
  const restoredCount = counts.added + counts.updated;
  const clauses: [count: number, predicate: string][] = [
    [counts.added, 'added to your collection'],
    [counts.updated, 'brought up to date'],
    [counts.unchanged, 'already here'],
    [counts.deleted, 'deleted after this backup, and can be brought back from Recently deleted'],
    [counts.unreadable, 'left alone, because the copy on this device can’t be read'],
  ];
  return {
    title:
      restoredCount === 0
        ? 'Nothing new to restore'
        : `${formatScarfCount(restoredCount)} restored`,
    message: clauses
      .filter(([count]) => count > 0)
      .map(
        ([count, predicate]) => `${formatCount(count, 'scarf was', 'scarves were')} ${predicate}.`,
      )
      .join(' '),
  };
}
