import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

import styles from './StepLayout.module.css';

interface StepLayoutProps {
  sidebar: ReactNode;
  /** Puts the sidebar before a long list in the tab order, and above it in a narrow window. */
  isSidebarFirst?: boolean;
  children: ReactNode;
}

export function StepLayout({
  sidebar,
  isSidebarFirst = false,
  children,
}: StepLayoutProps): ReactElement {
  const sidebarColumn = <div className={clsx(styles.column, styles.sidebar)}>{sidebar}</div>;
  return (
    <div className={styles.layout}>
      {isSidebarFirst && sidebarColumn}
      <div className={styles.column}>{children}</div>
      {!isSidebarFirst && sidebarColumn}
    </div>
  );
}
