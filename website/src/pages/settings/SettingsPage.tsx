import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import type { ReactElement } from 'react';

import { AccountCard } from './AccountCard';
import { PreferencesCard } from './PreferencesCard';
import styles from './SettingsPage.module.css';
import { ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';

const SHORTCUTS = [
  { description: 'Search the collection', keys: ['/'] },
  { description: 'Step through scarves', keys: ['←', '→'] },
  { description: 'Close', keys: ['Esc'] },
  { description: 'Undo a change just made', keys: ['Ctrl or ⌘', 'Z'] },
];

export function SettingsPage(): ReactElement {
  return (
    <Page title="Settings" width="medium">
      <div className={styles.grid}>
        <AccountCard />
        <PreferencesCard />
        <Card title="Keyboard shortcuts">
          <dl className={styles.shortcuts}>
            {SHORTCUTS.map(({ description, keys }) => (
              <div key={description}>
                <dt>{description}</dt>
                <dd>
                  {keys.map((key) => (
                    <kbd key={key}>{key}</kbd>
                  ))}
                </dd>
              </div>
            ))}
          </dl>
        </Card>
        <Card title="Your data">
          <p className={styles.text}>
            We hold your collection only to keep your devices in step, and you can remove it from
            our servers whenever you like.
          </p>
          <div className={styles.actions}>
            <ButtonLink to="/privacy" variant="secondary">
              Privacy
            </ButtonLink>
            <ButtonLink to="/delete-account" variant="dangerText">
              {ACTION_LABELS.deleteAccount}
            </ButtonLink>
          </div>
        </Card>
      </div>
    </Page>
  );
}
