import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import type { ImportState, MappingStep } from '@silkfold/core/import/importState';
import {
  describeTable,
  getDateQuestion,
  getMappingError,
  MAPPING_TEXT,
} from '@silkfold/core/import/mappingText';
import { DISCARD_NAMES_TEXT } from '@silkfold/core/import/previewText';
import { useState, type ReactElement } from 'react';
import type { StoreApi } from 'zustand';

import { ChoiceTiles } from './ChoiceTiles';
import { ColumnTable } from './ColumnTable';
import { ImportActions } from './ImportActions';
import styles from './ImportPage.module.css';
import { MappingOptionFields } from './MappingOptionFields';
import { StepLayout } from './StepLayout';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { FieldError } from '../../components/Field';

interface MappingViewProps {
  store: StoreApi<ImportState>;
  step: MappingStep;
}

export function MappingView({ store, step }: MappingViewProps): ReactElement {
  const { setColumnTarget, setOptions, showPreview, closeFile } = store.getState();
  const { fileName, mapping, enteredNames } = step;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const error = getMappingError(mapping);
  const question = getDateQuestion(mapping);

  const sidebar = (
    <>
      {question && (
        <Card title={question.title}>
          <p className={styles.subtitle}>{question.message}</p>
          <ChoiceTiles
            label={question.title}
            options={question.options.map((option) => ({ ...option, title: option.example }))}
            value={mapping.dateOrder}
            onChange={(dateOrder) => setOptions({ dateOrder })}
          />
        </Card>
      )}
      <Card title={fileName}>
        <p className={styles.subtitle}>{describeTable(mapping.table)}</p>
        <MappingOptionFields store={store} step={step} />
        <ImportActions store={store}>
          {isSubmitted && error && <FieldError>{error}</FieldError>}
          <Button size="large" onClick={error ? () => setIsSubmitted(true) : showPreview}>
            Preview
          </Button>
          <Button
            variant="text"
            onClick={enteredNames.size > 0 ? () => setIsConfirming(true) : closeFile}
          >
            {ACTION_LABELS.chooseAnotherFile}
          </Button>
        </ImportActions>
      </Card>
    </>
  );

  return (
    <StepLayout sidebar={sidebar}>
      <Card title={MAPPING_TEXT.title}>
        <p className={styles.subtitle}>{MAPPING_TEXT.message}</p>
        <ColumnTable columns={mapping.columns} onChangeTarget={setColumnTarget} />
      </Card>
      {isConfirming && (
        <ConfirmDialog
          {...DISCARD_NAMES_TEXT}
          isDestructive
          onConfirm={closeFile}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </StepLayout>
  );
}
