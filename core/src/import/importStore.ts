import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRowConverter, type ImportRow } from './convertRow';
import { getFingerprint, groupRows } from './groupRows';
import type {
  ImportState,
  ImportStep,
  ImportTaskName,
  PreviewStep,
  ResultStep,
} from './importState';
import { addImportedScarves, removeImportedScarves } from './importWrites';
import { assignColumn, suggestMapping, type Mapping } from './mapping';
import type { ReadableFile } from './readableFile';
import { readCsvRows } from './readCsvRows';
import { createTable, findHeaderIndex } from './table';
import { createTaskRunner } from './taskRunner';
import { getMaxYear } from '../scarf/fields';
import { isActiveEntry } from '../scarf/schema';
import type { CoreServices } from '../services';
import type { Stores } from '../store/createStores';
import { yieldToEventLoop } from '../utils/batches';
import { processInTimeSlices } from '../utils/timeSlices';

/** Holds the state of one CSV import: file, column mapping, preview, result. */
export function createImportStore(
  stores: Stores,
  { region, createId, getTime }: CoreServices,
): StoreApi<ImportState> {
  const { runTask, cancelTask } = createTaskRunner<ImportTaskName>((task) =>
    store.setState({ task }),
  );
  // It spans every attempt on one file, so that Undo also covers an interrupted one.
  let createdIds: string[] = [];

  function setStep(step: ImportStep): void {
    store.setState({ step });
  }

  async function readFile(file: ReadableFile): Promise<void> {
    setStep({ name: 'reading', fileName: file.name });
    await yieldToEventLoop();
    const rows = await readCsvRows(file);
    await yieldToEventLoop();
    const headerIndex = findHeaderIndex(rows);
    const mapping = suggestMapping(createTable(rows, headerIndex), {
      currency: stores.settings.getState().settings.defaultCurrency,
      locale: region.locale,
      maxYear: getMaxYear(getTime()),
    });
    createdIds = [];
    const isHeaderUncertain = headerIndex < 0 && rows.length > 1;
    setStep({
      name: 'mapping',
      fileName: file.name,
      mapping,
      isHeaderUncertain,
      enteredNames: new Map(),
    });
  }

  function updateMapping(update: (mapping: Mapping) => Mapping): void {
    const { step, task } = store.getState();
    if (step.name === 'mapping' && !task) setStep({ ...step, mapping: update(step.mapping) });
  }

  async function showPreview(): Promise<void> {
    const { step } = store.getState();
    if (step.name !== 'mapping') return;
    await runTask('convert', async (options) => {
      const convertRow = createRowConverter(step.mapping);
      const rows: ImportRow[] = [];
      await processInTimeSlices(step.mapping.table.rows, options, (row) =>
        rows.push(convertRow(row, step.enteredNames.get(row.rowNumber))),
      );
      const { sortedEntries } = stores.query.getState();
      // Filling the fingerprint cache in slices keeps groupRows short.
      const records = [
        ...rows.map((row) => row.fields),
        ...sortedEntries.map((entry) => entry.scarf),
      ];
      await processInTimeSlices(records, { signal: options.signal }, getFingerprint);
      const groups = groupRows(rows, sortedEntries);
      setStep({ ...step, name: 'preview', rows, groups, existingScarfCount: sortedEntries.length });
    });
  }

  function setRowName(rowNumber: number, designName: string): void {
    const { step, task } = store.getState();
    if (step.name !== 'preview' || task) return;
    const convertRow = createRowConverter(step.mapping);
    const rows = step.rows.map((row) =>
      row.rowNumber === rowNumber ? convertRow(row, designName) : row,
    );
    const enteredNames = new Map(step.enteredNames).set(rowNumber, designName);
    setStep({
      ...step,
      rows,
      enteredNames,
      groups: groupRows(rows, stores.query.getState().sortedEntries),
    });
  }

  function listImportedIds(): string[] {
    const { entries } = stores.repository.store.getState();
    return createdIds.filter((id) => isActiveEntry(entries.get(id)));
  }

  function showResult(step: PreviewStep | ResultStep, outcome: ResultStep['outcome']): void {
    setStep({ ...step, name: 'result', outcome, importedCount: listImportedIds().length });
  }

  async function importRows(): Promise<void> {
    const { step } = store.getState();
    if (step.name !== 'preview' && step.name !== 'result') return;
    // An interrupted attempt or a sync may have added some of the rows since the preview.
    const groups = groupRows(step.rows, stores.query.getState().sortedEntries);
    await runTask(
      'import',
      (options) => {
        const fieldsById = new Map(groups.ready.map((row) => [createId(), row.fields]));
        createdIds = [...createdIds, ...fieldsById.keys()];
        return addImportedScarves(stores, fieldsById, options);
      },
      (outcome) => showResult(step, outcome),
    );
  }

  async function undoImport(): Promise<void> {
    const { step } = store.getState();
    if (step.name !== 'result') return;
    await runTask(
      'undo',
      // It takes no signal, so that leaving the screen cannot interrupt the undo.
      ({ onProgress }) => removeImportedScarves(stores, listImportedIds(), { onProgress }),
      (outcome) => showResult(step, outcome === 'completed' ? 'undone' : 'undo-failed'),
    );
  }

  const store: StoreApi<ImportState> = createStore<ImportState>(() => ({
    step: { name: 'idle' },
    task: null,
    openFile: (file) =>
      runTask(
        'read',
        () => readFile(file),
        (outcome, error) => outcome !== 'completed' && setStep({ name: 'rejected', error }),
      ),
    setHasHeaderRow: (hasHeaderRow) =>
      updateMapping(({ table: { headerRow, rows }, defaults }) => {
        const allRows = headerRow ? [headerRow, ...rows] : rows;
        return suggestMapping(createTable(allRows, hasHeaderRow ? 0 : -1), defaults);
      }),
    setColumnTarget: (columnIndex, target) =>
      updateMapping((mapping) => assignColumn(mapping, columnIndex, target)),
    setOptions: (options) => updateMapping((mapping) => ({ ...mapping, ...options })),
    showPreview,
    showMapping() {
      const { step } = store.getState();
      if (step.name === 'preview' || step.name === 'result') setStep({ ...step, name: 'mapping' });
    },
    setRowName,
    importRows,
    undoImport,
    cancelTask,
    closeFile: () => setStep({ name: 'idle' }),
  }));
  return store;
}
