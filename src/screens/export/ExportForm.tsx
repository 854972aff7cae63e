import {
  EXPORT_FORMATS,
  formatExportProgress,
  type ExportFormat,
} from '@silkfold/core/export/exportFormats';
import { getVolume, VOLUME_HINT } from '@silkfold/core/export/pdf/volumes';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { useState, type ReactNode } from 'react';

import { ExportNotice } from './ExportNotice';
import { FormatPicker } from './FormatPicker';
import { PagePreviews } from './PagePreviews';
import { useExportTask } from './useExportTask';
import { VolumeStepper } from './VolumeStepper';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenContent } from '../../components/Screen';
import { Text } from '../../components/Text';

/** Unmounting it cancels a running export, which also covers Premium ending. */
export function ExportForm({ entries }: { entries: readonly ScarfEntry[] }): ReactNode {
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [volumeIndex, setVolumeIndex] = useState(0);
  const task = useExportTask();
  const volume = getVolume(entries, volumeIndex);
  const request = { format, entries, volume };
  const hasVolumes = format === 'pdf' && volume.volumeCount > 1;
  const isRunning = task.status === 'running';
  const hasFailed = task.status === 'failed';

  function selectFormat(selectedFormat: ExportFormat): void {
    task.resetTask();
    setFormat(selectedFormat);
  }

  function selectVolume(index: number): void {
    task.resetTask();
    setVolumeIndex(index);
  }

  const footer = isRunning ? (
    <>
      <ProgressBar
        label={formatExportProgress(format, task)}
        completedCount={task.completedCount}
        totalCount={task.totalCount}
      />
      <Button label="Cancel" variant="secondary" onPress={task.resetTask} />
    </>
  ) : (
    <>
      <ExportNotice
        request={request}
        hasFailed={hasFailed}
        omittedPhotoCount={task.omittedPhotoCount}
      />
      {hasVolumes && <VolumeStepper volume={volume} onChange={selectVolume} />}
      <Button
        label={hasFailed ? 'Retry' : EXPORT_FORMATS[format].actionLabel}
        icon={hasFailed ? 'refresh' : 'share-outline'}
        onPress={() => task.startExport(request)}
      />
    </>
  );

  return (
    <ScreenContent footer={footer}>
      <PagePreviews entries={entries} />
      <FormatPicker value={format} isDisabled={isRunning} onChange={selectFormat} />
      {hasVolumes && (
        <Text variant="small" color="textSecondary" align="center">
          {VOLUME_HINT}
        </Text>
      )}
    </ScreenContent>
  );
}
