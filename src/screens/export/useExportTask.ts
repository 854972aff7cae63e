import { createExportTaskStore, type ExportTaskState } from '@silkfold/core/export/exportTask';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { shareExport, type ExportRequest } from './shareExport';
import { useServices } from '../../context/AppContext';

interface ExportTask extends ExportTaskState {
  /** The number of photos that the last export lacks. */
  omittedPhotoCount: number;
  startExport: (request: ExportRequest) => void;
}

export function useExportTask(): ExportTask {
  const services = useServices();
  const [store] = useState(createExportTaskStore);
  const state = useStore(store);
  const [omittedPhotoCount, setOmittedPhotoCount] = useState(0);

  useEffect(() => store.getState().resetTask, [store]);

  return {
    ...state,
    omittedPhotoCount,
    startExport: (request) =>
      void state.runTask(async (context) =>
        setOmittedPhotoCount(await shareExport(request, services, context)),
      ),
    resetTask() {
      state.resetTask();
      setOmittedPhotoCount(0);
    },
  };
}
