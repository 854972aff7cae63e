import type { ReactElement } from 'react';

import styles from './Spinner.module.css';

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ size = 18 }: { size?: number }): ReactElement {
  return <span aria-hidden className={styles.spinner} style={{ width: size, height: size }} />;
}
