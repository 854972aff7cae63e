import { usePreventRemove } from '@react-navigation/native';
import type { RestoreState, VerifiedStep } from '@silkfold/core/backup/restoreStore';
import {
  describeRestoreTask,
  getBackupErrorText,
  getBackupFields,
  getRestoreResultText,
  INTERRUPTION_TEXT,
} from '@silkfold/core/backup/restoreText';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { FreeLimitNotice } from './FreeLimitNotice';
import { IconCard } from './IconCard';
import { RejectedFileView, StatusView, ViewCollectionButton } from './StatusView';
import { TaskFooter } from './TaskFooter';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { FeatureList } from '../../components/FeatureList';
import { Notice } from '../../components/Notice';
import { ScreenContent } from '../../components/Screen';
import { useServices } from '../../context/AppContext';

const FEATURES = [
  {
    icon: 'shield-checkmark-outline',
    title: 'Nothing is deleted',
    text: 'Scarves on this device stay as well',
  },
  {
    icon: 'time-outline',
    title: 'The newer version wins',
    text: 'Changes made since the backup are kept',
  },
] as const;

interface RestoreFlowProps {
  store: StoreApi<RestoreState>;
  onChooseFile: () => void;
}

export function RestoreFlow({ store, onChooseFile }: RestoreFlowProps): ReactNode {
  const { step, task, startRestore, cancelTask, closeFile } = useStore(store);
  usePreventRemove(step.name !== 'result', task ? cancelTask : closeFile);
  const taskFooter = task && (
    <TaskFooter label={describeRestoreTask(task)} progress={task} onStop={cancelTask} />
  );

  switch (step.name) {
    case 'idle':
    case 'verifying':
      return (
        <StatusView
          icon="archive-outline"
          title="Checking your backup"
          message="Every record and photograph is checked before anything changes."
          footer={taskFooter}
        />
      );
    case 'rejected':
      return <RejectedFileView {...getBackupErrorText(step.error)} onChooseFile={onChooseFile} />;
    case 'verified':
      return <BackupSummary step={step} taskFooter={taskFooter} onRestore={startRestore} />;
    case 'result':
      return (
        <StatusView {...getRestoreResultText(step.counts)} footer={<ViewCollectionButton />} />
      );
  }
}

interface BackupSummaryProps {
  step: VerifiedStep;
  taskFooter: ReactNode;
  onRestore: () => void;
}

function BackupSummary({ step, taskFooter, onRestore }: BackupSummaryProps): ReactNode {
  const { locale } = useServices().region;
  const { fileName, interruption, existingScarfCount, newScarfCount } = step;
  const actions = (
    <>
      {interruption && (
        <Notice
          tone={interruption === 'failed' ? 'error' : 'warning'}
          {...INTERRUPTION_TEXT[interruption]}
        />
      )}
      <Button label={interruption ? 'Restore again' : 'Restore'} onPress={onRestore} />
    </>
  );
  return (
    <ScreenContent footer={taskFooter ?? actions}>
      <IconCard icon="archive-outline" title={fileName} text="Checked and complete" />
      <Card>
        <FactGrid fields={getBackupFields(step, locale)} />
      </Card>
      <FreeLimitNotice existingScarfCount={existingScarfCount} newScarfCount={newScarfCount} />
      <View style={styles.features}>
        <FeatureList features={FEATURES} />
      </View>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({ features: { padding: SPACING.sm } });
