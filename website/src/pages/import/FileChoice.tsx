import { formatNumber } from '@silkfold/core/content/counts';
import { getFileErrorText } from '@silkfold/core/import/fileErrorText';
import type { ImportStep } from '@silkfold/core/import/importState';
import type { ReadableFile } from '@silkfold/core/import/readableFile';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '@silkfold/core/import/readCsvRows';
import { clsx } from 'clsx';
import {
  archiveOutline,
  arrowUndoOutline,
  documentTextOutline,
  folderOpenOutline,
  gridOutline,
} from 'ionicons/icons';
import { useRef, useState, type DragEvent, type ReactElement } from 'react';

import styles from './FileChoice.module.css';
import { SheetIllustration } from './SheetIllustration';
import { StepLayout } from './StepLayout';
import { toReadableFile } from './toReadableFile';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FeatureList } from '../../components/FeatureList';
import { Notice } from '../../components/Notice';

const FEATURES = [
  {
    icon: gridOutline,
    title: 'Your columns, your way',
    text: 'Any headings in any order. You check the matches first',
  },
  {
    icon: documentTextOutline,
    title: 'Nothing is dropped',
    text: 'Whatever has no field of its own goes into the notes',
  },
  {
    icon: arrowUndoOutline,
    title: 'Safe to try',
    text: 'Scarves already here aren’t added twice, and you can undo',
  },
  {
    icon: archiveOutline,
    title: 'Have a full backup?',
    text: 'Restore it in the phone app, from Settings, then Import',
  },
];

interface FileChoiceProps {
  step: ImportStep;
  onOpenFile: (file: ReadableFile) => void;
}

export function FileChoice({ step, onOpenFile }: FileChoiceProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const [isDraggedOver, setIsDraggedOver] = useState(false);
  const isReading = step.name === 'reading';
  const error = step.name === 'rejected' ? getFileErrorText(step.error) : null;

  function openFirstFile(files: FileList | null): void {
    if (files?.[0]) onOpenFile(toReadableFile(files[0]));
  }

  function handleDrag(event: DragEvent): void {
    event.preventDefault();
    setIsDraggedOver(event.type === 'dragover');
    if (event.type === 'drop') openFirstFile(event.dataTransfer.files);
  }

  return (
    <StepLayout
      sidebar={
        <Card title="How it works">
          <FeatureList features={FEATURES} />
        </Card>
      }
    >
      {error && (
        <Notice tone="error" title={error.title}>
          {error.message}
        </Notice>
      )}
      <div
        className={clsx(styles.dropZone, isDraggedOver && styles.draggedOver)}
        onDragOver={handleDrag}
        onDragLeave={handleDrag}
        onDrop={handleDrag}
      >
        <SheetIllustration />
        <h2 className={styles.title}>Drop your spreadsheet here</h2>
        <p className={styles.hint}>
          A CSV file from Excel, Numbers or Google Sheets, of up to {formatNumber(MAX_ROW_COUNT)}{' '}
          rows and {MAX_FILE_MEGABYTES} MB.
        </p>
        <Button
          size="large"
          icon={folderOpenOutline}
          isBusy={isReading}
          onClick={() => inputRef.current?.click()}
        >
          {isReading ? 'Reading…' : 'Choose a file'}
        </Button>
        <input
          ref={inputRef}
          type="file"
          hidden
          onChange={({ target }) => {
            openFirstFile(target.files);
            // Choosing the same file again, once corrected, must fire another change event.
            target.value = '';
          }}
        />
      </div>
    </StepLayout>
  );
}
