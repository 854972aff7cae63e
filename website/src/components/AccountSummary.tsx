import type { ReactElement } from 'react';

import styles from './AccountSummary.module.css';
import { useAccountStore, useEntitlementStore } from '../hooks/useStores';

export function Avatar({ email, size }: { email: string; size: number }): ReactElement {
  return (
    <span
      aria-hidden
      className={styles.avatar}
      style={{ width: size, height: size, fontSize: size * 0.45 }}
    >
      {email.charAt(0).toUpperCase()}
    </span>
  );
}

export function AccountSummary({ avatarSize }: { avatarSize: number }): ReactElement {
  const email = useAccountStore((state) => state.session?.email ?? '');
  const isPremium = useEntitlementStore((state) => state.isPremium);
  return (
    <div className={styles.summary}>
      <Avatar email={email} size={avatarSize} />
      <div>
        <p className={styles.email}>{email}</p>
        <p className={styles.plan}>{isPremium ? 'Premium' : 'Free version'}</p>
      </div>
    </div>
  );
}
