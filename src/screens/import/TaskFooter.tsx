import type { TaskProgress } from '@silkfold/core/utils/timeSlices';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';

interface TaskFooterProps {
  label: string;
  progress: TaskProgress;
  onStop?: () => void;
}

export function TaskFooter({ label, progress, onStop }: TaskFooterProps): ReactNode {
  return (
    <>
      <ProgressBar label={label} {...progress} />
      {onStop && <Button label="Stop" variant="secondary" onPress={onStop} />}
    </>
  );
}
