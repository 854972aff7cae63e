import type { RowGroups } from './groupRows';
import type { ImportTaskName, ResultStep } from './importState';
import type { RunningTask } from './taskRunner';
import { ACTION_LABELS } from '../content/actionLabels';
import { formatCount, formatNumber, formatScarfCount } from '../content/counts';
import type { TitledMessage } from '../content/titledMessage';
import type { TaskProgress } from '../utils/timeSlices';

const MAX_LISTED_ROW_COUNT = 8;
const TASK_VERBS: Record<ImportTaskName, string> = {
  read: 'Reading',
  convert: 'Checking',
  import: 'Importing',
  undo: 'Removing',
};

interface ResultAction {
  label: string;
  /** The name of an action of ImportState. */
  action: 'importRows' | 'undoImport' | 'showMapping';
  variant: 'primary' | 'secondary';
}

export function formatProgress(verb: string, { completedCount, totalCount }: TaskProgress): string {
  return completedCount === 0
    ? `${verb}…`
    : `${verb} ${formatNumber(completedCount)} of ${formatNumber(totalCount)}`;
}

export function describeImportTask(task: RunningTask<ImportTaskName>): string {
  return formatProgress(TASK_VERBS[task.name], task);
}

export function isTaskStoppable({ name }: RunningTask<ImportTaskName>): boolean {
  return name === 'convert' || name === 'import';
}

export function getResultText({ outcome, importedCount, groups }: ResultStep): TitledMessage {
  const importedText =
    importedCount === 0
      ? 'Nothing was added.'
      : `${formatCount(importedCount, 'scarf was', 'scarves were')} added.`;
  switch (outcome) {
    case 'completed':
      return {
        title: `${formatScarfCount(importedCount)} imported`,
        message: [...describeSkippedRows(groups), 'Open any scarf to add its photographs.'].join(
          ' ',
        ),
      };
    case 'cancelled':
      return {
        title: 'Import stopped',
        message: `${importedText} You can carry on with the rest.`,
      };
    case 'failed':
      return {
        title: 'The import couldn’t finish',
        message: `${importedText} Your collection is safe. Free some space on this device, then carry on from where it stopped.`,
      };
    case 'undone':
      return { title: 'Import undone', message: 'Your collection is as it was before.' };
    case 'undo-failed':
      return {
        title: 'The import couldn’t be undone',
        message: `Your collection still has ${formatScarfCount(importedCount)} from this file. Free some space on this device and try again.`,
      };
  }
}

export function listResultActions({ outcome, importedCount }: ResultStep): ResultAction[] {
  const actions: ResultAction[] = [];
  if (outcome === 'cancelled' || outcome === 'failed') {
    actions.push({ label: 'Carry on', action: 'importRows', variant: 'primary' });
  }
  actions.push(
    importedCount > 0
      ? { label: 'Undo import', action: 'undoImport', variant: 'secondary' }
      : { label: ACTION_LABELS.showMapping, action: 'showMapping', variant: 'secondary' },
  );
  return actions;
}

function describeSkippedRows({ invalid, duplicate }: RowGroups): string[] {
  const sentences: string[] = [];
  if (invalid.length > 0) {
    const rowNumbers = invalid.slice(0, MAX_LISTED_ROW_COUNT).map((row) => row.rowNumber);
    const otherCount = invalid.length - rowNumbers.length;
    const ending = otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : '';
    sentences.push(
      `Skipped ${invalid.length === 1 ? 'row' : 'rows'} ${rowNumbers.join(', ')}${ending}.`,
    );
  }
  if (duplicate.length > 0) {
    sentences.push(`${formatCount(duplicate.length, 'scarf was', 'scarves were')} already here.`);
  }
  return sentences;
}
