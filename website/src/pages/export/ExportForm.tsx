import {
  EXPORT_FAILURE_TITLE,
  EXPORT_FORMATS,
  formatExportProgress,
} from '@silkfold/core/export/exportFormats';
import { formatCoverCount } from '@silkfold/core/export/pdf/covers';
import { getVolume } from '@silkfold/core/export/pdf/volumes';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { downloadOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';

import styles from './ExportForm.module.css';
import { CsvPreview, PagePreview } from './ExportPreview';
import { FormatPicker } from './FormatPicker';
import { useExportTask, type WebsiteExportFormat } from './useExportTask';
import { VolumeField } from './VolumeField';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';

export function ExportForm({ entries }: { entries: readonly ScarfEntry[] }): ReactElement {
  const [format, setFormat] = useState<WebsiteExportFormat>('pdf');
  const [volumeIndex, setVolumeIndex] = useState(0);
  const task = useExportTask();
  const volume = getVolume(entries, volumeIndex);
  const isRunning = task.status === 'running';

  function selectFormat(selectedFormat: WebsiteExportFormat): void {
    task.resetTask();
    setFormat(selectedFormat);
  }

  return (
    <div className={styles.layout}>
      <div className={styles.controls}>
        <fieldset disabled={isRunning} className={styles.controls}>
          <FormatPicker value={format} onChange={selectFormat} />
          {format === 'pdf' && volume.volumeCount > 1 && (
            <VolumeField entries={entries} volume={volume} onChange={setVolumeIndex} />
          )}
        </fieldset>
        {task.status === 'failed' && (
          <Notice tone="error" title={EXPORT_FAILURE_TITLE}>
            Your collection is safe. Check your connection, then try again.
          </Notice>
        )}
        {isRunning && (
          <div className={styles.progress}>
            <p>{formatExportProgress(format, task)}</p>
            <ProgressBar
              label="Export progress"
              value={task.completedCount}
              max={Math.max(1, task.totalCount)}
            />
          </div>
        )}
        {isRunning ? (
          <Button size="large" variant="secondary" onClick={task.resetTask}>
            Cancel
          </Button>
        ) : (
          <Button
            size="large"
            icon={downloadOutline}
            onClick={() => (format === 'pdf' ? task.exportPdf(volume) : task.exportCsv(entries))}
          >
            {task.status === 'failed' ? 'Retry' : EXPORT_FORMATS[format].actionLabel}
          </Button>
        )}
        <p className={styles.hint}>
          {format === 'pdf'
            ? 'Your browser’s print window will open.\nChoose “Save as PDF” there.'
            : 'A spreadsheet holds no photographs.\nFor those, make a full backup in the app.'}
        </p>
      </div>
      {format === 'pdf' ? <PagePreview volume={volume} /> : <CsvPreview entries={entries} />}
      {task.coverPrompt && (
        <ConfirmDialog
          title={`${formatCoverCount(task.coverPrompt.missingCount)} not here yet`}
          message="Open Silkfold on your phone and let it finish syncing, or export with what is here."
          confirmLabel="Export anyway"
          onConfirm={() => task.coverPrompt?.resolve(true)}
          onCancel={() => task.coverPrompt?.resolve(false)}
        />
      )}
    </div>
  );
}
