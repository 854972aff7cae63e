import type { ImportRow } from './convertRow';
import type { RowGroups } from './groupRows';
import type { ColumnTarget, Mapping, MappingOptions } from './mapping';
import type { ReadableFile } from './readableFile';
import type { RunningTask, TaskOutcome } from './taskRunner';

export type ImportTaskName = 'read' | 'convert' | 'import' | 'undo';

export interface MappingStep {
  name: 'mapping';
  fileName: string;
  mapping: Mapping;
  /** True when no heading was recognised, so that the user must specify whether there is a header. */
  isHeaderUncertain: boolean;
  /** Names that the user entered, by rowNumber. */
  enteredNames: ReadonlyMap<number, string>;
}

export interface PreviewStep extends Omit<MappingStep, 'name'> {
  name: 'preview';
  rows: readonly ImportRow[];
  groups: RowGroups;
  existingScarfCount: number;
}

export interface ResultStep extends Omit<PreviewStep, 'name'> {
  name: 'result';
  outcome: TaskOutcome | 'undone' | 'undo-failed';
  /** The scarves from this file that are in the collection now. */
  importedCount: number;
}

export type ImportStep =
  | { name: 'idle' }
  | { name: 'reading'; fileName: string }
  | { name: 'rejected'; error: unknown }
  | MappingStep
  | PreviewStep
  | ResultStep;

/** No action rejects, and one that does not apply to the current step does nothing. */
export interface ImportState {
  step: ImportStep;
  task: RunningTask<ImportTaskName> | null;
  openFile: (file: ReadableFile) => Promise<void>;
  setHasHeaderRow: (hasHeaderRow: boolean) => void;
  setColumnTarget: (columnIndex: number, target: ColumnTarget) => void;
  setOptions: (options: Partial<MappingOptions>) => void;
  showPreview: () => Promise<void>;
  showMapping: () => void;
  setRowName: (rowNumber: number, designName: string) => void;
  /** From the result of an interrupted import, it adds the remaining rows. */
  importRows: () => Promise<void>;
  undoImport: () => Promise<void>;
  cancelTask: () => void;
  closeFile: () => void;
}
