import type { ReactElement } from 'react';

import styles from './ProgressBar.module.css';

interface ProgressBarProps {
  /** The accessible name; it is not displayed. */
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps): ReactElement {
  return <progress aria-label={label} className={styles.progressBar} value={value} max={max} />;
}
