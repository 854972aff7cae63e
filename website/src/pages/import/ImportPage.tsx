import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { createImportStore } from '@silkfold/core/import/importStore';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ExitGuard } from './ExitGuard';
import { FileChoice } from './FileChoice';
import { MappingView } from './MappingView';
import { PreviewView } from './PreviewView';
import { ResultView } from './ResultView';
import { StepList } from './StepList';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { Page } from '../../components/Page';
import { useServices, useStores } from '../../hooks/useStores';

export function ImportPage(): ReactElement {
  const services = useServices();
  const stores = useStores();
  const [store] = useState(() => createImportStore(stores, services));
  const step = useStore(store, (state) => state.step);

  // Rows that are already in the account can be recognised only after the first sync.
  return (
    <FirstSyncGate>
      <Page title={ACTION_LABELS.importSpreadsheet} actions={<StepList step={step} />}>
        {!('mapping' in step) && <FileChoice step={step} onOpenFile={store.getState().openFile} />}
        {step.name === 'mapping' && <MappingView store={store} step={step} />}
        {step.name === 'preview' && <PreviewView store={store} step={step} />}
        {step.name === 'result' && <ResultView store={store} step={step} />}
        <ExitGuard store={store} />
      </Page>
    </FirstSyncGate>
  );
}
