import { clsx } from 'clsx';
import { useId, type ReactElement, type ReactNode } from 'react';

import styles from './Card.module.css';

interface CardProps {
  /** Rendered as the h2 that names the region. */
  title?: string;
  className?: string;
  children: ReactNode;
}

export function Card({ title, className, children }: CardProps): ReactElement {
  const titleId = useId();
  return (
    <section aria-labelledby={title ? titleId : undefined} className={clsx(styles.card, className)}>
      {title && (
        <h2 id={titleId} className={styles.title}>
          {title}
        </h2>
      )}
      {children}
    </section>
  );
}
