import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { add } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Link, NavLink, useLocation } from 'react-router';

import { AccountMenu } from './AccountMenu';
import styles from './Header.module.css';
import { SyncPill } from './SyncPill';
import { ButtonLink } from '../components/Button';
import { Logo } from '../components/Logo';
import { useQueryPath } from '../hooks/useQueryPath';
import { useAccountStore } from '../hooks/useStores';

export function Header(): ReactElement {
  const email = useAccountStore((state) => state.session?.email);
  const appendQuery = useQueryPath();
  const { pathname } = useLocation();
  const isInCollection = pathname === '/' || pathname.startsWith('/scarves/');

  if (email === undefined) {
    return (
      <div className={styles.bar}>
        <Logo />
        <ButtonLink to="/" variant="secondary">
          {ACTION_LABELS.signIn}
        </ButtonLink>
      </div>
    );
  }
  return (
    <div className={styles.bar}>
      <div className={styles.logo}>
        <Logo />
      </div>
      <nav aria-label="Main" className={styles.navigation}>
        <Link to={appendQuery('/')} aria-current={isInCollection && 'page'}>
          Collection
        </Link>
        <NavLink to="/statistics">Statistics</NavLink>
        <NavLink to="/export">Export</NavLink>
      </nav>
      <SyncPill className={styles.syncPill} />
      <div className={styles.actions}>
        <ButtonLink to={appendQuery('/scarves/new')} icon={add} className={styles.addButton}>
          <span>{ACTION_LABELS.addScarf}</span>
        </ButtonLink>
        <AccountMenu email={email} />
      </div>
    </div>
  );
}
