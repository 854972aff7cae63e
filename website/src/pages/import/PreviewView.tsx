import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { formatNumber } from '@silkfold/core/content/counts';
import type { ImportRow } from '@silkfold/core/import/convertRow';
import { getInitialGroupName, ROW_GROUP_NAMES } from '@silkfold/core/import/groupRows';
import type { ImportState, PreviewStep } from '@silkfold/core/import/importState';
import { describeTable } from '@silkfold/core/import/mappingText';
import {
  getFreeLimitNotice,
  getImportLabel,
  getSkipWarning,
  ROW_GROUP_TEXT,
} from '@silkfold/core/import/previewText';
import { clsx } from 'clsx';
import { lockClosedOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import type { StoreApi } from 'zustand';

import { ChoiceTiles } from './ChoiceTiles';
import { ImportActions } from './ImportActions';
import styles from './ImportPage.module.css';
import { NameDialog } from './NameDialog';
import { RowList } from './RowList';
import { StepLayout } from './StepLayout';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useEntitlementStore } from '../../hooks/useStores';

interface PreviewViewProps {
  store: StoreApi<ImportState>;
  step: PreviewStep;
}

export function PreviewView({ store, step }: PreviewViewProps): ReactElement {
  const { groups, mapping } = step;
  const [groupName, setGroupName] = useState(getInitialGroupName(groups));
  const [namedRow, setNamedRow] = useState<ImportRow | null>(null);
  const rows = groups[groupName];
  const { label, message, emptyMessage } = ROW_GROUP_TEXT[groupName];
  const options = ROW_GROUP_NAMES.map((name) => ({
    value: name,
    label: ROW_GROUP_TEXT[name].label,
    title: (
      <span className={clsx(styles.count, groups[name].length > 0 && styles[name])}>
        {formatNumber(groups[name].length)}
      </span>
    ),
  }));

  return (
    <StepLayout isSidebarFirst sidebar={<ImportSummary store={store} step={step} />}>
      <ChoiceTiles label="Rows" options={options} value={groupName} onChange={setGroupName} />
      <Card title={label}>
        <p className={styles.subtitle}>{rows.length > 0 ? message : emptyMessage}</p>
        {rows.length > 0 && (
          <RowList
            rows={rows}
            groupName={groupName}
            keepsUnparsedValues={mapping.keepsUnparsedValues}
            onName={setNamedRow}
          />
        )}
      </Card>
      {namedRow && (
        <NameDialog
          row={namedRow}
          onSave={store.getState().setRowName}
          onClose={() => setNamedRow(null)}
        />
      )}
    </StepLayout>
  );
}

function ImportSummary({ store, step }: PreviewViewProps): ReactElement {
  const { importRows, showMapping } = store.getState();
  const { fileName, mapping, groups, existingScarfCount } = step;
  const isPremium = useEntitlementStore((state) => state.isPremium);
  const readyCount = groups.ready.length;
  const limitNotice = getFreeLimitNotice(existingScarfCount, readyCount, isPremium);
  const skipWarning = getSkipWarning(groups);
  return (
    <Card title={fileName}>
      <p className={styles.subtitle}>{describeTable(mapping.table)}</p>
      {limitNotice && (
        <Notice icon={lockClosedOutline} title={limitNotice.title}>
          {limitNotice.message}
        </Notice>
      )}
      {skipWarning && <Notice tone="warning">{skipWarning}</Notice>}
      <ImportActions store={store}>
        <Button size="large" disabled={readyCount === 0} onClick={importRows}>
          {getImportLabel(groups)}
        </Button>
        <Button variant="text" onClick={showMapping}>
          {ACTION_LABELS.showMapping}
        </Button>
      </ImportActions>
    </Card>
  );
}
