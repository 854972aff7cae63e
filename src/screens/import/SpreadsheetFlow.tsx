import { usePreventRemove } from '@react-navigation/native';
import { getFileErrorText } from '@silkfold/core/import/fileErrorText';
import type { ImportState } from '@silkfold/core/import/importState';
import { DISCARD_NAMES_TEXT } from '@silkfold/core/import/previewText';
import { useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { ImportFooter } from './ImportFooter';
import { MappingView } from './MappingView';
import { PreviewView } from './PreviewView';
import { ResultView } from './ResultView';
import { RejectedFileView, StatusView } from './StatusView';
import { ConfirmSheet } from '../../components/ConfirmSheet';

interface SpreadsheetFlowProps {
  store: StoreApi<ImportState>;
  onChooseFile: () => void;
}

export function SpreadsheetFlow({ store, onChooseFile }: SpreadsheetFlowProps): ReactNode {
  const step = useStore(store, (state) => state.step);
  const [isConfirming, setIsConfirming] = useState(false);

  // Back goes to the previous step before it leaves the screen.
  usePreventRemove(step.name !== 'idle' && step.name !== 'result', () => {
    const { task, cancelTask, showMapping, closeFile } = store.getState();
    if (task) cancelTask();
    else if (step.name === 'preview') showMapping();
    else if (step.name === 'mapping' && step.enteredNames.size > 0) setIsConfirming(true);
    else closeFile();
  });

  function discardFile(): void {
    setIsConfirming(false);
    store.getState().closeFile();
  }

  return (
    <>
      {step.name === 'reading' && (
        <StatusView
          icon="grid-outline"
          title="Reading your spreadsheet"
          message={step.fileName}
          footer={<ImportFooter store={store} />}
        />
      )}
      {step.name === 'rejected' && (
        <RejectedFileView {...getFileErrorText(step.error)} onChooseFile={onChooseFile} />
      )}
      {step.name === 'mapping' && <MappingView store={store} step={step} />}
      {step.name === 'preview' && <PreviewView store={store} step={step} />}
      {step.name === 'result' && <ResultView store={store} step={step} />}
      <ConfirmSheet
        {...DISCARD_NAMES_TEXT}
        isDestructive
        isOpen={isConfirming}
        onConfirm={discardFile}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
