import { createRestoreStore } from '@silkfold/core/backup/restoreStore';
import { createImportStore } from '@silkfold/core/import/importStore';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { RestoreFlow } from './RestoreFlow';
import { SourceChoice, type ImportSource } from './SourceChoice';
import { SpreadsheetFlow } from './SpreadsheetFlow';
import { useFilePicker } from './useFilePicker';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useServices, useStores } from '../../context/AppContext';

export function ImportScreen(): ReactNode {
  const services = useServices();
  const stores = useStores();
  const [flowStores] = useState(() => ({
    spreadsheet: createImportStore(stores, services),
    backup: createRestoreStore({ stores, photoFiles: services.photoFiles }),
  }));
  const isImporting = useStore(flowStores.spreadsheet, hasStarted);
  const isRestoring = useStore(flowStores.backup, hasStarted);
  const { isPicking, pickFile } = useFilePicker();

  function chooseFile(source: ImportSource): void {
    void pickFile(flowStores[source].getState().openFile);
  }

  return (
    <Screen>
      <StackHeader title={isRestoring ? 'Restore' : 'Import'} />
      {!isImporting && !isRestoring && <SourceChoice isPicking={isPicking} onChoose={chooseFile} />}
      <SpreadsheetFlow
        store={flowStores.spreadsheet}
        onChooseFile={() => chooseFile('spreadsheet')}
      />
      {isRestoring && (
        <RestoreFlow store={flowStores.backup} onChooseFile={() => chooseFile('backup')} />
      )}
    </Screen>
  );
}

function hasStarted({ step }: { step: { name: string } }): boolean {
  return step.name !== 'idle';
}
