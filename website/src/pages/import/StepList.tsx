import type { ImportStep } from '@silkfold/core/import/importState';
import { clsx } from 'clsx';
import { checkmark } from 'ionicons/icons';
import { useEffect, useRef, type ReactElement } from 'react';

import styles from './StepList.module.css';
import { Icon } from '../../components/Icon';

const STEP_LABELS = ['File', 'Columns', 'Preview'];
const INDEX_BY_STEP: Record<ImportStep['name'], number> = {
  idle: 0,
  reading: 0,
  rejected: 0,
  mapping: 1,
  preview: 2,
  result: 3,
};

export function StepList({ step }: { step: ImportStep }): ReactElement {
  const currentIndex = INDEX_BY_STEP[step.name];
  const listRef = useRef<HTMLOListElement>(null);

  // The control that began a step has unmounted, so the keyboard continues from the top.
  useEffect(() => {
    if (currentIndex === 0) return;
    listRef.current?.focus();
    window.scrollTo(0, 0);
  }, [currentIndex]);

  return (
    <ol ref={listRef} aria-label="Steps" tabIndex={-1} className={styles.list}>
      {STEP_LABELS.map((label, index) => (
        <li
          key={label}
          aria-current={index === currentIndex ? 'step' : undefined}
          className={clsx(styles.step, index < currentIndex && styles.completed)}
        >
          <span className={styles.marker}>
            {index < currentIndex ? <Icon icon={checkmark} size={16} /> : index + 1}
          </span>
          {label}
        </li>
      ))}
    </ol>
  );
}
