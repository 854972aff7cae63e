import type { ReactElement } from 'react';

import { BrandMark } from './BrandMark';
import styles from './LoadingState.module.css';

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <div role="status" className={styles.loadingState}>
      <BrandMark size={64} className={styles.mark} />
      <h1>{message}</h1>
    </div>
  );
}
