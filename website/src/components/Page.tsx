import { clsx } from 'clsx';
import { chevronBack } from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';

import { Icon } from './Icon';
import styles from './Page.module.css';

export function DocumentTitle({ title }: { title: string }): ReactElement {
  return <title>{`${title} · Silkfold`}</title>;
}

export function BackLink({ children, ...linkProps }: LinkProps): ReactElement {
  return (
    <Link className={styles.backLink} {...linkProps}>
      <Icon icon={chevronBack} size={16} />
      {children}
    </Link>
  );
}

interface PageProps {
  /** The h1 and the document title. */
  title: string;
  description?: ReactNode;
  backLink?: ReactNode;
  /** Shown opposite the title. */
  actions?: ReactNode;
  width?: 'narrow' | 'medium' | 'wide';
  children: ReactNode;
}

/** A centred column with a heading. Its children are stacked with a gap. */
export function Page({
  title,
  description,
  backLink,
  actions,
  width = 'wide',
  children,
}: PageProps): ReactElement {
  return (
    <div className={clsx(styles.page, styles[width])}>
      <DocumentTitle title={title} />
      {backLink && <div className={styles.backRow}>{backLink}</div>}
      <div className={styles.heading}>
        <div className={styles.headingText}>
          <h1 className={styles.title}>{title}</h1>
          {description && <p className={styles.description}>{description}</p>}
        </div>
        {actions && <div className={styles.actions}>{actions}</div>}
      </div>
      {children}
    </div>
  );
}
