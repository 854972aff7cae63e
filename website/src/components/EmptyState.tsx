import type { ReactElement, ReactNode } from 'react';

import styles from './EmptyState.module.css';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon?: string;
  /** Shown above the title, below any icon. */
  illustration?: ReactNode;
  title: string;
  /** `h1` when the state is the whole page. */
  titleTag?: 'h1' | 'h2';
  message: ReactNode;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  illustration,
  title,
  titleTag: Title = 'h2',
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <div className={styles.emptyState}>
      {icon && (
        <div className={styles.iconCircle}>
          <Icon icon={icon} size={44} />
        </div>
      )}
      {illustration}
      <Title className={styles.title}>{title}</Title>
      <p className={styles.message}>{message}</p>
      {children && <div className={styles.actions}>{children}</div>}
    </div>
  );
}
